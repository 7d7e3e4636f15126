"""Sign-in and sign-out routes."""

from urllib.parse import urlencode

from flask import redirect, url_for
from flask_login import login_required
from werkzeug import Response

from reshipa.auth import accounts, codes, oidc, sessions
from reshipa.auth.credentials import get_current_session
from reshipa.auth.schemas import (
    AuthorizationQuerySchema,
    AuthorizationRequest,
    CallbackQuerySchema,
    SessionRequestSchema,
    SessionSchema,
)
from reshipa.blueprint import ApiBlueprint
from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import get_config

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.get("/authorize")
@blueprint.doc(operationId="startAuthorization", security=[])
@blueprint.arguments(AuthorizationQuerySchema, location="query")
@blueprint.response(302)
@blueprint.alt_response(400, "BAD_REQUEST")
def start_authorization(authorization: AuthorizationRequest) -> Response:
    """Redirect the browser sheet to the expense service's sign-in page."""
    if authorization.redirect_uri not in get_config().redirect_uris:
        message = f"redirectUri must be in REDIRECT_URIS, got {authorization.redirect_uri!r}"
        raise ApiError(ErrorCode.REDIRECT_URI_NOT_ALLOWED, message)
    callback_url = url_for(".complete_authorization", _external=True)
    try:
        return oidc.redirect_to_provider(authorization, callback_url)
    except oidc.SignInError as error:
        return redirect_to_app(authorization, error=error.error_name)


@blueprint.get("/callback")
@blueprint.doc(operationId="completeAuthorization", security=[])
@blueprint.arguments(CallbackQuerySchema, location="query", as_kwargs=True)
@blueprint.response(302)
@blueprint.alt_response(400, "BAD_REQUEST")
def complete_authorization(state: str) -> Response:
    """Redirect to the app with its `state` and either a one-time `code` or an `error`."""
    authorization = oidc.load_authorization_request(state)
    try:
        account = accounts.upsert_account(oidc.fetch_profile())
    except oidc.SignInError as error:
        return redirect_to_app(authorization, error=error.error_name)
    code = codes.issue_code(account.id, authorization.code_challenge)
    return redirect_to_app(authorization, code=code)


@blueprint.post("/session")
@blueprint.doc(operationId="createSession", security=[])
@blueprint.arguments(SessionRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(400, "BAD_REQUEST")
def create_session(code: str, code_verifier: str) -> codes.SessionGrant:
    """Exchange a one-time code for a session token and the profile."""
    return codes.redeem_code(code, code_verifier)


@blueprint.delete("/session")
@login_required
@blueprint.doc(operationId="deleteSession")
@blueprint.response(204)
def delete_session() -> None:
    """Revoke the calling session."""
    sessions.revoke_session(get_current_session().id)


def redirect_to_app(authorization: AuthorizationRequest, **parameters: str) -> Response:
    query = urlencode({**parameters, "state": authorization.state})
    return redirect(f"{authorization.redirect_uri}?{query}")
