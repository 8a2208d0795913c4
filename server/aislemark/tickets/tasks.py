from uuid import UUID

from celery import shared_task
from sqlalchemy import and_, select

from aislemark.extensions import db
from aislemark.filters import Condition
from aislemark.sync.revisions import begin_write
from aislemark.tickets.alerts import alert_overdue_ticket
from aislemark.tickets.filters import build_overdue_condition
from aislemark.tickets.models import Ticket

# Bounds the time for which one transaction holds the organisation's write lock.
ALERT_BATCH_SIZE = 50


def alert_ticket_batch(organisation_id: UUID, needs_alert: Condition) -> None:
    # The tickets are read under the lock, so concurrent runs cannot alert one twice.
    write = begin_write(organisation_id)
    statement = select(Ticket).where(Ticket.organisation_id == organisation_id, needs_alert)
    for ticket in db.session.scalars(statement.limit(ALERT_BATCH_SIZE)).all():
        ticket.overdue_alerted_at = write.time
        alert_overdue_ticket(write, ticket)
    db.session.commit()


@shared_task
def send_overdue_alerts() -> None:
    """Alert the assignee and the managers once for each ticket that has passed its due time."""
    # The two IS NULL conditions select the partial index ix_tickets_awaiting_overdue_alert.
    needs_alert = and_(
        build_overdue_condition(), Ticket.overdue_alerted_at.is_(None), Ticket.resolved_at.is_(None)
    )
    next_organisation = select(Ticket.organisation_id).where(needs_alert).limit(1)
    while organisation_id := db.session.scalar(next_organisation):
        alert_ticket_batch(organisation_id, needs_alert)
