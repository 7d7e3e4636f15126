"""Receipt reads and writes on behalf of the app."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select

from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import db
from reshipa.receipts import image_service
from reshipa.receipts.changes import lock_account, record_change
from reshipa.receipts.errors import ReceiptDeletedError, ReceiptImportedError, RevisionConflictError
from reshipa.receipts.models import FieldRead, Point, Receipt, ReceiptStatus


@dataclass(frozen=True)
class ReceiptMutation:
    mutation_id: str
    base_revision: int
    image_id: str
    amount_yen: int
    receipt_date: date
    payee: str
    corners: list[Point]
    field_reads: list[FieldRead]
    created_at: datetime


def upsert_receipt(account_id: UUID, receipt_id: str, mutation: ReceiptMutation) -> Receipt:
    account = lock_account(account_id)
    receipt = db.session.get(Receipt, (account_id, receipt_id))
    if receipt is None:
        # Any base_revision is accepted, so a device can resend what a database restore lost.
        receipt = Receipt(account_id=account_id, id=receipt_id, status=ReceiptStatus.SENT)
    elif receipt.status is ReceiptStatus.DELETED:
        raise ReceiptDeletedError(receipt_id)
    elif receipt.mutation_id == mutation.mutation_id:
        return receipt
    elif receipt.status is ReceiptStatus.IMPORTED:
        raise ReceiptImportedError(receipt)
    elif receipt.revision != mutation.base_revision:
        raise RevisionConflictError(receipt, mutation.base_revision)

    image_service.attach_image(receipt, mutation.image_id)
    apply_mutation(receipt, mutation)
    record_change(account, receipt)
    db.session.commit()
    return receipt


def delete_receipt(account_id: UUID, receipt_id: str) -> None:
    """Leave a tombstone, also for an unknown id, so that a late PUT cannot restore it."""
    account = lock_account(account_id)
    receipt = db.session.get(Receipt, (account_id, receipt_id))
    if receipt is None:
        receipt = Receipt(account_id=account_id, id=receipt_id, revision=0)
    elif receipt.status is ReceiptStatus.DELETED:
        return
    elif receipt.status is ReceiptStatus.IMPORTED:
        raise ReceiptImportedError(receipt)

    image_service.detach_image(receipt)
    convert_to_tombstone(receipt)
    record_change(account, receipt)
    db.session.commit()
    image_service.delete_image_files(account_id, receipt_id)


def get_statuses(account_id: UUID, receipt_ids: Sequence[str]) -> dict[str, ReceiptStatus]:
    """Return the status of each id. Unknown and deleted ids are omitted."""
    rows = db.session.execute(
        select(Receipt.id, Receipt.status).where(
            Receipt.account_id == account_id,
            Receipt.id.in_(receipt_ids),
            Receipt.status != ReceiptStatus.DELETED,
        )
    )
    return {row.id: row.status for row in rows}


def load_receipt_image(account_id: UUID, receipt_id: str) -> bytes:
    receipt = db.session.get(Receipt, (account_id, receipt_id))
    if receipt is None:
        raise ApiError(ErrorCode.RECEIPT_NOT_FOUND, f"receipt {receipt_id} does not exist")
    if receipt.image_id is None:
        raise ReceiptDeletedError(receipt_id)
    content = image_service.load_image(account_id, receipt.image_id)
    if content is None:
        message = f"the media store has no file for image {receipt.image_id}"
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, message)
    return content


def apply_mutation(receipt: Receipt, mutation: ReceiptMutation) -> None:
    receipt.revision = mutation.base_revision + 1
    receipt.mutation_id = mutation.mutation_id
    receipt.amount_yen = mutation.amount_yen
    receipt.receipt_date = mutation.receipt_date
    receipt.payee = mutation.payee
    receipt.corners = mutation.corners
    receipt.field_reads = mutation.field_reads
    receipt.created_at = mutation.created_at
    receipt.sent_at = datetime.now(UTC)


def convert_to_tombstone(receipt: Receipt) -> None:
    receipt.status = ReceiptStatus.DELETED
    receipt.mutation_id = None
    receipt.amount_yen = None
    receipt.receipt_date = None
    receipt.payee = None
    receipt.corners = None
    receipt.field_reads = None
    receipt.created_at = None
    receipt.sent_at = None
