from aislemark.feature import Feature
from aislemark.organisations.replication import ORGANISATION_SETTINGS

ORGANISATIONS_FEATURE = Feature(collections=[ORGANISATION_SETTINGS])
