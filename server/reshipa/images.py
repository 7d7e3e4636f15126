"""Validation and decoding of uploaded images."""

import struct
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from io import BytesIO

from PIL import Image, ImageOps

from reshipa.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 4096 * 4096
# Pillow reports corrupt chunks and EXIF data with any of these exception types.
DECODING_ERRORS = (LookupError, OSError, SyntaxError, TypeError, ValueError, struct.error)


def decode_image(content: bytes) -> Image.Image:
    """Decode a JPEG or PNG to upright RGB, or raise ApiError."""
    with open_image(content, formats=["JPEG", "PNG"]) as image:
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGB")


def validate_jpeg(content: bytes) -> None:
    """Raise ApiError unless `content` is a complete JPEG within the pixel limit."""
    with open_image(content, formats=["JPEG"]) as image:
        # Decoding at the smallest scale still reads every block, so it detects truncation.
        image.draft("L", (1, 1))
        image.load()


@contextmanager
def open_image(content: bytes, formats: Sequence[str]) -> Iterator[Image.Image]:
    """Check the pixel count from the header, and convert decoding errors to ApiError."""
    size_message = f"image must have at most {MAX_PIXEL_COUNT} pixels"
    try:
        with Image.open(BytesIO(content), formats=list(formats)) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                message = f"{size_message}, got {image.width}x{image.height}"
                raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message)
            yield image
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, size_message) from error
    except DECODING_ERRORS as error:
        message = f"image must be a complete {' or '.join(formats)} file"
        raise ApiError(ErrorCode.IMAGE_INVALID, message) from error
