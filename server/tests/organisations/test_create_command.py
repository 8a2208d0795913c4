import pytest

from tests.support.accounts import NEW_PASSWORD, create_email, post_credentials
from tests.support.factories import UserFactory


def run_command(app, email, *, time_zone="europe/london", passwords=(NEW_PASSWORD,) * 2):
    return app.test_cli_runner().invoke(
        args=[
            "create-organisation",
            "--name=Fresh Foods",
            f"--time-zone={time_zone}",
            "--admin-name=Asha",
            f"--admin-email={email}",
        ],
        input="\n".join(passwords),
    )


def test_first_admin_signs_in(app, anonymous_client):
    email = create_email()

    run_command(app, email.upper())

    assert post_credentials(anonymous_client, email, NEW_PASSWORD).json["user"]["role"] == "admin"


def test_short_password_is_requested_again(app):
    result = run_command(app, create_email(), passwords=["tiny", NEW_PASSWORD, NEW_PASSWORD])

    assert result.exit_code == 0
    assert result.output.count("Admin password") == 2


def test_output_has_no_password(app):
    result = run_command(app, create_email(), passwords=["tiny", NEW_PASSWORD, NEW_PASSWORD])

    assert "tiny" not in result.output
    assert NEW_PASSWORD not in result.output


@pytest.mark.parametrize(
    ("email", "time_zone", "expected_message"),
    [
        ("asha", "UTC", "'--admin-email': Not a valid email address."),
        ("asha@example.com", "London", "'--time-zone': Must be an IANA time zone"),
    ],
)
def test_invalid_option_is_named(app, email, time_zone, expected_message):
    assert expected_message in run_command(app, email, time_zone=time_zone).stderr


def test_existing_email_is_refused(app):
    email = UserFactory().email

    assert f"{email} already exists" in run_command(app, email).stderr
