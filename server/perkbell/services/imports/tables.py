"""Finds the table in a file: its sheet, its header row and its data rows."""

from collections.abc import Callable, Iterator
from itertools import chain, islice
from typing import NamedTuple

from perkbell.schemas.imports import MAX_COLUMN_COUNT, MAX_ROW_COUNT, ColumnMapping
from perkbell.services.imports.columns import (
    detect_mapping,
    fold_header,
    list_known_headers,
    list_missing_labels,
    name_columns,
    validate_mapping,
)
from perkbell.services.imports.errors import InvalidFileError, build_unreadable_file_error
from perkbell.services.imports.fields import ImportField
from perkbell.services.imports.rows import Row, Sheet
from perkbell.services.imports.sheets import SAMPLE_ROW_COUNT, read_sheets

MIN_KNOWN_HEADER_COUNT = 2


class Record(NamedTuple):
    row_number: int
    cells: dict[str, str]
    """The text of each mapped field, by attribute."""
    has_extra_cells: bool


class Table(NamedTuple):
    columns: list[str]
    mapping: ColumnMapping
    records: list[Record]


class SheetTable(NamedTuple):
    sheet_name: str | None
    columns: list[str]
    detected_mapping: ColumnMapping
    rows: Iterator[Row]
    min_row_width: int


def count_filled_cells(row: Row) -> int:
    return sum(map(bool, row.cells))


def find_header_row(rows: list[Row], count_known_headers: Callable[[list[str]], int]) -> Row:
    """Return the row with the most known headers, else the first that is wider than a title."""
    best_row = max(rows, key=lambda row: count_known_headers(row.cells))
    if count_known_headers(best_row.cells) >= MIN_KNOWN_HEADER_COUNT:
        return best_row
    max_width = max(map(count_filled_cells, rows))
    return next(row for row in rows if count_filled_cells(row) > max_width / 2)


def find_sheet_table(
    sheet: Sheet, fields: list[ImportField], count_known_headers: Callable[[list[str]], int]
) -> SheetTable | None:
    sample_rows = list(islice(sheet.rows, SAMPLE_ROW_COUNT))
    if not any(count_filled_cells(row) > 1 for row in sample_rows):
        return None
    header_row = find_header_row(sample_rows, count_known_headers)
    data_rows = [row for row in sample_rows if row.number > header_row.number]
    # In a CSV file, a cell past the header is a sign of an unquoted delimiter, not a column.
    measured_rows = [header_row, *data_rows] if sheet.name else [header_row]
    width = max(len(row.cells) for row in measured_rows)
    if width > MAX_COLUMN_COUNT:
        message = f"The file has more than {MAX_COLUMN_COUNT} columns. Delete the unused ones."
        raise InvalidFileError("too_many_columns", message, max_column_count=MAX_COLUMN_COUNT)
    columns = name_columns(header_row.cells + [""] * (width - len(header_row.cells)))
    rows = (row for row in chain(data_rows, sheet.rows) if row.cells != header_row.cells)
    mapping = detect_mapping(fields, columns, data_rows)
    min_row_width = min((len(row.cells) for row in data_rows), default=0)
    return SheetTable(sheet.name, columns, mapping, rows, min_row_width)


def find_table(content: bytes, fields: list[ImportField]) -> SheetTable:
    known_headers = list_known_headers(fields)

    def count_known_headers(cells: list[str]) -> int:
        return len(known_headers.intersection(map(fold_header, cells[:MAX_COLUMN_COUNT])))

    tables = [
        table
        for sheet in read_sheets(content, count_known_headers)
        if (table := find_sheet_table(sheet, fields, count_known_headers))
    ]
    if not tables:
        raise build_unreadable_file_error()
    complete_tables = [
        table for table in tables if not list_missing_labels(fields, table.detected_mapping)
    ]
    if len(complete_tables) > 1:
        names = ", ".join(str(table.sheet_name) for table in complete_tables)
        message = f"More than one sheet could be imported: {names}. Save each as its own file."
        raise InvalidFileError("multiple_sheets", message, sheet_names=names)
    return max(complete_tables or tables, key=lambda table: len(table.detected_mapping))


def has_extra_cells(table: SheetTable, row: Row) -> bool:
    """Detect cells that an unquoted delimiter shifted. A delimiter may end every row, though."""
    extra_cells = row.cells[len(table.columns) :]
    if table.sheet_name or not extra_cells:
        return False
    return any(extra_cells) or len(row.cells) > table.min_row_width


def join_cells(row: Row, column_indexes: list[int], separator: str | None) -> str:
    parts = [row.cells[index] for index in column_indexes if index < len(row.cells)]
    return parts[0] if len(parts) == 1 else (separator or "").join(filter(None, parts))


def read_table(content: bytes, fields: list[ImportField], mapping: ColumnMapping | None) -> Table:
    """Read the mapped columns of the file's table. Without a `mapping`, detect one."""
    table = find_table(content, fields)
    if mapping is None:
        mapping = table.detected_mapping
    mapping = validate_mapping(fields, table.columns, mapping)
    field_indexes = [
        (field, [table.columns.index(column) for column in mapping[field.name]])
        for field in fields
        if field.name in mapping
    ]
    records = [
        Record(
            row.number,
            {
                field.attribute: join_cells(row, indexes, field.separator)
                for field, indexes in field_indexes
            },
            has_extra_cells(table, row),
        )
        for row in islice(table.rows, MAX_ROW_COUNT + 1)
    ]
    if len(records) > MAX_ROW_COUNT:
        message = f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        raise InvalidFileError("too_many_rows", message, max_row_count=MAX_ROW_COUNT)
    return Table(table.columns, mapping, records)
