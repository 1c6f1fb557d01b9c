"""The start and the end of every write: the lock that orders it, and what follows its commit."""

from uuid import UUID

from sqlalchemy import select

from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Organization, Profile
from perkbell.models.catalog import generate_revision
from perkbell.services.live_updates import Resource, signal_member, signal_organization_members
from perkbell.services.sessions import build_ended_session_error


def begin_member_change(profile: Profile) -> None:
    """Lock and reload `profile`, so that the writes of one member run one at a time."""
    locked_profile = db.session.scalar(
        select(Profile)
        .where(Profile.id == profile.id, Profile.disabled_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if locked_profile is None:
        raise build_ended_session_error(profile.id)


def commit_member_change(
    profile: Profile, resources: list[Resource], privilege_id: UUID | None = None
) -> None:
    """Commit and signal the member's phones. `privilege_id` names the only affected privilege."""
    db.session.commit()
    signal_member(profile.id, [*resources, "reminders"])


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
    signal_organization_members(organization.id, ["catalog", "memberships", "reminders"])
