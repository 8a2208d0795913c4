from marshmallow import fields, validate

from aislemark.limits import MAX_PASSWORD_LENGTH
from aislemark.schemas import BaseSchema, EmailAddress
from aislemark.users.schemas import UserAccountSchema


class CredentialsSchema(BaseSchema):
    email = EmailAddress(required=True)
    password = fields.String(required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH))


class ProfileSchema(UserAccountSchema):
    organisation_id = fields.UUID(required=True)
    email_alerts_enabled = fields.Boolean(required=True)


class SignInSchema(BaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(ProfileSchema, required=True)
