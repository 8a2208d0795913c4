"""The ticket filters that history, Insights and the export share."""

from collections.abc import Iterator, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, or_

from aislemark.clock import get_current_time
from aislemark.filters import Condition, select_ids
from aislemark.organisations.service import read_time_zone
from aislemark.stores.models import Store
from aislemark.tickets.models import UNRESOLVED_STATUSES, Ticket, TicketStatus
from aislemark.time_zones import calculate_day_bounds

IS_UNRESOLVED = and_(Ticket.status.in_(UNRESOLVED_STATUSES), Ticket.archived_at.is_(None))
# These groups are work lists, so they exclude archived tickets.
STATUS_GROUP_CONDITIONS = {
    "unresolved": IS_UNRESOLVED,
    "not_closed": and_(Ticket.status != TicketStatus.CLOSED, Ticket.archived_at.is_(None)),
}
EQUALITY_FILTER_NAMES = ("store_id", "priority", "assignee_id", "raised_by", "audit_id")
DATE_RANGE_FILTERS = (
    (Ticket.created_at, "raised_from", "raised_to"),
    (Ticket.resolved_at, "resolved_from", "resolved_to"),
)


def build_overdue_condition() -> Condition:
    return and_(IS_UNRESOLVED, Ticket.due_at < get_current_time())


def build_store_condition(organisation_id: UUID, store_condition: Condition) -> Condition:
    return Ticket.store_id.in_(select_ids(Store, organisation_id, store_condition))


def build_search_condition(organisation_id: UUID, word: str) -> Condition:
    ticket_text = func.concat("#", Ticket.number, " ", Ticket.category, " ", Ticket.description)
    store_text = func.concat(Store.name, " ", Store.code)
    return or_(
        ticket_text.icontains(word, autoescape=True),
        build_store_condition(organisation_id, store_text.icontains(word, autoescape=True)),
    )


def build_date_conditions(organisation_id: UUID, filters: Mapping[str, Any]) -> Iterator[Condition]:
    time_zone = read_time_zone(organisation_id)
    for column, from_name, to_name in DATE_RANGE_FILTERS:
        if first_date := filters.get(from_name):
            yield column >= calculate_day_bounds(first_date, time_zone)[0]
        if last_date := filters.get(to_name):
            yield column < calculate_day_bounds(last_date, time_zone)[1]


def build_ticket_conditions(organisation_id: UUID, filters: Mapping[str, Any]) -> list[Condition]:
    """Return the WHERE conditions for `filters`, as loaded by `TicketFilterSchema`."""
    conditions = [
        Ticket.organisation_id == organisation_id,
        *build_date_conditions(organisation_id, filters),
    ]
    for name in EQUALITY_FILTER_NAMES:
        if value := filters.get(name):
            conditions.append(getattr(Ticket, name) == value)
    for word in filters.get("search", "").split():
        conditions.append(build_search_condition(organisation_id, word))
    if status := filters.get("status"):
        conditions.append(STATUS_GROUP_CONDITIONS.get(status, Ticket.status == status))
    if region := filters.get("region"):
        conditions.append(build_store_condition(organisation_id, Store.region == region))
    if filters.get("unassigned"):
        conditions += [IS_UNRESOLVED, Ticket.assignee_id.is_(None)]
    if filters.get("overdue"):
        conditions.append(build_overdue_condition())
    if "archived" in filters:
        is_archived = Ticket.archived_at.is_not(None)
        conditions.append(is_archived if filters["archived"] else ~is_archived)
    return conditions
