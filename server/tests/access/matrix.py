"""Who may use each route and outbox item type, stated independently of the server's policies."""

from typing import NamedTuple

from aislemark.access.roles import Module, Role

ROLES = tuple(role.value for role in Role)
MANAGERS = ("manager", "admin")


class Access(NamedTuple):
    # The roles that have access with their default modules.
    roles: tuple[str, ...]
    # Access ends when all of these modules are switched off.
    modules: tuple[str, ...] = ()
    # Whether other roles stay without access when they are granted the modules.
    requires_role: bool = False


ANY_USER = Access(ROLES)
NO_USER = Access(roles=())
AUDIT_READERS = Access(("auditor", "qc", *MANAGERS), ("audits", "qc", "insights"))
AUDIT_MANAGERS = Access(MANAGERS, ("audits",), requires_role=True)
REVIEWERS = Access(("qc", *MANAGERS), ("qc",))
TICKET_USERS = Access(("auditor", "resolver", *MANAGERS), ("tickets",))
INSIGHT_READERS = Access(MANAGERS, ("insights",))
PLANNERS = Access(MANAGERS, ("beat_plans",))
STORE_EDITORS = Access(MANAGERS, ("stores",))
TEMPLATE_EDITORS = Access(MANAGERS, ("templates",))
USER_MANAGERS = Access(MANAGERS, ("users",), requires_role=True)

ANONYMOUS_ROUTES = (
    "GET /health",
    "GET /ready",
    "POST /auth/login",
    "POST /auth/password-codes",
    "POST /auth/password-reset",
)

ROUTE_ACCESS = {
    "GET /audits": AUDIT_READERS,
    # The example request reads a colleague's audit.
    "GET /audits/{audit_id}": AUDIT_READERS._replace(roles=("qc", *MANAGERS)),
    "GET /exports/audits": INSIGHT_READERS,
    "GET /exports/findings": INSIGHT_READERS,
    "GET /exports/tickets": INSIGHT_READERS,
    "GET /insights/auditors": INSIGHT_READERS,
    "GET /insights/categories": INSIGHT_READERS,
    "GET /insights/questions": INSIGHT_READERS,
    "GET /insights/stores": INSIGHT_READERS,
    "GET /insights/summary": INSIGHT_READERS,
    "GET /insights/unaudited-stores": INSIGHT_READERS,
    "GET /insights/visits": INSIGHT_READERS,
    "GET /me": ANY_USER,
    "GET /notifications": ANY_USER,
    "GET /overview": AUDIT_MANAGERS,
    "GET /photos/{photo_id}": ANY_USER,
    "GET /recent-audit-count": AUDIT_READERS,
    "GET /sync": ANY_USER,
    "GET /tickets": TICKET_USERS,
    "GET /tickets/{ticket_id}": TICKET_USERS,
    "GET /users/sync-times": USER_MANAGERS,
    "POST /auth/logout": ANY_USER,
    "POST /outbox": ANY_USER,
    "POST /photos": ANY_USER,
    "POST /store-history": ANY_USER,
    "POST /store-imports": STORE_EDITORS,
    "POST /store-imports/preview": STORE_EDITORS,
    "PUT /me/password": ANY_USER,
    "PUT /me/push-token": ANY_USER,
}

ITEM_ACCESS = {
    "alertPreferences/update": ANY_USER,
    "audit/create": ANY_USER,
    "audit/update": ANY_USER,
    "auditArchive/update": AUDIT_MANAGERS,
    "beatPlan/create": PLANNERS,
    "beatPlan/update": PLANNERS,
    "checkIn/create": ANY_USER,
    "notification/update": ANY_USER,
    "organisationSettings/update": Access(("admin",), ("users",), requires_role=True),
    "reviewFinish/update": REVIEWERS,
    "reviewStart/update": REVIEWERS,
    "store/create": STORE_EDITORS,
    "store/update": STORE_EDITORS,
    "template/create": TEMPLATE_EDITORS,
    "template/update": TEMPLATE_EDITORS,
    "templateArchive/update": TEMPLATE_EDITORS,
    "templateDeletion/update": TEMPLATE_EDITORS,
    "ticket/create": TICKET_USERS,
    "ticket/update": TICKET_USERS,
    "ticketArchive/update": TICKET_USERS,
    "ticketAssignment/update": Access(MANAGERS, ("tickets",), requires_role=True),
    "ticketComment/create": TICKET_USERS,
    "ticketStatus/update": TICKET_USERS,
    "user/create": USER_MANAGERS,
    "user/update": USER_MANAGERS,
    "userActivation/update": USER_MANAGERS,
    "userInvitation/update": USER_MANAGERS,
    "visitSelection/create": PLANNERS,
}


def select_keys(matrix, predicate):
    return [key for key, access in matrix.items() if predicate(access)]


def list_other_modules(access):
    return [module for module in Module if module not in access.modules]
