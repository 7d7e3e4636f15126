import pytest

from dev.expense_service.api_client import ApiClient
from dev.expense_service.importer import (
    IMPORT_BATCH_SIZE,
    import_receipts,
    lock_pending_entries,
    store_sent_receipts,
)
from dev.expense_service.ledger import Ledger
from dev.settings import INTEGRATION_TOKEN
from tests.helpers.factories import create_edit


@pytest.fixture
def api_client(app, settings):
    return ApiClient(settings.api_url, INTEGRATION_TOKEN)


@pytest.fixture
def ledger(tmp_path):
    return Ledger(tmp_path / "ledger.sqlite3")


def test_import_locks_the_receipt(api_client, ledger, member):
    receipt_id = member.send_receipt()["id"]

    import_receipts(api_client, ledger, "member-1")

    assert member.get_statuses(receipt_id) == {receipt_id: "imported"}


def test_second_import_finds_nothing(api_client, ledger, member):
    member.send_receipt()
    import_receipts(api_client, ledger, "member-1")

    assert import_receipts(api_client, ledger, "member-1") == []


def test_user_who_has_not_linked_the_app_has_nothing_to_import(api_client, ledger):
    assert import_receipts(api_client, ledger, "staff-1") == []


def test_import_covers_more_than_one_batch(api_client, ledger, member):
    receipt_ids = [member.send_receipt()["id"] for _ in range(IMPORT_BATCH_SIZE + 1)]

    assert sorted(import_receipts(api_client, ledger, "member-1")) == sorted(receipt_ids)


def test_receipt_edited_during_an_import_arrives_with_its_new_values(api_client, ledger, member):
    record = member.send_receipt(amountYen=1280)
    store_sent_receipts(api_client, ledger, "member-1")
    member.put_receipt(record["id"], create_edit(record, amountYen=1300))
    lock_pending_entries(api_client, ledger, "member-1")

    import_receipts(api_client, ledger, "member-1")

    (entry,) = ledger.list_entries("member-1", is_pending=False)
    assert entry.amount_yen == 1300


def test_next_import_completes_one_whose_reply_was_lost(api_client, ledger, member):
    record = member.send_receipt()
    store_sent_receipts(api_client, ledger, "member-1")
    api_client.lock_revisions("member-1", {record["id"]: record["revision"]})

    assert import_receipts(api_client, ledger, "member-1") == [record["id"]]


def test_dev_route_runs_the_import(dev_client, member):
    receipt_id = member.send_receipt()["id"]

    response = dev_client.post("/dev/imports", json={"externalUserId": "member-1"})

    assert response.json == {"importedIds": [receipt_id]}
