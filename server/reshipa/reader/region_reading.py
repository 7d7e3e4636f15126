"""Reading of one field at a tap or in a dragged box."""

import math
from collections.abc import Iterator
from datetime import date

from PIL.Image import Image

from reshipa.reader.box import Box
from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.extraction.selection import select_amount, select_payee, select_receipt_date
from reshipa.reader.ocr.engine import OcrEngine
from reshipa.reader.ocr.page import Page
from reshipa.reader.regions import create_reading, get_bounds
from reshipa.reader.types import FieldName, FieldReading, Region
from reshipa.reader.verification import find_verified_candidate, get_digits, get_name_key

# The length of the band in the detector's input, for the first attempt and the second.
_BAND_LENGTHS = (320, 736)
# The thickness of the band around the selection, as a fraction of its length.
_BAND_THICKNESS = 0.2
# How far a tap can be from the centre of a line, in line heights.
_MAX_TAP_DISTANCE = 1.6
_SUFFICIENT_CONFIDENCE = 0.8
_CROSS_CHECKED_CONFIDENCE = 0.99


def read_region(
    engine: OcrEngine, image: Image, field: FieldName, region: Region, today: date
) -> FieldReading:
    selection = Box(
        (region.x + region.w / 2) * image.width,
        (region.y + region.h / 2) * image.height,
        region.w * image.width,
        region.h * image.height,
    )
    candidates = []
    for boxes in _detect_bands(engine, image, selection):
        page = engine.create_page(image, boxes)
        if candidate := _search_selection(page, field, selection, today):
            candidates.append(candidate)
            if candidate.confidence >= _SUFFICIENT_CONFIDENCE:
                break
    if not candidates:
        return FieldReading(raw_text="", parsed_value=None, confidence=0.0, region=region)
    return create_reading(max(candidates, key=lambda candidate: candidate.confidence), image)


def _detect_bands(engine: OcrEngine, image: Image, selection: Box) -> Iterator[list[Box]]:
    """Yield the text that runs along a band through `selection`: across, then down the image."""
    width, height = image.size
    across = Box(width / 2, selection.center_y, width, selection.height + _BAND_THICKNESS * width)
    down = Box(
        selection.center_x,
        height / 2,
        height,
        selection.width + _BAND_THICKNESS * height,
        math.pi / 2,
    )
    for band_length in _BAND_LENGTHS:
        for band in (across, down):
            boxes = engine.detect_boxes(image, get_bounds([band], image), band_length / band.width)
            if boxes := [box for box in boxes if abs(math.cos(box.angle - band.angle)) > 0.7]:
                yield boxes


def _get_distance(box: Box, selection: Box) -> tuple[float, float]:
    """Return how far `selection` is from the ends of `box` and from its centre line."""
    along, across = zip(*(box.get_offset(x, y) for x, y in selection.corners), strict=True)
    return (
        max(min(along) - box.width / 2, -max(along) - box.width / 2, 0) / box.height,
        max(min(across), -max(across), 0) / box.height,
    )


def _get_nearest_box(row: list[Box], selection: Box) -> Box:
    return min(row, key=lambda box: _get_distance(box, selection))


def _search_selection(
    page: Page, field: FieldName, selection: Box, today: date
) -> Candidate | None:
    point = (selection.center_x, selection.center_y)
    rows = [
        row
        for row in page.rows
        if _get_distance(_get_nearest_box(row, selection), selection)[1] <= _MAX_TAP_DISTANCE
    ]
    rows.sort(key=lambda row: abs(_get_nearest_box(row, selection).get_offset(*point)[1]))
    if field is FieldName.PAYEE:
        if not rows:
            return None
        box = _get_nearest_box(rows[0], selection)
        page.verify_box(box, get_name_key)
        return next(iter(select_payee(page.get_line([box]).segments)), None)
    for row in rows:
        page.recognize_boxes(row)
        index = page.rows.index(row)

        def extract(lines):
            if field is FieldName.AMOUNT:
                return select_amount(lines[index], point)
            return select_receipt_date(lines[index], point, today)

        if candidate := find_verified_candidate(
            page, extract, get_digits, _CROSS_CHECKED_CONFIDENCE
        ):
            return candidate
    return None
