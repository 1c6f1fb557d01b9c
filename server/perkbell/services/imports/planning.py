"""Decides for each row of a table whether it is new, changed, unchanged or skipped."""

from collections import defaultdict, deque
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from openpyxl.cell.cell import ERROR_CODES
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from perkbell.schemas.imports import RowErrorOutput
from perkbell.services.imports.errors import InvalidCellError
from perkbell.services.imports.fields import ImportContext, ImportKind, Values
from perkbell.services.imports.formula_escaping import unescape_text
from perkbell.services.imports.matching import RowMatcher
from perkbell.services.imports.messages import describe_validation_error
from perkbell.services.imports.tables import Record, Table


@dataclass
class ImportPlan:
    created_rows: list[Values] = field(default_factory=list)
    updated_rows: list[Values] = field(default_factory=list)
    updated_ids_by_attributes: defaultdict[tuple[str, ...], list[UUID]] = field(
        default_factory=lambda: defaultdict(list)
    )
    unchanged_count: int = 0
    errors: list[RowErrorOutput] = field(default_factory=list)


class InvalidRowError(Exception):
    def __init__(self, cell_errors: list[InvalidCellError]) -> None:
        super().__init__(cell_errors)
        self.cell_errors = cell_errors


class ImportPlanner:
    """Reads no database, so that it can run outside the request's greenlet."""

    def __init__(
        self, kind: ImportKind, table: Table, context: ImportContext, stored_rows: list[Values]
    ) -> None:
        self.kind = kind
        self.table = table
        self.context = context
        self.fields_by_attribute = {item.attribute: item for item in kind.fields}
        self.matcher = RowMatcher(kind, stored_rows, table.records)
        self.plan = ImportPlan()

    def parse_cell(self, attribute: str, text: str) -> Any:
        import_field = self.fields_by_attribute[attribute]
        if text in ERROR_CODES:
            raise InvalidCellError(f"The cell shows the formula error {text}")
        return import_field.parse_cell(unescape_text(text), self.context) if text else None

    def parse_cells(self, record: Record) -> Values:
        """Return a value for each mapped field, which is None for an empty cell."""
        if record.has_extra_cells:
            raise InvalidCellError(
                "The row has more cells than the header. "
                "Put text that contains the separator in quotation marks."
            )
        values, errors = {}, []
        for attribute, text in record.cells.items():
            try:
                values[attribute] = self.parse_cell(attribute, text)
            except InvalidCellError as error:
                errors.append(InvalidCellError(error.message, attribute))
        if errors:
            raise InvalidRowError(errors)
        return values

    def validate_values(self, cell_values: Values, stored_values: Values) -> Values:
        """An unmapped field keeps its stored value. An empty cell gives the field's default."""
        merged_values = stored_values | self.kind.resolve_values(cell_values, stored_values)
        merged_values.update(id=None, org_id=self.context.organization.id)
        try:
            model = self.kind.input_model.model_validate(
                {name: value for name, value in merged_values.items() if value is not None}
            )
        except ValidationError as error:
            raise InvalidRowError(self.convert_validation_error(error)) from None
        return model.model_dump(exclude={"org_id"})

    def convert_validation_error(self, error: ValidationError) -> list[InvalidCellError]:
        cell_errors = []
        for details in error.errors():
            attribute = to_snake(str(details["loc"][0]))
            label = self.fields_by_attribute[attribute].label.lower()
            message = describe_validation_error(details, attribute, label)
            cell_errors.append(InvalidCellError(message, attribute))
        return cell_errors

    def plan_record(self, record: Record) -> None:
        cell_values = self.parse_cells(record)
        stored_values = self.matcher.find_stored_row(cell_values)
        values = self.validate_values(cell_values, stored_values or {})
        values["id"] = stored_values["id"] if stored_values else uuid4()
        self.matcher.claim_row(record.row_number, cell_values, values)
        if stored_values is None:
            self.plan.created_rows.append(values)
        elif attributes := tuple(name for name in values if values[name] != stored_values[name]):
            self.plan.updated_rows.append(values)
            self.plan.updated_ids_by_attributes[attributes].append(values["id"])
        else:
            self.plan.unchanged_count += 1

    def add_errors(self, row_number: int, cell_errors: list[InvalidCellError]) -> None:
        for error in cell_errors:
            import_field = self.fields_by_attribute.get(error.attribute or "")
            columns = self.table.mapping.get(import_field.name, []) if import_field else []
            self.plan.errors.append(
                RowErrorOutput(
                    row_number=row_number, column=", ".join(columns) or None, message=error.message
                )
            )

    def build_plan(self) -> ImportPlan:
        """Empties the table's records, so that the plan reuses their memory."""
        records = deque(self.matcher.sort_records(self.table.records))
        self.table.records.clear()
        while records:
            record = records.popleft()
            try:
                self.plan_record(record)
            except InvalidCellError as error:
                self.add_errors(record.row_number, [error])
            except InvalidRowError as error:
                self.add_errors(record.row_number, error.cell_errors)
        self.plan.errors.sort(key=lambda error: error.row_number)
        return self.plan
