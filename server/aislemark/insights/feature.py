from aislemark.feature import Feature
from aislemark.insights.routes import blueprint

INSIGHTS_FEATURE = Feature(blueprints=[blueprint])
