"""The value at a point that the user chose. The user's choice overrides what labels say."""

from datetime import date

from reshipa.reader.extraction.candidates import (
    Candidate,
    Evidence,
    rank_candidates,
    sum_weights,
    weigh_digit_score,
)
from reshipa.reader.extraction.figure_roles import TOTAL_ROLES, FigureRole
from reshipa.reader.extraction.figures import Figure, find_line_figures
from reshipa.reader.extraction.name_cleaning import clean_name, estimate_name_accuracy
from reshipa.reader.extraction.printed_dates import find_printed_dates
from reshipa.reader.lines import Line, Segment
from reshipa.reader.parsers import parse_payee

Point = tuple[float, float]

_SELECTION_LOG_ODDS = 1.5


def select_amount(lines: list[Line], point: Point) -> list[Candidate]:
    """Return the figure that `point` is on, or that follows the label it is on."""
    figures = sorted(
        ((figure, line) for line in lines for figure in find_line_figures(line) if figure.value),
        key=lambda pair: (
            not pair[0].has_currency_mark,
            _get_distance(pair[1], pair[0].span, point),
        ),
    )
    return rank_candidates(
        Evidence(str(figure.value), figure.segments, _weigh_figure(figure))
        for figure, _ in figures[:1]
    )


def select_receipt_date(lines: list[Line], point: Point, today: date) -> list[Candidate]:
    """Return the date that `point` is on, or that follows the label it is on."""
    dates = sorted(
        ((printed, line) for line in lines for printed in find_printed_dates(line, today)),
        key=lambda pair: (not pair[0].has_year, _get_distance(pair[1], pair[0].span, point)),
    )
    return rank_candidates(
        Evidence(
            printed.value.isoformat(), printed.segments, _SELECTION_LOG_ODDS + printed.log_odds
        )
        for printed, _ in dates[:1]
    )


def select_payee(segments: tuple[Segment, ...]) -> Candidate | None:
    payee = parse_payee(" ".join(map(clean_name, segments)))
    if payee is None:
        return None
    return Candidate(payee, segments, estimate_name_accuracy(segments))


def _weigh_figure(figure: Figure) -> float:
    return (
        _SELECTION_LOG_ODDS
        + weigh_digit_score(figure.digit_score)
        + sum_weights(
            (figure.has_currency_mark, 2.0),
            (figure.role is FigureRole.UNRELATED, -2.0),
            (figure.role is FigureRole.UNKNOWN and not figure.has_currency_mark, -1.2),
            (figure.role in TOTAL_ROLES, 1.0),
            (figure.value < 10, -2.0),
        )
    )


def _get_distance(line: Line, span: tuple[int, int], point: Point) -> float:
    """Return the distance along `line` from `point` to the characters at `span`."""
    box = line.get_segments(*span)[0].box
    start, end = (box.get_offset(*line.locate_character(index))[0] for index in span)
    position, _ = box.get_offset(*point)
    # A label stands before its value, so a value that ends before the point counts as farther.
    return max(start - position, 4 * (position - end), 0)
