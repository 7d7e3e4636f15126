"""Accounts, sign-in codes and sessions."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from flask_login import UserMixin
from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from reshipa.extensions import Model


class Role(StrEnum):
    MEMBER = auto()
    STAFF = auto()


class Account(Model):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    external_user_id: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    assembly_name: Mapped[str]
    linked_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_change_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")


class SignInCode(Model):
    """A code that has been issued and not yet redeemed."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id))
    expires_at: Mapped[datetime]


class AccountSession(UserMixin, Model):
    """One signed-in device. It is Flask-Login's `current_user`."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id), index=True)
    expires_at: Mapped[datetime]
