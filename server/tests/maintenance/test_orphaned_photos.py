import os
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import OperationalError

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.maintenance.photos import delete_orphaned_photos
from aislemark.photos.files import get_photo_path, write_file_atomically
from aislemark.photos.models import Photo
from tests.support.factories import StoreFactory, UserFactory
from tests.support.tickets import raise_ticket

EXPIRED_AGE = timedelta(days=31)


def set_file_age(path, age):
    timestamp = (get_current_time() - age).timestamp()
    os.utime(path, (timestamp, timestamp))


def has_photo_row(photo_id):
    return db.session.scalar(select(Photo.id).filter_by(id=photo_id)) is not None


@pytest.fixture
def client(sign_in):
    return sign_in(UserFactory())


@pytest.fixture
def create_photo(client, organisation_id):
    def upload_with_age(age):
        photo_id = uuid4()
        client.upload_photo(photo_id)
        received_at = get_current_time() - age
        db.session.execute(update(Photo).filter_by(id=photo_id).values(received_at=received_at))
        db.session.commit()
        set_file_age(get_photo_path(organisation_id, photo_id), age)
        return photo_id

    return upload_with_age


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_unattached_photo_is_kept_for_30_days(create_photo, organisation_id, age_days, is_kept):
    photo_id = create_photo(timedelta(days=age_days))

    delete_orphaned_photos()

    assert has_photo_row(photo_id) is is_kept
    assert get_photo_path(organisation_id, photo_id).exists() is is_kept


def test_attached_photo_is_kept(client, create_photo):
    photo_id = create_photo(EXPIRED_AGE)
    raise_ticket(client, StoreFactory(), photoIds=[photo_id])

    delete_orphaned_photos()

    assert client.get(f"/photos/{photo_id}").status_code == 200


def test_repeated_upload_restarts_retention(client, create_photo):
    photo_id = create_photo(EXPIRED_AGE)
    client.upload_photo(photo_id)

    delete_orphaned_photos()

    assert client.get(f"/photos/{photo_id}").status_code == 200


def test_deleted_photo_can_be_uploaded_again(client, create_photo):
    photo_id = create_photo(EXPIRED_AGE)
    delete_orphaned_photos()

    client.upload_photo(photo_id)

    assert client.get(f"/photos/{photo_id}").status_code == 200


def test_photo_with_uncommitted_attachment_is_kept(client, create_photo):
    photo_id = create_photo(EXPIRED_AGE)
    owner_values = {"owner_type": "ticket", "owner_id": uuid4()}

    with db.engine.begin() as connection:
        connection.execute(update(Photo).filter_by(id=photo_id).values(owner_values))
        delete_orphaned_photos()

    assert client.get(f"/photos/{photo_id}").status_code == 200


def test_no_file_is_deleted_during_an_uncommitted_photo_write(
    create_photo, organisation_id, monkeypatch
):
    monkeypatch.setattr("aislemark.maintenance.photos.TABLE_LOCK_TIMEOUT", "1ms")
    photo_id = create_photo(EXPIRED_AGE)
    concurrent_id = create_photo(timedelta())

    with db.engine.begin() as connection:
        connection.execute(delete(Photo).filter_by(id=concurrent_id))
        with pytest.raises(OperationalError, match="lock timeout"):
            delete_orphaned_photos()

    assert get_photo_path(organisation_id, photo_id).exists()


@pytest.mark.parametrize(
    ("file_name", "age", "is_kept"),
    [
        ("upload.tmp", timedelta(hours=25), False),
        ("upload.tmp", timedelta(hours=1), True),
        ("0b0f6f0e-6a53-4c0c-9a3e-1d1f0c1b2a3c.jpg", EXPIRED_AGE, False),
        ("0b0f6f0e-6a53-4c0c-9a3e-1d1f0c1b2a3c.jpg", timedelta(days=29), True),
        ("unrelated.jpg", EXPIRED_AGE, True),
    ],
)
def test_file_without_row_is_deleted_after_its_retention(organisation_id, file_name, age, is_kept):
    path = get_photo_path(organisation_id, uuid4()).with_name(file_name)
    write_file_atomically(path, b"content")
    set_file_age(path, age)

    delete_orphaned_photos()

    assert path.exists() is is_kept


def test_file_of_unknown_organisation_is_kept():
    path = get_photo_path(uuid4(), uuid4())
    write_file_atomically(path, b"content")
    set_file_age(path, EXPIRED_AGE)

    delete_orphaned_photos()

    assert path.exists()
