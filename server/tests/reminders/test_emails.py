from datetime import timedelta
from unittest.mock import patch

import pytest
from redis import RedisError

from dev.factories import ProfileFactory
from perkbell.models import Profile
from perkbell.services.reminders.daily_job import run_daily_job
from perkbell.signal_bus import get_signal_bus
from tests.support.database import list_rows
from tests.support.reminders import FIRE_TIME, create_expiring_privilege, dispatch_due_reminders


@pytest.fixture
def subscriber(app):
    return ProfileFactory(email_reminders_enabled=True, is_email_confirmed=True)


@pytest.fixture
def unsubscribe_url(subscriber, gateways):
    gateways.push.send(subscriber.id, "Ends today", "Free coffee", FIRE_TIME)
    return gateways.mail.outbox[0].headers["List-Unsubscribe"].strip("<>")


def is_subscribed(profile):
    return list_rows(Profile, id=profile.id)[0].email_reminders_enabled


def test_due_reminder_is_emailed_with_one_line_subject(subscriber, gateways, clock):
    create_expiring_privilege(subscriber, title="Free\r\ncoffee")
    run_daily_job()
    clock.move_to(FIRE_TIME)

    dispatch_due_reminders()

    assert [(message.recipient, message.subject) for message in gateways.mail.outbox] == [
        (subscriber.email, "Ends in 5 days: Free coffee · Harbor Bank")
    ]


@pytest.mark.parametrize("flag_name", ["email_reminders_enabled", "is_email_confirmed"])
def test_member_with_only_one_flag_gets_no_email(app, gateways, flag_name):
    profile = ProfileFactory(**{flag_name: True})

    gateways.push.send(profile.id, "Ends today", "Free coffee", FIRE_TIME)

    assert gateways.mail.outbox == []


def test_member_gets_one_email_per_date(subscriber, gateways):
    for hour_count in (0, 3, 24):
        fire_at = FIRE_TIME + timedelta(hours=hour_count)
        gateways.push.send(subscriber.id, f"Hour {hour_count}", "Coffee", fire_at)

    subjects = [message.subject for message in gateways.mail.outbox]
    assert subjects == ["Hour 0: Coffee", "Hour 24: Coffee"]


def test_email_repeated_after_a_lost_receipt_has_the_same_message_id(subscriber, gateways):
    with patch.object(get_signal_bus().redis, "set", side_effect=RedisError):
        for _ in range(2):
            gateways.push.send(subscriber.id, "Ends today", "Free coffee", FIRE_TIME)

    first_message, second_message = gateways.mail.outbox
    assert first_message.message_id == second_message.message_id is not None


def test_email_offers_link_and_one_click_header(settings, gateways, unsubscribe_url):
    [message] = gateways.mail.outbox

    assert unsubscribe_url.startswith(f"{settings.public_url}/unsubscribe?token=")
    assert unsubscribe_url in message.body
    assert message.headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_opening_link_asks_and_changes_nothing(anonymous_client, subscriber, unsubscribe_url):
    response = anonymous_client.get(unsubscribe_url)

    assert "Turn off email reminders?" in response.text
    assert is_subscribed(subscriber)


def test_one_click_post_unsubscribes(anonymous_client, subscriber, unsubscribe_url):
    response = anonymous_client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert "Email reminders are off" in response.text
    assert not is_subscribed(subscriber)


def test_token_with_other_member_id_is_refused(anonymous_client, subscriber, unsubscribe_url):
    other_profile = ProfileFactory(email_reminders_enabled=True, is_email_confirmed=True)

    response = anonymous_client.post(
        unsubscribe_url.replace(str(subscriber.id), str(other_profile.id))
    )

    assert response.status_code == 404
    assert is_subscribed(other_profile)


@pytest.mark.parametrize("token", ["", "not-a-token", "é.é"])
def test_malformed_token_shows_error_page(anonymous_client, token):
    response = anonymous_client.get("/unsubscribe", query_string={"token": token})

    assert (response.status_code, response.mimetype) == (404, "text/html")
