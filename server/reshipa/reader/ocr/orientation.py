"""The reading direction of detected text: upright, sideways or upside down."""

import math
from dataclasses import replace
from statistics import mean
from typing import cast

from PIL.Image import Image
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_cls import TextClsOutput

from reshipa.reader.box import Box
from reshipa.reader.ocr.crop import crop_line
from reshipa.reader.ocr.weights import ORIENTATION_MODEL_PATH

_SAMPLE_COUNT = 4
_CLASSIFIER_ASPECT_RATIO = 4


def align_boxes(boxes: list[Box]) -> list[Box]:
    """Point all `boxes` along the axis that most of the text follows."""
    # Doubling the angles makes opposite directions add up. A tall box has a negative weight,
    # which is a vote for the perpendicular axis.
    sine = sum((box.width - box.height) * math.sin(2 * box.angle) for box in boxes)
    cosine = sum((box.width - box.height) * math.cos(2 * box.angle) for box in boxes)
    axis = math.atan2(sine, cosine) / 2
    return [box.rotate_direction(round((axis - box.angle) / (math.pi / 2))) for box in boxes]


def reverse_boxes(boxes: list[Box]) -> list[Box]:
    return [box.rotate_direction(2) for box in boxes]


class OrientationClassifier:
    def __init__(self) -> None:
        self._engine = RapidOCR(
            params={
                "Global.use_det": False,
                "Global.use_rec": False,
                "Global.use_preprocess_img": False,
                "Global.log_level": "error",
                "Cls.model_path": ORIENTATION_MODEL_PATH,
                "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            }
        )

    def estimate_inversion(self, image: Image, boxes: list[Box]) -> float:
        """Return the probability that the aligned `boxes` point against their text."""
        samples = sorted(boxes, key=lambda box: box.width)[-_SAMPLE_COUNT:]
        return mean(self._classify_box(image, box) for box in samples)

    def _classify_box(self, image: Image, box: Box) -> float:
        sample = replace(box, width=min(box.width, box.height * _CLASSIFIER_ASPECT_RATIO))
        output = cast(TextClsOutput, self._engine(crop_line(image, sample)))
        ((label, score),) = output.cls_res or []
        return float(score if label == "180" else 1 - score)
