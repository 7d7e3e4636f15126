import pytest

from reshipa.reader.extraction.registration_number import extract_registration_number
from tests.reader.text_lines import create_lines


@pytest.mark.parametrize(
    "text",
    [
        "T9234567890123",
        "登録番号  T9234567890123",
        "登録番号 T9-2345-6789-0123",
        "登録番号:19234567890123",
        "事業者No 9234567890123",
    ],
)
def test_number_is_read_in_each_printed_form(text):
    assert extract_registration_number(create_lines(text)) == "T9234567890123"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("登録番号 T9234567890128", id="wrong check digit"),
        pytest.param("登録番号 T923456789012", id="too short"),
        pytest.param("9234567890123", id="product code"),
    ],
)
def test_other_number_is_rejected(text):
    assert extract_registration_number(create_lines(text)) is None
