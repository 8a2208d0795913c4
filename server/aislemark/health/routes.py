from flask_smorest import Blueprint

from aislemark.access.policy import ANONYMOUS, require_policy
from aislemark.extensions import limiter
from aislemark.health.schemas import HealthSchema, ReadinessSchema
from aislemark.health.service import check_readiness

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@require_policy(ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is serving requests."""
    return {"service": "aislemark"}


@blueprint.get("/ready")
@require_policy(ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.response(200, ReadinessSchema)
def get_readiness() -> dict[str, bool]:
    """Return 503 unless the process can store writes, which does not require Redis."""
    check_readiness()
    return {"is_redis_available": limiter.storage.check()}
