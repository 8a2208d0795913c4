"""Payloads of the user outbox items."""

from marshmallow import fields

from aislemark.access.roles import Module, Role
from aislemark.schemas import BaseSchema, EmailAddress, Instant, Text


class UserInputSchema(BaseSchema):
    name = Text(required=True)
    email = EmailAddress(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    modules = fields.List(fields.Enum(Module, by_value=True), required=True)


class UserUpdateSchema(UserInputSchema):
    base_updated_at = Instant(required=True, allow_none=True)


class UserActivationSchema(BaseSchema):
    active = fields.Boolean(required=True)


class UserInvitationSchema(BaseSchema):
    """Empty: the item's `entityId` identifies the user."""
