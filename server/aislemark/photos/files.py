"""Photo files in `PHOTO_DIRECTORY`."""

import os
from pathlib import Path
from tempfile import NamedTemporaryFile
from uuid import UUID

from flask import current_app

TEMPORARY_FILE_SUFFIX = ".tmp"


def get_remote_key(organisation_id: UUID, photo_id: UUID) -> str:
    return f"{organisation_id}/{photo_id.hex[:2]}/{photo_id}.jpg"


def get_photo_directory() -> Path:
    return Path(current_app.config["PHOTO_DIRECTORY"]).absolute()


def get_photo_path(organisation_id: UUID, photo_id: UUID) -> Path:
    return get_photo_directory() / get_remote_key(organisation_id, photo_id)


def sync_directory(directory: Path) -> None:
    """Flush the entries of `directory`, which an fsync of one of its files does not cover."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory_durably(directory: Path) -> None:
    if not directory.is_dir():
        create_directory_durably(directory.parent)
        directory.mkdir(exist_ok=True)
        sync_directory(directory.parent)


def write_file_atomically(path: Path, content: bytes) -> None:
    """Replace `path` with `content`, and flush both the data and the name to disk."""
    create_directory_durably(path.parent)
    with NamedTemporaryFile(dir=path.parent, suffix=TEMPORARY_FILE_SUFFIX, delete=False) as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    os.replace(file.name, path)
    sync_directory(path.parent)
