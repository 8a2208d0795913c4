from uuid import UUID

from celery import shared_task
from sqlalchemy import and_, select

from aislemark.extensions import db
from aislemark.filters import Condition
from aislemark.sync.revisions import begin_write
from aislemark.tickets.filters import build_overdue_condition
from aislemark.tickets.models import Ticket
from aislemark.tickets.notifications import notify_of_overdue_ticket

# Bounds the time for which one transaction holds the organisation's write lock.
NOTIFICATION_BATCH_SIZE = 50


def notify_of_ticket_batch(organisation_id: UUID, needs_notification: Condition) -> None:
    # The tickets are read under the lock, so concurrent runs cannot process one twice.
    write = begin_write(organisation_id)
    statement = select(Ticket).where(Ticket.organisation_id == organisation_id, needs_notification)
    for ticket in db.session.scalars(statement.limit(NOTIFICATION_BATCH_SIZE)).all():
        ticket.overdue_notified_at = write.time
        notify_of_overdue_ticket(write, ticket)
    db.session.commit()


@shared_task
def send_overdue_notifications() -> None:
    """Notify the assignee and the managers once for each ticket that has passed its due time."""
    # The two IS NULL conditions select the partial index ix_tickets_awaiting_overdue_alert.
    needs_notification = and_(
        build_overdue_condition(),
        Ticket.overdue_notified_at.is_(None),
        Ticket.resolved_at.is_(None),
    )
    next_organisation = select(Ticket.organisation_id).where(needs_notification).limit(1)
    while organisation_id := db.session.scalar(next_organisation):
        notify_of_ticket_batch(organisation_id, needs_notification)
