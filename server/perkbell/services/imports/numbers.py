"""Reads coordinates, counts and amounts of money, with a decimal point or a decimal comma."""

import re
from decimal import Decimal
from typing import NamedTuple

from babel.numbers import get_currency_precision

from perkbell.services.imports.errors import InvalidCellError, quote_value
from perkbell.services.imports.rows import NumericText

MAX_NUMBER_LENGTH = 60
NUMBER = r"[-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][-+]?\d{1,3})?"
PLAIN_NUMBER = re.compile(NUMBER)
GROUPED_NUMBER = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?P<separator>[.,' ])\d{3}(?:(?P=separator)\d{3})*)"
    r"(?:(?!(?P=separator))[.,](?P<fraction>\d+))?"
)
AMBIGUOUS_NUMBER = re.compile(r"([1-9]\d{0,2})[.,](\d{3})")
COORDINATE = re.compile(rf"(?P<prefix>[NSEW]?) ?(?P<number>{NUMBER}) ?°? ?(?P<suffix>[NSEW]?)")
MONEY = re.compile(r"(?P<prefix>[^\d\s.,+-]*) ?(?P<number>.*\d) ?(?P<suffix>[^\d\s.,+-]*)")
CURRENCIES_BY_SYMBOL = {"€": "EUR", "£": "GBP", "₹": "INR", "₺": "TRY", "US$": "USD"}
SHARED_CURRENCY_SYMBOLS = {"", "$", "¥", "KR"}
TYPOGRAPHIC_CHARACTERS = str.maketrans("\u2212\u2013\u2019\u00a0\u202f\u2009", "--'   ")


class Money(NamedTuple):
    amount: Decimal
    """In major units."""
    currency: str | None


def build_number_error(text: str) -> InvalidCellError:
    return InvalidCellError(f"{quote_value(text)} is not a number.")


def normalize_number(text: str) -> str:
    if len(text) > MAX_NUMBER_LENGTH:
        raise build_number_error(text)
    return text if text.isascii() else text.translate(TYPOGRAPHIC_CHARACTERS)


def parse_decimal(text: str) -> Decimal:
    number = normalize_number(text)
    if not isinstance(text, NumericText):
        if match := AMBIGUOUS_NUMBER.fullmatch(number):
            raise InvalidCellError(
                f"The separator in {number} could mark thousands or decimals. "
                f"Write {match[1]}{match[2]} for thousands, or {number}0 for decimals."
            )
        if match := GROUPED_NUMBER.fullmatch(number):
            number = f"{match['integer'].replace(match['separator'], '')}.{match['fraction'] or ''}"
    if not PLAIN_NUMBER.fullmatch(number):
        raise build_number_error(text)
    return Decimal(number.replace(",", "."))


def parse_integer(text: str) -> int:
    number = parse_decimal(text)
    if number != number.to_integral_value():
        raise InvalidCellError(f"{text} is not a whole number.")
    return int(number)


def split_position(text: str) -> list[str]:
    """Split "48.1, 11.5" or "48,1; 11,5" in two. "48,137" is one number."""
    return re.split(r" ?[;,] ?" if text.count(".") == 2 else r" ?; ?|, ", text)


def parse_coordinate(text: str, hemispheres: str, position_index: int) -> float:
    """`hemispheres` is the positive then the negative letter. The cell may hold "lat, lon".

    No coordinate reaches 1,000, so a separator always marks decimals.
    """
    number = normalize_number(text)
    if PLAIN_NUMBER.fullmatch(number):
        return float(number.replace(",", "."))
    parts = split_position(number.upper())
    match = COORDINATE.fullmatch(parts[position_index] if len(parts) == 2 else number.upper())
    if not match:
        raise InvalidCellError(f"{quote_value(text)} is not in decimal degrees, such as 48.137.")
    degrees = float(match["number"].replace(",", "."))
    hemisphere = match["prefix"] + match["suffix"]
    if hemisphere not in ("", *hemispheres):
        raise InvalidCellError(
            f"{quote_value(text)} is not marked {' or '.join(hemispheres)}. "
            "Are latitude and longitude swapped?"
        )
    return -abs(degrees) if hemisphere == hemispheres[1] else degrees


def parse_currency(text: str) -> str:
    return CURRENCIES_BY_SYMBOL.get(text.upper(), text.upper())


def parse_money(text: str) -> Money:
    if isinstance(text, NumericText):
        return Money(parse_decimal(text), None)
    match = MONEY.fullmatch(normalize_number(text))
    symbol = parse_currency(match["prefix"] + match["suffix"]) if match else ""
    if not match or not (symbol in SHARED_CURRENCY_SYMBOLS or re.fullmatch("[A-Z]{3}", symbol)):
        raise InvalidCellError(f"{quote_value(text)} is not an amount of money, such as 12.50.")
    currency = None if symbol in SHARED_CURRENCY_SYMBOLS else symbol
    return Money(parse_decimal(match["number"]), currency)


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    minor_units = amount.scaleb(get_currency_precision(currency))
    # A formula's result carries binary rounding noise, as in 0.30000000000000004.
    if abs(minor_units - round(minor_units)) > Decimal("1e-6"):
        raise InvalidCellError(f"{amount} has more decimals than {currency} has.", "value_amount")
    return round(minor_units)


def convert_to_major_units(minor_units: int, currency: str) -> Decimal:
    amount = Decimal(minor_units).scaleb(-get_currency_precision(currency))
    return Decimal(f"{amount}0") if AMBIGUOUS_NUMBER.fullmatch(str(amount)) else amount
