"""Grouping of detected boxes into printed lines."""

from dataclasses import replace
from statistics import median

from reshipa.reader.box import Box, merge_boxes, project_point

# A shorter box has no reliable angle of its own.
_MIN_DIRECTED_ASPECT_RATIO = 5
_NEIGHBOR_COUNT = 5
# In units of box height.
_MAX_BASELINE_OFFSET = 0.5
_MAX_WORD_GAP = 0.6
_MAX_OVERLAP = 1.5
_MAX_MERGED_HEIGHT = 1.5


def group_rows(boxes: list[Box]) -> list[list[Box]]:
    """Return the aligned `boxes` as rows in reading order, with adjacent boxes merged."""
    if not boxes:
        return []
    boxes = _straighten_short_boxes(boxes)
    angle = median(box.angle for box in boxes)
    positions = {box: project_point(box.center_x, box.center_y, angle) for box in boxes}
    rows: list[list[Box]] = []
    for box in sorted(boxes, key=lambda box: positions[box][0]):
        offset, row = min(
            (
                (_get_baseline_offset(row[-1], box), row)
                for row in rows
                if _is_left_of(row[-1], box)
            ),
            key=lambda pair: pair[0],
            default=(0, None),
        )
        if row is None or offset > _MAX_BASELINE_OFFSET:
            rows.append([box])
        else:
            row.append(box)
    rows.sort(key=lambda row: median(positions[box][1] for box in row))
    return [_merge_adjacent_boxes(row) for row in rows]


def _straighten_short_boxes(boxes: list[Box]) -> list[Box]:
    """Give each short box the angle of the nearest long lines, which follows curled paper."""
    long_boxes = [box for box in boxes if box.aspect_ratio >= _MIN_DIRECTED_ASPECT_RATIO]

    def straighten_box(box: Box) -> Box:
        neighbors = sorted(
            long_boxes, key=lambda other: abs(other.get_offset(box.center_x, box.center_y)[1])
        )
        return replace(box, angle=median(other.angle for other in neighbors[:_NEIGHBOR_COUNT]))

    return [box if box in long_boxes or not long_boxes else straighten_box(box) for box in boxes]


def _get_gap(left: Box, right: Box) -> float:
    distance, _ = left.get_offset(right.center_x, right.center_y)
    return (distance - (left.width + right.width) / 2) / min(left.height, right.height)


def _is_left_of(left: Box, right: Box) -> bool:
    return _get_gap(left, right) > -_MAX_OVERLAP


def _get_baseline_offset(left: Box, right: Box) -> float:
    _, offset = project_point(
        right.center_x - left.center_x,
        right.center_y - left.center_y,
        (left.angle + right.angle) / 2,
    )
    return abs(offset) / ((left.height + right.height) / 2)


def _merge_adjacent_boxes(row: list[Box]) -> list[Box]:
    """Join what the detector split at a space or comma, so that ¥2, 967 is read as one figure."""
    merged = row[:1]
    for box in row[1:]:
        previous = merged[-1]
        union = merge_boxes([previous, box])
        is_same_size = union.height < _MAX_MERGED_HEIGHT * min(previous.height, box.height)
        if is_same_size and _get_gap(previous, box) < _MAX_WORD_GAP:
            merged[-1] = union
        else:
            merged.append(box)
    return merged
