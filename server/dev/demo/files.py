"""Reads the files in `data/`.

A date in them is a table of `relativedelta` arguments that is added to today: `{ days = 4 }` is
in four days, and `{ months = -1, day = 1 }` is the first of last month.
"""

import csv
import tomllib
from datetime import UTC, date, datetime, time
from pathlib import Path
from typing import Any

from dateutil.relativedelta import relativedelta

DATA_DIRECTORY = Path(__file__).parent / "data"
RELATIVE_DATE_KEYS = {"years", "months", "days", "month", "day", "weekday"}


def resolve_dates(value: Any, today: date) -> Any:
    if isinstance(value, list):
        return [resolve_dates(item, today) for item in value]
    if not isinstance(value, dict):
        return value
    if value and value.keys() <= RELATIVE_DATE_KEYS:
        return today + relativedelta(**value)
    return {key: resolve_dates(item, today) for key, item in value.items()}


def read_toml(path: Path, today: date) -> dict[str, Any]:
    return resolve_dates(tomllib.loads(path.read_text(encoding="utf-8")), today)


def read_csv(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def convert_to_timestamp(day: date) -> datetime:
    return datetime.combine(day, time(), UTC)
