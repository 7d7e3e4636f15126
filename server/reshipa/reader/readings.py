"""Conversion of a candidate, in image pixels, to the API's reading."""

from PIL.Image import Image

from reshipa.reader.box import get_bounds
from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.types import FieldReading, Region

# Below the minimum a candidate is a guess. No cross-check makes a reading certain.
_MIN_CONFIDENCE = 0.2
_MAX_CONFIDENCE = 0.99


def create_reading(candidate: Candidate | None, image: Image) -> FieldReading | None:
    if candidate is None or candidate.confidence < _MIN_CONFIDENCE:
        return None
    boxes = [segment.box for segment in candidate.segments]
    left, top, right, bottom = get_bounds(boxes, image.size)
    width, height = image.size
    return FieldReading(
        raw_text=" ".join(segment.text.strip() for segment in candidate.segments),
        parsed_value=candidate.value,
        confidence=round(min(candidate.confidence, _MAX_CONFIDENCE), 2),
        region=Region(left / width, top / height, (right - left) / width, (bottom - top) / height),
    )
