"""Deletes unattached photos, files without a row, and abandoned temporary files."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from celery import shared_task
from sqlalchemy import ARRAY, Uuid, any_, delete, func, literal, select, text

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.organisations.models import Organisation
from aislemark.photos.files import TEMPORARY_FILE_SUFFIX, get_photo_directory
from aislemark.photos.models import Photo

ORPHAN_RETENTION = timedelta(days=30)
TEMPORARY_FILE_RETENTION = timedelta(days=1)
# Uploads queue behind a waiting table lock. After a timeout, the next run deletes the files.
TABLE_LOCK_TIMEOUT = "3s"
PHOTO_FILE_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12)) + ".jpg"


@shared_task
def delete_orphaned_photos() -> None:
    delete_unattached_rows()
    # Only this database's organisations are scanned, so an empty database deletes no file.
    for organisation_id in db.session.scalars(select(Organisation.id)).all():
        for directory in get_photo_directory().glob(f"{organisation_id}/??"):
            delete_temporary_files(directory)
            delete_files_without_rows(directory)


def delete_unattached_rows() -> None:
    # A locked row is being attached or uploaded again.
    orphan_ids = (
        select(Photo.id)
        .where(Photo.owner_id.is_(None), Photo.received_at < get_current_time() - ORPHAN_RETENTION)
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(Photo).where(Photo.id.in_(orphan_ids)))
    db.session.commit()


def delete_temporary_files(directory: Path) -> None:
    paths = directory.glob(f"*{TEMPORARY_FILE_SUFFIX}")
    for path in filter_expired_files(paths, TEMPORARY_FILE_RETENTION):
        path.unlink(missing_ok=True)


def delete_files_without_rows(directory: Path) -> None:
    paths = filter_files_without_rows(directory.glob(PHOTO_FILE_GLOB))
    if expired_paths := filter_expired_files(paths, ORPHAN_RETENTION):
        # An upload writes its file between its INSERT and its commit. The table lock waits for
        # those in progress and delays new ones, so the second check cannot miss a row.
        db.session.execute(select(func.set_config("lock_timeout", TABLE_LOCK_TIMEOUT, True)))
        db.session.execute(text("LOCK TABLE photos IN SHARE MODE"))
        for path in filter_files_without_rows(expired_paths):
            path.unlink(missing_ok=True)
    db.session.commit()


def filter_files_without_rows(paths: Iterable[Path]) -> list[Path]:
    paths_by_id = {UUID(path.stem): path for path in paths}
    # One array parameter, because IN is limited to 65,535 values.
    is_listed = Photo.id == any_(literal(list(paths_by_id), ARRAY(Uuid)))
    stored_ids = set(db.session.scalars(select(Photo.id).where(is_listed)))
    return [path for photo_id, path in paths_by_id.items() if photo_id not in stored_ids]


def filter_expired_files(paths: Iterable[Path], retention: timedelta) -> list[Path]:
    cutoff_timestamp = (get_current_time() - retention).timestamp()
    expired_paths = []
    for path in paths:
        # An upload can rename its temporary file after the directory was listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_timestamp:
                expired_paths.append(path)
    return expired_paths
