from aislemark.audit_history.routes import blueprint
from aislemark.feature import Feature

AUDIT_HISTORY_FEATURE = Feature(blueprints=[blueprint])
