import pytest

from reshipa.reader.extraction.amount import extract_amount
from reshipa.reader.extraction.figure_roles import FigureRole, classify_label
from tests.reader.text_lines import create_lines


def extract_best_candidate(*texts, **options):
    return extract_amount(create_lines(*texts, **options))[0]


@pytest.mark.parametrize(
    "text",
    [
        "合計  ¥1,280",
        "合  計  1,280",
        "合計  ¥1.280",
        "合計  ¥1, 2 8 0",
        "合計  1 2 8 0円",
        "合計/3点  ¥1,280",
        "合計  3  1,280",
        "合計(税込)  1,280円",
        "合計(10%税込)  ¥1,280",
        "合計金額(消費税10%を含む)  ¥1,280",
        "合計(内消費税 ¥116)  ¥1,280",
        "税込合計  ¥1,280",
        "お買上計  ¥1,280",
        "ご請求額  ¥1,280",
        "現計  ¥1,280",
        "TOTAL  JPY 1,280",
        "合  言十  ¥1,280",
        "台十  ¥1,280",
        "合  .計  1,280",
        "金頼  ¥1,280",
        "合計  Y1,280",
        "合計-----¥1,280",
        "金額  ¥1,280(消費税等込み)",
        "金1,280円也",
        "金壱千弐百八拾円也",
        "一金 壱阡弐百八拾円也",
        "¥1,280-",
        "★¥1,280※",
        "¥***1,280",
        "金額  ¥001280",
        "金額  ¥1  2  8  0",
    ],
)
def test_total_is_read_in_each_printed_form(text):
    assert extract_best_candidate(text).value == "1280"


@pytest.mark.parametrize(
    "text",
    [
        "小計  ¥5,000",
        "お預り  ¥5,000",
        "お預り合計  ¥5,000",
        "お釣り  ¥5,000",
        "(内消費税等  ¥5,000)",
        "税合計  ¥5,000",
        "10%対象合計  ¥5,000",
        "値引合計  ¥5,000",
        "合計ポイント  5,000",
        "カード残高  ¥5,000",
        "合計点数  12",
        "合計  12点",
        "合計  -¥5,000",
        "TEL 099-555-0142",
        "2026年5月12日 14:32",
    ],
)
def test_other_figure_is_never_a_candidate(text):
    assert extract_amount(create_lines(text)) == []


@pytest.mark.parametrize(
    "texts",
    [
        pytest.param(["合計金額", "¥1,280"], id="label above"),
        pytest.param(["運賃  ¥980", "迎車料金  ¥300", "合計  ¥1,280"], id="fare and fee"),
        pytest.param(["運賃料金計  ¥980", "通行料  ¥300", "計  ¥1,280"], id="fare and toll"),
        pytest.param(["前受精算合計  ¥500", "追加精算合計  ¥780", "総合計  ¥1,280"], id="parts"),
        pytest.param(["合計  ¥1,480", "値引  -200", "合計  ¥1,280"], id="discount"),
        pytest.param(["合計  ¥1,164", "消費税  ¥116", "税込合計  ¥1,280"], id="total before tax"),
        pytest.param(
            ["合計  ¥1,280", "商品券  ¥1,000", "クレジット  ¥280", "売上票", "合計金額  ¥280"],
            id="split payment",
        ),
        pytest.param(
            ["合計  ¥1,280", "ポイント利用  -280", "現金  ¥1,000", "お釣り  ¥0"], id="points"
        ),
        pytest.param(["合計  ¥1,280", "現金  ¥5,000", "お釣り  ¥3,720"], id="cash tendered"),
        pytest.param(["小計  ¥1,280", "お預り  ¥5,000", "お釣り  ¥3,720"], id="lost total line"),
        pytest.param(["チャージ金額  ¥1,280", "チャージ後残額  ¥4,000"], id="card top-up"),
        pytest.param(["入金額  ¥1,280", "残額  ¥4,000"], id="deposit"),
        pytest.param(["デポジット  ¥500", "現金  ¥1,280"], id="card deposit"),
        pytest.param(
            ["¥1,280-", "税抜金額  ¥1,164", "消費税額等  ¥116", "収入印紙 200円"], id="formal"
        ),
    ],
)
def test_total_is_chosen_among_other_figures(texts):
    assert extract_best_candidate(*texts).value == "1280"


@pytest.mark.parametrize("label", ["デポジット", "うちテボジット"])
def test_card_deposit_is_not_a_card_payment(label):
    assert classify_label(label) is not FigureRole.PAYMENT


@pytest.mark.parametrize("label", ["クレジット", "クジ外", "レジット"])
def test_damaged_credit_label_is_a_card_payment(label):
    assert classify_label(label) is FigureRole.PAYMENT


def test_cross_checks_overrule_a_total_that_lost_a_digit():
    best = extract_best_candidate("小計  ¥2,967", "合計  967", "お預り  ¥3,000", "お釣り  ¥33")

    assert best.value == "2967"


def test_total_below_the_subtotal_has_low_confidence():
    assert extract_best_candidate("小計  ¥2,748", "外税  ¥219", "合計  ¥967").confidence < 0.6


@pytest.mark.parametrize(
    "evidence",
    [
        pytest.param(["お預り  ¥2,000", "お釣り  ¥720"], id="tendered minus change"),
        pytest.param(["小計  ¥1,164", "外税  ¥116"], id="subtotal plus tax"),
        pytest.param(["クレジット  ¥1,280"], id="repeat"),
    ],
)
def test_cross_check_raises_confidence(evidence):
    unchecked = extract_best_candidate("合計  ¥1,280")

    assert extract_best_candidate("合計  ¥1,280", *evidence).confidence > unchecked.confidence


def test_two_conflicting_totals_have_low_confidence():
    assert extract_best_candidate("合計  ¥1,280", "合計  ¥1,230").confidence < 0.6


def test_low_recognizer_score_lowers_confidence():
    clear = extract_best_candidate("合計  ¥1,280")

    assert extract_best_candidate("合計  ¥1,280", score=0.5).confidence < clear.confidence
