"""The issuer's name, found by form and position. There is no list of store names."""

import math
import re
from dataclasses import dataclass
from difflib import SequenceMatcher
from itertools import pairwise

from reshipa.reader.extraction.candidates import Candidate, sum_weights
from reshipa.reader.extraction.names import clean_name, estimate_name_accuracy
from reshipa.reader.extraction.payee_patterns import (
    ADDRESSEE,
    BRANCH,
    COMPANY_FORM,
    CONTACT_DETAIL,
    NOT_A_NAME,
    PRICE,
    SLOGAN,
    TRADE_WORD,
)
from reshipa.reader.lines import Line, Segment, get_median_height, remove_whitespace

_HEADER_LINE_COUNT = 8
_LOGO_HEIGHT_RATIO = 1.3


@dataclass(frozen=True)
class _Name:
    text: str
    segments: tuple[Segment, ...]
    line_index: int
    # The height of its print, as a multiple of the receipt's median.
    height_ratio: float

    @property
    def key(self) -> str:
        return re.sub(r"\W", "", COMPANY_FORM.sub("", self.text)).casefold()

    @property
    def is_logo(self) -> bool:
        return self.line_index < _HEADER_LINE_COUNT and self.height_ratio > _LOGO_HEIGHT_RATIO


def extract_payee(lines: list[Line]) -> list[Candidate]:
    """Return the candidates for the issuer, best first.

    A store's brand and its company are both correct, so candidates do not lower each other's
    confidence.
    """
    names = _join_stacked_logos(_find_names(lines))
    names = [name for name in names if len(re.sub(r"[\d_]", "", name.key)) >= 2]
    candidates = [
        Candidate(name.text, name.segments, _estimate_confidence(name, names, lines))
        for name in names
    ]
    return sorted(candidates, key=lambda candidate: -candidate.confidence)


def _find_names(lines: list[Line]) -> list[_Name]:
    median_height = get_median_height(lines)
    names = []
    for line_index, line in enumerate(lines):
        for index, segment in enumerate(line.segments):
            text = clean_name(segment)
            text_with_next = Line(line.segments[index : index + 2]).compact_text
            if text and not (
                NOT_A_NAME.search(remove_whitespace(text))
                or ADDRESSEE.search(text_with_next)
                or PRICE.search(text_with_next)
            ):
                names.append(
                    _Name(text, (segment,), line_index, segment.box.height / median_height)
                )
    return names


def _join_stacked_logos(names: list[_Name]) -> list[_Name]:
    """Join a Latin logo that is set on two lines of similar size."""
    for index, (upper, lower) in enumerate(pairwise(names)):
        if (
            all(name.is_logo and name.text.isascii() for name in (upper, lower))
            and min(len(upper.text), len(lower.text)) >= 3
            and lower.line_index == upper.line_index + 1
            and 0.5 < upper.height_ratio / lower.height_ratio < 2
        ):
            text, segments = f"{upper.text} {lower.text}", upper.segments + lower.segments
            logo = _Name(text, segments, upper.line_index, upper.height_ratio + lower.height_ratio)
            return [*names[:index], logo, *names[index + 2 :]]
    return names


def _estimate_confidence(name: _Name, names: list[_Name], lines: list[Line]) -> float:
    """Multiply the chance that `name` is the issuer by the chance that it was read correctly."""
    misreading_probability = 1 - estimate_name_accuracy(name.segments)
    if any(name.key in other.key for other in names if other is not name):
        misreading_probability *= 0.4
    return (1 - misreading_probability) / (1 + math.exp(-_weigh_name(name, names, lines)))


def _weigh_name(name: _Name, names: list[_Name], lines: list[Line]) -> float:
    text = remove_whitespace(name.text)
    header_names = [other for other in names if other.line_index < _HEADER_LINE_COUNT]
    names_above = [other for other in header_names if other.line_index < name.line_index]
    is_largest = all(other.height_ratio <= name.height_ratio for other in header_names)
    is_repeated = any(_are_similar(name.key, other.key) for other in names if other is not name)
    repeats_logo = any(_are_similar(name.key, other.key) for other in names_above)
    has_company_form = COMPANY_FORM.search(text)
    has_trade_word = TRADE_WORD.search(text)
    is_branch = BRANCH.search(text) and not has_trade_word and not has_company_form
    nearby_lines = lines[max(0, name.line_index - 1) : name.line_index + 4]
    return -2.0 + sum_weights(
        (has_company_form, 3.2),
        (has_trade_word and not has_company_form, 2.0),
        (name in header_names and not has_company_form, 1.0),
        (name is names[0], 0.8),
        (name.is_logo and is_largest, 1.5),
        (is_repeated, 1.3),
        (any(CONTACT_DETAIL.search(line.compact_text) for line in nearby_lines), 1.0),
        # 駅前店 under a logo names only the location, unless it repeats the logo.
        (is_branch, -2.0 if names_above and not repeats_logo else 0.5),
        (SLOGAN.search(text), -1.5),
        (len(name.key) <= 2, -1.0),
    )


def _are_similar(first: str, second: str) -> bool:
    """Check whether most of the shorter name recurs in the longer one."""
    blocks = SequenceMatcher(None, first, second).get_matching_blocks()
    min_block_size = 3 if first.isascii() else 2
    common_length = sum(block.size for block in blocks if block.size >= min_block_size)
    return common_length >= 0.6 * min(len(first), len(second))
