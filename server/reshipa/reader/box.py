"""The geometry of a piece of text."""

import math
from dataclasses import dataclass, replace

# Left, top, right and bottom in image pixels.
Bounds = tuple[float, float, float, float]


@dataclass(frozen=True)
class Box:
    """A rotated rectangle in image pixels.

    `angle` is the reading direction in radians, clockwise from the x axis. `width` is measured
    along it.
    """

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float = 0.0

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    @property
    def is_vertical(self) -> bool:
        return abs(math.sin(self.angle)) > abs(math.cos(self.angle))

    @property
    def corners(self) -> list[tuple[float, float]]:
        """Top left, top right, bottom right and bottom left, as the text is read."""
        return [
            self.get_point(along * self.width / 2, across * self.height / 2)
            for along, across in ((-1, -1), (1, -1), (1, 1), (-1, 1))
        ]

    def get_point(self, along: float, across: float) -> tuple[float, float]:
        """Convert an offset from the centre, along and across the text, to image pixels."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        return (
            self.center_x + along * cosine - across * sine,
            self.center_y + along * sine + across * cosine,
        )

    def get_offset(self, x: float, y: float) -> tuple[float, float]:
        """Invert `get_point`."""
        return project_point(x - self.center_x, y - self.center_y, self.angle)

    def is_similar_to(self, other: "Box") -> bool:
        """Check whether each corner of `other` is within half a line height of this box's."""
        return max(map(math.dist, self.corners, other.corners)) < self.height / 2

    def clip_width(self, start: float, end: float) -> "Box":
        """Return the part between the offsets `start` and `end` from the centre."""
        start, end = max(start, -self.width / 2), min(end, self.width / 2)
        return Box(*self.get_point((start + end) / 2, 0), end - start, self.height, self.angle)

    def rotate_direction(self, quarter_turns: int) -> "Box":
        """Return the same rectangle with its reading direction turned clockwise."""
        box = replace(self, angle=self.angle + quarter_turns * math.pi / 2)
        return replace(box, width=self.height, height=self.width) if quarter_turns % 2 else box


def project_point(x: float, y: float, angle: float) -> tuple[float, float]:
    """Return the coordinates of (`x`, `y`) along and across the direction `angle`."""
    cosine, sine = math.cos(angle), math.sin(angle)
    return x * cosine + y * sine, y * cosine - x * sine


def merge_boxes(boxes: list[Box]) -> Box:
    """Return the box that encloses `boxes`, in the direction of the widest."""
    widest = max(boxes, key=lambda box: box.width)
    offsets = [widest.get_offset(x, y) for box in boxes for x, y in box.corners]
    along, across = zip(*offsets, strict=True)
    x, y = widest.get_point((min(along) + max(along)) / 2, (min(across) + max(across)) / 2)
    return Box(x, y, max(along) - min(along), max(across) - min(across), widest.angle)


def get_bounds(boxes: list[Box], image_size: tuple[int, int], margin: float = 0) -> Bounds:
    """Return the upright rectangle around `boxes` and `margin`, clipped to the image."""
    xs, ys = zip(*(corner for box in boxes for corner in box.corners), strict=True)
    width, height = image_size
    return (
        max(min(xs) - margin, 0),
        max(min(ys) - margin, 0),
        min(max(xs) + margin, width),
        min(max(ys) + margin, height),
    )
