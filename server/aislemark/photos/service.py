"""Stores photos, attaches them to records and authorises their download."""

from collections.abc import Collection
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert

from aislemark import errors
from aislemark.access.actor import Actor
from aislemark.access.roles import Module
from aislemark.audits.access import build_read_condition
from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.errors import ApiError
from aislemark.extensions import db
from aislemark.limits import MAX_PHOTO_UPLOAD_BYTES
from aislemark.photos.files import get_photo_path, write_file_atomically
from aislemark.photos.images import measure_jpeg
from aislemark.photos.models import Photo, PhotoOwnerType, PhotoSource
from aislemark.records import load_record

# The update locks the row against the clean-up of unattached photos, and restarts its retention.
UPSERT_PHOTO = (
    insert(Photo)
    .on_conflict_do_update(
        index_elements=[Photo.id],
        set_={"received_at": insert(Photo).excluded.received_at},
        where=Photo.uploaded_by == insert(Photo).excluded.uploaded_by,
    )
    .returning(Photo.content_hash)
)


def store_photo(
    actor: Actor, photo_id: UUID, content: bytes, source: PhotoSource, taken_at: datetime
) -> None:
    """Store `content` as `photo_id`. A repeated upload can restore the file but not change it."""
    if len(content) > MAX_PHOTO_UPLOAD_BYTES:
        raise ApiError(errors.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_PHOTO_UPLOAD_BYTES} bytes.")
    width, height = measure_jpeg(content)
    values = {
        "id": photo_id,
        "organisation_id": actor.organisation_id,
        "uploaded_by": actor.id,
        "width": width,
        "height": height,
        "byte_count": len(content),
        "content_hash": sha256(content).hexdigest(),
        "source": source,
        "taken_at": taken_at,
        "received_at": get_current_time(),
    }
    stored_hash = db.session.connection().execute(UPSERT_PHOTO, values).scalar()
    if stored_hash is None:
        raise ApiError(errors.ALREADY_EXISTS, f"Photo {photo_id} belongs to another user.")
    path = get_photo_path(actor.organisation_id, photo_id)
    if stored_hash == values["content_hash"]:
        # The file is written before the commit, so a committed row always has its file.
        write_file_atomically(path, content)
    elif not path.exists():
        raise ApiError(errors.ALREADY_EXISTS, f"Photo {photo_id} was stored with other content.")


def attach_photos(
    actor: Actor, photo_ids: Collection[UUID], owner_type: PhotoOwnerType, owner_id: UUID
) -> None:
    """Make `owner_id` the owner of `photo_ids`, all of which the actor must have uploaded."""
    if not photo_ids:
        return
    is_actor_photo = Photo.id.in_(photo_ids) & (Photo.uploaded_by == actor.id)
    statement = select(Photo.id, Photo.owner_type, Photo.owner_id).where(is_actor_photo)
    # An unattached photo whose file was lost counts as unknown, so the phone uploads its copy.
    owners = {
        row.id: (row.owner_type, row.owner_id)
        for row in db.session.execute(statement.with_for_update())
        if row.owner_id or get_photo_path(actor.organisation_id, row.id).exists()
    }
    unknown_ids = [photo_id for photo_id in photo_ids if photo_id not in owners]
    if unknown_ids:
        raise ApiError(
            errors.UNKNOWN_PHOTO,
            "The user has not uploaded the photos in details.photoIds.",
            details={"photoIds": unknown_ids},
        )
    if set(owners.values()) - {(None, None), (owner_type, owner_id)}:
        raise ApiError(errors.PHOTO_ALREADY_ATTACHED, "photoIds has a photo of another record.")
    db.session.execute(
        update(Photo).where(is_actor_photo).values(owner_type=owner_type, owner_id=owner_id)
    )


def can_read_photo(actor: Actor, photo: Photo) -> bool:
    if photo.uploaded_by == actor.id:
        return True
    if photo.owner_type == PhotoOwnerType.ANSWER:
        is_readable = exists().where(Audit.id == photo.owner_id, build_read_condition(actor))
        return bool(db.session.scalar(select(is_readable)))
    return photo.owner_type == PhotoOwnerType.TICKET and actor.has_module(Module.TICKETS)


def load_readable_photo(actor: Actor, photo_id: UUID) -> Photo:
    photo = load_record(Photo, photo_id, actor.organisation_id)
    if not can_read_photo(actor, photo):
        raise ApiError(errors.FORBIDDEN, f"The user cannot read the owner of photo {photo_id}.")
    return photo
