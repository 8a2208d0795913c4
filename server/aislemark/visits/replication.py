from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, and_, bindparam
from sqlalchemy.orm import InstrumentedAttribute

from aislemark.access.actor import Permissions
from aislemark.access.roles import Module
from aislemark.clock import get_current_time
from aislemark.limits import PLAN_RETENTION_DAY_COUNT
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import ACTOR_ID, Scope
from aislemark.visits.models import BeatPlan, CheckIn, Visit
from aislemark.visits.schemas import BeatPlanSchema, CheckInSchema, VisitSchema

# One more day, because a store's calendar date can be behind the UTC date.
PLAN_RETENTION = timedelta(days=PLAN_RETENTION_DAY_COUNT + 1)
FIRST_RETAINED_DATE = bindparam(
    None, callable_=lambda: (get_current_time() - PLAN_RETENTION).date(), type_=Date()
)


def build_plan_scope(
    permissions: Permissions,
    owner_column: InstrumentedAttribute[UUID],
    date_column: InstrumentedAttribute[date],
) -> Scope:
    is_recent = date_column >= FIRST_RETAINED_DATE
    if permissions.has_module(Module.BEAT_PLANS):
        return is_recent
    return (
        and_(is_recent, owner_column == ACTOR_ID) if permissions.has_module(Module.VISITS) else None
    )


def build_visit_scope(permissions: Permissions) -> Scope:
    scope = build_plan_scope(permissions, Visit.assignee_id, Visit.date)
    return None if scope is None else and_(scope, Visit.cancelled_at.is_(None))


BEAT_PLANS = Collection(
    "beatPlans",
    BeatPlan,
    BeatPlanSchema,
    lambda permissions: build_plan_scope(permissions, BeatPlan.assignee_id, BeatPlan.date),
)
VISITS = Collection("visits", Visit, VisitSchema, build_visit_scope)
CHECK_INS = Collection(
    "checkIns",
    CheckIn,
    CheckInSchema,
    lambda permissions: build_plan_scope(permissions, CheckIn.user_id, CheckIn.visit_date),
)
