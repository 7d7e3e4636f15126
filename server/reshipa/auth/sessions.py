"""Session rows and their tokens.

A token is the signed id of its row, so neither a copy of the database nor SECRET_KEY alone is
enough to forge one.
"""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import delete, select, update

from reshipa.auth.models import AccountSession
from reshipa.extensions import db, get_config

IDLE_TIMEOUT = timedelta(days=30)
# Renewing on every request would turn each read into a write.
RENEWAL_INTERVAL = timedelta(hours=1)


def create_session(account_id: UUID) -> str:
    """Start a session and return its token."""
    session = AccountSession(account_id=account_id, expires_at=datetime.now(UTC) + IDLE_TIMEOUT)
    db.session.add(session)
    db.session.commit()
    return create_token_serializer().dumps(session.id.hex)


def authenticate_token(token: str) -> AccountSession | None:
    """Return the active session of `token` and restart its idle timeout."""
    try:
        session_id = UUID(create_token_serializer().loads(token))
    except (BadData, UnicodeError):
        return None

    now = datetime.now(UTC)
    is_active = (AccountSession.id == session_id) & (AccountSession.expires_at > now)
    session = db.session.scalar(select(AccountSession).where(is_active))
    if session is not None and session.expires_at < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        db.session.execute(
            update(AccountSession).where(is_active).values(expires_at=now + IDLE_TIMEOUT)
        )
    # This also returns the connection to the pool, before a slow upload or OCR begins.
    db.session.commit()
    return session


def list_active_session_ids(account_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(AccountSession.id).where(
            AccountSession.account_id == account_id, AccountSession.expires_at > datetime.now(UTC)
        )
    ).all()


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AccountSession).where(AccountSession.id == session_id))
    db.session.commit()


def create_token_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_config().secret_key, salt="session-token")
