import pytest

from reshipa.reader.ocr_reader import OcrReader


@pytest.fixture(scope="session")
def ocr_reader():
    return OcrReader()
