"""Reading of a whole receipt, with no tap."""

import math
from datetime import date
from statistics import median

from reshipa.reader.box import Box, get_bounds
from reshipa.reader.extraction.candidates import get_confidence
from reshipa.reader.extraction.registration_number import extract_registration_number
from reshipa.reader.ocr.orientation import reverse_boxes
from reshipa.reader.ocr.page import Page
from reshipa.reader.ocr.scanner import Scanner
from reshipa.reader.readings import create_reading
from reshipa.reader.receipt_search import search_field, search_fields
from reshipa.reader.types import FieldName, ReceiptReading

_FIRST_DETECTION_PIXEL_COUNT = 150_000
_MIN_DETECTION_SHORT_SIDE = 256
# Median box heights in the detector's input, in pixels.
_MIN_TEXT_HEIGHT = 14
_NORMAL_TEXT_HEIGHT = 18
_RETRY_TEXT_HEIGHT = 25

_RETRY_CONFIDENCE = 0.6


def read_receipt(scanner: Scanner, today: date) -> ReceiptReading:
    page = detect_page(scanner)
    fields = search_fields(page, today)
    doubtful_names = [
        name for name in FieldName if get_confidence(fields[name]) < _RETRY_CONFIDENCE
    ]
    # A doubtful payee alone is usually a logo, which a finer detection does not make legible.
    if page.rows and set(doubtful_names) - {FieldName.PAYEE}:
        boxes = _redetect_boxes(scanner, page.boxes, _RETRY_TEXT_HEIGHT)
        finer_page = _create_upright_page(scanner, boxes)
        finer_page.copy_readings(page)
        for name in doubtful_names:
            candidate = search_field(finer_page, name, today)
            fields[name] = max(fields[name], candidate, key=get_confidence)
    return ReceiptReading(
        amount=create_reading(fields[FieldName.AMOUNT], scanner.image),
        date=create_reading(fields[FieldName.DATE], scanner.image),
        payee=create_reading(fields[FieldName.PAYEE], scanner.image),
        registration_number=extract_registration_number(page.lines),
    )


def detect_page(scanner: Scanner) -> Page:
    """Detect at a low resolution, and again if the print turns out small or sideways."""
    width, height = scanner.image.size
    scale = max(
        math.sqrt(_FIRST_DETECTION_PIXEL_COUNT / (width * height)),
        _MIN_DETECTION_SHORT_SIDE / min(width, height),
    )
    boxes = scanner.detect_boxes((0, 0, width, height), scale, is_sideways=False)
    if boxes and (boxes[0].is_vertical or _get_text_height(boxes) * scale < _MIN_TEXT_HEIGHT):
        boxes = _redetect_boxes(scanner, boxes, _NORMAL_TEXT_HEIGHT)
    return _create_upright_page(scanner, boxes)


def _redetect_boxes(scanner: Scanner, boxes: list[Box], target_text_height: int) -> list[Box]:
    text_height = _get_text_height(boxes)
    bounds = get_bounds(boxes, scanner.image.size, margin=2 * text_height)
    scale = target_text_height / text_height
    return scanner.detect_boxes(bounds, scale, is_sideways=boxes[0].is_vertical)


def _create_upright_page(scanner: Scanner, boxes: list[Box]) -> Page:
    return scanner.create_page(reverse_boxes(boxes) if scanner.is_inverted(boxes) else boxes)


def _get_text_height(boxes: list[Box]) -> float:
    """Measure the longer half of `boxes`, because faint print breaks into small boxes."""
    longer_boxes = sorted(boxes, key=lambda box: box.width)[len(boxes) // 2 :]
    return median(box.height for box in longer_boxes)
