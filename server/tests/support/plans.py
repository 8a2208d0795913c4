"""Arranges and reads beat plans."""

from datetime import date

from sqlalchemy import select

from aislemark.extensions import db
from aislemark.notifications.models import Notification
from aislemark.visits.models import Visit
from tests.support.factories import BeatPlanFactory, VisitFactory

MONDAY = date(2091, 1, 8)
TUESDAY = date(2091, 1, 9)


def create_plan_visits(assignee, visit_count, day=MONDAY):
    plan = BeatPlanFactory(assignee=assignee, date=day)
    return [
        VisitFactory(assignee=assignee, beat_plan=plan, date=day, order=order)
        for order in range(visit_count)
    ]


def build_visit_input(visit):
    return {"storeId": visit.store_id, "templateId": visit.template_id}


def read_planned_store_ids(assignee, day=MONDAY):
    return db.session.scalars(
        select(Visit.store_id)
        .where(Visit.assignee_id == assignee.id, Visit.date == day, Visit.cancelled_at.is_(None))
        .order_by(Visit.order)
    ).all()


def read_notification_texts(user):
    statement = select(Notification.title, Notification.body).where(Notification.user_id == user.id)
    return db.session.execute(statement).all()
