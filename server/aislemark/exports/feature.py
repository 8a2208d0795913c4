from aislemark.exports.routes import blueprint
from aislemark.feature import Feature

EXPORTS_FEATURE = Feature(blueprints=[blueprint])
