"""The life cycle of receipt images.

A row is committed before its file is written and deleted after its file is, so a crash never
leaves a file that the clean-up task cannot find.
"""

import hashlib
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import db, get_media_store
from reshipa.images import validate_jpeg
from reshipa.media_store import MediaStore
from reshipa.receipts.errors import ReceiptDeletedError
from reshipa.receipts.models import Receipt, ReceiptImage, ReceiptStatus

logger = logging.getLogger(__name__)

UNREFERENCED_IMAGE_LIFETIME = timedelta(hours=24)


def store_image(account_id: UUID, receipt_id: str, content: bytes) -> str:
    """Store `content` durably and return its id. No receipt changes until a PUT names it."""
    validate_jpeg(content)
    image_id = hashlib.sha256(f"{account_id}/{receipt_id}/".encode() + content).hexdigest()

    receipt = db.session.get(Receipt, (account_id, receipt_id))
    if receipt is not None and receipt.status is ReceiptStatus.DELETED:
        raise ReceiptDeletedError(receipt_id)
    expires_at = datetime.now(UTC) + UNREFERENCED_IMAGE_LIFETIME
    db.session.execute(
        insert(ReceiptImage)
        .values(id=image_id, account_id=account_id, receipt_id=receipt_id, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[ReceiptImage.id],
            set_={"expires_at": expires_at},
            where=ReceiptImage.expires_at.is_not(None),
        )
    )
    db.session.commit()

    with access_media_store() as media_store:
        media_store.save_image(image_id, content)
    return image_id


def load_image(account_id: UUID, image_id: str) -> bytes | None:
    """Return the content of `image_id`, or None unless it is stored for `account_id`."""
    image = db.session.get(ReceiptImage, image_id)
    # This returns the connection to the pool, before the caller runs OCR on the content.
    db.session.commit()
    if image is None or image.account_id != account_id:
        return None
    with access_media_store() as media_store:
        return media_store.load_image(image_id)


def attach_image(receipt: Receipt, image_id: str) -> None:
    """Make `receipt` reference `image_id`, in the caller's transaction."""
    # The row lock excludes the clean-up task until the reference is committed.
    image = db.session.scalar(
        select(ReceiptImage)
        .filter_by(id=image_id, account_id=receipt.account_id, receipt_id=receipt.id)
        .with_for_update()
    )
    with access_media_store() as media_store:
        if image is None or not media_store.has_image(image_id):
            message = f"imageId {image_id!r} is not stored for receipt {receipt.id}"
            raise ApiError(ErrorCode.IMAGE_NOT_FOUND, message)
    if receipt.image_id != image_id:
        detach_image(receipt)
        image.expires_at = None
        receipt.image_id = image_id


def detach_image(receipt: Receipt) -> None:
    """Start the lifetime of the image that `receipt` references, in the caller's transaction."""
    if receipt.image_id is None:
        return
    db.session.execute(
        update(ReceiptImage)
        .where(ReceiptImage.id == receipt.image_id)
        .values(expires_at=datetime.now(UTC) + UNREFERENCED_IMAGE_LIFETIME)
    )
    receipt.image_id = None


def delete_image_files(account_id: UUID, receipt_id: str) -> None:
    """Delete every file of a deleted receipt.

    The rows stay until they expire, so the clean-up task covers a failure here, and an upload
    that was still being written.
    """
    image_ids = db.session.scalars(
        select(ReceiptImage.id).filter_by(account_id=account_id, receipt_id=receipt_id)
    ).all()
    with suppress(ApiError), access_media_store() as media_store:
        for image_id in image_ids:
            media_store.delete_image(image_id)


@contextmanager
def access_media_store() -> Iterator[MediaStore]:
    """Yield the media store, and convert its failures to a 503 response."""
    try:
        yield get_media_store()
    except OSError as error:
        logger.error("Media store failed: %r", error)
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, "the media store is unavailable") from error
