from datetime import timedelta

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from tests.support.factories import UserFactory, VisitFactory, update_record


def test_auditor_pulls_only_own_current_visits(sign_in):
    auditor = UserFactory()
    visit = VisitFactory(assignee=auditor)
    VisitFactory()
    VisitFactory(assignee=auditor, date=visit.date - timedelta(days=9))
    VisitFactory(
        assignee=auditor, date=visit.date + timedelta(days=1), cancelled_at=get_current_time()
    )

    assert sign_in(auditor).pull_ids("visits") == [str(visit.id)]


@pytest.mark.parametrize(("role", "expected_count"), [(Role.MANAGER, 1), (Role.QC, 0)])
def test_other_users_visits_need_beat_plans_module(sign_in, role, expected_count):
    VisitFactory()

    assert len(sign_in(UserFactory(role=role)).pull_ids("visits")) == expected_count


def test_cancelled_visit_is_removed_from_phone(sign_in):
    auditor = UserFactory()
    visit = VisitFactory(assignee=auditor)
    client = sign_in(auditor)
    cursor = client.pull_page()["cursor"]

    update_record(visit, cancelled_at=get_current_time())

    assert client.pull_page(cursor)["removedIds"] == {"visits": [str(visit.id)]}
