"""A valid outbox item for each handler, with a value for every ID field."""

from functools import reduce
from operator import getitem
from uuid import uuid4

from marshmallow import fields

from aislemark.clock import get_current_time
from aislemark.features import OUTBOX_HANDLERS
from tests.support.accounts import build_user_values
from tests.support.api_client import build_outbox_item
from tests.support.audit_payloads import build_answer_input, build_submission
from tests.support.check_ins import build_check_in_payload
from tests.support.factories import build_question
from tests.support.plans import MONDAY, build_visit_input

HANDLERS_BY_ITEM_TYPE = {"/".join(key): handler for key, handler in OUTBOX_HANDLERS.items()}
POSITION = {"lat": 9.9252, "lng": 78.1198}
TICKET_VALUES = {"category": "Safety", "priority": "high", "description": "The exit is blocked."}


def build_answers(scenario):
    return [build_answer_input({"id": scenario.question_id}, photoIds=[scenario.photo_id])]


def build_template_values():
    category = {"id": uuid4(), "name": "General", "questions": [build_question(id=uuid4())]}
    return {"name": "Food safety", "published": True, "categories": [category]}


def build_create(**payload):
    return uuid4(), payload


def build_edit(record_id, **payload):
    return record_id, {"baseUpdatedAt": get_current_time(), **payload}


def build_ticket_edit(scenario, **payload):
    return build_edit(scenario.ticket.id, deviceAt=get_current_time(), **payload)


# Each function takes a `Scenario`, and returns `entityId` and `payload`.
ITEM_BUILDERS = {
    "alertPreferences/update": lambda scenario: (scenario.user.id, {"emailAlertsEnabled": False}),
    "audit/create": lambda scenario: (
        uuid4(),
        build_submission(scenario.check_in, scenario.template, answers=build_answers(scenario)),
    ),
    "audit/update": lambda scenario: (
        scenario.rejected_audit.id,
        {"submissionNumber": 1, "answers": build_answers(scenario)},
    ),
    "auditArchive/update": lambda scenario: (scenario.colleague_audit.id, {"reason": "Training"}),
    "beatPlan/create": lambda scenario: build_create(
        assigneeId=scenario.colleague.id,
        dates=[MONDAY],
        visits=[build_visit_input(scenario.colleague_visit)],
    ),
    "beatPlan/update": lambda scenario: build_edit(
        scenario.colleague_visit.beat_plan_id,
        visits=[build_visit_input(scenario.colleague_visit)],
        removedVisitIds=[scenario.colleague_visit.id],
    ),
    "checkIn/create": lambda scenario: build_create(**build_check_in_payload(scenario.visit)),
    "notification/update": lambda scenario: (scenario.notification.id, {"includesEarlier": True}),
    "organisationSettings/update": lambda scenario: build_edit(
        scenario.user.organisation_id,
        name="Test Retail",
        timeZone="Asia/Kolkata",
        ticketCategories=["Safety"],
        ticketDueHours={"high": 4, "medium": 24, "low": 72},
    ),
    "reviewFinish/update": lambda scenario: (
        scenario.colleague_audit.id,
        {
            "submissionNumber": 1,
            "decisions": [
                {"questionId": scenario.question_id, "qcState": "approved", "qcReason": None}
            ],
        },
    ),
    "reviewStart/update": lambda scenario: (scenario.colleague_audit.id, {"submissionNumber": 1}),
    "store/create": lambda _scenario: build_create(code="N1", name="North Street", **POSITION),
    "store/update": lambda scenario: build_edit(scenario.store.id, name="North Street"),
    "template/create": lambda _scenario: build_create(**build_template_values()),
    "template/update": lambda scenario: build_edit(
        scenario.draft_template.id, templateId=scenario.draft_template.id, **build_template_values()
    ),
    "templateArchive/update": lambda scenario: (scenario.template.id, {"archived": True}),
    "templateDeletion/update": lambda scenario: build_edit(
        scenario.draft_template.id, templateId=scenario.draft_template.id
    ),
    "ticket/create": lambda scenario: build_create(
        storeId=scenario.store.id,
        photoIds=[scenario.photo_id],
        auditId=scenario.rejected_audit.id,
        questionId=scenario.question_id,
        deviceAt=get_current_time(),
        **TICKET_VALUES,
    ),
    "ticket/update": lambda scenario: build_ticket_edit(scenario, changes=dict(TICKET_VALUES)),
    "ticketArchive/update": lambda scenario: build_ticket_edit(scenario, text="Raised twice"),
    "ticketAssignment/update": lambda scenario: build_ticket_edit(
        scenario, assigneeId=scenario.colleague.id
    ),
    "ticketComment/create": lambda scenario: build_create(
        ticketId=scenario.colleague_ticket.id,
        text="The part arrives at noon.",
        photoIds=[scenario.photo_id],
        deviceAt=get_current_time(),
    ),
    "ticketStatus/update": lambda scenario: build_ticket_edit(
        scenario, action="start", photoIds=[scenario.photo_id]
    ),
    "user/create": lambda _scenario: build_create(**build_user_values()),
    "user/update": lambda scenario: build_edit(scenario.invited_user.id, **build_user_values()),
    "userActivation/update": lambda scenario: (scenario.colleague.id, {"active": False}),
    "userInvitation/update": lambda scenario: (scenario.invited_user.id, {}),
    "visitSelection/create": lambda scenario: build_create(
        action="reassign",
        visitIds=[scenario.colleague_visit.id],
        assigneeId=scenario.colleague.id,
        dayOffset=1,
    ),
}


def build_item(item_type, scenario):
    entity, op = item_type.split("/")
    entity_id, payload = ITEM_BUILDERS[item_type](scenario)
    return build_outbox_item(entity, op, payload, entity_id=entity_id)


def find_field_paths(field, field_class, path):
    if isinstance(field, field_class):
        yield path
    elif isinstance(field, fields.List):
        yield from find_field_paths(field.inner, field_class, f"{path}.0")
    elif isinstance(field, fields.Nested):
        for child in field.schema.fields.values():
            yield from find_field_paths(child, field_class, f"{path}.{child.data_key}")


def list_payload_fields(field_class):
    """Return the item type and the dotted path of each `field_class` in the payload schemas."""
    return [
        (item_type, path)
        for item_type, handler in HANDLERS_BY_ITEM_TYPE.items()
        for path in find_field_paths(fields.Nested(handler.payload_schema), field_class, "payload")
    ]


def parse_path(path):
    return [int(key) if key.isdigit() else key for key in path.split(".")]


def get_value(item, path):
    return reduce(getitem, parse_path(path), item)


def set_value(item, path, value):
    *parent_keys, key = parse_path(path)
    reduce(getitem, parent_keys, item)[key] = value
