"""Recognised text, as OCR hands it to extraction."""

import unicodedata
from dataclasses import dataclass
from statistics import median

from reshipa.reader.box import Box


@dataclass(frozen=True)
class Segment:
    """A run of text between wide gaps. `raw_text` is empty until the box has been recognised."""

    raw_text: str
    score: float
    box: Box

    @property
    def text(self) -> str:
        return unicodedata.normalize("NFKC", self.raw_text)


@dataclass(frozen=True)
class Line:
    """The segments of one printed line, from left to right."""

    segments: tuple[Segment, ...]

    @property
    def text(self) -> str:
        """The segments' text, separated by tabs."""
        return "\t".join(segment.text for segment in self.segments)

    @property
    def compact_text(self) -> str:
        return remove_whitespace(self.text)

    def get_segments(self, start: int, end: int) -> tuple[Segment, ...]:
        """Return the segments that overlap `text[start:end]`."""
        return self.segments[self.text.count("\t", 0, start) : self.text.count("\t", 0, end) + 1]


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def get_median_height(lines: list[Line]) -> float:
    return median([segment.box.height for line in lines for segment in line.segments] or [1])
