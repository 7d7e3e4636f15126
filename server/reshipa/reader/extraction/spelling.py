"""Repairs of the recogniser's systematic errors in Japanese names."""

import re
import unicodedata

_KATAKANA = "[ァ-ヶー]"
_LOOKALIKE_REPAIRS = str.maketrans("力卜口工夕二八才儿一-</", "カトロエタニハオルーーくノ")
_LOOKALIKE = re.compile(
    rf"(?<={_KATAKANA})[力卜口工夕二八才儿](?={_KATAKANA})|^[力卜口工夕才](?={_KATAKANA})"
    # No long vowel follows ン, so a hyphen there is a real one.
    rf"|(?<=[ァ-ヲ])(?:-(?![A-Za-z0-9])|一(?={_KATAKANA}|$))"
    r"|(?<=[\w<])<(?=<?[ぁ-ん])|(?<=[一-龥])/(?=[一-龥]$)"
)
# Half-width katakana print their voicing mark as a character of its own.
_DETACHED_MARK = re.compile(r'(?<=[カ-トハ-ホ])["“”`]|(?<=[ハヒフヘホ])°')
_COMBINING_MARKS = str.maketrans('"“”`°', "\u3099\u3099\u3099\u3099\u309a")

_DAMAGED_WORDS = {
    word: re.compile(pattern)
    for word, pattern in {
        "株式会社": r"株式会(?!社).?$|.式会社|株[^式]?会社|株式[^会]社",
        "有限会社": r"有限.?$|.限会社|有限[^会]社",
        # Thermal print hardly separates the two voicing marks.
        "ジャパン": r"[ジシ][ャヤ][ハバパ]ン",
        "カンパニー": r"カン[ハバ]ニー",
        "コーポレーション": r"コー[ホボ]レーション",
        "グループ": r"グルーブ",
        "スーパー": r"スー[ハバ]ー",
        "ショップ": r"シ[ョヨ][ッツ][フブプ]",
        "プラザ": r"ブラザ(?!ー)",
        "パーキング": r"[ハバ]ーキング",
        "パーク": r"(?<!ン)バーク(?![シレリ])",
        "ちゃん": r"ちやん",
        "不動産": r"不[勤働]産",
    }.items()
}


def repair_spelling(name: str) -> str:
    name = _DETACHED_MARK.sub(lambda match: match[0].translate(_COMBINING_MARKS), name)
    name = unicodedata.normalize("NFC", name)
    name = _LOOKALIKE.sub(lambda match: match[0].translate(_LOOKALIKE_REPAIRS), name)
    for word, pattern in _DAMAGED_WORDS.items():
        name = pattern.sub(word, name)
    return name
