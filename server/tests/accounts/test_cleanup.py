from datetime import timedelta

import pytest
import time_machine

from perkbell.clock import get_now
from perkbell.models import AuthSession, Reminder, VerificationCode
from tests.support.accounts import create_member_rows, run_task
from tests.support.database import list_rows

RETENTION_RULES = [
    ("cleanup.delete_expired_codes", VerificationCode, timedelta(minutes=10)),
    ("cleanup.delete_idle_sessions", AuthSession, timedelta(days=180)),
    ("cleanup.delete_old_reminders", Reminder, timedelta(days=90)),
]


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize(("task_name", "model", "retention"), RETENTION_RULES)
@pytest.mark.parametrize(("age_ratio", "expected_row_count"), [(0.9, 1), (1.01, 0)])
def test_row_is_deleted_only_after_its_retention_period(
    app, member, task_name, model, retention, age_ratio, expected_row_count
):
    create_member_rows(member)

    with time_machine.travel(get_now() + retention * age_ratio):
        run_task(app, task_name)

    assert len(list_rows(model)) == expected_row_count


def test_beat_schedules_every_cleanup_and_the_deletion_sweep(app):
    schedule = app.extensions["celery"].conf.beat_schedule

    expected_names = {"accounts.sweep_deletions", *(rule[0] for rule in RETENTION_RULES)}
    assert expected_names <= {entry["task"] for entry in schedule.values()}
