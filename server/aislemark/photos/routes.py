from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import AUTHENTICATED, require_policy
from aislemark.errors import NOT_FOUND, ApiError
from aislemark.extensions import db
from aislemark.multipart import describe_multipart_body, load_multipart_body
from aislemark.photos.files import get_photo_path, get_remote_key
from aislemark.photos.images import create_thumbnail
from aislemark.photos.schemas import PhotoQuerySchema, PhotoUploadSchema, UploadedPhotoSchema
from aislemark.photos.service import load_readable_photo, store_photo

blueprint = Blueprint("photos", __name__)

UPLOAD_SCHEMA = PhotoUploadSchema()


# No module is required, so a role change cannot block photos taken offline.
@blueprint.post("/photos")
@require_policy(AUTHENTICATED)
@blueprint.doc(requestBody=describe_multipart_body(UPLOAD_SCHEMA))
@blueprint.response(200, UploadedPhotoSchema)
def upload_photo() -> dict[str, str]:
    """Store a JPEG. The request is idempotent by `id`; the part's file name is ignored."""
    actor = get_actor()
    body = load_multipart_body(UPLOAD_SCHEMA)
    store_photo(actor, body["id"], body["file"].read(), body["source"], body["taken_at"])
    db.session.commit()
    return {"remote_key": get_remote_key(actor.organisation_id, body["id"])}


@blueprint.get("/photos/<uuid:photo_id>")
@require_policy(AUTHENTICATED)
@blueprint.arguments(PhotoQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_photo(photo_id: UUID, thumbnail: bool) -> Response:
    """Return a photo, or its thumbnail, to a user who may read the record that owns it."""
    photo = load_readable_photo(get_actor(), photo_id)
    path = get_photo_path(photo.organisation_id, photo.id)
    if not path.exists():
        raise ApiError(NOT_FOUND, f"Photo {photo_id} has no file in PHOTO_DIRECTORY.")
    response = send_file(create_thumbnail(path) if thumbnail else path, mimetype="image/jpeg")
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    response.vary.add("Authorization")
    return response
