"""Receipt routes for the app."""

from flask import Response
from flask_login import login_required
from werkzeug.datastructures import FileStorage

from reshipa.auth.credentials import get_current_account_id
from reshipa.blueprint import BINARY_SCHEMA, ApiBlueprint
from reshipa.error_handlers import create_error_response
from reshipa.receipts import changes, image_service, schemas, service
from reshipa.receipts.errors import ReceiptConflictError
from reshipa.receipts.models import Receipt, ReceiptStatus

blueprint = ApiBlueprint("receipts", __name__, url_prefix="/receipts")


@blueprint.get("")
@login_required
@blueprint.doc(operationId="listReceiptChanges")
@blueprint.arguments(schemas.CursorQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ReceiptChangesSchema)
def list_receipt_changes(cursor: str) -> dict[str, object]:
    """List the receipts that were sent, imported or deleted after `cursor`."""
    page = changes.list_changes(get_current_account_id(), cursor)
    return {
        "items": [row for row in page.receipts if row.status is not ReceiptStatus.DELETED],
        "deleted_ids": [row.id for row in page.receipts if row.status is ReceiptStatus.DELETED],
        "next_cursor": page.next_cursor,
        "has_more": page.has_more,
    }


@blueprint.get("/status")
@login_required
@blueprint.doc(operationId="getReceiptStatuses")
@blueprint.arguments(schemas.StatusQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ReceiptStatusesSchema)
def get_receipt_statuses(ids: list[str]) -> dict[str, object]:
    """Get the status of each id. Unknown and deleted ids are omitted."""
    return {"statuses": service.get_statuses(get_current_account_id(), ids)}


@blueprint.put("/<id>")
@login_required
@blueprint.doc(operationId="putReceipt")
@blueprint.arguments(schemas.ReceiptPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(schemas.ReceiptMutationSchema)
@blueprint.response(200, schemas.ReceiptRecordSchema)
@blueprint.alt_response(409, schema=schemas.ReceiptConflictSchema)
@blueprint.alt_response(410, "GONE")
def put_receipt(mutation: service.ReceiptMutation, id: str) -> Receipt:
    """Create or overwrite a receipt. Repeating the last applied mutation changes nothing."""
    return service.upsert_receipt(get_current_account_id(), id, mutation)


@blueprint.delete("/<id>")
@login_required
@blueprint.doc(operationId="deleteReceipt")
@blueprint.arguments(schemas.ReceiptPathSchema, location="path", as_kwargs=True)
@blueprint.response(204)
@blueprint.alt_response(409, schema=schemas.ReceiptConflictSchema)
def delete_receipt(id: str) -> None:
    """Delete a receipt's values and images. The id can never be used again."""
    service.delete_receipt(get_current_account_id(), id)


@blueprint.post("/<id>/image")
@login_required
@blueprint.doc(operationId="uploadReceiptImage")
@blueprint.arguments(schemas.ReceiptPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(schemas.ImageUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, schemas.StoredImageSchema)
@blueprint.alt_response(410, "GONE")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def upload_receipt_image(id: str, image: FileStorage) -> dict[str, str]:
    """Store a JPEG for a later PUT. The same bytes for the same receipt give the same id."""
    return {"image_id": image_service.store_image(get_current_account_id(), id, image.read())}


@blueprint.get("/<id>/image")
@login_required
@blueprint.doc(operationId="getReceiptImage")
@blueprint.arguments(schemas.ReceiptPathSchema, location="path", as_kwargs=True)
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
@blueprint.alt_response(404, "NOT_FOUND")
@blueprint.alt_response(410, "GONE")
def get_receipt_image(id: str) -> Response:
    """Download a receipt's current image."""
    return Response(service.load_receipt_image(get_current_account_id(), id), mimetype="image/jpeg")


@blueprint.errorhandler(ReceiptConflictError)
def handle_receipt_conflict(error: ReceiptConflictError) -> Response:
    return create_error_response(error, receipt=schemas.ReceiptRecordSchema().dump(error.receipt))
