"""Authlib authorization server: the authorization code flow with PKCE and RS256 ID tokens."""

import secrets
import time
from dataclasses import dataclass, field
from typing import Any

from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, ClientMixin, OAuth2Request
from authlib.oauth2.rfc7636 import CodeChallenge
from authlib.oidc.core import AuthorizationCodeMixin, OpenIDCode, UserInfo
from flask import Flask
from joserfc.jwk import KeySet

from reshipa.auth.accounts import ExternalProfile

AUTHORIZATION_CODE_LIFETIME_SECONDS = 60


@dataclass(frozen=True)
class OidcClient(ClientMixin):
    client_id: str
    client_secret: str
    redirect_uris: list[str]

    def get_client_id(self) -> str:
        return self.client_id

    def get_default_redirect_uri(self) -> str:
        return self.redirect_uris[0]

    def get_allowed_scope(self, scope: str | None) -> str | None:
        return scope

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_client_secret(self, client_secret: str) -> bool:
        return secrets.compare_digest(client_secret.encode(), self.client_secret.encode())

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "client_secret_basic"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


OidcRequest = OAuth2Request[OidcClient, ExternalProfile]


@dataclass(frozen=True)
class AuthorizationCode(AuthorizationCodeMixin):
    code: str
    login: ExternalProfile
    redirect_uri: str | None
    scope: str | None
    nonce: str | None
    code_challenge: str | None
    code_challenge_method: str | None
    issued_at: float = field(default_factory=time.time)

    def get_redirect_uri(self) -> str | None:
        return self.redirect_uri

    def get_scope(self) -> str | None:
        return self.scope

    def get_nonce(self) -> str | None:
        return self.nonce

    def get_auth_time(self) -> int:
        # The user signs in anew for each code.
        return int(self.issued_at)

    def is_expired(self) -> bool:
        return time.time() - self.issued_at > AUTHORIZATION_CODE_LIFETIME_SECONDS


class CodeGrant(AuthorizationCodeGrant[OidcClient, ExternalProfile, AuthorizationCode]):
    server: "OidcServer"

    def save_authorization_code(self, code: str, request: OidcRequest) -> None:
        assert request.user is not None
        self.server.unredeemed_codes[code] = AuthorizationCode(
            code=code,
            login=request.user,
            redirect_uri=request.payload.redirect_uri,
            scope=request.scope,
            nonce=request.payload.data.get("nonce"),
            code_challenge=request.payload.data.get("code_challenge"),
            code_challenge_method=request.payload.data.get("code_challenge_method"),
        )

    def query_authorization_code(self, code: str, client: OidcClient) -> AuthorizationCode | None:
        authorization_code = self.server.unredeemed_codes.get(code)
        if authorization_code is None or authorization_code.is_expired():
            return None
        return authorization_code

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        del self.server.unredeemed_codes[authorization_code.code]

    def authenticate_user(self, authorization_code: AuthorizationCode) -> ExternalProfile:
        return authorization_code.login


class IdTokenExtension(OpenIDCode[OidcClient, ExternalProfile, AuthorizationCode]):
    server: "OidcServer"

    def exists_nonce(self, nonce: str, request: OidcRequest) -> bool:
        return any(code.nonce == nonce for code in list(self.server.unredeemed_codes.values()))

    def get_client_claims(self, client: OidcClient) -> dict[str, Any]:
        return {"iss": self.server.issuer_url}

    def generate_user_info(
        self, user: ExternalProfile, scope: str, claims: dict[str, Any] | None
    ) -> UserInfo:
        return UserInfo(
            sub=user.external_user_id,
            name=user.display_name,
            role=user.role,
            assembly_name=user.assembly_name,
        )


class OidcServer(AuthorizationServer[OidcClient, ExternalProfile]):
    """Serves one client. The signing key and the codes last as long as the process."""

    def __init__(self, app: Flask, issuer_url: str, client: OidcClient) -> None:
        super().__init__(app)
        self.issuer_url = issuer_url
        self.client = client
        self.key_set = KeySet.generate_key_set("RSA", 2048, count=1)
        self.unredeemed_codes: dict[str, AuthorizationCode] = {}
        self.register_grant(CodeGrant, [IdTokenExtension(require_nonce=True), CodeChallenge()])

    def query_client(self, client_id: str) -> OidcClient | None:
        return self.client if client_id == self.client.client_id else None

    def save_token(self, token: dict[str, Any], request: OidcRequest) -> None:
        """No route accepts the access token: the profile is in the ID token."""

    def resolve_jwks(self) -> KeySet:
        return self.key_set
