from itertools import product

import pytest

from aislemark.access.roles import Module, Role
from aislemark.clock import get_current_time
from tests.support.factories import TicketFactory, UserFactory, reload_record
from tests.support.tickets import assign_ticket, change_status, update_ticket
from tests.support.vectors import load_vectors

VECTORS = load_vectors("ticketTransitions")
TRANSITIONS = {(item["action"], item["fromStatus"]): item for item in VECTORS["transitions"]}
ACTORS = {actor["name"]: actor for actor in VECTORS["actors"]}
ACTIONS = list(dict.fromkeys(action for action, _ in TRANSITIONS))
PERMITTED_CASES = [
    (*key, name) for key, item in TRANSITIONS.items() for name in item["permittedActors"]
]
# A manager who sends their own ID assigns the ticket, which is permitted.
FORBIDDEN_CASES = [
    (action, status, name)
    for (action, status), name in product(TRANSITIONS, ACTORS)
    if (action, status, name) not in PERMITTED_CASES
    and not (action == "take" and ("assign", status, name) in PERMITTED_CASES)
]
INVALID_CASES = [key for key in product(ACTIONS, VECTORS["statuses"]) if key not in TRANSITIONS]


def send_action(client, user, ticket, action):
    match action:
        case "assign":
            return assign_ticket(client, ticket, UserFactory(role=Role.RESOLVER))
        case "take":
            return assign_ticket(client, ticket, user)
        case "unassign":
            return assign_ticket(client, ticket, None)
        case "edit":
            return update_ticket(client, ticket, "ticket", changes={"priority": "high"})
        case "archive":
            return update_ticket(client, ticket, "ticketArchive", text="Raised twice.")
        case _:
            return change_status(client, ticket, action, text="Replaced the tubes.")


@pytest.fixture
def perform_action(sign_in):
    """Return a function that acts on a new ticket and returns the response and the ticket."""

    def create_ticket_and_act(action, status, actor_name, **ticket_values):
        actor = ACTORS[actor_name]
        user = UserFactory(role=Role(actor["role"]), modules=[Module.TICKETS])
        other_user = UserFactory(role=Role.RESOLVER)
        ticket = TicketFactory(
            status=status,
            raiser=user if actor["isRaiser"] else other_user,
            assignee_id={"self": user.id, "other": other_user.id}.get(actor["assignee"]),
            **ticket_values,
        )
        return send_action(sign_in(user), user, ticket, action), reload_record(ticket)

    return create_ticket_and_act


@pytest.mark.parametrize(("action", "status", "actor_name"), PERMITTED_CASES)
def test_permitted_action_sets_status_and_adds_event(perform_action, action, status, actor_name):
    response, ticket = perform_action(action, status, actor_name)

    assert response.status_code == 200
    assert ticket.status == TRANSITIONS[action, status]["toStatus"]
    assert len(ticket.events) == 1


@pytest.mark.parametrize(("action", "status", "actor_name"), FORBIDDEN_CASES)
def test_action_without_authority_returns_403(perform_action, action, status, actor_name):
    response, ticket = perform_action(action, status, actor_name)

    assert response.status_code == 403
    assert (ticket.status, ticket.events) == (status, [])


@pytest.mark.parametrize(("action", "status"), INVALID_CASES)
def test_action_from_wrong_status_returns_invalid_transition(perform_action, action, status):
    response, _ = perform_action(action, status, "manager")

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize(("action", "status"), TRANSITIONS)
def test_action_on_archived_ticket_returns_invalid_transition(perform_action, action, status):
    response, _ = perform_action(action, status, "manager", archived_at=get_current_time())

    assert response.json["code"] == "invalid_transition"


def test_resolve_stores_the_note_and_the_time(perform_action):
    _, ticket = perform_action("resolve", "in_progress", "assignee")

    assert ticket.resolution_note == "Replaced the tubes."
    assert ticket.resolved_at >= ticket.created_at


def test_reopen_records_a_reopened_event_and_clears_the_resolution(perform_action):
    resolution = {"resolved_at": get_current_time(), "resolution_note": "Fixed."}

    _, ticket = perform_action("reopen", "resolved", "raiser", **resolution)

    assert ticket.events[0]["toStatus"] == "reopened"
    assert (ticket.resolved_at, ticket.resolution_note) == (None, None)


@pytest.mark.parametrize("text", [None, "", "   "])
def test_resolve_without_note_returns_422(sign_in, text):
    client = sign_in(UserFactory(role=Role.MANAGER))

    response = change_status(client, TicketFactory(status="in_progress"), "resolve", text=text)

    assert response.status_code == 422
    assert "text" in response.json["fieldErrors"]
