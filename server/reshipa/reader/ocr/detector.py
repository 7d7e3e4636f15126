"""Text detection at a scale that the caller chooses."""

import math
from typing import cast

import numpy as np
from numpy.typing import NDArray
from PIL.Image import Image, Resampling
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from reshipa.reader.box import Bounds, Box
from reshipa.reader.ocr.crop import remove_seal
from reshipa.reader.ocr.weights import DETECTION_MODEL_PATH

# The network takes sides that are multiples of this.
_STRIDE = 32
# These bound the memory of one detection.
_MAX_PIXEL_COUNT = 450_000
_MAX_SIDE = 4096


class Detector:
    def __init__(self) -> None:
        self._engine = RapidOCR(
            params={
                "Global.use_cls": False,
                "Global.use_rec": False,
                "Global.use_preprocess_img": False,
                "Global.use_vertical_padding": False,
                "Global.log_level": "error",
                "Det.model_path": DETECTION_MODEL_PATH,
                "Det.limit_side_len": _STRIDE,
                "Det.box_thresh": 0.4,
                "Det.use_dilation": False,
                "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            }
        )

    def detect_boxes(
        self, image: Image, bounds: Bounds, scale: float, is_sideways: bool
    ) -> list[Box]:
        """Find the text within `bounds`, resized by `scale`. Boxes are in pixels of `image`."""
        origin = np.array(bounds[:2])
        extent = np.array(bounds[2:]) - origin
        scale = min(scale, math.sqrt(_MAX_PIXEL_COUNT / extent.prod()), _MAX_SIDE / extent.max())
        width, height = (max(1, round(side * scale / _STRIDE)) * _STRIDE for side in extent)
        resized = image.resize((width, height), Resampling.BILINEAR, bounds, reducing_gap=1.5)
        pixels = remove_seal(np.asarray(resized))
        # The model finds horizontal lines more reliably than vertical ones.
        output = self._engine(np.rot90(pixels).copy() if is_sideways else pixels)
        corners = cast(TextDetOutput, output).boxes
        if corners is None:
            return []
        if is_sideways:
            corners = np.stack([width - corners[..., 1], corners[..., 0]], axis=-1)
        return [_fit_box(points * extent / (width, height) + origin) for points in corners]


def _fit_box(points: NDArray[np.float64]) -> Box:
    top_left, top_right, bottom_right, bottom_left = points
    along_x, along_y = (top_right - top_left + bottom_right - bottom_left) / 2
    across_x, across_y = (bottom_left - top_left + bottom_right - top_right) / 2
    center_x, center_y = points.mean(axis=0).tolist()
    return Box(
        center_x,
        center_y,
        width=math.hypot(along_x, along_y),
        height=math.hypot(across_x, across_y),
        angle=math.atan2(along_y, along_x),
    )
