"""Keeps a spreadsheet from evaluating or converting exported text. The import reverses it."""

import re

from openpyxl.cell.cell import ERROR_CODES

FORMULA_PREFIX = r"[-=+@\uff1d\uff0b\uff0d\uff20]"
FORMULA_ERROR = "|".join(map(re.escape, ERROR_CODES))
CONVERTED_DIGITS = r"0\d+|\d{12,}|\d+[eE]\d+|\d+(?:[-/]\d+)+"
# A spreadsheet that splits on semicolons or tabs ignores the quotes around a comma-separated cell,
# so for it a cell also starts after each of these characters.
CELL_START = r"(?:\A|(?<=[;\t\r\n]))"
# Apostrophes that the text already has are matched too, which makes the escape reversible.
ESCAPE_POSITION = re.compile(
    rf"""{CELL_START}(?='*[ "]*{FORMULA_PREFIX})|\A(?='*(?:{CONVERTED_DIGITS}|{FORMULA_ERROR})\Z)"""
)
ESCAPE_CHARACTER = re.compile(rf"(?:{ESCAPE_POSITION.pattern})'")


def escape_text(text: str) -> str:
    return ESCAPE_POSITION.sub("'", text)


def unescape_text(text: str) -> str:
    """Without an apostrophe, `text` is returned as it is, and so stays a `NumericText`."""
    return ESCAPE_CHARACTER.sub("", text) if "'" in text else text
