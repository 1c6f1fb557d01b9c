"""Lists, creates and edits organizations and their child rows: campaigns, privileges, branches."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from psycopg.errors import UniqueViolation
from pydantic import ValidationError
from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from perkbell.domain.enums import PublicationStatus
from perkbell.errors import (
    ConflictError,
    InvalidFieldError,
    NotFoundError,
    convert_validation_error,
)
from perkbell.extensions import db
from perkbell.models import Branch, Campaign, Organization, Privilege, Profile
from perkbell.models.catalog import CatalogRow
from perkbell.models.editorial import ChangeAction
from perkbell.schemas.base import InputModel
from perkbell.schemas.editor import (
    BranchInput,
    CampaignInput,
    CreateInput,
    OrganizationInput,
    PrivilegeInput,
    TierUpdateInput,
    UpdateInput,
)
from perkbell.schemas.editor_listing import EditorListQuery
from perkbell.services import tiers
from perkbell.services.catalog_audit import record_catalog_changes
from perkbell.services.catalog_rules import (
    RowEdit,
    apply_branch_rules,
    apply_organization_rules,
    apply_privilege_rules,
)
from perkbell.services.changes import begin_catalog_change, commit_catalog_change
from perkbell.services.listing import Page, build_search_condition, fetch_page


@dataclass(frozen=True)
class CatalogTable:
    model: type[Organization | Campaign | Privilege | Branch]
    input_schema: type[InputModel]
    sort_column: InstrumentedAttribute[str]
    org_id_column: InstrumentedAttribute[UUID]
    rules: Sequence[Callable[[RowEdit], None]] = ()


ORGANIZATIONS = CatalogTable(
    Organization, OrganizationInput, Organization.name, Organization.id, [apply_organization_rules]
)
CAMPAIGNS = CatalogTable(Campaign, CampaignInput, Campaign.title, Campaign.org_id)
PRIVILEGES = CatalogTable(
    Privilege, PrivilegeInput, Privilege.title, Privilege.org_id, [apply_privilege_rules]
)
BRANCHES = CatalogTable(Branch, BranchInput, Branch.name, Branch.org_id, [apply_branch_rules])


def select_rows(table: CatalogTable) -> Select[Any]:
    if issubclass(table.model, Organization):
        return select(Organization)
    return select(table.model).options(joinedload(table.model.organization, innerjoin=True))


def list_rows(table: CatalogTable, query: EditorListQuery) -> Page[CatalogRow]:
    statement = select_rows(table).where(build_search_condition(table.model.search_text, query.q))
    if query.org_id:
        statement = statement.where(table.org_id_column == query.org_id)
    if query.status:
        statement = statement.where(table.model.status == query.status)
    return fetch_page(statement, table.model, table.sort_column, query.cursor)


def load_row(table: CatalogTable, row_id: UUID) -> CatalogRow:
    row: CatalogRow | None = db.session.scalar(select_rows(table).where(table.model.id == row_id))
    if row is None:
        raise NotFoundError(table.model.__name__)
    return row


def commit_rows(organization: Organization, model: type[CatalogRow]) -> None:
    # Branches are not part of the synced catalog, so they need no new revision.
    if model is Branch:
        db.session.commit()
    else:
        commit_catalog_change(organization)


def lock_parent_organization(org_id: UUID) -> Organization:
    try:
        return begin_catalog_change(org_id)
    except NotFoundError:
        message = "orgId must refer to an organization."
        raise InvalidFieldError("orgId", "unknown_reference", message) from None


def insert_row(row: CatalogRow) -> None:
    db.session.add(row)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError("duplicate_id", "A row with this id exists.") from None


def create_row(table: CatalogTable, editor: Profile, body: CreateInput) -> CatalogRow:
    values = body.model_dump()
    row = table.model()
    if isinstance(row, Organization):
        organization = row
    else:
        organization = row.organization = lock_parent_organization(values["org_id"])
    for apply_rules in table.rules:
        apply_rules(RowEdit(editor, organization, row, values))
    assign_values(row, values)
    insert_row(row)
    record_catalog_changes(editor.id, [row.id], ChangeAction.CREATE)
    commit_rows(organization, table.model)
    return row


def lock_row(table: CatalogTable, row_id: UUID, version: int) -> tuple[Organization, CatalogRow]:
    """The row is read under its organization's lock, so only one edit of a version succeeds."""
    org_id = db.session.scalar(select(table.org_id_column).where(table.model.id == row_id))
    if org_id is None:
        raise NotFoundError(table.model.__name__)
    organization = begin_catalog_change(org_id)
    row = load_row(table, row_id)
    if row.version != version:
        raise ConflictError("version_conflict", f"version is {row.version}, not {version}.")
    return organization, row


def merge_values(table: CatalogTable, row: CatalogRow, changes: dict[str, Any]) -> dict[str, Any]:
    """Return the values of `row` with `changes`, validated as one input."""
    merged_values = {
        field.alias: changes.get(name, getattr(row, name))
        for name, field in table.input_schema.model_fields.items()
    }
    try:
        return table.input_schema.model_validate(merged_values).model_dump()
    except ValidationError as error:
        raise convert_validation_error(error) from error


def assign_values(row: CatalogRow, values: dict[str, Any]) -> list[str]:
    """Set `values` on `row`, and return the names of those that differed."""
    changed_names = [name for name, value in values.items() if getattr(row, name) != value]
    for name in changed_names:
        setattr(row, name, values[name])
    return changed_names


def get_change_action(old_status: PublicationStatus, new_status: PublicationStatus) -> ChangeAction:
    if new_status == old_status:
        return ChangeAction.UPDATE
    if new_status == PublicationStatus.ARCHIVED:
        return ChangeAction.ARCHIVE
    if old_status == PublicationStatus.ARCHIVED:
        return ChangeAction.RESTORE
    return (
        ChangeAction.PUBLISH if new_status == PublicationStatus.PUBLISHED else ChangeAction.UPDATE
    )


def update_row(table: CatalogTable, editor: Profile, row_id: UUID, body: UpdateInput) -> CatalogRow:
    organization, row = lock_row(table, row_id, body.version)
    changes = body.model_dump(exclude_unset=True)
    if changes.get("org_id", organization.id) != organization.id:
        raise InvalidFieldError("orgId", "immutable", "orgId cannot be changed.")

    rename_map = {}
    if isinstance(body, TierUpdateInput):
        rename_map = tiers.build_rename_map(body.tier_renames)
        changes.setdefault("tiers", tiers.rename_tiers(organization.tiers, rename_map))
    values = merge_values(table, row, changes)
    for apply_rules in table.rules:
        apply_rules(RowEdit(editor, organization, row, values, rename_map))

    action = get_change_action(row.status, values["status"])
    changed_names = assign_values(row, values)
    # Two tiers that swap names can leave `tiers` as it was.
    if rename_map and "tiers" not in changed_names:
        changed_names.append("tiers")
    if changed_names:
        row.increment_version()
        record_catalog_changes(editor.id, [row.id], action, changed_names)
        commit_rows(organization, table.model)
    return row
