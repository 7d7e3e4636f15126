"""Line images for the recogniser."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL.Image import Image, Resampling, fromarray

from reshipa.reader.box import Box

LINE_HEIGHT = 48
_MIN_LINE_WIDTH = 16
# Bounds the recogniser's memory; about 150 half-width characters.
_MAX_LINE_WIDTH = 2400
# Print that keeps less of its contrast than this in the red channel is itself red.
_MIN_RED_CONTRAST_RATIO = 0.7


def crop_line(image: Image, box: Box, width_scale: float = 1.0) -> MatLike:
    """Cut `box` out of the RGB `image` as upright grey pixels, `width_scale` times as wide."""
    width = int(
        np.clip(LINE_HEIGHT * box.aspect_ratio * width_scale, _MIN_LINE_WIDTH, _MAX_LINE_WIDTH)
    )
    size = (max(1, round(box.width)), max(1, round(box.height)))
    corners = np.array(box.corners, np.float32)
    left, top, patch_width, patch_height = cv2.boundingRect(corners)
    left, top = min(max(left, 0), image.width - 1), min(max(top, 0), image.height - 1)
    right, bottom = min(left + patch_width, image.width), min(top + patch_height, image.height)
    transform = cv2.getAffineTransform(
        corners[:3] - np.array((left, top), np.float32),
        np.array(((0, 0), (size[0], 0), size), np.float32),
    )
    patch = np.asarray(image.crop((left, top, right, bottom)))
    line = remove_seal(cv2.warpAffine(patch, transform, size, borderMode=cv2.BORDER_REPLICATE))
    pixels = np.array(fromarray(line).resize((width, LINE_HEIGHT), Resampling.BILINEAR))
    return cv2.normalize(pixels, pixels, 0, 255, cv2.NORM_MINMAX)


def remove_seal(pixels: MatLike) -> MatLike:
    """Convert to grey so that red ink fades, unless the line has no other ink."""
    luminance = cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY)
    without_red = cv2.max(luminance, pixels[:, :, 0])
    has_dark_ink = np.ptp(without_red) >= _MIN_RED_CONTRAST_RATIO * np.ptp(luminance)
    return without_red if has_dark_ink else luminance
