"""Background work on receipts."""

from datetime import UTC, datetime
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from reshipa.extensions import db, get_media_store
from reshipa.receipts.models import ReceiptImage
from reshipa.receipts.service import get_statuses
from reshipa.sockets import emit_to_account

DELETION_BATCH_SIZE = 100


@shared_task
def publish_receipt_statuses(account_id: UUID, receipt_ids: list[str]) -> None:
    statuses = get_statuses(account_id, receipt_ids)
    emit_to_account(account_id, "receipt_statuses", {"statuses": statuses})


@shared_task
def delete_unreferenced_images() -> None:
    """Delete expired images. A row that a PUT or an upload has locked is left to that request."""
    statement = (
        select(ReceiptImage)
        .where(ReceiptImage.expires_at <= datetime.now(UTC))
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while images := db.session.scalars(statement).all():
        for image in images:
            get_media_store().delete_image(image.id)
            db.session.delete(image)
        db.session.commit()
