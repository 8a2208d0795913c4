from aislemark.feature import Feature
from aislemark.users.replication import USER_ACCOUNTS, USERS

USERS_FEATURE = Feature(collections=[USERS, USER_ACCOUNTS])
