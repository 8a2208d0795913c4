from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from aislemark.audit_history.filters import Inclusion
from aislemark.audit_history.periods import PeriodPreset
from aislemark.audits.models import AuditStatus
from aislemark.audits.schemas import AuditSummarySchema, CategoryScoreSchema
from aislemark.pagination import PageQuerySchema, PageSchema
from aislemark.schemas import BaseSchema, CalendarDate, Text


class ScopeFilterSchema(BaseSchema):
    """The filters that the history, Insights and exports share."""

    period = fields.Enum(PeriodPreset, by_value=True)
    date_from = CalendarDate()
    date_to = CalendarDate()
    region = Text()
    template_family_id = fields.UUID()

    @validates_schema
    def validate_period(self, filters: dict[str, Any], **_kwargs: Any) -> None:
        if ("date_from" in filters) != ("date_to" in filters):
            raise ValidationError("dateFrom and dateTo require each other.", "dateFrom")
        if "date_from" not in filters:
            return
        if "period" in filters:
            raise ValidationError("Must be absent when dateFrom is present.", "period")
        if filters["date_to"] < filters["date_from"]:
            raise ValidationError("Must not be before dateFrom.", "dateTo")


class AuditFilterSchema(ScopeFilterSchema):
    search = Text(min_length=0)
    store_id = fields.UUID()
    auditor_id = fields.UUID()
    status = fields.Enum(AuditStatus, by_value=True)
    inclusion = fields.Enum(Inclusion, by_value=True)
    failed_question_id = fields.UUID()
    category_id = fields.UUID()
    has_major_fails = fields.Boolean()


class AuditHistoryQuerySchema(AuditFilterSchema, PageQuerySchema):
    pass


class AuditHistoryItemSchema(AuditSummarySchema):
    category_scores = fields.List(fields.Nested(CategoryScoreSchema), required=True)


class AuditHistoryPageSchema(PageSchema):
    items = fields.List(fields.Nested(AuditHistoryItemSchema), required=True)
