from dataclasses import replace

import pytest

from dev.factories import ProfileFactory
from perkbell.gateways.interfaces import register_gateways
from tests.support.accounts import PHONE, read_last_code, request_phone_code, verify_phone_code
from tests.support.clients import create_token_client, get_field_error_codes


@pytest.mark.parametrize(
    ("phone", "region", "expected_phone"),
    [
        ("+1 (202) 555-0123", None, PHONE),
        ("202.555.0123", "us", PHONE),
        ("+12025550123", "DE", PHONE),
        ("001 202 555 0123", "DE", PHONE),
        ("07700 900123", "GB", "+447700900123"),
        ("+44 (0)7700 900123", "419", "+447700900123"),
    ],
)
def test_code_is_sent_to_the_e164_number(anonymous_client, gateways, phone, region, expected_phone):
    response = request_phone_code(anonymous_client, phone, region=region)

    assert response.json == {
        "phone": expected_phone,
        "resendAfterSeconds": 30,
        "expiresInSeconds": 600,
    }
    assert [message.recipient for message in gateways.sms.outbox] == [expected_phone]


@pytest.mark.parametrize(
    ("phone", "region"), [("", "US"), ("hello", "US"), ("555-0123", "US"), ("2025550123", None)]
)
def test_incomplete_number_is_refused(anonymous_client, phone, region):
    response = request_phone_code(anonymous_client, phone, region=region)

    assert get_field_error_codes(response) == {"phone": "invalid_phone"}


def test_first_sign_in_creates_a_profile(anonymous_client, gateways):
    request_phone_code(anonymous_client)

    response = verify_phone_code(anonymous_client, read_last_code(gateways.sms))

    profile = create_token_client(response.json["token"]).get("/me").json
    assert (profile["phone"], profile["email"], profile["isOnboarded"]) == (PHONE, None, False)


def test_later_sign_in_in_another_spelling_finds_the_profile(anonymous_client, gateways):
    member = ProfileFactory(email=None, password_hash=None, phone=PHONE)
    request_phone_code(anonymous_client)

    code = read_last_code(gateways.sms)
    response = verify_phone_code(anonymous_client, code, "(202) 555-0123", region="US")

    assert response.json["profile"]["id"] == str(member.id)


def test_methods_follow_the_gateways(app, anonymous_client, gateways):
    register_gateways(app, replace(gateways, mail=None))

    assert anonymous_client.get("/auth/methods").json == {
        "password": True,
        "phone": True,
        "passwordReset": False,
        "emailReminders": False,
    }


def test_code_request_without_an_sms_gateway_is_refused(app, anonymous_client, gateways):
    register_gateways(app, replace(gateways, sms=None))

    response = request_phone_code(anonymous_client)

    assert (response.status_code, response.json["code"]) == (409, "sms_not_configured")
