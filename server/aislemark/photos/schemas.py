from marshmallow import fields

from aislemark.multipart import UploadedFile
from aislemark.photos.models import PhotoSource
from aislemark.schemas import BaseSchema, Instant


class PhotoUploadSchema(BaseSchema):
    id = fields.UUID(required=True)
    source = fields.Enum(PhotoSource, by_value=True, required=True)
    taken_at = Instant(required=True)
    file = UploadedFile(required=True)


class UploadedPhotoSchema(BaseSchema):
    remote_key = fields.String(required=True)


class PhotoQuerySchema(BaseSchema):
    thumbnail = fields.Boolean(load_default=False)
