"""Adding, editing and removing a member's organizations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from perkbell.domain.enums import PublicationStatus
from perkbell.errors import ConflictError, InvalidFieldError, NotFoundError
from perkbell.extensions import db
from perkbell.models import Membership, Organization, Profile
from perkbell.schemas.memberships import MembershipInput, MembershipUpdateInput
from perkbell.services.changes import begin_member_change, commit_member_change

MAX_MEMBERSHIP_COUNT = 200

IS_OWN_MEMBERSHIP = Membership.user_id == bindparam("user_id")
SELECT_MEMBERSHIPS = select(Membership).where(IS_OWN_MEMBERSHIP).order_by(Membership.added_at)
SELECT_MEMBERSHIP = select(Membership).where(IS_OWN_MEMBERSHIP, Membership.id == bindparam("id"))
SELECT_ORG_IDS = select(Membership.org_id).where(IS_OWN_MEMBERSHIP)
SELECT_ORGANIZATION_FOR_SHARE = (
    select(Organization).where(Organization.id == bindparam("id")).with_for_update(read=True)
)


def list_memberships(user_id: UUID) -> Sequence[Membership]:
    return db.session.scalars(SELECT_MEMBERSHIPS, {"user_id": user_id}).all()


def load_membership(user_id: UUID, membership_id: UUID) -> Membership:
    membership = db.session.scalar(SELECT_MEMBERSHIP, {"user_id": user_id, "id": membership_id})
    if membership is None:
        raise NotFoundError("Membership")
    return membership


def lock_organization_tiers(org_id: UUID) -> Organization:
    """Take a share lock, so that an editor cannot rename a tier between its check and its use."""
    organization = db.session.scalar(SELECT_ORGANIZATION_FOR_SHARE, {"id": org_id})
    if organization is None:
        raise NotFoundError("Organization")
    return organization


def validate_tier(organization: Organization, tier: str | None) -> None:
    if tier is None and organization.tiers:
        raise InvalidFieldError("tier", "missing", f"tier must be one of {organization.tiers}.")
    if tier is not None and tier not in organization.tiers:
        raise InvalidFieldError("tier", "unknown_tier", f"tier is not in {organization.tiers}.")


def create_membership(profile: Profile, body: MembershipInput) -> Membership:
    begin_member_change(profile)
    org_ids = db.session.scalars(SELECT_ORG_IDS, {"user_id": profile.id}).all()
    if body.org_id in org_ids:
        raise ConflictError("duplicate_membership", "A membership with this orgId exists.")
    if len(org_ids) >= MAX_MEMBERSHIP_COUNT:
        message = f"A member can have at most {MAX_MEMBERSHIP_COUNT} memberships."
        raise InvalidFieldError("orgId", "membership_limit", message, limit=MAX_MEMBERSHIP_COUNT)
    organization = lock_organization_tiers(body.org_id)
    if organization.status != PublicationStatus.PUBLISHED:
        raise InvalidFieldError("orgId", "organization_archived", "The organization is archived.")
    validate_tier(organization, body.tier)

    membership = Membership(user_id=profile.id, **body.model_dump())
    db.session.add(membership)
    commit_member_change(profile, ["memberships", "catalog"], org_id=membership.org_id)
    return membership


def update_membership(
    profile: Profile, membership_id: UUID, body: MembershipUpdateInput
) -> Membership:
    begin_member_change(profile)
    membership = load_membership(profile.id, membership_id)
    if "tier" in body.model_fields_set:
        validate_tier(lock_organization_tiers(membership.org_id), body.tier)
    for name, value in body.model_dump(exclude_unset=True).items():
        setattr(membership, name, value)
    commit_member_change(profile, ["memberships"], org_id=membership.org_id)
    return membership


def delete_membership(profile: Profile, membership_id: UUID) -> None:
    """The database cascades the deletion to the membership's states and usage events."""
    begin_member_change(profile)
    membership = load_membership(profile.id, membership_id)
    db.session.delete(membership)
    commit_member_change(profile, ["memberships", "catalog", "states"], org_id=membership.org_id)
