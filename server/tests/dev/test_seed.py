from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.visits.models import Visit
from dev.seed.load import load_seed
from dev.seed.users import PASSWORD
from tests.support.factories import reload_record, update_record


def count_rows_by_table():
    return {
        table.name: db.session.scalar(select(func.count()).select_from(table))
        for table in db.metadata.sorted_tables
    }


def list_visit_dates(user):
    return set(db.session.scalars(select(Visit.date).where(Visit.assignee_id == user.id)))


def test_seeded_auditor_can_sign_in(anonymous_client):
    load_seed()

    credentials = {"email": "auditor@example.com", "password": PASSWORD}
    response = anonymous_client.post("/auth/login", json=credentials)

    assert response.json["user"]["role"] == "auditor"


def test_seed_plans_every_date_from_yesterday_to_seven_days_ahead():
    context = load_seed()

    expected_dates = {context.today + timedelta(days=offset) for offset in range(-1, 8)}
    assert list_visit_dates(context.users[0]) >= expected_dates


def test_second_run_adds_no_rows():
    load_seed()
    expected_counts = count_rows_by_table()

    load_seed()

    assert count_rows_by_table() == expected_counts


def test_second_run_keeps_an_edited_store():
    store = load_seed().stores[0]
    update_record(store, code="EDITED", name="Edited")

    load_seed()

    assert reload_record(store).name == "Edited"


def test_run_on_a_later_date_adds_current_plans():
    load_seed()

    with time_machine.travel(get_current_time() + timedelta(days=2)):
        context = load_seed()
        expected_date = context.today + timedelta(days=7)

    assert expected_date in list_visit_dates(context.users[0])
