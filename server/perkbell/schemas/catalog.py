"""The catalog as members receive it."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from perkbell.domain.enums import (
    Category,
    Channel,
    OrganizationType,
    PublicationStatus,
    RenewAnchor,
    RenewPeriod,
)
from perkbell.schemas.base import InputModel, OutputModel, PageOutput, PageQuery
from perkbell.schemas.fields import SearchText


class OrganizationOutput(OutputModel):
    id: UUID
    name: str
    type: OrganizationType
    logo_url: str | None
    brand_color: str | None
    description: str
    website_url: str
    tiers: list[str]
    status: PublicationStatus
    updated_at: datetime


class CampaignOutput(OutputModel):
    id: UUID
    org_id: UUID
    title: str
    page_url: str
    starts_at: date
    ends_at: date | None
    status: PublicationStatus


class PrivilegeOutput(OutputModel):
    id: UUID
    org_id: UUID
    campaign_id: UUID | None
    title: str
    category: Category
    rule_summary: list[str]
    terms: str
    eligible_tiers: list[str]
    channels: list[Channel]
    valid_from: date
    valid_to: date | None
    renew_period: RenewPeriod
    renew_interval: int
    renew_anchor: RenewAnchor
    window_days: int | None
    uses_per_period: int | None
    value_amount: int | None
    currency: str | None
    is_credit: bool
    valid_weekdays: list[int]
    promo_code: str | None
    requires_enrollment: bool
    verification_date: date | None
    redeem_url: str
    published_at: datetime | None
    status: PublicationStatus


class PrivilegeDetailOutput(PrivilegeOutput):
    organization: OrganizationOutput


class BranchOutput(OutputModel):
    id: UUID
    org_id: UUID
    name: str
    address: str
    lat: float
    lon: float
    has_all_privileges: bool
    privilege_ids: list[UUID]
    status: PublicationStatus


class OrganizationCatalogOutput(OrganizationOutput):
    campaigns: list[CampaignOutput]
    privileges: list[PrivilegeOutput]


class CatalogQuery(InputModel):
    since: Annotated[str, StringConstraints(max_length=3000)] = ""


class CatalogOutput(OutputModel):
    cursor: str
    organization_ids: list[UUID]
    organizations: list[OrganizationCatalogOutput]


class OrganizationSearchQuery(PageQuery):
    q: SearchText = ""
    type: OrganizationType | None = None


class OrganizationSummaryOutput(OrganizationOutput):
    privilege_count: int


class OrganizationPageOutput(PageOutput):
    items: list[OrganizationSummaryOutput]


class BranchQuery(PageQuery):
    privilege_id: UUID | None = None


class BranchPageOutput(PageOutput):
    items: list[BranchOutput]
    total_count: int
