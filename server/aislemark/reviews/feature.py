from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.audits.replication import AUDITS
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.reviews import payloads, service

REVIEWS_POLICY = Policy(modules=[Module.QC])

REVIEWS_FEATURE = Feature(
    outbox_handlers=[
        OutboxHandler(
            entity="reviewStart",
            op="update",
            policy=REVIEWS_POLICY,
            payload_schema=payloads.ReviewStartSchema(),
            apply_payload=service.start_review,
            collections=[AUDITS],
        ),
        OutboxHandler(
            entity="reviewFinish",
            op="update",
            policy=REVIEWS_POLICY,
            payload_schema=payloads.ReviewFinishSchema(),
            apply_payload=service.finish_review,
            collections=[AUDITS],
        ),
    ],
)
