import math

import pytest

from reshipa.reader.box import Box
from reshipa.reader.ocr.layout import group_rows


def create_box(along, across, width, degrees=0):
    """Create a box of height 30 on a page that is rotated by `degrees`."""
    page = Box(0, 0, 1, 1, math.radians(degrees))
    return Box(*page.get_point(along, across), width, 30, page.angle)


@pytest.mark.parametrize("degrees", [0, 8, 90, 180])
def test_rows_follow_the_reading_direction(degrees):
    title = create_box(300, 0, 400, degrees)
    label = create_box(50, 40, 80, degrees)
    figure = create_box(550, 40, 80, degrees)

    assert group_rows([figure, title, label]) == [[title], [label, figure]]


def test_adjacent_boxes_are_merged():
    assert group_rows([create_box(20, 0, 40), create_box(80, 0, 60)]) == [[create_box(55, 0, 110)]]


def test_no_boxes_give_no_rows():
    assert group_rows([]) == []
