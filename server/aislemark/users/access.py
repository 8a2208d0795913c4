"""Who may administer users. `authority` decides which changes they may make."""

from aislemark.access.policy import Policy
from aislemark.access.roles import MANAGER_ROLES, Module

USERS_POLICY = Policy(modules=[Module.USERS], roles=MANAGER_ROLES)
