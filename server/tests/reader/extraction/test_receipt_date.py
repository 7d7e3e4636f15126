import pytest

from reshipa.reader.extraction.receipt_date import extract_receipt_date
from tests.reader.text_lines import TODAY, create_lines


def extract_candidates(*texts):
    return extract_receipt_date(create_lines(*texts), TODAY)


@pytest.mark.parametrize(
    "text",
    [
        "2026年 5月12日(火) 14:32",
        "レジ0171 2026/05/12(火)14:32",
        "2026-05-1214:32:05",
        "2026.-5.12",
        "2026年-5月12日",
        "2026405月12日",
        "2026年O5月I2日",
        "'26年05月12日",
        "26/05/12 14:32",
        "26-05-12",
        "05/12/2026",
        "令和8年5月12日",
        "令和  8 年  5 月  1 2 日",
        "令和八年五月十二日",
        "R8.5.12",
        "08.05.12",
        "取引日 20260512",
        "2026年5月12日 9:10~11:45",
        "2026年5月12日 9:10から11:45まで",
    ],
)
def test_date_is_read_in_each_printed_form(text):
    assert extract_candidates(text)[0].value == "2026-05-12"


@pytest.mark.parametrize(
    "texts",
    [
        ["ポイント有効期限  2026年12月31日"],
        ["2026年12月31日迄有効"],
        ["2026/12/31(木)まで"],
        ["2026年7月1日~2026年12月31日"],
        ["2026年7月1日より営業時間を変更します"],
        ["クーポンの有効期限", "2026年12月31日"],
        ["TEL 03-1234-5678"],
        ["2026年2月30日"],
    ],
)
def test_other_date_is_never_a_candidate(texts):
    assert extract_candidates(*texts) == []


def test_parking_slip_gives_the_day_of_payment():
    best, _ = extract_candidates("入庫  2026/05/11 21:05", "精算  2026/05/12 08:40")

    assert best.value == "2026-05-12"


def test_entry_date_supplies_the_year_of_a_payment_date():
    best, *_ = extract_candidates("入庫  2025年5月11日 21:05", "精算  5月12日 08:40")

    assert best.value == "2025-05-12"


def test_matching_weekday_raises_confidence():
    (without_weekday,) = extract_candidates("2026年5月12日")

    assert extract_candidates("2026年5月12日(火)")[0].confidence > without_weekday.confidence


@pytest.mark.parametrize(
    "texts",
    [
        pytest.param(["2026年05月12日(金) 14:32"], id="wrong weekday"),
        pytest.param(["2028年05月12日 14:32"], id="future"),
        pytest.param(["出庫  05月12日 21:22", "精算  05月12日 21:22"], id="no year"),
        pytest.param(["若葉市本町6-1-4"], id="address"),
    ],
)
def test_doubtful_date_has_low_confidence(texts):
    assert extract_candidates(*texts)[0].confidence < 0.6
