"""Candidates, and the conversion of evidence to confidence."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

from reshipa.reader.lines import Segment


@dataclass(frozen=True)
class Evidence:
    """A possible value, where it is printed, and the log-odds that it is the field's value."""

    value: str
    segments: tuple[Segment, ...]
    log_odds: float


@dataclass(frozen=True)
class Candidate:
    value: str
    segments: tuple[Segment, ...]
    confidence: float


def get_confidence(candidate: Candidate | None) -> float:
    return candidate.confidence if candidate else 0.0


def sum_weights(*checks: tuple[object, float]) -> float:
    """Add up the weight of each (condition, weight) pair whose condition is true."""
    return sum(weight for condition, weight in checks if condition)


def weigh_digit_score(score: float) -> float:
    """Return the log-odds penalty for a low recogniser score. A high score proves nothing."""
    return min(0.0, 5 * (score - 0.95))


def rank_candidates(evidence: Iterable[Evidence]) -> list[Candidate]:
    """Return one candidate per value, best first.

    Confidence is a softmax over the values and over "none of them", which has log-odds 0, so
    two well-supported values lower each other's confidence.
    """
    best_by_value: dict[str, Evidence] = {}
    for item in sorted(evidence, key=lambda item: -item.log_odds):
        best_by_value.setdefault(item.value, item)
    total_odds = 1 + sum(math.exp(item.log_odds) for item in best_by_value.values())
    return [
        Candidate(item.value, item.segments, math.exp(item.log_odds) / total_odds)
        for item in best_by_value.values()
    ]
