"""The issuer's name, chosen by form and position. There is no list of store names."""

import math

from reshipa.reader.extraction import payee_patterns as patterns
from reshipa.reader.extraction.candidates import Candidate, sum_weights
from reshipa.reader.extraction.name_cleaning import estimate_name_accuracy
from reshipa.reader.extraction.payee_names import Name, find_names
from reshipa.reader.lines import Line

_BASE_LOG_ODDS = -2.0
# Letters that recur elsewhere on the receipt are less likely to be misread.
_REPEATED_MISREADING_FACTOR = 0.4


def extract_payee(lines: list[Line]) -> list[Candidate]:
    """Return the candidates for the issuer, best first.

    A store's brand and its company are both correct, so candidates do not lower each other's
    confidence.
    """
    names = find_names(lines)
    candidates = [
        Candidate(name.text, name.segments, _estimate_confidence(name, names, lines))
        for name in names
    ]
    return sorted(candidates, key=lambda candidate: -candidate.confidence)


def _estimate_confidence(name: Name, names: list[Name], lines: list[Line]) -> float:
    """Multiply the chance that `name` is the issuer by the chance that it was read correctly."""
    others = [other for other in names if other is not name]
    log_odds = _BASE_LOG_ODDS + _weigh_wording(name, others) + _weigh_position(name, others, lines)
    misreading_probability = 1 - estimate_name_accuracy(name.segments)
    if any(name.key in other.key for other in others):
        misreading_probability *= _REPEATED_MISREADING_FACTOR
    return (1 - misreading_probability) / (1 + math.exp(-log_odds))


def _weigh_wording(name: Name, others: list[Name]) -> float:
    similar_names = [other for other in others if name.is_similar_to(other)]
    return _weigh_name_form(name, others, similar_names) + sum_weights(
        (similar_names, 1.3),
        # The full form of a name that the logo shortens.
        (any(other.is_logo and name.key.startswith(other.key) for other in others), 0.6),
        (_is_line_of_full_name(name, others), -3.0),
        (patterns.SLOGAN.search(name.text), -1.5),
        (len(name.key) <= 2, -1.0),
    )


def _is_line_of_full_name(name: Name, others: list[Name]) -> bool:
    """Check whether `name` and an adjacent line recur together as one name."""
    line_pairs = [(name, other) for other in others if other.line_index == name.line_index + 1]
    line_pairs += [(other, name) for other in others if other.line_index == name.line_index - 1]
    return any(
        other.key.startswith(upper.key) and other.is_similar_to(lower)
        for upper, lower in line_pairs
        if not upper.is_similar_to(lower) and not patterns.BRANCH.search(lower.text)
        for other in others
    )


def _weigh_name_form(name: Name, others: list[Name], similar_names: list[Name]) -> float:
    if patterns.COMPANY_FORM.search(name.text):
        # A company name is equally good anywhere, so this offsets the weight of the header.
        return 2.2 if name.is_in_header else 3.2
    if patterns.TRADE_WORD.search(name.text):
        return 2.0
    if patterns.BRANCH.search(name.text):
        # 駅前店 under a logo names only the location, unless it repeats the logo.
        names_above = _list_names_above(name, others)
        repeats_logo = any(other in similar_names for other in names_above)
        if repeats_logo or not names_above:
            return 0.5
        return 0.2 if patterns.KANA_WORD.search(name.text) else -2.0
    # An address that wraps continues with its building, just below the header.
    return -2.0 if patterns.BUILDING.search(name.text) and not name.is_in_header else 0.0


def _weigh_position(name: Name, others: list[Name], lines: list[Line]) -> float:
    index = name.line_index
    names_above = _list_names_above(name, others)
    is_largest = all(other.height_ratio <= name.height_ratio for other in others if other.is_logo)
    nearby_texts = [line.compact_text for line in lines[max(0, index - 1) : index + 4]]
    text_below = "".join(line.compact_text for line in lines[index + 1 : index + 2])
    return sum_weights(
        (name.is_in_header, 1.2 - 0.2 * len(names_above)),
        (not names_above, 0.6),
        (index == 0, 0.6),
        (name.is_logo and is_largest, 1.5),
        (any(map(patterns.CONTACT_DETAIL.search, nearby_texts)), 1.0),
        # The organisation above a person's name belongs to the addressee.
        (patterns.NAMED_ADDRESSEE.search(text_below), -3.0),
    )


def _list_names_above(name: Name, others: list[Name]) -> list[Name]:
    return [other for other in others if other.line_index < name.line_index]
