from aislemark.access.actor import Permissions
from aislemark.access.roles import Module
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import Scope
from aislemark.templates.models import Template
from aislemark.templates.schemas import TemplateSchema


def build_template_scope(permissions: Permissions) -> Scope:
    if permissions.has_module(Module.TEMPLATES):
        return Template.deleted_at.is_(None)
    return Template.published.is_(True)


TEMPLATES = Collection("templates", Template, TemplateSchema, build_template_scope, page_weight=25)
