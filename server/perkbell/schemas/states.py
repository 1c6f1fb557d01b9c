"""Bodies of the /states routes."""

from datetime import date, datetime
from uuid import UUID

from pydantic import MISSING, Field

from perkbell.clock import get_now
from perkbell.domain.enums import Category
from perkbell.schemas.base import InputModel, OutputModel, PageOutput
from perkbell.schemas.fields import Amount, PastDate, Timestamp


class UsageEventInput(InputModel):
    id: UUID
    usage_date: PastDate
    used_at: Timestamp = Field(default_factory=get_now)
    amount: Amount | None = None
    is_reverted: bool = False


class OfferClickEventInput(InputModel):
    id: UUID
    clicked_at: Timestamp = Field(default_factory=get_now)


class StateInput(InputModel):
    remind: bool | MISSING = MISSING
    dismissed: bool | MISSING = MISSING
    is_enrolled: bool | MISSING = MISSING
    usage_event: UsageEventInput | None = None
    offer_click_event: OfferClickEventInput | None = None


class UsageEventOutput(OutputModel):
    id: UUID
    privilege_id: UUID
    usage_date: date
    used_at: datetime
    amount: int | None
    is_reverted: bool
    value_amount: int | None
    currency: str | None


class StateOutput(OutputModel):
    id: UUID
    privilege_id: UUID
    remind: bool
    dismissed: bool
    is_enrolled: bool
    period_start: date | None
    used_count: int
    last_used_at: datetime | None
    usage_events: list[UsageEventOutput]


class OfferClickTotalOutput(OutputModel):
    category: Category
    click_count: int
    last_clicked_at: datetime


class StateListOutput(PageOutput):
    items: list[StateOutput]
    offer_click_totals: list[OfferClickTotalOutput]
