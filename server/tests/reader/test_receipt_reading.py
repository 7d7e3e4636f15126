"""Whole receipts through the real models."""

import numpy as np
import pytest
from PIL import Image, ImageFilter

from benchmarks.read.generator import RECEIPT_KINDS, generate_receipt
from reshipa.reader.types import FieldName, ReceiptReading


def get_values(reading):
    return [getattr(reading, name).parsed_value for name in FieldName]


def get_expected_values(content):
    return [str(content.amount_yen), content.receipt_date.isoformat(), content.payee]


@pytest.mark.parametrize("kind", RECEIPT_KINDS)
def test_each_kind_of_receipt_is_read(ocr_reader, kind):
    image, content = generate_receipt(kind, seed=1)

    assert get_values(ocr_reader.read_fields(image)) == get_expected_values(content)


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotated_receipt_is_read(ocr_reader, degrees):
    image, content = generate_receipt("formal", seed=degrees)

    reading = ocr_reader.read_fields(image.rotate(degrees, expand=True))

    assert get_values(reading) == get_expected_values(content)


def test_registration_number_is_read_from_the_footer(ocr_reader):
    image, content = generate_receipt("shop", seed=2)

    assert ocr_reader.read_fields(image).registration_number == content.registration_number


@pytest.mark.parametrize("degrees", [0, 90])
def test_region_encloses_the_text_that_was_read(ocr_reader, degrees):
    image = generate_receipt("taxi", seed=3)[0].rotate(degrees, expand=True)
    amount = ocr_reader.read_fields(image).amount

    reading = ocr_reader.read_field(image, FieldName.AMOUNT, amount.region)

    assert reading.parsed_value == amount.parsed_value


@pytest.mark.parametrize("size", [(600, 1200), (1, 1), (1, 60_000), (60_000, 2)])
def test_blank_image_gives_no_values(ocr_reader, size):
    assert ocr_reader.read_fields(Image.new("RGB", size, "white")) == ReceiptReading()


def test_noise_gives_no_values(ocr_reader):
    pixels = np.random.default_rng(0).integers(256, size=(900, 400, 3), dtype=np.uint8)

    assert ocr_reader.read_fields(Image.fromarray(pixels)) == ReceiptReading()


def test_illegibly_blurred_receipt_gives_no_values(ocr_reader):
    image = generate_receipt("shop", seed=4)[0].filter(ImageFilter.GaussianBlur(14))

    assert ocr_reader.read_fields(image) == ReceiptReading()
