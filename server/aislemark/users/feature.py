from aislemark.feature import Feature
from aislemark.users.outbox_handlers import USER_HANDLERS
from aislemark.users.replication import USER_ACCOUNTS, USERS
from aislemark.users.routes import blueprint

USERS_FEATURE = Feature(
    blueprints=[blueprint], collections=[USERS, USER_ACCOUNTS], outbox_handlers=USER_HANDLERS
)
