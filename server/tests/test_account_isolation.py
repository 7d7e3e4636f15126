"""Another account's id behaves as if it did not exist. test_sockets.py covers the socket."""

from io import BytesIO

import pytest
from sqlalchemy import func, select

from reshipa.support.models import Feedback, SupportRequest
from tests.helpers.clients import IntegrationClient, get_error
from tests.helpers.factories import (
    create_edit,
    create_feedback,
    create_image,
    create_support_request,
)


@pytest.fixture
def record(member):
    return member.send_receipt()


@pytest.fixture
def other_expense_service(app, other_member):
    """The expense service, acting for `other_member`."""
    return IntegrationClient(app, "member-2")


def test_changes_omit_another_accounts_receipts(record, other_member):
    assert other_member.list_records() == []


def test_changes_omit_another_accounts_deletions(member, record, other_member):
    member.delete_receipt(record["id"])

    assert other_member.list_changes()["deletedIds"] == []


def test_statuses_omit_another_accounts_id(record, other_member):
    assert other_member.get_statuses(record["id"]) == {}


def test_put_with_the_same_id_creates_a_separate_receipt(member, record, other_member):
    other_record = other_member.send_receipt(
        record["id"], mutationId=record["mutationId"], amountYen=980
    )

    assert other_record["amountYen"] == 980
    assert member.list_records() == [record]


def test_put_cannot_name_another_accounts_image(record, other_member):
    response = other_member.put_receipt(record["id"], create_edit(record))

    assert get_error(response) == (422, "image_not_found")


def test_delete_leaves_another_accounts_receipt_and_image(member, record, other_member):
    other_member.upload_image(record["id"])

    other_member.delete_receipt(record["id"])

    assert member.get(f"/receipts/{record['id']}/image").data == create_image()


def test_upload_of_the_same_bytes_gives_another_id(record, other_member):
    assert other_member.upload_image(record["id"]) != record["imageId"]


def test_download_of_another_accounts_image_returns_404(record, other_member):
    response = other_member.get(f"/receipts/{record['id']}/image")

    assert get_error(response) == (404, "receipt_not_found")


def test_responses_forbid_caching(member, record):
    assert member.get(f"/receipts/{record['id']}/image").headers["Cache-Control"] == "no-store"


def test_read_cannot_name_another_accounts_image(record, other_member):
    form = {"imageId": record["imageId"], "field": "amount", "x": 0, "y": 0, "w": 1, "h": 1}

    response = other_member.post("/read", data=form, content_type="multipart/form-data")

    assert get_error(response) == (422, "image_not_found")


def test_read_of_all_fields_stores_nothing_for_any_account(member, config):
    response = member.post("/read/fields", data={"image": (BytesIO(create_image()), "a.jpg")})

    assert response.status_code == 200
    assert list(config.media_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("path", "form", "model"),
    [
        ("/support", create_support_request(), SupportRequest),
        ("/feedback", create_feedback(), Feedback),
    ],
)
def test_form_with_the_same_id_is_a_separate_record(
    member, other_member, database, path, form, model
):
    member.post(path, json=form)
    other_member.post(path, json=form)

    assert database.scalar(select(func.count(model.id))) == 2


def test_sign_out_leaves_another_accounts_session(member, other_member):
    other_member.delete("/auth/session")

    assert member.get("/receipts").status_code == 200


def test_integration_list_omits_another_users_receipts(record, other_expense_service):
    assert other_expense_service.list_receipts().json["items"] == []


def test_integration_image_of_another_user_returns_404(record, other_expense_service):
    assert get_error(other_expense_service.get_image(record["imageId"])) == (404, "not_found")


def test_integration_import_leaves_another_users_receipt(member, record, other_expense_service):
    assert other_expense_service.import_receipts(record) == ["not_found"]
    assert member.list_records() == [record]
