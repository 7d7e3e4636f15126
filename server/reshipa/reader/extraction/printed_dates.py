"""The dates printed on one line."""

import re
from dataclasses import dataclass
from datetime import date

from reshipa.reader.extraction.candidates import sum_weights, weigh_digit_score
from reshipa.reader.lines import Line, Segment, remove_whitespace
from reshipa.reader.parsers import parse_receipt_date

_WEEKDAYS = "月火水木金土日"
_NUMBER = (
    r"(?:[0-9]\ ?[0-9](?=\s*[年月日])|[0-9]{1,2}|[〇一二三四五六七八九十]{1,3}(?=\s*[年月日]))"
)
# OCR drops the space before a time: 2024-01-2012:32.
_DAY = rf"(?P<day>{_NUMBER})(?=[0-9]{{2}}:[0-9]{{2}}|[^0-9:]|$)(?:\s*日)?"
_WEEKDAY = rf"(?:\s*\(\s*(?P<weekday>[{_WEEKDAYS}]))?"
_ERA_YEAR = rf"(?:令\s*和|平\s*成|(?<![A-Za-z])[RH]\.?)\s*(?:{_NUMBER}|元)"
_DATE_PATTERNS = [
    re.compile(pattern + _WEEKDAY)
    for pattern in (
        # After an unmistakable year, any one misread character can stand for 年 or 月.
        rf"(?P<year>2\ ?0\ ?[0-9]\ ?[0-9]|{_ERA_YEAR})\s*[^0-9][\s-]*"
        rf"(?P<month>{_NUMBER})(?:\s*[^0-9:][\s-]*|(?<=[0-9]{{2}})(?=[0-9]{{2}}日)){_DAY}",
        # A faint 年 is lost, or read as 4.
        rf"(?P<year>20[0-9]{{2}})4?年?(?P<month>[0-9]{{1,2}})月{_DAY}",
        rf"(?<![0-9])(?P<year>{_NUMBER})\s*年[\s-]*(?P<month>{_NUMBER})\s*月[\s-]*{_DAY}",
        r"(?<![0-9A-Za-z./-])(?P<year>[0-9]{1,2})(?P<separator>[./-])[ -]?(?P<month>[0-9]{1,2})"
        rf"(?P=separator)[ -]?{_DAY}(?![./-][0-9])",
        r"(?<![0-9])(?P<month>[0-9]{1,2})/(?P<day>[0-9]{1,2})/(?P<year>20[0-9]{2})",
        r"(?:日|日付|日時)[:\s]*(?P<year>20[0-9]{2})(?P<month>[0-9]{2})(?P<day>[0-9]{2})(?![0-9])",
        rf"(?P<year>)(?<![0-9])(?P<month>{_NUMBER})\s*(?:月|/(?=.*[0-9]:[0-9]))[\s-]*{_DAY}",
    )
]
# The year is then assumed, so the user should check the date.
_MISSING_YEAR_LOG_ODDS = -1.5
_MISREAD_DIGIT = re.compile(r"(?<=[0-9年月/])[OoIl|ZSEB](?=[0-9年月日/])")
_DIGIT_REPAIRS = str.maketrans("OoIl|ZSEB", "001112568")


@dataclass(frozen=True)
class PrintedDate:
    value: date
    segments: tuple[Segment, ...]
    span: tuple[int, int]
    has_year: bool
    # The log-odds that the text is a date and was read correctly, whatever the date is for.
    log_odds: float


def find_printed_dates(line: Line, today: date) -> list[PrintedDate]:
    text = _MISREAD_DIGIT.sub(lambda match: match[0].translate(_DIGIT_REPAIRS), line.text)
    dates = []
    for pattern in _DATE_PATTERNS:
        for match in pattern.finditer(text):
            parts = filter(None, match.group("year", "month", "day"))
            if value := parse_receipt_date(remove_whitespace("/".join(parts)), today):
                segments = line.get_segments(*match.span())
                log_odds = _weigh_form(match, value) + weigh_digit_score(
                    line.get_digit_score(*match.span())
                )
                dates.append(
                    PrintedDate(value, segments, match.span(), bool(match["year"]), log_odds)
                )
        # Blank out the matches, so that a looser pattern cannot match a part of them again.
        text = pattern.sub(lambda match: "_" * len(match[0]), text)
    return dates


def _weigh_form(match: re.Match[str], value: date) -> float:
    if not match["year"]:
        return _MISSING_YEAR_LOG_ODDS
    is_weekday_correct = match["weekday"] == _WEEKDAYS[value.weekday()]
    has_short_year = match["year"].isdigit() and len(match["year"]) <= 2
    return 1.5 + sum_weights(
        (is_weekday_correct, 2.5),
        (match["weekday"] and not is_weekday_correct, -4.0),
        # With two digits each, the month and the day cannot have lost one.
        (len(match["month"] + match["day"]) == 4, 1.2),
        # Part of the day was lost together with 日.
        ("月" in match[0] and "日" not in match[0], -2.0),
        (has_short_year and "年" not in match[0], -1.0),
        # The block number of an address: 6-1-4.
        (re.fullmatch(r"[0-9-]{5,7}", match[0]), -6.0),
    )
