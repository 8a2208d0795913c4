"""Replays dev/seed/tickets.json through the ticket services, with past times."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import case, select, update

from aislemark.access.actor import Actor
from aislemark.access.roles import DEFAULT_MODULES, Role
from aislemark.audits.models import Audit
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.notifications.models import Notification
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.photos.models import PhotoOwnerType
from aislemark.stores.models import Store
from aislemark.sync.revisions import Write, begin_write
from aislemark.templates.questions import list_questions
from aislemark.tickets import service
from aislemark.tickets.models import Ticket, TicketPriority
from aislemark.time_zones import calculate_day_bounds
from dev.seed.context import SeedContext, derive_id, read_seed_file
from dev.seed.photos import create_photo

# A more recent ticket could have steps in the future.
MIN_CLOSED_TICKET_AGE_DAYS = 9
# Each range ends after the priority's due time, so that some tickets are resolved late.
RESOLUTION_HOUR_RANGES = {"high": (3, 28), "medium": (20, 80), "low": (45, 175)}
STEP_SERVICES = {
    "assign": service.assign_ticket,
    "comment": service.add_comment,
    "archive": service.archive_ticket,
}
UNREAD_NOTIFICATION_AGE = timedelta(days=1)


@dataclass(frozen=True)
class TicketReplay:
    context: SeedContext
    write: Write
    ticket_id: UUID

    def build_item(self, step: JsonObject, at: datetime) -> tuple[OutboxContext, Payload]:
        """Return the context and the common payload of an item that `step["by"]` sent at `at`."""
        user = self.context.get_user(step["by"])
        actor = Actor(
            id=user.id,
            name=user.name,
            role=user.role,
            modules=list(DEFAULT_MODULES[user.role]),
            access_version=user.access_version,
            last_sync_at=None,
            session_id=uuid4(),
            organisation_id=user.organisation_id,
            organisation_revision=self.write.revision,
            organisation_epoch=uuid4(),
        )
        item_id = uuid4()
        owner = (PhotoOwnerType.TICKET, self.ticket_id)
        photos = [
            create_photo(self.context, f"{item_id}/{name}", name, user.id, *owner, at)
            for name in step.get("photos", [])
        ]
        db.session.add_all(photos)
        db.session.flush()
        return (
            OutboxContext(
                actor, replace(self.write, time=at), item_id, self.ticket_id, timedelta()
            ),
            {"device_at": at, "photo_ids": [photo.id for photo in photos]},
        )

    def apply_step(self, step: JsonObject, raised_at: datetime) -> None:
        item_context, payload = self.build_item(
            step, raised_at + timedelta(hours=step["hoursLater"])
        )
        payload |= {
            "ticket_id": self.ticket_id,
            "base_updated_at": self.write.time,
            "action": step["action"],
            "text": step.get("text"),
        }
        if "to" in step:
            payload["assignee_id"] = self.context.get_user(step["to"]).id
        STEP_SERVICES.get(step["action"], service.change_ticket_status)(item_context, payload)

    def get_raise_time(self, description: JsonObject) -> datetime:
        if "hoursAgo" in description:
            return self.write.time - timedelta(hours=description["hoursAgo"])
        day = self.context.today + timedelta(days=description["dayOffset"])
        starts_at, _ = calculate_day_bounds(day, self.context.time_zone)
        return starts_at + timedelta(hours=description["hour"])

    def add_ticket(self, description: JsonObject) -> None:
        raised_at = self.get_raise_time(description)
        item_context, payload = self.build_item(description, raised_at)
        store_id = derive_id(self.context.id_namespace, Store, description["store"])
        question_id = find_question_id(self.context, description.get("question"))
        payload |= {
            "store_id": store_id,
            "category": description["category"],
            "priority": TicketPriority(description["priority"]),
            "description": description["description"],
            "audit_id": question_id and find_failed_audit_id(store_id, question_id, raised_at),
            "question_id": question_id,
            "question_text": description.get("question"),
        }
        service.create_ticket(item_context, payload)
        for step in description["steps"]:
            self.apply_step(step, raised_at)


def find_question_id(context: SeedContext, text: str | None) -> UUID | None:
    question_ids = (
        UUID(question["id"])
        for template in context.templates
        for question in list_questions(template.categories)
        if question["text"] == text
    )
    return next(question_ids, None)


def find_failed_audit_id(store_id: UUID, question_id: UUID, raised_at: datetime) -> UUID | None:
    """Return the store's last audit that started by `raised_at` and failed `question_id`."""
    return db.session.scalar(
        select(Audit.id)
        .where(
            Audit.store_id == store_id,
            Audit.started_at <= raised_at,
            Audit.failed_question_ids.contains([question_id]),
        )
        .order_by(Audit.started_at.desc())
        .limit(1)
    )


def list_logins(role: Role) -> list[str]:
    users = read_seed_file("users")["users"]
    return [user["email"].partition("@")[0] for user in users if user["role"] == role]


def describe_history(history_day_count: int) -> Iterator[JsonObject]:
    """Yield one closed ticket for each earlier day of the history, raised in working hours."""
    random = Random(0)
    stores = read_seed_file("stores")
    auditors, resolvers = list_logins(Role.AUDITOR), list_logins(Role.RESOLVER)
    faults = cycle(read_seed_file("tickets")["pastFaults"])
    day_offsets = range(-history_day_count, 1 - MIN_CLOSED_TICKET_AGE_DAYS)
    for day_offset, fault in zip(day_offsets, faults, strict=False):
        raiser, resolver = random.choice(auditors), random.choice(resolvers)
        hour_count = random.uniform(*RESOLUTION_HOUR_RANGES[fault["priority"]])
        resolution = {"action": "resolve", "text": fault["resolution"]}
        yield fault | {
            "dayOffset": day_offset,
            "hour": random.uniform(9, 16),
            "by": raiser,
            "store": random.choice(stores)["code"],
            "steps": [
                {"hoursLater": 1, "by": "manager", "action": "assign", "to": resolver},
                {"hoursLater": hour_count - 1.5, "by": resolver, "action": "start"},
                {"hoursLater": hour_count, "by": resolver, **resolution},
                {"hoursLater": hour_count + 20, "by": raiser, "action": "close"},
            ],
        }


def seed_tickets(context: SeedContext) -> None:
    if db.session.get(Ticket, derive_id(context.id_namespace, Ticket, "0")):
        return
    write = begin_write(context.organisation_id)
    descriptions = [
        *describe_history(context.history_day_count),
        *read_seed_file("tickets")["current"],
    ]
    ticket_ids = []
    for index, description in enumerate(descriptions):
        ticket_ids.append(derive_id(context.id_namespace, Ticket, str(index)))
        TicketReplay(context, write, ticket_ids[-1]).add_ticket(description)
    is_read = Notification.created_at < write.time - UNREAD_NOTIFICATION_AGE
    db.session.execute(
        update(Notification)
        .where(Notification.ref_id.in_(ticket_ids))
        .values(email_due_at=None, read_at=case((is_read, Notification.created_at)))
    )
