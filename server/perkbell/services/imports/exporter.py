"""Writes an organization's branches or privileges as a CSV file that the import reads back."""

import csv
from io import StringIO
from uuid import UUID

from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Organization
from perkbell.services.imports import storage
from perkbell.services.imports.fields import ImportContext, ImportField, ImportKind, Values
from perkbell.services.imports.formula_escaping import escape_text
from perkbell.threads import run_in_thread

STATUS_HEADER = "Status (not imported)"


def format_cell(field: ImportField, value: object, context: ImportContext) -> object:
    if value is None:
        return ""
    cell = field.format_cell(value, context)
    return escape_text(cell) if isinstance(cell, str) else cell


def build_csv(kind: ImportKind, rows: list[Values], context: ImportContext) -> bytes:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow([*(field.label for field in kind.fields), STATUS_HEADER])
    for row in sorted(rows, key=lambda row: (kind.get_match_key(row), row["id"])):
        values = kind.get_cell_values(row)
        cells = [format_cell(field, values[field.attribute], context) for field in kind.fields]
        writer.writerow([*cells, row["status"]])
    # Without a byte order mark, Excel reads the file in the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")


def export_rows(kind: ImportKind, org_id: UUID) -> bytes:
    organization = db.session.get(Organization, org_id)
    if organization is None:
        raise NotFoundError("Organization")
    # Rows are read first, so that the context holds every row which they refer to.
    rows = storage.load_rows(kind, org_id)
    context = storage.load_context(organization)
    return run_in_thread(lambda: build_csv(kind, rows, context))
