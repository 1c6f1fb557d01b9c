from datetime import UTC, datetime, time
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from pydantic.alias_generators import to_snake

from perkbell.domain.period import select_anchor_date
from perkbell.domain.reminder_times import compute_due_date_range
from perkbell.models import Profile, UsageEvent
from perkbell.schemas.reminders import ReminderOutput
from perkbell.services.reminders.activity import Activity, Entitlement
from perkbell.services.reminders.schedule import build_reminders, get_clock_settings, list_matches
from tests.support.vectors import load_vectors, parse_date, parse_rule


def build_activity(vector, key):
    usages = [
        UsageEvent(
            usage_date=parse_date(event["usageDate"]),
            amount=event["amount"],
            is_reverted=event["isReverted"],
        )
        for event in vector["usageEvents"]
    ]
    is_muted = vector["dismissed"] or not vector["remind"]
    return Activity(muted_keys={key} if is_muted else set(), usages_by_key={key: usages})


def schedule_vector(vector):
    profile = Profile(**{to_snake(name): value for name, value in vector["profile"].items()})
    rule = parse_rule(vector["privilege"])
    anchor = select_anchor_date(
        rule, parse_date(vector["membershipStartDate"]), parse_date(vector["birthDate"])
    )
    entitlement = Entitlement(uuid4(), uuid4(), uuid4(), rule, anchor)
    local_noon = datetime.combine(
        parse_date(vector["today"]), time(12), ZoneInfo(profile.time_zone)
    )
    date_range = compute_due_date_range(
        get_clock_settings(profile), local_noon.astimezone(UTC), vector["horizonDays"]
    )
    matches = list_matches(profile, [entitlement], date_range)
    return sorted(build_reminders(matches, build_activity(vector, entitlement.key)))


@pytest.mark.parametrize("vector", load_vectors("reminders.json"))
def test_schedule_matches_vector(vector):
    reminders = schedule_vector(vector)

    assert [
        ReminderOutput.model_validate(reminder).model_dump(
            mode="json", by_alias=True, exclude={"privilege_id"}
        )
        for reminder in reminders
    ] == vector["expected"]
