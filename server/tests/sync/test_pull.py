from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.organisations.models import Organisation
from aislemark.sync import pull
from tests.support.factories import (
    StoreFactory,
    TicketFactory,
    UserFactory,
    commit_organisation,
    reload_record,
    update_record,
)


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(sign_in, user):
    return sign_in(user)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_CAPACITY", 3)


def pull_all_pages(client, since=""):
    pages = [client.pull_page(since)]
    while pages[-1]["hasMore"]:
        pages.append(client.pull_page(pages[-1]["cursor"]))
    return pages


def get_store_ids(pages):
    return sorted(store["id"] for page in pages for store in page["records"].get("stores", []))


def update_organisation(organisation_id, **values):
    db.session.execute(update(Organisation).filter_by(id=organisation_id).values(values))
    db.session.commit()


def test_first_pull_returns_only_own_organisation(client):
    store = StoreFactory()
    StoreFactory(organisation_id=commit_organisation())

    assert client.pull_ids("stores") == [str(store.id)]


def test_pull_without_changes_is_empty(client):
    page = client.pull_page(client.pull_page()["cursor"])

    assert (page["records"], page["removedIds"], page["hasMore"]) == ({}, {}, False)


def test_delta_returns_only_changed_records(client):
    changed_store, _ = StoreFactory.create_batch(2)
    cursor = client.pull_page()["cursor"]

    update_record(changed_store, name="Renamed")

    assert client.pull_ids("stores", cursor) == [str(changed_store.id)]


def test_delta_lists_record_that_left_scope_as_removed(client, user):
    ticket = TicketFactory(assignee_id=user.id)
    cursor = client.pull_page()["cursor"]

    update_record(ticket, assignee_id=None)

    assert client.pull_page(cursor)["removedIds"] == {"tickets": [str(ticket.id)]}


def test_full_pull_has_no_removed_ids(client):
    TicketFactory()

    assert client.pull_page()["removedIds"] == {}


@pytest.mark.usefixtures("small_pages")
def test_pages_return_each_record_once(client):
    stores = StoreFactory.create_batch(8)

    assert get_store_ids(pull_all_pages(client)) == sorted(str(store.id) for store in stores)


@pytest.mark.usefixtures("small_pages")
def test_record_changed_between_pages_arrives_in_next_delta(client):
    stores = StoreFactory.create_batch(8)
    first_cursor = client.pull_page()["cursor"]
    update_record(stores[-1], name="Renamed")
    last_cursor = pull_all_pages(client, first_cursor)[-1]["cursor"]

    assert client.pull_ids("stores", last_cursor) == [str(stores[-1].id)]


def test_changed_access_version_starts_full_pull(client, user):
    cursor = client.pull_page()["cursor"]

    update_record(user, access_version=2)

    assert client.pull_page(cursor)["startsFullPull"] is True


@pytest.mark.parametrize("values", [{"epoch": uuid4()}, {"revision": 1}], ids=["epoch", "revision"])
def test_restored_database_starts_full_pull(client, organisation_id, values):
    cursor = client.pull_page()["cursor"]

    update_organisation(organisation_id, **values)

    assert client.pull_page(cursor)["startsFullPull"] is True


def test_unreadable_cursor_starts_full_pull(client):
    assert client.pull_page("not a cursor")["startsFullPull"] is True


def test_pull_records_last_sync_time(client, user):
    client.pull_page()

    assert reload_record(user).last_sync_at is not None


def test_change_without_begin_write_raises():
    store = StoreFactory()
    store.name = "Renamed"

    with pytest.raises(RuntimeError, match="without begin_write"):
        db.session.flush()


def test_users_with_equal_permissions_pull_their_own_records(sign_in):
    users = UserFactory.create_batch(2)
    tickets = [TicketFactory(raiser=user) for user in users]

    pulled_ids = [sign_in(user).pull_ids("tickets") for user in users]

    assert pulled_ids == [[str(ticket.id)] for ticket in tickets]


def test_retention_follows_the_time_of_each_pull(client, user, time_machine):
    ticket = TicketFactory(raiser=user, closed_at=get_current_time() - timedelta(days=29))
    earlier_ids = client.pull_ids("tickets")

    time_machine.move_to(get_current_time() + timedelta(days=2))

    assert (earlier_ids, client.pull_ids("tickets")) == ([str(ticket.id)], [])
