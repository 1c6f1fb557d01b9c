"""Collects everything that is stored about a member. `schemas.export` leaves out the secrets."""

from typing import Any

from sqlalchemy import Select, func, select

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import (
    AuthSession,
    CatalogChange,
    Feedback,
    Membership,
    OfferClickEvent,
    Organization,
    Privilege,
    Profile,
    Reminder,
    UsageEvent,
    UserPrivilegeState,
    VerificationCode,
)
from perkbell.schemas.export import ExportOutput

ORGANIZATION_NAME = Organization.name.label("organization_name")
PRIVILEGE_TITLE = Privilege.title.label("privilege_title")


def select_privilege_rows(
    model: type[UserPrivilegeState | UsageEvent | Reminder], profile: Profile
) -> Select[*tuple[Any, ...]]:
    return (
        select(model.__table__, PRIVILEGE_TITLE, ORGANIZATION_NAME)
        .join(Privilege, Privilege.id == model.privilege_id)
        .join(Organization, Organization.id == Privilege.org_id)
        .where(model.user_id == profile.id)
    )


def select_feedback(profile: Profile) -> Select[*tuple[Any, ...]]:
    """A suggestion stores an organization's name. A report takes it from its privilege."""
    organization_name = func.coalesce(Feedback.organization_name, Organization.name)
    return (
        select(
            *(column for column in Feedback.__table__.c if column.name != "organization_name"),
            PRIVILEGE_TITLE,
            organization_name.label("organization_name"),
        )
        .outerjoin(Privilege, Privilege.id == Feedback.privilege_id)
        .outerjoin(Organization, Organization.id == Privilege.org_id)
        .where(Feedback.user_id == profile.id)
    )


def build_section_statements(profile: Profile) -> dict[str, Select[*tuple[Any, ...]]]:
    return {
        "memberships": (
            select(Membership.__table__, ORGANIZATION_NAME)
            .join(Organization, Organization.id == Membership.org_id)
            .where(Membership.user_id == profile.id)
            .order_by(Membership.added_at)
        ),
        "states": select_privilege_rows(UserPrivilegeState, profile).order_by(
            Organization.name, Privilege.title
        ),
        "usage_events": select_privilege_rows(UsageEvent, profile).order_by(UsageEvent.used_at),
        "offer_click_events": (
            select(OfferClickEvent.__table__)
            .where(OfferClickEvent.user_id == profile.id)
            .order_by(OfferClickEvent.clicked_at)
        ),
        "reminders": select_privilege_rows(Reminder, profile).order_by(Reminder.fire_at),
        "feedback": select_feedback(profile).order_by(Feedback.created_at),
        "catalog_changes": (
            select(CatalogChange.__table__)
            .where(CatalogChange.editor_id == profile.id)
            .order_by(CatalogChange.changed_at)
        ),
        "sessions": (
            select(AuthSession.__table__)
            .where(AuthSession.user_id == profile.id)
            .order_by(AuthSession.created_at)
        ),
        "verification_codes": select(VerificationCode.__table__).where(
            VerificationCode.recipient.in_([profile.email, profile.phone])
        ),
    }


def export_member_data(profile: Profile) -> ExportOutput:
    sections = {
        name: db.session.execute(statement).all()
        for name, statement in build_section_statements(profile).items()
    }
    return ExportOutput.model_validate(
        {"format_version": 1, "exported_at": get_now(), "profile": profile, **sections}
    )
