"""Reading of one field at a tap or in a dragged box."""

import math
from collections.abc import Iterator
from datetime import date

from PIL.Image import Image

from reshipa.reader.box import Box, get_bounds
from reshipa.reader.ocr.engine import OcrEngine
from reshipa.reader.readings import create_reading
from reshipa.reader.region_search import search_selection
from reshipa.reader.types import FieldName, FieldReading, Region

# The length of the band in the detector's input, for the first attempt and the second.
_BAND_LENGTHS = (352, 736)
# The thickness of the band around the selection, as a fraction of its length.
_BAND_THICKNESS = 0.18
_SUFFICIENT_CONFIDENCE = 0.75


def read_region(
    engine: OcrEngine, image: Image, field: FieldName, region: Region, today: date
) -> FieldReading:
    best = FieldReading(raw_text="", parsed_value=None, confidence=0.0, region=region)
    selection = _convert_to_box(region, image)
    for boxes in _detect_bands(engine, image, selection):
        candidate = search_selection(engine.create_page(image, boxes), field, selection, today)
        reading = create_reading(candidate, image)
        if reading is not None and reading.confidence > best.confidence:
            best = reading
        if best.confidence >= _SUFFICIENT_CONFIDENCE:
            break
    return best


def _convert_to_box(region: Region, image: Image) -> Box:
    width = min(region.w, 1 - region.x) * image.width
    height = min(region.h, 1 - region.y) * image.height
    left, top = region.x * image.width, region.y * image.height
    return Box(left + width / 2, top + height / 2, width, height)


def _detect_bands(engine: OcrEngine, image: Image, selection: Box) -> Iterator[list[Box]]:
    """Yield the text along a band through `selection`: horizontal first, then vertical."""
    width, height = image.size
    row = Box(width / 2, selection.center_y, width, selection.height + _BAND_THICKNESS * width)
    column = Box(selection.center_x, height / 2, selection.width + _BAND_THICKNESS * height, height)
    for band_length in _BAND_LENGTHS:
        boxes = engine.detect_boxes(image, get_bounds([row], image.size), band_length / width)
        yield [box for box in boxes if not _is_vertical(box)]
        boxes = engine.detect_boxes(image, get_bounds([column], image.size), band_length / height)
        # If `image` is itself a band of a sideways receipt, its edges cut through figures.
        yield [box for box in boxes if _is_vertical(box) and not _is_cut_off(box, image)]


def _is_vertical(box: Box) -> bool:
    return abs(math.sin(box.angle)) > abs(math.cos(box.angle))


def _is_cut_off(box: Box, image: Image) -> bool:
    _, top, _, bottom = get_bounds([box], image.size)
    return min(top, image.height - bottom) < 0.1 * box.height
