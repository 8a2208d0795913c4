from datetime import timedelta

from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.tickets import payloads, service
from aislemark.tickets.replication import TICKETS
from aislemark.tickets.routes import TICKETS_POLICY, blueprint
from aislemark.tickets.tasks import send_overdue_alerts

CREATE_ENTITIES = (
    ("ticket", payloads.TicketCreateSchema(), service.create_ticket),
    ("ticketComment", payloads.TicketCommentSchema(), service.add_comment),
)
UPDATE_ENTITIES = (
    ("ticket", payloads.TicketEditSchema(), service.edit_ticket),
    ("ticketAssignment", payloads.TicketAssignmentSchema(), service.assign_ticket),
    ("ticketStatus", payloads.TicketTransitionSchema(), service.change_ticket_status),
    ("ticketArchive", payloads.TicketArchiveSchema(), service.archive_ticket),
)

TICKETS_FEATURE = Feature(
    blueprints=[blueprint],
    collections=[TICKETS],
    outbox_handlers=[
        *(
            OutboxHandler(entity, "create", TICKETS_POLICY, schema, apply_payload, [TICKETS])
            for entity, schema, apply_payload in CREATE_ENTITIES
        ),
        *(
            OutboxHandler(entity, "update", TICKETS_POLICY, schema, apply_payload, [TICKETS])
            for entity, schema, apply_payload in UPDATE_ENTITIES
        ),
    ],
    periodic_tasks=[(send_overdue_alerts, timedelta(minutes=5))],
)
