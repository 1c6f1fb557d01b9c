"""Keeps memberships and privileges consistent with an edit of an organization's tiers."""

from uuid import UUID

from sqlalchemy import case, func, select, update

from perkbell.errors import InvalidFieldError
from perkbell.extensions import db
from perkbell.models import Membership, Organization, Privilege
from perkbell.models.editorial import ChangeAction
from perkbell.schemas.editor import TierRenameInput
from perkbell.services.catalog_audit import record_catalog_changes


def build_rename_map(renames: list[TierRenameInput]) -> dict[str, str]:
    """Return the new name by old name, for the names that differ."""
    new_name_by_old_name = {rename.old_name: rename.new_name for rename in renames}
    if len(set(new_name_by_old_name.values())) < len(renames):
        message = "Each from and each to can appear in tierRenames only once."
        raise InvalidFieldError("tierRenames", "duplicate_rename", message)
    return {old: new for old, new in new_name_by_old_name.items() if old != new}


def rename_tiers(tiers: list[str], rename_map: dict[str, str]) -> list[str]:
    return [rename_map.get(tier, tier) for tier in tiers]


def validate_tier_is_unused(org_id: UUID, tier: str) -> None:
    membership_count = db.session.scalar(
        select(func.count()).where(Membership.org_id == org_id, Membership.tier == tier)
    )
    privilege_count = db.session.scalar(
        select(func.count()).where(
            Privilege.org_id == org_id, Privilege.eligible_tiers.contains([tier])
        )
    )
    if membership_count or privilege_count:
        raise InvalidFieldError(
            "tiers",
            "tier_in_use",
            f"{tier} is used by {membership_count} memberships and {privilege_count} privileges.",
            tier=tier,
            membership_count=membership_count,
            privilege_count=privilege_count,
        )


def validate_tier_change(
    organization: Organization, new_tiers: list[str], rename_map: dict[str, str]
) -> None:
    for old_name, new_name in rename_map.items():
        if old_name not in organization.tiers or new_name not in new_tiers:
            message = f"from must be in {organization.tiers} and to in {new_tiers}."
            raise InvalidFieldError("tierRenames", "unknown_tier", message)
    # A tier whose name another one takes is removed, though the name stays in `new_tiers`.
    unchanged_tiers = set(new_tiers) - set(rename_map.values())
    for tier in organization.tiers:
        if tier not in rename_map and tier not in unchanged_tiers:
            validate_tier_is_unused(organization.id, tier)


def apply_tier_renames(editor_id: UUID, org_id: UUID, rename_map: dict[str, str]) -> None:
    """Apply every rename at once, so that two tiers can swap names."""
    db.session.execute(
        update(Membership)
        .where(Membership.org_id == org_id, Membership.tier.in_(rename_map))
        .values(tier=case(rename_map, value=Membership.tier))
    )
    privileges = db.session.scalars(
        select(Privilege).where(
            Privilege.org_id == org_id, Privilege.eligible_tiers.overlap(list(rename_map))
        )
    ).all()
    for privilege in privileges:
        privilege.eligible_tiers = rename_tiers(privilege.eligible_tiers, rename_map)
        privilege.increment_version()
    privilege_ids = [privilege.id for privilege in privileges]
    record_catalog_changes(editor_id, privilege_ids, ChangeAction.UPDATE, ["eligible_tiers"])
