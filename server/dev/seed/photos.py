from datetime import datetime
from functools import cache
from hashlib import sha256
from io import BytesIO
from random import Random
from uuid import UUID

from PIL import Image, ImageOps

from aislemark.photos.files import get_photo_path
from aislemark.photos.models import Photo, PhotoOwnerType, PhotoSource
from dev.seed.context import SEED_DIRECTORY, SeedContext

WIDTH_PX, HEIGHT_PX = 800, 600
# Fractions cropped from each edge, so that photos of one subject differ visibly.
CROP_FRACTIONS = (0, 0.05, 0.1)
JPEG_COMMENT_MARKER = b"\xff\xfe"
JPEG_END_MARKER = b"\xff\xd9"


@cache
def crop_sample(name: str, crop_fraction: float) -> bytes:
    output = BytesIO()
    with Image.open(SEED_DIRECTORY / "photos" / f"{name}.jpg") as image:
        cropped_image = ImageOps.fit(image, (WIDTH_PX, HEIGHT_PX), bleed=crop_fraction)
    cropped_image.save(output, "JPEG", quality=60, optimize=True)
    return output.getvalue()


def build_photo_content(name: str, content_key: str) -> bytes:
    """Return a JPEG whose hash is unique to `content_key`, without encoding an image for each."""
    jpeg = crop_sample(name, Random(content_key).choice(CROP_FRACTIONS))
    comment = content_key.encode()
    segment = JPEG_COMMENT_MARKER + (len(comment) + 2).to_bytes(2) + comment
    return jpeg.removesuffix(JPEG_END_MARKER) + segment + JPEG_END_MARKER


def create_photo(
    context: SeedContext,
    key: str,
    name: str,
    uploaded_by: UUID,
    owner_type: PhotoOwnerType,
    owner_id: UUID,
    taken_at: datetime,
    content_key: str | None = None,
) -> Photo:
    """Write a variant of dev/seed/photos/`name`.jpg, and return its unsaved row.

    Photos are identical only if they have the same `name` and `content_key`.
    """
    content = build_photo_content(name, content_key or key)
    photo = context.build_record(
        Photo,
        key,
        uploaded_by=uploaded_by,
        owner_type=owner_type,
        owner_id=owner_id,
        width=WIDTH_PX,
        height=HEIGHT_PX,
        byte_count=len(content),
        content_hash=sha256(content).hexdigest(),
        source=PhotoSource.CAMERA,
        taken_at=taken_at,
        received_at=taken_at,
    )
    # `write_file_atomically` would call fsync for each of about 1,000 files.
    path = get_photo_path(context.organisation_id, photo.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    return photo
