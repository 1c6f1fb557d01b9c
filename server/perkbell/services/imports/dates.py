"""Reads calendar dates. The order of day and month is never guessed."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime

from dateutil import parser

from perkbell.errors import InvalidFieldError
from perkbell.schemas.imports import DateOrder
from perkbell.services.imports.errors import InvalidCellError, quote_value

MONTH_COUNT = 12
MAX_DATE_LENGTH = 60
TIME_SUFFIX = r"\.?(?:,?[\sT]+\d{1,2}:\d\d.*)?"
SEPARATOR = r"\s?[-/.\s]\s?"
YEAR_FIRST_DATE = re.compile(rf"(\d{{4}}){SEPARATOR}(\d\d?){SEPARATOR}(\d\d?){TIME_SUFFIX}")
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)(?:T\d.*)?")
YEAR_LAST_DATE = re.compile(rf"(\d\d?){SEPARATOR}(\d\d?){SEPARATOR}(\d{{4}}|\d\d){TIME_SUFFIX}")
SERIAL_NUMBER = re.compile(r"\d{5}([.,]\d{1,15})?")
MONTH_NAME = re.compile("jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE)
# dateutil fills a missing part from its default, so two defaults reveal an incomplete date.
DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def detect_date_order(cells: Iterable[tuple[int, str]]) -> DateOrder | None:
    """Return the order that the file's dates prove. `cells` are (row number, text) pairs."""
    proven_orders = set()
    ambiguous_cells = []
    for row_number, text in cells:
        if match := YEAR_LAST_DATE.fullmatch(text):
            first, second = int(match[1]), int(match[2])
            if second <= MONTH_COUNT < first:
                proven_orders.add(DateOrder.DAY_FIRST)
            elif first <= MONTH_COUNT < second:
                proven_orders.add(DateOrder.MONTH_FIRST)
            elif first != second and first <= MONTH_COUNT:
                ambiguous_cells.append((row_number, text))
    if len(proven_orders) == 1:
        return proven_orders.pop()
    if ambiguous_cells:
        row_number, example = ambiguous_cells[0]
        raise InvalidFieldError(
            "dateOrder",
            "ambiguous_date_order",
            f"Does the day or the month come first in {quote_value(example)} (row {row_number})?",
            example=example[:MAX_DATE_LENGTH],
            row_number=row_number,
        )
    return None


def parse_numeric_date(match: re.Match[str], date_order: DateOrder | None) -> date:
    """`date_order` is None only if no date of the file can be read in two ways."""
    first, second, year = map(int, match.groups())
    is_day_first = date_order == DateOrder.DAY_FIRST if date_order else first > MONTH_COUNT
    day, month = (first, second) if is_day_first else (second, first)
    return date(year if len(match[3]) == 4 else 2000 + year, month, day)


def parse_written_date(text: str) -> date:
    if len(text) > MAX_DATE_LENGTH or not MONTH_NAME.search(text):
        raise ValueError("text has no month name.")
    dates = {parser.parse(text, default=default, ignoretz=True).date() for default in DEFAULT_DATES}
    if len(dates) > 1:
        raise ValueError("text lacks a day or a year.")
    return dates.pop()


def parse_date(text: str, date_order: DateOrder | None) -> date:
    """A time of day and a time zone are ignored: the date is the one that is written."""
    if SERIAL_NUMBER.fullmatch(text):
        # Its origin is 1900 or 1904, depending on the program that wrote it.
        raise InvalidCellError(f"{text} is a number, not a date. Format the column as dates.")
    try:
        if match := YEAR_FIRST_DATE.fullmatch(text) or COMPACT_DATE.fullmatch(text):
            return date(*map(int, match.groups()))
        if match := YEAR_LAST_DATE.fullmatch(text):
            return parse_numeric_date(match, date_order)
        return parse_written_date(text)
    except (ValueError, OverflowError):
        raise InvalidCellError(
            f"{quote_value(text)} is not a date. Write it like 2027-03-31 or 31 March 2027."
        ) from None
