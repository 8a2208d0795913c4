from aislemark.feature import Feature
from aislemark.health.routes import blueprint

HEALTH_FEATURE = Feature(blueprints=[blueprint])
