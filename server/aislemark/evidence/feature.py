from aislemark.evidence.replication import AUDIT_EVIDENCE
from aislemark.feature import Feature

EVIDENCE_FEATURE = Feature(collections=[AUDIT_EVIDENCE])
