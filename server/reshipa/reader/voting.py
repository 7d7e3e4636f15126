"""The choice between several readings of the same text."""

import re
from collections.abc import Iterator
from dataclasses import replace
from difflib import SequenceMatcher
from statistics import mean

from reshipa.reader.extraction.names import clean_name, get_name_score
from reshipa.reader.lines import Segment

_DISAGREEMENT_FACTOR = 0.93
# The score at which a name is accepted on its first, second and third occurrence.
_SUFFICIENT_NAME_SCORES = (0.985, 0.8, 0.0)
# A character is worth keeping if this fraction of the readings has it. It is below one half
# because the recogniser drops a character of a logo more often than it invents one.
_MIN_CHARACTER_SUPPORT = 0.3


def vote_on_digits(readings: Iterator[Segment]) -> Segment:
    """Return the first reading whose digits recur. Each disagreement lowers its scores."""
    readings_by_digits: dict[str, Segment] = {}
    for reading in readings:
        digits = re.sub("[^0-9]", "", reading.text)
        if digits in readings_by_digits:
            best = max(reading, readings_by_digits[digits], key=lambda item: sum(item.scores))
            break
        readings_by_digits[digits] = reading
    else:
        best = max(readings_by_digits.values(), key=lambda item: sum(item.scores))
    factor = _DISAGREEMENT_FACTOR ** (len(readings_by_digits) - 1)
    return replace(best, scores=tuple(score * factor for score in best.scores))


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


def _measure_support(name: str, names: list[str]) -> float:
    shared_count = mean(
        sum(block.size for block in SequenceMatcher(None, name, other).get_matching_blocks())
        for other in names
    )
    return shared_count - _MIN_CHARACTER_SUPPORT * len(name)
