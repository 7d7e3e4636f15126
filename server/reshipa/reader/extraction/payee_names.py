"""The pieces of text on a receipt that can be the issuer's name."""

import re
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

from reshipa.reader.extraction.name_cleaning import clean_name
from reshipa.reader.extraction.payee_patterns import (
    ADDRESS,
    ADDRESSEE,
    COMPANY_FORM,
    NOT_A_NAME,
    PRICE,
)
from reshipa.reader.lines import Line, Segment, get_median_height, remove_whitespace
from reshipa.reader.parsers import parse_payee

_MAX_HEADER_LINE_COUNT = 8
_LOGO_HEIGHT_RATIO = 1.3


@dataclass(frozen=True)
class Name:
    text: str
    segments: tuple[Segment, ...]
    line_index: int
    is_in_header: bool
    # The height of its print, as a multiple of the receipt's median.
    height_ratio: float

    @cached_property
    def key(self) -> str:
        """The letters and digits that distinguish the name, for comparison."""
        return re.sub(r"\W", "", COMPANY_FORM.sub("", self.text)).casefold()

    @cached_property
    def bigrams(self) -> set[tuple[str, str]]:
        return set(pairwise(self.key))

    @property
    def is_logo(self) -> bool:
        return self.is_in_header and self.height_ratio > _LOGO_HEIGHT_RATIO

    def is_similar_to(self, other: "Name") -> bool:
        """Check whether at least half of the shorter name recurs in the longer one."""
        return 2 * len(self.bigrams & other.bigrams) >= min(len(self.bigrams), len(other.bigrams))


def find_names(lines: list[Line]) -> list[Name]:
    """Return the possible names in reading order."""
    median_height = get_median_height(lines)
    header_length = _count_header_lines(lines)
    names: list[Name] = []
    for line_index, line in enumerate(lines):
        for segment in _list_name_segments(line):
            height_ratio = segment.box.height / median_height
            name = Name(
                clean_name(segment),
                (segment,),
                line_index,
                line_index < header_length,
                height_ratio,
            )
            if names and _are_parts_of_one_name(names[-1], name):
                name = _join_names(names.pop(), name)
            names.append(name)
    return [
        name for name in names if parse_payee(name.text) and sum(map(str.isalpha, name.key)) >= 2
    ]


def _count_header_lines(lines: list[Line]) -> int:
    """The header ends at the address or the first price; building and item names follow."""
    for line_count, line in enumerate(lines[:_MAX_HEADER_LINE_COUNT], start=1):
        if ADDRESS.search(line.compact_text) or PRICE.search(line.compact_text):
            return line_count
    return _MAX_HEADER_LINE_COUNT


def _list_name_segments(line: Line) -> list[Segment]:
    if line.compact_text.startswith(("カード会社", "会社名")):
        return []
    return [
        segment
        for index, segment in enumerate(line.segments)
        if len(text := remove_whitespace(clean_name(segment))) >= 2
        and not NOT_A_NAME.search(text)
        and not ADDRESSEE.search(Line(line.segments[index:]).compact_text)
        and not PRICE.search(Line(line.segments[index:]).compact_text)
    ]


def _are_parts_of_one_name(first: Name, second: Name) -> bool:
    """Detect a company name that a gap splits, and a Latin logo that is set on two lines."""
    if first.line_index == second.line_index:
        return _is_split_company_name(first.text, second.text)
    return (
        all(name.is_logo and name.text.isascii() and len(name.key) >= 3 for name in (first, second))
        and second.line_index == first.line_index + 1
        and 0.5 < first.height_ratio / second.height_ratio < 2
    )


def _is_split_company_name(first_text: str, second_text: str) -> bool:
    """The gap is beside the company form, or at a small kana that the detector missed."""
    if COMPANY_FORM.fullmatch(first_text) or COMPANY_FORM.fullmatch(second_text):
        return True
    is_inside_katakana = re.fullmatch("[ァ-ヶー]{2}", first_text[-1] + second_text[0])
    return bool(is_inside_katakana and COMPANY_FORM.search(first_text + second_text))


def _join_names(first: Name, second: Name) -> Name:
    return Name(
        f"{first.text} {second.text}",
        first.segments + second.segments,
        first.line_index,
        first.is_in_header,
        first.height_ratio + second.height_ratio,
    )
