from unittest.mock import Mock

import pytest

from tests.helpers.clients import get_error
from tests.helpers.factories import create_edit, create_id, create_image


def test_downloaded_image_equals_the_upload(member):
    response = member.get(f"/receipts/{member.send_receipt()['id']}/image")

    assert (response.mimetype, response.data) == ("image/jpeg", create_image())


def test_same_bytes_for_the_same_receipt_give_the_same_id(member):
    receipt_id = create_id()

    assert member.upload_image(receipt_id) == member.upload_image(receipt_id)


def test_upload_alone_does_not_replace_the_image(member):
    record = member.send_receipt()

    member.upload_image(record["id"], create_image("gray"))

    assert member.get(f"/receipts/{record['id']}/image").data == create_image()


def test_put_replaces_the_image(member):
    record = member.send_receipt()
    image_id = member.upload_image(record["id"], create_image("gray"))

    member.put_receipt(record["id"], create_edit(record, imageId=image_id))

    assert member.get(f"/receipts/{record['id']}/image").data == create_image("gray")


def test_upload_can_be_repeated_after_import(member, expense_service):
    record = member.send_receipt()
    expense_service.import_receipts(record)

    assert member.upload_image(record["id"]) == record["imageId"]


def test_upload_returns_410_after_deletion(member):
    receipt_id = create_id()
    member.delete_receipt(receipt_id)

    assert get_error(member.post_image(receipt_id, create_image())) == (410, "receipt_deleted")


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", create_image(image_format="PNG"), create_image(size=(800, 800))[:2000]],
    ids=["empty", "html", "png", "truncated"],
)
def test_upload_of_anything_but_a_complete_jpeg_returns_422(member, config, content):
    response = member.post_image(create_id(), content)

    assert get_error(response) == (422, "image_invalid")
    assert list(config.media_directory.iterdir()) == []


@pytest.mark.parametrize("form", [{}, {"image": "a text part"}])
def test_upload_without_a_file_part_returns_422(member, form):
    path = f"/receipts/{create_id()}/image"

    response = member.post(path, data=form, content_type="multipart/form-data")

    assert (response.status_code, list(response.json["errors"])) == (422, ["image"])


def test_upload_returns_503_when_the_media_store_refuses(member, media_store):
    media_store.save_image = Mock(side_effect=OSError)

    assert get_error(member.post_image(create_id(), create_image())) == (503, "media_unavailable")


def test_download_returns_404_for_an_unknown_receipt(member):
    assert get_error(member.get(f"/receipts/{create_id()}/image")) == (404, "receipt_not_found")


def test_download_returns_410_after_deletion(member):
    receipt_id = member.send_receipt()["id"]
    member.delete_receipt(receipt_id)

    assert get_error(member.get(f"/receipts/{receipt_id}/image")) == (410, "receipt_deleted")


def test_download_returns_503_when_the_file_is_missing(member, media_store):
    record = member.send_receipt()
    media_store.delete_image(record["imageId"])

    assert get_error(member.get(f"/receipts/{record['id']}/image")) == (503, "media_unavailable")
