"""Who may read an audit whole, with its answers and photos. Others see only its summary."""

from sqlalchemy import ColumnElement, true

from aislemark.access.actor import Actor
from aislemark.access.roles import Module
from aislemark.audits.models import Audit


def build_read_condition(actor: Actor) -> ColumnElement[bool]:
    reads_all_audits = actor.has_module(Module.QC, Module.INSIGHTS) or (
        actor.is_manager and actor.has_module(Module.AUDITS)
    )
    return true() if reads_all_audits else Audit.auditor_id == actor.id
