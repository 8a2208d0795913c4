"""Applies the outbox items that administer users."""

from dataclasses import replace
from uuid import UUID

from flask import request
from flask_limiter import RateLimitExceeded
from sqlalchemy import select

from aislemark.access.roles import Module, Role
from aislemark.auth.codes import revoke_code
from aislemark.auth.emails import send_invitation
from aislemark.auth.sessions import revoke_user_sessions
from aislemark.errors import INVALID_TRANSITION, TOO_MANY_INVITATIONS, ApiError
from aislemark.extensions import db, limiter
from aislemark.live.signals import signal_organisation
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited
from aislemark.users.authority import Account, check_account_change, is_active_admin
from aislemark.users.models import User

RESEND_RATE_LIMIT = "5 per hour"


def build_account(user: User) -> Account:
    return Account(user.email, user.role, frozenset(user.modules), user.active, user.is_invited)


def build_requested_account(payload: Payload, *, active: bool, is_invited: bool) -> Account:
    modules = frozenset(payload["modules"])
    return Account(payload["email"], payload["role"], modules, active, is_invited)


def check_authority(context: OutboxContext, before: Account | None, after: Account) -> None:
    # `context.actor` was read before the write lock, so it can predate the editor's own demotion.
    editor = build_account(context.load_record(User, context.actor.id))
    other_admins = db.session.scalars(
        select(User).where(
            User.organisation_id == context.actor.organisation_id,
            User.role == Role.ADMIN,
            User.id != context.entity_id,
        )
    )
    other_admin_count = sum(is_active_admin(build_account(admin)) for admin in other_admins)
    check_account_change(editor, before, after, other_admin_count)


def assign_payload(context: OutboxContext, user: User, payload: Payload) -> None:
    user.name = payload["name"]
    user.email = payload["email"]
    user.role = payload["role"]
    user.modules = [module.value for module in Module if module in payload["modules"]]
    mark_record_edited(context, user)


def invite_user(context: OutboxContext, payload: Payload) -> None:
    check_authority(context, None, build_requested_account(payload, active=True, is_invited=True))
    user = User(id=context.entity_id, organisation_id=context.actor.organisation_id)
    assign_payload(context, user, payload)
    db.session.add(user)
    db.session.flush()
    send_invitation(user)
    signal_organisation(user.organisation_id)


def update_user(context: OutboxContext, payload: Payload) -> None:
    user = context.load_record(User, context.entity_id)
    check_edit_conflict(context, user, payload["base_updated_at"])
    before = build_account(user)
    after = build_requested_account(payload, active=user.active, is_invited=user.is_invited)
    check_authority(context, before, after)

    assign_payload(context, user, payload)
    if (before.role, before.modules) != (after.role, after.modules):
        user.access_version += 1
    if before.email != after.email and user.active:
        send_invitation(user)
    signal_organisation(user.organisation_id)


def set_user_active(context: OutboxContext, payload: Payload) -> None:
    """Deactivate or restore a user. Ending access is urgent, so this never conflicts."""
    user = context.load_record(User, context.entity_id)
    before = build_account(user)
    check_authority(context, before, replace(before, active=payload["active"]))
    if user.active == payload["active"]:
        return

    user.active = payload["active"]
    if not user.active:
        user.push_token = None
        revoke_user_sessions(user.id)
        revoke_code(user.id)
    elif user.is_invited:
        send_invitation(user)
    signal_organisation(user.organisation_id)


def get_invitation_key() -> str:
    return f"invitation:{UUID(request.get_json()['entityId'])}"


def resend_invitation(context: OutboxContext, _payload: Payload) -> None:
    user = context.load_record(User, context.entity_id)
    account = build_account(user)
    check_authority(context, account, account)
    if not (user.active and user.is_invited):
        raise ApiError(INVALID_TRANSITION, f"User {user.id} has no open invitation.")
    try:
        with limiter.limit(RESEND_RATE_LIMIT, key_func=get_invitation_key):
            send_invitation(user)
    except RateLimitExceeded as error:
        # After a 429 the item would stay pending, and block a deactivation queued behind it.
        message = f"Invitations of user {user.id} exceed {RESEND_RATE_LIMIT}."
        raise ApiError(TOO_MANY_INVITATIONS, message) from error
