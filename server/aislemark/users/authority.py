"""Who may change an account, and how. `contract/vectors/userAuthority.json` binds the app too."""

from dataclasses import dataclass

from aislemark.access.roles import DEFAULT_MODULES, MANAGER_ROLES, Module, Role
from aislemark.errors import (
    EMAIL_LOCKED,
    FORBIDDEN,
    LAST_ADMIN,
    MODULE_NOT_GRANTABLE,
    ApiError,
)


@dataclass(frozen=True)
class Account:
    """The attributes of a user on which authority depends."""

    email: str
    role: Role
    modules: frozenset[str]
    active: bool
    is_invited: bool


def get_administered_roles(editor: Account) -> set[Role]:
    if not editor.active or editor.role not in MANAGER_ROLES or Module.USERS not in editor.modules:
        return set()
    return set(Role) if editor.role == Role.ADMIN else set(Role) - set(MANAGER_ROLES)


def is_active_admin(account: Account) -> bool:
    """An invited admin does not count: the invitation may never be accepted."""
    return not account.is_invited and Role.ADMIN in get_administered_roles(account)


def get_retained_modules(before: Account | None, after: Account) -> frozenset[str]:
    """Return the earlier grants, beyond the role's defaults, that any editor may leave unchanged.

    A new address or a restore gives a person access, so it counts as granting every module.
    """
    if before is None or before.email != after.email or (after.active and not before.active):
        return frozenset()
    return before.modules.difference(DEFAULT_MODULES[before.role])


def get_grantable_modules(editor: Account, before: Account | None, after: Account) -> set[str]:
    modules: set[str] = set(Module)
    if editor.role != Role.ADMIN:
        retained_modules = get_retained_modules(before, after)
        modules = {*DEFAULT_MODULES[after.role], *editor.modules, *retained_modules}
    return modules if after.role in MANAGER_ROLES else modules - {Module.USERS}


def check_account_change(
    editor: Account, before: Account | None, after: Account, other_admin_count: int
) -> None:
    """Raise unless `editor` may change `before` (None for an invitation) to `after`.

    `other_admin_count` is the number of active admins besides the changed account.
    """
    roles = {after.role} if before is None else {before.role, after.role}
    if refused_roles := roles - get_administered_roles(editor):
        raise ApiError(FORBIDDEN, f"Cannot administer roles: {', '.join(sorted(refused_roles))}.")
    if before and not before.is_invited and before.email != after.email:
        raise ApiError(EMAIL_LOCKED, "email cannot change after the invitation was accepted.")
    if refused_modules := after.modules - get_grantable_modules(editor, before, after):
        message = f"Cannot grant role {after.role} modules: {', '.join(sorted(refused_modules))}."
        raise ApiError(MODULE_NOT_GRANTABLE, message)
    if before and is_active_admin(before) and not is_active_admin(after) and other_admin_count == 0:
        raise ApiError(LAST_ADMIN, "The organisation needs an active admin with the users module.")
