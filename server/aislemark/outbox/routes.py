from flask import Response, jsonify, request
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import AUTHENTICATED, require_policy
from aislemark.extensions import db
from aislemark.features import OUTBOX_HANDLERS
from aislemark.outbox.schemas import OutboxItemSchema, create_item_schema
from aislemark.outbox.service import apply_item
from aislemark.sync.schemas import ChangeSetSchema

blueprint = Blueprint("outbox", __name__)

ITEM_SCHEMA = OutboxItemSchema()
ITEM_UNION = {"oneOf": [create_item_schema(handler) for handler in OUTBOX_HANDLERS.values()]}


@blueprint.post("/outbox")
@require_policy(AUTHENTICATED)
@blueprint.doc(
    requestBody={"required": True, "content": {"application/json": {"schema": ITEM_UNION}}}
)
@blueprint.response(200, ChangeSetSchema)
def send_item() -> Response:
    """Apply one outbox item and return the saved records. `id` is the idempotency key."""
    item = ITEM_SCHEMA.load(request.get_json())
    changes = apply_item(get_actor(), item)
    # Ends the read of `changes` without the rollback that would discard the prepared statements.
    db.session.commit()
    return jsonify(changes.to_json())
