from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import Policy, require_policy
from aislemark.access.roles import MANAGER_ROLES, Module
from aislemark.overview.queries import read_overview
from aislemark.overview.schemas import OverviewSchema

blueprint = Blueprint("overview", __name__)


@blueprint.get("/overview")
@require_policy(Policy(modules=[Module.AUDITS], roles=MANAGER_ROLES))
@blueprint.response(200, OverviewSchema)
def get_overview() -> Response:
    """Return the major findings of the last 7 days and the audits that await a fix."""
    return jsonify(read_overview(get_actor().organisation_id))
