from datetime import timedelta

from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.tickets import payloads, service
from aislemark.tickets.access import TICKETS_POLICY
from aislemark.tickets.replication import TICKETS
from aislemark.tickets.routes import blueprint
from aislemark.tickets.tasks import send_overdue_notifications

TICKETS_FEATURE = Feature(
    blueprints=[blueprint],
    collections=[TICKETS],
    outbox_handlers=[
        OutboxHandler(
            entity="ticket",
            op="create",
            policy=TICKETS_POLICY,
            payload_schema=payloads.TicketCreateSchema(),
            apply_payload=service.create_ticket,
            collections=[TICKETS],
        ),
        OutboxHandler(
            entity="ticketComment",
            op="create",
            policy=TICKETS_POLICY,
            payload_schema=payloads.TicketCommentSchema(),
            apply_payload=service.add_comment,
            collections=[TICKETS],
        ),
        OutboxHandler(
            entity="ticket",
            op="update",
            policy=TICKETS_POLICY,
            payload_schema=payloads.TicketEditSchema(),
            apply_payload=service.edit_ticket,
            collections=[TICKETS],
        ),
        OutboxHandler(
            entity="ticketAssignment",
            op="update",
            policy=TICKETS_POLICY,
            payload_schema=payloads.TicketAssignmentSchema(),
            apply_payload=service.assign_ticket,
            collections=[TICKETS],
        ),
        OutboxHandler(
            entity="ticketStatus",
            op="update",
            policy=TICKETS_POLICY,
            payload_schema=payloads.TicketTransitionSchema(),
            apply_payload=service.change_ticket_status,
            collections=[TICKETS],
        ),
        OutboxHandler(
            entity="ticketArchive",
            op="update",
            policy=TICKETS_POLICY,
            payload_schema=payloads.TicketArchiveSchema(),
            apply_payload=service.archive_ticket,
            collections=[TICKETS],
        ),
    ],
    periodic_tasks=[(send_overdue_notifications, timedelta(minutes=5))],
)
