"""Catalog rows and their history as editors read them."""

from datetime import datetime
from uuid import UUID

from perkbell.domain.enums import PublicationStatus
from perkbell.models.editorial import ChangeAction
from perkbell.schemas.base import OutputModel, PageOutput, PageQuery
from perkbell.schemas.catalog import (
    BranchOutput,
    CampaignOutput,
    OrganizationOutput,
    PrivilegeOutput,
)
from perkbell.schemas.fields import SearchText


class EditorListQuery(PageQuery):
    q: SearchText = ""
    org_id: UUID | None = None
    status: PublicationStatus | None = None


class EditorOrganizationOutput(OrganizationOutput):
    version: int


class ChildRowOutput(OutputModel):
    version: int
    updated_at: datetime
    organization: OrganizationOutput


class EditorCampaignOutput(ChildRowOutput, CampaignOutput):
    pass


class EditorPrivilegeOutput(ChildRowOutput, PrivilegeOutput):
    pass


class EditorBranchOutput(ChildRowOutput, BranchOutput):
    pass


class EditorOrganizationPageOutput(PageOutput):
    items: list[EditorOrganizationOutput]


class EditorCampaignPageOutput(PageOutput):
    items: list[EditorCampaignOutput]


class EditorPrivilegePageOutput(PageOutput):
    items: list[EditorPrivilegeOutput]


class EditorBranchPageOutput(PageOutput):
    items: list[EditorBranchOutput]


class ChangeQuery(PageQuery):
    row_id: UUID


class ChangeAuthorOutput(OutputModel):
    id: UUID
    display_name: str | None
    email: str | None


class ChangeOutput(OutputModel):
    """`editor` is null once that account is deleted."""

    id: UUID
    row_id: UUID
    action: ChangeAction
    field_names: list[str]
    changed_at: datetime
    editor: ChangeAuthorOutput | None


class ChangePageOutput(PageOutput):
    items: list[ChangeOutput]
