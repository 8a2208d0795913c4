from datetime import timedelta

import pytest

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.notifications.models import ReferenceType
from tests.support.factories import (
    BeatPlanFactory,
    NotificationFactory,
    UserFactory,
    commit_organisation,
    reload_record,
)
from tests.support.notifications import notify_users


def list_titles(client, **query):
    return [
        item["title"] for item in client.get("/notifications", query_string=query).json["items"]
    ]


def mark_read(client, notification, includes_earlier=False):
    payload = {"includesEarlier": includes_earlier}
    return client.send_item("notification", "update", payload, entity_id=notification.id)


def disable_email_alerts(client, user):
    payload = {"emailAlertsEnabled": False}
    return client.send_item("alertPreferences", "update", payload, entity_id=user.id)


def test_repeated_recipient_gets_one_notification_and_one_signal(sign_in, connect_socket):
    user = UserFactory()
    socket = connect_socket(user)

    notify_users(user, user)
    db.session.commit()

    assert list_titles(sign_in(user)) == ["Ticket #7 resolved"]
    assert len(socket.get_received()) == 1


def test_actor_inactive_user_and_other_organisation_are_not_notified():
    recipient, actor = UserFactory.create_batch(2)
    inactive_user = UserFactory(active=False)
    external_user = UserFactory(organisation_id=commit_organisation())

    notify_users(recipient, actor, inactive_user, external_user, actor_id=actor.id)

    assert [notification.user_id for notification in db.session.new] == [recipient.id]


def test_list_has_only_own_notifications_of_the_last_30_days(sign_in):
    user = UserFactory()
    NotificationFactory(user=user, title="Recent")
    NotificationFactory(user=user, created_at=get_current_time() - timedelta(days=31))
    NotificationFactory()

    assert list_titles(sign_in(user)) == ["Recent"]


def test_list_pages_from_newest_to_oldest(sign_in):
    user = UserFactory()
    oldest, middle, newest = NotificationFactory.create_batch(3, user=user)
    client = sign_in(user)

    cursor = client.get("/notifications?limit=2").json["nextCursor"]

    assert list_titles(client, limit=2) == [newest.title, middle.title]
    assert list_titles(client, cursor=cursor) == [oldest.title]


def test_assignment_notification_has_the_date_of_its_plan(sign_in):
    user = UserFactory()
    plan = BeatPlanFactory(assignee=user)
    NotificationFactory(user=user, ref_type=ReferenceType.BEAT_PLAN, ref_id=plan.id)
    NotificationFactory(user=user)

    records = sign_in(user).pull_page()["records"]["notifications"]

    assert {record["planDate"] for record in records} == {plan.date.isoformat(), None}


@pytest.mark.parametrize(
    ("includes_earlier", "expected_read_states"),
    [(False, [False, True, False]), (True, [True, True, False])],
)
def test_mark_read_leaves_later_notifications_unread(
    sign_in, includes_earlier, expected_read_states
):
    user = UserFactory()
    notifications = NotificationFactory.create_batch(3, user=user)

    mark_read(sign_in(user), notifications[1], includes_earlier)

    assert [bool(reload_record(item).read_at) for item in notifications] == expected_read_states


def test_mark_all_read_leaves_other_users_notifications_unread(sign_in):
    user = UserFactory()
    other_notification = NotificationFactory()

    mark_read(sign_in(user), NotificationFactory(user=user), includes_earlier=True)

    assert reload_record(other_notification).read_at is None


def test_read_state_reaches_the_users_other_phone(sign_in, connect_socket):
    user = UserFactory()
    notification = NotificationFactory(user=user)
    other_client, other_socket = sign_in(user), connect_socket(user)
    cursor = other_client.pull_page()["cursor"]

    mark_read(sign_in(user), notification)

    assert len(other_socket.get_received()) == 1
    assert other_client.pull_ids("notifications", cursor) == [str(notification.id)]


def test_mark_read_of_another_users_notification_returns_403(sign_in):
    assert mark_read(sign_in(UserFactory()), NotificationFactory()).status_code == 403


def test_mark_read_in_another_organisation_returns_404(sign_in):
    notification = NotificationFactory(organisation_id=commit_organisation())

    assert mark_read(sign_in(UserFactory()), notification).status_code == 404


def test_email_preference_is_stored_and_acknowledged(sign_in):
    user = UserFactory()

    response = disable_email_alerts(sign_in(user), user)

    assert response.json["records"]["alertPreferences"][0]["emailAlertsEnabled"] is False
    assert reload_record(user).email_alerts_enabled is False


def test_email_preference_of_another_user_returns_403(sign_in):
    assert disable_email_alerts(sign_in(UserFactory()), UserFactory()).status_code == 403


def test_push_token_is_stored(sign_in):
    user = UserFactory()

    sign_in(user).put("/me/push-token", json={"pushToken": "installation-1"})

    assert reload_record(user).push_token == "installation-1"


@pytest.mark.parametrize("push_token", ["", None, "a\0b", "x" * 201])
def test_invalid_push_token_returns_422(sign_in, push_token):
    response = sign_in(UserFactory()).put("/me/push-token", json={"pushToken": push_token})

    assert response.status_code == 422
