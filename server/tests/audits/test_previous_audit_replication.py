from datetime import timedelta

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from tests.support.audit_payloads import build_submission
from tests.support.factories import (
    AuditFactory,
    CheckInFactory,
    StoreFactory,
    TemplateFactory,
    UserFactory,
    VisitFactory,
)


@pytest.fixture
def shared_values():
    return {"store": StoreFactory(), "template": TemplateFactory()}


def test_archiving_an_audit_resends_the_next_one(sign_in, client, auditor, shared_values):
    earlier_time = get_current_time() - timedelta(days=1)
    earlier_audit = AuditFactory(submitted_at=earlier_time, **shared_values)
    AuditFactory(auditor=auditor, **shared_values)
    manager_client = sign_in(UserFactory(role=Role.MANAGER))
    cursor = client.pull_page()["cursor"]

    manager_client.send_item(
        "auditArchive", "update", {"reason": "Test"}, entity_id=earlier_audit.id
    )

    [record] = client.pull_page(cursor)["records"]["audits"]
    assert record["previousAudit"] is None


def test_audit_that_arrives_out_of_order_resends_the_next_one(
    sign_in, client, auditor, shared_values
):
    other_auditor = UserFactory()
    check_in = CheckInFactory(visit=VisitFactory(assignee=other_auditor, **shared_values))
    payload = build_submission(check_in, shared_values["template"])
    later_time = get_current_time() + timedelta(minutes=1)
    AuditFactory(auditor=auditor, submitted_at=later_time, **shared_values)
    cursor = client.pull_page()["cursor"]

    response = sign_in(other_auditor).send_item("audit", "create", payload)

    [record] = client.pull_page(cursor)["records"]["audits"]
    assert record["previousAudit"]["id"] == response.json["records"]["audits"][0]["id"]
