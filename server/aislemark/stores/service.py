"""Creates and updates stores through the outbox."""

from aislemark.extensions import db
from aislemark.live.signals import signal_organisation
from aislemark.organisations.visit_bounds import update_future_visit_bounds
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.stores.models import Store
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited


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
