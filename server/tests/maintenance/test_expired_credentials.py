from datetime import timedelta

import pytest
from sqlalchemy import exists, select

from aislemark.auth.codes import issue_code
from aislemark.auth.models import PasswordCode, UserSession
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.maintenance.credentials import delete_expired_credentials
from tests.support.factories import UserFactory


@pytest.mark.parametrize("model", [UserSession, PasswordCode])
@pytest.mark.parametrize(("remaining_minutes", "is_kept"), [(-1, False), (10, True)])
def test_only_expired_credentials_are_deleted(model, remaining_minutes, is_kept):
    user = UserFactory()
    lifetime = timedelta(minutes=remaining_minutes)
    issue_code(user.id, lifetime)
    db.session.add(UserSession(user_id=user.id, expires_at=get_current_time() + lifetime))
    db.session.commit()

    delete_expired_credentials()

    assert db.session.scalar(select(exists().where(model.user_id == user.id))) is is_kept
