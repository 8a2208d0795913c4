"""The records of one user and their colleagues. Each is committed on first use."""

from functools import cached_property
from uuid import UUID, uuid4

from aislemark.audits.models import AuditStatus
from tests.support import factories
from tests.support.api_client import create_signed_in_client
from tests.support.factories import NotificationFactory


def declare_record(factory_class, get_values=lambda _scenario: {}):
    return cached_property(
        lambda scenario: factory_class(
            organisation_id=scenario.user.organisation_id, **get_values(scenario)
        )
    )


class Scenario:
    """`user` owns each record whose name does not start with `colleague`."""

    def __init__(self, **user_values):
        self.user = factories.UserFactory(**user_values)
        self.question = factories.build_question()
        self.question_id = UUID(self.question["id"])

    colleague = declare_record(factories.UserFactory)
    invited_user = declare_record(factories.UserFactory, lambda _self: {"password_hash": None})
    store = declare_record(factories.StoreFactory)
    template = declare_record(
        factories.TemplateFactory,
        lambda self: {"categories": [factories.build_category(self.question)]},
    )
    draft_template = declare_record(factories.TemplateFactory, lambda _self: {"published": False})
    visit = declare_record(
        factories.VisitFactory, lambda self: {"assignee": self.user, **self.visit_values}
    )
    colleague_visit = declare_record(
        factories.VisitFactory, lambda self: {"assignee": self.colleague, **self.visit_values}
    )
    check_in = declare_record(factories.CheckInFactory, lambda self: {"visit": self.visit})
    rejected_audit = declare_record(
        factories.AuditFactory,
        lambda self: {
            "auditor": self.user,
            "status": AuditStatus.REJECTED,
            "answers": [factories.build_answer(self.question, qcState="rejected", qcReason="Dark")],
            **self.visit_values,
        },
    )
    colleague_audit = declare_record(
        factories.AuditFactory,
        lambda self: {
            "auditor": self.colleague,
            "answers": [factories.build_answer(self.question, value="no", comment="Spilt milk")],
            "failed_question_ids": [self.question_id],
            "major_fails": 1,
            **self.visit_values,
        },
    )
    ticket = declare_record(
        factories.TicketFactory,
        lambda self: {"store": self.store, "raiser": self.user, "assignee_id": self.user.id},
    )
    colleague_ticket = declare_record(
        factories.TicketFactory, lambda self: {"store": self.store, "raiser": self.colleague}
    )
    notification = declare_record(NotificationFactory, lambda self: {"user": self.user})
    colleague_notification = declare_record(
        NotificationFactory, lambda self: {"user": self.colleague}
    )

    @property
    def visit_values(self):
        return {"store": self.store, "template": self.template}

    @cached_property
    def client(self):
        return create_signed_in_client(self.user)

    @cached_property
    def photo_id(self):
        photo_id = uuid4()
        self.client.upload_photo(photo_id, source="gallery")
        return photo_id

    def commit_all_records(self):
        for name, attribute in vars(Scenario).items():
            if isinstance(attribute, cached_property):
                getattr(self, name)
        return self


def create_foreign_scenario(**user_values):
    """Return a scenario in a new organisation."""
    return Scenario(organisation_id=factories.commit_organisation(), **user_values)
