from tests.support.accounts import NEW_PASSWORD, post_credentials
from tests.support.factories import PASSWORD, UserFactory


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/me/password", json=body)


def test_changed_password_signs_in(sign_in, anonymous_client):
    user = UserFactory()

    change_password(sign_in(user))

    assert post_credentials(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_change_revokes_only_the_other_sessions(sign_in):
    user = UserFactory()
    client, other_client = sign_in(user), sign_in(user)

    change_password(client)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_wrong_current_password_keeps_the_session(sign_in):
    client = sign_in(UserFactory())

    response = change_password(client, "wrong")

    assert (response.json["code"], client.get("/me").status_code) == ("wrong_password", 200)


def test_wrong_current_passwords_are_limited(sign_in):
    client = sign_in(UserFactory())

    statuses = [change_password(client, "wrong").status_code for _ in range(11)]

    assert statuses[-2:] == [403, 429]
