"""Periodic removal of expired credentials."""

from datetime import UTC, datetime

from celery import shared_task
from sqlalchemy import delete

from reshipa.auth.models import AccountSession, SignInCode
from reshipa.extensions import db


@shared_task
def delete_expired_sessions() -> None:
    """Delete expired sessions, and sign-in codes that were never redeemed."""
    now = datetime.now(UTC)
    db.session.execute(delete(AccountSession).where(AccountSession.expires_at <= now))
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.commit()
