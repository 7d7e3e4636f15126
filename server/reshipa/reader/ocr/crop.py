"""Line images for the recogniser."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL.Image import Image, Resampling, Transform

from reshipa.reader.box import Box

LINE_HEIGHT = 48
_MIN_LINE_WIDTH = 16
# Bounds the recogniser's memory; about 150 half-width characters.
_MAX_LINE_WIDTH = 2400
# Print that keeps less of its contrast than this in the red channel is itself red.
_MIN_RED_CONTRAST_RATIO = 0.7


def crop_line(image: Image, box: Box, stretch: float = 1.0) -> MatLike:
    """Cut `box` out of the RGB `image` as upright grey pixels, `stretch` times as wide."""
    top_left, top_right, bottom_right, bottom_left = box.corners
    line = image.transform(
        (max(1, round(box.width)), max(1, round(box.height))),
        Transform.QUAD,
        (*top_left, *bottom_left, *bottom_right, *top_right),
        Resampling.BILINEAR,
        fillcolor="white",
    )
    width = int(np.clip(LINE_HEIGHT * box.aspect_ratio * stretch, _MIN_LINE_WIDTH, _MAX_LINE_WIDTH))
    pixels = remove_seal(np.asarray(line.resize((width, LINE_HEIGHT), Resampling.BILINEAR)))
    return cv2.normalize(pixels, pixels, 0, 255, cv2.NORM_MINMAX)


def remove_seal(pixels: MatLike) -> MatLike:
    """Convert to grey so that red ink fades, unless the line has no other ink."""
    luminance = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    without_red = cv2.max(luminance, pixels[:, :, 0])
    has_dark_ink = np.ptp(without_red) >= _MIN_RED_CONTRAST_RATIO * np.ptp(luminance)
    return without_red if has_dark_ink else luminance
