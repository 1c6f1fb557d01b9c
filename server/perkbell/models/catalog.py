"""The catalog that editors keep."""

import secrets
import uuid
from datetime import date, datetime
from typing import Annotated

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    Text,
    UniqueConstraint,
    Uuid,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from perkbell.clock import get_now
from perkbell.domain.enums import (
    Category,
    OrganizationType,
    PublicationStatus,
    RenewAnchor,
    RenewPeriod,
)
from perkbell.domain.period import PrivilegeRule
from perkbell.models.base import (
    Base,
    CreationTime,
    PrimaryKey,
    create_search_column,
    create_search_index,
)

OrganizationReference = Annotated[uuid.UUID, mapped_column(ForeignKey("organizations.id"))]
TextList = Annotated[list[str], mapped_column(ARRAY(Text), default=list)]


def generate_revision() -> str:
    """Random, not sequential, so that a restored backup never reissues a value a phone holds."""
    return secrets.token_urlsafe(9)


class CatalogRow(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    status: Mapped[PublicationStatus]
    version: Mapped[int] = mapped_column(default=1)
    """Counts edits of this row, to detect that two editors changed it at once."""
    updated_at: Mapped[CreationTime]

    def increment_version(self) -> None:
        self.version += 1
        self.updated_at = get_now()


class Organization(CatalogRow):
    __tablename__ = "organizations"
    __table_args__ = (
        CheckConstraint("status <> 'draft'", name="status"),
        Index(None, "name", "id"),
        create_search_index("organizations"),
    )

    name: Mapped[str]
    type: Mapped[OrganizationType]
    logo_url: Mapped[str | None]
    brand_color: Mapped[str | None]
    """A `#RRGGBB` color on which white text has a contrast of at least 4.5:1."""
    description: Mapped[str] = mapped_column(default="")
    website_url: Mapped[str]
    tiers: Mapped[TextList]
    catalog_revision: Mapped[str] = mapped_column(default=generate_revision)
    """Replaced in every transaction that edits the organization, a campaign or a privilege."""
    search_text: Mapped[str] = create_search_column("ARRAY[name]")


class Campaign(CatalogRow):
    __tablename__ = "campaigns"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        CheckConstraint("char_length(title) BETWEEN 3 AND 80", name="title_length"),
        CheckConstraint("page_url LIKE 'https://%'", name="page_url_https"),
        CheckConstraint("ends_at >= starts_at", name="date_order"),
    )

    org_id: Mapped[OrganizationReference]
    title: Mapped[str]
    page_url: Mapped[str]
    starts_at: Mapped[date]
    ends_at: Mapped[date | None]
    search_text: Mapped[str] = create_search_column("ARRAY[title]")

    organization: Mapped[Organization] = relationship(lazy="raise_on_sql")


class Privilege(CatalogRow):
    __tablename__ = "privileges"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "campaign_id"], ["campaigns.org_id", "campaigns.id"]),
        CheckConstraint("char_length(title) BETWEEN 3 AND 80", name="title_length"),
        CheckConstraint("cardinality(rule_summary) <= 6", name="rule_count"),
        CheckConstraint("channels <@ '{online,in_store}'", name="channels"),
        CheckConstraint("valid_weekdays <@ '{1,2,3,4,5,6,7}'", name="valid_weekdays"),
        CheckConstraint("valid_to >= valid_from", name="date_order"),
        CheckConstraint("redeem_url LIKE 'https://%'", name="redeem_url_https"),
        CheckConstraint(
            "renew_interval > 0 AND window_days > 0 AND uses_per_period > 0 AND value_amount > 0",
            name="positive_numbers",
        ),
        CheckConstraint(
            "renew_anchor <> 'birth_date' OR renew_period = 'yearly'", name="birth_date_is_yearly"
        ),
        CheckConstraint("(value_amount IS NULL) = (currency IS NULL)", name="value_has_currency"),
        CheckConstraint("NOT is_credit OR value_amount IS NOT NULL", name="credit_has_value"),
        CheckConstraint("status <> 'published' OR published_at IS NOT NULL", name="published_at"),
        Index(None, "org_id"),
        Index(None, "title", "id"),
        Index(None, "category", "title", "id"),
        create_search_index("privileges"),
    )

    org_id: Mapped[OrganizationReference]
    campaign_id: Mapped[uuid.UUID | None]
    title: Mapped[str]
    category: Mapped[Category]
    rule_summary: Mapped[TextList]
    terms: Mapped[str] = mapped_column(default="")
    eligible_tiers: Mapped[TextList]
    channels: Mapped[TextList]
    valid_from: Mapped[date]
    valid_to: Mapped[date | None]
    renew_period: Mapped[RenewPeriod] = mapped_column(default=RenewPeriod.NONE)
    renew_interval: Mapped[int] = mapped_column(default=1)
    renew_anchor: Mapped[RenewAnchor] = mapped_column(default=RenewAnchor.VALID_FROM)
    window_days: Mapped[int | None]
    uses_per_period: Mapped[int | None]
    value_amount: Mapped[int | None]
    currency: Mapped[str | None]
    is_credit: Mapped[bool] = mapped_column(default=False)
    valid_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    """ISO weekdays, 1 for Monday. Empty means every day."""
    promo_code: Mapped[str | None]
    requires_enrollment: Mapped[bool] = mapped_column(default=False)
    verification_date: Mapped[date | None]
    redeem_url: Mapped[str]
    published_at: Mapped[datetime | None]
    """Null until the first publication. Members never see a privilege without it."""
    search_text: Mapped[str] = create_search_column("ARRAY[title] || rule_summary")

    organization: Mapped[Organization] = relationship(lazy="raise_on_sql")

    @property
    def rule(self) -> PrivilegeRule:
        return PrivilegeRule._make(getattr(self, name) for name in PrivilegeRule._fields)


class Branch(CatalogRow):
    __tablename__ = "branches"
    __table_args__ = (
        CheckConstraint("status <> 'draft'", name="status"),
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lon BETWEEN -180 AND 180", name="lon_range"),
        Index(None, "org_id", "lat", "lon"),
        Index(None, "org_id", "name", "id"),
        Index(None, "name", "id"),
    )

    org_id: Mapped[OrganizationReference]
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    has_all_privileges: Mapped[bool] = mapped_column(default=True)
    """True stands for every in-store privilege of the organization, in place of `privilege_ids`."""
    privilege_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    search_text: Mapped[str] = create_search_column("ARRAY[name, address]")

    organization: Mapped[Organization] = relationship(lazy="raise_on_sql")
