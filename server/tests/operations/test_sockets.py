"""Real sockets on one gunicorn worker, signalled from another worker or process."""

import sys

import pytest
from sqlalchemy import delete, text

from dev.factories import MembershipFactory, OrganizationFactory, ProfileFactory
from perkbell.extensions import db
from perkbell.models import AuthSession
from perkbell.services.changes import commit_catalog_change
from perkbell.services.live_updates import send_member_event
from perkbell.services.sessions import create_session
from tests.operations.processes import ApiServer, build_environment, run_command, wait_until

CATALOG_EVENT = ("refetch", {"resources": ["catalog", "memberships", "reminders"]})
SIGNAL_SCRIPT = """
import sys
from perkbell.services.live_updates import signal_member
from wsgi import app

with app.app_context():
    signal_member(sys.argv[1], ["profile"])
"""


@pytest.fixture(scope="module")
def servers(migrated_app, settings, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    with (
        ApiServer(settings, log_directory / "socket.log") as socket_server,
        ApiServer(settings, log_directory / "http.log") as http_server,
    ):
        wait_until(lambda: socket_server.is_ready() and http_server.is_ready())
        yield socket_server, http_server


@pytest.fixture
def socket_server(servers):
    return servers[0]


@pytest.fixture
def http_server(servers):
    return servers[1]


@pytest.fixture
def token(member):
    return create_session(member).token


def list_pending_events(client, profile):
    """Signals of one process arrive in order, so a sentinel follows every earlier one."""
    send_member_event(profile.id, "sentinel", {})
    return list(iter(client.receive_event, ("sentinel", {})))


@pytest.mark.parametrize("origin", ["http://10.0.2.2:5050", "http://localhost:8081"])
def test_socket_with_token_connects_from_any_origin(socket_server, open_socket, token, origin):
    client = open_socket(socket_server, {"token": token}, origin)

    assert client.receive_event()[0] == "connect"


@pytest.mark.parametrize(
    "auth", [None, {}, ["token"], {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}]
)
def test_socket_without_valid_token_is_refused(socket_server, open_socket, auth):
    client = open_socket(socket_server, auth)

    assert client.receive_event() == ("connect_error", {"message": "unauthorized"})


def test_socket_with_revoked_token_is_refused(socket_server, open_socket, token):
    # Not by signing out, whose signal could arrive during the handshake and close the socket.
    db.session.execute(delete(AuthSession))
    db.session.commit()

    client = open_socket(socket_server, {"token": token})

    assert client.receive_event() == ("connect_error", {"message": "session_ended"})


def test_write_on_another_worker_signals_the_other_phone(
    socket_server, http_server, connect_socket, member, token
):
    client = connect_socket(socket_server, create_session(member).token)

    http_server.send_request("PATCH", "/me", token, {"displayName": "Ada"}).raise_for_status()

    event_name, payload = client.receive_event()
    assert event_name == "refetch"
    assert "profile" in payload["resources"]


def test_member_event_reaches_only_that_member(socket_server, connect_socket, member, token):
    other_member = ProfileFactory()
    client = connect_socket(socket_server, token)
    other_client = connect_socket(socket_server, create_session(other_member).token)

    send_member_event(member.id, "reminder", {"title": "Café"})

    assert list_pending_events(client, member) == [("reminder", {"title": "Café"})]
    assert list_pending_events(other_client, other_member) == []


def test_catalog_change_reaches_only_members_of_the_organization(
    socket_server, connect_socket, member, token
):
    organization, other_member = OrganizationFactory(), ProfileFactory()
    MembershipFactory(profile=member, organization=organization)
    MembershipFactory(profile=other_member)
    client = connect_socket(socket_server, token)
    other_client = connect_socket(socket_server, create_session(other_member).token)

    commit_catalog_change(organization)

    assert list_pending_events(client, member) == [CATALOG_EVENT]
    assert list_pending_events(other_client, other_member) == []


def test_catalog_change_reaches_membership_added_after_connecting(
    socket_server, connect_socket, member, token
):
    organization = OrganizationFactory()
    client = connect_socket(socket_server, token)
    MembershipFactory(profile=member, organization=organization)

    commit_catalog_change(organization)

    assert list_pending_events(client, member) == [CATALOG_EVENT]


def test_catalog_change_skips_membership_removed_after_connecting(
    socket_server, connect_socket, member, token
):
    organization = OrganizationFactory()
    membership = MembershipFactory(profile=member, organization=organization)
    client = connect_socket(socket_server, token)
    db.session.delete(membership)

    commit_catalog_change(organization)

    assert list_pending_events(client, member) == []


def test_sign_out_on_another_worker_closes_only_that_sessions_socket(
    socket_server, http_server, connect_socket, member, token
):
    client = connect_socket(socket_server, token)
    other_client = connect_socket(socket_server, create_session(member).token)

    http_server.send_request("POST", "/auth/logout", token).raise_for_status()

    assert client.receive_event() == ("disconnect", None)
    assert client.receive_event() == ("close", None)
    assert list_pending_events(other_client, member) == []


def test_signal_from_process_that_exits_at_once_is_delivered(
    settings, socket_server, connect_socket, member, token
):
    client = connect_socket(socket_server, token)

    run_command([sys.executable, "-c", SIGNAL_SCRIPT, str(member.id)], build_environment(settings))

    assert client.receive_event() == ("refetch", {"resources": ["profile"]})


def test_open_sockets_hold_no_database_connection(socket_server, connect_socket, token):
    for _ in range(30):
        connect_socket(socket_server, token)

    connection_count = db.session.scalar(
        text("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()")
    )

    assert connection_count < 15
    assert socket_server.send_request("GET", "/me", token).status_code == 200


def test_longest_catalog_cursor_fits_the_request_line(http_server):
    response = http_server.send_request("GET", f"/catalog?since={'a' * 6000}")

    assert response.json()["code"] == "unauthorized"


def test_shutdown_closes_the_transport_so_that_phones_reconnect(
    settings, tmp_path, connect_socket, token
):
    with ApiServer(settings, tmp_path / "web.log") as server:
        wait_until(server.is_ready)
        client = connect_socket(server, token)

        server.process.terminate()

        assert client.receive_event() == ("close", None)
        client.close()
