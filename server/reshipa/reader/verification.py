"""A second look at the text behind the best candidate."""

import re
from collections.abc import Callable

from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.extraction.names import clean_name
from reshipa.reader.lines import Line, remove_whitespace
from reshipa.reader.ocr.page import Page

Extractor = Callable[[list[Line]], list[Candidate]]

_MAX_VERIFICATION_COUNT = 3


def get_digits(text: str) -> str:
    return re.sub("[^0-9]", "", text) or remove_whitespace(text)


def get_name_key(text: str) -> str:
    return remove_whitespace(clean_name(text))


def find_verified_candidate(
    page: Page, extract: Extractor, get_key: Callable[[str], str], trusted_confidence: float = 1.0
) -> Candidate | None:
    """Return the best candidate, after re-reading it unless it reaches `trusted_confidence`.

    A re-reading can change the ranking, and the new best candidate is then re-read in turn.
    """
    for _ in range(_MAX_VERIFICATION_COUNT):
        best = next(iter(extract(page.lines)), None)
        if best is None or best.confidence >= trusted_confidence:
            return best
        boxes = [segment.box for segment in best.segments if not page.is_verified(segment.box)]
        if not boxes:
            return best
        for box in boxes:
            page.verify_box(box, get_key)
    return next(iter(extract(page.lines)), None)
