"""Spreadsheet import and export."""

from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, Json

from perkbell.schemas.base import InputModel, OutputModel

MAX_FILE_MEGABYTES = 20
MAX_UNPACKED_MEGABYTES = 200
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
BYTES_PER_MEGABYTE = 1024 * 1024

ColumnMapping = dict[str, list[str]]


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class ImportFileInput(InputModel):
    file: UploadFile = Field(
        description=f"CSV or XLSX, up to {MAX_FILE_MEGABYTES} MB and {MAX_ROW_COUNT} rows."
    )


class ImportInput(ImportFileInput):
    org_id: UUID
    dry_run: bool = Field(description="True reports the result and saves nothing.")
    column_mapping: Json[ColumnMapping] | None = Field(
        default=None,
        description="JSON `{fieldName: [column, ...]}`. Replaces the whole detected mapping.",
    )
    date_order: DateOrder | None = None


class ImportFieldOutput(OutputModel):
    name: str
    label: str
    required: bool
    allows_multiple_columns: bool


class ImportColumnsOutput(OutputModel):
    columns: list[str]
    fields: list[ImportFieldOutput]
    column_mapping: ColumnMapping
    row_count: int


class RowErrorOutput(OutputModel):
    row_number: int
    column: Annotated[str | None, Field(description="Null if the error concerns the whole row.")]
    message: Annotated[str, Field(description="Written for the editor; shown as it is.")]


class ImportOutput(ImportColumnsOutput):
    """`rowCount` is the sum of the four other counts. A skipped row has one or more `errors`."""

    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    errors: list[RowErrorOutput]


class ExportQuery(InputModel):
    org_id: UUID
