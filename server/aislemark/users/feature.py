from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.users import payloads, service
from aislemark.users.access import USERS_POLICY
from aislemark.users.replication import USER_ACCOUNTS, USERS
from aislemark.users.routes import blueprint

USERS_FEATURE = Feature(
    blueprints=[blueprint],
    collections=[USERS, USER_ACCOUNTS],
    outbox_handlers=[
        OutboxHandler(
            entity="user",
            op="create",
            policy=USERS_POLICY,
            payload_schema=payloads.UserInputSchema(),
            apply_payload=service.invite_user,
            collections=[USERS, USER_ACCOUNTS],
        ),
        OutboxHandler(
            entity="user",
            op="update",
            policy=USERS_POLICY,
            payload_schema=payloads.UserUpdateSchema(),
            apply_payload=service.update_user,
            collections=[USERS, USER_ACCOUNTS],
        ),
        OutboxHandler(
            entity="userActivation",
            op="update",
            policy=USERS_POLICY,
            payload_schema=payloads.UserActivationSchema(),
            apply_payload=service.set_user_active,
            collections=[USERS, USER_ACCOUNTS],
        ),
        OutboxHandler(
            entity="userInvitation",
            op="update",
            policy=USERS_POLICY,
            payload_schema=payloads.UserInvitationSchema(),
            apply_payload=service.resend_invitation,
            collections=[USERS, USER_ACCOUNTS],
        ),
    ],
)
