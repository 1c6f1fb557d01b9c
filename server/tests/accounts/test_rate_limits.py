from collections import Counter
from functools import partial

import pytest
from redis import Redis

from tests.support.accounts import (
    PHONE,
    change_password,
    confirm_password_reset,
    register_member,
    request_password_reset,
    request_phone_code,
    sign_in,
    verify_phone_code,
)
from tests.support.clients import run_concurrently

EMAIL = "ada@example.com"
LIMITED_REQUESTS = {
    "register": ("SIGN_IN", lambda client: register_member(client, EMAIL)),
    "login": ("SIGN_IN", lambda client: sign_in(client, EMAIL)),
    "code_request": ("CODE", request_phone_code),
    "code_verify": ("SIGN_IN", lambda client: verify_phone_code(client, "123456")),
    "reset_request": ("CODE", lambda client: request_password_reset(client, EMAIL)),
    "reset_confirm": ("SIGN_IN", lambda client: confirm_password_reset(client, EMAIL, "123456")),
    "password_change": ("SIGN_IN", lambda client: change_password(client, "wrong password")),
    "email_request": ("CODE", lambda client: client.post("/me/email-confirmation/request")),
    "email_confirm": (
        "SIGN_IN",
        lambda client: client.post("/me/email-confirmation/confirm", json={"code": "123456"}),
    ),
}


@pytest.fixture
def set_limit(app, monkeypatch):
    return lambda name, value: monkeypatch.setitem(app.config, f"RATE_LIMIT_{name}", value)


def create_address_client(app, address):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return client


@pytest.mark.parametrize("subject", ["ACCOUNT", "ADDRESS"])
@pytest.mark.parametrize("request_name", LIMITED_REQUESTS)
def test_request_over_the_limit_is_refused(client, set_limit, request_name, subject):
    setting_name, send_request = LIMITED_REQUESTS[request_name]
    set_limit(f"{setting_name}_PER_{subject}", "1 per hour")

    assert send_request(client).status_code != 429
    assert send_request(client).status_code == 429


@pytest.mark.usefixtures("redis_outage")
@pytest.mark.parametrize("request_name", LIMITED_REQUESTS)
def test_request_is_refused_while_redis_is_down(client, request_name):
    _setting_name, send_request = LIMITED_REQUESTS[request_name]

    response = send_request(client)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_refusal_names_the_end_of_the_longest_exhausted_window(anonymous_client, set_limit):
    set_limit("CODE_PER_ACCOUNT", "1 per hour; 1 per day")
    request_phone_code(anonymous_client)

    response = request_phone_code(anonymous_client)

    assert response.json == {
        "code": "rate_limited",
        "message": "Too many attempts. Try again in 24 hours.",
    }
    assert round(int(response.headers["Retry-After"]) / 3600) == 24


def test_limit_set_by_a_decorator_gets_the_same_refusal(client, set_limit):
    set_limit("FEEDBACK_PER_ACCOUNT", "1 per hour")
    client.post("/organization-suggestions", json={"name": "Décathlon"})

    response = client.post("/organization-suggestions", json={"name": "Décathlon"})

    assert response.json["code"] == "rate_limited"
    assert round(int(response.headers["Retry-After"]) / 3600) == 1


def test_account_limit_holds_across_addresses_and_spellings(app, set_limit):
    set_limit("CODE_PER_ACCOUNT", "1 per hour")
    request_phone_code(create_address_client(app, "192.0.2.1"))

    client = create_address_client(app, "192.0.2.2")
    assert request_phone_code(client, "202 555 0123", region="US").status_code == 429


def test_account_limit_spares_other_accounts(anonymous_client, member, set_limit):
    set_limit("SIGN_IN_PER_ACCOUNT", "1 per hour")
    sign_in(anonymous_client, EMAIL)

    assert sign_in(anonymous_client, member.email).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
def test_address_limit_counts_one_subscriber_across_accounts(
    app, set_limit, first_address, second_address, expected_status
):
    set_limit("CODE_PER_ADDRESS", "1 per hour")
    request_phone_code(create_address_client(app, first_address))

    response = request_password_reset(create_address_client(app, second_address), EMAIL)

    assert response.status_code == expected_status


def test_successful_sign_ins_do_not_lock_the_account(anonymous_client, member, set_limit):
    set_limit("SIGN_IN_PER_ACCOUNT", "1 per hour")
    sign_in(anonymous_client, member.email)

    assert sign_in(anonymous_client, member.email).status_code == 200


def test_concurrent_requests_do_not_exceed_the_limit(app):
    responses = run_concurrently(
        *(partial(request_phone_code, app.test_client()) for _ in range(8))
    )

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 3}


def test_redis_keys_hold_no_email_phone_or_address(anonymous_client, settings):
    sign_in(anonymous_client, EMAIL)
    request_phone_code(anonymous_client)

    with Redis.from_url(settings.redis_url, decode_responses=True) as redis:
        keys = list(redis.scan_iter(f"{settings.redis_key_prefix}:limits:*"))
    assert keys
    assert not [key for key in keys for value in (EMAIL, PHONE, "127.0.0.1") if value in key]
