"""Integration routes, which accept only a token from INTEGRATION_TOKENS."""

import hmac

from flask import Response, request

from reshipa.auth.accounts import get_account_id
from reshipa.auth.credentials import get_bearer_token, raise_unauthorized
from reshipa.blueprint import BINARY_SCHEMA, ApiBlueprint
from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import get_config
from reshipa.integration import schemas, service
from reshipa.receipts import changes, image_service
from reshipa.receipts.models import ReceiptStatus

SECURITY: list[dict[str, list[str]]] = [{"integrationToken": []}]

# An OpenID Connect `sub` can contain a slash.
blueprint = ApiBlueprint(
    "integration", __name__, url_prefix="/integration/users/<path:external_user_id>"
)


@blueprint.before_request
def require_integration_token() -> None:
    token = (get_bearer_token(request) or "").encode()
    valid_tokens = get_config().integration_tokens
    if not any(hmac.compare_digest(token, valid_token.encode()) for valid_token in valid_tokens):
        raise_unauthorized()


@blueprint.get("/receipts")
@blueprint.doc(operationId="listUserReceipts", security=SECURITY)
@blueprint.arguments(schemas.UserPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(schemas.ReceiptQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ReceiptPageSchema)
@blueprint.alt_response(404, "NOT_FOUND")
def list_user_receipts(external_user_id: str, status: str, cursor: str) -> dict[str, object]:
    """List a user's receipts that have `status`. `nextCursor` is null on the last page."""
    page = changes.list_changes(get_account_id(external_user_id), cursor, ReceiptStatus(status))
    return {"items": page.receipts, "next_cursor": page.next_cursor if page.has_more else None}


@blueprint.get("/images/<image_id>")
@blueprint.doc(operationId="getUserImage", security=SECURITY)
@blueprint.arguments(schemas.ImagePathSchema, location="path", as_kwargs=True)
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
@blueprint.alt_response(404, "NOT_FOUND")
def get_user_image(external_user_id: str, image_id: str) -> Response:
    """Download one of a user's images."""
    content = image_service.load_image(get_account_id(external_user_id), image_id)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"imageId {image_id!r} is not stored for this user")
    return Response(content, mimetype="image/jpeg")


@blueprint.post("/imports")
@blueprint.doc(operationId="importReceipts", security=SECURITY)
@blueprint.arguments(schemas.UserPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(schemas.ImportRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.ImportReportSchema)
@blueprint.alt_response(404, "NOT_FOUND")
def import_receipts(external_user_id: str, items: list[service.ImportItem]) -> dict[str, object]:
    """Lock the given revisions as imported, and report the result of each."""
    return {"items": service.mark_receipts_imported(get_account_id(external_user_id), items)}
