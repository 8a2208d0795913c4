import pytest

from aislemark.access.roles import Role
from aislemark.audits.schemas import AuditSchema
from aislemark.clock import get_current_time
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TemplateFactory,
    UserFactory,
    commit_organisation,
    create_past_audit,
)


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        (Role.QC, 200),
        (Role.MANAGER, 200),
        (Role.ADMIN, 200),
        (Role.AUDITOR, 403),
        (Role.RESOLVER, 403),
    ],
)
def test_audit_of_another_user_is_read_by_role(sign_in, role, expected_status):
    response = sign_in(UserFactory(role=role)).get(f"/audits/{AuditFactory().id}")

    assert response.status_code == expected_status


def test_audit_of_another_organisation_is_not_found(sign_in):
    audit = AuditFactory(organisation_id=commit_organisation())

    assert sign_in(UserFactory(role=Role.ADMIN)).get(f"/audits/{audit.id}").status_code == 404


def test_reviewer_pulls_the_check_in_evidence(sign_in):
    AuditFactory(check_in__distance_m=22.5, check_in__is_mocked=True)

    [record] = sign_in(UserFactory(role=Role.QC)).pull_page()["records"]["audits"]

    expected = {"distanceM": 22.5, "isMocked": True, "storeRadiusM": 150, "accuracyM": 10}
    assert record["checkIn"].items() >= expected.items()


def test_first_audit_of_a_store_has_no_previous_audit(sign_in):
    AuditFactory()

    [record] = sign_in(UserFactory(role=Role.QC)).pull_page()["records"]["audits"]

    assert record["previousAudit"] is None


def test_previous_audit_is_the_preceding_one_of_the_store_and_template_family(client, auditor):
    store, version_1 = StoreFactory(), TemplateFactory()
    version_2 = TemplateFactory(family_id=version_1.family_id, version=2)
    create_past_audit(100, store=store, template=version_1)
    expected_audit = create_past_audit(90, store=store, template=version_1)
    create_past_audit(80, store=store, template=version_1, archived_at=get_current_time())
    create_past_audit(75, store=store)
    create_past_audit(70, template=version_1)
    audit = create_past_audit(60, store=store, template=version_2, auditor=auditor)
    create_past_audit(1, store=store, template=version_2)

    record = client.get(f"/audits/{audit.id}").json

    assert record["previousAudit"]["id"] == str(expected_audit.id)
    assert AuditSchema().validate(record) == {}


def test_recent_audit_count_excludes_old_archived_and_foreign_audits(sign_in):
    create_past_audit(6)
    create_past_audit(8)
    create_past_audit(1, archived_at=get_current_time())
    create_past_audit(1, organisation_id=commit_organisation())

    response = sign_in(UserFactory(role=Role.MANAGER)).get("/recent-audit-count")

    assert response.json == {"auditCount": 1}
