from marshmallow import fields

from aislemark.audits.schemas import AuditSummarySchema
from aislemark.schemas import BaseSchema


class OverviewSchema(BaseSchema):
    major_finding_count = fields.Integer(required=True)
    major_finding_audit_count = fields.Integer(required=True)
    rejected_audit_count = fields.Integer(required=True)
    oldest_rejected_audits = fields.List(fields.Nested(AuditSummarySchema), required=True)
