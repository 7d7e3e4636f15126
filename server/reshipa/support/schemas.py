"""Schemas of the support and feedback routes."""

from marshmallow import fields

from reshipa.schemas import (
    ApiSchema,
    create_range_validator,
    create_text_validators,
    strip_text,
    validate_nanoid,
)
from reshipa.support.service import FeedbackForm, SupportForm

MAX_SUBJECT_LENGTH = 200
MAX_BODY_LENGTH = 5000
MAX_COMMENT_LENGTH = 2000


class SupportRequestSchema(ApiSchema):
    target_class = SupportForm

    id = fields.String(required=True, validate=validate_nanoid)
    subject = fields.String(
        required=True,
        pre_load=strip_text,
        validate=create_text_validators(MAX_SUBJECT_LENGTH, min_length=1),
    )
    body = fields.String(
        required=True,
        pre_load=strip_text,
        validate=create_text_validators(MAX_BODY_LENGTH, min_length=1),
    )


class FeedbackSchema(ApiSchema):
    target_class = FeedbackForm

    id = fields.String(required=True, validate=validate_nanoid)
    rating = fields.Integer(required=True, strict=True, validate=create_range_validator(1, 5))
    comment = fields.String(
        load_default="", pre_load=strip_text, validate=create_text_validators(MAX_COMMENT_LENGTH)
    )
