"""Taps and dragged boxes through the real models."""

import pytest
from PIL import Image, ImageDraw

from benchmarks.read.generator.drawing import load_font
from reshipa.reader.types import FieldName, FieldReading, Region

WIDTH, HEIGHT = 700, 1000


@pytest.fixture(scope="module")
def receipt():
    image = Image.new("RGB", (WIDTH, HEIGHT), "white")
    font = load_font("Noto Sans CJK JP", 36)
    for position, text in (
        ((100, 100), "あおば文具店 本町支店"),
        ((50, 250), "令和6年5月12日 14:32"),
        ((50, 450), "小計"),
        ((520, 450), "¥1,164"),
        ((50, 500), "合計"),
        ((520, 500), "¥1,280"),
        ((50, 600), "お預り"),
        ((520, 600), "¥5,000"),
    ):
        ImageDraw.Draw(image).text(position, text, "black", font, anchor="lm")
    return image


def create_region(left, top, width=0, height=0):
    return Region(left / WIDTH, top / HEIGHT, width / WIDTH, height / HEIGHT)


@pytest.mark.parametrize(
    ("field", "pixels", "expected"),
    [
        pytest.param(FieldName.AMOUNT, (580, 500), "1280", id="tap on the total"),
        pytest.param(FieldName.AMOUNT, (80, 500), "1280", id="tap on the label"),
        pytest.param(FieldName.AMOUNT, (670, 535), "1280", id="tap beside the total"),
        pytest.param(FieldName.AMOUNT, (580, 450), "1164", id="tap on another figure"),
        pytest.param(FieldName.AMOUNT, (560, 480, 90, 40), "1280", id="box on part of the total"),
        pytest.param(FieldName.AMOUNT, (20, 420, 660, 340), "1280", id="box around three lines"),
        pytest.param(FieldName.DATE, (200, 250), "2024-05-12", id="tap on the date"),
        pytest.param(
            FieldName.PAYEE, (90, 70, 232, 60), "あおば文具店", id="box on part of a line"
        ),
    ],
)
def test_selection_is_read(ocr_reader, receipt, field, pixels, expected):
    assert ocr_reader.read_field(receipt, field, create_region(*pixels)).parsed_value == expected


def test_tap_on_the_payee_reads_the_whole_name(ocr_reader, receipt):
    reading = ocr_reader.read_field(receipt, FieldName.PAYEE, create_region(150, 100))

    assert reading.parsed_value.replace(" ", "") == "あおば文具店本町支店"


@pytest.mark.parametrize(
    ("degrees", "x", "y"), [(90, 0.5, 0.17), (180, 0.17, 0.5), (270, 0.5, 0.83)]
)
def test_tap_on_a_rotated_receipt_is_read(ocr_reader, receipt, degrees, x, y):
    image = receipt.rotate(degrees, expand=True)

    assert ocr_reader.read_field(image, FieldName.AMOUNT, Region(x, y, 0, 0)).parsed_value == "1280"


def test_tap_on_a_long_receipt_is_read(ocr_reader, receipt):
    image = Image.new("RGB", (1400, 6000), "white")
    image.paste(receipt.resize((1400, 2000)), (0, 3500))

    reading = ocr_reader.read_field(image, FieldName.AMOUNT, Region(0.83, 0.75, 0, 0))

    assert reading.parsed_value == "1280"


def test_tap_in_a_band_is_read(ocr_reader, receipt):
    band = receipt.crop((0, 395, WIDTH, 605))

    reading = ocr_reader.read_field(band, FieldName.AMOUNT, Region(0.83, 0.5, 0, 0))

    assert reading.parsed_value == "1280"


def test_figure_cut_by_the_band_of_a_sideways_receipt_gives_no_value(ocr_reader, receipt):
    band = receipt.crop((570, 0, WIDTH, HEIGHT)).rotate(270, expand=True)

    reading = ocr_reader.read_field(band, FieldName.AMOUNT, Region(0.5, 0.3, 0, 0))

    assert reading.parsed_value is None


@pytest.mark.parametrize("field", FieldName)
@pytest.mark.parametrize("region", [Region(0.5, 0.85, 0, 0), Region(1, 1, 1, 1)])
def test_selection_of_blank_paper_gives_no_value(ocr_reader, receipt, field, region):
    assert ocr_reader.read_field(receipt, field, region) == FieldReading("", None, 0, region)
