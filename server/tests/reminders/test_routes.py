from datetime import UTC, datetime, timedelta

from dev.factories import ProfileFactory
from perkbell.extensions import db
from perkbell.models import Profile, Reminder
from tests.support.clients import create_signed_in_client, get_field_error_codes
from tests.support.database import list_rows, record_queries
from tests.support.reminders import FIRE_TIME, TODAY, create_expiring_privilege


def create_reminder(profile, privilege, age_days, status="sent"):
    reminder = Reminder(
        user_id=profile.id,
        privilege_id=privilege.id,
        kind="expiry",
        due_date=TODAY - timedelta(age_days),
        fire_at=FIRE_TIME - timedelta(age_days),
        days_left=5,
        status=status,
    )
    db.session.add(reminder)
    db.session.commit()
    return reminder


def list_due_dates(response):
    return [item["dueDate"] for item in response.json["items"]]


def test_schedule_lists_one_reminder_per_lead_day(member, client):
    privilege = create_expiring_privilege(member)

    response = client.get("/reminders")

    common = {"privilegeId": str(privilege.id), "kind": "expiry"}
    assert response.json == {
        "items": [
            {**common, "dueDate": "2027-03-10", "fireAt": "2027-03-10T10:00:00Z", "daysLeft": 5},
            {**common, "dueDate": "2027-03-14", "fireAt": "2027-03-14T10:00:00Z", "daysLeft": 1},
        ],
        "nextCursor": None,
    }


def test_schedule_ends_after_90_dates(member, client):
    create_expiring_privilege(member, days_left=94)
    create_expiring_privilege(member, days_left=95)

    assert list_due_dates(client.get("/reminders")) == [str(TODAY + timedelta(89))]


def test_schedule_keeps_reminder_that_quiet_hours_moved_from_yesterday(app, clock):
    profile = ProfileFactory(quiet_start="09:00", quiet_end="07:00", reminder_lead_days=[5])
    create_expiring_privilege(profile)
    clock.move_to(datetime(2027, 3, 11, 6, tzinfo=UTC))

    response = create_signed_in_client(profile).get("/reminders")

    assert list_due_dates(response) == ["2027-03-10"]


def test_schedule_omits_privilege_of_other_tier(member, client):
    create_expiring_privilege(member, eligible_tiers=["Gold"])

    assert client.get("/reminders").json["items"] == []


def test_schedule_query_count_is_independent_of_row_count(member, client):
    create_expiring_privilege(member)
    with record_queries() as first_statements:
        client.get("/reminders")
    for _ in range(4):
        create_expiring_privilege(member)

    with record_queries() as second_statements:
        client.get("/reminders")

    assert len(second_statements) == len(first_statements)


def test_history_names_privilege_and_organization(member, client):
    privilege = create_expiring_privilege(member)
    reminder = create_reminder(member, privilege, age_days=1)

    assert client.get("/reminders/history").json["items"] == [
        {
            "id": str(reminder.id),
            "privilegeId": str(privilege.id),
            "privilegeTitle": "Free coffee",
            "orgId": str(privilege.org_id),
            "organizationName": "Harbor Bank",
            "kind": "expiry",
            "dueDate": "2027-03-09",
            "fireAt": "2027-03-09T10:00:00Z",
            "daysLeft": 5,
            "status": "sent",
        }
    ]


def test_history_omits_future_cancelled_and_foreign_reminders(member, client):
    privilege = create_expiring_privilege(member)
    create_reminder(member, privilege, age_days=0, status="scheduled")
    create_reminder(member, privilege, age_days=1, status="cancelled")
    create_reminder(ProfileFactory(), privilege, age_days=2)

    assert client.get("/reminders/history").json["items"] == []


def test_history_pages_list_each_reminder_once_newest_first(member, client):
    privilege = create_expiring_privilege(member)
    reminders = [create_reminder(member, privilege, age_days) for age_days in range(1, 36)]

    first_page = client.get("/reminders/history")
    second_page = client.get(f"/reminders/history?cursor={first_page.json['nextCursor']}")

    due_dates = list_due_dates(first_page) + list_due_dates(second_page)
    assert due_dates == [str(reminder.due_date) for reminder in reminders]
    assert second_page.json["nextCursor"] is None


def test_installation_token_is_stored(member, client):
    response = client.put("/reminders/installation", json={"token": "installation-1"})

    assert response.status_code == 204
    assert list_rows(Profile, id=member.id)[0].push_token == "installation-1"


def test_empty_installation_token_is_refused(client):
    response = client.put("/reminders/installation", json={"token": ""})

    assert get_field_error_codes(response) == {"token": "string_too_short"}
