import pytest

from aislemark.access.roles import Role
from aislemark.audits.models import AuditStatus
from tests.support.factories import AuditFactory, UserFactory, reload_record


@pytest.fixture
def archive_audit(sign_in):
    def send_archive_item(audit, reason="Wrong store", role=Role.MANAGER):
        client = sign_in(UserFactory(role=role))
        return client.send_item("auditArchive", "update", {"reason": reason}, entity_id=audit.id)

    return send_archive_item


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        (Role.MANAGER, 200),
        (Role.ADMIN, 200),
        (Role.AUDITOR, 403),
        (Role.QC, 403),
        (Role.RESOLVER, 403),
    ],
)
def test_only_managers_archive(archive_audit, role, expected_status):
    assert archive_audit(AuditFactory(), role=role).status_code == expected_status


def test_archived_audit_keeps_its_status(archive_audit):
    audit = AuditFactory()

    archive_audit(audit)

    assert reload_record(audit).status == AuditStatus.SUBMITTED


def test_archived_audit_is_not_in_the_review_queue(archive_audit, sign_in):
    archive_audit(AuditFactory())

    assert sign_in(UserFactory(role=Role.QC)).pull_ids("audits") == []


def test_archiving_needs_a_reason(archive_audit):
    assert archive_audit(AuditFactory(), reason=" ").status_code == 422


def test_archiving_twice_keeps_the_first_reason(archive_audit):
    audit = AuditFactory()
    archive_audit(audit, reason="Wrong store")

    archive_audit(audit, reason="Duplicate")

    assert reload_record(audit).archive_reason == "Wrong store"
