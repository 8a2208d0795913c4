"""The e-mails that carry a password code. Each is sent after the caller commits."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from aislemark.auth.codes import issue_code, revoke_code
from aislemark.auth.credentials import find_account
from aislemark.extensions import db
from aislemark.mail.service import queue_email
from aislemark.organisations.models import OrganisationSettings
from aislemark.users.models import User

INVITATION_LIFETIME_DAYS = 7
RESET_LIFETIME_MINUTES = 30

INVITATION_BODY = """Hello {user.name},

{organisation_name} has invited you to Aislemark, its app for store audits and tickets.

Your code: {code}

1. Open Aislemark on your phone.
2. Check the server at the bottom of the sign-in screen. It must be {server_url}
3. Tap "I have a code".
4. Enter {user.email} and the code, then choose a password.

The code works once and expires in {lifetime_days} days. For a new one, tap "Send a new code".
"""
EXISTING_ACCOUNT_BODY = """Hello,

{organisation_name} has invited you to Aislemark, but {user.email} already has an account with \
another organisation. That account hasn't changed.

To join {organisation_name}, ask them to invite you at a different e-mail address.
"""
RESET_BODY = """Hello {user.name},

Your code: {code}

Enter it in Aislemark to choose a new password. If you have closed the app, open it and tap \
"I have a code". The server is {server_url}

The code works once and expires in {lifetime_minutes} minutes. If you didn't ask for it, ignore \
this e-mail: your password hasn't changed.
"""


def send_invitation(user: User) -> None:
    """Invite `user`. If another organisation has the address, only its owner is told."""
    organisation_name = db.session.get_one(OrganisationSettings, user.organisation_id).name
    if find_account(user.email):
        revoke_code(user.id)
        body = EXISTING_ACCOUNT_BODY.format(user=user, organisation_name=organisation_name)
    else:
        body = INVITATION_BODY.format(
            user=user,
            organisation_name=organisation_name,
            code=issue_code(user.id, timedelta(days=INVITATION_LIFETIME_DAYS)),
            server_url=current_app.config["PUBLIC_URL"],
            lifetime_days=INVITATION_LIFETIME_DAYS,
        )
    queue_email(user.email, "Your invitation to Aislemark", body)


def send_reset_code(user: User) -> None:
    body = RESET_BODY.format(
        user=user,
        code=issue_code(user.id, timedelta(minutes=RESET_LIFETIME_MINUTES)),
        server_url=current_app.config["PUBLIC_URL"],
        lifetime_minutes=RESET_LIFETIME_MINUTES,
    )
    queue_email(user.email, "Reset your Aislemark password", body)


def send_requested_codes(email: str) -> None:
    """Send a reset code to the account of `email`, or else repeat its open invitations."""
    if account := find_account(email):
        if account.active:
            send_reset_code(account)
        return
    # Without the row lock, a concurrent correction could leave the old address a valid code.
    statement = select(User).where(User.email == email, User.active).with_for_update(read=True)
    for invited_user in db.session.scalars(statement.order_by(User.id)).all():
        send_invitation(invited_user)
