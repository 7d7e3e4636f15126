"""The order of an account's changes, and paging in that order.

Every transaction that writes a receipt first locks the account's row and holds the lock until
it commits. One account's writes are therefore serial, and their `change_sequence` values commit
in ascending order: a cursor can never pass a change that commits later.
"""

import time
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from reshipa.auth.models import Account
from reshipa.extensions import db
from reshipa.receipts.models import Receipt, ReceiptStatus

PAGE_SIZE = 100


@dataclass(frozen=True)
class ChangePage:
    receipts: Sequence[Receipt]
    next_cursor: str
    has_more: bool


def lock_account(account_id: UUID) -> Account:
    # FOR NO KEY UPDATE does not block inserts of rows that reference the account.
    return db.session.get_one(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


def record_change(locked_account: Account, receipt: Receipt) -> None:
    """Move `receipt` to the end of the account's changes."""
    # Following the clock keeps new changes ahead of devices' cursors after a database restore.
    sequence = max(locked_account.last_change_sequence + 1, time.time_ns() // 1000)
    locked_account.last_change_sequence = sequence
    receipt.change_sequence = sequence
    db.session.add(receipt)


def list_changes(account_id: UUID, cursor: str, status: ReceiptStatus | None = None) -> ChangePage:
    """Return one page of the receipts that changed after `cursor`; "" starts from the first."""
    start_sequence = int(cursor or 0)
    statement = (
        select(Receipt)
        .where(Receipt.account_id == account_id, Receipt.change_sequence > start_sequence)
        .order_by(Receipt.change_sequence)
        .limit(PAGE_SIZE + 1)
    )
    if status is not None:
        statement = statement.where(Receipt.status == status)
    rows = db.session.scalars(statement).all()
    receipts = rows[:PAGE_SIZE]
    end_sequence = receipts[-1].change_sequence if receipts else start_sequence
    return ChangePage(receipts, next_cursor=str(end_sequence), has_more=len(rows) > PAGE_SIZE)
