from unittest.mock import patch

import pytest

from reshipa.media_store import DirectoryMediaStore

IMAGE_ID = "0123456789abcdef"


@pytest.fixture
def media_store(tmp_path):
    return DirectoryMediaStore(tmp_path)


def test_another_store_on_the_directory_loads_the_image(media_store, tmp_path):
    media_store.save_image(IMAGE_ID, b"content")

    assert DirectoryMediaStore(tmp_path).load_image(IMAGE_ID) == b"content"


def test_failed_write_leaves_no_file(media_store, tmp_path):
    with (
        patch("pathlib.Path.replace", side_effect=OSError("disk full")),
        pytest.raises(OSError, match="full"),
    ):
        media_store.save_image(IMAGE_ID, b"content")

    assert list(tmp_path.rglob("*.*")) == []


def test_save_does_not_create_a_missing_root_directory(tmp_path):
    with pytest.raises(FileNotFoundError):
        DirectoryMediaStore(tmp_path / "unmounted").save_image(IMAGE_ID, b"content")


def test_unknown_image_can_be_deleted(media_store):
    media_store.delete_image(IMAGE_ID)

    assert media_store.load_image(IMAGE_ID) is None
