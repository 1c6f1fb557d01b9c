from datetime import timedelta

import time_machine

from perkbell.clock import get_now
from tests.support.accounts import register_member, sign_in
from tests.support.clients import (
    create_signed_in_client,
    create_token_client,
    get_field_error_codes,
)


def test_registration_returns_a_token_for_the_new_profile(anonymous_client):
    response = register_member(anonymous_client, "ada@example.com")

    assert response.status_code == 201
    assert create_token_client(response.json["token"]).get("/me").json == response.json["profile"]


def test_sign_in_ignores_case_and_spaces_in_the_email(anonymous_client):
    register_member(anonymous_client, "Ada@Example.com")

    assert sign_in(anonymous_client, " ada@example.com").status_code == 200


def test_second_registration_in_another_case_is_refused(anonymous_client):
    register_member(anonymous_client, "Ada@Example.com")

    response = register_member(anonymous_client, "ADA@example.com")

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_registration_names_each_invalid_field(anonymous_client):
    response = register_member(anonymous_client, "ada", "short")

    assert get_field_error_codes(response) == {
        "email": "value_error",
        "password": "string_too_short",
    }


def test_registration_refuses_an_email_that_smtp_cannot_carry(anonymous_client):
    response = register_member(anonymous_client, "jürgen@example.com")

    assert get_field_error_codes(response) == {"email": "value_error"}


def test_spaces_around_a_password_are_significant(anonymous_client):
    register_member(anonymous_client, "ada@example.com", " correct horse ")

    assert sign_in(anonymous_client, "ada@example.com", "correct horse").status_code == 401


def test_wrong_password_and_unknown_email_get_the_same_response(anonymous_client, member):
    wrong_password = sign_in(anonymous_client, member.email, "wrong password")
    unknown_email = sign_in(anonymous_client, "nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_sign_out_revokes_the_token(client):
    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_the_sessions_of_other_phones(client, member):
    other_client = create_signed_in_client(member)

    client.post("/auth/logout")

    assert other_client.get("/me").status_code == 200


def test_session_ends_after_180_idle_days(client):
    with time_machine.travel(get_now() + timedelta(days=181)):
        assert client.get("/me").json["code"] == "session_ended"


def test_use_extends_a_session(client):
    start_time = get_now()
    with time_machine.travel(start_time + timedelta(days=100)):
        client.get("/me")

    with time_machine.travel(start_time + timedelta(days=200)):
        assert client.get("/me").status_code == 200
