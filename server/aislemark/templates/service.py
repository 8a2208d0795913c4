"""Edits templates through the outbox.

The `entityId` of every item is the family ID. A phone therefore sends a family's items in order,
and two users who start the same version conflict although their version IDs differ.
"""

from sqlalchemy import select, update

from aislemark.errors import (
    EDIT_CONFLICT,
    NOT_FOUND,
    TEMPLATE_DRAFT_DELETED,
    TEMPLATE_PUBLISHED,
    ApiError,
)
from aislemark.extensions import db
from aislemark.live.signals import signal_organisation
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited
from aislemark.templates.models import Template


def check_family_exists(context: OutboxContext) -> None:
    if context.load_record(Template, context.entity_id).family_id != context.entity_id:
        raise ApiError(NOT_FOUND, f"entityId {context.entity_id} is not a template family ID.")


def load_latest_version(context: OutboxContext, payload: Payload) -> Template:
    """Return the family's latest version; raise unless `payload` may change `template_id`."""
    check_family_exists(context)
    template_id = payload["template_id"]
    versions = select(Template).where(Template.family_id == context.entity_id)
    target = db.session.scalar(versions.where(Template.id == template_id))
    latest = db.session.scalar(
        versions.where(Template.deleted_at.is_(None)).order_by(Template.version.desc()).limit(1)
    )
    if latest is None or (target and target.deleted_at):
        raise ApiError(TEMPLATE_DRAFT_DELETED, f"Template {template_id} was deleted.")
    check_edit_conflict(context, latest, payload["base_updated_at"])
    if target and target.published:
        raise ApiError(TEMPLATE_PUBLISHED, f"Template {template_id} is published and immutable.")
    if not latest.published and latest.id != template_id:
        raise ApiError(EDIT_CONFLICT, f"Family {latest.family_id} already has draft {latest.id}.")
    return latest


def save_draft(context: OutboxContext, draft: Template, payload: Payload) -> None:
    draft.name = payload["name"]
    draft.categories = payload["categories"]
    draft.published = payload["published"]
    mark_record_edited(context, draft)
    db.session.add(draft)
    signal_organisation(draft.organisation_id)


def create_template(context: OutboxContext, payload: Payload) -> None:
    """Create version 1. It replaces a deleted one, so that input refused for it can be saved."""
    key = {"id": context.entity_id, "organisation_id": context.actor.organisation_id}
    deleted_draft = db.session.scalar(
        select(Template).filter_by(**key, version=1).where(Template.deleted_at.is_not(None))
    )
    draft = deleted_draft or Template(**key, family_id=context.entity_id, version=1)
    draft.deleted_at = None
    save_draft(context, draft, payload)


def update_template(context: OutboxContext, payload: Payload) -> None:
    """Replace the family's draft, or add the next version if it has no draft."""
    latest = draft = load_latest_version(context, payload)
    if latest.published:
        draft = Template(
            id=payload["template_id"],
            organisation_id=latest.organisation_id,
            family_id=latest.family_id,
            version=latest.version + 1,
            archived_at=latest.archived_at,
        )
    save_draft(context, draft, payload)


def delete_draft(context: OutboxContext, payload: Payload) -> None:
    latest = load_latest_version(context, payload)
    if latest.id != payload["template_id"]:
        raise ApiError(NOT_FOUND, f"Template {payload['template_id']} does not exist.")
    latest.deleted_at = context.write.time
    signal_organisation(latest.organisation_id)


def set_family_archived(context: OutboxContext, payload: Payload) -> None:
    """Archive or restore every version. The family's visits and audits are kept."""
    check_family_exists(context)
    archived_at = context.write.time if payload["archived"] else None
    db.session.execute(
        update(Template)
        .where(Template.family_id == context.entity_id, Template.deleted_at.is_(None))
        .values(archived_at=archived_at, **context.write.stamp)
    )
    signal_organisation(context.actor.organisation_id)
