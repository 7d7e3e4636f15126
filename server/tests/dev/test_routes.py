from io import BytesIO

import pytest

from tests.helpers.clients import AppClient, get_error
from tests.helpers.factories import (
    create_feedback,
    create_id,
    create_image,
    create_support_request,
)


def read_field(member, field):
    form = {"image": (BytesIO(create_image()), "receipt.jpg"), "field": field}
    return member.post("/read", data={**form, "x": 0.5, "y": 0.5, "w": 0, "h": 0}).json


def test_dev_session_has_the_profile_of_the_test_login(dev_client):
    profile = dev_client.post("/dev/sessions", json={"externalUserId": "staff-1"}).json["profile"]

    assert (profile["displayName"], profile["role"]) == ("佐藤 一郎", "staff")


def test_dev_session_of_a_new_user_can_send_a_receipt(app, dev_client):
    token = dev_client.post("/dev/sessions", json={"externalUserId": "new-user"}).json["token"]

    assert AppClient(app, token).send_receipt()["status"] == "sent"


def test_expired_session_gets_401(dev_client, member):
    dev_client.post("/dev/sessions/expire")

    assert get_error(member.get("/receipts")) == (401, "unauthorized")


def test_reject_uploads_makes_the_media_store_refuse(dev_client, member):
    dev_client.put("/dev/controls", json={"rejectUploads": True})

    assert get_error(member.post_image(create_id(), create_image())) == (503, "media_unavailable")


def test_real_reader_is_the_default(member):
    assert read_field(member, "amount")["parsedValue"] is None


@pytest.mark.parametrize(
    ("field", "expected"), [("amount", "1280"), ("date", "2024-05-12"), ("payee", "あおば文具店")]
)
def test_stub_reader_returns_the_fixed_value_of_the_field(dev_client, member, field, expected):
    dev_client.put("/dev/controls", json={"useStubReader": True})

    assert read_field(member, field)["parsedValue"] == expected


def test_omitted_control_keeps_its_value(dev_client):
    dev_client.put("/dev/controls", json={"useStubReader": True})

    response = dev_client.put("/dev/controls", json={"rejectUploads": True})

    assert response.json == {"rejectUploads": True, "useStubReader": True}


def test_unknown_control_returns_422(dev_client):
    response = dev_client.put("/dev/controls", json={"rejectUpload": True})

    assert get_error(response) == (422, "validation_failed")


def test_feedback_route_lists_the_stored_records(dev_client, member):
    feedback = create_feedback()
    member.post("/feedback", json=feedback)

    items = dev_client.get("/dev/feedback").json["items"]

    assert items == [{**feedback, "externalUserId": "member-1"}]


def test_mail_route_decodes_a_japanese_subject(dev_client, member):
    member.post("/support", json=create_support_request(subject="撮影について"))

    (message,) = dev_client.get("/dev/mail").json["items"]

    assert message["subject"].endswith("撮影について")


@pytest.mark.parametrize("path", ["/dev/feedback", "/dev/mail"])
def test_reset_removes_records_and_mail(dev_client, member, path):
    member.post("/feedback", json=create_feedback())

    dev_client.post("/dev/reset")

    assert dev_client.get(path).json["items"] == []


def test_reset_removes_image_files(dev_client, member, settings):
    member.send_receipt()

    dev_client.post("/dev/reset")

    assert list(settings.data_directory.rglob("*.jpg")) == []


def test_reset_turns_the_controls_off(dev_client):
    dev_client.put("/dev/controls", json={"rejectUploads": True, "useStubReader": True})

    dev_client.post("/dev/reset")

    assert dev_client.get("/dev/controls").json == {"rejectUploads": False, "useStubReader": False}


@pytest.mark.parametrize(
    ("origin", "expected"), [("http://localhost:8082", True), ("http://localhost:3000", False)]
)
def test_cors_allows_only_the_browser_preview(dev_client, origin, expected):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is expected
