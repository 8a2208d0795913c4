import pytest

from aislemark.access.roles import DEFAULT_MODULES
from tests.support.audit_payloads import build_answer_input
from tests.support.factories import (
    AuditFactory,
    TemplateFactory,
    UserFactory,
    build_answer,
    build_category,
    build_question,
    reload_record,
)
from tests.support.reviews import build_decisions, finish_review, start_review
from tests.support.vectors import load_vectors

VECTORS = load_vectors("auditTransitions")
CASES = [(actor, item) for actor in VECTORS["actors"] for item in VECTORS["transitions"]]
PERMITTED_CASES = [(actor, item) for actor, item in CASES if item["action"] in actor["actions"]]
FORBIDDEN_CASES = [case for case in CASES if case not in PERMITTED_CASES]

QUESTION = build_question()
RESUBMISSION = {"submissionNumber": 1, "answers": [build_answer_input(QUESTION)]}
ACTION_SENDERS = {
    "start": lambda client, audit: start_review(client, audit.id),
    "approve": lambda client, audit: finish_review(
        client, audit.id, build_decisions(audit, "approved")
    ),
    "reject": lambda client, audit: finish_review(
        client, audit.id, build_decisions(audit, "rejected")
    ),
    "resubmit": lambda client, audit: client.send_item(
        "audit", "update", RESUBMISSION, entity_id=audit.id
    ),
}


@pytest.fixture
def send_action(sign_in):
    """Return a function that sends a vector's action, and returns the HTTP and audit statuses."""

    def send_vector_action(actor, transition):
        modules = [*DEFAULT_MODULES[actor["role"]], *actor["extraModules"]]
        user = UserFactory(role=actor["role"], modules=modules)
        status = transition["from"]
        qc_state = status if status in ("approved", "rejected") else "pending"
        audit = AuditFactory(
            auditor=user if actor["isAuditor"] else UserFactory(),
            template=TemplateFactory(categories=[build_category(QUESTION)]),
            answers=[build_answer(QUESTION, qcState=qc_state)],
            status=status,
        )
        response = ACTION_SENDERS[transition["action"]](sign_in(user), audit)
        return response.status_code, reload_record(audit).status

    return send_vector_action


@pytest.mark.parametrize(("actor", "transition"), PERMITTED_CASES)
def test_permitted_action_follows_the_transition_table(send_action, actor, transition):
    assert send_action(actor, transition) == (transition["httpStatus"], transition["to"])


@pytest.mark.parametrize(("actor", "transition"), FORBIDDEN_CASES)
def test_forbidden_action_returns_403_and_keeps_the_status(send_action, actor, transition):
    assert send_action(actor, transition) == (403, transition["from"])


@pytest.mark.parametrize("vector", VECTORS["outcomes"])
def test_decisions_determine_the_outcome(sign_in, vector):
    audit = AuditFactory()
    client = sign_in(UserFactory(role="qc"))

    finish_review(client, audit.id, build_decisions(audit, *vector["qcStates"]))

    assert reload_record(audit).status == (vector["outcome"] or "submitted")
