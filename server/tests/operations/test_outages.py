"""The production processes while their own PostgreSQL or Redis is stopped, and afterwards."""

from datetime import date
from uuid import uuid4

import pytest
from flask import Flask
from sqlalchemy import delete

from dev.factories import PASSWORD, MembershipFactory, PrivilegeFactory, ProfileFactory
from dev.settings import load_development_settings
from perkbell.config import build_flask_config
from perkbell.extensions import db, jwt
from perkbell.models import AuthSession, Profile, UsageEvent
from perkbell.services.sessions import create_session
from tests.operations.processes import (
    ApiServer,
    LoggedProcess,
    build_environment,
    get_procfile_command,
    run_command,
    wait_until,
)
from tests.operations.storage_servers import (
    PostgresServer,
    RedisServer,
    run_server,
    stop_temporarily,
    suspend_temporarily,
)
from tests.support.database import list_rows

ALL_RESOURCES = ["catalog", "memberships", "states", "profile", "reminders"]


@pytest.fixture(scope="module")
def postgres():
    with run_server(PostgresServer) as server:
        yield server


@pytest.fixture(scope="module")
def redis():
    with run_server(RedisServer) as server:
        yield server


@pytest.fixture(scope="module")
def private_settings(postgres, redis, tmp_path_factory):
    return load_development_settings(
        database_url=postgres.url,
        redis_url=redis.url,
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )


@pytest.fixture(scope="module")
def processes(private_settings, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    environment = build_environment(private_settings, C_FORCE_ROOT="1")
    worker_command = [*get_procfile_command("worker"), "--concurrency=1"]
    with (
        ApiServer(private_settings, log_directory / "web.log") as web,
        LoggedProcess(worker_command, environment, log_directory / "worker.log") as worker,
    ):
        run_command(get_procfile_command("release"), environment).check_returncode()
        yield web, worker


@pytest.fixture
def web(processes):
    wait_until(processes[0].is_ready)
    return processes[0]


@pytest.fixture
def worker(processes):
    return processes[1]


@pytest.fixture
def member(private_settings, web):
    """Not `create_app`, which would rebind the extensions that the other tests share."""
    app = Flask(__name__)
    app.config.update(build_flask_config(private_settings))
    app.config["SQLALCHEMY_ENGINE_OPTIONS"]["pool_pre_ping"] = True
    db.init_app(app)
    jwt.init_app(app)
    with app.app_context():
        yield ProfileFactory()
        db.session.close()
        db.engine.dispose()


@pytest.fixture
def token(member):
    return create_session(member).token


@pytest.fixture
def mark_as_used(web, member, token):
    """Send the same usage event at each call, as a phone's queue does until it is answered."""
    privilege = PrivilegeFactory()
    MembershipFactory(profile=member, organization=privilege.organization)
    body = {"usageEvent": {"id": str(uuid4()), "usageDate": date(2024, 1, 5).isoformat()}}
    return lambda: web.send_request("PUT", f"/states/{privilege.id}", token, body)


@pytest.mark.parametrize("path", ["/healthz", "/me"])
def test_stopped_postgres_answers_503(postgres, web, token, path):
    with stop_temporarily(postgres):
        response = web.send_request("GET", path, token)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_write_retried_across_postgres_restart_is_stored_once(postgres, member, mark_as_used):
    with stop_temporarily(postgres):
        assert mark_as_used().status_code == 503

    assert [mark_as_used().status_code, mark_as_used().status_code] == [200, 200]
    assert len(list_rows(UsageEvent, user_id=member.id)) == 1


def test_stopped_postgres_closes_new_socket_without_refusing_it(postgres, web, token, open_socket):
    with stop_temporarily(postgres):
        client = open_socket(web, {"token": token})

        assert client.receive_event() == ("close", None)


@pytest.mark.parametrize("interrupt", [stop_temporarily, suspend_temporarily])
def test_redis_outage_leaves_reads_and_writes_working(
    interrupt, redis, web, member, token, mark_as_used
):
    with interrupt(redis):
        assert mark_as_used().status_code == 200
        assert web.send_request("GET", "/catalog", token).status_code == 200

    assert len(list_rows(UsageEvent, user_id=member.id)) == 1


def test_stopped_redis_is_reported_without_failing_the_health_check(redis, web):
    with stop_temporarily(redis):
        response = web.send_request("GET", "/healthz")

    assert (response.status_code, response.json()["redis"]) == (200, "down")


@pytest.mark.parametrize("interrupt", [stop_temporarily, suspend_temporarily])
def test_redis_outage_leaves_account_deletion_working(interrupt, redis, web, token):
    with interrupt(redis):
        response = web.send_request("POST", "/me/deletion", token)

    assert response.ok, response.text


def test_sockets_refetch_everything_after_redis_outage_and_signals_resume(
    redis, web, token, connect_socket, mark_as_used
):
    with stop_temporarily(redis):
        client = connect_socket(web, token)

    assert client.receive_event() == ("refetch", {"resources": ALL_RESOURCES})
    mark_as_used()
    assert client.receive_event() == ("refetch", {"resources": ["states", "reminders"]})


def test_session_revoked_during_redis_outage_loses_its_socket_afterwards(
    redis, web, member, token, connect_socket
):
    with stop_temporarily(redis):
        client = connect_socket(web, token)
        db.session.execute(delete(AuthSession).where(AuthSession.user_id == member.id))
        db.session.commit()

    assert client.receive_event() == ("disconnect", None)


def test_worker_runs_task_after_redis_restart_and_logs_the_request_id(
    redis, web, worker, member, token
):
    redis.stop()
    redis.start()

    response = web.send_request("POST", "/me/deletion", token)

    request_id = response.headers["X-Request-ID"]
    wait_until(lambda: any(line.get("requestId") == request_id for line in worker.read_log()))
    assert list_rows(Profile, id=member.id) == []


def test_sign_in_answers_503_without_its_rate_limits_and_then_recovers(redis, web, member):
    credentials = {"email": member.email, "password": PASSWORD}

    with stop_temporarily(redis):
        assert web.send_request("POST", "/auth/login", body=credentials).status_code == 503

    assert web.send_request("POST", "/auth/login", body=credentials).status_code == 200
