"""The order in which a whole receipt is recognised: likely lines first, the rest if needed."""

import re
from collections.abc import Callable, Iterable
from datetime import date
from functools import partial

from reshipa.reader.box import Box
from reshipa.reader.extraction.amount import extract_amount
from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.extraction.figure_roles import TOTAL_ROLES, FigureRole, classify_label
from reshipa.reader.extraction.payee import extract_payee
from reshipa.reader.extraction.payee_patterns import CONTACT_DETAIL
from reshipa.reader.extraction.receipt_date import extract_receipt_date
from reshipa.reader.extraction.registration_number import (
    extract_registration_number,
    mentions_registration_number,
)
from reshipa.reader.lines import Line
from reshipa.reader.ocr.page import Page, Vote
from reshipa.reader.types import FieldName
from reshipa.reader.verification import Extractor, find_verified_candidate
from reshipa.reader.voting import (
    vote_on_amount,
    vote_on_date,
    vote_on_name,
    vote_on_registration_number,
)

_LOGO_ROW_COUNT = 2
_HEADER_ROW_COUNT = 12
# A total can still be followed by a discount or a grand total.
_ROW_COUNT_AFTER_TOTAL = 2
_REVISING_ROLES = (FigureRole.DISCOUNT, *TOTAL_ROLES)
_IRRELEVANT_ROLES = (FigureRole.UNKNOWN, FigureRole.UNRELATED)

# Confidences that end a step of the search. A more expensive step ends at a lower one.
_CROSS_CHECKED_CONFIDENCE = 0.95
_VERY_LIKELY_CONFIDENCE = 0.9
_LIKELY_CONFIDENCE = 0.8
_PLAUSIBLE_CONFIDENCE = 0.2

# Lengths of text, in multiples of its height.
_MAX_TOTAL_LABEL_LENGTH = 4.5
_MAX_TOTAL_ROW_LENGTH = 10
_MIN_DATE_LENGTH = 4.5

_TOTAL_FRAGMENT = re.compile(r"(?:合|言十|領[収收]|請求|金額|料金).*[0-9]")
_DATE_FRAGMENT = re.compile(r"(?<![0-9])20[0-9]{1,3}[年./-]|[0-9]\s?[年月]|令和")
_USEFUL_PREFIX = re.compile(r"20[0-9]{2}(?![0-9])|令和|[年日]|株式|有限|合同|\([株有]")


def search_fields(page: Page, today: date) -> dict[FieldName, Candidate | None]:
    _recognize_header(page, today)
    amount = _search_amount(page)
    _search_registration_number(page)
    return {
        FieldName.AMOUNT: amount,
        FieldName.DATE: _search_date(page, today),
        FieldName.PAYEE: _search_payee(page),
    }


def search_field(page: Page, name: FieldName, today: date) -> Candidate | None:
    if name is FieldName.AMOUNT:
        return _search_amount(page)
    _recognize_header(page, today)
    return _search_date(page, today) if name is FieldName.DATE else _search_payee(page)


def _recognize_header(page: Page, today: date) -> None:
    extract_date = partial(extract_receipt_date, today=today)
    rows = page.rows[:_HEADER_ROW_COUNT]
    has_date = partial(_has_candidate, page, extract_date, min_confidence=_LIKELY_CONFIDENCE)
    has_payee = partial(_has_candidate, page, extract_payee, min_confidence=_LIKELY_CONFIDENCE)
    for row in rows[:_LOGO_ROW_COUNT]:
        page.recognize_boxes(row)
    _recognize_until(page, rows, lambda: has_date() or has_payee())
    _recognize_by_prefix_until(page, rows, has_date)
    _recognize_until(page, rows, has_date)


def _search_amount(page: Page) -> Candidate | None:
    has_amount = partial(_has_candidate, page, extract_amount)
    likely_rows = [row for row in page.rows if _can_hold_total(row)]
    _recognize_labelled_rows(
        page, likely_rows, partial(has_amount, min_confidence=_CROSS_CHECKED_CONFIDENCE)
    )
    other_rows = sorted(page.rows, key=lambda row: (len(row) == 1, _get_length(row)))
    _recognize_until(page, other_rows, partial(has_amount, min_confidence=_VERY_LIKELY_CONFIDENCE))
    _verify_until(
        page,
        _TOTAL_FRAGMENT,
        vote_on_amount,
        partial(has_amount, min_confidence=_LIKELY_CONFIDENCE),
    )
    return find_verified_candidate(page, extract_amount, vote_on_amount)


def _recognize_labelled_rows(
    page: Page, rows: list[list[Box]], has_total: Callable[[], bool]
) -> None:
    """Recognise the label of each row, and its figure only if the label bears on the total."""
    rows_after_total = 0
    for *label_boxes, figure_box in rows:
        rows_after_total += has_total()
        if rows_after_total > _ROW_COUNT_AFTER_TOTAL:
            return
        page.recognize_boxes(label_boxes)
        role = classify_label(page.get_line(label_boxes).compact_text)
        is_relevant = role in _REVISING_ROLES if rows_after_total else role not in _IRRELEVANT_ROLES
        if is_relevant:
            page.recognize_boxes([figure_box])


def _search_registration_number(page: Page) -> None:
    def list_mentions() -> list[Line]:
        return [line for line in page.lines if mentions_registration_number(line.text)]

    # The label can have a line to itself, so only a mention with digits ends the search.
    _recognize_by_prefix_until(
        page,
        reversed(page.rows),
        lambda: any(re.search("[0-9]{4}", line.text) for line in list_mentions()),
    )
    for line in list_mentions():
        if extract_registration_number(page.lines) is None:
            page.verify_box(line.segments[-1].box, vote_on_registration_number)


def _search_date(page: Page, today: date) -> Candidate | None:
    extract_date = partial(extract_receipt_date, today=today)
    has_date = partial(_has_candidate, page, extract_date)
    _recognize_by_prefix_until(
        page, reversed(page.rows), partial(has_date, min_confidence=_VERY_LIKELY_CONFIDENCE)
    )
    _recognize_until(
        page, reversed(page.rows), partial(has_date, min_confidence=_LIKELY_CONFIDENCE)
    )
    vote = partial(vote_on_date, today=today)
    _verify_until(page, _DATE_FRAGMENT, vote, partial(has_date, min_confidence=_LIKELY_CONFIDENCE))
    return find_verified_candidate(page, extract_date, vote)


def _search_payee(page: Page) -> Candidate | None:
    has_payee = partial(_has_candidate, page, extract_payee)
    find_verified_candidate(page, extract_payee, vote_on_name)
    # When a logo is unreadable, the name often recurs in plain type near the contact details.
    nearby_rows = [
        row
        for index, line in enumerate(page.lines)
        if CONTACT_DETAIL.search(line.compact_text)
        for row in reversed(page.rows[max(0, index - 2) : index + 2])
    ]
    _recognize_until(page, nearby_rows, partial(has_payee, min_confidence=_LIKELY_CONFIDENCE))
    _recognize_until(
        page, reversed(page.rows), partial(has_payee, min_confidence=_PLAUSIBLE_CONFIDENCE)
    )
    return find_verified_candidate(page, extract_payee, vote_on_name)


def _has_candidate(page: Page, extract: Extractor, min_confidence: float) -> bool:
    return any(candidate.confidence >= min_confidence for candidate in extract(page.lines))


def _recognize_until(page: Page, rows: Iterable[list[Box]], is_done: Callable[[], bool]) -> None:
    for row in rows:
        if page.is_recognized(row):
            continue
        if is_done():
            return
        page.recognize_boxes(row)


def _recognize_by_prefix_until(
    page: Page, rows: Iterable[list[Box]], is_done: Callable[[], bool]
) -> None:
    """Recognise only the long rows that start like a date, company or registration number."""
    for row in rows:
        if page.is_recognized(row) or _get_length(row) < _MIN_DATE_LENGTH:
            continue
        if is_done():
            return
        prefix = page.recognize_prefix(row[0])
        if _USEFUL_PREFIX.search(prefix) or mentions_registration_number(prefix):
            page.recognize_boxes(row)


def _verify_until(
    page: Page, pattern: re.Pattern[str], vote: Vote, is_done: Callable[[], bool]
) -> None:
    """Re-read the segments where `pattern` ends, which may hold a misread value."""
    for line in page.lines:
        if match := pattern.search(line.text):
            if is_done():
                return
            page.verify_box(line.get_segments(*match.span())[-1].box, vote)


def _get_length(boxes: list[Box]) -> float:
    return sum(box.aspect_ratio for box in boxes)


def _can_hold_total(row: list[Box]) -> bool:
    """A total has a short label and a short figure; item names and sentences are longer."""
    return (
        len(row) > 1
        and _get_length(row[:-1]) <= _MAX_TOTAL_LABEL_LENGTH
        and _get_length(row) <= _MAX_TOTAL_ROW_LENGTH
    )
