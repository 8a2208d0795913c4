from marshmallow import fields, validate

from aislemark.audit_history.schemas import ScopeFilterSchema
from aislemark.pagination import PageQuerySchema, PageSchema
from aislemark.schemas import BaseSchema
from aislemark.templates.models import Severity
from aislemark.tickets.models import TicketPriority

MAX_RANKING_OFFSET = 1_000_000


class RankingQuerySchema(ScopeFilterSchema):
    cursor = fields.Integer(load_default=0, validate=validate.Range(0, MAX_RANKING_OFFSET))
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class DueVisitQuerySchema(ScopeFilterSchema, PageQuerySchema):
    assignee_id = fields.UUID()
    is_done = fields.Boolean()


class DateRangeSchema(BaseSchema):
    date_from = fields.Date(required=True)
    date_to = fields.Date(required=True)


class AverageScoreSchema(BaseSchema):
    average_pct = fields.Float(required=True)
    audit_count = fields.Integer(required=True)


class TrendPointSchema(DateRangeSchema, AverageScoreSchema):
    pass


class ScoreTotalsSchema(BaseSchema):
    average_pct = fields.Float(required=True, allow_none=True)
    major_fails = fields.Integer(required=True)
    counted_count = fields.Integer(required=True)
    archived_count = fields.Integer(required=True)
    rejected_count = fields.Integer(required=True)
    not_applicable_count = fields.Integer(required=True)


class VisitTotalsSchema(BaseSchema):
    due_count = fields.Integer(required=True)
    done_count = fields.Integer(required=True)


class TicketBacklogSchema(BaseSchema):
    open_count = fields.Integer(required=True)
    in_progress_count = fields.Integer(required=True)
    unassigned_count = fields.Integer(required=True)
    overdue_count = fields.Integer(required=True)


class ResolutionTimeSchema(BaseSchema):
    # None is the row of all priorities.
    priority = fields.Enum(TicketPriority, by_value=True, required=True, allow_none=True)
    ticket_count = fields.Integer(required=True)
    median_seconds = fields.Float(required=True)


class InsightSummarySchema(BaseSchema):
    period = fields.Nested(DateRangeSchema, required=True)
    organisation_has_audits = fields.Boolean(required=True)
    scores = fields.Nested(ScoreTotalsSchema, required=True)
    trend = fields.List(fields.Nested(TrendPointSchema), required=True)
    visits = fields.Nested(VisitTotalsSchema, required=True)
    ticket_backlog = fields.Nested(TicketBacklogSchema, required=True)
    resolution_times = fields.List(fields.Nested(ResolutionTimeSchema), required=True)


class RankedItemSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class RankedStoreSchema(RankedItemSchema, AverageScoreSchema):
    code = fields.String(required=True)
    repeat_finding_count = fields.Integer(required=True)


class RankedCategorySchema(RankedItemSchema, AverageScoreSchema):
    template_name = fields.String(required=True)


class RankedQuestionSchema(BaseSchema):
    id = fields.UUID(required=True)
    text = fields.String(required=True)
    severity = fields.String(
        required=True, validate=validate.OneOf([item.value for item in Severity])
    )
    template_name = fields.String(required=True)
    fail_count = fields.Integer(required=True)
    audit_count = fields.Integer(required=True)
    fail_pct = fields.Float(required=True)


class RankedAuditorSchema(RankedItemSchema, VisitTotalsSchema):
    pass


class UnauditedStoreSchema(RankedItemSchema):
    code = fields.String(required=True)
    last_audited_at = fields.DateTime(required=True, allow_none=True)


class RankingPageSchema(PageSchema):
    total_count = fields.Integer(required=True)


class RankedStorePageSchema(RankingPageSchema):
    items = fields.List(fields.Nested(RankedStoreSchema), required=True)


class RankedCategoryPageSchema(RankingPageSchema):
    items = fields.List(fields.Nested(RankedCategorySchema), required=True)


class RankedQuestionPageSchema(RankingPageSchema):
    items = fields.List(fields.Nested(RankedQuestionSchema), required=True)


class RankedAuditorPageSchema(RankingPageSchema):
    items = fields.List(fields.Nested(RankedAuditorSchema), required=True)


class UnauditedStorePageSchema(RankingPageSchema):
    items = fields.List(fields.Nested(UnauditedStoreSchema), required=True)


class DueVisitSchema(BaseSchema):
    id = fields.UUID(required=True)
    date = fields.Date(required=True)
    starts_at = fields.DateTime(required=True)
    store_id = fields.UUID(required=True)
    assignee_id = fields.UUID(required=True)
    is_done = fields.Boolean(required=True)
    # A missed visit has an audit if that was submitted late.
    audit_id = fields.UUID(required=True, allow_none=True)


class DueVisitPageSchema(PageSchema):
    items = fields.List(fields.Nested(DueVisitSchema), required=True)
