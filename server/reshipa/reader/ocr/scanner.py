"""The three models, applied to one image within a fixed amount of work."""

from dataclasses import dataclass, field, replace

from PIL.Image import Image

from reshipa.reader.box import Bounds, Box
from reshipa.reader.lines import Segment
from reshipa.reader.ocr.crop import crop_line
from reshipa.reader.ocr.detector import Detector
from reshipa.reader.ocr.layout import group_rows
from reshipa.reader.ocr.orientation import OrientationClassifier, align_boxes, reverse_boxes
from reshipa.reader.ocr.page import FIRST_WIDTH_SCALE, Page
from reshipa.reader.ocr.recognizer import Recognizer

# Both exceed what a long receipt needs. They stop a page of dense text from
# occupying the reader.
_MAX_BOX_COUNT = 400
_MAX_RECOGNIZED_WIDTH = 24_000

_CLASSIFIER_MARGIN = 0.3
_LEGIBILITY_SAMPLE_COUNT = 3
_LEGIBILITY_ASPECT_RATIO = 5


@dataclass(frozen=True)
class OcrModels:
    detector: Detector = field(default_factory=Detector)
    classifier: OrientationClassifier = field(default_factory=OrientationClassifier)
    recognizer: Recognizer = field(default_factory=Recognizer)


class Scanner:
    def __init__(self, models: OcrModels, image: Image) -> None:
        self.image = image
        self._models = models
        self._recognized_width = 0

    def detect_boxes(self, bounds: Bounds, scale: float, *, is_sideways: bool) -> list[Box]:
        boxes = self._models.detector.detect_boxes(self.image, bounds, scale, is_sideways)
        return align_boxes(sorted(boxes, key=lambda box: -box.width * box.height)[:_MAX_BOX_COUNT])

    def create_page(self, boxes: list[Box]) -> Page:
        return Page(group_rows(boxes), self._recognize_box)

    def is_inverted(self, boxes: list[Box]) -> bool:
        """Classify the direction; if that is inconclusive, compare recogniser scores."""
        if not boxes:
            return False
        probability = self._models.classifier.estimate_inversion(self.image, boxes)
        if min(probability, 1 - probability) < _CLASSIFIER_MARGIN:
            return probability > 0.5
        samples = [
            replace(box, width=min(box.width, box.height * _LEGIBILITY_ASPECT_RATIO))
            for box in sorted(boxes, key=lambda box: box.width)[-_LEGIBILITY_SAMPLE_COUNT:]
        ]
        return self._measure_legibility(reverse_boxes(samples)) > self._measure_legibility(samples)

    def _measure_legibility(self, boxes: list[Box]) -> float:
        return sum(
            score**2
            for box in boxes
            for score in self._recognize_box(box, FIRST_WIDTH_SCALE).scores
        )

    def _recognize_box(self, box: Box, width_scale: float) -> Segment:
        if self._recognized_width >= _MAX_RECOGNIZED_WIDTH:
            return Segment(box)
        pixels = crop_line(self.image, box, width_scale)
        self._recognized_width += pixels.shape[1]
        return Segment(box, *self._models.recognizer.recognize_line(pixels))
