"""Reading of a whole receipt, with no tap."""

import math
from datetime import date
from statistics import median

from PIL.Image import Image

from reshipa.reader.box import Box, get_bounds
from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.extraction.registration_number import extract_registration_number
from reshipa.reader.ocr.engine import OcrEngine
from reshipa.reader.readings import create_reading
from reshipa.reader.receipt_search import search_fields
from reshipa.reader.types import FieldName, ReceiptReading

_FIRST_DETECTION_PIXEL_COUNT = 150_000
_MIN_DETECTION_SHORT_SIDE = 256
# Median box heights in the detector's input, in pixels.
_MIN_TEXT_HEIGHT = 14
_NORMAL_TEXT_HEIGHT = 18
_RETRY_TEXT_HEIGHT = 30

_RETRY_CONFIDENCE = 0.6
# Below this a candidate is a guess, and the row stays empty.
_MIN_CONFIDENCE = 0.1


def read_receipt(engine: OcrEngine, image: Image, today: date) -> ReceiptReading:
    boxes = _detect_text(engine, image)
    if not boxes:
        return ReceiptReading()
    page = engine.create_page(image, boxes)
    fields = search_fields(page, today)
    lines = page.lines
    if (
        min(_get_confidence(fields[name]) for name in (FieldName.AMOUNT, FieldName.DATE))
        < _RETRY_CONFIDENCE
    ):
        page = engine.create_page(image, _detect_again(engine, image, boxes, _RETRY_TEXT_HEIGHT))
        for name, candidate in search_fields(page, today).items():
            fields[name] = max(fields[name], candidate, key=_get_confidence)
        lines += page.lines
    return ReceiptReading(
        amount=create_reading(fields[FieldName.AMOUNT], image),
        date=create_reading(fields[FieldName.DATE], image),
        payee=create_reading(fields[FieldName.PAYEE], image),
        registration_number=extract_registration_number(lines),
    )


def _get_confidence(candidate: Candidate | None) -> float:
    return candidate.confidence if candidate else 0.0


def _detect_text(engine: OcrEngine, image: Image) -> list[Box]:
    """Detect at a low resolution, and again if the print turns out too small for it."""
    scale = max(
        math.sqrt(_FIRST_DETECTION_PIXEL_COUNT / (image.width * image.height)),
        _MIN_DETECTION_SHORT_SIDE / min(image.size),
    )
    boxes = engine.detect_boxes(image, (0, 0, *image.size), scale)
    if boxes and median(box.height for box in boxes) * scale < _MIN_TEXT_HEIGHT:
        return _detect_again(engine, image, boxes, _NORMAL_TEXT_HEIGHT)
    return boxes


def _detect_again(engine: OcrEngine, image: Image, boxes: list[Box], text_height: int) -> list[Box]:
    median_height = median(box.height for box in boxes)
    bounds = get_bounds(boxes, image.size, margin=2 * median_height)
    return engine.detect_boxes(image, bounds, text_height / median_height)
