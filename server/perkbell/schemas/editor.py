"""Catalog rows as editors write them. The app's forms read these limits from OpenAPI."""

from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationError, create_model, model_validator
from pydantic_core import PydanticCustomError

from perkbell.domain.enums import (
    Category,
    Channel,
    OrganizationType,
    PublicationStatus,
    RenewAnchor,
    RenewPeriod,
)
from perkbell.schemas.base import InputModel
from perkbell.schemas.editor_fields import (
    BrandColor,
    CurrencyCode,
    Deduplicated,
    DistinctTiers,
    HttpsUrl,
    LogoPath,
    NonDraftStatus,
    OrganizationName,
    Title,
)
from perkbell.schemas.fields import (
    Amount,
    CalendarDate,
    EmptyAsNone,
    Latitude,
    Longitude,
    PastDate,
    TierName,
)

MAX_TIER_COUNT = 20

RuleText = Annotated[str, StringConstraints(min_length=1, max_length=120)]
Weekday = Annotated[int, Field(ge=1, le=7)]
WeekdayList = Annotated[list[Weekday], Field(max_length=7), Deduplicated]
ChannelList = Annotated[list[Channel], Field(min_length=1), Deduplicated]
TierList = Annotated[list[TierName], Field(max_length=MAX_TIER_COUNT)]
PrivilegeIdList = Annotated[list[UUID], Field(max_length=500), Deduplicated]


def build_field_error(field: str, code: str, message: str) -> ValidationError:
    """Return an error located at `field`. A model validator's plain error has no location."""
    return ValidationError.from_exception_data(
        code, [{"type": PydanticCustomError(code, message), "loc": (field,), "input": None}]
    )


class OrganizationInput(InputModel):
    name: OrganizationName
    type: OrganizationType
    logo_url: LogoPath | None = None
    brand_color: BrandColor | None = None
    description: Annotated[str, StringConstraints(max_length=2000)] = ""
    website_url: HttpsUrl
    tiers: Annotated[TierList, DistinctTiers] = Field(default=[])
    status: NonDraftStatus = PublicationStatus.PUBLISHED


class CampaignInput(InputModel):
    org_id: UUID
    title: Title
    page_url: HttpsUrl
    starts_at: CalendarDate
    ends_at: CalendarDate | None = None
    status: PublicationStatus = PublicationStatus.DRAFT

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.ends_at and self.ends_at < self.starts_at:
            raise build_field_error("endsAt", "date_order", "endsAt is before startsAt.")
        return self


class PrivilegeInput(InputModel):
    org_id: UUID
    campaign_id: UUID | None = None
    title: Title
    category: Category = Category.OTHER
    rule_summary: list[RuleText] = Field(default=[], max_length=6)
    terms: Annotated[str, StringConstraints(max_length=20_000)] = ""
    eligible_tiers: Annotated[TierList, Deduplicated] = Field(default=[])
    channels: ChannelList = Field(default=list(Channel))
    valid_from: CalendarDate
    valid_to: CalendarDate | None = None
    renew_period: RenewPeriod = RenewPeriod.NONE
    renew_interval: Annotated[int, Field(ge=1, le=100)] = 1
    renew_anchor: RenewAnchor = RenewAnchor.VALID_FROM
    window_days: Annotated[int, Field(ge=1, le=3660)] | None = None
    uses_per_period: Annotated[int, Field(ge=1, le=1000)] | None = None
    value_amount: Amount | None = None
    currency: CurrencyCode | None = None
    is_credit: bool = False
    valid_weekdays: WeekdayList = Field(default=[])
    promo_code: Annotated[str | None, Field(max_length=40), EmptyAsNone] = None
    requires_enrollment: bool = False
    verification_date: PastDate | None = None
    redeem_url: HttpsUrl
    status: PublicationStatus = PublicationStatus.DRAFT

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.valid_to and self.valid_to < self.valid_from:
            raise build_field_error("validTo", "date_order", "validTo is before validFrom.")
        if self.renew_anchor == RenewAnchor.BIRTH_DATE and self.renew_period != RenewPeriod.YEARLY:
            message = "renewAnchor birth_date requires renewPeriod yearly."
            raise build_field_error("renewAnchor", "birth_date_requires_yearly", message)
        return self

    @model_validator(mode="after")
    def validate_value(self) -> Self:
        if self.is_credit and self.value_amount is None:
            message = "isCredit requires valueAmount."
            raise build_field_error("valueAmount", "credit_requires_value", message)
        if self.currency and self.value_amount is None:
            message = "currency requires valueAmount."
            raise build_field_error("valueAmount", "currency_requires_value", message)
        if self.value_amount and self.currency is None:
            message = "valueAmount requires currency."
            raise build_field_error("currency", "value_requires_currency", message)
        return self


class BranchInput(InputModel):
    org_id: UUID
    name: Annotated[str, StringConstraints(min_length=1, max_length=120)]
    address: Annotated[str, StringConstraints(min_length=1, max_length=300)]
    lat: Latitude
    lon: Longitude
    has_all_privileges: bool = True
    privilege_ids: PrivilegeIdList = Field(default=[])
    status: NonDraftStatus = PublicationStatus.PUBLISHED


class CreateInput(InputModel):
    """A repeated request with the same client-chosen `id` is 409, and creates no second row."""

    id: UUID | None = None


class OrganizationCreateInput(CreateInput, OrganizationInput):
    pass


class CampaignCreateInput(CreateInput, CampaignInput):
    pass


class PrivilegeCreateInput(CreateInput, PrivilegeInput):
    pass


class BranchCreateInput(CreateInput, BranchInput):
    pass


class UpdateInput(InputModel):
    """`version` is that of the row which the editor read."""

    version: Annotated[int, Field(ge=1)]


class TierRenameInput(InputModel):
    old_name: TierName = Field(alias="from")
    new_name: TierName = Field(alias="to")


class TierUpdateInput(UpdateInput):
    tier_renames: list[TierRenameInput] = Field(default_factory=list, max_length=MAX_TIER_COUNT)


def create_update_model(
    row_model: type[InputModel], base: type[UpdateInput] = UpdateInput
) -> type[UpdateInput]:
    """Return a PATCH body: `base` plus each field of `row_model`, optional, with its limits."""
    # A factory, unlike a plain default, stays out of the OpenAPI document.
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), Field(default_factory=lambda: None))
        for name, field in row_model.model_fields.items()
    }
    return create_model(row_model.__name__.replace("Input", "UpdateInput"), __base__=base, **fields)


OrganizationUpdateInput = create_update_model(OrganizationInput, TierUpdateInput)
CampaignUpdateInput = create_update_model(CampaignInput)
PrivilegeUpdateInput = create_update_model(PrivilegeInput)
BranchUpdateInput = create_update_model(BranchInput)
