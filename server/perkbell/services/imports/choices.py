"""Reads cells that hold one of a few keywords, or a list."""

import re
from collections.abc import Iterable, Mapping
from typing import TypeVar

from perkbell.services.imports.errors import InvalidCellError, quote_value
from perkbell.services.imports.fields import fold_keyword

Value = TypeVar("Value")

LINE_SEPARATORS = "\r\n|"
ITEM_SEPARATORS = "\r\n|,;"
BOOLEANS = {True: "yes,y,true,1,ja,oui,wahr,vrai", False: "no,n,false,0,nein,non,falsch,faux"}
ALL_KEYWORDS = {"all", "any", "alltiers", "allprivileges", "everyday", "daily"}


def find_choice(text: str, spellings_by_value: Mapping[Value, str]) -> Value | None:
    keyword = fold_keyword(text)
    for value, spellings in spellings_by_value.items():
        if keyword in map(fold_keyword, spellings.split(",")):
            return value
    return None


def format_choice(value: Value, spellings_by_value: Mapping[Value, str]) -> str:
    return spellings_by_value[value].partition(",")[0]


def parse_choice(text: str, spellings_by_value: Mapping[Value, str]) -> Value:
    """Each value has comma-separated spellings, of which the first is the usual one."""
    value = find_choice(text, spellings_by_value)
    if value is None:
        options = ", ".join(format_choice(item, spellings_by_value) for item in spellings_by_value)
        raise InvalidCellError(f"{quote_value(text)} is not one of: {options}.")
    return value


def parse_list(text: str, separators: str) -> list[str]:
    """Split `text` at `separators`. An item that is wholly in double quotes may contain them."""
    pattern = rf' *"((?:[^"]|"")*+)" *(?=[{separators}]|\Z)|([^{separators}]+)'
    items = (quoted.replace('""', '"') or plain for quoted, plain in re.findall(pattern, text))
    return [item.strip() for item in items if item.strip()]


def format_list(items: Iterable[str], separators: str) -> str:
    return " | ".join(
        '"{}"'.format(item.replace('"', '""')) if re.search(f'^"|[{separators}]', item) else item
        for item in items
    )
