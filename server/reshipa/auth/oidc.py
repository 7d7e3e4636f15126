"""The OpenID Connect exchange with the expense service."""

import logging
from dataclasses import astuple

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import FlaskOAuth2App, OAuth
from flask import Flask, current_app, request
from flask.sessions import SecureCookieSessionInterface
from itsdangerous import BadData, URLSafeSerializer
from joserfc.errors import JoseError
from marshmallow import ValidationError
from requests import RequestException
from werkzeug import Response

from reshipa.auth.accounts import ExternalProfile
from reshipa.auth.schemas import AuthorizationRequest, ClaimsSchema
from reshipa.config import Config
from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import get_config

logger = logging.getLogger(__name__)

PROVIDER_TIMEOUT_SECONDS = 10


class SignInError(Exception):
    """A failure that the app receives as the `error` parameter of its redirect URI."""

    def __init__(self, error_name: str) -> None:
        super().__init__(error_name)
        self.error_name = error_name


class SignInCookieInterface(SecureCookieSessionInterface):
    """The cookie in which Authlib binds an exchange to the browser that started it."""

    def get_cookie_secure(self, app: Flask) -> bool:
        return request.is_secure


def init_oidc_client(app: Flask, config: Config) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="reshipa_sign_in",
        SESSION_COOKIE_PATH="/auth",
        SESSION_COOKIE_SAMESITE="Lax",
    )
    app.session_interface = SignInCookieInterface()
    issuer_url = config.oidc_issuer_url.rstrip("/")
    app.extensions["reshipa.oidc_client"] = OAuth(app).register(
        "expense_service",
        client_id=config.oidc_client_id,
        client_secret=config.oidc_client_secret,
        server_metadata_url=f"{issuer_url}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid profile",
            "code_challenge_method": "S256",
            "default_timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )


def redirect_to_provider(authorization: AuthorizationRequest, callback_url: str) -> Response:
    """Start the exchange. The provider's `state` is the app's request, signed."""
    state = create_state_serializer().dumps(astuple(authorization))
    try:
        # Without prompt=login, a shared device would silently link the previous user again.
        return get_oidc_client().authorize_redirect(callback_url, state=state, prompt="login")
    except RequestException as error:
        logger.error("OpenID Connect discovery failed: %s", type(error).__name__)
        raise SignInError("temporarily_unavailable") from error


def load_authorization_request(state: str) -> AuthorizationRequest:
    try:
        return AuthorizationRequest(*create_state_serializer().loads(state))
    except BadData as error:
        raise ApiError(ErrorCode.BAD_REQUEST, "state has an invalid signature") from error


def fetch_profile() -> ExternalProfile:
    """Complete the exchange from the current callback request."""
    if request.args.get("error") == "access_denied":
        raise SignInError("access_denied")
    try:
        claims = get_oidc_client().authorize_access_token().get("userinfo", {})
        profile: ExternalProfile = ClaimsSchema().load(claims)
    except RequestException as error:
        logger.error("OpenID Connect token request failed: %s", type(error).__name__)
        raise SignInError("temporarily_unavailable") from error
    except (AuthlibBaseError, JoseError) as error:
        logger.warning("OpenID Connect exchange failed: %.50r", error.error)
        raise SignInError("server_error") from error
    except ValidationError as error:
        logger.error("ID token has missing or invalid claims: %s", list(error.messages_dict))
        raise SignInError("server_error") from error
    return profile


def get_oidc_client() -> FlaskOAuth2App:
    client: FlaskOAuth2App = current_app.extensions["reshipa.oidc_client"]
    return client


def create_state_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_config().secret_key, salt="provider-state")
