from unittest.mock import Mock

from sqlalchemy import select

from reshipa.receipts.models import Receipt
from tests.helpers.clients import get_error
from tests.helpers.factories import create_id, create_image, create_mutation


def test_delete_receipt_leaves_a_tombstone_without_values(member, database):
    member.delete_receipt(member.send_receipt()["id"])

    row = database.execute(select(Receipt)).mappings().one()
    remaining_columns = {name for name, value in row.items() if value is not None}
    assert remaining_columns == {"account_id", "id", "status", "revision", "change_sequence"}


def test_delete_receipt_removes_all_of_its_image_files(member, config):
    record = member.send_receipt()
    member.upload_image(record["id"], create_image("gray"))

    member.delete_receipt(record["id"])

    assert list(config.media_directory.rglob("*.*")) == []


def test_delete_receipt_keeps_the_identical_image_of_another_receipt(member):
    deleted_record, kept_record = member.send_receipt(), member.send_receipt()

    member.delete_receipt(deleted_record["id"])

    assert member.get(f"/receipts/{kept_record['id']}/image").data == create_image()


def test_delete_receipt_is_idempotent(member):
    receipt_id = member.send_receipt()["id"]

    assert [member.delete_receipt(receipt_id).status_code for _ in range(2)] == [204, 204]


def test_late_put_cannot_restore_an_id_that_was_deleted_while_unknown(member):
    receipt_id = create_id()
    mutation = create_mutation(member.upload_image(receipt_id))

    member.delete_receipt(receipt_id)

    assert get_error(member.put_receipt(receipt_id, mutation)) == (410, "receipt_deleted")


def test_delete_receipt_returns_409_after_import(member, expense_service):
    record = member.send_receipt()
    expense_service.import_receipts(record)

    response = member.delete_receipt(record["id"])

    assert get_error(response) == (409, "receipt_imported")
    assert member.list_records() == [response.json["receipt"]]


def test_delete_receipt_succeeds_while_the_media_store_is_down(member, media_store):
    record = member.send_receipt()
    media_store.delete_image = Mock(side_effect=OSError)

    assert member.delete_receipt(record["id"]).status_code == 204
