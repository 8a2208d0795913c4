"""Who may read a complete audit, with its answers and photos. Others see only its summary."""

from sqlalchemy import ColumnElement, true

from aislemark.access.actor import Actor
from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.audits.models import Audit

AUDIT_READ_MODULES = (Module.AUDITS, Module.QC, Module.INSIGHTS)
AUDIT_READ_POLICY = Policy(modules=AUDIT_READ_MODULES)


def build_read_condition(actor: Actor) -> ColumnElement[bool]:
    reads_all_audits = actor.has_module(Module.QC, Module.INSIGHTS) or (
        actor.is_manager and actor.has_module(Module.AUDITS)
    )
    return true() if reads_all_audits else Audit.auditor_id == actor.id
