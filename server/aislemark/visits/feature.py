from datetime import timedelta

from aislemark.feature import Feature
from aislemark.visits.check_ins import CREATE_CHECK_IN
from aislemark.visits.replication import BEAT_PLANS, CHECK_INS, VISITS
from aislemark.visits.tasks import mark_missed_visits

VISITS_FEATURE = Feature(
    collections=[BEAT_PLANS, VISITS, CHECK_INS],
    outbox_handlers=[CREATE_CHECK_IN],
    periodic_tasks=[(mark_missed_visits, timedelta(minutes=5))],
)
