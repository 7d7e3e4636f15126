"""Reads of uploaded and stored images."""

from collections.abc import Callable
from uuid import UUID

from PIL.Image import Image

from reshipa.errors import ApiError, ErrorCode
from reshipa.extensions import db, get_reader
from reshipa.images import decode_image
from reshipa.reader.read_queue import ReadQueue, Result
from reshipa.reader.types import FieldName, FieldReading, ReceiptReading, Region
from reshipa.receipts.image_service import load_image

_read_queue = ReadQueue()


def read_field(content: bytes, field: FieldName, region: Region) -> FieldReading:
    reader = get_reader()
    return _read_image(content, lambda image: reader.read_field(image, field, region))


def read_fields(content: bytes) -> ReceiptReading:
    return _read_image(content, get_reader().read_fields)


def load_stored_image(account_id: UUID, image_id: str) -> bytes:
    content = load_image(account_id, image_id)
    if content is None:
        raise ApiError(ErrorCode.IMAGE_NOT_FOUND, f"imageId {image_id!r} is not stored")
    return content


def _read_image(content: bytes, read: Callable[[Image], Result]) -> Result:
    # A waiting read holds neither a database connection nor decoded pixels.
    db.session.commit()
    return _read_queue.run_read(lambda: read(decode_image(content)))
