"""One-time codes that carry a sign-in from the browser sheet to the app."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from itsdangerous import BadData, SignatureExpired, URLSafeTimedSerializer
from sqlalchemy import delete

from reshipa.auth.models import Account, SignInCode
from reshipa.auth.sessions import create_session
from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import db, get_config

CODE_LIFETIME_SECONDS = 60


@dataclass(frozen=True)
class SessionGrant:
    token: str
    profile: Account


def issue_code(account_id: UUID, code_challenge: str) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=CODE_LIFETIME_SECONDS)
    sign_in_code = SignInCode(account_id=account_id, expires_at=expires_at)
    db.session.add(sign_in_code)
    db.session.commit()
    return create_code_serializer().dumps([sign_in_code.id.hex, code_challenge])


def redeem_code(code: str, code_verifier: str) -> SessionGrant:
    """Exchange `code` for a session. Of concurrent calls, only one deletes the code's row."""
    code_id = verify_code(code, code_verifier)
    account_id = db.session.scalar(
        delete(SignInCode).where(SignInCode.id == code_id).returning(SignInCode.account_id)
    )
    if account_id is None:
        raise ApiError(ErrorCode.CODE_USED, "code has already been redeemed")
    account = db.session.get_one(Account, account_id)
    return SessionGrant(token=create_session(account_id), profile=account)


def verify_code(code: str, code_verifier: str) -> UUID:
    """Check the signature, age and PKCE challenge of `code`, and return its id."""
    try:
        code_id, challenge = create_code_serializer().loads(code, max_age=CODE_LIFETIME_SECONDS)
    except SignatureExpired as error:
        message = f"code is older than {CODE_LIFETIME_SECONDS} seconds"
        raise ApiError(ErrorCode.CODE_EXPIRED, message) from error
    except BadData as error:
        raise ApiError(ErrorCode.CODE_INVALID, "code has an invalid signature") from error
    if create_s256_code_challenge(code_verifier) != challenge:
        raise ApiError(ErrorCode.CODE_INVALID, "codeVerifier does not match codeChallenge")
    return UUID(code_id)


def create_code_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt="sign-in-code")
