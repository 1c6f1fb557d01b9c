"""A member's account and the rows that authenticate it."""

import uuid
from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, SmallInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from perkbell.domain.enums import Role
from perkbell.models.base import Base, CreationTime, PrimaryKey, UserReference


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        CheckConstraint("reminder_lead_days <@ '{1,3,5,7,14}'", name="reminder_lead_days"),
        CheckConstraint("quiet_start ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'", name="quiet_start"),
        CheckConstraint("quiet_end ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'", name="quiet_end"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    reminder_lead_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: [1, 5]
    )
    quiet_start: Mapped[str] = mapped_column(default="22:00")
    quiet_end: Mapped[str] = mapped_column(default="08:00")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    birth_date: Mapped[date | None]
    location_enabled: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    email_reminders_enabled: Mapped[bool] = mapped_column(default=False)
    is_email_confirmed: Mapped[bool] = mapped_column(default=False)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    disabled_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def auth_uid(self) -> str:
        """The subject of the profile's tokens."""
        return str(self.id)


class AuthSession(Base):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]


class CodePurpose(StrEnum):
    PHONE_SIGN_IN = auto()
    PASSWORD_RESET = auto()
    EMAIL_CONFIRMATION = auto()


class VerificationCode(Base):
    __tablename__ = "verification_codes"
    __table_args__ = (UniqueConstraint("purpose", "recipient"),)

    id: Mapped[PrimaryKey]
    purpose: Mapped[CodePurpose]
    recipient: Mapped[str]
    code_hash: Mapped[str | None]
    """None until the task that sends the code has generated it."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class DeletionStatus(StrEnum):
    PENDING = auto()
    DONE = auto()


class DeletionRequest(Base):
    """Outlives the profile, so that the member's other phones are told to erase their data."""

    __tablename__ = "deletion_requests"

    id: Mapped[PrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(unique=True)
    requested_at: Mapped[CreationTime]
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
