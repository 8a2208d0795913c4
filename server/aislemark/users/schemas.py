from marshmallow import fields, validate

from aislemark.access.roles import Module, Role
from aislemark.schemas import BaseSchema
from aislemark.sync.collection import RecordSchema


class UserSchema(RecordSchema):
    name = fields.String(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    active = fields.Boolean(required=True)


class UserAccountSchema(UserSchema):
    email = fields.String(required=True)
    modules = fields.List(fields.String(validate=validate.OneOf(list(Module))), required=True)
    is_invited = fields.Boolean(required=True)


class UserSyncTimesSchema(BaseSchema):
    sync_times_by_user_id = fields.Dict(keys=fields.UUID(), values=fields.DateTime(), required=True)
