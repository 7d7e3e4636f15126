"""Valid request values, which a test overrides where it needs to."""

import secrets
from io import BytesIO

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from PIL import Image

from reshipa.reader.types import FieldReading, ReceiptReading

CODE_VERIFIER = "v" * 43
CODE_CHALLENGE = create_s256_code_challenge(CODE_VERIFIER)


class BlankReader:
    def read_field(self, image, field, region):
        return FieldReading("", None, 0, region)

    def read_fields(self, image):
        return ReceiptReading()


def create_id():
    return secrets.token_urlsafe(16)[:21]


def create_image(color="white", size=(40, 60), image_format="JPEG", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def create_field_read(**overrides):
    return {
        "id": create_id(),
        "field": "amount",
        "region": {"x": 0.5, "y": 0.6, "w": 0.3, "h": 0.05},
        "rawText": "¥1,280",
        "parsedValue": "1280",
        "confidence": 0.93,
        "userEdited": False,
        **overrides,
    }


def create_mutation(image_id, **overrides):
    return {
        "mutationId": create_id(),
        "baseRevision": 0,
        "imageId": image_id,
        "amountYen": 1280,
        "receiptDate": "2024-05-12",
        "payee": "あおば文具店",
        "corners": [{"x": 0, "y": 0}, {"x": 1, "y": 0}, {"x": 1, "y": 1}, {"x": 0.1, "y": 0.9}],
        "fieldReads": [create_field_read()],
        "createdAt": "2024-05-12T03:04:05.678Z",
        **overrides,
    }


def create_edit(record, **overrides):
    """Return a mutation on top of `record`."""
    return create_mutation(record["imageId"], **{"baseRevision": record["revision"], **overrides})


def create_support_request(**overrides):
    return {"id": create_id(), "subject": "送信について", "body": "送信できません。", **overrides}


def create_feedback(**overrides):
    return {"id": create_id(), "rating": 4, "comment": "使いやすいです。", **overrides}
