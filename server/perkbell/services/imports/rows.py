"""A file's content, whichever its format."""

from collections.abc import Iterator
from typing import NamedTuple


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
