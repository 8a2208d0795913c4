from datetime import timedelta

from sqlalchemy import func, select

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.notifications.models import Notification, NotificationKind, ReferenceType
from aislemark.planning.notifications import format_plan_date, format_visit_count
from aislemark.visits.models import BeatPlan, Visit
from dev.seed.context import SeedContext


def seed_plan_notifications(context: SeedContext) -> None:
    """Notify each assignee of tomorrow's plan."""
    statement = (
        select(BeatPlan, func.count())
        .join(Visit)
        .where(
            BeatPlan.organisation_id == context.organisation_id,
            BeatPlan.date == context.today + timedelta(days=1),
        )
        .group_by(BeatPlan.id)
    )
    for plan, visit_count in db.session.execute(statement).all():
        context.add_record(
            Notification,
            str(plan.id),
            user_id=plan.assignee_id,
            kind=NotificationKind.ASSIGNMENT,
            ref_type=ReferenceType.BEAT_PLAN,
            ref_id=plan.id,
            title="New beat plan",
            body=f"{format_visit_count(visit_count)} on {format_plan_date(plan.date)}",
            created_at=get_current_time() - timedelta(hours=1),
        )
