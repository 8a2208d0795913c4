from functools import partial

from aislemark.outbox.handler import OutboxHandler
from aislemark.users.authority import USER_ADMINISTRATION_POLICY
from aislemark.users.replication import USER_ACCOUNTS, USERS
from aislemark.users.schemas import (
    UserActivationSchema,
    UserInputSchema,
    UserInvitationSchema,
    UserUpdateSchema,
)
from aislemark.users.service import invite_user, resend_invitation, set_user_active, update_user

create_handler = partial(
    OutboxHandler, policy=USER_ADMINISTRATION_POLICY, collections=[USERS, USER_ACCOUNTS]
)

USER_HANDLERS = [
    create_handler("user", "create", payload_schema=UserInputSchema(), apply_payload=invite_user),
    create_handler("user", "update", payload_schema=UserUpdateSchema(), apply_payload=update_user),
    create_handler(
        "userActivation",
        "update",
        payload_schema=UserActivationSchema(),
        apply_payload=set_user_active,
    ),
    create_handler(
        "userInvitation",
        "update",
        payload_schema=UserInvitationSchema(),
        apply_payload=resend_invitation,
    ),
]
