"""Bodies of the /me routes."""

from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from perkbell.domain.enums import Role
from perkbell.models.account import DeletionStatus
from perkbell.schemas.base import InputModel, OutputModel
from perkbell.schemas.fields import ClockTime, EmptyAsNone, PastDate, TimeZoneName

DisplayName = Annotated[str | None, Field(max_length=60), EmptyAsNone]
LeadDays = Annotated[
    list[Literal[1, 3, 5, 7, 14]],
    Field(min_length=1, max_length=5),
    AfterValidator(lambda days: sorted(set(days))),
]


class ProfileOutput(OutputModel):
    id: UUID
    auth_uid: str
    email: str | None
    phone: str | None
    display_name: str | None
    role: Role
    reminder_lead_days: list[int]
    quiet_start: str
    quiet_end: str
    time_zone: str
    birth_date: date | None
    location_enabled: bool
    email_reminders_enabled: bool
    is_email_confirmed: bool
    is_onboarded: bool
    created_at: datetime


class DeletionRequestOutput(OutputModel):
    id: UUID
    requested_at: datetime
    status: DeletionStatus


class ProfileUpdateInput(InputModel):
    display_name: DisplayName | MISSING = MISSING
    reminder_lead_days: LeadDays | MISSING = MISSING
    quiet_start: ClockTime | MISSING = MISSING
    quiet_end: ClockTime | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    birth_date: PastDate | MISSING | None = MISSING
    location_enabled: bool | MISSING = MISSING
    email_reminders_enabled: bool | MISSING = MISSING
    is_onboarded: bool | MISSING = MISSING
