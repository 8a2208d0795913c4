"""Factories that commit one record. Related records default to the same organisation."""

from datetime import timedelta
from uuid import uuid4

import factory
from werkzeug.security import generate_password_hash

from aislemark.access.roles import DEFAULT_MODULES, Role
from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.notifications.models import Notification, NotificationKind, ReferenceType
from aislemark.organisations.service import create_organisation
from aislemark.photos.models import Photo, PhotoOwnerType, PhotoSource
from aislemark.stores.models import Store
from aislemark.sync.revisions import begin_write
from aislemark.templates.models import Template
from aislemark.templates.questions import list_questions
from aislemark.tickets.models import Ticket, TicketPriority
from aislemark.time_zones import calculate_day_bounds
from aislemark.users.models import User
from aislemark.visits.models import BeatPlan, CheckIn, Visit, VisitStatus
from tests.support.audit_payloads import build_answer_input

PASSWORD = "correct horse battery"
# One iteration keeps the tests fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


def commit_organisation(time_zone="UTC"):
    """Create an organisation and return its ID."""
    write = create_organisation("Test Retail", time_zone)
    db.session.commit()
    return write.organisation_id


def update_record(record, **values):
    begin_write(record.organisation_id)
    db.session.refresh(record)
    for name, value in values.items():
        setattr(record, name, value)
    db.session.commit()


def reload_record(record):
    db.session.refresh(record)
    return record


def build_question(**overrides):
    return {
        "id": str(uuid4()),
        "text": "Is the floor clean?",
        "severity": "minor",
        "weight": 5,
        "photoRequired": False,
        "maxPhotos": 3,
        **overrides,
    }


def build_category(*questions, name="General"):
    return {"id": str(uuid4()), "name": name, "questions": list(questions)}


def build_answer(question, **overrides):
    return build_answer_input(question, qcState="pending", qcReason=None, history=[]) | overrides


def declare_related(factory_class, **defaults):
    organisation_id = factory.SelfAttribute("..organisation_id")
    return factory.SubFactory(factory_class, organisation_id=organisation_id, **defaults)


class RecordFactory(factory.Factory):
    class Meta:
        abstract = True

    id = factory.LazyFunction(uuid4)
    # The `organisation_id` fixture sets this value for each test.
    organisation_id = factory.LazyFunction(lambda: db.session.info["default_organisation_id"])

    @classmethod
    def _create(cls, model_class, **values):
        begin_write(values["organisation_id"])
        record = model_class(**values)
        db.session.add(record)
        db.session.commit()
        return record


class UserFactory(RecordFactory):
    class Meta:
        model = User

    name = factory.Sequence(lambda index: f"User {index}")
    email = factory.LazyAttribute(lambda user: f"{user.id}@example.com")
    password_hash = PASSWORD_HASH
    role = Role.AUDITOR
    modules = factory.LazyAttribute(lambda user: list(DEFAULT_MODULES[user.role]))


class StoreFactory(RecordFactory):
    class Meta:
        model = Store

    code = factory.Sequence(lambda index: f"S{index:04}")
    name = factory.Sequence(lambda index: f"Store {index}")
    address_text = "1 Station Road"
    lat = 9.9252
    lng = 78.1198


class TemplateFactory(RecordFactory):
    class Meta:
        model = Template

    family_id = factory.SelfAttribute("id")
    version = 1
    name = "Daily standards"
    published = True
    categories = factory.LazyFunction(
        lambda: [build_category(build_question(severity="major"), build_question())]
    )


class BeatPlanFactory(RecordFactory):
    class Meta:
        model = BeatPlan

    class Params:
        assignee = declare_related(UserFactory)

    assignee_id = factory.SelfAttribute("assignee.id")
    created_by = factory.SelfAttribute("assignee.id")
    date = factory.LazyFunction(lambda: get_current_time().date())


class VisitFactory(RecordFactory):
    class Meta:
        model = Visit

    class Params:
        assignee = declare_related(UserFactory)
        store = declare_related(StoreFactory)
        template = declare_related(TemplateFactory)
        beat_plan = declare_related(
            BeatPlanFactory,
            assignee=factory.SelfAttribute("..assignee"),
            date=factory.SelfAttribute("..date"),
        )

    beat_plan_id = factory.SelfAttribute("beat_plan.id")
    assignee_id = factory.SelfAttribute("assignee.id")
    store_id = factory.SelfAttribute("store.id")
    template_id = factory.SelfAttribute("template.id")
    date = factory.LazyFunction(lambda: get_current_time().date())
    order = 0
    starts_at = factory.LazyAttribute(lambda visit: calculate_day_bounds(visit.date, "UTC")[0])
    ends_at = factory.LazyAttribute(lambda visit: calculate_day_bounds(visit.date, "UTC")[1])


class CheckInFactory(RecordFactory):
    class Meta:
        model = CheckIn

    class Params:
        visit = declare_related(VisitFactory)

    visit_id = factory.SelfAttribute("visit.id")
    visit_date = factory.SelfAttribute("visit.date")
    store_id = factory.SelfAttribute("visit.store_id")
    user_id = factory.SelfAttribute("visit.assignee_id")
    lat = store_lat = StoreFactory.lat
    lng = store_lng = StoreFactory.lng
    store_radius_m = 150
    accuracy_m = 10
    distance_m = 0
    passed = True
    at = factory.LazyFunction(get_current_time)
    received_at = factory.SelfAttribute("at")


class AuditFactory(RecordFactory):
    """An audit with every answer "yes". The score columns are not derived from `answers`."""

    class Meta:
        model = Audit

    class Params:
        auditor = declare_related(UserFactory)
        store = declare_related(StoreFactory)
        template = declare_related(TemplateFactory)
        visit = declare_related(
            VisitFactory,
            assignee=factory.SelfAttribute("..auditor"),
            store=factory.SelfAttribute("..store"),
            template=factory.SelfAttribute("..template"),
            date=factory.LazyAttribute(lambda visit: visit.factory_parent.submitted_at.date()),
            status=VisitStatus.AUDITED,
        )
        check_in = declare_related(CheckInFactory, visit=factory.SelfAttribute("..visit"))

    visit_id = factory.SelfAttribute("visit.id")
    check_in_id = factory.SelfAttribute("check_in.id")
    store_id = factory.SelfAttribute("store.id")
    template_id = factory.SelfAttribute("template.id")
    template_version = factory.SelfAttribute("template.version")
    auditor_id = factory.SelfAttribute("auditor.id")
    score_pct = 100
    has_applicable_answers = True
    major_fails = 0
    minor_fails = 0
    failed_question_ids = factory.LazyFunction(list)
    submitted_at = factory.LazyFunction(get_current_time)
    started_at = factory.LazyAttribute(lambda audit: audit.submitted_at - timedelta(minutes=20))
    received_at = factory.SelfAttribute("submitted_at")

    @factory.lazy_attribute
    def answers(self):
        return [build_answer(question) for question in list_questions(self.template.categories)]

    @factory.lazy_attribute
    def category_scores(self):
        return [
            {"categoryId": category["id"], "pct": self.score_pct, "hasApplicableAnswers": True}
            for category in self.template.categories
        ]


class TicketFactory(RecordFactory):
    class Meta:
        model = Ticket

    class Params:
        store = declare_related(StoreFactory)
        raiser = declare_related(UserFactory)

    number = factory.Sequence(lambda index: index + 1)
    store_id = factory.SelfAttribute("store.id")
    raised_by = factory.SelfAttribute("raiser.id")
    category = "Electrical"
    priority = TicketPriority.MEDIUM
    description = "Two lights are out above aisle 4."
    created_at = factory.LazyFunction(get_current_time)
    due_at = factory.LazyAttribute(lambda ticket: ticket.created_at + timedelta(days=3))


class PhotoFactory(RecordFactory):
    class Meta:
        model = Photo

    class Params:
        audit = factory.SubFactory(AuditFactory)

    organisation_id = factory.SelfAttribute("audit.organisation_id")
    uploaded_by = factory.SelfAttribute("audit.auditor_id")
    owner_type = PhotoOwnerType.ANSWER
    owner_id = factory.SelfAttribute("audit.id")
    width = height = byte_count = 64
    content_hash = factory.LazyFunction(lambda: uuid4().hex)
    source = PhotoSource.CAMERA
    taken_at = received_at = factory.LazyFunction(get_current_time)


class NotificationFactory(RecordFactory):
    class Meta:
        model = Notification

    class Params:
        user = declare_related(UserFactory)
        is_email_due = factory.Trait(email_due_at=factory.LazyFunction(get_current_time))

    user_id = factory.SelfAttribute("user.id")
    kind = NotificationKind.TICKET
    ref_type = ReferenceType.TICKET
    ref_id = factory.LazyFunction(uuid4)
    title = factory.Sequence(lambda index: f"Ticket #{index} resolved")
    body = "Replaced both lights."
    created_at = factory.LazyFunction(get_current_time)


def create_past_audit(age_days, **values):
    return AuditFactory(submitted_at=get_current_time() - timedelta(days=age_days), **values)
