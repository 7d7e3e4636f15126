"""Re-recognition of the best candidate's text."""

from collections.abc import Callable

from reshipa.reader.extraction.candidates import Candidate
from reshipa.reader.lines import Line
from reshipa.reader.ocr.page import Page, Vote

Extractor = Callable[[list[Line]], list[Candidate]]

_MAX_VERIFICATION_COUNT = 3
# Reached only when cross-checks confirm the value, so that a second reading adds nothing.
_CROSS_CHECKED_CONFIDENCE = 0.985


def find_verified_candidate(page: Page, extract: Extractor, vote: Vote) -> Candidate | None:
    """Return the best candidate, after re-reading its text.

    A re-reading can change the ranking, and the new best candidate is then re-read in turn.
    """
    for _ in range(_MAX_VERIFICATION_COUNT):
        best = next(iter(extract(page.lines)), None)
        if best is None or best.confidence >= _CROSS_CHECKED_CONFIDENCE:
            return best
        for segment in best.segments:
            page.verify_box(segment.box, vote)
    return next(iter(extract(page.lines)), None)
