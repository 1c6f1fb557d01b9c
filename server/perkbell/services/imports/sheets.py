"""Reads a CSV or XLSX file as sheets of numbered rows."""

import csv
import re
from collections.abc import Callable, Iterator
from functools import partial
from itertools import islice

from perkbell.schemas.imports import BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES
from perkbell.services.imports.decoding import decode_text
from perkbell.services.imports.errors import InvalidFileError
from perkbell.services.imports.rows import Row, Sheet
from perkbell.services.imports.workbooks import read_workbook_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t|"
DELIMITER_DECLARATION = re.compile(r'\A"?sep=."?[\r\n]+', re.IGNORECASE)
SAMPLE_ROW_COUNT = 50

csv.field_size_limit(MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE)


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
