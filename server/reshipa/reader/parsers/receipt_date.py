"""Gregorian and Japanese era dates: 2024/05/12, 令和6年5月12日, R6.5.12, 12/24."""

import re
import unicodedata
from datetime import date

from reshipa.reader.parsers.numerals import KANJI_NUMERALS, parse_numeral

_REIWA_OFFSET = 2018
_HEISEI_OFFSET = 1988
_ERA_OFFSETS = {
    "令和": _REIWA_OFFSET,
    "R": _REIWA_OFFSET,
    "平成": _HEISEI_OFFSET,
    "H": _HEISEI_OFFSET,
}
# 29 February without a year can lie this many years back.
_MAX_LEAP_YEAR_GAP = 8

_KANJI_NUMERAL = re.compile(f"[{KANJI_NUMERALS}]{{1,4}}")
_EIGHT_DIGITS = re.compile(r"^([0-9]{4})([0-9]{2})([0-9]{2})(?![0-9])")
_SEPARATORS = r"\s./・ー‐–−-"
_DATE = re.compile(
    r"(?:(?:(?P<era>令和|平成|R|H)[\s.]*|['’])?"
    rf"(?P<year>(?:19|20)[0-9]{{2}}|[0-9]{{1,2}})[年{_SEPARATORS}]+)?"
    rf"(?P<month>[0-9]{{1,2}})[月{_SEPARATORS}]+(?P<day>[0-9]{{1,2}})(?![0-9])(?:\s*日)?"
    r"(?:\s*\(?[月火水木金土日](?:曜日?)?\)?)?"
    r"(?:\s*[0-9]{1,2}[:時][0-9:分秒]*)?"
)


def parse_receipt_date(text: str, today: date) -> date | None:
    """Return the date in `text`, or None. A trailing weekday and time are ignored.

    A short year is 20xx or Reiwa, whichever is nearer to `today`. A missing year gives the
    latest date that is not after `today`.
    """
    match = _DATE.fullmatch(_normalize_date_text(text))
    if match is None:
        return None
    month, day = int(match["month"]), int(match["day"])
    years = _list_possible_years(match["era"], match["year"], today)
    dates = [value for year in years if (value := _create_date(year, month, day))]
    if match["year"] is None:
        dates = [value for value in dates if value <= today]
    return min(dates, key=lambda value: abs(value - today), default=None)


def _normalize_date_text(text: str) -> str:
    text = unicodedata.normalize("NFKC", text).strip().upper().replace("元", "1")
    text = _KANJI_NUMERAL.sub(lambda match: str(parse_numeral(match[0]) or 0), text)
    return _EIGHT_DIGITS.sub(r"\1/\2/\3", text)


def _list_possible_years(era: str | None, year_text: str | None, today: date) -> list[int]:
    if year_text is None:
        return [today.year - offset for offset in range(_MAX_LEAP_YEAR_GAP + 1)]
    year = int(year_text)
    if era is not None:
        return [_ERA_OFFSETS[era] + year] if 1 <= year <= 99 else []
    if year > 99:
        return [year]
    return [2000 + year, _REIWA_OFFSET + year] if year > 0 else [2000]


def _create_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None
