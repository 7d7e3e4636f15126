"""The name within a segment of text, without its decoration and common OCR errors."""

import math
import re

from reshipa.reader.extraction.spelling import repair_spelling
from reshipa.reader.lines import Segment

_LEADING_LABEL = re.compile(
    r"^(?:(?:発行[者元]|加盟店名?|店舗?名|事業者名|取扱[店局])[:;\s]+|〒?[0-9]{3}-[0-9]{4}(?!-))"
)
_TRAILING_DETAIL = re.compile(
    r"[\s(]*(?:(?<![A-Za-z])(?:TEL|Tel|FAX)(?![A-Za-z])|電話|(?:事業者)?登.?[番香播]号|〒"
    r"|T[0-9-]{13}|0[0-9]{1,3}-[0-9]{2,4}-).*|\s印$|\s*(?:税率|No\.? ?[0-9]{2}|#[0-9]).*"
)
_EDGE_SYMBOLS = re.compile(r"^[^\w(]+|^[O0] |[^\w).!]+$")
# A letter-spaced name: 若 葉 交 通.
_LETTER_SPACING = re.compile(r"(?<!\S\S)(?<=[^\x00-\x7f]) (?=[^\x00-\x7f](?!\S))")
# An emblem beside a logo is read as a first character with a score below this.
_MAX_EMBLEM_SCORE = 0.55


def clean_name(segment: Segment) -> str:
    name = " ".join(segment.text[1 if _has_emblem(segment) else 0 :].split())
    for pattern in (_LETTER_SPACING, _LEADING_LABEL, _TRAILING_DETAIL):
        name = pattern.sub("", name)
    return _EDGE_SYMBOLS.sub("", repair_spelling(name))


def get_name_score(segment: Segment) -> float:
    """Return the product of the recogniser's scores for the letters of the name."""
    name = clean_name(segment)
    score = math.prod(
        score
        for character, score in zip(segment.text, segment.scores, strict=True)
        if character.isalnum() and character in name
    )
    # What was removed as an emblem or a stray stroke can have been the first letter.
    return score * (0.7 if _has_emblem(segment) or segment.text.startswith("/") else 1)


def estimate_name_accuracy(segments: tuple[Segment, ...]) -> float:
    """Return the probability that the name has no wrong letter; the raw score understates it."""
    return math.pow(math.prod(map(get_name_score, segments)), 0.7)


def _has_emblem(segment: Segment) -> bool:
    return len(segment.text) > 3 and segment.scores[0] < _MAX_EMBLEM_SCORE
