from aislemark.stores.models import Store
from aislemark.stores.schemas import StoreSchema
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import build_unrestricted_scope

STORES = Collection("stores", Store, StoreSchema, build_unrestricted_scope)
