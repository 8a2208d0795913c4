from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.stores import payloads, service
from aislemark.stores.access import STORES_POLICY
from aislemark.stores.replication import STORES

STORES_FEATURE = Feature(
    collections=[STORES],
    outbox_handlers=[
        OutboxHandler(
            entity="store",
            op="create",
            policy=STORES_POLICY,
            payload_schema=payloads.StoreCreateSchema(),
            apply_payload=service.create_store,
            collections=[STORES],
        ),
        OutboxHandler(
            entity="store",
            op="update",
            policy=STORES_POLICY,
            payload_schema=payloads.StoreUpdateSchema(),
            apply_payload=service.update_store,
            collections=[STORES],
        ),
    ],
)
