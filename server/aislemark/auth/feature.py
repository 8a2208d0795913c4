from aislemark.auth.routes import blueprint
from aislemark.feature import Feature

AUTH_FEATURE = Feature(blueprints=[blueprint])
