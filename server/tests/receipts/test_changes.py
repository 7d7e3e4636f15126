import pytest
from sqlalchemy import delete, update

from reshipa.auth.models import Account
from reshipa.receipts import changes
from reshipa.receipts.models import Receipt
from tests.helpers.clients import sign_in
from tests.helpers.factories import create_edit


@pytest.fixture
def record(member):
    return member.send_receipt()


@pytest.fixture
def cursor(member, record):
    """The cursor of a device that has received `record`."""
    return member.list_changes()["nextCursor"]


def test_second_device_receives_sent_receipts(app, record):
    assert sign_in(app, "member-1").list_records() == [record]


def test_page_without_changes_keeps_the_cursor(member, cursor):
    expected_page = {"items": [], "deletedIds": [], "nextCursor": cursor, "hasMore": False}

    assert member.list_changes(cursor) == expected_page


def test_changes_include_an_edit(member, record, cursor):
    edited_record = member.put_receipt(record["id"], create_edit(record, amountYen=980)).json

    assert member.list_changes(cursor)["items"] == [edited_record]


def test_changes_include_an_import(member, expense_service, record, cursor):
    expense_service.import_receipts(record)

    assert [item["status"] for item in member.list_changes(cursor)["items"]] == ["imported"]


def test_changes_include_a_deletion(member, record, cursor):
    member.delete_receipt(record["id"])

    page = member.list_changes(cursor)

    assert (page["items"], page["deletedIds"]) == ([], [record["id"]])


def test_pages_hold_each_receipt_once(member, monkeypatch):
    monkeypatch.setattr(changes, "PAGE_SIZE", 2)
    records = [member.send_receipt() for _ in range(4)]

    first_page = member.list_changes()
    second_page = member.list_changes(first_page["nextCursor"])

    assert (first_page["items"], first_page["hasMore"]) == (records[:2], True)
    assert (second_page["items"], second_page["hasMore"]) == (records[2:], False)


def test_change_follows_the_cursor_after_the_clock_moves_back(member, cursor, clock):
    clock.shift(-3600)

    new_record = member.send_receipt()

    assert member.list_changes(cursor)["items"] == [new_record]


def test_change_follows_the_cursor_after_a_database_restore(member, cursor, database):
    database.execute(delete(Receipt))
    database.execute(update(Account).values(last_change_sequence=0))

    new_record = member.send_receipt()

    assert member.list_changes(cursor)["items"] == [new_record]


@pytest.mark.parametrize("invalid_cursor", ["abc", "-1", "9" * 19, "１"])
def test_invalid_cursor_returns_422(member, invalid_cursor):
    assert list(member.list_changes(invalid_cursor)["errors"]) == ["cursor"]
