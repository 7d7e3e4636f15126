"""Detected text whose boxes are recognised on demand, because recognition dominates the cost."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import replace
from itertools import product

from reshipa.reader.box import Box
from reshipa.reader.lines import Line, Segment

# Consumes readings of one box until enough of them agree, and returns the one to keep.
Vote = Callable[[Iterator[Segment]], Segment]

# The cost of a line is proportional to its width, so the first reading is narrowed.
FIRST_WIDTH_SCALE = 0.7
# Width scale, and height as a multiple of the detected height, of each further reading.
_VARIANTS = ((0.9, 0.85), (1.25, 0.7), (1.25, 1.0), (0.7, 0.75), (0.85, 1.1))
# Blank paper that the detector leaves at the two ends of a box, in box heights.
_PADDING = 0.25
_PREFIX_ASPECT_RATIO = 3.2
_MIN_REUSED_SCORE = 0.6


class Page:
    def __init__(
        self, rows: list[list[Box]], recognize_box: Callable[[Box, float], Segment]
    ) -> None:
        self.rows = rows
        self._recognize_box = recognize_box
        self._segments: dict[Box, Segment] = {}
        self._verified_boxes: set[Box] = set()

    @property
    def boxes(self) -> list[Box]:
        return [box for row in self.rows for box in row]

    @property
    def lines(self) -> list[Line]:
        return [self.get_line(row) for row in self.rows]

    def create_subpage(self, rows: list[list[Box]]) -> "Page":
        return Page(rows, self._recognize_box)

    def copy_readings(self, other: "Page") -> None:
        """Reuse the clear readings of `other` for the boxes that both pages detected alike."""
        for box, other_box in product(self.boxes, other.boxes):
            segment = other._segments.get(other_box) or Segment(other_box)
            if min(segment.scores, default=0) >= _MIN_REUSED_SCORE and box.is_similar_to(other_box):
                self._segments[box] = replace(segment, box=box)

    def get_line(self, row: list[Box]) -> Line:
        return Line(tuple(self._segments.get(box) or Segment(box) for box in row))

    def is_recognized(self, row: list[Box]) -> bool:
        return all(box in self._segments for box in row)

    def recognize_boxes(self, boxes: Iterable[Box]) -> None:
        for box in boxes:
            if box not in self._segments:
                trimmed = replace(
                    box, width=max(box.width - _PADDING * box.height, 0.95 * box.width)
                )
                self._segments[box] = replace(
                    self._recognize_box(trimmed, FIRST_WIDTH_SCALE), box=box
                )

    def recognize_prefix(self, box: Box) -> str:
        """Return the first few characters of `box`, to decide whether to recognise it all."""
        start = -box.width / 2
        prefix = box.clip_width(start, start + box.height * _PREFIX_ASPECT_RATIO)
        self.recognize_boxes([prefix])
        return self._segments[prefix].text

    def verify_box(self, box: Box, vote: Vote) -> None:
        """Replace the reading of `box` by a `vote` over readings in different proportions."""
        if box not in self._verified_boxes:
            self._segments[box] = replace(vote(self._generate_readings(box)), box=box)
            self._verified_boxes.add(box)

    def _generate_readings(self, box: Box) -> Iterator[Segment]:
        self.recognize_boxes([box])
        yield self._segments[box]
        # The margin recovers a first or last character that the detector cut.
        width = box.width + 0.4 * box.height
        for width_scale, height_ratio in _VARIANTS:
            variant = replace(box, width=width, height=box.height * height_ratio)
            yield self._recognize_box(variant, width_scale)
