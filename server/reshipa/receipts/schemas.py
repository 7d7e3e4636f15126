"""Schemas of the receipt routes."""

from datetime import datetime

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate
from webargs.fields import DelimitedList

from reshipa.reader.parsers.amount import MAX_AMOUNT_YEN, MIN_AMOUNT_YEN
from reshipa.reader.parsers.payee import MAX_PAYEE_LENGTH, parse_payee
from reshipa.reader.types import FieldName
from reshipa.receipts.models import ReceiptStatus
from reshipa.receipts.service import ReceiptMutation
from reshipa.schemas import (
    ApiSchema,
    ErrorBodySchema,
    Timestamp,
    create_pattern_validators,
    create_range_validator,
    create_text_validators,
    validate_nanoid,
    validate_storable_text,
)

MAX_ID_COUNT = 100
MAX_FIELD_READ_COUNT = 100
MAX_READ_TEXT_LENGTH = 10_000
MAX_REVISION = 1_000_000_000

validate_unit_interval = create_range_validator(0, 1)
validate_corner_count = validate.Length(equal=4, error="must have {equal} items")
validate_id_count = validate.Length(max=MAX_ID_COUNT, error="must have at most {max} items")
validate_status = validate.OneOf([ReceiptStatus.SENT.value, ReceiptStatus.IMPORTED.value])
validate_image_id = create_pattern_validators(
    r"^[A-Za-z0-9_-]{1,64}$", error="must be the id of an uploaded image"
)


def validate_created_at(created_at: datetime) -> None:
    # Near year 1 or 9999, conversion to another time zone overflows.
    if not 1970 <= created_at.year <= 2999:
        raise ValidationError(f"year must be between 1970 and 2999, got {created_at.year}")


def load_payee(text: str) -> str:
    payee = parse_payee(text)
    if payee is None:
        raise ValidationError(f"must have between 1 and {MAX_PAYEE_LENGTH} characters when trimmed")
    return payee


class CornerSchema(ApiSchema):
    x = fields.Float(required=True, validate=validate_unit_interval)
    y = fields.Float(required=True, validate=validate_unit_interval)


class FieldRegionSchema(CornerSchema):
    w = fields.Float(required=True, validate=validate_unit_interval)
    h = fields.Float(required=True, validate=validate_unit_interval)


class FieldReadSchema(ApiSchema):
    id = fields.String(required=True, validate=validate_nanoid)
    field = fields.String(
        required=True, validate=validate.OneOf([name.value for name in FieldName])
    )
    region = fields.Nested(FieldRegionSchema, required=True, allow_none=True)
    raw_text = fields.String(required=True, validate=create_text_validators(MAX_READ_TEXT_LENGTH))
    parsed_value = fields.String(
        required=True, allow_none=True, validate=create_text_validators(MAX_READ_TEXT_LENGTH)
    )
    confidence = fields.Float(required=True, validate=validate_unit_interval)
    user_edited = fields.Boolean(required=True)


class ReceiptValuesSchema(ApiSchema):
    mutation_id = fields.String(required=True, validate=validate_nanoid)
    image_id = fields.String(required=True, validate=validate_image_id)
    amount_yen = fields.Integer(
        required=True, strict=True, validate=create_range_validator(MIN_AMOUNT_YEN, MAX_AMOUNT_YEN)
    )
    receipt_date = fields.Date(required=True)
    payee = fields.String(
        required=True,
        validate=validate_storable_text,
        post_load=load_payee,
        metadata={"minLength": 1, "maxLength": MAX_PAYEE_LENGTH},
    )
    corners = fields.List(
        fields.Nested(CornerSchema), required=True, validate=validate_corner_count
    )
    field_reads = fields.List(
        fields.Nested(FieldReadSchema),
        required=True,
        validate=validate.Length(max=MAX_FIELD_READ_COUNT, error="must have at most {max} items"),
    )
    created_at = Timestamp(required=True, validate=validate_created_at)


class ReceiptMutationSchema(ReceiptValuesSchema):
    target_class = ReceiptMutation

    base_revision = fields.Integer(
        required=True, strict=True, validate=create_range_validator(0, MAX_REVISION)
    )


class ReceiptRecordSchema(ReceiptValuesSchema):
    id = fields.String(required=True)
    revision = fields.Integer(required=True)
    status = fields.String(required=True, validate=validate_status)
    sent_at = Timestamp(required=True)
    imported_at = Timestamp(required=True, allow_none=True)


class ReceiptConflictSchema(ErrorBodySchema):
    receipt = fields.Nested(ReceiptRecordSchema, required=True)


class ReceiptPathSchema(ApiSchema):
    id = fields.String(required=True, validate=validate_nanoid)


class ImageUploadSchema(ApiSchema):
    image = Upload(required=True)


class StoredImageSchema(ApiSchema):
    image_id = fields.String(required=True)


class StatusQuerySchema(ApiSchema):
    ids = DelimitedList(
        fields.String(validate=validate_nanoid), required=True, validate=validate_id_count
    )


class ReceiptStatusesSchema(ApiSchema):
    statuses = fields.Dict(
        keys=fields.String(), values=fields.String(validate=validate_status), required=True
    )


class CursorQuerySchema(ApiSchema):
    cursor = fields.String(
        load_default="",
        validate=create_pattern_validators(
            r"^[0-9]{0,18}$", error="must be the nextCursor of an earlier page"
        ),
    )


class ReceiptChangesSchema(ApiSchema):
    items = fields.List(fields.Nested(ReceiptRecordSchema), required=True)
    deleted_ids = fields.List(fields.String(), required=True)
    next_cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
