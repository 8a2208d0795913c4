"""Every feature of the server."""

from aislemark.audit_history.feature import AUDIT_HISTORY_FEATURE
from aislemark.audits.feature import AUDITS_FEATURE
from aislemark.auth.feature import AUTH_FEATURE
from aislemark.evidence.feature import EVIDENCE_FEATURE
from aislemark.exports.feature import EXPORTS_FEATURE
from aislemark.health.feature import HEALTH_FEATURE
from aislemark.insights.feature import INSIGHTS_FEATURE
from aislemark.maintenance.feature import MAINTENANCE_FEATURE
from aislemark.notifications.feature import NOTIFICATIONS_FEATURE
from aislemark.organisations.feature import ORGANISATIONS_FEATURE
from aislemark.outbox.handler import OutboxHandler
from aislemark.overview.feature import OVERVIEW_FEATURE
from aislemark.photos.feature import PHOTOS_FEATURE
from aislemark.planning.feature import PLANNING_FEATURE
from aislemark.reviews.feature import REVIEWS_FEATURE
from aislemark.store_history.feature import STORE_HISTORY_FEATURE
from aislemark.store_import.feature import STORE_IMPORT_FEATURE
from aislemark.stores.feature import STORES_FEATURE
from aislemark.templates.feature import TEMPLATES_FEATURE
from aislemark.tickets.feature import TICKETS_FEATURE
from aislemark.users.feature import USERS_FEATURE
from aislemark.visits.feature import VISITS_FEATURE

# A pull sends collections in this order, so a record arrives after those that it references.
FEATURES = (
    HEALTH_FEATURE,
    AUTH_FEATURE,
    ORGANISATIONS_FEATURE,
    USERS_FEATURE,
    STORES_FEATURE,
    STORE_IMPORT_FEATURE,
    TEMPLATES_FEATURE,
    VISITS_FEATURE,
    PLANNING_FEATURE,
    PHOTOS_FEATURE,
    AUDITS_FEATURE,
    EVIDENCE_FEATURE,
    REVIEWS_FEATURE,
    TICKETS_FEATURE,
    STORE_HISTORY_FEATURE,
    AUDIT_HISTORY_FEATURE,
    INSIGHTS_FEATURE,
    EXPORTS_FEATURE,
    NOTIFICATIONS_FEATURE,
    OVERVIEW_FEATURE,
    MAINTENANCE_FEATURE,
)

COLLECTIONS = [collection for feature in FEATURES for collection in feature.collections]
OUTBOX_HANDLERS: dict[tuple[str, str], OutboxHandler] = {
    (handler.entity, handler.op): handler
    for feature in FEATURES
    for handler in feature.outbox_handlers
}
