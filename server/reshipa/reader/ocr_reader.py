"""The production reader: PP-OCRv6 on this process's CPU."""

from datetime import date, datetime, timedelta, timezone

import cv2
from PIL.Image import Image

from reshipa.reader.ocr.scanner import OcrModels, Scanner
from reshipa.reader.receipt_reading import read_receipt
from reshipa.reader.region_reading import read_region
from reshipa.reader.types import FieldName, FieldReading, ReceiptReading, Region

_JAPAN_STANDARD_TIME = timezone(timedelta(hours=9))


class OcrReader:
    def __init__(self) -> None:
        # OpenCV would otherwise start a thread on every core.
        cv2.setNumThreads(1)
        self.models = OcrModels()

    def read_field(self, image: Image, field: FieldName, region: Region) -> FieldReading:
        return read_region(Scanner(self.models, image), field, region, get_today())

    def read_fields(self, image: Image) -> ReceiptReading:
        return read_receipt(Scanner(self.models, image), get_today())


def get_today() -> date:
    return datetime.now(_JAPAN_STANDARD_TIME).date()
