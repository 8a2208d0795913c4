import gc

import flask_migrate
import pytest

from aislemark.access.roles import Role
from aislemark.app import create_app
from aislemark.auth.sessions import create_session_token
from aislemark.extensions import db, limiter, mail
from dev.database import create_temporary_database
from tests.support.api_client import ApiClient, create_signed_in_client
from tests.support.factories import UserFactory, commit_organisation


def pytest_collection_finish():
    # With the default settings, garbage collection takes about a tenth of the CPU time.
    gc.freeze()
    gc.set_threshold(50_000)


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database() as database_url:
        app = create_app(
            {
                "TESTING": True,
                "SQLALCHEMY_DATABASE_URI": database_url,
                "SECRET_KEY": "a secret key that only the tests use",
                "PUBLIC_URL": "https://audits.example.com",
                "PHOTO_DIRECTORY": tmp_path_factory.mktemp("photos"),
                "MAIL_DEFAULT_SENDER": "aislemark@example.com",
            }
        )
        app.test_client_class = ApiClient
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture(autouse=True)
def organisation_id(app):
    """Isolate the test in a new organisation, which the factories use by default."""
    with app.app_context():
        limiter.reset()
        db.session.info["default_organisation_id"] = commit_organisation()
        yield db.session.info["default_organisation_id"]


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def sign_in():
    """Return a function that creates an `ApiClient` with a new session of the given user."""
    return create_signed_in_client


@pytest.fixture
def auditor():
    return UserFactory()


@pytest.fixture
def manager_client(sign_in):
    return sign_in(UserFactory(role=Role.MANAGER))


@pytest.fixture
def sent_emails():
    """The list of `flask_mail.Message` objects sent during the test."""
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def connect_socket(app):
    """Return a function that opens a Socket.IO test client with a new session of the given user."""

    def create_socket(user):
        token = create_session_token(user.id)
        db.session.commit()
        return app.extensions["socketio"].test_client(app, auth={"token": token})

    return create_socket
