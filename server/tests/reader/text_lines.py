"""OCR lines built from text, so that extraction is tested without a model."""

import re
from datetime import date

from reshipa.reader.box import Box
from reshipa.reader.lines import Line, Segment

TODAY = date(2027, 1, 8)
SEGMENT_PITCH = 300


def create_lines(*texts, score=0.99):
    """Two spaces separate the segments of a text, and a leading `#` doubles its height."""
    lines = []
    for row_index, text in enumerate(texts):
        height = 40 if text.startswith("#") else 20
        segments = [
            Segment(
                Box(index * SEGMENT_PITCH, row_index * 50, 200, height), part, (score,) * len(part)
            )
            for index, part in enumerate(re.split(" {2,}", text.removeprefix("#")))
        ]
        lines.append(Line(tuple(segments)))
    return lines
