"""Read routes. An image that is sent for reading is never stored."""

from flask_login import login_required
from werkzeug.datastructures import FileStorage

from reshipa.auth.credentials import get_current_account_id
from reshipa.blueprint import ApiBlueprint
from reshipa.reader import schemas, service
from reshipa.reader.types import FieldReading, ReceiptReading, Region
from reshipa.receipts.schemas import ImageUploadSchema

blueprint = ApiBlueprint("reader", __name__, url_prefix="/read")


@blueprint.post("")
@login_required
@blueprint.doc(operationId="readField")
@blueprint.arguments(schemas.ReadRequestSchema, location="files")
@blueprint.response(200, schemas.FieldReadingSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def read_field(body: schemas.ReadRequest) -> FieldReading:
    """Read one field of `image` or `imageId`, in a box or at a tap (`w` = `h` = 0)."""
    if body.image is None:
        content = service.load_stored_image(get_current_account_id(), body.image_id)
    else:
        content = body.image.read()
    return service.read_field(content, body.field, Region(body.x, body.y, body.w, body.h))


@blueprint.post("/fields")
@login_required
@blueprint.doc(operationId="readFields")
@blueprint.arguments(ImageUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, schemas.ReceiptReadingSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def read_fields(image: FileStorage) -> ReceiptReading:
    """Read the amount, date, payee and invoice registration number of a whole receipt."""
    return service.read_fields(image.read())
