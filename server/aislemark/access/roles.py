"""Roles decide authority within a feature; modules decide which features a user has."""

from enum import StrEnum, auto


class Role(StrEnum):
    AUDITOR = auto()
    MANAGER = auto()
    QC = auto()
    RESOLVER = auto()
    ADMIN = auto()


class Module(StrEnum):
    VISITS = auto()
    AUDITS = auto()
    QC = auto()
    TICKETS = auto()
    INSIGHTS = auto()
    STORES = auto()
    TEMPLATES = auto()
    BEAT_PLANS = auto()
    USERS = auto()


MANAGER_ROLES = (Role.MANAGER, Role.ADMIN)
MANAGER_MODULES = tuple(module for module in Module if module != Module.VISITS)

DEFAULT_MODULES: dict[Role, tuple[Module, ...]] = {
    Role.AUDITOR: (Module.VISITS, Module.AUDITS, Module.TICKETS),
    Role.QC: (Module.AUDITS, Module.QC),
    Role.RESOLVER: (Module.TICKETS,),
    Role.MANAGER: MANAGER_MODULES,
    Role.ADMIN: MANAGER_MODULES,
}
