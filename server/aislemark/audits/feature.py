from aislemark.access.policy import AUTHENTICATED, Policy
from aislemark.access.roles import MANAGER_ROLES, Module
from aislemark.audits import payloads, service
from aislemark.audits.replication import AUDITS
from aislemark.audits.routes import blueprint
from aislemark.feature import Feature
from aislemark.outbox.handler import OutboxHandler
from aislemark.visits.replication import VISITS

AUDITS_FEATURE = Feature(
    blueprints=[blueprint],
    collections=[AUDITS],
    outbox_handlers=[
        # Submissions require no module, so a role change cannot block work finished offline.
        OutboxHandler(
            entity="audit",
            op="create",
            policy=AUTHENTICATED,
            payload_schema=payloads.AuditSubmissionSchema(),
            apply_payload=service.submit_audit,
            collections=[AUDITS, VISITS],
        ),
        OutboxHandler(
            entity="audit",
            op="update",
            policy=AUTHENTICATED,
            payload_schema=payloads.AuditResubmissionSchema(),
            apply_payload=service.resubmit_audit,
            collections=[AUDITS],
        ),
        OutboxHandler(
            entity="auditArchive",
            op="update",
            policy=Policy(modules=[Module.AUDITS], roles=MANAGER_ROLES),
            payload_schema=payloads.AuditArchiveSchema(),
            apply_payload=service.archive_audit,
            collections=[AUDITS],
        ),
    ],
)
