"""Types for the parts of Flask-SocketIO that this project uses.

The library ships none, and typeshed's lack `transports` and `ConnectionRefusedError`.
"""

from collections.abc import Callable

from flask import Flask

class ConnectionRefusedError(Exception): ...

class SocketIO:
    def __init__(
        self,
        app: Flask,
        *,
        async_mode: str,
        message_queue: str | None,
        transports: list[str],
        cors_allowed_origins: str,
        max_http_buffer_size: int,
    ) -> None: ...
    def on_event(self, message: str, handler: Callable[..., object]) -> None: ...
    def emit(self, event: str, *args: object, to: str) -> None: ...

def join_room(room: str) -> None: ...
