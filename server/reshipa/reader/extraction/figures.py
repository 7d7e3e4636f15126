"""The figures on a receipt that can be amounts of money."""

import re
from dataclasses import dataclass

from reshipa.reader.extraction.figure_roles import FigureRole, classify_label
from reshipa.reader.lines import Line, Segment, remove_whitespace
from reshipa.reader.parsers import parse_amount_yen
from reshipa.reader.parsers.numerals import KANJI_NUMERALS

_FIGURE = re.compile(
    rf"""
    (?P<minus>(?<!-)[-△▲]\ ?)?
    # The yen sign with any padding, or what the recogniser mistakes it for.
    (?:(?P<prefix>[¥\\][\s*]*)|(?<!\w)[YV半夫羊])?
    (?<![0-9])(?:(?<=¥)0+(?=[1-9]))?
    (?P<numeral>
        # The thousands comma is often read as a period.
        [1-9][0-9]{{0,2}}(?:\s?[,.、]{{1,2}}\s?[0-9][0-9oO]{{2}})+(?![0-9])
        | [0-9{KANJI_NUMERALS}]+(?=[円圓])
        | [0-9]+
    )
    (?P<suffix>\s?[円圓]\s?也?|\.?[-ー一―※](?![0-9]))?
    """,
    re.VERBOSE,
)
# Context that makes a figure without a currency mark part of a code, date, time or quantity.
_NON_MONEY_BEFORE = re.compile(r"(?:[A-Za-z#@×]|[0-9][-:/.,年月時]\ ?)$")
_NON_MONEY_AFTER = re.compile(
    r"[-:/.,]\ ?[0-9]|[A-Za-z]|\s?[%点個品名枚通人年月日時分秒番号階丁回]"
)
_CURRENCY_SUFFIX = re.compile(r"\s?(?:[円圓]|\((?:消費)?税等?込)")
_BROKEN_GROUP = re.compile(r"[,.][0-9]")
# Wide digits, and digits written one to a cell, are read with gaps between them: ¥1, 2 8 0.
_SPACED_DIGITS = re.compile(
    r"(?:[¥\\]\s?[0-9]{1,3}(?:(?:[,.]\s?| [,.]? ?)[0-9]{1,3}|\t[0-9](?![0-9]))+(?![0-9%点個])"
    r"|(?<![0-9])(?:[0-9][,.]? ){2,}[0-9](?= ?円))"
)


@dataclass(frozen=True)
class Figure:
    value: int
    role: FigureRole
    segments: tuple[Segment, ...]
    span: tuple[int, int]
    digit_score: float
    has_currency_mark: bool
    # Closed against tampering, as the total of a formal 領収書 is: ¥1,280- or 金1,280円也.
    has_terminator: bool


def find_figures(lines: list[Line]) -> list[Figure]:
    """Return the figures of `lines` in reading order."""
    figures: list[Figure] = []
    label_above = ""
    for line in lines:
        line_figures = find_line_figures(line, label_above)
        figures += line_figures
        label_above = "" if line_figures else line.compact_text
    return figures


def find_line_figures(line: Line, label_above: str = "") -> list[Figure]:
    """Return the figures of `line`. One with no label of its own takes `label_above`."""
    text = _SPACED_DIGITS.sub(_remove_inner_spaces, line.text)
    matches = [match for match in _FIGURE.finditer(text) if _can_be_money(match)]
    # A bare number before another figure is a quantity: 合計 2 1,860.
    matches = [match for match in matches if match is matches[-1] or not match[0].isdigit()]
    figures = []
    label_start = 0
    for match in matches:
        label = remove_whitespace(text[label_start : match.start()])
        if label == ")":
            # The label stands before a note that has its own figure: 合計(内税 ¥116) ¥1,280.
            label = line.compact_text.partition("(")[0]
        role = classify_label(label if label or label_start else label_above)
        label_start = match.end()
        numeral = re.sub(r"[,.、]", "", match["numeral"]).upper().replace("O", "0")
        value = 0 if numeral == "0" else parse_amount_yen(numeral)
        if value is None:
            continue
        has_currency_mark = _has_currency_mark(match)
        figures.append(
            Figure(
                value,
                FigureRole.DISCOUNT if match["minus"] else role,
                line.get_segments(*match.span()),
                match.span(),
                line.get_digit_score(*match.span()),
                has_currency_mark,
                has_terminator=has_currency_mark and match[0][-1] in "也-ー一―",
            )
        )
    return figures


def _remove_inner_spaces(match: re.Match[str]) -> str:
    """Remove the spaces of `match` but keep its length, so that spans still index the line."""
    return remove_whitespace(match[0]).rjust(len(match[0]))


def _has_currency_mark(match: re.Match[str]) -> bool:
    return bool(match["prefix"] or _CURRENCY_SUFFIX.match(match.string, match.end("numeral")))


def _can_be_money(match: re.Match[str]) -> bool:
    if _BROKEN_GROUP.match(match.string, match.end()) or re.match("0.", match["numeral"]):
        return False
    return _has_currency_mark(match) or not (
        _NON_MONEY_BEFORE.search(
            match.string, 0, match.end("minus") if match["minus"] else match.start()
        )
        or _NON_MONEY_AFTER.match(match.string, match.end())
    )
