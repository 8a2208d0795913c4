from aislemark.feature import Feature
from aislemark.photos.routes import blueprint

PHOTOS_FEATURE = Feature(blueprints=[blueprint])
