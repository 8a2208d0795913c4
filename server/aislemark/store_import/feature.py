from aislemark.feature import Feature
from aislemark.store_import.commands import import_stores_command
from aislemark.store_import.routes import blueprint

STORE_IMPORT_FEATURE = Feature(blueprints=[blueprint], commands=[import_stores_command])
