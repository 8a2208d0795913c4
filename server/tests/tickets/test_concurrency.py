from functools import partial
from uuid import uuid4

import pytest

from aislemark.access.roles import Role
from tests.support.concurrency import send_concurrently
from tests.support.factories import StoreFactory, TicketFactory, UserFactory, reload_record
from tests.support.tickets import (
    add_comment,
    assign_ticket,
    change_status,
    get_saved_ticket,
    list_notified_ids,
    raise_ticket,
    update_ticket,
)


def send_consecutively(requests):
    return [request() for request in requests]


@pytest.fixture
def resolver():
    return UserFactory(role=Role.RESOLVER)


def test_one_of_two_concurrent_resolvers_takes_the_ticket(sign_in):
    ticket = TicketFactory()
    resolvers = UserFactory.create_batch(2, role=Role.RESOLVER)

    responses = send_concurrently(
        [partial(assign_ticket, sign_in(user), ticket, user) for user in resolvers]
    )

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200, 409]
    assert reload_record(ticket).assignee_id == resolvers[statuses.index(200)].id
    assert len(ticket.events) == 1


@pytest.mark.parametrize("send_requests", [send_consecutively, send_concurrently])
def test_item_sent_20_times_leaves_one_ticket_event_and_notification(
    sign_in, organisation_id, resolver, send_requests
):
    client = sign_in(UserFactory())
    item = {"item_id": uuid4(), "entity_id": uuid4()}

    responses = send_requests([partial(raise_ticket, client, StoreFactory(), item)] * 20)

    [ticket] = client.pull_page()["records"]["tickets"]
    assert {response.status_code for response in responses} == {200}
    assert [event["id"] for event in ticket["events"]] == [str(item["item_id"])]
    assert list_notified_ids(organisation_id) == [resolver.id]


def test_concurrent_tickets_get_consecutive_numbers(sign_in):
    request = partial(raise_ticket, sign_in(UserFactory()), StoreFactory())

    responses = send_concurrently([request] * 5)

    assert {get_saved_ticket(response)["number"] for response in responses} == {1, 2, 3, 4, 5}


def test_resolve_after_reassignment_returns_conflict_before_ownership(
    sign_in, resolver, manager_client
):
    ticket = TicketFactory(status="in_progress", assignee_id=resolver.id)
    assign_ticket(manager_client, ticket, UserFactory(role=Role.RESOLVER))

    response = change_status(sign_in(resolver), ticket, "resolve", text="Fixed.")

    assert (response.status_code, response.json["code"]) == (409, "edit_conflict")


def test_conflict_returns_the_current_record(sign_in, resolver, manager_client):
    ticket = TicketFactory(status="in_progress", assignee_id=resolver.id)
    change_status(manager_client, ticket, "resolve", text="First note.")

    response = change_status(sign_in(resolver), ticket, "resolve", text="Second note.")

    assert response.json["details"]["records"]["tickets"][0]["resolutionNote"] == "First note."


def test_own_consecutive_updates_do_not_conflict(sign_in, resolver):
    ticket, client = TicketFactory(), sign_in(resolver)
    assign_ticket(client, ticket, resolver)
    change_status(client, ticket, "start")

    response = change_status(client, ticket, "resolve", text="Fixed.")

    assert get_saved_ticket(response)["status"] == "resolved"


def test_comment_and_edit_by_another_user_cause_no_conflict(sign_in, resolver, manager_client):
    ticket = TicketFactory(assignee_id=resolver.id)
    add_comment(manager_client, ticket)
    update_ticket(manager_client, ticket, "ticket", changes={"priority": "high"})

    assert change_status(sign_in(resolver), ticket, "start").status_code == 200


def test_edits_of_different_fields_are_both_kept(sign_in, resolver, manager_client):
    ticket = TicketFactory(raiser=resolver)
    update_ticket(manager_client, ticket, "ticket", changes={"priority": "high"})

    update_ticket(sign_in(resolver), ticket, "ticket", changes={"category": "Safety"})

    assert (reload_record(ticket).priority, ticket.category) == ("high", "Safety")


def test_comment_is_accepted_after_the_ticket_was_archived(sign_in, resolver, manager_client):
    ticket = TicketFactory()
    update_ticket(manager_client, ticket, "ticketArchive", text="Raised twice.")

    add_comment(sign_in(resolver), ticket, "I had already ordered the part.")

    assert reload_record(ticket).events[-1]["text"] == "I had already ordered the part."
