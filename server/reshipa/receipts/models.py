"""Receipts and their images."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reshipa.auth.models import Account
from reshipa.extensions import Model


class ReceiptStatus(StrEnum):
    SENT = auto()
    IMPORTED = auto()
    DELETED = auto()


class Point(TypedDict):
    x: float
    y: float


class FieldRead(TypedDict):
    id: str
    field: str
    region: dict[str, float]
    raw_text: str
    parsed_value: str | None
    confidence: float
    user_edited: bool


class ReceiptImage(Model):
    """The owner and lifetime of one file in the media store."""

    __tablename__ = "receipt_images"
    __table_args__ = (
        Index(None, "account_id", "receipt_id"),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id))
    receipt_id: Mapped[str]
    # None while a receipt references the image.
    expires_at: Mapped[datetime | None]


class Receipt(Model):
    """A receipt, or the tombstone of a deleted one, which has no values."""

    __tablename__ = "receipts"
    __table_args__ = (
        Index(None, "account_id", "change_sequence", unique=True),
        Index(None, "account_id", "status", "change_sequence"),
        CheckConstraint(
            "num_nonnulls(mutation_id, image_id, amount_yen, receipt_date, payee, corners,"
            " field_reads, created_at, sent_at) = CASE status WHEN 'deleted' THEN 0 ELSE 9 END",
            name="values_match_status",
        ),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[ReceiptStatus]
    revision: Mapped[int]
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    mutation_id: Mapped[str | None]
    image_id: Mapped[str | None] = mapped_column(ForeignKey(ReceiptImage.id), index=True)
    amount_yen: Mapped[int | None]
    receipt_date: Mapped[date | None]
    payee: Mapped[str | None]
    corners: Mapped[list[Point] | None] = mapped_column(JSONB(none_as_null=True))
    field_reads: Mapped[list[FieldRead] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    imported_at: Mapped[datetime | None]
