"""Photo files, kept in one directory per uploader. These functions block."""

import os
from pathlib import Path
from typing import get_args
from uuid import UUID

from dutyline.config import get_settings
from dutyline.photos.schemas import PhotoSize


def get_photo_path(user_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
    return get_settings().media_directory / str(user_id) / f"{photo_id}.{size}.jpg"


def write_missing_files(user_id: UUID, photo_id: UUID, contents: dict[PhotoSize, bytes]) -> None:
    """Write each file atomically. A file that exists is kept, so a photo cannot be replaced."""
    for size, content in contents.items():
        path = get_photo_path(user_id, photo_id, size)
        if path.exists():
            continue
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_suffix(".tmp")
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)


def delete_files(user_id: UUID, photo_id: UUID) -> None:
    for size in get_args(PhotoSize):
        get_photo_path(user_id, photo_id, size).unlink(missing_ok=True)
