"""What editors review, and the log of what they changed."""

import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from perkbell.models.account import Profile
from perkbell.models.base import Base, CreationTime, PrimaryKey, UserReference
from perkbell.models.catalog import TextList


class FeedbackKind(StrEnum):
    WRONG = auto()
    ENDED = auto()
    MISSING_ORGANIZATION = auto()


class Feedback(Base):
    """A member's report about a privilege, or suggestion of an organization."""

    __tablename__ = "feedback"
    __table_args__ = (
        CheckConstraint(
            "(kind = 'missing_organization') = (privilege_id IS NULL)", name="report_has_privilege"
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    kind: Mapped[FeedbackKind]
    privilege_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("privileges.id"))
    organization_name: Mapped[str | None]
    comment: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]


class ChangeAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    PUBLISH = auto()
    ARCHIVE = auto()
    RESTORE = auto()
    IMPORT = auto()


class CatalogChange(Base):
    """Who changed which catalog row, and when."""

    __tablename__ = "catalog_changes"

    id: Mapped[PrimaryKey]
    row_id: Mapped[uuid.UUID] = mapped_column(index=True)
    editor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[str]
    """A `ChangeAction` value."""
    field_names: Mapped[TextList]
    changed_at: Mapped[CreationTime]

    editor: Mapped[Profile | None] = relationship(lazy="raise_on_sql")
