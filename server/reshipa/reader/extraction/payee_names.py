"""The pieces of text on a receipt that can be the issuer's name."""

import re
from dataclasses import dataclass

from reshipa.reader.extraction.names import clean_name
from reshipa.reader.extraction.payee_patterns import ADDRESSEE, COMPANY_FORM, NOT_A_NAME, PRICE
from reshipa.reader.lines import Line, Segment, get_median_height, remove_whitespace

_HEADER_LINE_COUNT = 8
_LOGO_HEIGHT_RATIO = 1.3


@dataclass(frozen=True)
class Name:
    text: str
    segments: tuple[Segment, ...]
    line_index: int
    # The height of its print, as a multiple of the receipt's median.
    height_ratio: float

    @property
    def key(self) -> str:
        """The letters and digits that distinguish the name, for comparison."""
        return re.sub(r"\W", "", COMPANY_FORM.sub("", self.text)).casefold()

    @property
    def is_in_header(self) -> bool:
        return self.line_index < _HEADER_LINE_COUNT

    @property
    def is_logo(self) -> bool:
        return self.is_in_header and self.height_ratio > _LOGO_HEIGHT_RATIO


def find_names(lines: list[Line]) -> list[Name]:
    """Return the possible names in reading order."""
    median_height = get_median_height(lines)
    names: list[Name] = []
    for line_index, line in enumerate(lines):
        for segment in _list_name_segments(line):
            height_ratio = segment.box.height / median_height
            name = Name(clean_name(segment), (segment,), line_index, height_ratio)
            if names and _are_parts_of_one_name(names[-1], name):
                name = _join_names(names.pop(), name)
            names.append(name)
    return [name for name in names if len(re.sub(r"[\d_]", "", name.key)) >= 2]


def _list_name_segments(line: Line) -> list[Segment]:
    if line.compact_text.startswith(("カード会社", "会社名")):
        return []
    return [
        segment
        for index, segment in enumerate(line.segments)
        if (text := remove_whitespace(clean_name(segment)))
        and not NOT_A_NAME.search(text)
        and not ADDRESSEE.search(Line(line.segments[index:]).compact_text)
        and not PRICE.search(Line(line.segments[index:]).compact_text)
    ]


def _are_parts_of_one_name(first: Name, second: Name) -> bool:
    """Detect a company form that stands apart, and a Latin logo that is set on two lines."""
    if first.line_index == second.line_index:
        return any(COMPANY_FORM.fullmatch(name.text) for name in (first, second))
    return (
        all(name.is_logo and name.text.isascii() and len(name.key) >= 3 for name in (first, second))
        and second.line_index == first.line_index + 1
        and 0.5 < first.height_ratio / second.height_ratio < 2
    )


def _join_names(first: Name, second: Name) -> Name:
    return Name(
        f"{first.text} {second.text}",
        first.segments + second.segments,
        first.line_index,
        max(first.height_ratio, second.height_ratio),
    )
