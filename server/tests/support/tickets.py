"""Sends ticket outbox items as a phone does."""

from sqlalchemy import select

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.notifications.models import Notification


def raise_ticket(client, store, item=None, **overrides):
    """`item` has the keyword arguments of `send_item`; `overrides` change the payload."""
    payload = {
        "storeId": store.id,
        "category": "Electrical",
        "priority": "medium",
        "description": "Two lights are out above aisle 4.",
        "deviceAt": get_current_time(),
        **overrides,
    }
    return client.send_item("ticket", "create", payload, **(item or {}))


def update_ticket(client, ticket, entity, **values):
    """The update is based on `ticket` as the test last loaded it."""
    payload = {"baseUpdatedAt": ticket.updated_at, "deviceAt": get_current_time(), **values}
    return client.send_item(entity, "update", payload, entity_id=ticket.id)


def change_status(client, ticket, action, **values):
    return update_ticket(client, ticket, "ticketStatus", action=action, **values)


def assign_ticket(client, ticket, assignee):
    return update_ticket(client, ticket, "ticketAssignment", assigneeId=assignee and assignee.id)


def add_comment(client, ticket, text="The part arrives at noon.", **values):
    payload = {"ticketId": ticket.id, "text": text, "deviceAt": get_current_time(), **values}
    return client.send_item("ticketComment", "create", payload)


def get_saved_ticket(response):
    [ticket] = response.json["records"]["tickets"]
    return ticket


def list_notifications(organisation_id):
    statement = select(Notification).where(Notification.organisation_id == organisation_id)
    return db.session.scalars(statement).all()


def list_notified_ids(organisation_id):
    return sorted(notification.user_id for notification in list_notifications(organisation_id))
