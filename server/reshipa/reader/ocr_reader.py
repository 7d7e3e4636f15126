"""The production reader: PP-OCRv6 on this process's CPU."""

from datetime import date, datetime, timedelta, timezone

from PIL.Image import Image

from reshipa.reader.ocr.engine import OcrEngine
from reshipa.reader.receipt_reading import read_receipt
from reshipa.reader.region_reading import read_region
from reshipa.reader.types import FieldName, FieldReading, ReceiptReading, Region

_JAPAN_STANDARD_TIME = timezone(timedelta(hours=9))


class OcrReader:
    def __init__(self) -> None:
        self._engine = OcrEngine()

    def read_field(self, image: Image, field: FieldName, region: Region) -> FieldReading:
        return read_region(self._engine, image.convert("RGB"), field, region, _get_today())

    def read_fields(self, image: Image) -> ReceiptReading:
        return read_receipt(self._engine, image.convert("RGB"), _get_today())


def _get_today() -> date:
    return datetime.now(_JAPAN_STANDARD_TIME).date()
