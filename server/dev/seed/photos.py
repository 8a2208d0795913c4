from datetime import datetime
from hashlib import sha256
from uuid import UUID

from aislemark.photos.files import get_photo_path, write_file_atomically
from aislemark.photos.images import measure_jpeg
from aislemark.photos.models import Photo, PhotoOwnerType, PhotoSource
from dev.seed.context import SEED_DIRECTORY, SeedContext


def add_photo(
    context: SeedContext,
    key: str,
    name: str,
    uploaded_by: UUID,
    owner_type: PhotoOwnerType,
    owner_id: UUID,
    taken_at: datetime,
) -> Photo:
    """Add a copy of dev/seed/photos/`name`.jpg that belongs to the record `owner_id`."""
    content = (SEED_DIRECTORY / "photos" / f"{name}.jpg").read_bytes()
    width, height = measure_jpeg(content)
    photo = context.add_record(
        Photo,
        key,
        uploaded_by=uploaded_by,
        owner_type=owner_type,
        owner_id=owner_id,
        width=width,
        height=height,
        byte_count=len(content),
        content_hash=sha256(content).hexdigest(),
        source=PhotoSource.CAMERA,
        taken_at=taken_at,
        received_at=taken_at,
    )
    write_file_atomically(get_photo_path(context.organisation_id, photo.id), content)
    return photo
