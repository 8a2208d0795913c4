from marshmallow import fields

from aislemark.notifications.models import NotificationKind, ReferenceType
from aislemark.sync.collection import RecordSchema


class NotificationSchema(RecordSchema):
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    ref_type = fields.Enum(ReferenceType, by_value=True, required=True)
    ref_id = fields.UUID(required=True)
    plan_date = fields.Date(required=True, allow_none=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    created_at = fields.DateTime(required=True)
    read_at = fields.DateTime(required=True, allow_none=True)
