"""The start and the end of every write: the lock that orders it, and what follows its commit."""

from uuid import UUID

from sqlalchemy import bindparam, select

from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Organization, Profile
from perkbell.models.catalog import generate_revision
from perkbell.services.live_updates import Resource, signal_member, signal_organization_members
from perkbell.services.reminders.schedule import get_clock_settings
from perkbell.services.reminders.storage import reschedule_member
from perkbell.services.sessions import build_ended_session_error
from perkbell.task_queue import enqueue_task

RESCHEDULE_ORGANIZATION_TASK = "reminders.reschedule_organization"

LOCK_PROFILE = (
    select(Profile)
    .where(Profile.id == bindparam("user_id"), Profile.disabled_at.is_(None))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def get_reminder_settings(profile: Profile) -> tuple[object, ...]:
    return (*get_clock_settings(profile), profile.birth_date, *profile.reminder_lead_days)


def begin_member_change(profile: Profile) -> None:
    """Lock and reload `profile`, so that the writes of one member run one at a time."""
    if db.session.scalar(LOCK_PROFILE, {"user_id": profile.id}) is None:
        raise build_ended_session_error(profile.id)
    db.session.info["initial_reminder_settings"] = get_reminder_settings(profile)


def commit_member_change(
    profile: Profile,
    resources: list[Resource],
    privilege_id: UUID | None = None,
    org_id: UUID | None = None,
) -> None:
    """Reschedule the member's reminders, commit, and signal the member's phones.

    `privilege_id` or `org_id` names the only affected privilege or organization.
    """
    initial_settings = db.session.info.pop("initial_reminder_settings", None)
    is_schedule_affected = not {"memberships", "states"}.isdisjoint(resources)
    if is_schedule_affected or get_reminder_settings(profile) != initial_settings:
        reschedule_member(profile, privilege_id, org_id)
        resources = [*resources, "reminders"]
    db.session.commit()
    signal_member(profile.id, resources)


def begin_catalog_change(org_id: UUID) -> Organization:
    """Lock the organization, so that edits to it and to its rows run one at a time."""
    organization = db.session.get(
        Organization, org_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if organization is None:
        raise NotFoundError("Organization")
    return organization


def commit_catalog_change(organization: Organization) -> None:
    """Commit an edit of the organization, its campaigns or its privileges, and publish it."""
    organization.catalog_revision = generate_revision()
    db.session.commit()
    # If the broker is down, the dispatcher cancels stale rows and the daily job adds missing ones.
    enqueue_task(RESCHEDULE_ORGANIZATION_TASK, str(organization.id))
    signal_organization_members(organization.id, ["catalog", "memberships", "reminders"])
