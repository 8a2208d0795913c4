from datetime import timedelta

import pytest

from aislemark.access.roles import Module, Role
from aislemark.audits.models import AuditStatus
from aislemark.clock import get_current_time
from tests.support.factories import AuditFactory, UserFactory, commit_organisation


def create_rejected_audit(age_days, **values):
    reviewed_at = get_current_time() - timedelta(days=age_days)
    return AuditFactory(status=AuditStatus.REJECTED, reviewed_at=reviewed_at, **values)


def test_major_findings_cover_the_last_7_days_of_the_organisation(manager_client):
    AuditFactory(major_fails=2)
    AuditFactory(major_fails=1)
    AuditFactory(major_fails=0)
    AuditFactory(major_fails=4, submitted_at=get_current_time() - timedelta(days=9))
    AuditFactory(major_fails=8, organisation_id=commit_organisation())

    overview = manager_client.get("/overview").json

    assert (overview["majorFindingCount"], overview["majorFindingAuditCount"]) == (3, 2)


def test_unarchived_rejected_audits_are_listed_oldest_first(manager_client):
    newer, older = create_rejected_audit(1), create_rejected_audit(40)
    create_rejected_audit(50, archived_at=get_current_time())
    create_rejected_audit(50, organisation_id=commit_organisation())

    overview = manager_client.get("/overview").json

    assert overview["rejectedAuditCount"] == 2
    assert [audit["id"] for audit in overview["oldestRejectedAudits"]] == [
        str(older.id),
        str(newer.id),
    ]


@pytest.mark.parametrize(
    "user_values", [{"role": Role.AUDITOR}, {"role": Role.MANAGER, "modules": [Module.TICKETS]}]
)
def test_overview_requires_a_manager_with_the_audits_module(sign_in, user_values):
    assert sign_in(UserFactory(**user_values)).get("/overview").status_code == 403
