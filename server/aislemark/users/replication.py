from sqlalchemy import true

from aislemark.access.actor import Permissions
from aislemark.access.roles import Module
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import Scope, build_unrestricted_scope
from aislemark.users.models import User
from aislemark.users.schemas import UserAccountSchema, UserSchema


def build_account_scope(permissions: Permissions) -> Scope:
    return true() if permissions.is_manager and permissions.has_module(Module.USERS) else None


USERS = Collection("users", User, UserSchema, build_unrestricted_scope)
USER_ACCOUNTS = Collection("userAccounts", User, UserAccountSchema, build_account_scope)
