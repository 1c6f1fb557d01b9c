"""Bodies of the /memberships routes."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from perkbell.schemas.base import InputModel, OutputModel, PageOutput
from perkbell.schemas.fields import CalendarDate, EmptyAsNone, TierName


class MembershipUpdateInput(InputModel):
    tier: TierName | None = None
    nickname: Annotated[str | None, Field(max_length=40), EmptyAsNone] = None
    membership_start_date: CalendarDate | None = None


class MembershipInput(MembershipUpdateInput):
    org_id: UUID


class MembershipOutput(OutputModel):
    id: UUID
    user_id: UUID
    org_id: UUID
    tier: str | None
    nickname: str | None
    membership_start_date: date | None
    added_at: datetime


class MembershipListOutput(PageOutput):
    items: list[MembershipOutput]
