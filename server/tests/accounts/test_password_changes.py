from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from dev.factories import PASSWORD, ProfileFactory
from perkbell import threads
from perkbell.extensions import db
from perkbell.services import password_sign_in, passwords, sessions
from tests.operations.processes import wait_until
from tests.support.accounts import (
    NEW_PASSWORD,
    PHONE,
    build_wrong_code,
    change_password,
    confirm_password_reset,
    read_last_code,
    register_member,
    request_password_reset,
    sign_in,
)
from tests.support.clients import (
    create_signed_in_client,
    create_token_client,
    get_field_error_codes,
)

UNKNOWN_EMAIL = "nobody@example.com"
SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def code(anonymous_client, gateways, member):
    request_password_reset(anonymous_client, member.email)
    return read_last_code(gateways.mail)


@pytest.fixture
def reset_during_comparison(app, member, code, monkeypatch):
    """Complete a reset after a request has compared the old password, before it continues."""

    def verify_then_reset(password_hash, password):
        is_valid = passwords.verify_password(password_hash, password)
        confirm_password_reset(app.test_client(), member.email, code)
        return is_valid

    monkeypatch.setattr(password_sign_in, "verify_password", verify_then_reset)


def test_reset_replaces_the_password(anonymous_client, member, code):
    confirm_password_reset(anonymous_client, member.email, code)

    assert sign_in(anonymous_client, member.email, PASSWORD).status_code == 401
    assert sign_in(anonymous_client, member.email, NEW_PASSWORD).status_code == 200


def test_reset_returns_the_only_live_session(anonymous_client, client, member, code):
    response = confirm_password_reset(anonymous_client, member.email, code)

    assert create_token_client(response.json["token"]).get("/me").status_code == 200
    assert client.get("/me").json["code"] == "session_ended"


def test_reset_confirms_the_email(anonymous_client, member, code):
    response = confirm_password_reset(anonymous_client, member.email, code)

    assert response.json["profile"]["isEmailConfirmed"] is True


def test_reset_with_a_wrong_code_keeps_the_password(anonymous_client, member, code):
    confirm_password_reset(anonymous_client, member.email, build_wrong_code(code))

    assert sign_in(anonymous_client, member.email).status_code == 200


def test_too_short_password_does_not_use_up_the_code(anonymous_client, member, code):
    confirm_password_reset(anonymous_client, member.email, code, "short")

    assert confirm_password_reset(anonymous_client, member.email, code).status_code == 200


def test_unknown_email_gets_the_same_response_and_no_mail(anonymous_client, gateways, member):
    known = request_password_reset(anonymous_client, member.email)
    unknown = request_password_reset(anonymous_client, UNKNOWN_EMAIL)

    assert (unknown.status_code, unknown.json) == (known.status_code, known.json)
    assert [message.recipient for message in gateways.mail.outbox] == [member.email]


def test_wrong_code_gets_the_same_response_for_an_unknown_email(anonymous_client, member, code):
    request_password_reset(anonymous_client, UNKNOWN_EMAIL)

    known = confirm_password_reset(anonymous_client, member.email, build_wrong_code(code))
    unknown = confirm_password_reset(anonymous_client, UNKNOWN_EMAIL, code)

    assert unknown.json == known.json


@pytest.mark.usefixtures("broker_outage")
def test_broker_outage_is_503_for_known_and_unknown_emails(anonymous_client, member):
    known = request_password_reset(anonymous_client, member.email)
    unknown = request_password_reset(anonymous_client, UNKNOWN_EMAIL)

    assert known.status_code == unknown.status_code == 503
    assert known.json == unknown.json


@pytest.mark.usefixtures("reset_during_comparison")
def test_sign_in_that_races_a_reset_gets_no_session(anonymous_client, member):
    assert sign_in(anonymous_client, member.email).status_code == 401


def test_reset_waits_for_a_sign_in_and_revokes_its_session(app, member, code, monkeypatch):
    def start_reset_then_create_session(profile):
        executor.submit(confirm_password_reset, app.test_client(), member.email, code)
        wait_until(lambda: db.session.scalar(SELECT_IS_BLOCKING))
        return sessions.create_session(profile)

    monkeypatch.setattr(password_sign_in, "create_session", start_reset_then_create_session)

    with ThreadPoolExecutor() as executor:
        token = sign_in(app.test_client(), member.email).json["token"]

    assert create_token_client(token).get("/me").status_code == 401


@pytest.mark.usefixtures("reset_during_comparison")
def test_change_that_races_a_reset_is_refused(client):
    assert get_field_error_codes(change_password(client)) == {"currentPassword": "wrong_password"}


def test_change_replaces_the_password(anonymous_client, client, member):
    assert change_password(client).status_code == 204

    assert sign_in(anonymous_client, member.email, PASSWORD).status_code == 401
    assert sign_in(anonymous_client, member.email, NEW_PASSWORD).status_code == 200


def test_change_revokes_only_the_members_other_sessions(client, member, editor_client):
    other_phone_client = create_signed_in_client(member)

    change_password(client)

    assert other_phone_client.get("/me").status_code == 401
    assert client.get("/me").status_code == editor_client.get("/me").status_code == 200


def test_wrong_current_password_is_a_field_error(client):
    response = change_password(client, "wrong password")

    assert get_field_error_codes(response) == {"currentPassword": "wrong_password"}


def test_phone_account_cannot_change_a_password(app):
    client = create_signed_in_client(ProfileFactory(email=None, password_hash=None, phone=PHONE))

    response = change_password(client)

    assert (response.status_code, response.json["code"]) == (409, "no_email")


def test_no_database_connection_is_held_while_hashing(client, member, code, monkeypatch):
    transaction_states = []

    def get_hub(get_real_hub=threads.get_hub):
        transaction_states.append(db.session().in_transaction())
        return get_real_hub()

    monkeypatch.setattr(threads, "get_hub", get_hub)

    register_member(client, UNKNOWN_EMAIL)
    sign_in(client, member.email)
    change_password(client)
    confirm_password_reset(client, member.email, code)

    assert transaction_states == [False] * 5
