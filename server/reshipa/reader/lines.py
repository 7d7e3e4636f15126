"""Recognised text, the output of OCR and the input of extraction."""

import unicodedata
from dataclasses import dataclass
from statistics import median

from reshipa.reader.box import Box


@dataclass(frozen=True)
class Segment:
    """A run of NFKC text between wide gaps, with the recogniser's score for each character.

    `text` is empty until `box` has been recognised.
    """

    box: Box
    text: str = ""
    scores: tuple[float, ...] = ()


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

    def locate_character(self, index: int) -> tuple[float, float]:
        """Estimate the image position at which `text[index]` starts."""
        (segment,) = self.get_segments(index, index)
        text_before = self.text[:index].rpartition("\t")[2]
        fraction = _count_columns(text_before) / max(1, _count_columns(segment.text))
        return segment.box.get_point((fraction - 0.5) * segment.box.width, 0)

    def get_digit_score(self, start: int, end: int) -> float:
        """Return the lowest score among the numerals of `text[start:end]`."""
        text = self.text
        scores = [score for segment in self.segments for score in (*segment.scores, 1.0)]
        return min(
            (scores[index] for index in range(start, end) if text[index].isnumeric()), default=0.0
        )


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def get_median_height(lines: list[Line]) -> float:
    return median([segment.box.height for line in lines for segment in line.segments] or [1])


def _count_columns(text: str) -> int:
    return sum(2 if unicodedata.east_asian_width(character) == "W" else 1 for character in text)
