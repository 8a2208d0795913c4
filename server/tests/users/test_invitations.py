from uuid import uuid4

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    create_email,
    edit_user,
    extract_code,
    invite_user,
    post_credentials,
    request_code,
    reset_password,
    set_user_active,
)
from tests.support.factories import PASSWORD, UserFactory, commit_organisation


@pytest.fixture
def invited_user():
    return UserFactory(password_hash=None)


def resend_invitation(client, user):
    return client.send_item("userInvitation", "update", {}, entity_id=user.id)


def test_invited_user_signs_in_after_setting_a_password(
    manager_client, anonymous_client, sent_emails
):
    email = create_email()
    invite_user(manager_client, email=f" {email.upper()} ")

    reset_password(anonymous_client, email, extract_code(sent_emails[0]))

    user = post_credentials(anonymous_client, email, NEW_PASSWORD).json["user"]
    assert (user["role"], user["modules"], user["isInvited"]) == ("auditor", ["visits"], False)


def test_invitation_names_the_configured_server(app, manager_client, sent_emails):
    invite_user(manager_client)

    assert app.config["PUBLIC_URL"] in sent_emails[0].body


def test_replayed_invitation_sends_one_email(manager_client, sent_emails):
    item = {"entity_id": uuid4(), "item_id": uuid4(), "email": create_email()}
    invite_user(manager_client, **item)

    response = invite_user(manager_client, **item)

    assert (response.status_code, len(sent_emails)) == (200, 1)


def test_refused_invitation_sends_no_email(manager_client, sent_emails):
    response = invite_user(manager_client, role="admin")

    assert (response.status_code, sent_emails) == (403, [])


def test_invitation_cannot_overwrite_an_existing_user(manager_client):
    response = invite_user(manager_client, entity_id=UserFactory(role="admin").id)

    assert response.json["code"] == "already_exists"


def test_invitation_with_the_actors_own_id_returns_already_exists(sign_in):
    manager = UserFactory(role="manager")

    assert invite_user(sign_in(manager), entity_id=manager.id).json["code"] == "already_exists"


def test_inviting_a_colleagues_address_returns_duplicate_email(manager_client):
    response = invite_user(manager_client, email=UserFactory().email)

    assert response.json["code"] == "duplicate_email"


def test_inviting_another_organisations_address_looks_like_any_invitation(manager_client):
    other_user = UserFactory(organisation_id=commit_organisation())

    response = invite_user(manager_client, email=other_user.email)

    assert response.json["records"]["userAccounts"][0]["isInvited"] is True


def test_another_organisations_user_gets_no_code_and_keeps_their_account(
    manager_client, anonymous_client, sent_emails
):
    other_user = UserFactory(organisation_id=commit_organisation())

    invite_user(manager_client, email=other_user.email)

    response = post_credentials(anonymous_client, other_user.email, PASSWORD)
    assert response.json["user"]["id"] == str(other_user.id)
    assert "Your code" not in sent_emails[0].body


def test_address_accepts_only_one_of_two_organisations_invitations(
    sign_in, manager_client, anonymous_client, sent_emails
):
    email = create_email()
    invite_user(manager_client, email=email)
    invite_user(
        sign_in(UserFactory(role="admin", organisation_id=commit_organisation())), email=email
    )
    reset_password(anonymous_client, email, extract_code(sent_emails[1]))

    response = reset_password(anonymous_client, email, extract_code(sent_emails[0]))

    assert response.json["code"] == "duplicate_email"


def test_correcting_the_address_invites_the_new_one(manager_client, invited_user, sent_emails):
    email = create_email()

    edit_user(manager_client, invited_user, email=email)

    assert sent_emails[0].recipients == [email]


def test_correcting_the_address_revokes_the_earlier_code(
    manager_client, anonymous_client, invited_user, sent_emails
):
    email = create_email()
    resend_invitation(manager_client, invited_user)

    edit_user(manager_client, invited_user, email=email)

    assert reset_password(anonymous_client, email, extract_code(sent_emails[0])).status_code == 401


def test_deactivation_revokes_the_code(manager_client, anonymous_client, invited_user, sent_emails):
    resend_invitation(manager_client, invited_user)

    set_user_active(manager_client, invited_user, active=False)

    response = reset_password(anonymous_client, invited_user.email, extract_code(sent_emails[0]))
    assert response.status_code == 401


def test_invited_user_requests_a_new_invitation(anonymous_client, invited_user, sent_emails):
    request_code(anonymous_client, invited_user.email)

    assert sent_emails[0].subject == "Your invitation to Aislemark"


def test_resending_an_accepted_invitation_returns_409(manager_client, sent_emails):
    response = resend_invitation(manager_client, UserFactory())

    assert (response.status_code, sent_emails) == (409, [])


def test_sixth_resend_in_an_hour_is_refused(manager_client, invited_user, sent_emails):
    responses = [resend_invitation(manager_client, invited_user) for _ in range(6)]

    assert (responses[-1].json["code"], len(sent_emails)) == ("too_many_invitations", 5)
