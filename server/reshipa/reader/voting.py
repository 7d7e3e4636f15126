"""The choice between several readings of the same text."""

from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import replace
from datetime import date
from difflib import SequenceMatcher
from itertools import islice
from statistics import mean

from reshipa.reader.extraction.figures import find_line_figures
from reshipa.reader.extraction.name_cleaning import clean_name, get_name_score
from reshipa.reader.extraction.printed_dates import find_printed_dates
from reshipa.reader.extraction.registration_number import extract_registration_number
from reshipa.reader.lines import Line, Segment

_DISAGREEMENT_FACTOR = 0.93
_MAX_EMPTY_READING_COUNT = 3
_CERTAIN_NAME_SCORE = 0.97
_CLEAR_NAME_SCORE = 0.8
# A character is kept if this fraction of the readings has it. It is below one half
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
    """Return the clearest name once it recurs, or else the one that shares most with the rest."""
    previous_readings: list[Segment] = []
    names: list[str] = []
    for reading in readings:
        name = clean_name(reading)
        score = get_name_score(reading)
        clearest = max([reading, *previous_readings], key=get_name_score)
        is_recurring = names.count(name) + 1 >= _get_required_count(name, score)
        if is_recurring and clean_name(clearest) == name:
            return clearest
        previous_readings.append(reading)
        names.append(name)
    return max(
        previous_readings,
        key=lambda reading: (_measure_support(clean_name(reading), names), get_name_score(reading)),
    )


def _vote_on_values(readings: Iterator[Segment], parse: Callable[[Line], list[object]]) -> Segment:
    """Return a reading whose parsed values recur. Each disagreement lowers its scores."""
    groups: defaultdict[tuple[object, ...], list[Segment]] = defaultdict(list)
    for reading in readings:
        values = tuple(parse(Line((reading,))))
        groups[values].append(reading)
        if len(groups[values]) == (2 if values else _MAX_EMPTY_READING_COUNT):
            break
    agreeing = groups[max(groups, key=lambda values: (bool(values), len(groups[values])))]
    best = max(agreeing, key=lambda reading: sum(reading.scores))
    factor = _DISAGREEMENT_FACTOR ** (sum(map(len, groups.values())) - len(agreeing))
    return replace(best, scores=tuple(score * factor for score in best.scores))


def _get_required_count(name: str, score: float) -> int:
    """Return how many readings must agree. A narrow kana can vanish without lowering `score`."""
    if score >= _CERTAIN_NAME_SCORE and name and name.isascii():
        return 1
    return 2 if score >= _CLEAR_NAME_SCORE else 3


def _measure_support(name: str, names: list[str]) -> float:
    shared_count = mean(
        sum(block.size for block in SequenceMatcher(None, name, other).get_matching_blocks())
        for other in names
    )
    return shared_count - _MIN_CHARACTER_SUPPORT * len(name)
