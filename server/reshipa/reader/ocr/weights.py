"""The ONNX weights in RapidOCR's wheel. Explicit paths turn off its downloader."""

from importlib.resources import files

_MODEL_DIRECTORY = files("rapidocr") / "models"

DETECTION_MODEL_PATH = str(_MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx")
RECOGNITION_MODEL_PATH = str(_MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx")
ORIENTATION_MODEL_PATH = str(_MODEL_DIRECTORY / "ch_ppocr_mobile_v2.0_cls_mobile.onnx")
