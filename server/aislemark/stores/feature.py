from aislemark.feature import Feature
from aislemark.stores.replication import STORES
from aislemark.stores.service import CREATE_STORE, UPDATE_STORE

STORES_FEATURE = Feature(collections=[STORES], outbox_handlers=[CREATE_STORE, UPDATE_STORE])
