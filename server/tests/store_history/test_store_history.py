from datetime import timedelta
from uuid import uuid4

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.limits import MAX_HISTORY_AUDIT_COUNT, MAX_HISTORY_STORE_COUNT
from aislemark.tickets.models import TicketStatus
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TicketFactory,
    UserFactory,
    commit_organisation,
)
from tests.support.statements import count_statements


def fetch_histories(client, *stores):
    body = {"storeIds": [store.id for store in stores]}
    return client.post("/store-history", json=body).json["items"]


def create_store_with_history(**overrides):
    store = StoreFactory(**overrides)
    AuditFactory(store=store, **overrides)
    TicketFactory(store=store, **overrides)
    return store


def create_daily_audits(store, audit_count):
    """Return the IDs of `audit_count` new audits, newest first."""
    times = [get_current_time() - timedelta(days=index) for index in range(audit_count)]
    return [str(AuditFactory(store=store, submitted_at=time).id) for time in times]


def list_ids(records):
    return [record["id"] for record in records]


def test_each_store_has_its_latest_audits_newest_first(sign_in):
    store, other_store = StoreFactory.create_batch(2)
    audit_ids = create_daily_audits(store, MAX_HISTORY_AUDIT_COUNT + 1)
    other_audit_ids = create_daily_audits(other_store, 2)

    history, other_history = fetch_histories(sign_in(UserFactory()), store, other_store)

    assert list_ids(history["audits"]) == audit_ids[:MAX_HISTORY_AUDIT_COUNT]
    assert list_ids(other_history["audits"]) == other_audit_ids


def test_audit_summary_has_failed_questions_but_no_answers(sign_in):
    store, question_id = StoreFactory(), uuid4()
    AuditFactory(store=store, failed_question_ids=[question_id])

    [history] = fetch_histories(sign_in(UserFactory()), store)

    assert history["audits"][0]["failedQuestionIds"] == [str(question_id)]
    assert "answers" not in history["audits"][0]


def test_archived_and_resolved_records_are_excluded(sign_in):
    store = StoreFactory()
    AuditFactory(store=store, archived_at=get_current_time())
    TicketFactory(store=store, archived_at=get_current_time())
    TicketFactory(store=store, status=TicketStatus.RESOLVED, resolution_note="Replaced the tubes.")
    ticket = TicketFactory(store=store, status=TicketStatus.IN_PROGRESS)

    [history] = fetch_histories(sign_in(UserFactory()), store)

    assert (history["audits"], list_ids(history["tickets"])) == ([], [str(ticket.id)])


@pytest.mark.parametrize(
    ("role", "expected_counts"),
    [(Role.AUDITOR, (1, 1)), (Role.QC, (1, 0)), (Role.RESOLVER, (0, 1))],
)
def test_each_part_needs_its_module(sign_in, role, expected_counts):
    [history] = fetch_histories(sign_in(UserFactory(role=role)), create_store_with_history())

    assert (len(history["audits"]), len(history["tickets"])) == expected_counts


def test_another_organisations_store_has_no_history(sign_in):
    store = create_store_with_history(organisation_id=commit_organisation())

    [history] = fetch_histories(sign_in(UserFactory(role=Role.ADMIN)), store)

    assert (history["audits"], history["tickets"]) == ([], [])


@pytest.mark.parametrize("store_count", [0, MAX_HISTORY_STORE_COUNT + 1])
def test_store_count_outside_limit_returns_422(sign_in, store_count):
    body = {"storeIds": [uuid4()] * store_count}

    assert sign_in(UserFactory()).post("/store-history", json=body).status_code == 422


def count_request_statements(client, store_count):
    body = {"storeIds": [create_store_with_history().id for _ in range(store_count)]}
    return count_statements(client.post, "/store-history", json=body)


def test_statement_count_does_not_grow_with_store_count(sign_in):
    client = sign_in(UserFactory())

    assert count_request_statements(client, 5) == count_request_statements(client, 1)
