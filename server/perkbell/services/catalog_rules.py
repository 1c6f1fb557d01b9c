"""The rules for an edit that a schema cannot check, because they need the stored catalog."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from perkbell.clock import get_now, get_today
from perkbell.domain.enums import PublicationStatus
from perkbell.errors import InvalidFieldError
from perkbell.extensions import db
from perkbell.models import Campaign, Organization, Privilege, Profile
from perkbell.services.tiers import apply_tier_renames, validate_tier_change


@dataclass(frozen=True)
class RowEdit:
    editor: Profile
    organization: Organization
    row: Any
    """The row as it is stored, or an empty one that is about to be created."""
    values: dict[str, Any]
    """The validated new values by column name. A rule may add to them."""
    tier_rename_map: dict[str, str] = field(default_factory=dict)


def validate_references(
    organization: Organization,
    model: type[Campaign | Privilege],
    row_ids: list[UUID],
    field_name: str,
) -> None:
    """Refuse `row_ids` unless each is a `model` row of `organization`."""
    match_count = db.session.scalar(
        select(func.count()).where(model.id.in_(row_ids), model.org_id == organization.id)
    )
    if match_count != len(row_ids):
        message = f"{field_name} must refer to {model.__tablename__} of the same organization."
        raise InvalidFieldError(field_name, "unknown_reference", message)


def validate_eligible_tiers(organization: Organization, tiers: list[str]) -> None:
    for tier in tiers:
        if tier not in organization.tiers:
            message = f"eligibleTiers must be a subset of {organization.tiers}."
            raise InvalidFieldError("eligibleTiers", "unknown_tier", message, tier=tier)


def apply_publication_rules(edit: RowEdit) -> None:
    status = edit.values["status"]
    if status == PublicationStatus.DRAFT and edit.row.published_at:
        message = "status cannot be draft once the privilege has been published."
        raise InvalidFieldError("status", "already_published", message)
    if status == PublicationStatus.PUBLISHED and edit.row.status != status:
        edit.values["published_at"] = edit.row.published_at or get_now()
        if edit.values["verification_date"] is None:
            edit.values["verification_date"] = get_today(edit.editor.time_zone)


def apply_organization_rules(edit: RowEdit) -> None:
    is_stored = edit.organization.id is not None
    if is_stored:
        validate_tier_change(edit.organization, edit.values["tiers"], edit.tier_rename_map)
    if edit.tier_rename_map:
        apply_tier_renames(edit.editor.id, edit.organization.id, edit.tier_rename_map)


def apply_privilege_rules(edit: RowEdit) -> None:
    if campaign_id := edit.values["campaign_id"]:
        validate_references(edit.organization, Campaign, [campaign_id], "campaignId")
    validate_eligible_tiers(edit.organization, edit.values["eligible_tiers"])
    apply_publication_rules(edit)


def apply_branch_rules(edit: RowEdit) -> None:
    if privilege_ids := edit.values["privilege_ids"]:
        validate_references(edit.organization, Privilege, privilege_ids, "privilegeIds")
