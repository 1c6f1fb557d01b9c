from dataclasses import replace

import pytest

from perkbell.gateways.interfaces import register_gateways
from tests.support.accounts import build_wrong_code, confirm_password_reset, read_last_code
from tests.support.clients import get_field_error_codes


@pytest.fixture
def code(client, gateways):
    client.post("/me/email-confirmation/request")
    return read_last_code(gateways.mail)


def confirm_email(client, code):
    return client.post("/me/email-confirmation/confirm", json={"code": code})


def test_confirmed_email_allows_email_reminders(client, code):
    confirm_email(client, code)

    profile = client.patch("/me", json={"emailRemindersEnabled": True}).json
    assert profile["isEmailConfirmed"] is profile["emailRemindersEnabled"] is True


def test_wrong_code_leaves_the_email_unconfirmed(client, code):
    response = confirm_email(client, build_wrong_code(code))

    assert get_field_error_codes(response) == {"code": "invalid_code"}
    assert client.get("/me").json["isEmailConfirmed"] is False


def test_code_is_refused_for_another_member(editor_client, code):
    assert confirm_email(editor_client, code).status_code == 422


def test_confirmation_code_cannot_reset_the_password(anonymous_client, member, code):
    assert confirm_password_reset(anonymous_client, member.email, code).status_code == 422


def test_request_without_a_mail_gateway_is_refused(app, client, gateways):
    register_gateways(app, replace(gateways, mail=None))

    response = client.post("/me/email-confirmation/request")

    assert (response.status_code, response.json["code"]) == (409, "mail_not_configured")
