"""OpenID Connect endpoints."""

import time

from authlib.oauth2 import AuthorizationSession, OAuth2Error
from flask import Blueprint, render_template, session, url_for
from flask.typing import ResponseReturnValue

from dev.expense_service.dependencies import get_dependencies
from dev.expense_service.oidc_server import OidcRequest
from dev.expense_service.sign_in_routes import start_session_from_form
from reshipa.auth.accounts import ExternalProfile

blueprint = Blueprint("oidc", __name__)


class FreshLoginSession(AuthorizationSession):
    """There is no single sign-on, so that a tester can link another account at any time."""

    def get_interaction_time(self, request: OidcRequest, interaction: str) -> float | None:
        return time.time() if self.user else None


@blueprint.get("/.well-known/openid-configuration")
def get_metadata() -> ResponseReturnValue:
    issuer_url = get_dependencies().oidc_server.issuer_url
    return {
        "issuer": issuer_url,
        "authorization_endpoint": issuer_url + url_for(".show_authorization_form"),
        "token_endpoint": issuer_url + url_for(".issue_token"),
        "jwks_uri": issuer_url + url_for(".get_public_keys"),
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["RS256"],
        "code_challenge_methods_supported": ["S256"],
        "claims_supported": ["sub", "name", "role", "assembly_name"],
    }


@blueprint.get("/oauth/jwks")
def get_public_keys() -> ResponseReturnValue:
    return get_dependencies().oidc_server.key_set.as_dict(private=False)


@blueprint.get("/oauth/authorize")
def show_authorization_form() -> ResponseReturnValue:
    # Raises OAuth2Error for an unknown client_id or redirect_uri.
    get_dependencies().oidc_server.get_consent_grant(session=FreshLoginSession(None, session))
    return render_template("sign_in.html", is_linking=True)


@blueprint.post("/oauth/authorize")
def grant_authorization() -> ResponseReturnValue:
    return redirect_to_client(start_session_from_form())


@blueprint.get("/oauth/cancel")
def deny_authorization() -> ResponseReturnValue:
    return redirect_to_client(None)


@blueprint.post("/oauth/token")
def issue_token() -> ResponseReturnValue:
    return get_dependencies().oidc_server.create_token_response()


@blueprint.errorhandler(OAuth2Error)
def show_oauth_error(error: OAuth2Error) -> ResponseReturnValue:
    return render_template(
        "error.html", title="連携を開始できません", detail=error.description
    ), 400


def redirect_to_client(login: ExternalProfile | None) -> ResponseReturnValue:
    """Redirect with an authorization code, or with `access_denied` if `login` is None."""
    oidc_server = get_dependencies().oidc_server
    grant = oidc_server.get_consent_grant(session=FreshLoginSession(login, session))
    return oidc_server.create_authorization_response(grant_user=login, grant=grant)
