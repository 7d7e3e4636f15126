"""The transaction date, as opposed to expiry, campaign and entry dates."""

import re
from dataclasses import replace
from datetime import date, timedelta

from reshipa.reader.extraction.candidates import Candidate, Evidence, rank_candidates, sum_weights
from reshipa.reader.extraction.printed_dates import PrintedDate, find_printed_dates
from reshipa.reader.lines import Line, remove_whitespace
from reshipa.reader.parsers import parse_receipt_date

_OTHER_DATE_BEFORE = re.compile(
    r"期限|有[効效]|期間|期日|失効|次回|予定|締切|開催|応募|キャンペーン|セール|生年|入会|前回|[~〜]$"
)
_OTHER_DATE_AFTER = re.compile(
    r"\W*(?:(?:[0-9:]{4,5})?(?:まで|迄)|から|より|以降|限り|に?失効)|\)?[~〜]"
)
_OTHER_DATE_HEADING = re.compile(r"(?:期限|期間)は?\W*$")
_PAYMENT_LABEL = re.compile(r"領[収收]|精算|出庫|出場|支払|会計|取引|取扱|売上|買上|購入")
_GENERAL_LABEL = re.compile(r"発行|利用|日付|日時")
_START_LABEL = re.compile(r"[入人]庫|入場|入車|チェックイン|到着|宿泊|乗車日|搭乗|注文|予約")
_TIME = re.compile(r"[0-9][:時][0-9]{2}")
_MAX_STAY = timedelta(days=31)
_MAX_PLAUSIBLE_AGE = timedelta(days=12 * 365)


def extract_receipt_date(lines: list[Line], today: date) -> list[Candidate]:
    """Return the candidates for the transaction date, best first."""
    dates = [
        (printed, line)
        for index, line in enumerate(lines)
        for printed in find_printed_dates(line, today)
        if not _is_other_date(printed, line, lines[index - 1].compact_text if index else "")
    ]
    full_dates = [printed.value for printed, _ in dates if printed.has_year]
    dates = [(_complete_year(printed, full_dates), line) for printed, line in dates]
    values = [printed.value for printed, _ in dates]
    return rank_candidates(
        Evidence(
            printed.value.isoformat(), printed.segments, _weigh_date(printed, line, values, today)
        )
        for printed, line in dates
    )


def _complete_year(printed: PrintedDate, full_dates: list[date]) -> PrintedDate:
    """Take a missing year from a date shortly before, as an exit date does from the entry date."""
    if printed.has_year:
        return printed
    for full_date in full_dates:
        value = parse_receipt_date(f"{printed.value:%m/%d}", today=full_date + _MAX_STAY)
        if value is not None and value >= full_date:
            return replace(printed, value=value, has_year=True)
    return printed


def _get_context(printed: PrintedDate, line: Line) -> tuple[str, str]:
    start, end = printed.span
    return remove_whitespace(line.text[:start]), remove_whitespace(line.text[end:])


def _is_other_date(printed: PrintedDate, line: Line, text_above: str) -> bool:
    before, after = _get_context(printed, line)
    return bool(
        _OTHER_DATE_BEFORE.search(before)
        or _OTHER_DATE_AFTER.match(after)
        or (not before and _OTHER_DATE_HEADING.search(text_above))
    )


def _weigh_date(printed: PrintedDate, line: Line, all_values: list[date], today: date) -> float:
    before, after = _get_context(printed, line)
    context_log_odds = sum_weights(
        (_TIME.search(after), 1.5),
        (_PAYMENT_LABEL.search(before), 1.5),
        (_GENERAL_LABEL.search(before), 0.8),
        (_START_LABEL.search(before), -5.5),
        (all_values.count(printed.value) >= 2, 1.5),
        (printed.value > today, -7.0),
        (today - printed.value > _MAX_PLAUSIBLE_AGE, -5.0),
    )
    # No context can confirm an assumed year.
    return printed.log_odds + (context_log_odds if printed.has_year else min(context_log_odds, 1))
