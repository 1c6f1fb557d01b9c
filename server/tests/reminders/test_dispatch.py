import json
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from dev.factories import ProfileFactory
from dev.gateways import PushMessage
from perkbell.extensions import db
from perkbell.gateways.interfaces import DeliveryError
from perkbell.gateways.push import SocketPushGateway
from perkbell.services.reminders.daily_job import run_daily_job
from perkbell.services.reminders.dispatch import dispatch_member
from perkbell.signal_bus import get_signal_bus
from tests.support.clients import run_concurrently
from tests.support.reminders import (
    FIRE_TIME,
    TODAY,
    call_in_context,
    create_expiring_privilege,
    dispatch_due_reminders,
    list_statuses,
)

ONE_DAY = timedelta(days=1)


@pytest.fixture
def dispatch_at(clock, gateways):
    """Dispatches at a given time, and returns the titles of all notifications so far."""

    def dispatch_reminders(instant):
        clock.move_to(instant)
        dispatch_due_reminders()
        return [message.title for message in gateways.push.outbox]

    return dispatch_reminders


@pytest.fixture
def privilege(member):
    """A privilege whose five-day reminder is stored for `FIRE_TIME`."""
    privilege = create_expiring_privilege(member)
    run_daily_job()
    return privilege


@pytest.fixture
def fail_dispatch(dispatch_at, gateways):
    def dispatch_with_failure():
        with patch.object(gateways.push, "send", side_effect=DeliveryError("unreachable")):
            dispatch_at(FIRE_TIME)

    return dispatch_with_failure


def test_due_reminder_is_sent(member, privilege, gateways, dispatch_at):
    dispatch_at(FIRE_TIME + timedelta(minutes=2))

    expected = PushMessage(member.id, "Ends in 5 days", "Free coffee · Harbor Bank", FIRE_TIME)
    assert gateways.push.outbox == [expected]
    assert list_statuses() == ["sent"]


def test_future_reminder_is_not_sent(privilege, dispatch_at):
    assert dispatch_at(FIRE_TIME - timedelta(seconds=1)) == []


def test_job_after_dispatch_causes_no_second_send(privilege, dispatch_at):
    dispatch_at(FIRE_TIME)
    run_daily_job()

    assert dispatch_at(FIRE_TIME + timedelta(minutes=2)) == ["Ends in 5 days"]


def test_concurrent_dispatchers_send_once(app, member, privilege, gateways, clock):
    clock.move_to(FIRE_TIME)

    run_concurrently(*[partial(call_in_context, app, partial(dispatch_member, member.id))] * 4)

    assert len(gateways.push.outbox) == 1


def test_reminders_of_one_day_are_one_notification(member, gateways, dispatch_at):
    create_expiring_privilege(member, days_left=5, title="Free coffee")
    create_expiring_privilege(member, days_left=1, title="Lounge pass")
    run_daily_job()

    assert dispatch_at(FIRE_TIME) == ["2 benefits end soon"]
    assert gateways.push.outbox[0].body == "Lounge pass, Free coffee"


@pytest.mark.parametrize(
    ("valid_from", "valid_to", "expected_title"),
    [
        (TODAY - 9 * ONE_DAY, TODAY + ONE_DAY, "Ends tomorrow"),
        (TODAY, TODAY, "Ends today"),
        (TODAY.replace(month=1), None, "Renewed today"),
        (TODAY.replace(month=1, day=16), None, "Resets in 5 days"),
    ],
)
def test_title_names_kind_and_days_left(member, dispatch_at, valid_from, valid_to, expected_title):
    create_expiring_privilege(
        member, valid_from=valid_from, valid_to=valid_to, renew_period="monthly", uses_per_period=1
    )
    run_daily_job()

    assert dispatch_at(FIRE_TIME) == [expected_title]


def test_reminder_moved_to_next_morning_counts_days_from_then(app, dispatch_at):
    create_expiring_privilege(ProfileFactory(quiet_start="09:00", quiet_end="07:00"))
    run_daily_job()

    assert dispatch_at(FIRE_TIME + timedelta(hours=21)) == ["Ends in 4 days"]


def test_reminder_created_after_its_time_is_in_inbox_only(member, client, clock, dispatch_at):
    clock.move_to(FIRE_TIME + timedelta(hours=3))
    create_expiring_privilege(member)
    run_daily_job()

    assert dispatch_at(FIRE_TIME + timedelta(hours=4)) == []
    assert [item["status"] for item in client.get("/reminders/history").json["items"]] == ["sent"]


@pytest.mark.parametrize(
    "attributes", [{"status": "archived"}, {"valid_to": TODAY + 30 * ONE_DAY}], ids=str
)
def test_row_that_catalog_task_missed_is_cancelled(privilege, dispatch_at, attributes):
    for name, value in attributes.items():
        setattr(privilege, name, value)
    db.session.commit()

    assert dispatch_at(FIRE_TIME) == []
    assert list_statuses() == ["cancelled"]


def test_error_for_one_member_does_not_stop_the_batch(app, gateways, dispatch_at):
    for profile in ProfileFactory.create_batch(2):
        create_expiring_privilege(profile)
    run_daily_job()

    with patch.object(gateways.push, "send", side_effect=[ValueError, None]):
        dispatch_at(FIRE_TIME)

    assert sorted(list_statuses()) == ["scheduled", "sent"]


def test_failed_reminder_is_not_retried_on_same_day(privilege, fail_dispatch, dispatch_at):
    fail_dispatch()
    run_daily_job()

    assert dispatch_at(FIRE_TIME + timedelta(hours=5)) == []
    assert list_statuses() == ["failed"]


def test_failed_reminder_is_retried_next_day_with_days_left(privilege, fail_dispatch, dispatch_at):
    fail_dispatch()

    assert dispatch_at(FIRE_TIME + ONE_DAY) == ["Ends in 4 days"]
    assert list_statuses() == ["sent"]


def test_failed_reminder_of_ended_privilege_is_cancelled(member, fail_dispatch, dispatch_at):
    create_expiring_privilege(member, days_left=0, valid_from=TODAY)
    run_daily_job()
    fail_dispatch()

    assert dispatch_at(FIRE_TIME + ONE_DAY) == []
    assert list_statuses() == ["cancelled"]


def test_retry_and_later_reminder_of_one_privilege_are_one_item(
    member, privilege, dispatch_at, clock
):
    clock.shift(3 * ONE_DAY)
    run_daily_job()

    assert dispatch_at(FIRE_TIME + 4 * ONE_DAY) == ["Ends tomorrow"]


def test_dispatcher_that_recovers_in_quiet_hours_waits_for_next_day(privilege, dispatch_at):
    assert dispatch_at(FIRE_TIME + timedelta(hours=13)) == []
    assert dispatch_at(FIRE_TIME + ONE_DAY) == ["Ends in 4 days"]


def test_member_notified_today_gets_no_second_notification(member, client, privilege, dispatch_at):
    dispatch_at(FIRE_TIME)
    create_expiring_privilege(member)
    client.patch("/me", json={"timeZone": "America/New_York"})

    assert dispatch_at(FIRE_TIME + timedelta(hours=5)) == ["Ends in 5 days"]
    assert list_statuses() == ["sent", "sent"]


def test_production_gateway_publishes_reminder_event(member):
    with patch.object(get_signal_bus(), "publish") as publish:
        SocketPushGateway().send(member.id, "Ends today", "Free coffee", FIRE_TIME)

    assert json.loads(publish.call_args.args[0]) == {
        "user_id": str(member.id),
        "event_name": "reminder",
        "payload": {"title": "Ends today", "body": "Free coffee", "fireAt": "2027-03-10T10:00:00Z"},
    }
