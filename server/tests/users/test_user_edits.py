from functools import partial

import pytest

from aislemark.access.roles import Role
from tests.support.accounts import edit_user, post_credentials, set_user_active
from tests.support.concurrency import send_concurrently
from tests.support.factories import PASSWORD, UserFactory, commit_organisation, reload_record


@pytest.mark.parametrize(
    ("changes", "expected_access_version"),
    [({"name": "Meena"}, 1), ({"modules": ["visits"]}, 2), ({"role": "qc", "modules": []}, 2)],
)
def test_only_an_access_change_increments_the_access_version(
    manager_client, changes, expected_access_version
):
    user = UserFactory()

    response = edit_user(manager_client, user, **changes)

    assert response.status_code == 200
    assert reload_record(user).access_version == expected_access_version


def test_access_change_signals_the_users_phone(manager_client, connect_socket):
    user = UserFactory()
    socket = connect_socket(user)

    edit_user(manager_client, user, modules=["visits"])

    assert [event["name"] for event in socket.get_received()] == ["pull"]


def test_second_editor_gets_a_conflict_with_the_current_record(sign_in, manager_client):
    user = UserFactory()
    edit_user(manager_client, user, name="First")

    response = edit_user(sign_in(UserFactory(role=Role.MANAGER)), user, name="Second")

    assert response.json["code"] == "edit_conflict"
    assert response.json["details"]["records"]["userAccounts"][0]["name"] == "First"


def test_own_consecutive_edits_do_not_conflict(manager_client):
    user = UserFactory()
    edit_user(manager_client, user, name="First")

    assert edit_user(manager_client, user, name="Second").status_code == 200


@pytest.mark.parametrize("role", [Role.AUDITOR, Role.MANAGER])
def test_user_cannot_promote_themselves(sign_in, role):
    user = UserFactory(role=role)

    assert edit_user(sign_in(user), user, role="admin").status_code == 403


def test_editing_another_organisations_user_returns_404(manager_client):
    user = UserFactory(organisation_id=commit_organisation())

    assert edit_user(manager_client, user, name="Meena").status_code == 404


def test_deactivation_ends_sessions_at_once(sign_in, manager_client):
    user = UserFactory()
    user_client = sign_in(user)

    set_user_active(manager_client, user, active=False)

    assert user_client.get("/me").status_code == 401


def test_deactivation_signals_the_revoked_session(manager_client, connect_socket):
    user = UserFactory()
    socket = connect_socket(user)

    set_user_active(manager_client, user, active=False)

    assert [event["name"] for event in socket.get_received()] == ["pull"]


def test_restored_user_needs_a_new_sign_in(sign_in, manager_client):
    user = UserFactory()
    user_client = sign_in(user)
    set_user_active(manager_client, user, active=False)

    set_user_active(manager_client, user, active=True)

    assert user_client.get("/me").status_code == 401
    assert post_credentials(user_client, user.email, PASSWORD).status_code == 200


@pytest.mark.parametrize(
    "other_admin_values", [{"active": False}, {"password_hash": None}, {"modules": ["tickets"]}]
)
def test_last_admin_who_can_administer_is_protected(sign_in, other_admin_values):
    admin = UserFactory(role=Role.ADMIN)
    UserFactory(role=Role.ADMIN, **other_admin_values)

    assert set_user_active(sign_in(admin), admin, active=False).json["code"] == "last_admin"


@pytest.mark.parametrize("order_targets", [list, reversed], ids=["themselves", "each other"])
def test_two_admins_demoting_concurrently_leave_one_admin(sign_in, order_targets):
    admins = UserFactory.create_batch(2, role=Role.ADMIN)
    requests = [
        partial(edit_user, sign_in(editor), target, role="manager")
        for editor, target in zip(admins, order_targets(admins), strict=True)
    ]

    send_concurrently(requests)

    assert sorted(reload_record(admin).role for admin in admins) == ["admin", "manager"]


def test_sync_times_list_the_organisations_users_who_have_pulled(sign_in, manager_client):
    user = UserFactory()
    sign_in(user).pull_page()
    sign_in(UserFactory(organisation_id=commit_organisation())).pull_page()

    response = manager_client.get("/users/sync-times")

    assert list(response.json["syncTimesByUserId"]) == [str(user.id)]


def test_sync_times_need_the_users_module(sign_in):
    assert sign_in(UserFactory()).get("/users/sync-times").status_code == 403
