"""A media store and a reader whose behaviour a tester can switch at run time."""

from dataclasses import dataclass, replace
from pathlib import Path

from PIL.Image import Image

from reshipa.media_store import DirectoryMediaStore
from reshipa.reader.types import FieldName, FieldReading, Reader, ReceiptReading, Region

STUB_READINGS = {
    FieldName.AMOUNT: FieldReading("¥1,280", "1280", 0.93, Region(0.6, 0.6, 0.3, 0.05)),
    FieldName.DATE: FieldReading("2024年5月12日", "2024-05-12", 0.93, Region(0.1, 0.25, 0.4, 0.04)),
    FieldName.PAYEE: FieldReading(
        "あおば文具店", "あおば文具店", 0.93, Region(0.2, 0.05, 0.6, 0.06)
    ),
}


@dataclass
class Controls:
    reject_uploads: bool = False
    use_stub_reader: bool = False

    def reset(self) -> None:
        self.reject_uploads = False
        self.use_stub_reader = False


class ControlledMediaStore(DirectoryMediaStore):
    def __init__(self, root_directory: Path, controls: Controls) -> None:
        super().__init__(root_directory)
        self._controls = controls

    def save_image(self, image_id: str, content: bytes) -> None:
        if self._controls.reject_uploads:
            raise OSError("the reject_uploads control is on")
        super().save_image(image_id, content)


class ControlledReader:
    def __init__(self, reader: Reader, controls: Controls) -> None:
        self._reader = reader
        self._controls = controls

    def read_field(self, image: Image, field: FieldName, region: Region) -> FieldReading:
        if self._controls.use_stub_reader:
            return replace(STUB_READINGS[field], region=region)
        return self._reader.read_field(image, field, region)

    def read_fields(self, image: Image) -> ReceiptReading:
        if self._controls.use_stub_reader:
            return ReceiptReading(
                amount=STUB_READINGS[FieldName.AMOUNT],
                date=STUB_READINGS[FieldName.DATE],
                payee=STUB_READINGS[FieldName.PAYEE],
            )
        return self._reader.read_fields(image)
