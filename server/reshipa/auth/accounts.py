"""Accounts, which mirror the expense service's profiles."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from reshipa.auth.models import Account, Role
from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import db


@dataclass(frozen=True)
class ExternalProfile:
    external_user_id: str
    display_name: str
    role: Role
    assembly_name: str


def upsert_account(profile: ExternalProfile) -> Account:
    """Create the account for `profile`, or update the existing one's profile."""
    statement = (
        insert(Account)
        .values(asdict(profile))
        .on_conflict_do_update(index_elements=[Account.external_user_id], set_=asdict(profile))
        .returning(Account)
    )
    account = db.session.scalars(statement, execution_options={"populate_existing": True}).one()
    db.session.commit()
    return account


def get_account_id(external_user_id: str) -> UUID:
    account_id = db.session.scalar(
        select(Account.id).where(Account.external_user_id == external_user_id)
    )
    if account_id is None:
        message = f"externalUserId {external_user_id!r} has not linked the app"
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, message)
    return account_id
