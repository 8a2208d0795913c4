import os
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import update

from aislemark.access.roles import Role
from aislemark.extensions import db
from aislemark.limits import MAX_PHOTO_UPLOAD_BYTES
from aislemark.photos.files import get_photo_path
from aislemark.photos.models import Photo
from tests.support.api_client import create_jpeg
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TicketFactory,
    UserFactory,
    commit_organisation,
)
from tests.support.tickets import raise_ticket


@pytest.fixture
def client(sign_in):
    return sign_in(UserFactory())


@pytest.fixture
def photo_id(client):
    photo_id = uuid4()
    client.upload_photo(photo_id, create_jpeg((1600, 1200)))
    return photo_id


def test_upload_returns_remote_key(client):
    photo_id = uuid4()

    assert client.upload_photo(photo_id).json["remoteKey"].endswith(f"{photo_id}.jpg")


def test_repeated_upload_succeeds(client, photo_id):
    assert client.upload_photo(photo_id).status_code == 200


def test_repeated_upload_keeps_first_content(client, photo_id):
    client.upload_photo(photo_id, create_jpeg(color="red"))

    assert client.get(f"/photos/{photo_id}").data == create_jpeg((1600, 1200))


def test_upload_with_another_users_photo_id_returns_409(sign_in, photo_id):
    assert sign_in(UserFactory()).upload_photo(photo_id).status_code == 409


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", create_jpeg((800, 600))[:-2000], create_jpeg((4097, 8))],
    ids=["empty", "html", "truncated", "too_wide"],
)
def test_upload_of_invalid_jpeg_returns_422(client, content):
    response = client.upload_photo(uuid4(), content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_photo")


def test_upload_over_size_limit_returns_413(client):
    assert client.upload_photo(uuid4(), bytes(MAX_PHOTO_UPLOAD_BYTES + 1)).status_code == 413


def test_thumbnail_is_scaled_down(client, photo_id):
    response = client.get(f"/photos/{photo_id}?thumbnail=true")

    assert Image.open(BytesIO(response.data)).size == (480, 360)


def test_download_from_another_organisation_returns_404(sign_in, photo_id):
    admin = UserFactory(role=Role.ADMIN, organisation_id=commit_organisation())

    assert sign_in(admin).get(f"/photos/{photo_id}").status_code == 404


def test_download_of_another_users_unattached_photo_returns_403(sign_in, photo_id):
    assert sign_in(UserFactory(role=Role.ADMIN)).get(f"/photos/{photo_id}").status_code == 403


@pytest.mark.parametrize(
    ("owner_type", "owner_factory", "role", "expected_status"),
    [
        ("answer", AuditFactory, Role.QC, 200),
        ("answer", AuditFactory, Role.MANAGER, 200),
        ("answer", AuditFactory, Role.AUDITOR, 403),
        ("ticket", TicketFactory, Role.RESOLVER, 200),
        ("ticket", TicketFactory, Role.QC, 403),
    ],
)
def test_download_is_authorised_by_owner(
    sign_in, photo_id, owner_type, owner_factory, role, expected_status
):
    owner_values = {"owner_type": owner_type, "owner_id": owner_factory().id}
    db.session.execute(update(Photo).filter_by(id=photo_id).values(owner_values))
    db.session.commit()

    response = sign_in(UserFactory(role=role)).get(f"/photos/{photo_id}")

    assert response.status_code == expected_status


def test_repeated_upload_restores_lost_file(client, organisation_id, photo_id):
    get_photo_path(organisation_id, photo_id).unlink()

    client.upload_photo(photo_id, create_jpeg((1600, 1200)))

    assert client.get(f"/photos/{photo_id}").data == create_jpeg((1600, 1200))


def test_upload_of_other_content_for_lost_file_returns_409(client, organisation_id, photo_id):
    get_photo_path(organisation_id, photo_id).unlink()

    assert client.upload_photo(photo_id, create_jpeg(color="red")).status_code == 409


def test_upload_flushes_file_and_each_new_directory_entry(client, organisation_id, monkeypatch):
    photo_id = uuid4()
    flushed_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda fd: flushed_inodes.add(os.fstat(fd).st_ino))

    client.upload_photo(photo_id)

    path = get_photo_path(organisation_id, photo_id)
    assert flushed_inodes == {entry.stat().st_ino for entry in (path, *path.parents[:3])}


def test_attaching_photo_with_lost_file_returns_unknown_photo(client, organisation_id, photo_id):
    get_photo_path(organisation_id, photo_id).unlink()

    error = raise_ticket(client, StoreFactory(), photoIds=[photo_id]).json

    assert (error["code"], error["details"]["photoIds"]) == ("unknown_photo", [str(photo_id)])
