from operator import attrgetter

import pytest

from aislemark.access.roles import Module
from aislemark.features import COLLECTIONS
from tests.access import matrix
from tests.access.matrix import MANAGERS, Access, list_other_modules, select_keys
from tests.support.scenario import Scenario, create_foreign_scenario

PLAN_READERS = Access(("auditor", *MANAGERS), ("visits", "beat_plans"))

# The key is a collection and the `Scenario` attribute that holds the record's ID.
RECORD_ACCESS = {
    "alertPreferences:user.id": matrix.ANY_USER,
    "alertPreferences:colleague.id": matrix.NO_USER,
    "auditEvidence:rejected_audit.id": matrix.NO_USER,
    "auditEvidence:colleague_audit.id": matrix.REVIEWERS,
    "audits:rejected_audit.id": Access(("auditor", "qc", *MANAGERS), ("audits",)),
    "audits:colleague_audit.id": matrix.REVIEWERS,
    "beatPlans:visit.beat_plan_id": PLAN_READERS,
    "beatPlans:colleague_visit.beat_plan_id": matrix.PLANNERS,
    "checkIns:check_in.id": PLAN_READERS,
    "checkIns:colleague_audit.check_in_id": matrix.PLANNERS,
    "notifications:notification.id": matrix.ANY_USER,
    "notifications:colleague_notification.id": matrix.NO_USER,
    "organisationSettings:user.organisation_id": matrix.ANY_USER,
    "stores:store.id": matrix.ANY_USER,
    "templates:template.id": matrix.ANY_USER,
    "templates:draft_template.id": matrix.TEMPLATE_EDITORS,
    "tickets:ticket.id": matrix.TICKET_USERS,
    "tickets:colleague_ticket.id": Access(
        ("resolver", *MANAGERS), ("tickets",), requires_role=True
    ),
    "userAccounts:colleague.id": matrix.USER_MANAGERS,
    "users:colleague.id": matrix.ANY_USER,
    "visits:visit.id": PLAN_READERS,
    "visits:colleague_visit.id": matrix.PLANNERS,
}


def list_pulled_keys(page, scenario):
    """Return the keys of `RECORD_ACCESS` whose record in `scenario` is in the pull's `page`."""
    pulled_keys = []
    for key in RECORD_ACCESS:
        collection_name, id_attribute = key.split(":")
        record_ids = [record["id"] for record in page["records"].get(collection_name, [])]
        if str(attrgetter(id_attribute)(scenario)) in record_ids:
            pulled_keys.append(key)
    return pulled_keys


def pull_keys(**user_values):
    scenario = Scenario(**user_values).commit_all_records()
    return list_pulled_keys(scenario.client.pull_page(), scenario)


def test_matrix_has_every_collection():
    expected_names = {collection.name for collection in COLLECTIONS}

    assert {key.split(":")[0] for key in RECORD_ACCESS} == expected_names


@pytest.mark.parametrize("role", matrix.ROLES)
def test_full_pull_has_exactly_the_records_of_the_role(role):
    assert pull_keys(role=role) == select_keys(RECORD_ACCESS, lambda access: role in access.roles)


@pytest.mark.parametrize("role", matrix.ROLES)
def test_delta_pull_adds_exactly_the_records_of_the_role(role):
    scenario = Scenario(role=role)
    first_page = scenario.client.pull_page()

    delta_page = scenario.commit_all_records().client.pull_page(first_page["cursor"])

    pulled_keys = {*list_pulled_keys(first_page, scenario), *list_pulled_keys(delta_page, scenario)}
    assert pulled_keys == set(select_keys(RECORD_ACCESS, lambda access: role in access.roles))


@pytest.mark.parametrize("key", select_keys(RECORD_ACCESS, lambda access: access.modules))
def test_admin_with_the_module_switched_off_does_not_pull_the_record(key):
    assert key not in pull_keys(role="admin", modules=list_other_modules(RECORD_ACCESS[key]))


@pytest.mark.parametrize("key", select_keys(RECORD_ACCESS, lambda access: access.requires_role))
def test_granted_module_does_not_replace_a_required_role(key):
    assert key not in pull_keys(role="qc", modules=list(Module))


def test_pull_has_no_record_of_another_organisation():
    client = Scenario(role="admin", modules=list(Module)).commit_all_records().client
    foreign_scenario = create_foreign_scenario().commit_all_records()

    assert list_pulled_keys(client.pull_page(), foreign_scenario) == []


def test_auditor_does_not_pull_the_email_of_a_colleague():
    scenario = Scenario().commit_all_records()

    assert scenario.colleague.email not in scenario.client.get("/sync").text
