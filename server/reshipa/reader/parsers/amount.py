"""Amounts in yen: ¥1,280-, 1,280円, 金参千弐百円也."""

import re
import unicodedata

from reshipa.reader.parsers.numerals import KANJI_NUMERALS, parse_numeral

MIN_AMOUNT_YEN = 1
MAX_AMOUNT_YEN = 9_999_999

# Yen have no fraction, so a period before exactly three digits separates thousands.
_THOUSANDS_SEPARATOR = re.compile(r"[,、]|(?<=[0-9])\.(?=[0-9]{3}(?![0-9]))")
_AMOUNT = re.compile(
    rf"金?[¥\\]?(?P<numeral>[0-9{KANJI_NUMERALS}]{{1,20}})(?:\.00?)?[円圓]?也?[-.ー‐–—―−※*]*"
)


def parse_amount_yen(text: str) -> int | None:
    """Return the amount in `text`, or None if it is not a whole amount within the limits."""
    compact_text = "".join(unicodedata.normalize("NFKC", text).split())
    match = _AMOUNT.fullmatch(_THOUSANDS_SEPARATOR.sub("", compact_text))
    amount_yen = parse_numeral(match["numeral"]) if match else None
    if amount_yen is None or not MIN_AMOUNT_YEN <= amount_yen <= MAX_AMOUNT_YEN:
        return None
    return amount_yen
