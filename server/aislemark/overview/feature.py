from aislemark.feature import Feature
from aislemark.overview.routes import blueprint

OVERVIEW_FEATURE = Feature(blueprints=[blueprint])
