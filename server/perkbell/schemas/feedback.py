"""Bodies of members' reports and suggestions, and of the editors' review list."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from perkbell.models.editorial import FeedbackKind
from perkbell.schemas.base import InputModel, OutputModel
from perkbell.schemas.editor_fields import OrganizationName
from perkbell.schemas.editor_listing import EditorPrivilegeOutput

Comment = Annotated[str, StringConstraints(max_length=500)]
ReviewCursor = Annotated[str, StringConstraints(pattern=r"^[0-2]_-?[0-9]{1,17}_[0-9a-f]{32}$")]


class ReportInput(InputModel):
    kind: Literal[FeedbackKind.WRONG, FeedbackKind.ENDED]
    comment: Comment = ""


class SuggestionInput(InputModel):
    name: OrganizationName
    comment: Comment = ""


class FeedbackOutput(OutputModel):
    id: UUID
    kind: FeedbackKind
    privilege_id: UUID | None
    organization_name: str | None
    comment: str
    created_at: datetime


class ReviewItemType(StrEnum):
    """In the order of the review list."""

    REPORT = auto()
    SUGGESTION = auto()
    UNVERIFIED = auto()


class ReviewQuery(InputModel):
    type: ReviewItemType | None = None
    cursor: ReviewCursor | None = None


class ReviewItemOutput(OutputModel):
    """A report has both `feedback` and `privilege`; the other types have one of them."""

    id: UUID
    type: ReviewItemType
    feedback: FeedbackOutput | None
    privilege: EditorPrivilegeOutput | None


class ReviewPageOutput(OutputModel):
    items: list[ReviewItemOutput]
    next_cursor: str | None
    report_count: int
    suggestion_count: int
    unverified_count: int
