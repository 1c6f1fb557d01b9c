import logging
from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
import time_machine

from perkbell.clock import get_now
from perkbell.gateways.interfaces import DeliveryError
from perkbell.models import AuthSession, VerificationCode
from perkbell.services.verification_codes import send_code
from tests.support.accounts import (
    PHONE,
    build_wrong_code,
    read_last_code,
    request_phone_code,
    verify_phone_code,
)
from tests.support.clients import get_field_error_codes, run_concurrently
from tests.support.database import list_rows


@pytest.fixture
def code(anonymous_client, gateways):
    request_phone_code(anonymous_client)
    return read_last_code(gateways.sms)


def submit_concurrently(app, code, request_count):
    return run_concurrently(
        *(partial(verify_phone_code, app.test_client(), code) for _ in range(request_count))
    )


def test_code_works_after_9_minutes(anonymous_client, code):
    with time_machine.travel(get_now() + timedelta(minutes=9)):
        assert verify_phone_code(anonymous_client, code).status_code == 200


def test_code_expires_after_10_minutes(anonymous_client, code):
    with time_machine.travel(get_now() + timedelta(minutes=10)):
        response = verify_phone_code(anonymous_client, code)

    assert get_field_error_codes(response) == {"code": "expired_code"}


def test_used_code_is_refused(anonymous_client, code):
    verify_phone_code(anonymous_client, code)

    response = verify_phone_code(anonymous_client, code)

    assert get_field_error_codes(response) == {"code": "expired_code"}


def test_wrong_code_reports_the_attempts_left(anonymous_client, code):
    error = verify_phone_code(anonymous_client, build_wrong_code(code)).json["fieldErrors"]["code"]

    assert (error["code"], error["params"]) == ("invalid_code", {"attempts_left": 4})


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(anonymous_client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_phone_code(anonymous_client, build_wrong_code(code))

    assert verify_phone_code(anonymous_client, code).status_code == expected_status


def test_code_is_refused_for_another_phone(anonymous_client, code):
    assert verify_phone_code(anonymous_client, code, "+12025550124").status_code == 422


def test_new_request_replaces_the_code(anonymous_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111, 222]))
    request_phone_code(anonymous_client)
    request_phone_code(anonymous_client)

    assert verify_phone_code(anonymous_client, "000111").status_code == 422
    assert verify_phone_code(anonymous_client, "000222").status_code == 200


def test_late_task_of_a_replaced_request_sends_nothing(anonymous_client, gateways):
    request_phone_code(anonymous_client)
    replaced_id = list_rows(VerificationCode)[0].id
    request_phone_code(anonymous_client)

    send_code(replaced_id)

    assert len(gateways.sms.outbox) == 2


def test_same_code_submitted_at_once_creates_one_session(app, code):
    responses = submit_concurrently(app, code, request_count=8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}
    assert len(list_rows(AuthSession)) == 1


def test_concurrent_guesses_get_5_comparisons(app, code):
    responses = submit_concurrently(app, build_wrong_code(code), request_count=9)

    error_codes = Counter(get_field_error_codes(response)["code"] for response in responses)
    assert error_codes == {"invalid_code": 5, "expired_code": 4}


def test_stored_hash_is_useless_without_the_key(app, anonymous_client, code, monkeypatch):
    monkeypatch.setitem(app.config, "KEYED_HASH_KEY", b"another key")

    assert verify_phone_code(anonymous_client, code).status_code == 422


def test_failed_delivery_is_retried(app, anonymous_client, gateways, monkeypatch):
    monkeypatch.setitem(app.extensions["celery"].conf, "task_eager_propagates", False)
    gateways.sms.send = Mock(side_effect=[DeliveryError(), None])

    request_phone_code(anonymous_client)

    _phone, text = gateways.sms.send.call_args.args
    assert gateways.sms.send.call_count == 2
    assert verify_phone_code(anonymous_client, text[:6]).status_code == 200


def test_logs_of_a_failing_task_hold_no_phone_or_code(
    app, anonymous_client, gateways, monkeypatch, caplog
):
    monkeypatch.setitem(app.extensions["celery"].conf, "task_eager_propagates", False)
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 918273)
    gateways.sms.send = Mock(side_effect=DeliveryError())

    with caplog.at_level(logging.INFO, logger="celery"):
        request_phone_code(anonymous_client)

    log_text = str([vars(record) for record in caplog.records])
    assert "DeliveryError" in log_text
    assert PHONE not in log_text
    assert "918273 " not in log_text
