"""Conversion from text boxes in pixels to the 0-1 regions of the API."""

from PIL.Image import Image

from reshipa.reader.box import Bounds, Box
from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.types import FieldReading, Region

# No cross-check makes a reading certain.
_MAX_CONFIDENCE = 0.99


def clip_bounds(bounds: Bounds, image: Image) -> Bounds:
    left, top, right, bottom = bounds
    return max(left, 0), max(top, 0), min(right, image.width), min(bottom, image.height)


def get_bounds(boxes: list[Box], image: Image, margin: float = 0) -> Bounds:
    xs, ys = zip(*(corner for box in boxes for corner in box.corners), strict=True)
    return clip_bounds(
        (min(xs) - margin, min(ys) - margin, max(xs) + margin, max(ys) + margin), image
    )


def create_reading(candidate: Candidate, image: Image) -> FieldReading:
    left, top, right, bottom = get_bounds([segment.box for segment in candidate.segments], image)
    width, height = image.size
    return FieldReading(
        raw_text=" ".join(segment.text for segment in candidate.segments),
        parsed_value=candidate.value,
        confidence=round(min(candidate.confidence, _MAX_CONFIDENCE), 2),
        region=Region(left / width, top / height, (right - left) / width, (bottom - top) / height),
    )
