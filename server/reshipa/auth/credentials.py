"""Flask-Login set-up: `login_required` accepts `Authorization: Bearer <session token>`."""

from typing import NoReturn
from uuid import UUID

from flask import Flask, Request
from flask_login import LoginManager, current_user

from reshipa.auth.models import AccountSession
from reshipa.auth.sessions import authenticate_token
from reshipa.errors import ApiError, ErrorCode


def init_login_manager(app: Flask) -> None:
    # Flask-Login ignores the bearer token if this cookie is present, and another site on the
    # same domain can set the default name.
    app.config["REMEMBER_COOKIE_NAME"] = "reshipa_unused"
    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(load_session)
    login_manager.unauthorized_handler(raise_unauthorized)


def load_session(request: Request) -> AccountSession | None:
    token = get_bearer_token(request)
    return authenticate_token(token) if token else None


def get_bearer_token(request: Request) -> str | None:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else None


def raise_unauthorized() -> NoReturn:
    raise ApiError(
        ErrorCode.UNAUTHORIZED,
        "Authorization bearer token is missing, expired or not valid for this route",
        headers={"WWW-Authenticate": "Bearer"},
    )


def get_current_session() -> AccountSession:
    if not isinstance(current_user, AccountSession):
        raise_unauthorized()
    return current_user


def get_current_account_id() -> UUID:
    return get_current_session().account_id
