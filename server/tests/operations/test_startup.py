"""The production entry point and the migrations."""

import shutil
import sys

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from perkbell.extensions import db
from tests.operations.processes import SERVER_DIRECTORY, build_environment, run_command

REQUIRED_VARIABLES = ["DATABASE_URL", "REDIS_URL", "JWT_SECRET_KEY"]
HEALTH_SCRIPT = "from wsgi import app; assert app.test_client().get('/healthz').status_code == 200"
SELECT_SCHEMA_OBJECTS = text("""
    SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'
    UNION ALL
    SELECT typname::text FROM pg_type WHERE typtype = 'e'
""")


@pytest.fixture
def release_directory(tmp_path):
    """The server without dev/ and tests/."""
    shutil.copytree(SERVER_DIRECTORY / "perkbell", tmp_path / "perkbell")
    shutil.copy(SERVER_DIRECTORY / "wsgi.py", tmp_path)
    return tmp_path


def test_entry_point_without_required_variables_exits_and_names_each():
    result = run_command([sys.executable, "wsgi.py"], environment={})

    assert result.returncode == 1
    assert [line.split(":")[0] for line in result.stderr.splitlines()[1:]] == REQUIRED_VARIABLES


def test_entry_point_serves_without_dev_directory(migrated_app, settings, release_directory):
    command = [sys.executable, "-c", HEALTH_SCRIPT]

    result = run_command(command, build_environment(settings), release_directory)

    assert (result.returncode, result.stderr) == (0, "")


def test_migrated_schema_equals_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_downgrade_empties_the_database_and_upgrade_rebuilds_it(app):
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        migrated_objects = set(connection.scalars(SELECT_SCHEMA_OBJECTS))
        downgrade(revision="base")
        remaining_objects = set(connection.scalars(SELECT_SCHEMA_OBJECTS))
        upgrade()
        rebuilt_objects = set(connection.scalars(SELECT_SCHEMA_OBJECTS))
    # Pooled connections hold prepared statements that refer to the dropped types.
    db.engine.dispose()

    assert remaining_objects == {"alembic_version"}
    assert rebuilt_objects == migrated_objects
