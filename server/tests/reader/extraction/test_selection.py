import pytest

from reshipa.reader.extraction.selection import select_amount, select_payee, select_receipt_date
from tests.reader.text_lines import SEGMENT_PITCH, TODAY, create_lines


@pytest.mark.parametrize(
    ("text", "segment_index", "expected"),
    [
        pytest.param("合計  ¥1,280", 0, "1280", id="label"),
        pytest.param("合計  3点  ¥1,280", 1, "1280", id="quantity"),
        pytest.param("小計  ¥1,164", 1, "1164", id="subtotal"),
        pytest.param("¥1,280  消費税  ¥116", 0, "1280", id="first of two"),
        pytest.param("¥1,280  消費税  ¥116", 1, "116", id="label between two"),
    ],
)
def test_tap_selects_the_amount(text, segment_index, expected):
    (candidate,) = select_amount(create_lines(text), (segment_index * SEGMENT_PITCH, 0))

    assert candidate.value == expected


def test_phone_number_is_not_an_amount():
    assert select_amount(create_lines("TEL 099-555-0142"), (0, 0)) == []


def test_tap_selects_the_nearer_of_two_dates():
    lines = create_lines("2026/05/11  2026/05/12")

    (candidate,) = select_receipt_date(lines, (SEGMENT_PITCH, 0), TODAY)

    assert candidate.value == "2026-05-12"


def test_selected_segments_are_joined_into_one_payee():
    (line,) = create_lines("若葉交通  本社営業所")

    assert select_payee(line.segments).value == "若葉交通 本社営業所"
