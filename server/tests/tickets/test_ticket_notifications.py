from datetime import timedelta

import pytest

from aislemark.access.roles import Module, Role
from aislemark.clock import get_current_time
from aislemark.tickets.tasks import send_overdue_notifications
from tests.support.factories import StoreFactory, TicketFactory, UserFactory
from tests.support.tickets import (
    add_comment,
    assign_ticket,
    change_status,
    list_notifications,
    list_notified_ids,
    raise_ticket,
    update_ticket,
)

LAST_WEEK = get_current_time() - timedelta(days=7)


@pytest.fixture
def users():
    return {role: UserFactory(role=role) for role in Role}


@pytest.fixture
def ticket(users):
    return TicketFactory(raiser=users[Role.AUDITOR], assignee_id=users[Role.RESOLVER].id)


def list_ids(users, *roles):
    return sorted(users[role].id for role in roles)


def test_new_ticket_notifies_managers_and_resolvers(sign_in, organisation_id, users):
    raise_ticket(sign_in(users[Role.AUDITOR]), StoreFactory())

    expected_ids = list_ids(users, Role.MANAGER, Role.ADMIN, Role.RESOLVER)
    assert list_notified_ids(organisation_id) == expected_ids


def test_manager_without_the_tickets_module_is_not_notified(sign_in, organisation_id):
    UserFactory(role=Role.MANAGER, modules=[Module.INSIGHTS])

    raise_ticket(sign_in(UserFactory()), StoreFactory())

    assert list_notifications(organisation_id) == []


@pytest.mark.parametrize(("priority", "is_emailed"), [("high", True), ("medium", False)])
def test_new_ticket_is_emailed_only_at_high_priority(
    sign_in, organisation_id, priority, is_emailed
):
    UserFactory(role=Role.MANAGER)

    raise_ticket(sign_in(UserFactory()), StoreFactory(), priority=priority)

    [notification] = list_notifications(organisation_id)
    assert (notification.email_due_at is not None) == is_emailed


@pytest.mark.parametrize(
    ("entity", "values"),
    [
        ("ticketStatus", {"action": "start"}),
        ("ticket", {"changes": {"priority": "high"}}),
        ("ticketAssignment", {"assigneeId": None}),
        ("ticketArchive", {"text": "Raised twice."}),
    ],
)
def test_change_notifies_raiser_and_assignee(
    sign_in, organisation_id, users, ticket, entity, values
):
    update_ticket(sign_in(users[Role.MANAGER]), ticket, entity, **values)

    assert list_notified_ids(organisation_id) == list_ids(users, Role.AUDITOR, Role.RESOLVER)


def test_comment_does_not_notification_its_author(sign_in, organisation_id, users, ticket):
    add_comment(sign_in(users[Role.AUDITOR]), ticket)

    assert list_notified_ids(organisation_id) == list_ids(users, Role.RESOLVER)


def test_reassignment_notifies_raiser_and_both_assignees(sign_in, organisation_id, users, ticket):
    new_assignee = UserFactory(role=Role.RESOLVER)

    assign_ticket(sign_in(users[Role.MANAGER]), ticket, new_assignee)

    assert {
        notification.user_id: notification.kind
        for notification in list_notifications(organisation_id)
    } == {
        users[Role.AUDITOR].id: "ticket",
        users[Role.RESOLVER].id: "ticket",
        new_assignee.id: "assignment",
    }


def test_change_signals_a_user_who_gets_no_notification(sign_in, connect_socket, users, ticket):
    socket = connect_socket(users[Role.ADMIN])

    change_status(sign_in(users[Role.RESOLVER]), ticket, "start")

    assert [event["name"] for event in socket.get_received()] == ["pull"]


def test_overdue_ticket_notifies_assignee_and_managers_once(organisation_id, users):
    TicketFactory(assignee_id=users[Role.RESOLVER].id, due_at=LAST_WEEK)

    send_overdue_notifications.run()
    send_overdue_notifications.run()

    expected_ids = list_ids(users, Role.MANAGER, Role.ADMIN, Role.RESOLVER)
    assert list_notified_ids(organisation_id) == expected_ids


@pytest.mark.parametrize(
    "values",
    [
        {},
        {"due_at": LAST_WEEK, "status": "resolved", "resolved_at": LAST_WEEK},
        {"due_at": LAST_WEEK, "archived_at": LAST_WEEK},
    ],
    ids=["not due", "resolved", "archived"],
)
@pytest.mark.usefixtures("users")
def test_ticket_that_is_not_overdue_creates_no_notification(organisation_id, values):
    TicketFactory(**values)

    send_overdue_notifications.run()

    assert list_notifications(organisation_id) == []
