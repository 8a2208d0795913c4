from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import AUTHENTICATED, require_policy
from aislemark.store_history.queries import read_store_histories
from aislemark.store_history.schemas import StoreHistoryListSchema, StoreHistoryRequestSchema

blueprint = Blueprint("store_history", __name__)


# A read that uses POST, because a week's store IDs can exceed the length limit of a request line.
@blueprint.post("/store-history")
@require_policy(AUTHENTICATED)
@blueprint.arguments(StoreHistoryRequestSchema, as_kwargs=True)
@blueprint.response(200, StoreHistoryListSchema)
def list_store_histories(store_ids: list[UUID]) -> Response:
    """Return the recent audits and unresolved tickets of each store, newest first.

    A list is empty if the user's modules exclude it, or if the organisation has no such store.
    """
    return jsonify(items=read_store_histories(get_actor(), store_ids))
