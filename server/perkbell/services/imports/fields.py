"""What the importer knows about a kind of row and each of its columns."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from anyascii import anyascii
from pydantic.alias_generators import to_camel

from perkbell.models import Branch, Organization, Privilege
from perkbell.schemas.base import InputModel
from perkbell.schemas.imports import DateOrder
from perkbell.services.imports.errors import InvalidCellError, quote_value

Values = dict[str, Any]
"""A row's values by model attribute."""

# anyascii would otherwise import its data package inside `run_in_thread`.
anyascii("é")


@lru_cache(maxsize=1024)
def fold_keyword(text: str) -> str:
    """Keep only lower-case letters and digits, so that "Valid_From" equals "valid from"."""
    return re.sub(r"[^a-z0-9]", "", anyascii(text).lower())


def fold_name(text: str) -> str:
    """Ignore case, spacing and Unicode composition, which do not make a name another name."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())


class ReferenceIndex:
    """The campaigns or privileges of one organization, which a cell names by title or ID."""

    def __init__(self, noun: str, titles_by_id: dict[UUID, str]) -> None:
        self.noun = noun
        self.titles_by_id = titles_by_id
        self.ids_by_name = {str(row_id): [row_id] for row_id in titles_by_id}
        for row_id, title in titles_by_id.items():
            self.ids_by_name.setdefault(fold_name(title), []).append(row_id)

    def find_id(self, name: str) -> UUID:
        row_ids = self.ids_by_name.get(fold_name(name), [])
        if not row_ids:
            raise InvalidCellError(f"This organization has no {self.noun} {quote_value(name)}.")
        if len(row_ids) > 1:
            raise InvalidCellError(
                f"More than one {self.noun} is called {quote_value(name)}. Use its ID instead."
            )
        return row_ids[0]

    def get_name(self, row_id: UUID) -> str:
        """Return the title if it is unique, else the ID."""
        title = self.titles_by_id[row_id]
        return title if len(self.ids_by_name[fold_name(title)]) == 1 else str(row_id)


@dataclass(frozen=True)
class ImportContext:
    organization: Organization
    campaigns: ReferenceIndex
    privileges: ReferenceIndex
    date_order: DateOrder | None = None


@dataclass(frozen=True)
class ImportField:
    attribute: str
    label: str
    parse_cell: Callable[[str, ImportContext], Any] = lambda text, _context: text
    format_cell: Callable[[Any, ImportContext], object] = lambda value, _context: value
    """Returns text, or a number or date that needs no escaping. Never called with None."""
    aliases: str = ""
    """Comma-separated headers that are accepted besides the label and the name, best first."""
    part_aliases: tuple[str, ...] = ()
    """The aliases of each further column that is appended to the first, in order."""
    separator: str | None = None
    """Joins the cells of several columns. None if the field takes one column."""
    required: bool = False
    is_date: bool = False

    @property
    def name(self) -> str:
        return to_camel(self.attribute)


@dataclass(frozen=True)
class ImportKind:
    noun: str
    model: type[Branch] | type[Privilege]
    input_model: type[InputModel]
    fields: list[ImportField]
    get_match_key: Callable[[Values], str]
    """One string, which takes half the memory of a tuple."""
    match_key_description: str
    resolve_values: Callable[[Values, Values], Values]
    """Given a row's parsed cells and its stored values, returns the attributes to set."""
    get_cell_values: Callable[[Values], Values]
    """The inverse of `resolve_values`, for the export."""


def parse_id(text: str, _context: ImportContext) -> UUID:
    try:
        return UUID(text)
    except ValueError:
        raise InvalidCellError(
            f"{quote_value(text)} is not an ID from an export. Leave it empty for a new row."
        ) from None


ID_FIELD = ImportField("id", "ID", parse_id, aliases="uuid")
