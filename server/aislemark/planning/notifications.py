"""Tells assignees and managers about changed plans."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from aislemark.access.roles import Module
from aislemark.live.signals import signal_module
from aislemark.notifications.models import NotificationKind, ReferenceType
from aislemark.notifications.service import NotificationContent, create_personal_notifications
from aislemark.outbox.handler import OutboxContext
from aislemark.planning.batch import PlanChange


def format_plan_date(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b}"


def format_visit_count(visit_count: int) -> str:
    return "1 visit" if visit_count == 1 else f"{visit_count:,} visits"


def describe_changes(changes: Sequence[PlanChange]) -> tuple[str, str]:
    """Return the title and body of the notification for one assignee's `changes`, in date order."""
    added_count = sum(change.added_count for change in changes)
    cancelled_count = sum(change.cancelled_count for change in changes)
    visit_count = sum(len(change.visits) for change in changes)
    first_date, last_date = (format_plan_date(changes[index].plan.date) for index in (0, -1))
    if len(changes) == 1:
        subject, period = "Beat plan", f"on {first_date}"
    else:
        subject, period = "Beat plans", f"on {len(changes)} days from {first_date} to {last_date}"

    if added_count == visit_count and cancelled_count == 0:
        return f"New {subject.lower()}", f"{format_visit_count(added_count)} {period}"
    summary = " and ".join(
        f"{format_visit_count(count)} {verb}"
        for count, verb in ((added_count, "added"), (cancelled_count, "cancelled"))
        if count > 0
    )
    title = f"{subject} {'changed' if visit_count > 0 else 'cancelled'}"
    return title, f"{summary or 'New order of visits'} {period}"


def build_notification(changes: Sequence[PlanChange]) -> NotificationContent:
    title, body = describe_changes(changes)
    return NotificationContent(
        NotificationKind.ASSIGNMENT, ReferenceType.BEAT_PLAN, changes[0].plan.id, title, body
    )


def notify_of_plan_changes(context: OutboxContext, changes: Sequence[PlanChange]) -> None:
    """Send each assignee one notification, which refers to their earliest changed plan."""
    changes_by_assignee_id: defaultdict[UUID, list[PlanChange]] = defaultdict(list)
    for change in sorted(changes, key=lambda change: change.plan.date):
        changes_by_assignee_id[change.plan.assignee_id].append(change)
    notifications = {
        assignee_id: build_notification(assignee_changes)
        for assignee_id, assignee_changes in changes_by_assignee_id.items()
    }
    create_personal_notifications(context.write, notifications, actor_id=context.actor.id)
    signal_module(context.actor.organisation_id, Module.BEAT_PLANS)
