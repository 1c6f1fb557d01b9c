"""Fixtures: the application on a temporary database that the migrations build."""

import socket
from datetime import UTC, datetime

import pytest
import time_machine
from flask_migrate import upgrade

from dev.databases import create_temporary_storage
from dev.factories import ProfileFactory
from dev.gateways import create_fake_gateways
from dev.settings import load_development_settings
from perkbell.application import create_app
from perkbell.domain.enums import Role
from perkbell.extensions import db, limiter
from perkbell.gateways.interfaces import register_gateways
from tests.support.clients import IsolatedClient, create_signed_in_client

START_TIME = datetime(2027, 3, 10, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    """Runs from `START_TIME`, so that no test depends on the date or crosses midnight."""
    with time_machine.travel(START_TIME):
        yield


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_storage() as storage:
        yield load_development_settings(
            **storage, upload_directory=tmp_path_factory.mktemp("uploads")
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, create_fake_gateways())
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def gateways():
    return create_fake_gateways()


@pytest.fixture
def app(migrated_app, gateways):
    """The application with empty tables, inside an application context."""
    register_gateways(migrated_app, gateways)
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def member(app):
    return ProfileFactory()


@pytest.fixture
def client(member):
    """A client that is signed in as `member`."""
    return create_signed_in_client(member)


@pytest.fixture
def editor(app):
    return ProfileFactory(role=Role.EDITOR)


@pytest.fixture
def editor_client(editor):
    return create_signed_in_client(editor)


@pytest.fixture
def closed_port():
    """A loopback port that this test owns and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
