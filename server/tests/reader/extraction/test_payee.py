from dataclasses import replace

import pytest

from reshipa.reader.extraction.name_cleaning import clean_name
from reshipa.reader.extraction.payee import extract_payee
from tests.reader.text_lines import create_lines

ITEMS = ["2026年5月12日", *["事務用品  ¥160"] * 8, "合計  ¥1,280"]


def extract_best_candidate(*texts, **options):
    return extract_payee(create_lines(*texts, **options))[0]


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["#ひだまりマート", "みどり台駅前店", "TEL 099-555-0142", *ITEMS], "ひだまりマート"),
        (["くらしに、彩りを", "#ひだまり", "若葉市本町2-4-1", *ITEMS], "ひだまり"),
        (["#領収書", "毎度ありがとうございます", "あおば文具店", *ITEMS], "あおば文具店"),
        (["#KOMOREBI", "#BOOKS", "TEL 099-555-0142", *ITEMS], "KOMOREBI BOOKS"),
        (["#領収書", *ITEMS, "ひのでタクシー", "TEL 099-555-0177"], "ひのでタクシー"),
        (["#領収書", "株式会社山田企画  御中", *ITEMS, "有限会社みやび"], "有限会社みやび"),
        (["#領収書", "株式会社山田企画", "山田 花子 様", *ITEMS, "みやび印刷"], "みやび印刷"),
        (["#ひだまり", *ITEMS, "カード会社  若葉信販株式会社"], "ひだまり"),
        (["さいたま若葉書房", "TEL 099-555-0142", *ITEMS], "さいたま若葉書房"),
        (["ますだ生花店", "TEL 099-555-0142", *ITEMS], "ますだ生花店"),
        (["若葉市役所売店", "TEL 099-555-0142", *ITEMS], "若葉市役所売店"),
        (["京都若葉市場", "TEL 099-555-0142", *ITEMS], "京都若葉市場"),
        (["#領収書", *ITEMS, "株式会社  あけぼの"], "株式会社 あけぼの"),
        (["#領収書", *ITEMS, "コモレビ  フーズ株式会社"], "コモレビ フーズ株式会社"),
        (["終日最大", "ワカバパーク本町", *ITEMS], "ワカバパーク本町"),
        (["ひだまり", "若葉パーク店", "TEL 099-555-0142", *ITEMS], "ひだまり"),
    ],
)
def test_issuer_is_chosen(texts, expected):
    assert extract_best_candidate(*texts).value == expected


@pytest.mark.parametrize(
    "text",
    [
        "山田 花子 様",
        "若葉市議会 みらいの会  様",
        "若葉市議会  みらいの会  様",
        "株式会社山田企画 御中",
        "#領 収 書",
        "ご来店ありがとうございます",
        "いらっしゃいませ",
        "若葉県若葉市本町2-4-1",
        "事業者登録番号T9234567890123",
        "ボールペン  ¥160",
        "利用日",
        "現計",
        "*印は軽減税率",
        "駐車位置",
        "出庫時間",
        "精算機",
        "車室",
    ],
)
def test_other_text_is_never_a_candidate(text):
    assert extract_payee(create_lines(text)) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("** あおば文具店 **", "あおば文具店"),
        ("あおば文具店 TEL 099-555-0142", "あおば文具店"),
        ("〒999-0001 若葉郵便株式会社", "若葉郵便株式会社"),
        ("発行者:若葉交通", "若葉交通"),
        ("若 葉 交 通", "若葉交通"),
        ("ひのでタクシ一", "ひのでタクシー"),
        ("力フェこもれび", "カフェこもれび"),
        ("ミドリハ°ン", "ミドリパン"),
        ("ワカバジャバン株式会", "ワカバジャパン株式会社"),
        ("ワカババーク", "ワカバパーク"),
        ("喫茶バークレー", "喫茶バークレー"),
        ("わかちやん食堂", "わかちゃん食堂"),
        ("若葉不勤産", "若葉不動産"),
        ("HOTEL WAKABA", "HOTEL WAKABA"),
        ("ワカバ工業", "ワカバ工業"),
    ],
)
def test_name_is_cleaned(text, expected):
    assert extract_best_candidate(text).value == expected


def test_full_name_is_preferred_to_the_first_line_of_its_logo():
    texts = ["#こもれびの森", "#クラフトマルシェ", "こもれびの森クラフトマルシェ", *ITEMS]

    assert extract_best_candidate(*texts).value == "こもれびの森クラフトマルシェ"


def test_building_below_the_address_has_lower_confidence_than_a_name():
    texts = ["#領収書", "若葉市本町2-4-1", "本町中央ビル", "ひだまり", *ITEMS]

    assert extract_best_candidate(*texts).value == "ひだまり"


def test_uncertain_first_character_is_removed_as_an_emblem():
    (segment,) = create_lines("アひだまり")[0].segments

    assert clean_name(replace(segment, scores=(0.3, 0.9, 0.9, 0.9, 0.9))) == "ひだまり"


def test_poorly_recognized_name_has_low_confidence():
    assert (
        extract_best_candidate("#ひだまりマート", "TEL 099-555-0142", *ITEMS, score=0.8).confidence
        < 0.6
    )
