"""Bodies of the /reminders and /unsubscribe routes."""

from datetime import date, datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from perkbell.domain.enums import ReminderKind, ReminderStatus
from perkbell.schemas.base import InputModel, OutputModel, PageOutput


class ReminderOutput(OutputModel):
    privilege_id: UUID
    kind: ReminderKind
    due_date: date
    fire_at: datetime
    days_left: int


class ReminderScheduleOutput(PageOutput):
    items: list[ReminderOutput]


class PastReminderOutput(ReminderOutput):
    id: UUID
    privilege_title: str
    org_id: UUID
    organization_name: str
    status: ReminderStatus


class ReminderHistoryOutput(PageOutput):
    items: list[PastReminderOutput]


class InstallationInput(InputModel):
    token: str = Field(min_length=1, max_length=200)


class UnsubscribeQuery(InputModel):
    # Mail services append their own parameters to links.
    model_config = ConfigDict(extra="ignore")

    token: str = Field(default="", max_length=200)
