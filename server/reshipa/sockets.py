"""Live receipt statuses over Socket.IO."""

import threading
from collections.abc import Iterable
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from werkzeug.exceptions import ServiceUnavailable

from reshipa.auth.sessions import authenticate_token, list_active_session_ids
from reshipa.errors import ErrorCode

SOCKET_PATH = "/socket.io"
MAX_MESSAGE_BYTES = 4096


class SocketLimitMiddleware:
    """Bounds open sockets, each of which occupies a thread that could serve an upload."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = threading.Semaphore(max_socket_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable("MAX_SOCKET_COUNT is reached")(environ, start_response)
        try:
            # For a WebSocket, this call returns when the connection closes.
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()


def init_sockets(app: Flask, redis_url: str | None) -> None:
    socketio = SocketIO(
        app,
        async_mode="threading",
        message_queue=redis_url,
        # Long polling would need sticky sessions between API instances.
        transports=["websocket"],
        # The credential is a token in the handshake, never a cookie, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", handle_connect)


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = authenticate_token(token) if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED.value)
    join_room(str(session.id))


def emit_to_account(account_id: UUID, event_name: str, payload: object) -> None:
    """Emit to one room per active session, so that an ended session's socket gets nothing."""
    socketio: SocketIO = current_app.extensions["socketio"]
    for session_id in list_active_session_ids(account_id):
        socketio.emit(event_name, payload, to=str(session_id))
