from aislemark.feature import Feature
from aislemark.visits.replication import BEAT_PLANS, CHECK_INS, VISITS

VISITS_FEATURE = Feature(collections=[BEAT_PLANS, VISITS, CHECK_INS])
