from datetime import timedelta
from unittest.mock import patch

import pytest

from reshipa.receipts import tasks
from tests.helpers.clients import run_scheduled_task
from tests.helpers.factories import create_edit, create_id, create_image


@pytest.fixture
def run_clean_up(app, clock):
    def run_task(*, after_hours):
        clock.shift(timedelta(hours=after_hours))
        run_scheduled_task(app, tasks.delete_unreferenced_images)

    return run_task


def test_unreferenced_image_is_kept_for_24_hours(member, media_store, run_clean_up):
    image_id = member.upload_image(create_id())

    run_clean_up(after_hours=23)

    assert media_store.has_image(image_id)


def test_unreferenced_images_are_deleted_after_24_hours(member, config, run_clean_up, monkeypatch):
    monkeypatch.setattr(tasks, "DELETION_BATCH_SIZE", 2)
    for _ in range(3):
        member.upload_image(create_id())

    run_clean_up(after_hours=25)

    assert list(config.media_directory.rglob("*.*")) == []


def test_repeated_upload_restarts_the_lifetime(member, media_store, run_clean_up):
    receipt_id = create_id()
    image_id = member.upload_image(receipt_id)
    run_clean_up(after_hours=23)

    member.upload_image(receipt_id)
    run_clean_up(after_hours=23)

    assert media_store.has_image(image_id)


def test_referenced_image_is_kept_after_a_repeated_upload(member, media_store, run_clean_up):
    record = member.send_receipt()
    member.upload_image(record["id"])

    run_clean_up(after_hours=25)

    assert media_store.has_image(record["imageId"])


def test_referenced_image_is_kept_after_an_edit_of_values(member, media_store, run_clean_up):
    record = member.send_receipt()
    member.put_receipt(record["id"], create_edit(record, amountYen=980))

    run_clean_up(after_hours=25)

    assert media_store.has_image(record["imageId"])


def test_only_the_replaced_image_is_deleted(member, config, run_clean_up):
    record = member.send_receipt()
    new_image_id = member.upload_image(record["id"], create_image("gray"))
    member.put_receipt(record["id"], create_edit(record, imageId=new_image_id))

    run_clean_up(after_hours=25)

    assert [path.stem for path in config.media_directory.rglob("*.*")] == [new_image_id]


def test_file_that_a_deletion_failed_to_remove_is_deleted(member, media_store, run_clean_up):
    record = member.send_receipt()
    with patch.object(media_store, "delete_image", side_effect=OSError):
        member.delete_receipt(record["id"])

    run_clean_up(after_hours=25)

    assert not media_store.has_image(record["imageId"])
