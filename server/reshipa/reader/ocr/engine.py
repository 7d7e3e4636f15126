"""The three models, combined to turn a part of an image into a page."""

from dataclasses import replace

from PIL.Image import Image

from reshipa.reader.box import Box
from reshipa.reader.ocr.crop import crop_line
from reshipa.reader.ocr.detector import Bounds, Detector
from reshipa.reader.ocr.layout import group_rows
from reshipa.reader.ocr.orientation import OrientationClassifier, align_boxes, reverse_boxes
from reshipa.reader.ocr.page import Page
from reshipa.reader.ocr.recognizer import Recognizer

_CLASSIFIER_MARGIN = 0.3
_LEGIBILITY_SAMPLE_COUNT = 3
_LEGIBILITY_ASPECT_RATIO = 5


class OcrEngine:
    def __init__(self) -> None:
        self._detector = Detector()
        self._classifier = OrientationClassifier()
        self._recognizer = Recognizer()

    def detect_boxes(self, image: Image, bounds: Bounds, scale: float) -> list[Box]:
        return align_boxes(self._detector.detect_boxes(image, bounds, scale))

    def create_page(self, image: Image, boxes: list[Box]) -> Page:
        if boxes and self._is_inverted(image, boxes):
            boxes = reverse_boxes(boxes)
        return Page(image, group_rows(boxes), self._recognizer)

    def _is_inverted(self, image: Image, boxes: list[Box]) -> bool:
        """Ask the cheap classifier, and the recogniser when the classifier is undecided."""
        probability = self._classifier.estimate_inversion(image, boxes)
        if min(probability, 1 - probability) < _CLASSIFIER_MARGIN:
            return probability > 0.5
        samples = sorted(boxes, key=lambda box: box.width)[-_LEGIBILITY_SAMPLE_COUNT:]
        samples = [
            replace(box, width=min(box.width, box.height * _LEGIBILITY_ASPECT_RATIO))
            for box in samples
        ]
        return self._sum_scores(image, reverse_boxes(samples)) > self._sum_scores(image, samples)

    def _sum_scores(self, image: Image, boxes: list[Box]) -> float:
        readings = (self._recognizer.recognize_line(crop_line(image, box)) for box in boxes)
        return sum(score**2 for _, scores in readings for score in scores)
