"""The value at a point that the user chose. The user's choice overrides what labels say."""

import unicodedata
from datetime import date

from reshipa.reader.extraction.candidates import (
    Candidate,
    Evidence,
    rank_candidates,
    sum_weights,
    weigh_recognition,
)
from reshipa.reader.extraction.figure_roles import Role
from reshipa.reader.extraction.figures import Figure, find_line_figures
from reshipa.reader.extraction.names import clean_name
from reshipa.reader.extraction.printed_dates import find_printed_dates
from reshipa.reader.lines import Line, Segment
from reshipa.reader.parsers import parse_payee

Point = tuple[float, float]


def select_amount(line: Line, point: Point) -> list[Candidate]:
    """Return the figure of `line` that `point` is on, or that follows the label it is on."""
    figures = [figure for figure in find_line_figures(line) if figure.value]
    figures = [figure for figure in figures if figure.has_currency_mark] or figures
    nearest = sorted(figures, key=lambda figure: _get_distance(line, figure.span, point))[:1]
    return rank_candidates(
        Evidence(str(figure.value), figure.segments, _weigh_figure(figure)) for figure in nearest
    )


def select_receipt_date(line: Line, point: Point, today: date) -> list[Candidate]:
    dates = find_printed_dates(line, today)
    nearest = sorted(dates, key=lambda printed: _get_distance(line, printed.span, point))[:1]
    return rank_candidates(
        Evidence(printed.value.isoformat(), printed.segments, printed.log_odds + 1.5)
        for printed in nearest
    )


def select_payee(segments: tuple[Segment, ...]) -> list[Candidate]:
    payee = parse_payee(" ".join(clean_name(segment.text) for segment in segments))
    if payee is None:
        return []
    return rank_candidates([Evidence(payee, segments, 2 + 2 * weigh_recognition(segments))])


def _weigh_figure(figure: Figure) -> float:
    return (
        1.5
        + weigh_recognition(figure.segments)
        + sum_weights(
            (figure.has_currency_mark, 2.0),
            (figure.role is Role.UNRELATED, -2.0),
            (figure.value < 10, -2.0),
        )
    )


def _get_distance(line: Line, span: tuple[int, int], point: Point) -> float:
    """Return the distance along `line` from `point` to the characters at `span`."""
    start, end = span
    distance_before = _get_character_offset(line, start, point)
    distance_after = -_get_character_offset(line, end, point)
    # A label stands before its value, so a value that ends before the point counts as farther.
    return max(distance_before, 4 * distance_after, 0)


def _get_character_offset(line: Line, index: int, point: Point) -> float:
    (segment,) = line.get_segments(index, index)
    text_before = line.text[:index].rpartition("\t")[2]
    fraction = _count_columns(text_before) / max(1, _count_columns(segment.text))
    return (fraction - 0.5) * segment.box.width - segment.box.get_offset(*point)[0]


def _count_columns(text: str) -> int:
    return sum(2 if unicodedata.east_asian_width(character) == "W" else 1 for character in text)
