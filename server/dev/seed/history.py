"""Adds check-ins, audits and reviews to the seeded visits, up to the current time."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select

from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.stores.models import Store
from aislemark.visits.models import CheckIn, Visit, VisitStatus
from dev.seed.audits import VisitRecordBuilder
from dev.seed.context import SeedContext, derive_id, insert_records, read_seed_file
from dev.seed.outcomes import OutcomeGenerator
from dev.seed.plans import is_seeded_visit


def list_unstarted_visits(
    context: SeedContext, assignee_ids: Sequence[UUID], statuses: Sequence[VisitStatus]
) -> list[Visit]:
    """Return the seeded visits with no check-in, except today's of auditor@example.com."""
    today = context.today
    statement = select(Visit).where(
        Visit.assignee_id.in_(assignee_ids),
        Visit.date.between(today - timedelta(days=context.history_day_count), today),
        or_(Visit.date < today, Visit.assignee_id != context.get_user("auditor").id),
        Visit.status.in_(statuses),
        Visit.cancelled_at.is_(None),
        ~exists().where(CheckIn.visit_id == Visit.id),
    )
    return [visit for visit in db.session.scalars(statement) if is_seeded_visit(context, visit)]


def assign_scenario(
    context: SeedContext, visits: Sequence[Visit], scenario: JsonObject
) -> UUID | None:
    """Move the scenario's visit to its store and return the visit's ID, if `visits` has it."""
    assignee_id = context.get_user(scenario["by"]).id
    day = context.today + timedelta(days=scenario["dayOffset"])
    store_id = derive_id(context.id_namespace, Store, scenario["store"])
    plan_visits = [item for item in visits if (item.assignee_id, item.date) == (assignee_id, day)]
    scenario_visit = next((item for item in plan_visits if item.order == scenario["order"]), None)
    if scenario_visit is None:
        return None
    # Swapping keeps the stores of a plan distinct.
    for visit in plan_visits:
        if visit.store_id == store_id:
            visit.store_id = scenario_visit.store_id
    scenario_visit.store_id = store_id
    return scenario_visit.id


def seed_history(context: SeedContext) -> None:
    """Only the first run applies the scenarios, so later runs do not refill the QC queue."""
    now = get_current_time()
    seed_data = read_seed_file("audits")
    generator = OutcomeGenerator(context, seed_data, now)
    has_audits = db.session.scalar(
        select(exists().where(Audit.organisation_id == context.organisation_id))
    )
    # Before the first run, the periodic task may have marked every past visit as missed.
    statuses = [VisitStatus.PLANNED] if has_audits else [VisitStatus.PLANNED, VisitStatus.MISSED]
    visits = list_unstarted_visits(context, list(generator.auditor_profiles), statuses)
    scenarios = [] if has_audits else seed_data["scenarios"]
    scenarios_by_visit_id = {assign_scenario(context, visits, item): item for item in scenarios}
    records = []
    for visit in visits:
        outcome = generator.generate_outcome(visit)
        scenario = scenarios_by_visit_id.get(visit.id)
        if scenario and outcome["checkedInAt"] >= visit.starts_at:
            answers = outcome["answers"] | scenario.get("answers", {})
            outcome |= {"hasAudit": True, **scenario, "answers": answers}
        records += VisitRecordBuilder(context, visit, outcome, now).build_records()
    insert_records(records)
