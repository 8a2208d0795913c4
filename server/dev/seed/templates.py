from uuid import uuid4

from aislemark.models import JsonObject
from aislemark.templates.models import Template
from dev.seed.context import SeedContext, derive_id, read_seed_file

QUESTION_DEFAULTS = {"severity": "minor", "weight": 5, "photoRequired": False, "maxPhotos": 3}


def build_category(description: JsonObject) -> JsonObject:
    questions = [
        {"id": str(uuid4()), **QUESTION_DEFAULTS, **question}
        for question in description["questions"]
    ]
    return {"id": str(uuid4()), "name": description["name"], "questions": questions}


def add_template(context: SeedContext, description: JsonObject) -> Template:
    name = description["name"]
    return context.add_record(
        Template,
        name,
        family_id=derive_id(context.id_namespace, Template, name),
        version=1,
        name=name,
        published=description.get("published", True),
        categories=[build_category(category) for category in description["categories"]],
    )


def seed_templates(context: SeedContext) -> None:
    context.templates = [
        add_template(context, template) for template in read_seed_file("templates")
    ]
