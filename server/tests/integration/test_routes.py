import pytest

from reshipa.receipts import changes
from tests.helpers.clients import IntegrationClient, get_error, sign_in
from tests.helpers.factories import create_edit, create_id, create_image


def test_list_holds_only_sent_receipts_by_default(member, expense_service):
    sent_record = member.send_receipt()
    expense_service.import_receipts(member.send_receipt())
    member.delete_receipt(member.send_receipt()["id"])

    assert expense_service.list_receipts().json == {"items": [sent_record], "nextCursor": None}


def test_list_filters_imported_receipts(member, expense_service):
    imported_record, _ = member.send_receipt(), member.send_receipt()
    expense_service.import_receipts(imported_record)

    items = expense_service.list_receipts(status="imported").json["items"]

    assert [item["id"] for item in items] == [imported_record["id"]]


def test_list_rejects_another_status(expense_service):
    assert get_error(expense_service.list_receipts(status="deleted")) == (422, "validation_failed")


def test_importing_a_page_does_not_shift_the_next_one(member, expense_service, monkeypatch):
    monkeypatch.setattr(changes, "PAGE_SIZE", 2)
    records = [member.send_receipt() for _ in range(3)]

    first_page = expense_service.list_receipts().json
    expense_service.import_receipts(*first_page["items"])
    second_page = expense_service.list_receipts(cursor=first_page["nextCursor"]).json

    assert second_page == {"items": records[2:], "nextCursor": None}


def test_user_who_never_linked_returns_404(app):
    response = IntegrationClient(app, "unknown-user").list_receipts()

    assert get_error(response) == (404, "account_not_found")


@pytest.mark.parametrize(
    "external_user_id", ["idp|123", "city/42", "https://idp.example.com/users/1", "議員 1"]
)
def test_external_user_id_can_hold_reserved_characters(app, external_user_id):
    record = sign_in(app, external_user_id).send_receipt()

    assert IntegrationClient(app, external_user_id).list_receipts().json["items"] == [record]


def test_external_user_id_with_nul_returns_422(app):
    assert get_error(IntegrationClient(app, "a\x00b").list_receipts()) == (422, "validation_failed")


def test_image_equals_the_upload(member, expense_service):
    assert expense_service.get_image(member.send_receipt()["imageId"]).data == create_image()


def test_image_of_a_deleted_receipt_returns_404(member, expense_service):
    record = member.send_receipt()
    member.delete_receipt(record["id"])

    assert get_error(expense_service.get_image(record["imageId"])) == (404, "not_found")


def test_import_changes_only_the_status_and_import_time(member, expense_service, clock):
    record = member.send_receipt()
    clock.move_to("2024-05-13T00:00:00Z", tick=False)

    expense_service.import_receipts(record)

    expected_record = record | {"status": "imported", "importedAt": "2024-05-13T00:00:00.000Z"}
    assert member.list_records() == [expected_record]


def test_import_is_idempotent(member, expense_service):
    record = member.send_receipt()
    expense_service.import_receipts(record)
    page_after_first_import = member.list_changes()

    assert expense_service.import_receipts(record, record) == ["imported", "imported"]
    assert member.list_changes() == page_after_first_import


def test_import_reports_each_item(member, expense_service):
    unchanged_record, edited_record, deleted_record = (member.send_receipt() for _ in range(3))
    member.put_receipt(edited_record["id"], create_edit(edited_record))
    member.delete_receipt(deleted_record["id"])
    unknown_record = {"id": create_id(), "revision": 1}

    results = expense_service.import_receipts(
        unchanged_record, edited_record, deleted_record, unknown_record
    )

    assert results == ["imported", "revision_conflict", "deleted", "not_found"]


def test_import_of_101_items_locks_none(member, expense_service):
    record = member.send_receipt()

    response = expense_service.post_imports([{"id": record["id"], "revision": 1}] * 101)

    assert get_error(response) == (422, "validation_failed")
    assert member.list_records() == [record]


@pytest.mark.parametrize("token", ["old-token", "new-token"])
def test_each_configured_token_is_accepted(create_test_app, token):
    app = create_test_app(integration_tokens=["old-token", "new-token"])
    sign_in(app, "member-1")

    assert IntegrationClient(app, "member-1", token).list_receipts().status_code == 200
