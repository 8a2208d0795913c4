from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from aislemark.access.roles import Module, Role
from aislemark.clock import get_current_time
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TicketFactory,
    UserFactory,
    commit_organisation,
)

YESTERDAY = get_current_time() - timedelta(days=1)
AUDIT_ID = uuid4()


@pytest.fixture
def client(sign_in):
    return sign_in(UserFactory())


def list_numbers(client, **query):
    return [item["number"] for item in client.get("/tickets", query_string=query).json["items"]]


@pytest.mark.parametrize(
    ("query", "matching_values", "other_values"),
    [
        ({"status": "resolved"}, {"status": "resolved"}, {}),
        ({"status": "unresolved"}, {"status": "in_progress"}, {"status": "resolved"}),
        ({"status": "unresolved"}, {}, {"archived_at": YESTERDAY}),
        ({"status": "not_closed"}, {"status": "resolved"}, {"status": "closed"}),
        ({"priority": "high"}, {"priority": "high"}, {}),
        ({"overdue": "true"}, {"due_at": YESTERDAY}, {}),
        ({"overdue": "true"}, {"due_at": YESTERDAY}, {"due_at": YESTERDAY, "status": "resolved"}),
        ({"archived": "true"}, {"archived_at": YESTERDAY}, {}),
        ({"archived": "false"}, {}, {"archived_at": YESTERDAY}),
        ({"auditId": AUDIT_ID}, {"audit_id": AUDIT_ID}, {}),
        ({"search": "#41"}, {}, {}),
        ({"search": "SINK plumb"}, {"description": "Sink", "category": "Plumbing"}, {}),
        ({"search": "%"}, {"description": "Humidity is 90%."}, {}),
    ],
)
def test_filter_selects_the_matching_ticket(client, query, matching_values, other_values):
    TicketFactory(number=41, **matching_values)
    TicketFactory(number=2, **other_values)

    assert list_numbers(client, **query) == [41]


@pytest.mark.parametrize(
    ("name", "attribute"),
    [("storeId", "id"), ("region", "region"), ("search", "name"), ("search", "code")],
)
def test_store_filter_selects_the_tickets_of_that_store(client, name, attribute):
    store = StoreFactory(name="Riverside Mall", code="MDU-105", region="North")
    TicketFactory(number=1, store=store)
    TicketFactory(number=2)

    assert list_numbers(client, **{name: getattr(store, attribute)}) == [1]


def test_assignee_filters_separate_assigned_from_unassigned(client):
    resolver = UserFactory(role=Role.RESOLVER)
    TicketFactory(number=1, assignee_id=resolver.id)
    TicketFactory(number=2)

    assert list_numbers(client, assigneeId=resolver.id) == [1]
    assert list_numbers(client, unassigned="true") == [2]


@pytest.mark.parametrize(
    ("column", "query"),
    [
        ("created_at", {"raisedFrom": "2027-01-05", "raisedTo": "2027-01-05"}),
        ("resolved_at", {"resolvedFrom": "2027-01-05", "resolvedTo": "2027-01-05"}),
    ],
)
@pytest.mark.parametrize(
    ("instant", "expected_numbers"),
    [
        (datetime(2027, 1, 4, 18, 29, tzinfo=UTC), []),
        (datetime(2027, 1, 4, 18, 30, tzinfo=UTC), [1]),
        (datetime(2027, 1, 5, 18, 29, tzinfo=UTC), [1]),
        (datetime(2027, 1, 5, 18, 30, tzinfo=UTC), []),
    ],
)
def test_dates_use_the_organisation_time_zone(sign_in, column, query, instant, expected_numbers):
    organisation_id = commit_organisation("Asia/Kolkata")
    TicketFactory(organisation_id=organisation_id, number=1, **{column: instant})
    client = sign_in(UserFactory(organisation_id=organisation_id))

    assert list_numbers(client, **query) == expected_numbers


def test_pages_list_every_ticket_newest_first(client):
    oldest, middle, newest = TicketFactory.create_batch(3)

    cursor = client.get("/tickets?limit=2").json["nextCursor"]

    assert list_numbers(client, limit=2) == [newest.number, middle.number]
    assert list_numbers(client, limit=2, cursor=cursor) == [oldest.number]


def test_ticket_of_another_organisation_is_not_readable(client):
    ticket = TicketFactory(organisation_id=commit_organisation())

    assert list_numbers(client) == []
    assert client.get(f"/tickets/{ticket.id}").status_code == 404


@pytest.mark.parametrize("path", ["/tickets", "/tickets/{ticket_id}"])
def test_read_without_the_tickets_module_returns_403(sign_in, path):
    client = sign_in(UserFactory(modules=[Module.AUDITS]))

    assert client.get(path.format(ticket_id=TicketFactory().id)).status_code == 403


@pytest.mark.parametrize(
    ("role", "is_readable"), [(Role.MANAGER, True), (Role.RESOLVER, False), (Role.AUDITOR, False)]
)
def test_audit_is_linked_only_for_users_who_may_read_it(sign_in, role, is_readable):
    ticket = TicketFactory(audit_id=AuditFactory().id)

    response = sign_in(UserFactory(role=role)).get(f"/tickets/{ticket.id}")

    assert (response.json["readableAudit"] is not None) == is_readable


def test_audit_of_another_organisation_is_not_linked(sign_in):
    ticket = TicketFactory(audit_id=AuditFactory(organisation_id=commit_organisation()).id)

    response = sign_in(UserFactory(role=Role.MANAGER)).get(f"/tickets/{ticket.id}")

    assert response.json["readableAudit"] is None
