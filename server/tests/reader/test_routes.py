from concurrent.futures import ThreadPoolExecutor, as_completed
from io import BytesIO
from threading import Event
from unittest.mock import ANY, Mock

import pytest

from benchmarks.read.generator import encode_jpeg, generate_receipt
from reshipa.reader.read_queue import MAX_PENDING_READ_COUNT
from reshipa.reader.types import FieldName, FieldReading, ReceiptReading, Region
from tests.helpers.clients import get_error, sign_in
from tests.helpers.factories import BlankReader, create_image

TAP = {"field": "amount", "x": 0.8, "y": 0.5, "w": 0, "h": 0}


def post_image(client, path, content=None, **form):
    return client.post(path, data={"image": (BytesIO(content or create_image()), "a.jpg"), **form})


@pytest.fixture
def overload(create_test_app):
    """An application whose read queue is full, and the response to one read too many."""
    may_finish = Event()
    reader = Mock(read_fields=lambda _: may_finish.wait() and ReceiptReading())
    app = create_test_app(reader)
    clients = [sign_in(app) for _ in range(MAX_PENDING_READ_COUNT + 1)]
    with ThreadPoolExecutor(len(clients)) as executor:
        futures = [executor.submit(post_image, client, "/read/fields") for client in clients]
        try:
            yield app, next(as_completed(futures, timeout=60)).result()
        finally:
            may_finish.set()


def test_fields_of_an_uploaded_receipt_are_read(create_test_app, ocr_reader):
    image, content = generate_receipt("shop", seed=1)

    body = post_image(sign_in(create_test_app(ocr_reader)), "/read/fields", encode_jpeg(image)).json

    assert body["amount"]["parsedValue"] == str(content.amount_yen)


def test_fields_that_are_not_found_are_null(member):
    body = post_image(member, "/read/fields").json

    assert body == {"amount": None, "date": None, "payee": None, "registrationNumber": None}


def test_reading_is_returned_in_camel_case(create_test_app):
    reading = FieldReading("¥1,280", "1280", 0.93, Region(0.7, 0.4, 0.2, 0.1))
    client = sign_in(create_test_app(Mock(read_field=Mock(return_value=reading))))

    assert post_image(client, "/read", **TAP).json == {
        "rawText": "¥1,280",
        "parsedValue": "1280",
        "confidence": 0.93,
        "region": {"x": 0.7, "y": 0.4, "w": 0.2, "h": 0.1},
    }


def test_stored_image_is_read_by_its_id(create_test_app):
    reader = Mock(wraps=BlankReader())
    client = sign_in(create_test_app(reader))

    client.post("/read", data={"imageId": client.send_receipt()["imageId"], **TAP})

    reader.read_field.assert_called_once_with(ANY, FieldName.AMOUNT, Region(0.8, 0.5, 0, 0))


def test_unknown_image_id_is_rejected(member):
    response = member.post("/read", data={"imageId": "unknown", **TAP})

    assert get_error(response) == (422, "image_not_found")


def test_read_without_an_image_is_rejected(member):
    assert list(member.post("/read", data=TAP).json["errors"]) == ["image"]


def test_read_with_both_image_and_image_id_is_rejected(member):
    assert list(post_image(member, "/read", imageId="other", **TAP).json["errors"]) == ["image"]


@pytest.mark.parametrize(("name", "value"), [("x", 1.5), ("w", -1), ("y", "nan"), ("field", "tax")])
def test_invalid_parameter_is_named(member, name, value):
    assert list(post_image(member, "/read", **{**TAP, name: value}).json["errors"]) == [name]


def test_content_that_is_not_an_image_is_rejected(member):
    assert get_error(post_image(member, "/read/fields", b"%PDF-1.7")) == (422, "image_invalid")


def test_image_sent_for_reading_is_not_stored(member, config):
    post_image(member, "/read/fields")

    assert list(config.media_directory.iterdir()) == []


def test_overload_is_refused_with_503(overload):
    _, response = overload

    assert (*get_error(response), response.headers["Retry-After"]) == (503, "reader_busy", "1")


def test_receipt_is_sent_during_overload(overload):
    app, _ = overload

    assert sign_in(app).send_receipt()["status"] == "sent"
