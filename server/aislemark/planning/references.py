"""Loads and checks the users, stores and templates that new visits refer to."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from aislemark.access.roles import Module
from aislemark.errors import (
    ASSIGNEE_CANNOT_VISIT,
    PLANNED_STORE_INACTIVE,
    PLANNED_TEMPLATE_UNAVAILABLE,
    ApiError,
)
from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from aislemark.records import load_records
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.users.models import User


class VisitRequest(NamedTuple):
    assignee_id: UUID
    date: date
    store_id: UUID
    template_id: UUID


class VisitReferences:
    """The records that `requests` refer to, read with one statement per table."""

    def __init__(self, organisation_id: UUID, requests: Sequence[VisitRequest]) -> None:
        self.settings = db.session.get_one(OrganisationSettings, organisation_id)
        self.users = load_records(User, (item.assignee_id for item in requests), organisation_id)
        self.stores = load_records(Store, (item.store_id for item in requests), organisation_id)
        self.templates = load_records(
            Template, (item.template_id for item in requests), organisation_id
        )

    def get_time_zone(self, store_id: UUID) -> str:
        return self.stores[store_id].time_zone or self.settings.time_zone

    def check_request(self, request: VisitRequest) -> None:
        """Raise if the assignee, store or template of `request` cannot take a new visit."""
        assignee = self.users[request.assignee_id]
        if not assignee.active or Module.VISITS not in assignee.modules:
            raise ApiError(
                ASSIGNEE_CANNOT_VISIT, f"User {assignee.id} is inactive or lacks module 'visits'."
            )
        if not self.stores[request.store_id].active:
            raise ApiError(PLANNED_STORE_INACTIVE, f"Store {request.store_id} is inactive.")
        template = self.templates[request.template_id]
        if not template.published or template.archived_at is not None:
            raise ApiError(
                PLANNED_TEMPLATE_UNAVAILABLE, f"Template {template.id} is unpublished or archived."
            )
