from collections.abc import Iterable
from datetime import date, timedelta
from itertools import cycle
from random import Random
from uuid import UUID

from sqlalchemy import select

from aislemark.access.roles import MANAGER_ROLES, Role
from aislemark.extensions import db
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.time_zones import calculate_day_bounds
from aislemark.users.models import User
from aislemark.visits.models import BeatPlan, Visit
from dev.seed.context import SeedContext, derive_id

FUTURE_DAY_COUNT = 7
# The first auditor is the test login, and gets a full day.
FIRST_AUDITOR_VISIT_COUNT = 5
OTHER_AUDITOR_VISIT_COUNT = 2


def format_visit_key(assignee_id: UUID, day: date, order: int) -> str:
    return f"{assignee_id}/{day}/{order}"


def is_seeded_visit(context: SeedContext, visit: Visit) -> bool:
    key = format_visit_key(visit.assignee_id, visit.date, visit.order)
    return visit.id == derive_id(context.id_namespace, Visit, key)


def add_plan(
    context: SeedContext, assignee: User, day: date, stops: Iterable[tuple[Store, Template]]
) -> list[Visit]:
    """Add the plan of `assignee` for `day`, with one visit per element of `stops`."""
    plan_key = f"{assignee.id}/{day}"
    creator = next((user for user in context.users if user.role in MANAGER_ROLES), assignee)
    plan = context.add_record(
        BeatPlan, plan_key, assignee_id=assignee.id, date=day, created_by=creator.id
    )
    visits = []
    for order, (store, template) in enumerate(stops):
        starts_at, ends_at = calculate_day_bounds(day, store.time_zone or context.time_zone)
        visit = context.build_record(
            Visit,
            format_visit_key(assignee.id, day, order),
            beat_plan_id=plan.id,
            assignee_id=assignee.id,
            date=day,
            store_id=store.id,
            template_id=template.id,
            order=order,
            starts_at=starts_at,
            ends_at=ends_at,
        )
        visits.append(visit)
    db.session.add_all(visits)
    return visits


def choose_stores(context: SeedContext, auditor_index: int, day: date) -> list[Store]:
    """Return stores of one region. Auditors rotate through the regions, one region a day."""
    regions = list(dict.fromkeys(store.region for store in context.stores))
    region = regions[(day.toordinal() + auditor_index) % len(regions)]
    stores = [store for store in context.stores if store.region == region and store.active]
    Random(day.toordinal()).shuffle(stores)
    return stores[: FIRST_AUDITOR_VISIT_COUNT if auditor_index == 0 else OTHER_AUDITOR_VISIT_COUNT]


def seed_plans(context: SeedContext) -> None:
    """Plan each auditor's unplanned dates from the start of the history to next week."""
    day_offsets = range(-context.history_day_count, FUTURE_DAY_COUNT + 1)
    days = [context.today + timedelta(days=offset) for offset in day_offsets]
    templates = [template for template in context.templates if template.archived_at is None]
    for auditor_index, auditor in enumerate(context.list_users(Role.AUDITOR)):
        query = select(BeatPlan.date).where(BeatPlan.assignee_id == auditor.id)
        for day in sorted(set(days) - set(db.session.scalars(query))):
            stops = zip(choose_stores(context, auditor_index, day), cycle(templates))
            add_plan(context, auditor, day, stops)
