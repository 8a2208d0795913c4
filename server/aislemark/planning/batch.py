"""Changes any number of plans in memory, so that one flush writes them in a few statements."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import exists, select

from aislemark.audits.models import Audit
from aislemark.errors import PLAN_VISIT_LIMIT, ApiError
from aislemark.extensions import db
from aislemark.limits import MAX_PLAN_VISIT_COUNT
from aislemark.outbox.handler import OutboxContext
from aislemark.planning.ids import derive_plan_id, derive_visit_id
from aislemark.planning.references import VisitReferences, VisitRequest
from aislemark.sync.conflicts import mark_record_edited
from aislemark.templates.models import Template
from aislemark.time_zones import calculate_day_bounds
from aislemark.users.models import User
from aislemark.visits.models import BeatPlan, Visit, VisitStatus

# The assignee's ID and the date.
PlanKey = tuple[UUID, date]
# The store's ID and the template's family ID. A plan has at most one visit per key.
VisitKey = tuple[UUID, UUID]


@dataclass
class PlanChange:
    """A plan, its uncancelled visits in order, and what the batch did to them."""

    plan: BeatPlan
    visits: list[Visit] = field(default_factory=list)
    added_count: int = 0
    cancelled_count: int = 0
    is_reordered: bool = False

    @property
    def is_changed(self) -> bool:
        return self.added_count > 0 or self.cancelled_count > 0 or self.is_reordered


class PlanBatch:
    """The plans of `plan_keys`. A key without a stored plan gets one with its first visit."""

    def __init__(self, context: OutboxContext, plan_keys: Iterable[PlanKey]) -> None:
        self.context = context
        self.changes = self._load_plans(set(plan_keys))
        self.visit_keys_by_id: dict[UUID, VisitKey] = {}
        self.started_visit_ids: set[UUID] = set()
        self._load_visits()

    def _load_plans(self, plan_keys: set[PlanKey]) -> dict[PlanKey, PlanChange]:
        actor = self.context.actor
        statement = select(BeatPlan).where(
            BeatPlan.organisation_id == actor.organisation_id,
            BeatPlan.assignee_id.in_({assignee_id for assignee_id, _ in plan_keys}),
            BeatPlan.date.in_({day for _, day in plan_keys}),
        )
        plans = {(plan.assignee_id, plan.date): plan for plan in db.session.scalars(statement)}
        for assignee_id, day in plan_keys - plans.keys():
            plans[assignee_id, day] = BeatPlan(
                id=derive_plan_id(assignee_id, day),
                organisation_id=actor.organisation_id,
                assignee_id=assignee_id,
                date=day,
                created_by=actor.id,
            )
        return {key: PlanChange(plans[key]) for key in plan_keys}

    def _load_visits(self) -> None:
        plan_ids = [change.plan.id for change in self.changes.values()]
        statement = (
            select(
                Visit, Template.family_id, User.active, exists().where(Audit.visit_id == Visit.id)
            )
            .join(Template, Template.id == Visit.template_id)
            .join(User, User.id == Visit.assignee_id)
            .where(
                Visit.organisation_id == self.context.actor.organisation_id,
                Visit.beat_plan_id.in_(plan_ids),
                Visit.cancelled_at.is_(None),
            )
            .order_by(Visit.order)
        )
        now = self.context.write.time
        for visit, family_id, is_assignee_active, has_audit in db.session.execute(statement):
            self.changes[visit.assignee_id, visit.date].visits.append(visit)
            self.visit_keys_by_id[visit.id] = (visit.store_id, family_id)
            # A deactivated assignee cannot finish the visit.
            is_in_progress = (
                is_assignee_active
                and visit.status == VisitStatus.CHECKED_IN
                and now < visit.ends_at
            )
            # A late audit leaves its visit missed, so the status alone does not show it.
            if has_audit or is_in_progress:
                self.started_visit_ids.add(visit.id)

    def cancel_visits(self, visits: Iterable[Visit]) -> list[Visit]:
        """Cancel and return those of `visits` that are neither in progress nor audited."""
        cancelled_visits = [visit for visit in visits if visit.id not in self.started_visit_ids]
        for visit in cancelled_visits:
            visit.cancelled_at = self.context.write.time
            change = self.changes[visit.assignee_id, visit.date]
            change.visits.remove(visit)
            change.cancelled_count += 1
        return cancelled_visits

    def append_visits(self, batch_id: UUID, requests: Sequence[VisitRequest]) -> list[Visit]:
        """Return a visit per request: the plan's visit with the same key, or an appended one."""
        references = VisitReferences(self.context.actor.organisation_id, requests)
        visits_by_key = {
            (visit.beat_plan_id, self.visit_keys_by_id[visit.id]): visit
            for change in self.changes.values()
            for visit in change.visits
        }
        visits = []
        for request in requests:
            change = self.changes[request.assignee_id, request.date]
            key = (request.store_id, references.templates[request.template_id].family_id)
            if (change.plan.id, key) not in visits_by_key:
                references.check_request(request)
                visit = build_visit(batch_id, change.plan, request, references)
                visits_by_key[change.plan.id, key] = visit
                self.visit_keys_by_id[visit.id] = key
                change.visits.append(visit)
                change.added_count += 1
            visits.append(visits_by_key[change.plan.id, key])
        return visits

    def reorder_visits(self, plan_key: PlanKey, leading_visits: Sequence[Visit]) -> None:
        """Put `leading_visits` first. The plan's other visits follow in their current order."""
        change = self.changes[plan_key]
        visits = list(dict.fromkeys([*leading_visits, *change.visits]))
        change.is_reordered = visits != change.visits
        change.visits = visits

    def save_changes(self) -> list[PlanChange]:
        """Flush and return the changed plans; raise `plan_visit_limit` if one is too large."""
        changes = [change for change in self.changes.values() if change.is_changed]
        for change in changes:
            if len(change.visits) > MAX_PLAN_VISIT_COUNT:
                raise ApiError(
                    PLAN_VISIT_LIMIT,
                    f"The plan for {change.plan.date} would have {len(change.visits)} visits; "
                    f"the limit is {MAX_PLAN_VISIT_COUNT}.",
                )
            mark_record_edited(self.context, change.plan)
            db.session.add(change.plan)
        # The models declare no relationship, so the flush would not order plans before visits.
        db.session.flush()
        for change in changes:
            for order, visit in enumerate(change.visits):
                # Assigning an equal value would still give the row a new revision.
                if visit.order != order:
                    visit.order = order
            db.session.add_all(change.visits)
        db.session.flush()
        return changes


def build_visit(
    batch_id: UUID, plan: BeatPlan, request: VisitRequest, references: VisitReferences
) -> Visit:
    starts_at, ends_at = calculate_day_bounds(plan.date, references.get_time_zone(request.store_id))
    return Visit(
        id=derive_visit_id(batch_id, plan.id, request.store_id, request.template_id),
        organisation_id=plan.organisation_id,
        beat_plan_id=plan.id,
        starts_at=starts_at,
        ends_at=ends_at,
        **request._asdict(),
    )
