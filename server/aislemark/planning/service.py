"""Creates and edits beat plans, and cancels, reassigns or copies a selection of visits."""

from datetime import date, timedelta

from aislemark.errors import PLAN_REPEAT_LIMIT, ApiError
from aislemark.limits import MAX_REPEAT_WEEK_COUNT
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.planning.batch import PlanBatch
from aislemark.planning.notifications import notify_of_plan_changes
from aislemark.planning.payloads import MAX_REPEAT_DAY_COUNT, SelectionAction
from aislemark.planning.references import VisitRequest
from aislemark.records import load_records
from aislemark.sync.conflicts import check_edit_conflict
from aislemark.visits.models import BeatPlan, Visit


def check_date_span(dates: list[date]) -> None:
    first_date, last_date = min(dates), max(dates)
    day_count = (last_date - first_date).days + 1
    if day_count > MAX_REPEAT_DAY_COUNT:
        raise ApiError(
            PLAN_REPEAT_LIMIT,
            f"dates span {day_count} days, from {first_date} to {last_date}; "
            f"the limit is {MAX_REPEAT_WEEK_COUNT} weeks ({MAX_REPEAT_DAY_COUNT} days).",
        )


def create_plans(context: OutboxContext, payload: Payload) -> None:
    """Append `visits` to the assignee's plan on each of `dates`. `entity_id` names the batch."""
    check_date_span(payload["dates"])
    plan_keys = [(payload["assignee_id"], day) for day in payload["dates"]]
    batch = PlanBatch(context, plan_keys)
    batch.append_visits(
        context.entity_id,
        [VisitRequest(*key, **visit) for key in plan_keys for visit in payload["visits"]],
    )
    notify_of_plan_changes(context, batch.save_changes())


def update_plan(context: OutboxContext, payload: Payload) -> None:
    """Cancel `removed_visit_ids`, add the missing `visits` and adopt their order.

    Deleting a plan is an update that removes every visit. Notifications still refer to its row.
    """
    plan = context.load_record(BeatPlan, context.entity_id)
    check_edit_conflict(context, plan, payload["base_updated_at"])
    plan_key = (plan.assignee_id, plan.date)
    batch = PlanBatch(context, [plan_key])
    removed_ids = set(payload["removed_visit_ids"])
    batch.cancel_visits(
        visit for visit in batch.changes[plan_key].visits if visit.id in removed_ids
    )
    requests = [VisitRequest(*plan_key, **visit) for visit in payload["visits"]]
    batch.reorder_visits(plan_key, batch.append_visits(context.item_id, requests))
    notify_of_plan_changes(context, batch.save_changes())


def build_target_request(visit: Visit, payload: Payload) -> VisitRequest:
    shifted_date = visit.date + timedelta(days=payload.get("day_offset", 0))
    return VisitRequest(
        payload.get("assignee_id", visit.assignee_id),
        payload.get("date", shifted_date),
        visit.store_id,
        visit.template_id,
    )


def apply_selection(context: OutboxContext, payload: Payload) -> None:
    """Apply `action` to `visit_ids`, except those that were cancelled meanwhile."""
    visits_by_id = load_records(Visit, payload["visit_ids"], context.actor.organisation_id)
    selected_visits = (visits_by_id[visit_id] for visit_id in payload["visit_ids"])
    targets = {
        visit: build_target_request(visit, payload)
        for visit in selected_visits
        if visit.cancelled_at is None
    }
    source_keys = {visit: (visit.assignee_id, visit.date) for visit in targets}
    target_keys = {visit: (target.assignee_id, target.date) for visit, target in targets.items()}
    batch = PlanBatch(context, [*source_keys.values(), *target_keys.values()])

    if payload["action"] == SelectionAction.CANCEL:
        batch.cancel_visits(targets.keys())
    elif payload["action"] == SelectionAction.COPY:
        batch.append_visits(context.entity_id, list(targets.values()))
    else:
        moved_visits = batch.cancel_visits(
            visit for visit in targets if source_keys[visit] != target_keys[visit]
        )
        batch.append_visits(context.entity_id, [targets[visit] for visit in moved_visits])
    notify_of_plan_changes(context, batch.save_changes())
