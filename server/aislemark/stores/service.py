"""Creates and updates stores through the outbox."""

from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.extensions import db
from aislemark.live.signals import signal_organisation
from aislemark.organisations.visit_bounds import update_future_visit_bounds
from aislemark.outbox.handler import OutboxContext, OutboxHandler, Payload
from aislemark.stores.models import Store
from aislemark.stores.replication import STORES
from aislemark.stores.schemas import StoreCreatePayloadSchema, StoreUpdatePayloadSchema
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited

MANAGE_STORES = Policy(modules=[Module.STORES])


def create_store(context: OutboxContext, payload: Payload) -> None:
    store = Store(id=context.entity_id, organisation_id=context.actor.organisation_id, **payload)
    db.session.add(store)
    signal_organisation(store.organisation_id)


def update_store(context: OutboxContext, payload: Payload) -> None:
    """Set the fields that `payload` has. Deactivation keeps the store's visits."""
    store = context.load_record(Store, context.entity_id)
    check_edit_conflict(context, store, payload.pop("base_updated_at"))
    for name, value in payload.items():
        setattr(store, name, value)
    mark_record_edited(context, store)
    if "time_zone" in payload:
        update_future_visit_bounds(context.write, [store.id])
    signal_organisation(store.organisation_id)


CREATE_STORE = OutboxHandler(
    entity="store",
    op="create",
    policy=MANAGE_STORES,
    payload_schema=StoreCreatePayloadSchema(),
    apply_payload=create_store,
    collections=[STORES],
)
UPDATE_STORE = OutboxHandler(
    entity="store",
    op="update",
    policy=MANAGE_STORES,
    payload_schema=StoreUpdatePayloadSchema(),
    apply_payload=update_store,
    collections=[STORES],
)
