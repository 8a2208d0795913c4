from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.planning.schemas import (
    BeatPlanCreateSchema,
    BeatPlanUpdateSchema,
    VisitSelectionSchema,
)
from aislemark.planning.service import apply_selection, create_plans, update_plan
from aislemark.visits.replication import BEAT_PLANS, VISITS

POLICY = Policy(modules=[Module.BEAT_PLANS])
COLLECTIONS = (BEAT_PLANS, VISITS)

PLANNING_FEATURE = Feature(
    outbox_handlers=[
        OutboxHandler(
            "beatPlan", "create", POLICY, BeatPlanCreateSchema(), create_plans, COLLECTIONS
        ),
        OutboxHandler(
            "beatPlan", "update", POLICY, BeatPlanUpdateSchema(), update_plan, COLLECTIONS
        ),
        OutboxHandler(
            "visitSelection", "create", POLICY, VisitSelectionSchema(), apply_selection, COLLECTIONS
        ),
    ]
)
