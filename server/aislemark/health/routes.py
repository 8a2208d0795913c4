from flask_smorest import Blueprint
from marshmallow import fields

from aislemark.access.policy import ANONYMOUS, require_policy
from aislemark.schemas import BaseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(BaseSchema):
    service = fields.String(required=True)


@blueprint.get("/health")
@require_policy(ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is serving requests."""
    return {"service": "aislemark"}
