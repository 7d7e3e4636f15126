"""The base schema and the field types that all resources share."""

import re
from collections.abc import Callable
from datetime import UTC, datetime
from typing import ClassVar

from marshmallow import EXCLUDE, Schema, ValidationError, fields, post_load, validate

from reshipa.errors import ErrorCode

UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class ApiSchema(Schema):
    """camelCase in JSON, snake_case in Python. Loading returns a `target_class` instance."""

    target_class: ClassVar[type] = dict

    class Meta:
        # A newer app can send fields that this server does not know.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        first_word, *other_words = field_name.split("_")
        camel_case_name = first_word + "".join(word.title() for word in other_words)
        field_obj.data_key = field_obj.data_key or camel_case_name

    @post_load
    def create_target(self, values: dict[str, object], **_: object) -> object:
        return self.target_class(**values)


class ErrorBodySchema(ApiSchema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True)
    errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))


class Timestamp(fields.AwareDateTime):
    """An instant, written as JavaScript's `toISOString` writes it, so that strings sort."""

    def _serialize(
        self, value: datetime | None, attr: str | None, obj: object, **kwargs: object
    ) -> str | None:
        if value is None:
            return None
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_storable_text(text: str) -> None:
    """Reject the characters that PostgreSQL cannot store."""
    if match := UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValidationError(
            f"must not contain NUL or a lone surrogate, got U+{ord(match[0]):04X}"
        )


def create_text_validators(
    max_length: int, *, min_length: int = 0
) -> list[Callable[[str], object]]:
    error = "must have between {min} and {max} characters"
    return [validate.Length(min_length, max_length, error=error), validate_storable_text]


def create_range_validator(minimum: object, maximum: object) -> validate.Range:
    return validate.Range(minimum, maximum, error="must be between {min} and {max}, got {input}")


def create_pattern_validators(pattern: str, *, error: str) -> list[Callable[[str], object]]:
    # Python's `$` also matches before a trailing newline.
    return [validate.Regexp(pattern, error=error), validate.ContainsNoneOf("\n", error=error)]


def strip_text(value: object) -> object:
    """Trim a string before validation. Another type is left for the field to reject."""
    return value.strip() if isinstance(value, str) else value


validate_nanoid = create_pattern_validators(
    r"^[A-Za-z0-9_-]{21}$", error="must be 21 characters from A-Z, a-z, 0-9, _ and -"
)
