from datetime import timedelta

from aislemark.access.policy import AUTHENTICATED
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.visits import payloads, service
from aislemark.visits.replication import BEAT_PLANS, CHECK_INS, VISITS
from aislemark.visits.tasks import mark_missed_visits

VISITS_FEATURE = Feature(
    collections=[BEAT_PLANS, VISITS, CHECK_INS],
    outbox_handlers=[
        # No module is required, so a role change cannot block work finished offline.
        OutboxHandler(
            entity="checkIn",
            op="create",
            policy=AUTHENTICATED,
            payload_schema=payloads.CheckInCreateSchema(),
            apply_payload=service.create_check_in,
            collections=[CHECK_INS, VISITS],
        ),
    ],
    periodic_tasks=[(mark_missed_visits, timedelta(minutes=5))],
)
