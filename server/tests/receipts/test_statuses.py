from tests.helpers.clients import get_error
from tests.helpers.factories import create_id


def test_statuses_report_sent_and_imported(member, expense_service):
    sent_record, imported_record = member.send_receipt(), member.send_receipt()
    expense_service.import_receipts(imported_record)

    statuses = member.get_statuses(sent_record["id"], imported_record["id"])

    assert statuses == {sent_record["id"]: "sent", imported_record["id"]: "imported"}


def test_statuses_omit_unknown_and_deleted_ids(member):
    deleted_id = member.send_receipt()["id"]
    member.delete_receipt(deleted_id)

    assert member.get_statuses(deleted_id, create_id()) == {}


def test_statuses_accept_100_ids(member):
    receipt_ids = [create_id() for _ in range(100)]
    member.send_receipt(receipt_ids[-1])

    assert member.get_statuses(*receipt_ids) == {receipt_ids[-1]: "sent"}


def test_statuses_reject_101_ids(member):
    response = member.get(f"/receipts/status?ids={','.join([create_id()] * 101)}")

    assert get_error(response) == (422, "validation_failed")
