"""Errors of receipt writes."""

from reshipa.errors import ApiError, ErrorCode
from reshipa.receipts.models import Receipt


class ReceiptConflictError(ApiError):
    """A 409 response, which carries the current record."""

    def __init__(self, code: ErrorCode, message: str, receipt: Receipt) -> None:
        super().__init__(code, message)
        self.receipt = receipt


class ReceiptImportedError(ReceiptConflictError):
    def __init__(self, receipt: Receipt) -> None:
        message = f"receipt {receipt.id} is imported and cannot change"
        super().__init__(ErrorCode.RECEIPT_IMPORTED, message, receipt)


class RevisionConflictError(ReceiptConflictError):
    def __init__(self, receipt: Receipt, base_revision: int) -> None:
        message = f"baseRevision must be {receipt.revision}, got {base_revision}"
        super().__init__(ErrorCode.REVISION_CONFLICT, message, receipt)


class ReceiptDeletedError(ApiError):
    def __init__(self, receipt_id: str) -> None:
        super().__init__(ErrorCode.RECEIPT_DELETED, f"receipt {receipt_id} is deleted")
