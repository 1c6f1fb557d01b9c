"""Keeps a spreadsheet from evaluating or converting exported text. The import reverses it."""

import re

from openpyxl.cell.cell import ERROR_CODES

# Apostrophes that the text already starts with are matched too, which makes the escape reversible.
INTERPRETED_TEXT = re.compile(
    r"""'*(?:
        [-=+@\t\r\uff1d\uff0b\uff0d\uff20]                  # a formula
        | (?:0\d+|\d{12,}|\d+[eE]\d+|\d+(?:[-/]\d+)+)\Z     # digits that become another value
        | (?:"""
    + "|".join(map(re.escape, ERROR_CODES))
    + r")\Z)",
    re.VERBOSE,
)


def escape_text(text: str) -> str:
    return f"'{text}" if INTERPRETED_TEXT.match(text) else text


def unescape_text(text: str) -> str:
    return text[1:] if text.startswith("'") and INTERPRETED_TEXT.match(text) else text
