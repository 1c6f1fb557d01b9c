"""Matches a file's columns to importable fields."""

import re
from collections import Counter

from openpyxl.utils import get_column_letter

from perkbell.errors import InvalidFieldError
from perkbell.schemas.imports import ColumnMapping
from perkbell.services.imports.errors import InvalidFileError, quote_value
from perkbell.services.imports.fields import ID_FIELD, ImportField, fold_keyword
from perkbell.services.imports.rows import Row

MAX_HEADER_LENGTH = 100
HEADER_ANNOTATION = re.compile(r"\(.*?\)|\[.*?\]")
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


def fold_header(header: str) -> str:
    """Ignore a unit or hint, as in "Latitude (deg)". Keep "Store #" apart from "Store"."""
    return fold_keyword(
        HEADER_ANNOTATION.sub("", header[:MAX_HEADER_LENGTH]).replace("#", "number")
    )


def list_alias_groups(field: ImportField) -> list[list[str]]:
    """Return the folded aliases of each column that `field` can take."""
    groups = [f"{field.label},{field.name},{field.aliases}", *field.part_aliases]
    return [[fold_keyword(alias) for alias in group.split(",") if alias] for group in groups]


def list_known_headers(fields: list[ImportField]) -> set[str]:
    return {alias for field in fields for group in list_alias_groups(field) for alias in group}


def name_columns(headers: list[str]) -> list[str]:
    """Give every column a unique name. A missing or repeated header gets the column's letter."""
    names = [" ".join(header[:MAX_HEADER_LENGTH].split()) for header in headers]
    name_counts = Counter(names)
    return [
        name
        if name and name_counts[name] == 1
        else f"{name} (column {get_column_letter(number)})".lstrip()
        for number, name in enumerate(names, start=1)
    ]


def has_foreign_ids(column_index: int, sample_rows: list[Row]) -> bool:
    """An "ID" column of store numbers is the organization's own, and identifies nothing here."""
    cells = [row.cells[column_index] for row in sample_rows if column_index < len(row.cells)]
    return any(cells) and not any(UUID_PATTERN.fullmatch(cell) for cell in cells)


def detect_field_columns(field: ImportField, columns: list[str]) -> list[str]:
    """Return the best column of each alias group. Of two with the same header, take neither."""
    field_columns = []
    for aliases in list_alias_groups(field):
        candidates = ([name for name in columns if fold_header(name) == alias] for alias in aliases)
        best_columns = next(filter(None, candidates), [])
        if len(best_columns) == 1 or field.separator:
            field_columns += best_columns
    return field_columns


def detect_mapping(
    fields: list[ImportField], columns: list[str], sample_rows: list[Row]
) -> ColumnMapping:
    mapping = {field.name: detect_field_columns(field, columns) for field in fields}
    mapping[ID_FIELD.name] = [
        column
        for column in mapping[ID_FIELD.name]
        if not has_foreign_ids(columns.index(column), sample_rows)
    ]
    return {name: field_columns for name, field_columns in mapping.items() if field_columns}


def validate_mapping(
    fields: list[ImportField], columns: list[str], mapping: ColumnMapping
) -> ColumnMapping:
    """Return the editor's `mapping` without the fields that have no column."""
    fields_by_name = {field.name: field for field in fields}
    for name, field_columns in mapping.items():
        if name not in fields_by_name:
            message = f"{quote_value(name)} is not an importable field."
            raise InvalidFieldError("columnMapping", "unknown_field", message, name=name)
        if len(field_columns) > 1 and not fields_by_name[name].separator:
            message = f"Choose one column for {fields_by_name[name].label}."
            raise InvalidFieldError("columnMapping", "too_many_columns", message, name=name)
        for column in field_columns:
            if column not in columns:
                message = f"The file has no column {quote_value(column)}."
                raise InvalidFieldError("columnMapping", "unknown_column", message, column=column)
    return {name: list(dict.fromkeys(names)) for name, names in mapping.items() if names}


def list_missing_labels(fields: list[ImportField], mapping: ColumnMapping) -> list[str]:
    return [field.label for field in fields if field.required and field.name not in mapping]


def validate_required_columns(fields: list[ImportField], mapping: ColumnMapping) -> None:
    labels = ", ".join(list_missing_labels(fields, mapping))
    if labels:
        raise InvalidFileError(
            "missing_columns",
            f"No column was found for: {labels}. Choose the columns, or add them to the file.",
            labels=labels,
        )
