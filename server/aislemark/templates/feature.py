from functools import partial

from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.templates import schemas, service
from aislemark.templates.replication import TEMPLATES

create_handler = partial(
    OutboxHandler, policy=Policy(modules=[Module.TEMPLATES]), collections=[TEMPLATES]
)

TEMPLATES_FEATURE = Feature(
    collections=[TEMPLATES],
    outbox_handlers=[
        create_handler(
            entity="template",
            op="create",
            payload_schema=schemas.TemplateCreatePayloadSchema(),
            apply_payload=service.create_template,
        ),
        create_handler(
            entity="template",
            op="update",
            payload_schema=schemas.TemplateUpdatePayloadSchema(),
            apply_payload=service.update_template,
        ),
        create_handler(
            entity="templateDeletion",
            op="update",
            payload_schema=schemas.TemplateVersionPayloadSchema(),
            apply_payload=service.delete_draft,
        ),
        create_handler(
            entity="templateArchive",
            op="update",
            payload_schema=schemas.TemplateArchivePayloadSchema(),
            apply_payload=service.set_family_archived,
        ),
    ],
)
