from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from aislemark.access.roles import Module, Role
from aislemark.clock import get_current_time
from tests.support.factories import (
    StoreFactory,
    TicketFactory,
    UserFactory,
    commit_organisation,
    reload_record,
)
from tests.support.tickets import (
    add_comment,
    assign_ticket,
    get_saved_ticket,
    raise_ticket,
    update_ticket,
)


@pytest.fixture
def client(sign_in):
    return sign_in(UserFactory())


def test_numbers_are_sequential_within_the_organisation(client):
    TicketFactory(number=90, organisation_id=commit_organisation())
    TicketFactory(number=7)

    assert get_saved_ticket(raise_ticket(client, StoreFactory()))["number"] == 8


@pytest.mark.parametrize(("priority", "day_count"), [("high", 1), ("medium", 3), ("low", 7)])
def test_due_time_follows_the_priority(client, priority, day_count):
    ticket = get_saved_ticket(raise_ticket(client, StoreFactory(), priority=priority))

    duration = datetime.fromisoformat(ticket["dueAt"]) - datetime.fromisoformat(ticket["createdAt"])
    assert duration == timedelta(days=day_count)


def test_removed_category_and_inactive_store_are_accepted(client):
    response = raise_ticket(client, StoreFactory(active=False), category="Lifts")

    assert get_saved_ticket(response)["category"] == "Lifts"


def test_finding_is_accepted_before_its_audit(client):
    finding = {"auditId": str(uuid4()), "questionId": str(uuid4()), "questionText": "Is it lit?"}

    ticket = get_saved_ticket(raise_ticket(client, StoreFactory(), **finding))

    assert ticket.items() >= finding.items()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("description", "9 letters"),
        ("description", "x" * 1001),
        ("priority", "urgent"),
        ("category", " "),
        ("photoIds", [uuid4() for _ in range(6)]),
    ],
    ids=["short description", "long description", "priority", "category", "six photos"],
)
def test_invalid_field_returns_422(client, name, value):
    response = raise_ticket(client, StoreFactory(), **{name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [name])


def test_store_of_another_organisation_returns_404(client):
    store = StoreFactory(organisation_id=commit_organisation())

    assert raise_ticket(client, store).status_code == 404


def test_comment_on_ticket_of_another_organisation_returns_404(client):
    ticket = TicketFactory(organisation_id=commit_organisation())

    assert add_comment(client, ticket).status_code == 404


def test_user_without_the_tickets_module_cannot_raise(sign_in):
    client = sign_in(UserFactory(modules=[Module.AUDITS]))

    assert raise_ticket(client, StoreFactory()).status_code == 403


def test_attached_photo_is_readable_by_a_resolver(client, sign_in):
    photo_id = uuid4()
    client.upload_photo(photo_id)

    raise_ticket(client, StoreFactory(), photoIds=[photo_id])

    assert sign_in(UserFactory(role=Role.RESOLVER)).get(f"/photos/{photo_id}").status_code == 200


def test_unknown_photo_saves_no_ticket(client):
    response = raise_ticket(client, StoreFactory(), photoIds=[uuid4()])

    assert response.json["code"] == "unknown_photo"
    assert client.pull_ids("tickets") == []


def test_event_keeps_device_time_and_corrects_it_by_the_clock_skew(client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    current_time = get_current_time()
    sent_at = current_time + timedelta(days=3)
    device_at = sent_at - timedelta(hours=5)

    response = raise_ticket(client, StoreFactory(), {"sent_at": sent_at}, deviceAt=device_at)

    [event] = get_saved_ticket(response)["events"]
    assert datetime.fromisoformat(event["deviceAt"]) == device_at
    assert datetime.fromisoformat(event["receivedAt"]) == current_time
    assert datetime.fromisoformat(event["at"]) == current_time - timedelta(hours=5)


@pytest.mark.parametrize("year", [1970, 2999])
def test_implausible_device_time_is_replaced_by_the_receipt_time(client, year):
    response = raise_ticket(client, StoreFactory(), deviceAt=datetime(year, 1, 1, tzinfo=UTC))

    ticket = get_saved_ticket(response)
    assert ticket["createdAt"] == ticket["updatedAt"]


def test_priority_edit_moves_the_due_time(manager_client):
    ticket = TicketFactory()

    update_ticket(manager_client, ticket, "ticket", changes={"priority": "high"})

    assert reload_record(ticket).due_at == ticket.created_at + timedelta(days=1)


def test_edit_that_changes_nothing_adds_no_event(manager_client):
    ticket = TicketFactory()

    response = update_ticket(manager_client, ticket, "ticket", changes={"priority": "medium"})

    assert get_saved_ticket(response)["events"] == []


@pytest.mark.parametrize("values", [{"active": False}, {"modules": [Module.AUDITS]}])
def test_assignee_who_cannot_open_tickets_is_refused(manager_client, values):
    response = assign_ticket(manager_client, TicketFactory(), UserFactory(**values))

    assert response.json["code"] == "ticket_assignee_unavailable"


def test_old_ticket_moves_between_phones_when_reassigned(manager_client, sign_in):
    old_assignee, new_assignee = UserFactory.create_batch(2, role=Role.RESOLVER)
    created_at = get_current_time() - timedelta(days=200)
    ticket = TicketFactory(assignee_id=old_assignee.id, created_at=created_at)
    old_client, new_client = sign_in(old_assignee), sign_in(new_assignee)
    old_cursor, new_cursor = old_client.pull_page()["cursor"], new_client.pull_page()["cursor"]

    assign_ticket(manager_client, ticket, new_assignee)

    assert old_client.pull_page(old_cursor)["removedIds"]["tickets"] == [str(ticket.id)]
    assert new_client.pull_ids("tickets", new_cursor) == [str(ticket.id)]
