"""The lines that a tap or a dragged box selects, and the value on them."""

from dataclasses import replace
from datetime import date
from functools import partial

from reshipa.reader.box import Box
from reshipa.reader.extraction.amount import extract_amount
from reshipa.reader.extraction.candidates import Candidate, get_confidence
from reshipa.reader.extraction.selection import select_amount, select_payee, select_receipt_date
from reshipa.reader.ocr.page import Page, Vote
from reshipa.reader.types import FieldName
from reshipa.reader.verification import Extractor, find_verified_candidate
from reshipa.reader.voting import vote_on_amount, vote_on_date, vote_on_name

# How far the selection can be from the middle of a line, in line heights.
_MAX_LINE_DISTANCE = 1.6
_MAX_ON_LINE_DISTANCE = 0.6
# A value from the line next to the nearest one is often not the one that the user meant.
_NEIGHBOR_CONFIDENCE_FACTOR = 0.6
# Digits below this are usually fragments, such as those of sideways text read across.
_MIN_CONFIDENCE = 0.35
_MIN_TOTAL_CONFIDENCE = 0.5


def search_selection(page: Page, field: FieldName, selection: Box, today: date) -> Candidate | None:
    """Return the value of `field` at `selection`. A tap is a box without an area."""
    point = (selection.center_x, selection.center_y)
    rows = sorted(
        (row for row in page.rows if _get_row_distance(row, selection) <= _MAX_LINE_DISTANCE),
        key=lambda row: _get_row_distance(row, Box(*point, 0, 0)),
    )
    enclosed_rows = [row for row in page.rows if _get_row_distance(row, selection) == 0]
    if field is FieldName.PAYEE:
        return _search_payee(page, enclosed_rows or rows[:1], selection)
    if field is FieldName.DATE:
        select_date = partial(select_receipt_date, point=point, today=today)
        return _search_rows(page, rows, selection, select_date, partial(vote_on_date, today=today))
    if len(enclosed_rows) > 1 and (total := _search_total(page.create_subpage(enclosed_rows))):
        return total
    return _search_rows(page, rows, selection, partial(select_amount, point=point), vote_on_amount)


def _search_rows(
    page: Page, rows: list[list[Box]], selection: Box, select: Extractor, vote: Vote
) -> Candidate | None:
    """Return the value on the first of `rows` that has one."""
    for index, row in enumerate(rows):
        subpage = page.create_subpage([row])
        subpage.recognize_boxes(row)
        if index == 0 and not select(subpage.lines):
            subpage.verify_box(_get_nearest_box(row, selection), vote)
        if candidate := find_verified_candidate(subpage, select, vote):
            is_beside = index > 0 and _get_row_distance(row, selection) > _MAX_ON_LINE_DISTANCE
            factor = _NEIGHBOR_CONFIDENCE_FACTOR if is_beside else 1
            candidate = replace(candidate, confidence=candidate.confidence * factor)
            return candidate if candidate.confidence >= _MIN_CONFIDENCE else None
    return None


def _search_total(subpage: Page) -> Candidate | None:
    subpage.recognize_boxes(subpage.boxes)
    total = find_verified_candidate(subpage, extract_amount, vote_on_amount)
    return total if get_confidence(total) >= _MIN_TOTAL_CONFIDENCE else None


def _search_payee(page: Page, rows: list[list[Box]], selection: Box) -> Candidate | None:
    """Read exactly what a dragged box covers, or the run of text nearest to a tap."""
    clipped = [
        box.clip_width(*_project_selection(selection, box)[0]) for row in rows for box in row
    ]
    boxes = [box for box in clipped if box.aspect_ratio > 0.5]
    if not boxes and rows:
        boxes = [_get_nearest_box(rows[0], selection)]
    for box in boxes:
        page.verify_box(box, vote_on_name)
    return select_payee(page.get_line(boxes).segments)


def _project_selection(selection: Box, box: Box) -> tuple[tuple[float, float], tuple[float, float]]:
    """Return the extent of `selection` along `box` and across it, measured from its centre."""
    along, across = zip(*(box.get_offset(x, y) for x, y in selection.corners), strict=True)
    return (min(along), max(along)), (min(across), max(across))


def _get_nearest_box(row: list[Box], selection: Box) -> Box:
    point = (selection.center_x, selection.center_y)
    return min(row, key=lambda box: abs(box.get_offset(*point)[0]) - box.width / 2)


def _get_row_distance(row: list[Box], selection: Box) -> float:
    box = _get_nearest_box(row, selection)
    _, (top, bottom) = _project_selection(selection, box)
    return max(top, -bottom, 0) / box.height
