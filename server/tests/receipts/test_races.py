from datetime import timedelta

from reshipa.receipts.tasks import delete_unreferenced_images
from tests.helpers.clients import get_error, run_scheduled_task
from tests.helpers.concurrency import run_race
from tests.helpers.factories import create_edit, create_id, create_image, create_mutation


def test_import_during_put_leaves_the_edit_sent(app, member, expense_service):
    record = member.send_receipt()

    _, import_results = run_race(
        app,
        lambda: member.put_receipt(record["id"], create_edit(record, amountYen=980)),
        lambda: expense_service.import_receipts(record),
    )

    assert import_results == ["revision_conflict"]
    assert [(item["status"], item["amountYen"]) for item in member.list_records()] == [
        ("sent", 980)
    ]


def test_put_during_import_is_rejected(app, member, expense_service):
    record = member.send_receipt(amountYen=1280)

    _, put_response = run_race(
        app,
        lambda: expense_service.import_receipts(record),
        lambda: member.put_receipt(record["id"], create_edit(record, amountYen=980)),
    )

    assert get_error(put_response) == (409, "receipt_imported")
    assert member.list_records()[0]["amountYen"] == 1280


def test_delete_during_import_is_rejected(app, member, expense_service):
    record = member.send_receipt()

    _, delete_response = run_race(
        app,
        lambda: expense_service.import_receipts(record),
        lambda: member.delete_receipt(record["id"]),
    )

    assert get_error(delete_response) == (409, "receipt_imported")


def test_delete_during_first_put_removes_the_receipt(app, member):
    receipt_id = create_id()
    mutation = create_mutation(member.upload_image(receipt_id))

    _, delete_response = run_race(
        app,
        lambda: member.put_receipt(receipt_id, mutation),
        lambda: member.delete_receipt(receipt_id),
    )

    assert delete_response.status_code == 204
    assert member.list_changes()["deletedIds"] == [receipt_id]


def test_put_during_delete_is_rejected(app, member):
    record = member.send_receipt()

    _, put_response = run_race(
        app,
        lambda: member.delete_receipt(record["id"]),
        lambda: member.put_receipt(record["id"], create_edit(record)),
    )

    assert get_error(put_response) == (410, "receipt_deleted")


def test_two_identical_puts_store_one_revision(app, member):
    receipt_id = create_id()
    mutation = create_mutation(member.upload_image(receipt_id))

    first_response, second_response = run_race(
        app,
        lambda: member.put_receipt(receipt_id, mutation),
        lambda: member.put_receipt(receipt_id, mutation),
    )

    assert first_response.json == second_response.json
    assert [item["revision"] for item in member.list_records()] == [1]


def test_second_of_two_edits_gets_the_first_as_a_conflict(app, member):
    record = member.send_receipt()

    first_response, second_response = run_race(
        app,
        lambda: member.put_receipt(record["id"], create_edit(record, amountYen=980)),
        lambda: member.put_receipt(record["id"], create_edit(record, amountYen=500)),
    )

    assert get_error(second_response) == (409, "revision_conflict")
    assert second_response.json["receipt"] == first_response.json


def test_cursor_does_not_skip_a_commit_between_two_pages(app, member):
    slow_id, fast_id = create_id(), create_id()
    slow_mutation = create_mutation(member.upload_image(slow_id))
    fast_mutation = create_mutation(member.upload_image(fast_id))

    _, _, first_page = run_race(
        app,
        lambda: member.put_receipt(slow_id, slow_mutation),
        lambda: member.put_receipt(fast_id, fast_mutation),
        member.list_changes,
    )
    second_page = member.list_changes(first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [slow_id, fast_id]


def test_clean_up_during_put_keeps_the_image(app, member, clock):
    receipt_id = create_id()
    mutation = create_mutation(member.upload_image(receipt_id))
    clock.shift(timedelta(hours=25))
    # This renews the session, so that the PUT's only write is the receipt.
    member.list_changes()

    run_race(
        app,
        lambda: member.put_receipt(receipt_id, mutation),
        lambda: run_scheduled_task(app, delete_unreferenced_images),
    )

    assert member.get(f"/receipts/{receipt_id}/image").data == create_image()


def test_put_during_clean_up_returns_image_not_found(app, member, clock):
    receipt_id = create_id()
    mutation = create_mutation(member.upload_image(receipt_id))
    clock.shift(timedelta(hours=25))

    _, put_response = run_race(
        app,
        lambda: run_scheduled_task(app, delete_unreferenced_images),
        lambda: member.put_receipt(receipt_id, mutation),
    )

    assert get_error(put_response) == (422, "image_not_found")


def test_upload_during_clean_up_stores_the_image_again(app, member, clock):
    receipt_id = create_id()
    mutation = create_mutation(member.upload_image(receipt_id))
    clock.shift(timedelta(hours=25))

    run_race(
        app,
        lambda: run_scheduled_task(app, delete_unreferenced_images),
        lambda: member.upload_image(receipt_id),
    )

    assert member.put_receipt(receipt_id, mutation).status_code == 200
