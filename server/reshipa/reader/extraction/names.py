"""The name within a segment of text, without its decoration and common OCR errors."""

import re

_LEADING_LABEL = re.compile(r"^(?:発行[者元]|加盟店名?|店舗?名|事業者名|会社名|取扱[店局])[:;\s]+")
_TRAILING_DETAIL = re.compile(
    r"\W*(?:(?<![A-Za-z])(?:TEL|Tel|FAX)(?![A-Za-z])|電話|登録番号|〒"
    r"|T[0-9-]{13}|0[0-9]{1,3}-[0-9]{2,4}-).*|\s印$"
)
_EDGE_SYMBOLS = re.compile(r"^[^\w(]+|[^\w).!]+$")
_KATAKANA = "[ァ-ヶー]"
_KATAKANA_REPAIRS = str.maketrans("力卜口工夕二八才儿一-", "カトロエタニハオルーー")
# No long vowel follows ン, so a hyphen there is a real one.
_MISREAD_KATAKANA = re.compile(
    rf"(?<={_KATAKANA})[力卜口工夕二八才儿](?={_KATAKANA})|^[力卜口工夕才](?={_KATAKANA})"
    rf"|(?<=[ァ-ヲ])(?:-(?![A-Za-z0-9])|一(?={_KATAKANA}|$))"
)
# A letter-spaced name: 若 葉 交 通.
_LETTER_SPACING = re.compile(r"(?<!\S\S)(?<=[^\x00-\x7f]) (?=[^\x00-\x7f](?!\S))")


def clean_name(text: str) -> str:
    name = _LETTER_SPACING.sub("", " ".join(text.split()))
    name = _TRAILING_DETAIL.sub("", _LEADING_LABEL.sub("", name))
    name = _MISREAD_KATAKANA.sub(lambda match: match[0].translate(_KATAKANA_REPAIRS), name)
    return _EDGE_SYMBOLS.sub("", name)
