"""Whatever OCR produces, extraction returns only values that the API accepts."""

from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from reshipa.reader.extraction.amount import extract_amount
from reshipa.reader.extraction.payee import extract_payee
from reshipa.reader.extraction.receipt_date import extract_receipt_date
from reshipa.reader.extraction.selection import select_amount, select_receipt_date
from reshipa.reader.parsers import parse_payee
from tests.reader.hypothesis_settings import deterministic_settings
from tests.reader.text_lines import TODAY, create_lines

TOKENS = [
    *"0125¥円万千,.-/:()年月日様 ",
    "  ",
    "000",
    "2026",
    "令和",
    "合計",
    "株式会社",
    "あ" * 60,
]

line_texts = st.lists(st.sampled_from(TOKENS), max_size=15).map("".join)
receipts = st.lists(line_texts, max_size=5).map(lambda texts: create_lines(*texts))


@deterministic_settings
@given(receipts)
def test_amounts_are_in_range(lines):
    candidates = extract_amount(lines) + select_amount(lines, (0, 0))

    assert all(1 <= int(candidate.value) <= 9_999_999 for candidate in candidates)


@deterministic_settings
@given(receipts)
def test_dates_are_in_iso_format(lines):
    candidates = extract_receipt_date(lines, TODAY) + select_receipt_date(lines, (0, 0), TODAY)

    assert all(date.fromisoformat(item.value).isoformat() == item.value for item in candidates)


@deterministic_settings
@given(receipts)
def test_payees_pass_the_payee_parser(lines):
    assert all(parse_payee(item.value) == item.value for item in extract_payee(lines))
