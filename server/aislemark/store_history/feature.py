from aislemark.feature import Feature
from aislemark.store_history.routes import blueprint

STORE_HISTORY_FEATURE = Feature(blueprints=[blueprint])
