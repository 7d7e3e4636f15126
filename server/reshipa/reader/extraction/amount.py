"""The total paid, chosen by its label and checked against the receipt's own arithmetic."""

from itertools import combinations

from reshipa.reader.extraction.candidates import (
    Candidate,
    Evidence,
    rank_candidates,
    sum_weights,
    weigh_digit_score,
)
from reshipa.reader.extraction.figure_roles import TOTAL_ROLES, FigureRole
from reshipa.reader.extraction.figures import Figure, find_figures
from reshipa.reader.lines import Line, get_median_height

_ROLE_LOG_ODDS = {
    FigureRole.GRAND_TOTAL: 2.0,
    FigureRole.TOTAL: 1.2,
    FigureRole.TOTAL_FRAGMENT: 0.0,
    FigureRole.CHARGE: -1.0,
    FigureRole.PAYMENT: -1.5,
    FigureRole.UNKNOWN: -4.0,
    FigureRole.SUBTOTAL: -4.0,
}
_REPEAT_ROLES = (*_ROLE_LOG_ODDS, FigureRole.TAX_BASE, FigureRole.TENDERED)
_TAX_RATES_PERCENT = (8, 10)
# With more terms than this, some pair would add up to any value by chance.
_MAX_TERM_COUNT = 8


def extract_amount(lines: list[Line]) -> list[Candidate]:
    """Return the candidates for the total, best first."""
    figures = find_figures(lines)
    median_height = get_median_height(lines)
    values = {figure.value for figure in figures if figure.role in _ROLE_LOG_ODDS}
    cross_checks = {value: _weigh_cross_checks(value, figures) for value in values}
    only_price = _find_only_price(lines, figures)
    return rank_candidates(
        Evidence(
            str(figure.value),
            figure.segments,
            _weigh_appearance(figure, median_height)
            + cross_checks[figure.value]
            + sum_weights((figure.value == only_price, 2.6)),
        )
        for figure in figures
        if _can_be_total(figure, figures)
    )


def _can_be_total(figure: Figure, figures: list[Figure]) -> bool:
    if figure.value == 0:
        return False
    is_confirmed_by_change = figure.value in _list_cash_payments(figures)
    if figure.role is FigureRole.SUBTOTAL:
        # It replaces an unreadable total line only when the change proves them equal.
        return is_confirmed_by_change
    if figure.role is FigureRole.UNKNOWN:
        repeats_subtotal = figure.value in _list_values(figures, FigureRole.SUBTOTAL)
        return figure.has_currency_mark or is_confirmed_by_change or repeats_subtotal
    return figure.role in _ROLE_LOG_ODDS


def _find_only_price(lines: list[Line], figures: list[Figure]) -> int | None:
    """Return the price of a slip that prints just one, once nearly all lines are recognised."""
    prices = {
        figure.value
        for figure in figures
        if figure.value and figure.has_currency_mark and figure.role in _ROLE_LOG_ODDS
    }
    recognized_line_count = sum(1 for line in lines if line.compact_text)
    return prices.pop() if len(prices) == 1 and recognized_line_count >= 0.8 * len(lines) else None


def _weigh_appearance(figure: Figure, median_height: float) -> float:
    return (
        _ROLE_LOG_ODDS[figure.role]
        + weigh_digit_score(figure.digit_score)
        + sum_weights(
            (figure.has_currency_mark, 0.5),
            (figure.has_terminator, 2.5),
            (figure.segments[-1].box.height > 1.3 * median_height, 1.2),
            (figure.value < 10, -3.0),
        )
    )


def _weigh_cross_checks(value: int, figures: list[Figure]) -> float:
    occurrence_count = _list_values(figures, *_REPEAT_ROLES).count(value)
    cash_payments = _list_cash_payments(figures)
    subtotals = _list_values(figures, FigureRole.SUBTOTAL, FigureRole.TAX_BASE)
    discounts = _list_values(figures, FigureRole.DISCOUNT)
    totals = _list_values(figures, *TOTAL_ROLES)
    return sum_weights(
        (occurrence_count >= 2, 1.5),
        (occurrence_count >= 3, 0.7),
        (value in cash_payments, 2.5),
        (_is_sum_of_parts(value, figures), 2.0),
        (_includes_printed_tax(value, figures), 1.5),
        (cash_payments and value not in cash_payments, -1.5),
        # A lost leading digit (2,967 read as 967), or one part of a split payment.
        (value + sum(discounts) < max(subtotals, default=0), -3.0),
        # The total of a card slip under the receipt covers only the part paid by card.
        (totals and value + sum(discounts) < 0.9 * totals[0], -1.0),
        # An extra digit, usually a misread ¥.
        (subtotals and occurrence_count == 1 and value > 2 * sum(subtotals), -2.5),
        # A total from before a discount.
        (any(value - discount in totals for discount in discounts if discount), -3.0),
    )


def _list_values(figures: list[Figure], *roles: FigureRole) -> list[int]:
    return [figure.value for figure in figures if figure.role in roles]


def _list_cash_payments(figures: list[Figure]) -> set[int]:
    """Return each possible result of tendered minus change."""
    tendered = _list_values(figures, FigureRole.TENDERED) or _list_values(
        figures, FigureRole.PAYMENT
    )
    changes = _list_values(figures, FigureRole.CHANGE)
    return {amount - change for amount in tendered for change in changes if 0 < change < amount}


def _list_pair_sums(values: list[int]) -> set[int]:
    terms = sorted(set(values) - {0})[-_MAX_TERM_COUNT:]
    return {first + second for first, second in combinations(terms, 2)}


def _is_sum_of_parts(value: int, figures: list[Figure]) -> bool:
    """Check subtotal plus tax, where each can be split over two rates, and split payments."""
    subtotals = _list_values(figures, FigureRole.SUBTOTAL, FigureRole.TAX_BASE)
    taxes = _list_values(figures, FigureRole.TAX)
    subtotal_sums = _list_pair_sums(subtotals)
    payment_sums = _list_pair_sums(_list_values(figures, FigureRole.PAYMENT, FigureRole.CHARGE))
    return value in subtotal_sums | payment_sums or any(
        value - tax in subtotals or value - tax in subtotal_sums
        for tax in {*taxes, *_list_pair_sums(taxes)}
        if tax
    )


def _includes_printed_tax(value: int, figures: list[Figure]) -> bool:
    return any(
        abs(value * rate / (100 + rate) - tax) < 1
        for tax in _list_values(figures, FigureRole.TAX)
        for rate in _TAX_RATES_PERCENT
        if tax
    )
