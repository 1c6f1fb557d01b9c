from datetime import date, timedelta
from uuid import uuid4

from icalendar import Calendar

from perkbell.extensions import db
from tests.support.reminders import TODAY, create_expiring_privilege


def fetch_events(client):
    response = client.get("/reminders/calendar")
    assert response.mimetype == "text/calendar"
    return Calendar.from_ical(response.data).events


def create_quarterly_privilege(member):
    return create_expiring_privilege(
        member, valid_to=None, renew_period="monthly", renew_interval=3, uses_per_period=1
    )


def test_end_date_is_all_day_event(member, client):
    create_expiring_privilege(member, days_left=500)

    [event] = fetch_events(client)

    assert event["summary"] == "Last day: Free coffee · Harbor Bank"
    assert (event.start, event.end) == (TODAY + timedelta(500), TODAY + timedelta(501))


def test_limited_privilege_has_distinct_event_per_unused_period(member, client):
    privilege = create_quarterly_privilege(member)
    usage_event = {"id": str(uuid4()), "usageDate": str(TODAY)}
    client.put(f"/states/{privilege.id}", json={"usageEvent": usage_event})

    events = fetch_events(client)

    expected_dates = [date(2027, 6, 30), date(2027, 9, 30), date(2027, 12, 31), date(2028, 3, 31)]
    assert [event.start for event in events] == expected_dates
    assert len({event["uid"] for event in events}) == len(expected_dates)


def test_uid_survives_new_end_date(member, client):
    privilege = create_expiring_privilege(member)
    [first_event] = fetch_events(client)
    privilege.valid_to += timedelta(30)
    db.session.commit()

    [second_event] = fetch_events(client)

    assert second_event["uid"] == first_event["uid"]


def test_special_characters_stay_text(member, client):
    title = "Tea; cake, 1\\2\nEND:VEVENT"
    create_expiring_privilege(member, title=title)

    [event] = fetch_events(client)

    assert event["summary"] == f"Last day: {title} · Harbor Bank"


def test_privileges_without_deadline_have_no_event(member, client):
    create_expiring_privilege(member, valid_to=None)
    create_expiring_privilege(member, days_left=-1)
    create_expiring_privilege(member, renew_anchor="membership_start_date")

    assert fetch_events(client) == []


def test_hidden_privilege_has_no_event(member, client):
    privilege = create_expiring_privilege(member)
    client.put(f"/states/{privilege.id}", json={"dismissed": True})

    assert fetch_events(client) == []
