import pytest
from alembic.runtime.migration import MigrationContext
from sqlalchemy import text

from aislemark.extensions import db, limiter


def test_ready_process_returns_200(anonymous_client):
    response = anonymous_client.get("/ready")

    assert (response.status_code, response.json) == (200, {"isRedisAvailable": True})


def test_redis_outage_is_reported_with_200(anonymous_client, monkeypatch):
    monkeypatch.setattr(limiter.storage, "check", lambda: False)

    response = anonymous_client.get("/ready")

    assert (response.status_code, response.json) == (200, {"isRedisAvailable": False})


def test_missing_photo_directory_returns_503(app, anonymous_client, monkeypatch, tmp_path):
    monkeypatch.setitem(app.config, "PHOTO_DIRECTORY", tmp_path / "unmounted")

    response = anonymous_client.get("/ready")

    assert (response.status_code, response.json["code"]) == (503, "not_ready")


@pytest.mark.parametrize(("revision", "expected_status"), [(None, 503), ("later_release", 200)])
def test_only_outdated_schema_returns_503(anonymous_client, monkeypatch, revision, expected_status):
    monkeypatch.setattr(MigrationContext, "get_current_revision", lambda _context: revision)

    assert anonymous_client.get("/ready").status_code == expected_status


def test_request_succeeds_after_database_closed_pooled_connections(anonymous_client):
    with db.engine.connect() as connection:
        anonymous_client.get("/ready")
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user"
                " AND pid <> pg_backend_pid()"
            )
        )

        assert anonymous_client.get("/ready").status_code == 200
