from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.templates import payloads, service
from aislemark.templates.replication import TEMPLATES

TEMPLATES_POLICY = Policy(modules=[Module.TEMPLATES])

TEMPLATES_FEATURE = Feature(
    collections=[TEMPLATES],
    outbox_handlers=[
        OutboxHandler(
            entity="template",
            op="create",
            policy=TEMPLATES_POLICY,
            payload_schema=payloads.TemplateCreateSchema(),
            apply_payload=service.create_template,
            collections=[TEMPLATES],
        ),
        OutboxHandler(
            entity="template",
            op="update",
            policy=TEMPLATES_POLICY,
            payload_schema=payloads.TemplateUpdateSchema(),
            apply_payload=service.update_template,
            collections=[TEMPLATES],
        ),
        OutboxHandler(
            entity="templateDeletion",
            op="update",
            policy=TEMPLATES_POLICY,
            payload_schema=payloads.TemplateVersionSchema(),
            apply_payload=service.delete_draft,
            collections=[TEMPLATES],
        ),
        OutboxHandler(
            entity="templateArchive",
            op="update",
            policy=TEMPLATES_POLICY,
            payload_schema=payloads.TemplateArchiveSchema(),
            apply_payload=service.set_family_archived,
            collections=[TEMPLATES],
        ),
    ],
)
