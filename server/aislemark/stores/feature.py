from aislemark.feature import Feature
from aislemark.stores.replication import STORES

STORES_FEATURE = Feature(collections=[STORES])
