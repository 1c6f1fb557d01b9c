"""A member's organizations and what the member did with their privileges."""

import uuid
from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from perkbell.domain.enums import Category
from perkbell.models.base import Base, CreationTime, PrimaryKey, UserReference
from perkbell.models.catalog import OrganizationReference


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "org_id"),
        CheckConstraint("char_length(nickname) <= 40", name="nickname_length"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    org_id: Mapped[OrganizationReference] = mapped_column(index=True)
    tier: Mapped[str | None]
    nickname: Mapped[str | None]
    membership_start_date: Mapped[date | None]
    added_at: Mapped[CreationTime]


class MembershipRow(Base):
    """A row about one privilege that is deleted with the membership."""

    __abstract__ = True

    user_id: Mapped[UserReference]
    membership_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    privilege_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("privileges.id"))


class UserPrivilegeState(MembershipRow):
    """The flags that outlast periods. Usage counts are derived from `UsageEvent`."""

    __tablename__ = "user_privilege_states"
    __table_args__ = (UniqueConstraint("user_id", "privilege_id"),)

    id: Mapped[PrimaryKey]
    remind: Mapped[bool] = mapped_column(default=True)
    dismissed: Mapped[bool] = mapped_column(default=False)
    is_enrolled: Mapped[bool] = mapped_column(default=False)


class UsageEvent(MembershipRow):
    """One "Mark as used". The phone chooses `id`, which makes a replay idempotent."""

    __tablename__ = "usage_events"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(None, "user_id", "privilege_id"),
    )

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    id: Mapped[PrimaryKey]
    usage_date: Mapped[date]
    used_at: Mapped[datetime]
    amount: Mapped[int | None]
    is_reverted: Mapped[bool] = mapped_column(default=False)
    value_amount: Mapped[int | None]
    """What the use saved, fixed when it is stored, so that later edits do not change it."""
    currency: Mapped[str | None]


class OfferClickEvent(Base):
    """One "Go to offer". The phone chooses `id`, which makes a replay idempotent."""

    __tablename__ = "offer_click_events"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    id: Mapped[PrimaryKey]
    category: Mapped[Category]
    clicked_at: Mapped[datetime]
