"""The base schema and the fields that features share."""

from datetime import UTC, date, datetime
from typing import Any

from marshmallow import Schema, fields, validate

from aislemark.limits import MAX_ATTACHED_PHOTO_COUNT, MAX_NAME_LENGTH

MAX_EMAIL_LENGTH = 254
# Wide enough for any wrong device clock, and narrow enough that date arithmetic cannot overflow.
MIN_YEAR = 1900
MAX_YEAR = 9000
# What JavaScript's `trim` removes. `str.strip` keeps U+FEFF and removes U+001C-U+001F and U+0085.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def normalise_email(email: str) -> str:
    return email.strip(WHITESPACE).lower()


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """Gives every field a camelCase JSON key."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class Text(fields.String):
    """A trimmed string without NUL, which PostgreSQL cannot store. Lengths count code points."""

    def __init__(
        self, *, min_length: int = 1, max_length: int = MAX_NAME_LENGTH, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min=min_length, max=max_length))
        self.validators.append(validate.Regexp(r"^[^\x00]*$", error="Must not contain NUL."))

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).strip(WHITESPACE)


class EmailAddress(Text):
    """An e-mail address in its stored form: trimmed and lower-case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=MAX_EMAIL_LENGTH,
            validate=validate.Email(),
            metadata={"format": "email"},
            **kwargs,
        )

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return normalise_email(super()._deserialize(*args, **kwargs))


class Instant(fields.AwareDateTime):
    """Loaded in UTC, because Python accepts offsets that JavaScript cannot parse."""

    def __init__(self, **kwargs: Any) -> None:
        bounds = [datetime(year, 1, 1, tzinfo=UTC) for year in (MIN_YEAR, MAX_YEAR)]
        super().__init__(validate=validate.Range(*bounds), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        try:
            return super()._deserialize(*args, **kwargs).astimezone(UTC)
        except OverflowError as error:
            raise self.make_error("invalid", obj_type=self.OBJ_TYPE) from error


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        bounds = [date(year, 1, 1) for year in (MIN_YEAR, MAX_YEAR)]
        super().__init__(validate=validate.Range(*bounds), **kwargs)


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-90, 90), **kwargs)


class Longitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-180, 180), **kwargs)


class PhotoIds(fields.List[Any]):
    def __init__(self, **kwargs: Any) -> None:
        length_validator = validate.Length(max=MAX_ATTACHED_PHOTO_COUNT)
        super().__init__(fields.UUID(), validate=length_validator, **kwargs)


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    details = fields.Dict()
