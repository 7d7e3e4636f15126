"""The order in which a whole receipt is recognised: likely lines first, the rest if needed."""

import re
from collections.abc import Iterable
from datetime import date
from functools import partial

from reshipa.reader.box import Box
from reshipa.reader.extraction.amount import extract_amount
from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.extraction.payee import extract_payee
from reshipa.reader.extraction.receipt_date import extract_receipt_date
from reshipa.reader.extraction.registration_number import (
    extract_registration_number,
    mentions_registration_number,
)
from reshipa.reader.ocr.page import Page
from reshipa.reader.types import FieldName
from reshipa.reader.verification import (
    Extractor,
    find_verified_candidate,
    get_digits,
    get_name_key,
)

_HEADER_ROW_COUNT = 12
_MAX_TOTAL_LABEL_ASPECT_RATIO = 4.5
_MAX_TOTAL_ROW_ASPECT_RATIO = 10
# A total can still be followed by a discount or a grand total.
_ROW_COUNT_AFTER_TOTAL = 2
_DATE_HINT = re.compile(r"20[0-9]{2}\D|令和|[年日]")

_SUFFICIENT_AMOUNT_CONFIDENCE = 0.95
_SUFFICIENT_DATE_CONFIDENCE = 0.9
_SUFFICIENT_PAYEE_CONFIDENCE = 0.7
# Reached only when a cross-check confirms the digits, so a second reading adds nothing.
_CROSS_CHECKED_CONFIDENCE = 0.98


def search_fields(page: Page, today: date) -> dict[FieldName, Candidate | None]:
    extract_date = partial(extract_receipt_date, today=today)
    _recognize_until(page, page.rows[:_HEADER_ROW_COUNT], extract_date, _SUFFICIENT_DATE_CONFIDENCE)
    amount = _search_amount(page)
    _skim_remaining_rows(page, extract_date, amount)
    _recognize_until(page, reversed(page.rows), extract_date, 0.8)
    return {
        FieldName.AMOUNT: amount,
        FieldName.DATE: find_verified_candidate(
            page, extract_date, get_digits, _CROSS_CHECKED_CONFIDENCE
        ),
        FieldName.PAYEE: _search_payee(page),
    }


def _get_confidence(page: Page, extract: Extractor) -> float:
    return max((candidate.confidence for candidate in extract(page.lines)), default=0.0)


def _recognize_until(
    page: Page, rows: Iterable[list[Box]], extract: Extractor, confidence: float
) -> None:
    for row in rows:
        if not all(map(page.is_recognized, row)):
            if _get_confidence(page, extract) >= confidence:
                return
            page.recognize_boxes(row)


def _can_hold_total(row: list[Box]) -> bool:
    """A total has a short label and a short figure; item names and sentences are longer."""
    return (
        sum(box.aspect_ratio for box in row[:-1]) <= _MAX_TOTAL_LABEL_ASPECT_RATIO
        and sum(box.aspect_ratio for box in row) <= _MAX_TOTAL_ROW_ASPECT_RATIO
        and len(row) > 1
    )


def _search_amount(page: Page) -> Candidate | None:
    likely_rows = [row for row in page.rows if _can_hold_total(row)]
    _recognize_until(page, likely_rows + page.rows, extract_amount, _SUFFICIENT_AMOUNT_CONFIDENCE)
    following_rows = [row for row in likely_rows if not page.is_recognized(row[0])]
    for row in following_rows[:_ROW_COUNT_AFTER_TOTAL]:
        page.recognize_boxes(row)
    return find_verified_candidate(page, extract_amount, get_digits)


def _skim_remaining_rows(page: Page, extract_date: Extractor, amount: Candidate | None) -> None:
    """Find a missing registration number or date by the first characters of each long line."""
    needs_date = _get_confidence(page, extract_date) < _SUFFICIENT_DATE_CONFIDENCE
    needs_number = extract_registration_number(page.lines) is None
    for row in reversed(page.rows):
        if not (needs_date or needs_number):
            return
        if page.is_recognized(row[0]) or row[-1].aspect_ratio < 4.5:
            continue
        prefix = page.recognize_prefix(row[0])
        if mentions_registration_number(prefix) or (needs_date and _DATE_HINT.search(prefix)):
            page.recognize_boxes(row)
            needs_date = _get_confidence(page, extract_date) < _SUFFICIENT_DATE_CONFIDENCE
            needs_number = extract_registration_number(page.lines) is None


def _search_payee(page: Page) -> Candidate | None:
    payee = find_verified_candidate(page, extract_payee, get_name_key)
    if payee is not None and payee.confidence >= _SUFFICIENT_PAYEE_CONFIDENCE:
        return payee
    _recognize_until(page, reversed(page.rows), extract_payee, _SUFFICIENT_PAYEE_CONFIDENCE)
    return find_verified_candidate(page, extract_payee, get_name_key)
