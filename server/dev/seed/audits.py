"""Builds the rows of a visit from its outcome; see `outcomes`."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from aislemark.audits.models import AWAITING_REVIEW_STATUSES, Audit, AuditStatus, QcState
from aislemark.audits.scoring import calculate_scores
from aislemark.extensions import db
from aislemark.models import JsonObject, OrganisationRecord
from aislemark.notifications.models import Notification, NotificationKind, ReferenceType
from aislemark.photos.models import PhotoOwnerType, PhotoSource
from aislemark.reviews.service import describe_review_outcome
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.templates.questions import list_questions
from aislemark.visits.models import CheckIn, Visit, VisitStatus
from dev.seed.check_ins import build_check_in
from dev.seed.context import SeedContext, derive_id
from dev.seed.photos import create_photo

RESUBMISSION_DELAY = timedelta(hours=9)
ARCHIVE_DELAY = timedelta(days=1)
MAX_APPROVAL_NOTIFICATION_AGE = timedelta(days=2)


def get_qc_state(answer: JsonObject, status: AuditStatus, submission_number: int) -> QcState:
    if "qcReason" in answer:
        return QcState.REJECTED
    is_new_answer = submission_number == 1 or "history" in answer
    if is_new_answer and status in AWAITING_REVIEW_STATUSES:
        return QcState.PENDING
    return QcState.APPROVED


@dataclass(frozen=True)
class VisitRecordBuilder:
    context: SeedContext
    visit: Visit
    outcome: JsonObject
    now: datetime
    records: list[OrganisationRecord] = field(default_factory=list)

    def build_records(self) -> list[OrganisationRecord]:
        """Set the status of `visit`, and return its unsaved related records."""
        for attempt in self.outcome["failedCheckIns"]:
            self.add_check_in(attempt)
        if self.outcome["hasAudit"]:
            audit = self.add_audit()
            self.add_review(audit)
            self.visit.status = VisitStatus.MISSED if audit.is_late else VisitStatus.AUDITED
        elif self.visit.ends_at <= self.now:
            self.visit.status = VisitStatus.MISSED
        return self.records

    @property
    def submitted_at(self) -> datetime:
        started_at: datetime = self.outcome["checkedInAt"]
        return started_at + timedelta(minutes=self.outcome["durationMinutes"])

    @property
    def reviewed_at(self) -> datetime:
        return self.submitted_at + timedelta(minutes=self.outcome["reviewDelayMinutes"])

    def add_check_in(self, attempt: JsonObject) -> CheckIn:
        check_in = build_check_in(self.context, self.visit, self.outcome, attempt)
        self.records.append(check_in)
        return check_in

    def add_photo(self, name: str, answer: JsonObject) -> str:
        photo = create_photo(
            self.context,
            f"{self.visit.id}/{len(self.records)}",
            name,
            self.visit.assignee_id,
            PhotoOwnerType.ANSWER,
            derive_id(self.context.id_namespace, Audit, str(self.visit.id)),
            self.submitted_at,
            answer.get("photoContentKey"),
        )
        photo.source = PhotoSource(answer.get("photoSource", photo.source))
        self.records.append(photo)
        return str(photo.id)

    def build_revision(self, answer: JsonObject) -> JsonObject:
        return {
            "value": answer["value"],
            "comment": answer["comment"],
            "photoIds": [self.add_photo(name, answer) for name in answer["photos"]],
            "qcReason": answer.get("qcReason"),
        }

    def add_audit(self) -> Audit:
        visit, outcome = self.visit, self.outcome
        template = db.session.get_one(Template, visit.template_id)
        check_in = self.add_check_in({"minutesEarlier": 0, "distanceM": outcome["distanceM"]})
        is_review_due = self.reviewed_at <= self.now
        status = AuditStatus(outcome["status"]) if is_review_due else AuditStatus.SUBMITTED
        submission_number = outcome.get("submissionNumber", 1)
        answers = []
        for question in list_questions(template.categories):
            answer = outcome["answers"][question["text"]]
            answers.append(
                {
                    **self.build_revision(answer),
                    "questionId": question["id"],
                    "qcState": get_qc_state(answer, status, submission_number),
                    "history": [self.build_revision(item) for item in answer.get("history", [])],
                }
            )
        audit = self.context.build_record(
            Audit,
            str(visit.id),
            visit_id=visit.id,
            check_in_id=check_in.id,
            store_id=visit.store_id,
            template_id=template.id,
            template_version=template.version,
            auditor_id=visit.assignee_id,
            status=status,
            answers=answers,
            started_at=outcome["checkedInAt"],
            submitted_at=self.submitted_at,
            clock_skew_seconds=check_in.clock_skew_seconds,
            is_late=self.submitted_at >= visit.ends_at,
            submission_number=submission_number,
            received_at=self.submitted_at + RESUBMISSION_DELAY * (submission_number - 1),
            **calculate_scores(template.categories, answers),
        )
        if "archiveReason" in outcome:
            audit.archived_at = self.submitted_at + ARCHIVE_DELAY
            audit.archive_reason = outcome["archiveReason"]
        self.records.append(audit)
        return audit

    def add_review(self, audit: Audit) -> None:
        reviewer = self.context.get_user(self.outcome["reviewer"])
        if audit.status != AuditStatus.SUBMITTED:
            audit.reviewer_id = reviewer.id
        if audit.status in AWAITING_REVIEW_STATUSES:
            return
        audit.reviewed_at = self.reviewed_at
        is_approved = audit.status == AuditStatus.APPROVED
        if is_approved and self.now - self.reviewed_at > MAX_APPROVAL_NOTIFICATION_AGE:
            return
        store = db.session.get_one(Store, audit.store_id)
        title, body = describe_review_outcome(audit, store.name, reviewer.name)
        notification = self.context.build_record(
            Notification,
            str(audit.id),
            user_id=audit.auditor_id,
            kind=NotificationKind.APPROVAL,
            ref_type=ReferenceType.AUDIT,
            ref_id=audit.id,
            title=title,
            body=body,
            created_at=self.reviewed_at,
            read_at=self.reviewed_at if is_approved else None,
        )
        self.records.append(notification)
