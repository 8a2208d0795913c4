from uuid import uuid4

import pytest


@pytest.fixture
def client(sign_in, auditor):
    return sign_in(auditor)


@pytest.fixture
def upload_photo(client):
    """Return a function that uploads the same image under a new ID, and returns the ID."""

    def upload_new_photo():
        photo_id = str(uuid4())
        client.upload_photo(photo_id)
        return photo_id

    return upload_new_photo
