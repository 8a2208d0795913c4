from marshmallow import fields

from aislemark.sync.collection import RecordSchema
from aislemark.visits.models import VisitStatus


class BeatPlanSchema(RecordSchema):
    assignee_id = fields.UUID(required=True)
    date = fields.Date(required=True)
    created_by = fields.UUID(required=True)


class VisitSchema(RecordSchema):
    beat_plan_id = fields.UUID(required=True)
    assignee_id = fields.UUID(required=True)
    date = fields.Date(required=True)
    store_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    order = fields.Integer(required=True)
    status = fields.Enum(VisitStatus, by_value=True, required=True)
    starts_at = fields.DateTime(required=True)
    ends_at = fields.DateTime(required=True)


class CheckInSchema(RecordSchema):
    visit_id = fields.UUID(required=True)
    visit_date = fields.Date(required=True)
    store_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    accuracy_m = fields.Float(required=True)
    store_radius_m = fields.Integer(required=True)
    distance_m = fields.Float(required=True)
    passed = fields.Boolean(required=True)
    at = fields.DateTime(required=True)
    received_at = fields.DateTime(required=True)
