"""Schemas of the integration routes."""

from marshmallow import fields

from reshipa.auth.schemas import MAX_CLAIM_LENGTH
from reshipa.integration.service import ImportItem, ImportResult
from reshipa.receipts.models import ReceiptStatus
from reshipa.receipts.schemas import (
    CursorQuerySchema,
    ReceiptRecordSchema,
    validate_id_count,
    validate_image_id,
    validate_status,
)
from reshipa.schemas import ApiSchema, create_text_validators, validate_nanoid


class UserPathSchema(ApiSchema):
    external_user_id = fields.String(
        data_key="external_user_id",
        required=True,
        validate=create_text_validators(MAX_CLAIM_LENGTH),
    )


class ImagePathSchema(UserPathSchema):
    image_id = fields.String(data_key="image_id", required=True, validate=validate_image_id)


class ReceiptQuerySchema(CursorQuerySchema):
    status = fields.String(load_default=ReceiptStatus.SENT.value, validate=validate_status)


class ReceiptPageSchema(ApiSchema):
    items = fields.List(fields.Nested(ReceiptRecordSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class ImportItemSchema(ApiSchema):
    target_class = ImportItem

    id = fields.String(required=True, validate=validate_nanoid)
    revision = fields.Integer(required=True, strict=True)


class ImportRequestSchema(ApiSchema):
    items = fields.List(fields.Nested(ImportItemSchema), required=True, validate=validate_id_count)


class ImportReportItemSchema(ApiSchema):
    id = fields.String(required=True)
    result = fields.Enum(ImportResult, by_value=fields.String, required=True)


class ImportReportSchema(ApiSchema):
    items = fields.List(fields.Nested(ImportReportItemSchema), required=True)
