"""Imports an uploaded file in one transaction."""

from dataclasses import replace
from uuid import UUID

from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from perkbell.models import Organization, Profile
from perkbell.models.editorial import ChangeAction
from perkbell.schemas.imports import (
    BYTES_PER_MEGABYTE,
    MAX_FILE_MEGABYTES,
    ColumnMapping,
    ImportColumnsOutput,
    ImportFieldOutput,
    ImportInput,
    ImportOutput,
)
from perkbell.services.catalog_audit import record_catalog_changes
from perkbell.services.catalog_editing import commit_rows, lock_parent_organization
from perkbell.services.imports import storage
from perkbell.services.imports.columns import validate_required_columns
from perkbell.services.imports.dates import detect_date_order
from perkbell.services.imports.errors import InvalidFileError
from perkbell.services.imports.fields import ImportKind
from perkbell.services.imports.planning import ImportPlan, ImportPlanner
from perkbell.services.imports.tables import Table, read_table
from perkbell.threads import run_in_thread


def read_upload(kind: ImportKind, file: FileStorage, mapping: ColumnMapping | None) -> Table:
    content = file.read()
    if len(content) > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise RequestEntityTooLarge
    return run_in_thread(lambda: read_table(content, kind.fields, mapping))


def describe_table(kind: ImportKind, table: Table) -> ImportColumnsOutput:
    fields = [
        ImportFieldOutput(
            name=field.name,
            label=field.label,
            required=field.required,
            allows_multiple_columns=field.separator is not None,
        )
        for field in kind.fields
    ]
    return ImportColumnsOutput(
        columns=table.columns,
        fields=fields,
        column_mapping=table.mapping,
        row_count=len(table.records),
    )


def detect_columns(kind: ImportKind, file: FileStorage) -> ImportColumnsOutput:
    return describe_table(kind, read_upload(kind, file, mapping=None))


def list_date_cells(kind: ImportKind, table: Table) -> list[tuple[int, str]]:
    attributes = [field.attribute for field in kind.fields if field.is_date]
    return [
        (record.row_number, record.cells[attribute])
        for record in table.records
        for attribute in attributes
        if attribute in record.cells
    ]


def save_plan(
    kind: ImportKind, editor_id: UUID, organization: Organization, plan: ImportPlan
) -> None:
    if plan.created_rows:
        storage.insert_rows(kind, organization.id, plan.created_rows)
        created_ids = [row["id"] for row in plan.created_rows]
        record_catalog_changes(editor_id, created_ids, ChangeAction.IMPORT)
    if plan.updated_rows:
        storage.update_rows(kind, plan.updated_rows)
    for attributes, row_ids in plan.updated_ids_by_attributes.items():
        record_catalog_changes(editor_id, row_ids, ChangeAction.IMPORT, attributes)
    commit_rows(organization, kind.model)


def plan_import(
    kind: ImportKind, body: ImportInput
) -> tuple[ImportColumnsOutput, Organization, ImportPlan]:
    """Lock the organization once the file is read. Returning frees the file and the stored rows."""
    table = read_upload(kind, body.file, body.column_mapping)
    validate_required_columns(kind.fields, table.mapping)
    if not table.records:
        raise InvalidFileError("no_rows", "The file has no rows below its header.")
    date_order = body.date_order or detect_date_order(list_date_cells(kind, table))
    description = describe_table(kind, table)

    organization = lock_parent_organization(body.org_id)
    context = replace(storage.load_context(organization), date_order=date_order)
    stored_rows = storage.load_rows(kind, organization.id)
    plan = run_in_thread(lambda: ImportPlanner(kind, table, context, stored_rows).build_plan())
    return description, organization, plan


def import_file(kind: ImportKind, editor: Profile, body: ImportInput) -> ImportOutput:
    description, organization, plan = plan_import(kind, body)
    if not body.dry_run and (plan.created_rows or plan.updated_rows):
        save_plan(kind, editor.id, organization, plan)
    return ImportOutput(
        **dict(description),
        created_count=len(plan.created_rows),
        updated_count=len(plan.updated_rows),
        unchanged_count=plan.unchanged_count,
        skipped_count=len({error.row_number for error in plan.errors}),
        errors=plan.errors,
    )
