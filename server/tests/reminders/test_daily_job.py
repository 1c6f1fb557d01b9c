from datetime import UTC, date, datetime, timedelta
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import delete

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory, ProfileFactory
from perkbell.extensions import db
from perkbell.models import JobRun, Reminder
from perkbell.services.reminders import organization_job
from perkbell.services.reminders.daily_job import (
    BATCH_COUNT,
    list_batch_indexes,
    run_batch,
    run_daily_job,
)
from perkbell.services.reminders.schedule import ScheduledReminder, compute_member_schedule
from perkbell.services.reminders.storage import STORED_HORIZON_DAYS
from perkbell.tasks.reminders import start_daily_job
from tests.support.clients import run_concurrently
from tests.support.database import list_rows, record_queries
from tests.support.reminders import (
    FIRE_TIME,
    JOB_TIME,
    TODAY,
    call_in_context,
    create_expiring_privilege,
    list_statuses,
)


def list_stored_reminders():
    return sorted(
        ScheduledReminder._make(getattr(row, name) for name in ScheduledReminder._fields)
        for row in list_rows(Reminder)
    )


def create_varied_members():
    organization = OrganizationFactory(tiers=["Silver", "Gold"])
    rules = [
        {"valid_to": TODAY + timedelta(5)},
        {"valid_to": TODAY + timedelta(8), "eligible_tiers": ["Gold"]},
        {"valid_from": TODAY, "valid_to": TODAY + timedelta(1)},
        {"renew_period": "weekly", "uses_per_period": 1},
        {"renew_period": "weekly", "renew_anchor": "membership_start_date", "window_days": 3},
        {"renew_period": "yearly", "renew_anchor": "birth_date", "window_days": 2},
    ]
    for rule in rules:
        PrivilegeFactory(organization=organization, **rule)
    profiles = []
    for index in range(12):
        profile = ProfileFactory(
            time_zone=["Pacific/Auckland", "UTC", "Pacific/Honolulu"][index % 3],
            reminder_lead_days=[[1, 5], [7], [3, 14], [1]][index % 4],
            birth_date=date(1990, 3, 5 + index) if index % 5 else None,
        )
        MembershipFactory(
            profile=profile,
            organization=organization,
            tier=organization.tiers[index // 6],
            membership_start_date=date(2026, 1, 1 + index),
        )
        profiles.append(profile)
    return profiles


@pytest.mark.parametrize("hour", [0, 6, 10, 23])
def test_command_schedules_reminder_for_ten_today_at_any_hour(app, member, clock, hour):
    clock.move_to(datetime(2027, 3, 10, hour, 30, tzinfo=UTC))
    create_expiring_privilege(member)

    result = app.test_cli_runner().invoke(args=["schedule-reminders"])

    [row] = list_rows(Reminder)
    assert result.exit_code == 0
    assert (row.kind, row.fire_at, row.days_left) == ("expiry", FIRE_TIME, 5)
    assert row.status == "scheduled"


def test_job_stores_what_member_schedule_computes(app, monkeypatch):
    monkeypatch.setattr(organization_job, "CHUNK_MEMBER_COUNT", 5)
    profiles = create_varied_members()
    expected = sorted(
        reminder
        for profile in profiles
        for reminder in compute_member_schedule(profile, STORED_HORIZON_DAYS)
    )

    run_daily_job()

    assert {reminder.kind for reminder in expected} == {"expiry", "renewal", "reset"}
    assert list_stored_reminders() == expected


def test_job_skips_muted_privilege(member, client):
    privilege = create_expiring_privilege(member)
    client.put(f"/states/{privilege.id}", json={"remind": False})

    run_daily_job()

    assert list_statuses() == []


def test_second_run_keeps_the_same_row(member):
    create_expiring_privilege(member)
    run_daily_job()
    [first_row] = list_rows(Reminder)

    run_daily_job()

    assert [(row.id, row.status) for row in list_rows(Reminder)] == [(first_row.id, "scheduled")]


def test_concurrent_runs_store_one_row(app, member):
    create_expiring_privilege(member)

    run_concurrently(*[partial(call_in_context, app, run_daily_job)] * 3)

    assert list_statuses() == ["scheduled"]


def test_run_after_missed_day_adds_only_missing_rows(member, clock):
    create_expiring_privilege(member)
    run_daily_job()
    clock.shift(timedelta(days=2))

    run_daily_job()

    assert [item.days_left for item in list_stored_reminders()] == [5, 1]


def test_job_concurrent_with_mute_leaves_no_scheduled_row(app, member, client):
    privilege = create_expiring_privilege(member)
    path = f"/states/{privilege.id}"
    reschedule = partial(organization_job.reschedule_organization, privilege.org_id)
    statuses = set()
    for _ in range(15):
        client.put(path, json={"remind": True})
        db.session.execute(delete(Reminder))
        db.session.commit()

        run_concurrently(
            partial(call_in_context, app, reschedule),
            partial(client.put, path, json={"remind": False}),
        )

        statuses.update(list_statuses())
    assert statuses <= {"cancelled"}


def test_job_query_count_is_independent_of_member_count(member):
    privilege = create_expiring_privilege(member)
    with record_queries() as first_statements:
        organization_job.reschedule_organization(privilege.org_id)
    MembershipFactory.create_batch(10, organization=privilege.organization)

    with record_queries() as second_statements:
        organization_job.reschedule_organization(privilege.org_id)

    assert len(second_statements) == len(first_statements)


def test_task_records_job_run_after_all_batches(app):
    start_daily_job.delay()

    assert [run.finished_at for run in list_rows(JobRun, name="schedule-reminders")] == [JOB_TIME]


def test_unfinished_batch_leaves_previous_job_run(app, clock):
    run_daily_job()
    clock.shift(timedelta(days=1))

    for batch_index in range(1, BATCH_COUNT):
        run_batch(batch_index, JOB_TIME + timedelta(days=1))

    assert [run.finished_at for run in list_rows(JobRun, name="schedule-reminders")] == [JOB_TIME]


def test_batch_with_the_most_memberships_is_queued_first(app):
    MembershipFactory(organization=OrganizationFactory(id=UUID(int=3)))
    MembershipFactory.create_batch(2, organization=OrganizationFactory(id=UUID(int=7)))

    assert list_batch_indexes()[:2] == [7, 3]
