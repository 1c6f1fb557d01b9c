"""Matches a file's rows to stored rows: by ID, else by the kind's match key."""

from collections import defaultdict
from contextlib import suppress
from uuid import UUID

from perkbell.services.imports.errors import InvalidCellError
from perkbell.services.imports.fields import ImportKind, Values
from perkbell.services.imports.tables import Record


class RowMatcher:
    def __init__(self, kind: ImportKind, stored_rows: list[Values], records: list[Record]) -> None:
        self.kind = kind
        self.required_attributes = [field.attribute for field in kind.fields if field.required]
        self.stored_rows_by_id = {row["id"]: row for row in stored_rows}
        # A row that the file names by ID may be renamed by it, so its old key matches nothing.
        listed_ids = set(map(self.find_stored_id, records))
        self.stored_rows_by_key = defaultdict(list)
        for row in stored_rows:
            if row["id"] not in listed_ids:
                self.stored_rows_by_key[kind.get_match_key(row)].append(row)
        self.row_numbers_by_id: dict[UUID, int] = {}
        self.row_numbers_by_key: dict[str, int] = {}

    def find_stored_id(self, record: Record) -> UUID | None:
        if text := record.cells.get("id"):
            with suppress(ValueError):
                row_id = UUID(text)
                return row_id if row_id in self.stored_rows_by_id else None
        return None

    def sort_records(self, records: list[Record]) -> list[Record]:
        """Put rows with a stored ID first, so that of two duplicates the other one is skipped."""
        return sorted(records, key=lambda record: self.find_stored_id(record) is None)

    def find_stored_row(self, cell_values: Values) -> Values | None:
        """An ID that this organization does not have, as in another one's export, is ignored."""
        if row := self.stored_rows_by_id.get(cell_values.get("id")):
            return row
        if not self.stored_rows_by_key or None in map(cell_values.get, self.required_attributes):
            return None
        rows = self.stored_rows_by_key.get(self.kind.get_match_key(cell_values), [])
        if len(rows) > 1:
            raise InvalidCellError(
                f"More than one {self.kind.noun} has this {self.kind.match_key_description}. "
                "Add the ID from an export to say which one."
            )
        return rows[0] if rows else None

    def claim_row(self, row_number: int, cell_values: Values, values: Values) -> None:
        """Refuse a row that stands for the same stored or new row as an earlier one."""
        first_number = self.row_numbers_by_key.setdefault(
            self.kind.get_match_key(values), row_number
        )
        if cell_values.get("id") == values["id"]:
            first_number = self.row_numbers_by_id.setdefault(values["id"], row_number)
            if first_number != row_number:
                message = f"Row {first_number} has the same ID. Leave it empty for a new row."
                raise InvalidCellError(message, "id")
        elif first_number != row_number:
            raise InvalidCellError(
                f"Row {first_number} has the same {self.kind.match_key_description}."
            )
