from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import AUTHENTICATED, require_policy
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.sync.cursor import decode_cursor, encode_cursor
from aislemark.sync.pull import pull_page, record_sync_time
from aislemark.sync.schemas import PullPageSchema, PullQuerySchema

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
@require_policy(AUTHENTICATED)
@blueprint.arguments(PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PullPageSchema)
def pull_changes(since: str) -> Response:
    """Return one page of the records that changed after the cursor `since`."""
    actor = get_actor()
    page = pull_page(actor, decode_cursor(since))
    record_sync_time(actor)
    # Commit even without a change: psycopg discards its prepared statements at a rollback.
    db.session.commit()
    return jsonify(
        **page.changes.to_json(),
        cursor=encode_cursor(page.cursor),
        hasMore=page.cursor.bound_revision is not None,
        startsFullPull=page.starts_full_pull,
        serverTime=get_current_time(),
    )
