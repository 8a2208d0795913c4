"""The number of SQL statements of a request does not depend on its row count."""

from uuid import uuid4

import pytest

from aislemark.access.roles import Role
from aislemark.audits.models import AuditStatus
from aislemark.clock import get_current_time
from aislemark.organisations.models import DEFAULT_TICKET_DUE_HOURS
from tests.support import factories
from tests.support.audit_payloads import build_answer_input
from tests.support.example_items import TICKET_VALUES
from tests.support.factories import NotificationFactory
from tests.support.plans import build_visit_input, create_plan_visits
from tests.support.reviews import build_decisions
from tests.support.scenario import Scenario
from tests.support.statements import count_statements


def add_records(admin, scenario_count):
    """Add `scenario_count` rows or more to every table that `admin` can list."""
    for _ in range(scenario_count):
        Scenario().commit_all_records().client.pull_page()
        NotificationFactory(user=admin.user)
        factories.StoreFactory()


def count_statements_by_path(app, client):
    rules = app.url_map.iter_rules()
    paths = [rule.rule for rule in rules if "GET" in rule.methods and not rule.arguments]
    return {path: count_statements(client.get, path) for path in paths}


@pytest.fixture
def admin(time_machine):
    # A pull also stores the sync time, once a minute.
    time_machine.move_to(get_current_time(), tick=False)
    scenario = Scenario(role=Role.ADMIN)
    scenario.client.pull_page()
    return scenario


def test_list_routes_and_first_pull_have_constant_statement_counts(app, admin):
    add_records(admin, scenario_count=1)
    expected_counts = count_statements_by_path(app, admin.client)

    add_records(admin, scenario_count=3)

    assert count_statements_by_path(app, admin.client) == expected_counts


def count_delta_statements(admin, scenario_count):
    cursor = admin.client.pull_page()["cursor"]
    add_records(admin, scenario_count)
    return count_statements(admin.client.get, "/sync", query_string={"since": cursor})


def test_delta_pull_has_constant_statement_count(admin):
    assert count_delta_statements(admin, 3) == count_delta_statements(admin, 1)


def test_pull_without_changes_only_authenticates(admin):
    assert count_delta_statements(admin, scenario_count=0) == 1


def create_audit(auditor, answer_count, qc_state, **values):
    questions = [factories.build_question() for _ in range(answer_count)]
    template = factories.TemplateFactory(categories=[factories.build_category(*questions)])
    answers = [factories.build_answer(question, qcState=qc_state) for question in questions]
    return factories.AuditFactory(auditor=auditor, template=template, answers=answers, **values)


def build_plan_edit(_user, row_count):
    visits = create_plan_visits(factories.UserFactory(), 3 * row_count)
    new_visits = create_plan_visits(factories.UserFactory(), row_count)
    return visits[0].beat_plan_id, {
        "visits": [build_visit_input(visit) for visit in [*visits[row_count:], *new_visits]],
        "removedVisitIds": [visit.id for visit in visits[:row_count]],
        "baseUpdatedAt": None,
    }


def build_cancellation(_user, row_count):
    plans = [create_plan_visits(factories.UserFactory(), 3) for _ in range(row_count)]
    return uuid4(), {"action": "cancel", "visitIds": [visits[0].id for visits in plans]}


def build_review(_user, row_count):
    audit = create_audit(factories.UserFactory(), row_count, "pending")
    decisions = build_decisions(audit, *["rejected"] * row_count)
    return audit.id, {"submissionNumber": 1, "decisions": decisions}


def build_resubmission(user, row_count):
    audit = create_audit(user, row_count, "rejected", status=AuditStatus.REJECTED)
    answers = [build_answer_input({"id": answer["questionId"]}) for answer in audit.answers]
    return audit.id, {"submissionNumber": 1, "answers": answers}


def build_template(_user, row_count):
    categories = [factories.build_category(factories.build_question()) for _ in range(row_count)]
    return uuid4(), {"name": "Food safety", "published": True, "categories": categories}


def build_template_archive(_user, row_count):
    family_id = factories.TemplateFactory().id
    for index in range(row_count):
        factories.TemplateFactory(family_id=family_id, version=index + 2)
    return family_id, {"archived": True}


def build_ticket(_user, recipient_count):
    factories.UserFactory.create_batch(recipient_count, role=Role.RESOLVER)
    store = factories.StoreFactory()
    return uuid4(), {**TICKET_VALUES, "storeId": store.id, "deviceAt": get_current_time()}


def build_read_marker(user, row_count):
    notifications = NotificationFactory.create_batch(row_count, user=user)
    return notifications[-1].id, {"includesEarlier": True}


def build_time_zone_change(user, row_count):
    create_plan_visits(factories.UserFactory(), row_count)
    return user.organisation_id, {
        "name": "Test Retail",
        "timeZone": f"Etc/GMT+{row_count}",
        "ticketCategories": ["Other"],
        "ticketDueHours": DEFAULT_TICKET_DUE_HOURS,
        "baseUpdatedAt": get_current_time(),
    }


# The tests of audit/create, beatPlan/create and the store import are with their features.
ITEM_BUILDERS = {
    "audit/update": build_resubmission,
    "beatPlan/update": build_plan_edit,
    "notification/update": build_read_marker,
    "organisationSettings/update": build_time_zone_change,
    "reviewFinish/update": build_review,
    "template/create": build_template,
    "templateArchive/update": build_template_archive,
    "ticket/create": build_ticket,
    "visitSelection/create": build_cancellation,
}


def count_item_statements(admin, item_type, row_count):
    entity_id, payload = ITEM_BUILDERS[item_type](admin.user, row_count)
    entity, op = item_type.split("/")
    return count_statements(admin.client.send_item, entity, op, payload, entity_id=entity_id)


@pytest.mark.parametrize("item_type", ITEM_BUILDERS)
def test_bulk_item_has_constant_statement_count(admin, item_type):
    expected_count = count_item_statements(admin, item_type, row_count=2)

    assert count_item_statements(admin, item_type, row_count=6) == expected_count
