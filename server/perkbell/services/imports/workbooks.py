"""Reads the sheets of an XLSX file."""

import re
import warnings
import zlib
from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime
from io import BytesIO
from typing import Any, NamedTuple
from zipfile import BadZipFile, ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from perkbell.schemas.imports import BYTES_PER_MEGABYTE, MAX_COLUMN_COUNT, MAX_UNPACKED_MEGABYTES
from perkbell.services.imports.errors import InvalidFileError, build_unreadable_file_error
from perkbell.services.imports.rows import NumericText, Row, Sheet

MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"')
CHUNK_OVERLAP_BYTES = 64
MAX_WORKSHEET_ROW_NUMBER = 1_048_576
# openpyxl has no error class of its own for a damaged workbook. XML errors are SyntaxErrors.
WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    OverflowError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)

# These report styles and extensions that would be lost on saving, which an import never does.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


class Merge(NamedTuple):
    column_index: int
    last_row_number: int


def format_worksheet_number(value: float, number_format: str) -> str:
    """Keep what the format adds to the meaning: a percent sign, or a postal code's zeros."""
    if "%" in number_format:
        return f"{value * 100:g}%"
    text = str(value).removesuffix(".0")
    return NumericText(text.zfill(len(number_format)) if set(number_format) == {"0"} else text)


def format_worksheet_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        # XLSX spells a carriage return this way.
        return value.replace("_x000D_", "").strip()
    if isinstance(value, datetime):
        return value.date().isoformat()
    if type(value) in (int, float):
        return format_worksheet_number(value, cell.number_format)
    return str(value)


def read_worksheet_rows(worksheet: Any) -> Iterator[Row]:
    # Some programs write wrong dimensions, at which openpyxl would stop reading.
    worksheet.reset_dimensions()
    try:
        for row_number, row in enumerate(worksheet.iter_rows(max_row=MAX_WORKSHEET_ROW_NUMBER), 1):
            cells = [format_worksheet_cell(cell) for cell in row]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                yield Row(row_number, cells)
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_file_error() from error


def list_vertical_merges(archive: ZipFile, path: str) -> dict[int, set[Merge]]:
    """Return merges by first row number. In read-only mode, openpyxl does not report them."""
    merges = defaultdict(set)
    with archive.open(path) as file:
        text = b""
        while chunk := file.read(BYTES_PER_MEGABYTE):
            # The overlap completes an element that spans two chunks.
            text = text[-CHUNK_OVERLAP_BYTES:] + chunk
            for column, first_row, last_row in MERGED_RANGE.findall(text):
                column_index = column_index_from_string(column.decode()) - 1
                if first_row != last_row:
                    merges[int(first_row)].add(Merge(column_index, int(last_row)))
    return merges


def fill_merged_cells(rows: Iterator[Row], merges: dict[int, set[Merge]]) -> Iterator[Row]:
    """Give a merged cell's text, which only its first row stores, to every row that it spans."""
    texts_by_merge: dict[Merge, str] = {}
    for row in rows:
        for merge in merges.get(row.number, ()):
            if merge.column_index < min(len(row.cells), MAX_COLUMN_COUNT):
                texts_by_merge[merge] = row.cells[merge.column_index]
        for merge, text in list(texts_by_merge.items()):
            if row.number > merge.last_row_number:
                del texts_by_merge[merge]
            else:
                row.cells.extend([""] * (merge.column_index + 1 - len(row.cells)))
                row.cells[merge.column_index] = text
        yield row


def read_workbook_sheets(content: bytes) -> list[Sheet]:
    try:
        unpacked_size = sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist())
        if unpacked_size > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE:
            raise InvalidFileError(
                "unpacked_too_large",
                f"The workbook holds more than {MAX_UNPACKED_MEGABYTES} MB when unpacked. "
                "Split it, or save the sheet as CSV.",
                max_megabytes=MAX_UNPACKED_MEGABYTES,
            )
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        return [
            Sheet(
                worksheet.title,
                fill_merged_cells(
                    read_worksheet_rows(worksheet),
                    list_vertical_merges(reader.archive, paths_by_title[worksheet.title]),
                ),
            )
            for worksheet in reader.wb.worksheets
            if worksheet.sheet_state == "visible"
        ]
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_file_error() from error
