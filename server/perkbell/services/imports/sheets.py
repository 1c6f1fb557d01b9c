"""Reads a CSV or XLSX file as sheets of numbered rows."""

import csv
import re
import warnings
import zlib
from collections.abc import Callable, Iterator
from datetime import datetime
from functools import partial
from io import BytesIO
from itertools import islice
from math import inf
from typing import Any, NamedTuple
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from perkbell.schemas.imports import BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, MAX_UNPACKED_MEGABYTES
from perkbell.services.imports.errors import InvalidFileError

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t|"
DELIMITER_DECLARATION = re.compile(r'\A"?sep=."?[\r\n]+', re.IGNORECASE)
SAMPLE_ROW_COUNT = 50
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
csv.field_size_limit(MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE)


class NumericText(str):
    """The text of a numeric XLSX cell, in which a point is always the decimal separator."""

    __slots__ = ()


class Row(NamedTuple):
    number: int
    cells: list[str]


class Sheet(NamedTuple):
    name: str | None
    """None for a CSV file."""
    rows: Iterator[Row]
    """The rows that are not empty, with stripped cells."""


def build_unreadable_file_error() -> InvalidFileError:
    return InvalidFileError("not_a_table", "This file is not a table. Choose a CSV or XLSX file.")


def decode_text(content: bytes) -> str:
    # Scoring the text for plausibility refuses or misreads short tables of names, so the arguments
    # turn it off: what decodes as Unicode is Unicode.
    match = from_bytes(
        content,
        cp_isolation=["utf_8", "utf_16", "cp1252"],
        threshold=inf,
        steps=1,
        chunk_size=1,
        preemptive_behaviour=False,
    ).best()
    if match is None or "\0" in str(match):
        raise build_unreadable_file_error()
    return str(match)


def split_lines(text: str) -> Iterator[str]:
    """Unlike StringIO, this makes no copy of `text` at four bytes a character."""
    return (match[0] for match in re.finditer(r"[^\r\n]*(?:\r\n|\r|\n)|[^\r\n]+", text))


def score_delimiter(
    text: str, count_known_headers: Callable[[list[str]], int], delimiter: str
) -> tuple[int, int]:
    """Rank by recognized headers, then by the number of rows that `delimiter` splits."""
    rows = list(islice(csv.reader(split_lines(text), delimiter=delimiter), SAMPLE_ROW_COUNT))
    split_rows = [row for row in rows if len(row) > 1]
    return max(map(count_known_headers, split_rows), default=0), len(split_rows)


def read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without `strict`, an unclosed quote would silently absorb every row after it.
    reader = csv.reader(split_lines(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, values in enumerate(reader, start=1):
            cells = [value.strip() for value in values]
            if any(cells):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise InvalidFileError(
            "unbalanced_quote",
            f"A quotation mark in row {row_number + 1} is out of place or never closed. "
            "Correct it, or save the file as XLSX.",
            row_number=row_number + 1,
        ) from error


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
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_file_error() from error
    return [
        Sheet(worksheet.title, read_worksheet_rows(worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def read_sheets(content: bytes, count_known_headers: Callable[[list[str]], int]) -> list[Sheet]:
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_sheets(content)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise InvalidFileError(
            "unsupported_workbook",
            "This is an old XLS file or has a password. Save it as XLSX or CSV, without one.",
        )
    # Excel hides a `sep=;` line, so it has no row number.
    text = DELIMITER_DECLARATION.sub("", decode_text(content))
    delimiter = max(DELIMITERS, key=partial(score_delimiter, text, count_known_headers))
    return [Sheet(None, read_csv_rows(text, delimiter))]
