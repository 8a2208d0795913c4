from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.planning import payloads, service
from aislemark.visits.replication import BEAT_PLANS, VISITS

PLANNING_POLICY = Policy(modules=[Module.BEAT_PLANS])

PLANNING_FEATURE = Feature(
    outbox_handlers=[
        OutboxHandler(
            entity="beatPlan",
            op="create",
            policy=PLANNING_POLICY,
            payload_schema=payloads.BeatPlanCreateSchema(),
            apply_payload=service.create_plans,
            collections=[BEAT_PLANS, VISITS],
        ),
        OutboxHandler(
            entity="beatPlan",
            op="update",
            policy=PLANNING_POLICY,
            payload_schema=payloads.BeatPlanUpdateSchema(),
            apply_payload=service.update_plan,
            collections=[BEAT_PLANS, VISITS],
        ),
        OutboxHandler(
            entity="visitSelection",
            op="create",
            policy=PLANNING_POLICY,
            payload_schema=payloads.VisitSelectionSchema(),
            apply_payload=service.apply_selection,
            collections=[BEAT_PLANS, VISITS],
        ),
    ]
)
