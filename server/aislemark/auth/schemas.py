from typing import Any

from marshmallow import fields, validate

from aislemark.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from aislemark.schemas import BaseSchema, EmailAddress, Text
from aislemark.users.schemas import UserAccountSchema


class CredentialsSchema(BaseSchema):
    email = EmailAddress(required=True)
    password = fields.String(required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH))


class NewPassword(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        length_validator = validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
        super().__init__(validate=length_validator, **kwargs)


class CodeRequestSchema(BaseSchema):
    email = EmailAddress(required=True)


class PasswordResetSchema(CodeRequestSchema):
    code = Text(required=True)
    new_password = NewPassword(required=True)


class PasswordChangeSchema(BaseSchema):
    current_password = fields.String(
        required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH)
    )
    new_password = NewPassword(required=True)


class ProfileSchema(UserAccountSchema):
    organisation_id = fields.UUID(required=True)
    email_alerts_enabled = fields.Boolean(required=True)


class SignInSchema(BaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(ProfileSchema, required=True)
