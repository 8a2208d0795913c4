from aislemark.audits.replication import AUDITS
from aislemark.feature import Feature

AUDITS_FEATURE = Feature(collections=[AUDITS])
