from datetime import datetime

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TemplateFactory,
    TicketFactory,
    UserFactory,
    commit_organisation,
    update_record,
)

LIST_ROUTES = ["stores", "categories", "questions", "auditors", "unaudited-stores", "visits"]


@pytest.fixture
def settings(organisation_id):
    return db.session.get_one(OrganisationSettings, organisation_id)


@pytest.fixture
def audits_of_each_inclusion():
    AuditFactory(score_pct=81.2, major_fails=2, status="approved")
    AuditFactory(score_pct=81.3, major_fails=1, status="submitted")
    AuditFactory(score_pct=10, major_fails=9, status="rejected")
    AuditFactory(score_pct=20, major_fails=9, status="rejected", archived_at=get_current_time())
    AuditFactory(score_pct=30, major_fails=9, archived_at=get_current_time())
    AuditFactory(score_pct=100, has_applicable_answers=False)


def create_audit(submitted_at, score_pct):
    return AuditFactory(submitted_at=datetime.fromisoformat(submitted_at), score_pct=score_pct)


@pytest.mark.usefixtures("audits_of_each_inclusion")
def test_average_rounds_half_up_and_reports_each_excluded_audit_once(get_insight):
    assert get_insight("summary")["scores"] == {
        "averagePct": 81.3,  # (81.2 + 81.3) / 2 = 81.25
        "majorFails": 3,
        "countedCount": 2,
        "rejectedCount": 1,
        "archivedCount": 2,
        "notApplicableCount": 1,
    }


@pytest.mark.usefixtures("audits_of_each_inclusion")
@pytest.mark.parametrize(
    ("inclusion", "expected_scores"),
    [
        ("counted", {81.2, 81.3}),
        ("rejected", {10}),
        ("archived", {20, 30}),
        ("not_applicable", {100}),
    ],
)
def test_history_lists_the_audits_behind_each_count(manager_client, inclusion, expected_scores):
    items = manager_client.get(f"/audits?inclusion={inclusion}").json["items"]

    assert {item["scorePct"] for item in items} == expected_scores


def test_trend_averages_each_week_and_omits_empty_weeks(get_insight):
    create_audit("2026-01-19T00:00:00Z", 60)
    create_audit("2026-01-25T23:59:59Z", 71)
    create_audit("2026-03-09T00:00:00Z", 90)

    assert get_insight("summary", period="last_8_weeks")["trend"] == [
        {"dateFrom": "2026-01-19", "dateTo": "2026-01-25", "averagePct": 65.5, "auditCount": 2},
        {"dateFrom": "2026-03-09", "dateTo": "2026-03-15", "averagePct": 90, "auditCount": 1},
    ]


def test_daily_trend_follows_a_daylight_saving_change(get_insight, settings):
    update_record(settings, time_zone="America/Los_Angeles")
    # 8 March has 23 hours, so 9 March starts at 07:00 UTC instead of 08:00.
    create_audit("2026-03-09T06:59:59Z", 60)
    create_audit("2026-03-09T07:00:00Z", 90)

    trend = get_insight("summary", period="this_month")["trend"]

    assert {point["dateTo"]: point["averagePct"] for point in trend} == {
        "2026-03-08": 60,
        "2026-03-09": 90,
    }


def test_last_trend_interval_ends_with_the_period(get_insight):
    create_audit("2026-02-01T10:00:00Z", 60)

    [point] = get_insight("summary", dateFrom="2026-01-01", dateTo="2026-02-01")["trend"]

    assert (point["dateFrom"], point["dateTo"]) == ("2026-01-29", "2026-02-01")


def test_longest_valid_period_has_a_trend(get_insight):
    AuditFactory(score_pct=60)

    [point] = get_insight("summary", dateFrom="1900-01-01", dateTo="9000-01-01")["trend"]

    assert point["averagePct"] == 60


@pytest.mark.parametrize(
    ("time_zone", "submitted_at", "expected_count"),
    [
        ("Asia/Kolkata", "2026-02-28T18:29:59Z", 0),
        ("Asia/Kolkata", "2026-02-28T18:30:00Z", 1),
        ("Asia/Kolkata", "2026-03-10T18:29:59Z", 1),
        ("Asia/Kolkata", "2026-03-10T18:30:00Z", 0),
        ("America/Los_Angeles", "2026-03-01T07:59:59Z", 0),
        ("America/Los_Angeles", "2026-03-01T08:00:00Z", 1),
        ("America/Los_Angeles", "2026-03-11T06:59:59Z", 1),
        ("America/Los_Angeles", "2026-03-11T07:00:00Z", 0),
    ],
)
def test_period_bounds_are_midnights_of_the_organisation(
    get_insight, settings, time_zone, submitted_at, expected_count
):
    update_record(settings, time_zone=time_zone)
    create_audit(submitted_at, 80)

    summary = get_insight("summary", dateFrom="2026-03-01", dateTo="2026-03-10")

    assert summary["scores"]["countedCount"] == expected_count


@pytest.mark.parametrize(
    ("preset", "date_from", "date_to"),
    [
        ("last_7_days", "2026-03-10", "2026-03-16"),
        ("last_4_weeks", "2026-02-17", "2026-03-16"),
        ("last_52_weeks", "2025-03-18", "2026-03-16"),
        ("this_month", "2026-03-01", "2026-03-16"),
        ("last_month", "2026-02-01", "2026-02-28"),
    ],
)
def test_preset_starts_from_the_date_of_the_organisation(
    get_insight, settings, preset, date_from, date_to
):
    # At 12:00 UTC on 15 March, it is 16 March in Auckland.
    update_record(settings, time_zone="Pacific/Auckland")

    period = get_insight("summary", period=preset)["period"]

    assert period == {"dateFrom": date_from, "dateTo": date_to}


def test_region_and_template_family_restrict_the_average(get_insight):
    store = StoreFactory(region="தெற்கு")
    first_version = TemplateFactory()
    second_version = TemplateFactory(family_id=first_version.id, version=2)
    AuditFactory(store=store, template=first_version, score_pct=70)
    AuditFactory(store=store, template=second_version, score_pct=80)
    AuditFactory(store=store, score_pct=10)
    AuditFactory(template=first_version, score_pct=20)

    summary = get_insight("summary", region="தெற்கு", templateFamilyId=first_version.id)

    assert summary["scores"]["averagePct"] == 75


def test_empty_period_has_no_average(get_insight):
    AuditFactory()

    summary = get_insight("summary", period="last_month")

    assert summary["organisationHasAudits"]
    assert (summary["scores"]["averagePct"], summary["scores"]["majorFails"]) == (None, 0)
    assert (summary["trend"], summary["resolutionTimes"]) == ([], [])
    assert summary["visits"] == {"dueCount": 0, "doneCount": 0}


@pytest.mark.parametrize("name", ["stores", "categories", "questions", "auditors", "visits"])
def test_empty_period_has_empty_lists(get_insight, name):
    AuditFactory()

    assert get_insight(name, period="last_month")["items"] == []


@pytest.mark.parametrize("name", ["summary", *LIST_ROUTES])
def test_records_of_another_organisation_change_nothing(get_insight, name):
    expected = get_insight(name)
    other_id = commit_organisation()
    template = TemplateFactory(organisation_id=other_id)
    question_id = template.categories[0]["questions"][0]["id"]
    AuditFactory(organisation_id=other_id, template=template, failed_question_ids=[question_id])
    TicketFactory(organisation_id=other_id)

    assert get_insight(name) == expected


@pytest.mark.parametrize("name", ["summary", *LIST_ROUTES])
def test_user_without_the_module_receives_403(sign_in, name):
    assert sign_in(UserFactory(role=Role.QC)).get(f"/insights/{name}").status_code == 403
