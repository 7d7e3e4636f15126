"""The "read from camera" action."""

import threading

from dev.expense_service.api_client import ApiClient, NotFoundError
from dev.expense_service.ledger import Ledger, LedgerEntry

IMPORT_BATCH_SIZE = 100

# A double click must not store one receipt from two threads.
_import_lock = threading.Lock()


def import_receipts(api_client: ApiClient, ledger: Ledger, external_user_id: str) -> list[str]:
    """Import the user's sent receipts and return their ids.

    A receipt is stored before it is locked. After a failure between the two steps, or a lost
    reply, the entry stays pending and the next call completes it.
    """
    with _import_lock:
        store_sent_receipts(api_client, ledger, external_user_id)
        return lock_pending_entries(api_client, ledger, external_user_id)


def store_sent_receipts(api_client: ApiClient, ledger: Ledger, external_user_id: str) -> None:
    for receipt in api_client.list_sent_receipts(external_user_id):
        try:
            image = api_client.download_image(external_user_id, receipt.image_id)
        except NotFoundError:
            # The user deleted the receipt after it was listed.
            continue
        entry = LedgerEntry(
            external_user_id=external_user_id,
            receipt_id=receipt.id,
            revision=receipt.revision,
            is_pending=True,
            image=image,
            amount_yen=receipt.amount_yen,
            receipt_date=receipt.receipt_date,
            payee=receipt.payee,
        )
        ledger.save_entry(entry)


def lock_pending_entries(api_client: ApiClient, ledger: Ledger, external_user_id: str) -> list[str]:
    pending_entries = ledger.list_entries(external_user_id, is_pending=True)
    imported_ids: list[str] = []
    for start_index in range(0, len(pending_entries), IMPORT_BATCH_SIZE):
        batch = pending_entries[start_index : start_index + IMPORT_BATCH_SIZE]
        revisions_by_id = {entry.receipt_id: entry.revision for entry in batch}
        imported_ids += api_client.lock_revisions(external_user_id, revisions_by_id)

    for entry in pending_entries:
        if entry.receipt_id in imported_ids:
            entry.is_pending = False
            ledger.save_entry(entry)
        else:
            # The user edited or deleted the receipt after it was stored here.
            ledger.delete_entry(entry)
    return imported_ids
