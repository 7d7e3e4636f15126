"""Types for the parts of Flask-Login that this project uses. The library ships none."""

from collections.abc import Callable
from typing import TypeVar

from flask import Flask, Request

_View = TypeVar("_View", bound=Callable[..., object])

class UserMixin:
    @property
    def is_authenticated(self) -> bool: ...

class AnonymousUserMixin:
    @property
    def is_authenticated(self) -> bool: ...

class LoginManager:
    session_protection: str | None
    def __init__(self, app: Flask) -> None: ...
    def request_loader(self, callback: Callable[[Request], UserMixin | None]) -> object: ...
    def unauthorized_handler(self, callback: Callable[[], object]) -> object: ...

current_user: UserMixin | AnonymousUserMixin

def login_required(view: _View) -> _View: ...
