"""Adds the memberships and the past activity in `data/member.toml` to the session."""

from datetime import date, timedelta
from typing import Any

from dev.demo.catalog import DemoCatalog
from dev.demo.files import DATA_DIRECTORY, convert_to_timestamp, read_toml
from perkbell.domain.enums import ReminderStatus
from perkbell.extensions import db
from perkbell.models import (
    Feedback,
    Membership,
    OfferClickEvent,
    Privilege,
    Profile,
    Reminder,
    UsageEvent,
    UserPrivilegeState,
)

MEMBERSHIP_AGE = timedelta(days=370)
REMINDER_TIME_OF_DAY = timedelta(hours=10)


def add_state(membership: Membership, privilege: Privilege, fields: dict[str, Any]) -> None:
    references = {
        "user_id": membership.user_id,
        "membership_id": membership.id,
        "privilege_id": privilege.id,
    }
    db.session.add_all(
        UsageEvent(
            **references,
            **usage,
            used_at=convert_to_timestamp(usage["usage_date"]),
            value_amount=usage.get("amount", privilege.value_amount),
            currency=privilege.currency,
        )
        for usage in fields.pop("usages", [])
    )
    db.session.add(UserPrivilegeState(**references, **fields))


def build_reminder(profile: Profile, catalog: DemoCatalog, fields: dict[str, Any]) -> Reminder:
    return Reminder(
        user_id=profile.id,
        privilege_id=catalog.privileges[fields.pop("privilege")].id,
        fire_at=convert_to_timestamp(fields["due_date"]) + REMINDER_TIME_OF_DAY,
        status=ReminderStatus.SENT,
        **fields,
    )


def build_feedback(profile: Profile, catalog: DemoCatalog, fields: dict[str, Any]) -> Feedback:
    if "privilege" in fields:
        fields["privilege_id"] = catalog.privileges[fields.pop("privilege")].id
    fields["created_at"] = convert_to_timestamp(fields["created_at"])
    return Feedback(user_id=profile.id, **fields)


def add_history(profile: Profile, catalog: DemoCatalog, today: date) -> None:
    history = read_toml(DATA_DIRECTORY / "member.toml", today)
    membership_by_org_id = {
        catalog.organizations[org_key].id: Membership(
            user_id=profile.id,
            org_id=catalog.organizations[org_key].id,
            added_at=convert_to_timestamp(today - MEMBERSHIP_AGE + timedelta(days=index)),
            **fields,
        )
        for index, (org_key, fields) in enumerate(history["memberships"].items())
    }
    db.session.add_all(membership_by_org_id.values())
    db.session.flush()

    for key, fields in history["states"].items():
        privilege = catalog.privileges[key]
        add_state(membership_by_org_id[privilege.org_id], privilege, fields)
    db.session.add_all(build_reminder(profile, catalog, item) for item in history["reminders"])
    db.session.add_all(build_feedback(profile, catalog, item) for item in history["feedback"])
    db.session.add_all(
        OfferClickEvent(
            user_id=profile.id,
            category=category,
            clicked_at=convert_to_timestamp(today - timedelta(weeks=week_count)),
        )
        for week_count, category in enumerate(history["offer_clicks"], start=1)
    )
