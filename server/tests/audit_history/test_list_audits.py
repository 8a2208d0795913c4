from datetime import UTC, datetime

import pytest

from aislemark.access.roles import Role
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TemplateFactory,
    UserFactory,
    commit_organisation,
)

QUESTION_ID = "00000000-0000-4000-8000-000000000001"


def list_ids(client, **query):
    return [item["id"] for item in client.get("/audits", query_string=query).json["items"]]


def test_pages_are_newest_first(manager_client):
    audits = [AuditFactory(submitted_at=datetime(2026, 3, day, tzinfo=UTC)) for day in (1, 2, 3)]

    first_page = manager_client.get("/audits?limit=2").json

    assert [item["id"] for item in first_page["items"]] == [str(audits[2].id), str(audits[1].id)]
    assert list_ids(manager_client, cursor=first_page["nextCursor"]) == [str(audits[0].id)]


@pytest.mark.parametrize("search", ["மதுரை", "007", "PRIYA", "priya 007", "50%"])
def test_search_matches_store_name_code_and_auditor(manager_client, search):
    store = StoreFactory(name="மதுரை 50%", code="007")
    audit = AuditFactory(store=store, auditor=UserFactory(name="Priya Raman"))
    AuditFactory(store=StoreFactory(name="500 Quay", code="7"), auditor=UserFactory(name="Arun"))

    assert list_ids(manager_client, search=search) == [str(audit.id)]


@pytest.mark.parametrize(
    ("values", "query"),
    [
        ({"status": "rejected"}, {"status": "rejected"}),
        ({"major_fails": 2}, {"hasMajorFails": "true"}),
        ({"failed_question_ids": [QUESTION_ID]}, {"failedQuestionId": QUESTION_ID}),
        ({"has_applicable_answers": False}, {"inclusion": "not_applicable"}),
        (
            {"submitted_at": datetime(2020, 3, 1, tzinfo=UTC)},
            {"dateFrom": "2020-03-01", "dateTo": "2020-03-01"},
        ),
    ],
)
def test_value_filter_returns_only_matching_audits(manager_client, values, query):
    audit = AuditFactory(**values)
    AuditFactory()

    assert list_ids(manager_client, **query) == [str(audit.id)]


@pytest.mark.parametrize(
    "name", ["region", "storeId", "auditorId", "templateFamilyId", "categoryId"]
)
def test_relation_filter_returns_only_matching_audits(manager_client, name):
    template = TemplateFactory(family_id=TemplateFactory().id, version=2)
    audit = AuditFactory(template=template, store=StoreFactory(region="North"))
    AuditFactory()
    values = {
        "region": "North",
        "storeId": audit.store_id,
        "auditorId": audit.auditor_id,
        "templateFamilyId": template.family_id,
        "categoryId": template.categories[0]["id"],
    }

    assert list_ids(manager_client, **{name: values[name]}) == [str(audit.id)]


def test_archived_audit_is_listed_with_its_archive_time(manager_client):
    AuditFactory(archived_at=datetime(2026, 3, 1, tzinfo=UTC))

    [item] = manager_client.get("/audits").json["items"]

    assert item["archivedAt"] == "2026-03-01T00:00:00Z"


def test_auditor_lists_only_own_audits(sign_in):
    auditor = UserFactory()
    audit = AuditFactory(auditor=auditor)
    AuditFactory()

    assert list_ids(sign_in(auditor)) == [str(audit.id)]


def test_audits_of_another_organisation_are_excluded(manager_client):
    AuditFactory(organisation_id=commit_organisation())

    assert list_ids(manager_client) == []


def test_resolver_receives_403(sign_in):
    assert sign_in(UserFactory(role=Role.RESOLVER)).get("/audits").status_code == 403


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ("dateFrom=2026-03-02", "dateFrom"),
        ("dateFrom=2026-03-02&dateTo=2026-03-01", "dateTo"),
        ("dateFrom=2026-03-01&dateTo=2026-03-02&period=last_month", "period"),
        ("search=%00", "search"),
    ],
)
def test_invalid_filter_returns_422(manager_client, query, field_name):
    response = manager_client.get(f"/audits?{query}")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
