from tests.support.factories import UserFactory


def test_earlier_cursor_starts_full_pull(app, sign_in):
    client = sign_in(UserFactory())
    cursor = client.pull_page()["cursor"]

    app.test_cli_runner().invoke(args=["regenerate-epochs"], catch_exceptions=False)

    assert client.pull_page(cursor)["startsFullPull"] is True
