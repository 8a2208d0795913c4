from enum import StrEnum, auto

from marshmallow import fields

from aislemark.schemas import BaseSchema
from aislemark.sync.collection import RecordSchema


class FlagKind(StrEnum):
    MOCK_LOCATION = auto()
    IMPOSSIBLE_TRAVEL = auto()
    CLOCK_SKEW = auto()
    SHORT_AUDIT = auto()
    GALLERY_PHOTO = auto()
    DUPLICATE_PHOTO = auto()


class EvidenceFlagSchema(BaseSchema):
    """The measured values of a flag. docs/evidence-flags.md lists the fields of each `kind`."""

    kind = fields.Enum(FlagKind, by_value=True, required=True)
    seconds = fields.Float()
    distance_m = fields.Float()
    photo_id = fields.UUID()
    other_store_id = fields.UUID()
    other_submitted_at = fields.DateTime()


class AuditEvidenceSchema(RecordSchema):
    """`id` is the audit's."""

    flags = fields.List(fields.Nested(EvidenceFlagSchema), required=True)
