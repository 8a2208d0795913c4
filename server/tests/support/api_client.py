"""Calls the API as a phone does."""

from io import BytesIO
from uuid import uuid4

from flask.testing import FlaskClient
from PIL import Image

from aislemark.clock import get_current_time


def create_jpeg(size=(64, 48), color="teal"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG")
    return output.getvalue()


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        # A new application context gives the request its own database session, as in production.
        with self.application.app_context():
            response = super().open(*args, **{"buffered": True, **kwargs})
        # Werkzeug spools a large request body to a temporary file and leaves it open.
        response.request.input_stream.close()
        return response

    def send_item(self, entity, op, payload, *, entity_id=None, item_id=None, sent_at=None):
        item = {
            "id": item_id or uuid4(),
            "entity": entity,
            "entityId": entity_id or uuid4(),
            "op": op,
            "payload": payload,
            "sentAt": sent_at or get_current_time(),
        }
        return self.post("/outbox", json=item)

    def pull_page(self, since=""):
        return self.get("/sync", query_string={"since": since}).json

    def pull_ids(self, collection_name, since=""):
        return [
            record["id"] for record in self.pull_page(since)["records"].get(collection_name, [])
        ]

    def upload_photo(self, photo_id, content=None, source="camera"):
        form = {
            "id": str(photo_id),
            "source": source,
            "takenAt": get_current_time().isoformat(),
            "file": (BytesIO(create_jpeg() if content is None else content), "photo.jpg"),
        }
        return self.post("/photos", data=form)
