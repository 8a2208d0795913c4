"""Calls the API as a phone does."""

from io import BytesIO
from uuid import uuid4

from flask import current_app
from flask.testing import FlaskClient
from PIL import Image

from aislemark.auth.sessions import create_session_token
from aislemark.clock import get_current_time
from aislemark.extensions import db


def create_jpeg(size=(64, 48), color="teal"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG")
    return output.getvalue()


def build_outbox_item(entity, op, payload, *, entity_id=None, item_id=None, sent_at=None):
    return {
        "id": item_id or uuid4(),
        "entity": entity,
        "entityId": entity_id or uuid4(),
        "op": op,
        "payload": payload,
        "sentAt": sent_at or get_current_time(),
    }


def build_photo_form(photo_id, content=None, source="camera"):
    return {
        "id": str(photo_id),
        "source": source,
        "takenAt": get_current_time().isoformat(),
        "file": (BytesIO(create_jpeg() if content is None else content), "photo.jpg"),
    }


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        # A new application context gives the request its own database session, as in production.
        with self.application.app_context():
            response = super().open(*args, **{"buffered": True, **kwargs})
        # Werkzeug spools a large request body to a temporary file and leaves it open.
        response.request.input_stream.close()
        return response

    def send_item(self, entity, op, payload, **options):
        return self.post("/outbox", json=build_outbox_item(entity, op, payload, **options))

    def pull_page(self, since=""):
        return self.get("/sync", query_string={"since": since}).json

    def pull_ids(self, collection_name, since=""):
        return [
            record["id"] for record in self.pull_page(since)["records"].get(collection_name, [])
        ]

    def upload_photo(self, photo_id, content=None, source="camera"):
        return self.post("/photos", data=build_photo_form(photo_id, content, source))


def create_signed_in_client(user):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user.id)}"
    db.session.commit()
    return client
