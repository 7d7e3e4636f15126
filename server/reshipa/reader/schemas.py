"""Schemas of the read routes."""

from dataclasses import dataclass

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validates_schema
from werkzeug.datastructures import FileStorage

from reshipa.reader.types import FieldName
from reshipa.receipts.schemas import FieldRegionSchema, validate_image_id
from reshipa.schemas import ApiSchema


@dataclass(frozen=True)
class ReadRequest:
    field: FieldName
    x: float
    y: float
    w: float
    h: float
    image: FileStorage | None = None
    image_id: str = ""


class ReadRequestSchema(FieldRegionSchema):
    target_class = ReadRequest

    field = fields.Enum(FieldName, by_value=fields.String, required=True)
    image = Upload()
    image_id = fields.String(validate=validate_image_id)

    @validates_schema
    def validate_image_source(self, values: dict[str, object], **_: object) -> None:
        if ("image" in values) == ("image_id" in values):
            raise ValidationError("exactly one of image and imageId is required", "image")


class FieldReadingSchema(ApiSchema):
    raw_text = fields.String(required=True)
    parsed_value = fields.String(required=True, allow_none=True)
    confidence = fields.Float(required=True)
    region = fields.Nested(FieldRegionSchema, required=True)


class ReceiptReadingSchema(ApiSchema):
    amount = fields.Nested(FieldReadingSchema, required=True, allow_none=True)
    date = fields.Nested(FieldReadingSchema, required=True, allow_none=True)
    payee = fields.Nested(FieldReadingSchema, required=True, allow_none=True)
    registration_number = fields.String(required=True, allow_none=True)
