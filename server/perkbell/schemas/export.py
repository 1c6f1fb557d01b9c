"""The file that GET /me/export returns."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from perkbell.domain.enums import Category, ReminderKind, ReminderStatus
from perkbell.models.account import CodePurpose
from perkbell.models.editorial import FeedbackKind
from perkbell.schemas.base import OutputModel
from perkbell.schemas.memberships import MembershipOutput
from perkbell.schemas.profile import ProfileOutput
from perkbell.schemas.states import UsageEventOutput


class ExportedProfile(ProfileOutput):
    push_token: str | None


class ExportedMembership(MembershipOutput):
    organization_name: str


class ExportedPrivilegeRow(OutputModel):
    id: UUID
    privilege_id: UUID
    privilege_title: str
    organization_name: str


class ExportedState(ExportedPrivilegeRow):
    remind: bool
    dismissed: bool
    is_enrolled: bool


class ExportedUsageEvent(UsageEventOutput, ExportedPrivilegeRow):
    """Amounts are in minor units of `currency`."""


class ExportedReminder(ExportedPrivilegeRow):
    kind: ReminderKind
    due_date: date
    fire_at: datetime
    days_left: int
    status: ReminderStatus
    is_inbox_only: bool
    retry_at: datetime | None
    notified_at: datetime | None


class ExportedOfferClickEvent(OutputModel):
    id: UUID
    category: Category
    clicked_at: datetime


class ExportedFeedback(OutputModel):
    id: UUID
    kind: FeedbackKind
    privilege_id: UUID | None
    privilege_title: str | None
    organization_name: str | None
    comment: str
    created_at: datetime
    resolved_at: datetime | None


class ExportedCatalogChange(OutputModel):
    id: UUID
    row_id: UUID
    action: str
    field_names: list[str]
    changed_at: datetime


class ExportedSession(OutputModel):
    created_at: datetime
    last_used_at: datetime


class ExportedVerificationCode(OutputModel):
    purpose: CodePurpose
    recipient: str
    attempt_count: int
    expires_at: datetime


class ExportOutput(OutputModel):
    format_version: Literal[1]
    exported_at: datetime
    profile: ExportedProfile
    memberships: list[ExportedMembership]
    states: list[ExportedState]
    usage_events: list[ExportedUsageEvent]
    offer_click_events: list[ExportedOfferClickEvent]
    reminders: list[ExportedReminder]
    feedback: list[ExportedFeedback]
    catalog_changes: list[ExportedCatalogChange]
    sessions: list[ExportedSession]
    verification_codes: list[ExportedVerificationCode]
