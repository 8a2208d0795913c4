from marshmallow import fields, validate

from aislemark.access.roles import Module, Role
from aislemark.schemas import BaseSchema, EmailAddress, Instant, Text
from aislemark.sync.collection import RecordSchema


class UserSchema(RecordSchema):
    name = fields.String(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    active = fields.Boolean(required=True)


class UserAccountSchema(UserSchema):
    email = fields.String(required=True)
    modules = fields.List(fields.String(validate=validate.OneOf(list(Module))), required=True)
    is_invited = fields.Boolean(required=True)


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


class UserSyncTimesSchema(BaseSchema):
    sync_times_by_user_id = fields.Dict(keys=fields.UUID(), values=fields.DateTime(), required=True)
