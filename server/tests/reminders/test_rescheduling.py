from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from kombu.exceptions import OperationalError

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.models import Membership, Privilege, Reminder
from perkbell.services.changes import (
    RESCHEDULE_ORGANIZATION_TASK,
    begin_catalog_change,
    commit_catalog_change,
)
from perkbell.services.reminders.daily_job import run_daily_job
from tests.support.database import list_rows, record_queries
from tests.support.reminders import TODAY, create_expiring_privilege, list_statuses


@pytest.fixture
def privilege(member):
    """A single-use privilege whose reminder for today is stored."""
    privilege = create_expiring_privilege(member, uses_per_period=1)
    run_daily_job()
    return privilege


def edit_catalog_row(org_id, row, **attributes):
    organization = begin_catalog_change(org_id)
    for name, value in attributes.items():
        setattr(row, name, value)
    commit_catalog_change(organization)


def test_added_membership_schedules_reminders(client):
    privilege = PrivilegeFactory(valid_to=TODAY + timedelta(5))

    client.post("/memberships", json={"orgId": str(privilege.org_id)})

    assert list_statuses() == ["scheduled"]


def test_removed_membership_cancels_only_its_reminders(member, client, privilege):
    other_privilege = create_expiring_privilege(member)
    run_daily_job()
    [membership] = list_rows(Membership, org_id=privilege.org_id)

    client.delete(f"/memberships/{membership.id}")

    assert list_statuses(privilege_id=privilege.id) == ["cancelled"]
    assert list_statuses(privilege_id=other_privilege.id) == ["scheduled"]


def test_tier_change_schedules_reminders_of_new_tier(member, client):
    organization = OrganizationFactory(tiers=["Silver", "Gold"])
    membership = MembershipFactory(profile=member, organization=organization, tier="Silver")
    PrivilegeFactory(
        organization=organization, eligible_tiers=["Gold"], valid_to=TODAY + timedelta(5)
    )

    client.patch(f"/memberships/{membership.id}", json={"tier": "Gold"})

    assert list_statuses() == ["scheduled"]


@pytest.mark.parametrize(
    "body",
    [
        {"remind": False},
        {"dismissed": True},
        {"usageEvent": {"id": str(uuid4()), "usageDate": str(TODAY)}},
    ],
)
def test_state_change_cancels_reminder(client, privilege, body):
    client.put(f"/states/{privilege.id}", json=body)

    assert list_statuses() == ["cancelled"]


def test_reverted_use_restores_reminder(client, privilege):
    event = {"id": str(uuid4()), "usageDate": str(TODAY)}
    client.put(f"/states/{privilege.id}", json={"usageEvent": event})

    client.put(f"/states/{privilege.id}", json={"usageEvent": {**event, "isReverted": True}})

    assert list_statuses() == ["scheduled"]


def test_one_of_two_uses_keeps_reminder(member, client):
    privilege = create_expiring_privilege(member, uses_per_period=2)
    event = {"id": str(uuid4()), "usageDate": str(TODAY)}

    client.put(f"/states/{privilege.id}", json={"usageEvent": event})

    assert list_statuses() == ["scheduled"]


@pytest.mark.parametrize(
    ("body", "expected_hour"),
    [({"timeZone": "Europe/Berlin"}, 9), ({"quietStart": "09:00", "quietEnd": "13:00"}, 13)],
)
def test_clock_setting_moves_reminder(client, privilege, body, expected_hour):
    client.patch("/me", json=body)

    expected_time = datetime(2027, 3, 10, expected_hour, tzinfo=UTC)
    assert [row.fire_at for row in list_rows(Reminder)] == [expected_time]


def test_new_lead_days_replace_reminder(client, privilege):
    client.patch("/me", json={"reminderLeadDays": [3]})

    assert list_statuses() == ["cancelled", "scheduled"]


def test_birth_date_schedules_birthday_reminder(member, client):
    create_expiring_privilege(
        member, valid_to=None, renew_period="yearly", renew_anchor="birth_date", window_days=14
    )

    client.patch("/me", json={"birthDate": "1990-03-11"})

    assert [row.kind for row in list_rows(Reminder)] == ["renewal"]


def test_unchanged_time_zone_reads_no_reminders(client, privilege):
    with record_queries() as statements:
        client.patch("/me", json={"timeZone": "UTC"})

    assert [statement for statement in statements if "FROM reminders" in statement] == []


def test_archived_privilege_cancels_reminder(privilege):
    edit_catalog_row(privilege.org_id, privilege, status="archived")

    assert list_statuses() == ["cancelled"]


def test_archived_organization_cancels_reminder(privilege):
    edit_catalog_row(privilege.org_id, privilege.organization, status="archived")

    assert list_statuses() == ["cancelled"]


def test_extended_privilege_moves_reminder(privilege):
    edit_catalog_row(privilege.org_id, privilege, valid_to=TODAY + timedelta(6))

    assert list_statuses() == ["cancelled", "scheduled"]


def test_catalog_change_is_committed_when_broker_is_unreachable(app, privilege):
    task = app.extensions["celery"].tasks[RESCHEDULE_ORGANIZATION_TASK]

    with patch.object(task, "delay", side_effect=OperationalError):
        edit_catalog_row(privilege.org_id, privilege, status="archived")

    assert [row.status for row in list_rows(Privilege)] == ["archived"]
