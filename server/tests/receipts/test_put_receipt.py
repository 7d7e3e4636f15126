import pytest

from tests.helpers.clients import get_error
from tests.helpers.factories import create_edit, create_field_read, create_id, create_mutation


@pytest.fixture
def receipt_id():
    return create_id()


@pytest.fixture
def mutation(member, receipt_id):
    return create_mutation(member.upload_image(receipt_id))


def test_put_receipt_returns_the_record_at_revision_1(member, receipt_id, mutation, clock):
    clock.move_to("2024-05-13T00:00:00Z", tick=False)

    response = member.put_receipt(receipt_id, mutation)

    del mutation["baseRevision"]
    assert response.json == {
        **mutation,
        "id": receipt_id,
        "revision": 1,
        "status": "sent",
        "sentAt": "2024-05-13T00:00:00.000Z",
        "importedAt": None,
    }


def test_put_receipt_overwrites_the_same_record(member):
    record = member.send_receipt()

    member.put_receipt(record["id"], create_edit(record, amountYen=980))

    assert [(item["revision"], item["amountYen"]) for item in member.list_records()] == [(2, 980)]


def test_repeated_mutation_returns_the_same_record(member, receipt_id, mutation):
    first_response = member.put_receipt(receipt_id, mutation)

    assert member.put_receipt(receipt_id, mutation).json == first_response.json


def test_repeated_mutation_succeeds_after_import(member, expense_service, receipt_id, mutation):
    expense_service.import_receipts(member.put_receipt(receipt_id, mutation).json)

    response = member.put_receipt(receipt_id, mutation)

    assert (response.status_code, response.json["status"]) == (200, "imported")


@pytest.mark.parametrize("base_revision", [0, 2])
def test_wrong_base_revision_returns_409_with_the_current_record(member, base_revision):
    record = member.send_receipt()

    response = member.put_receipt(record["id"], create_edit(record, baseRevision=base_revision))

    assert get_error(response) == (409, "revision_conflict")
    assert response.json["receipt"] == record


def test_delayed_earlier_mutation_does_not_undo_an_edit(member, receipt_id, mutation):
    record = member.put_receipt(receipt_id, mutation).json
    edited_record = member.put_receipt(receipt_id, create_edit(record, amountYen=980)).json

    member.put_receipt(receipt_id, mutation)

    assert member.list_records() == [edited_record]


def test_put_receipt_returns_409_after_import(member, expense_service):
    record = member.send_receipt(amountYen=1280)
    expense_service.import_receipts(record)

    response = member.put_receipt(record["id"], create_edit(record, amountYen=980))

    assert get_error(response) == (409, "receipt_imported")
    assert response.json["receipt"]["amountYen"] == 1280


def test_put_receipt_returns_410_after_deletion(member, receipt_id, mutation):
    member.put_receipt(receipt_id, mutation)
    member.delete_receipt(receipt_id)

    assert get_error(member.put_receipt(receipt_id, mutation)) == (410, "receipt_deleted")


def test_edit_of_a_receipt_that_the_database_lost_is_stored(member):
    assert member.send_receipt(baseRevision=3)["revision"] == 4


def test_unknown_image_returns_422_and_stores_nothing(member, receipt_id):
    response = member.put_receipt(receipt_id, create_mutation("0" * 64))

    assert get_error(response) == (422, "image_not_found")
    assert member.list_records() == []


def test_image_of_another_receipt_returns_422(member, mutation):
    assert get_error(member.put_receipt(create_id(), mutation)) == (422, "image_not_found")


def test_image_without_a_file_returns_422(member, receipt_id, mutation, media_store):
    media_store.delete_image(mutation["imageId"])

    assert get_error(member.put_receipt(receipt_id, mutation)) == (422, "image_not_found")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("amountYen", 1),
        ("amountYen", 9_999_999),
        ("receiptDate", "1989-01-08"),
        ("payee", "𠮷" * 100),
        ("payee", "㈱あおば　本店"),
        ("payee", "<script>alert(1)</script>'; DROP TABLE receipts; --"),
        ("fieldReads", []),
        ("fieldReads", [create_field_read(region=None, parsedValue=None, rawText="")]),
    ],
)
def test_valid_value_is_stored_unchanged(member, field_name, value):
    member.send_receipt(**{field_name: value})

    assert member.list_records()[0][field_name] == value


def test_payee_is_trimmed(member):
    assert member.send_receipt(payee="　あおば文具店 \n")["payee"] == "あおば文具店"


def test_created_at_is_returned_in_utc(member):
    member.send_receipt(createdAt="2024-05-12T08:00:00+09:00")

    assert member.list_records()[0]["createdAt"] == "2024-05-11T23:00:00.000Z"


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"amountYen": 0}, "amountYen"),
        ({"amountYen": 10_000_000}, "amountYen"),
        ({"amountYen": 12.5}, "amountYen"),
        ({"amountYen": True}, "amountYen"),
        ({"amountYen": None}, "amountYen"),
        ({"receiptDate": "2023-02-29"}, "receiptDate"),
        ({"receiptDate": "2024-05-12T15:00:00Z"}, "receiptDate"),
        ({"payee": "　"}, "payee"),
        ({"payee": "あ" * 101}, "payee"),
        ({"payee": "a\x00b"}, "payee"),
        ({"payee": "a\ud800b"}, "payee"),
        ({"corners": [{"x": 0, "y": 0}] * 3}, "corners"),
        ({"corners": [{"x": 0, "y": 0}] * 3 + [{"x": 1.5, "y": 0}]}, "corners.3.x"),
        ({"fieldReads": [create_field_read(rawText="\x00")]}, "fieldReads.0.rawText"),
        ({"fieldReads": [create_field_read(confidence=float("nan"))]}, "fieldReads.0.confidence"),
        ({"fieldReads": [create_field_read()] * 101}, "fieldReads"),
        ({"createdAt": "2024-05-12T03:04:05"}, "createdAt"),
        ({"createdAt": "0001-01-01T00:00:00+09:00"}, "createdAt"),
        ({"baseRevision": -1}, "baseRevision"),
        ({"baseRevision": 2**31}, "baseRevision"),
        ({"mutationId": "a" * 21 + "\n"}, "mutationId"),
        ({"imageId": "../secret"}, "imageId"),
    ],
)
def test_invalid_value_returns_422_naming_the_field(
    member, receipt_id, mutation, overrides, expected_path
):
    response = member.put_receipt(receipt_id, mutation | overrides)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["errors"]) == [expected_path]
    assert member.list_records() == []


def test_validation_message_names_the_range_and_the_value(member, receipt_id, mutation):
    response = member.put_receipt(receipt_id, mutation | {"amountYen": 0})

    assert response.json["message"] == "amountYen: must be between 1 and 9999999, got 0"


def test_malformed_receipt_id_returns_422(member, mutation):
    assert list(member.put_receipt("short", mutation).json["errors"]) == ["id"]
