"""Storage of image files."""

import os
import uuid
from pathlib import Path
from typing import Protocol


class MediaStore(Protocol):
    """Immutable image content by id. Every method raises OSError if the store is unavailable."""

    def save_image(self, image_id: str, content: bytes) -> None:
        """Store `content` durably before returning."""

    def load_image(self, image_id: str) -> bytes | None:
        """Return the content, or None if `image_id` is not stored."""

    def has_image(self, image_id: str) -> bool: ...

    def delete_image(self, image_id: str) -> None:
        """Remove the content. An unknown `image_id` is not an error."""


class DirectoryMediaStore:
    """A media store in a directory that several processes and hosts can share."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_image(self, image_id: str, content: bytes) -> None:
        path = self._get_path(image_id)
        if not path.parent.is_dir():
            path.parent.mkdir(exist_ok=True)
            sync_directory(self._root_directory)

        # The rename is atomic, so a crash or a concurrent reader never sees partial content.
        temporary_path = path.with_suffix(f".{uuid.uuid4().hex}.tmp")
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        sync_directory(path.parent)

    def load_image(self, image_id: str) -> bytes | None:
        try:
            return self._get_path(image_id).read_bytes()
        except FileNotFoundError:
            return None

    def has_image(self, image_id: str) -> bool:
        return self._get_path(image_id).is_file()

    def delete_image(self, image_id: str) -> None:
        # The pattern also matches the temporary file of a process that was killed while saving.
        for path in self._get_path(image_id).parent.glob(f"{image_id}.*"):
            path.unlink(missing_ok=True)

    def _get_path(self, image_id: str) -> Path:
        return self._root_directory / image_id[:3] / f"{image_id}.jpg"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
