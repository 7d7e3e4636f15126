"""Detected text whose boxes are recognised on demand, because recognition dominates the cost."""

from collections.abc import Callable, Iterable
from dataclasses import replace

from PIL.Image import Image

from reshipa.reader.box import Box
from reshipa.reader.lines import Line, Segment
from reshipa.reader.ocr.crop import crop_line
from reshipa.reader.ocr.recognizer import Recognizer

# The cost of a line is proportional to its width, so the first reading is narrowed.
_FIRST_STRETCH = 0.7
# Stretch, and height as a multiple of the detected height, of each further reading.
_VERIFICATION_VARIANTS = ((1.0, 1.0), (1.2, 0.85), (1.4, 1.15), (0.55, 0.9))
_DISAGREEMENT_PENALTY = 0.03
_PREFIX_ASPECT_RATIO = 3.5


class Page:
    def __init__(self, image: Image, rows: list[list[Box]], recognizer: Recognizer) -> None:
        self.rows = rows
        self._image = image
        self._recognizer = recognizer
        self._segments: dict[Box, Segment] = {}
        self._verified_boxes: set[Box] = set()

    @property
    def boxes(self) -> list[Box]:
        return [box for row in self.rows for box in row]

    @property
    def lines(self) -> list[Line]:
        return [self.get_line(row) for row in self.rows]

    def get_line(self, row: list[Box]) -> Line:
        return Line(tuple(self._segments.get(box, Segment("", 1.0, box)) for box in row))

    def is_recognized(self, box: Box) -> bool:
        return box in self._segments

    def is_verified(self, box: Box) -> bool:
        return box in self._verified_boxes

    def recognize_boxes(self, boxes: Iterable[Box]) -> None:
        for box in boxes:
            if box not in self._segments:
                self._segments[box] = self._recognize_box(box, _FIRST_STRETCH)

    def recognize_prefix(self, box: Box) -> str:
        """Return the first few characters of `box`, to decide whether to recognise it all."""
        width = min(box.width, box.height * _PREFIX_ASPECT_RATIO)
        x, y = box.get_point((width - box.width) / 2, 0)
        return self._recognize_box(Box(x, y, width, box.height, box.angle), _FIRST_STRETCH).text

    def verify_box(self, box: Box, get_key: Callable[[str], str]) -> None:
        """Read `box` in other proportions until two texts have the same key.

        The result replaces the first reading. Each disagreement lowers its score.
        """
        self.recognize_boxes([box])
        self._verified_boxes.add(box)
        readings = [self._segments[box]]
        for stretch, height_ratio in _VERIFICATION_VARIANTS:
            # The margin recovers a first or last character that the detector cut.
            variant = replace(
                box, width=box.width + box.height / 2, height=box.height * height_ratio
            )
            readings.append(self._recognize_box(variant, stretch))
            key = get_key(readings[-1].text)
            agreeing = [reading for reading in readings if get_key(reading.text) == key]
            if len(agreeing) == 2:
                break
        best = max(agreeing if len(agreeing) == 2 else readings, key=lambda reading: reading.score)
        penalty = _DISAGREEMENT_PENALTY * (len(readings) - len(agreeing))
        self._segments[box] = Segment(best.raw_text, best.score - penalty, box)

    def _recognize_box(self, box: Box, stretch: float) -> Segment:
        return Segment(*self._recognizer.recognize_line(crop_line(self._image, box, stretch)), box)
