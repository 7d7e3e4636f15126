"""The import lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select

from reshipa.auth.models import Account
from reshipa.extensions import db
from reshipa.receipts.changes import lock_account, record_change
from reshipa.receipts.models import Receipt, ReceiptStatus
from reshipa.receipts.tasks import publish_receipt_statuses
from reshipa.task_queue import enqueue_task


class ImportResult(StrEnum):
    IMPORTED = auto()
    REVISION_CONFLICT = auto()
    DELETED = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class ImportItem:
    id: str
    revision: int


@dataclass(frozen=True)
class ImportReportItem:
    id: str
    result: ImportResult


def mark_receipts_imported(account_id: UUID, items: Sequence[ImportItem]) -> list[ImportReportItem]:
    """Lock each receipt that is still at the given revision, in one transaction."""
    account = lock_account(account_id)
    receipts = db.session.scalars(
        select(Receipt).where(
            Receipt.account_id == account_id, Receipt.id.in_([item.id for item in items])
        )
    )
    receipts_by_id = {receipt.id: receipt for receipt in receipts}
    report = [
        ImportReportItem(
            item.id, mark_receipt_imported(account, receipts_by_id.get(item.id), item.revision)
        )
        for item in items
    ]
    db.session.commit()

    if imported_ids := [item.id for item in report if item.result is ImportResult.IMPORTED]:
        enqueue_task(publish_receipt_statuses, account_id, imported_ids)
    return report


def mark_receipt_imported(
    locked_account: Account, receipt: Receipt | None, revision: int
) -> ImportResult:
    if receipt is None:
        return ImportResult.NOT_FOUND
    if receipt.status is ReceiptStatus.DELETED:
        return ImportResult.DELETED
    if receipt.revision != revision:
        return ImportResult.REVISION_CONFLICT
    if receipt.status is ReceiptStatus.SENT:
        receipt.status = ReceiptStatus.IMPORTED
        receipt.imported_at = datetime.now(UTC)
        record_change(locked_account, receipt)
    return ImportResult.IMPORTED
