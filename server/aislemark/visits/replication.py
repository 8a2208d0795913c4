from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.orm import InstrumentedAttribute

from aislemark.access.actor import Actor
from aislemark.access.roles import Module
from aislemark.clock import get_current_time
from aislemark.sync.collection import Collection, Scope
from aislemark.visits.models import BeatPlan, CheckIn, Visit
from aislemark.visits.schemas import BeatPlanSchema, CheckInSchema, VisitSchema

# Seven days, plus one because a store's calendar date can be behind the UTC date.
PLAN_RETENTION = timedelta(days=8)


def build_plan_scope(
    actor: Actor,
    owner_column: InstrumentedAttribute[UUID],
    date_column: InstrumentedAttribute[date],
) -> Scope:
    is_recent = date_column >= (get_current_time() - PLAN_RETENTION).date()
    if actor.has_module(Module.BEAT_PLANS):
        return is_recent
    return and_(is_recent, owner_column == actor.id) if actor.has_module(Module.VISITS) else None


def build_visit_scope(actor: Actor) -> Scope:
    scope = build_plan_scope(actor, Visit.assignee_id, Visit.date)
    return None if scope is None else and_(scope, Visit.cancelled_at.is_(None))


BEAT_PLANS = Collection(
    "beatPlans",
    BeatPlan,
    BeatPlanSchema,
    lambda actor: build_plan_scope(actor, BeatPlan.assignee_id, BeatPlan.date),
)
VISITS = Collection("visits", Visit, VisitSchema, build_visit_scope)
CHECK_INS = Collection(
    "checkIns",
    CheckIn,
    CheckInSchema,
    lambda actor: build_plan_scope(actor, CheckIn.user_id, CheckIn.visit_date),
)
