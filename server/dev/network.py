import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask
from werkzeug.serving import make_server

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_ADDRESS, port)) == 0


@contextmanager
def serve_http(app: Flask, bind_address: str, port: int) -> Iterator[None]:
    """Serve `app` from a background thread until the block exits."""
    server = make_server(bind_address, port, app, threaded=True)
    thread = threading.Thread(target=server.serve_forever)
    thread.start()
    try:
        yield
    finally:
        server.shutdown()
        thread.join()
