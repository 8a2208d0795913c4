"""Flags about the photos of audits."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import aliased

from aislemark.audits.models import Audit
from aislemark.evidence.schemas import FlagKind
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.photos.models import Photo, PhotoOwnerType, PhotoSource

IdenticalPhoto = aliased(Photo)

# Unordered, so that the scan stops at the first match however often the image was used.
OTHER_AUDIT = (
    select(Audit.store_id, Audit.submitted_at)
    .join_from(IdenticalPhoto, Audit, Audit.id == IdenticalPhoto.owner_id)
    .where(
        IdenticalPhoto.content_hash == Photo.content_hash,
        IdenticalPhoto.organisation_id == Photo.organisation_id,
        IdenticalPhoto.owner_type == PhotoOwnerType.ANSWER,
        IdenticalPhoto.owner_id != Photo.owner_id,
    )
    .limit(1)
    .lateral()
)
SELECT_PHOTOS = select(Photo.id, Photo.owner_id, Photo.source, OTHER_AUDIT).outerjoin_from(
    Photo, OTHER_AUDIT, true()
)


def read_photo_flags(audit_ids: Sequence[UUID]) -> defaultdict[UUID, list[JsonObject]]:
    """Return the flags by audit ID, including those of photos that a resubmission replaced."""
    flags: defaultdict[UUID, list[JsonObject]] = defaultdict(list)
    # Clients choose IDs, so a ticket of any organisation can have the ID of an audit.
    is_audit_photo = Photo.owner_id.in_(audit_ids) & (Photo.owner_type == PhotoOwnerType.ANSWER)
    for row in db.session.execute(SELECT_PHOTOS.where(is_audit_photo)):
        if row.source == PhotoSource.GALLERY:
            flags[row.owner_id].append({"kind": FlagKind.GALLERY_PHOTO, "photoId": row.id})
        if row.store_id is not None:
            flags[row.owner_id].append(
                {
                    "kind": FlagKind.DUPLICATE_PHOTO,
                    "photoId": row.id,
                    "otherStoreId": row.store_id,
                    "otherSubmittedAt": row.submitted_at,
                }
            )
    return flags
