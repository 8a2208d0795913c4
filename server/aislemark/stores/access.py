"""Who may edit and import stores."""

from aislemark.access.policy import Policy
from aislemark.access.roles import Module

STORES_POLICY = Policy(modules=[Module.STORES])
