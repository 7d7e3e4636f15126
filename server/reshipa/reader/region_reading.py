"""Reading of one field at a tap or in a dragged box."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from statistics import median

from PIL.Image import Image

from reshipa.reader.box import Box, get_bounds
from reshipa.reader.extraction.candidates import get_confidence
from reshipa.reader.ocr.orientation import reverse_boxes
from reshipa.reader.ocr.scanner import Scanner
from reshipa.reader.readings import create_reading
from reshipa.reader.region_search import search_selection
from reshipa.reader.types import FieldName, FieldReading, Region

# The length of the band in the detector's input, and the lowest text height that is trusted there.
_ATTEMPTS = ((352, 13), (736, 0))
# The thickness of the band around the selection, as a fraction of its length.
_BAND_THICKNESS = 0.18
# As a fraction of the image width.
_MIN_COLUMN_LENGTH = 0.4
# In box heights.
_EDGE_TOLERANCE = 0.1
_MIN_BAND_ASPECT_RATIO = 2
_MAX_CUT_BOX_FRACTION = 0.3

_SUFFICIENT_CONFIDENCE = 0.75
# Upside-down text does not reach this, so the orientation needs no check.
_UPRIGHT_CONFIDENCE = 0.9


def read_region(scanner: Scanner, field: FieldName, region: Region, today: date) -> FieldReading:
    selection = _convert_to_box(region, scanner.image)
    best = None
    for boxes in _detect_bands(scanner, selection):
        candidate = search_selection(scanner.create_page(boxes), field, selection, today)
        if get_confidence(candidate) < _UPRIGHT_CONFIDENCE and scanner.is_inverted(boxes):
            page = scanner.create_page(reverse_boxes(boxes))
            candidate = search_selection(page, field, selection, today)
        best = max(best, candidate, key=get_confidence)
        if get_confidence(best) >= _SUFFICIENT_CONFIDENCE:
            break
    empty_reading = FieldReading(raw_text="", parsed_value=None, confidence=0.0, region=region)
    return create_reading(best, scanner.image) or empty_reading


def _convert_to_box(region: Region, image: Image) -> Box:
    width = min(region.w, 1 - region.x) * image.width
    height = min(region.h, 1 - region.y) * image.height
    left, top = region.x * image.width, region.y * image.height
    return Box(left + width / 2, top + height / 2, width, height)


def _detect_bands(scanner: Scanner, selection: Box) -> Iterator[list[Box]]:
    """Yield the text along a band through `selection`: horizontal first, then vertical."""
    image = scanner.image
    width, height = image.size
    row = Box(width / 2, selection.center_y, width, selection.height)
    # In a wide image, a column scaled by the height alone would be thinner than one line.
    column_length = max(height, _MIN_COLUMN_LENGTH * width)
    column = Box(selection.center_x, height / 2, selection.width, column_length).rotate_direction(1)
    for band_length, min_text_height in _ATTEMPTS:
        for axis in (row, column):
            band = replace(axis, height=axis.height + _BAND_THICKNESS * axis.width)
            scale = band_length / band.width
            bounds = get_bounds([band], image.size)
            boxes = scanner.detect_boxes(bounds, scale, is_sideways=band.is_vertical)
            if (
                boxes
                and boxes[0].is_vertical == band.is_vertical
                and median(box.height for box in boxes) * scale >= min_text_height
                and not (band.is_vertical and _is_text_cut_off(boxes, selection, image))
            ):
                yield boxes


def _is_text_cut_off(vertical_boxes: list[Box], selection: Box, image: Image) -> bool:
    """Detect an `image` that is only a horizontal band of a sideways receipt.

    Its edges cut through figures, which would turn ¥1,280 into 280.
    """
    if image.width < _MIN_BAND_ASPECT_RATIO * image.height:
        return False
    point = (selection.center_x, selection.center_y)
    cut_boxes = [box for box in vertical_boxes if _touches_top_or_bottom(box, image)]
    return len(cut_boxes) > _MAX_CUT_BOX_FRACTION * len(vertical_boxes) or any(
        abs(box.get_offset(*point)[1]) < box.height for box in cut_boxes
    )


def _touches_top_or_bottom(box: Box, image: Image) -> bool:
    _, top, _, bottom = get_bounds([box], image.size)
    return min(top, image.height - bottom) < _EDGE_TOLERANCE * box.height
