from marshmallow import fields

from aislemark.notifications.models import NotificationKind, ReferenceType
from aislemark.notifications.payloads import AlertPreferencesInputSchema
from aislemark.pagination import PageSchema
from aislemark.schemas import BaseSchema, Text
from aislemark.sync.collection import RecordSchema


class NotificationSchema(RecordSchema):
    user_id = fields.UUID(required=True)
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    ref_type = fields.Enum(ReferenceType, by_value=True, required=True)
    ref_id = fields.UUID(required=True)
    plan_date = fields.Date(required=True, allow_none=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    created_at = fields.DateTime(required=True)
    read_at = fields.DateTime(required=True, allow_none=True)


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)


class AlertPreferencesSchema(AlertPreferencesInputSchema, RecordSchema):
    """`id` is the user's ID."""


class PushTokenSchema(BaseSchema):
    push_token = Text(required=True)
