"""The catalogue of API errors. The app maps each `code` to the user's words."""

from collections.abc import Mapping
from typing import Any, NamedTuple


class ErrorType(NamedTuple):
    status: int
    code: str


# Any route
UNAUTHENTICATED = ErrorType(401, "unauthenticated")
FORBIDDEN = ErrorType(403, "forbidden")
NOT_FOUND = ErrorType(404, "not_found")
ALREADY_EXISTS = ErrorType(409, "already_exists")
EDIT_CONFLICT = ErrorType(409, "edit_conflict")
INVALID_TRANSITION = ErrorType(409, "invalid_transition")
PAYLOAD_TOO_LARGE = ErrorType(413, "payload_too_large")
VALIDATION_FAILED = ErrorType(422, "validation_failed")
DATABASE_UNAVAILABLE = ErrorType(503, "database_unavailable")

# Readiness
NOT_READY = ErrorType(503, "not_ready")

# Accounts
INVALID_CREDENTIALS = ErrorType(401, "invalid_credentials")
INVALID_CODE = ErrorType(401, "invalid_code")
WRONG_PASSWORD = ErrorType(403, "wrong_password")
MODULE_NOT_GRANTABLE = ErrorType(403, "module_not_grantable")
DUPLICATE_EMAIL = ErrorType(409, "duplicate_email")
EMAIL_LOCKED = ErrorType(409, "email_locked")
LAST_ADMIN = ErrorType(409, "last_admin")
TOO_MANY_INVITATIONS = ErrorType(409, "too_many_invitations")

# Stores
DUPLICATE_STORE_CODE = ErrorType(409, "duplicate_store_code")
IMPORT_EMPTY = ErrorType(422, "import_empty")
IMPORT_INVALID_QUOTES = ErrorType(422, "import_invalid_quotes")
IMPORT_TOO_MANY_COLUMNS = ErrorType(422, "import_too_many_columns")
IMPORT_TOO_MANY_ROWS = ErrorType(422, "import_too_many_rows")
IMPORT_UNKNOWN_ENCODING = ErrorType(422, "import_unknown_encoding")
IMPORT_UNREADABLE = ErrorType(422, "import_unreadable")
IMPORT_WORKBOOK_TOO_LARGE = ErrorType(422, "import_workbook_too_large")

# Templates
TEMPLATE_DRAFT_DELETED = ErrorType(409, "template_draft_deleted")
TEMPLATE_PUBLISHED = ErrorType(409, "template_published")

# Beat plans
PLAN_VISIT_LIMIT = ErrorType(422, "plan_visit_limit")
PLAN_REPEAT_LIMIT = ErrorType(422, "plan_repeat_limit")
ASSIGNEE_CANNOT_VISIT = ErrorType(422, "assignee_cannot_visit")
PLANNED_STORE_INACTIVE = ErrorType(422, "planned_store_inactive")
PLANNED_TEMPLATE_UNAVAILABLE = ErrorType(422, "planned_template_unavailable")

# Audits
VISIT_ALREADY_AUDITED = ErrorType(409, "visit_already_audited")
AUDIT_ARCHIVED = ErrorType(409, "audit_archived")
CHECK_IN_REQUIRED = ErrorType(422, "check_in_required")
INVALID_ANSWERS = ErrorType(422, "invalid_answers")
ANSWER_NOT_REJECTED = ErrorType(422, "answer_not_rejected")

# Reviews
REVIEW_ALREADY_FINISHED = ErrorType(409, "review_already_finished")
INVALID_DECISIONS = ErrorType(422, "invalid_decisions")

# Tickets
TICKET_ASSIGNEE_UNAVAILABLE = ErrorType(409, "ticket_assignee_unavailable")

# Photos
INVALID_PHOTO = ErrorType(422, "invalid_photo")
UNKNOWN_PHOTO = ErrorType(422, "unknown_photo")
PHOTO_ALREADY_ATTACHED = ErrorType(422, "photo_already_attached")

UNIQUE_CONSTRAINT_ERRORS = {
    "uq_audits_visit_id": VISIT_ALREADY_AUDITED,
    "uq_stores_organisation_id_code": DUPLICATE_STORE_CODE,
    "uq_users_email": DUPLICATE_EMAIL,
    "uq_users_email_organisation_id": DUPLICATE_EMAIL,
}


class ApiError(Exception):
    """Ends the request with `error_type` and rolls its transaction back."""

    def __init__(
        self,
        error_type: ErrorType,
        message: str,
        *,
        field_errors: Mapping[str, list[str]] | None = None,
        details: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.error_type = error_type
        self.message = message
        self.field_errors = field_errors
        self.details = details

    def __reduce__(self) -> tuple[Any, ...]:
        """Make the error picklable, so that a child process can raise it."""
        return ApiError, (self.error_type, self.message), vars(self)
