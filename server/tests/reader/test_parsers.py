import json
from datetime import date
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from reshipa.reader.parsers import parse_amount_yen, parse_payee, parse_receipt_date
from tests.reader.hypothesis_settings import deterministic_settings

CASES = json.loads((Path(__file__).parents[3] / "fixtures/parser-cases.json").read_bytes())
TODAY = date.fromisoformat(CASES["today"])
FULL_WIDTH = str.maketrans("0123456789,¥/", "０１２３４５６７８９，￥／")

amounts = st.integers(1, 9_999_999)
arbitrary_text = st.text() | st.text("0129〇一二十百千万金円¥,.-/年月日令和元RH' ")


def list_cases(kind):
    return [(case["text"], case["expected"]) for case in CASES[kind]]


@pytest.mark.parametrize(("text", "expected"), list_cases("amount"))
def test_amount_matches_the_shared_case(text, expected):
    assert parse_amount_yen(text) == expected


@pytest.mark.parametrize(("text", "expected"), list_cases("date"))
def test_date_matches_the_shared_case(text, expected):
    assert parse_receipt_date(text, TODAY) == (expected and date.fromisoformat(expected))


@pytest.mark.parametrize(("text", "expected"), list_cases("payee"))
def test_payee_matches_the_shared_case(text, expected):
    assert parse_payee(text) == expected


@deterministic_settings
@given(amounts, st.sampled_from(["{}", "¥{:,}", "{:,}円", "金{:,}円也", " ¥ {:,}.- "]))
def test_formatted_amount_round_trips(amount_yen, template):
    assert parse_amount_yen(template.format(amount_yen)) == amount_yen


@deterministic_settings
@given(amounts)
def test_full_width_amount_round_trips(amount_yen):
    assert parse_amount_yen(f"¥{amount_yen:,}".translate(FULL_WIDTH)) == amount_yen


@deterministic_settings
@given(arbitrary_text)
def test_any_text_gives_an_amount_in_range_or_none(text):
    amount_yen = parse_amount_yen(text)

    assert amount_yen is None or 1 <= amount_yen <= 9_999_999


@pytest.mark.parametrize("character", ["9", "万"])
def test_very_long_numeral_is_rejected(character):
    assert parse_amount_yen(character * 10_000) is None


@deterministic_settings
@given(
    st.dates(date(1990, 1, 1), date(2099, 12, 31)),
    st.sampled_from(["{0:%Y/%m/%d}", "{0.year}年{0.month}月{0.day}日", "{0:%Y%m%d}"]),
)
def test_gregorian_date_round_trips(value, template):
    assert parse_receipt_date(template.format(value), TODAY) == value


@deterministic_settings
@given(st.dates(date(2019, 5, 1), date(2099, 12, 31)))
def test_reiwa_date_round_trips(value):
    text = f"令和{value.year - 2018}年{value.month}月{value.day}日"

    assert parse_receipt_date(text, TODAY) == value


@deterministic_settings
@given(st.dates())
def test_date_without_a_year_is_never_in_the_future(value):
    assert parse_receipt_date(f"{value.month}/{value.day}", TODAY) <= TODAY


@deterministic_settings
@given(arbitrary_text)
def test_any_text_gives_a_date_or_none(text):
    assert isinstance(parse_receipt_date(text, TODAY), date | None)
