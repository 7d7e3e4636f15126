"""The choice between several readings of the same text."""

from collections.abc import Callable, Iterator
from dataclasses import replace
from datetime import date
from difflib import SequenceMatcher
from itertools import islice
from statistics import mean

from reshipa.reader.extraction.figures import find_line_figures
from reshipa.reader.extraction.names import clean_name, get_name_score
from reshipa.reader.extraction.printed_dates import find_printed_dates
from reshipa.reader.extraction.registration_number import extract_registration_number
from reshipa.reader.lines import Line, Segment

_DISAGREEMENT_FACTOR = 0.93
# The score at which a name is accepted on its first, second and third occurrence.
_SUFFICIENT_NAME_SCORES = (0.997, 0.8, 0.0)
# A character is worth keeping if this fraction of the readings has it. It is below one half
# because the recogniser drops a character of a logo more often than it invents one.
_MIN_CHARACTER_SUPPORT = 0.3


def vote_on_amount(readings: Iterator[Segment]) -> Segment:
    return _vote_on_values(readings, lambda line: [item.value for item in find_line_figures(line)])


def vote_on_date(readings: Iterator[Segment], today: date) -> Segment:
    return _vote_on_values(
        readings, lambda line: [item.value for item in find_printed_dates(line, today)]
    )


def vote_on_registration_number(readings: Iterator[Segment]) -> Segment:
    """Return the first of three readings that has a correct check digit, or else the last."""
    for reading in islice(readings, 3):
        if extract_registration_number([Line((reading,))]):
            break
    return reading


def vote_on_name(readings: Iterator[Segment]) -> Segment:
    """Return a clear reading that recurs, or else the one that shares most with the others."""
    previous_readings: list[Segment] = []
    names: list[str] = []
    for reading in readings:
        name = clean_name(reading)
        if get_name_score(reading) >= _SUFFICIENT_NAME_SCORES[names.count(name)]:
            return reading
        previous_readings.append(reading)
        names.append(name)
    return max(
        previous_readings,
        key=lambda reading: (_measure_support(clean_name(reading), names), get_name_score(reading)),
    )


def _vote_on_values(readings: Iterator[Segment], parse: Callable[[Line], list[object]]) -> Segment:
    """Return a reading whose parsed values recur. Each disagreement lowers its scores."""
    previous: list[tuple[list[object], Segment]] = []
    agreeing: list[Segment] = []
    for reading in readings:
        values = parse(Line((reading,)))
        previous.append((values, reading))
        agreeing = [other for other_values, other in previous if other_values == values]
        if values and len(agreeing) == 2:
            break
    else:
        agreeing = [other for values, other in previous if values][:1] or [previous[0][1]]
    best = max(agreeing, key=lambda other: sum(other.scores))
    factor = _DISAGREEMENT_FACTOR ** (len(previous) - len(agreeing))
    return replace(best, scores=tuple(score * factor for score in best.scores))


def _measure_support(name: str, names: list[str]) -> float:
    shared_count = mean(
        sum(block.size for block in SequenceMatcher(None, name, other).get_matching_blocks())
        for other in names
    )
    return shared_count - _MIN_CHARACTER_SUPPORT * len(name)
