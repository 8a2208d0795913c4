from datetime import timedelta

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from aislemark.organisations.visit_bounds import update_future_visit_bounds
from aislemark.sync.revisions import begin_write
from aislemark.time_zones import calculate_day_bounds
from aislemark.visits.models import VisitStatus
from tests.support.factories import StoreFactory, UserFactory, VisitFactory, reload_record

SETTINGS = {
    "name": "Fresh Foods",
    "timeZone": "Asia/Kolkata",
    "ticketCategories": ["Lifts", "Other"],
    "ticketDueHours": {"high": 4, "medium": 48, "low": 240},
}


@pytest.fixture
def admin_client(sign_in):
    return sign_in(UserFactory(role=Role.ADMIN))


@pytest.fixture
def save_settings(organisation_id):
    base_updated_at = db.session.get_one(OrganisationSettings, organisation_id).updated_at

    def send_settings(client, **overrides):
        payload = {**SETTINGS, "baseUpdatedAt": base_updated_at, **overrides}
        return client.send_item(
            "organisationSettings", "update", payload, entity_id=organisation_id
        )

    return send_settings


def create_visit(day_offset, **values):
    return VisitFactory(date=get_current_time().date() + timedelta(days=day_offset), **values)


def read_bounds(visit):
    reload_record(visit)
    return visit.starts_at, visit.ends_at


def test_saved_settings_reach_every_user(sign_in, admin_client, save_settings):
    save_settings(admin_client)

    [settings] = sign_in(UserFactory()).pull_page()["records"]["organisationSettings"]
    assert settings.items() >= SETTINGS.items()


def test_manager_cannot_change_settings(sign_in, save_settings):
    assert save_settings(sign_in(UserFactory(role=Role.MANAGER))).status_code == 403


def test_second_admin_gets_a_conflict(sign_in, admin_client, save_settings):
    save_settings(admin_client)

    assert save_settings(sign_in(UserFactory(role=Role.ADMIN))).json["code"] == "edit_conflict"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"timeZone": "Europe"}, "timeZone"),
        ({"ticketCategories": []}, "ticketCategories"),
        ({"ticketCategories": ["Lifts", " lifts"]}, "ticketCategories"),
        ({"ticketDueHours": {"high": 0, "medium": 1, "low": 1}}, "ticketDueHours.high"),
        ({"ticketDueHours": {"high": 1, "medium": 1, "low": 8761}}, "ticketDueHours.low"),
    ],
)
def test_invalid_setting_is_named(admin_client, save_settings, overrides, expected_field):
    assert list(save_settings(admin_client, **overrides).json["fieldErrors"]) == [expected_field]


def test_future_visit_follows_the_new_time_zone(admin_client, save_settings):
    visit = create_visit(2)
    cursor = admin_client.pull_page()["cursor"]

    save_settings(admin_client)

    assert read_bounds(visit) == calculate_day_bounds(visit.date, "Asia/Kolkata")
    assert admin_client.pull_ids("visits", cursor) == [str(visit.id)]


@pytest.mark.parametrize(
    ("day_offset", "values"),
    [(-2, {}), (0, {"status": VisitStatus.CHECKED_IN}), (2, {"store__time_zone": "UTC"})],
    ids=["past", "checked in", "store with its own time zone"],
)
def test_other_visit_keeps_its_bounds(admin_client, save_settings, day_offset, values):
    visit = create_visit(day_offset, **values)

    save_settings(admin_client)

    assert read_bounds(visit) == calculate_day_bounds(visit.date, "UTC")


def test_future_visit_follows_its_stores_time_zone(organisation_id):
    visit = create_visit(2, store=StoreFactory(time_zone="Pacific/Auckland"))

    update_future_visit_bounds(begin_write(organisation_id), [visit.store_id])

    assert read_bounds(visit) == calculate_day_bounds(visit.date, "Pacific/Auckland")
