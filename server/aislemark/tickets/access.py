"""Who may use tickets. `rules` decides which actions they may take on one."""

from aislemark.access.policy import Policy
from aislemark.access.roles import Module

TICKETS_POLICY = Policy(modules=[Module.TICKETS])
