"""Payloads of the notification outbox items."""

from marshmallow import fields

from aislemark.schemas import BaseSchema


class NotificationReadSchema(BaseSchema):
    # "Mark all read" names the newest notification on the phone, so later ones stay unread.
    includes_earlier = fields.Boolean(required=True)


class AlertPreferencesInputSchema(BaseSchema):
    email_alerts_enabled = fields.Boolean(required=True)
