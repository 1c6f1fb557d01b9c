"""Validated field types that several bodies share."""

from datetime import date, datetime, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints
from pydantic_core import PydanticCustomError

from perkbell.clock import get_now

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_AMOUNT = 2_000_000_000
MAX_UTC_OFFSET = timedelta(hours=14)

list_time_zones = cache(available_timezones)


def validate_year(value: date | datetime) -> date | datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "The year must be between {min_year} and {max_year}.",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return value


def validate_past_date(value: date) -> date:
    """Accept any date that has begun in some time zone."""
    if value > (get_now() + MAX_UTC_OFFSET).date():
        raise PydanticCustomError("date_in_future", "The date must not be in the future.")
    return value


def validate_time_zone(value: str) -> str:
    if value not in list_time_zones():
        raise PydanticCustomError("unknown_time_zone", "The value is not an IANA time zone.")
    return value


def convert_empty_to_none(value: str | None) -> str | None:
    return value or None


CalendarDate = Annotated[date, AfterValidator(validate_year)]
PastDate = Annotated[CalendarDate, AfterValidator(validate_past_date)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Amount = Annotated[int, Field(gt=0, le=MAX_AMOUNT)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TierName = Annotated[str, StringConstraints(min_length=1, max_length=40)]
SearchText = Annotated[str, StringConstraints(max_length=100)]
EmptyAsNone = AfterValidator(convert_empty_to_none)
