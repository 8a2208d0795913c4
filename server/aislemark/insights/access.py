"""Who may read Insights and the exports."""

from aislemark.access.policy import Policy
from aislemark.access.roles import Module

INSIGHTS_POLICY = Policy(modules=[Module.INSIGHTS])
