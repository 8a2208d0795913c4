from aislemark.feature import Feature
from aislemark.templates.replication import TEMPLATES

TEMPLATES_FEATURE = Feature(collections=[TEMPLATES])
