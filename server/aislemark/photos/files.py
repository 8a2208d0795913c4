"""Photo files in `PHOTO_DIRECTORY`."""

import os
from pathlib import Path
from tempfile import NamedTemporaryFile
from uuid import UUID

from flask import current_app


def get_remote_key(organisation_id: UUID, photo_id: UUID) -> str:
    return f"{organisation_id}/{photo_id.hex[:2]}/{photo_id}.jpg"


def get_photo_path(organisation_id: UUID, photo_id: UUID) -> Path:
    photo_directory = Path(current_app.config["PHOTO_DIRECTORY"]).absolute()
    return photo_directory / get_remote_key(organisation_id, photo_id)


def write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with NamedTemporaryFile(dir=path.parent, suffix=".tmp", delete=False) as temporary_file:
        temporary_file.write(content)
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
    os.replace(temporary_file.name, path)
