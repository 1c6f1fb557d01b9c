"""Text search and keyset pagination for catalog lists."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute, aliased

from perkbell.extensions import db
from perkbell.models.catalog import CatalogRow
from perkbell.models.editorial import CatalogChange

PAGE_SIZE = 30
RowT = TypeVar("RowT", bound=CatalogRow | CatalogChange)


@dataclass(frozen=True)
class Page(Generic[RowT]):
    items: Sequence[RowT]
    next_cursor: UUID | None


def build_search_pattern(word: str) -> ColumnElement[str]:
    """Return a LIKE pattern for `word`, folded as the `search_text` columns are."""
    escaped_word = word.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    return func.fold_search_text(array([f"%{escaped_word}%"]), type_=Text)


def build_search_condition(
    search_column: InstrumentedAttribute[str], query_text: str
) -> ColumnElement[bool]:
    """Match rows that contain every word of `query_text`, ignoring case and accents."""
    return and_(
        true(), *(search_column.like(build_search_pattern(word)) for word in query_text.split())
    )


def fetch_page(
    statement: Select[RowT],
    model: type[RowT],
    sort_column: InstrumentedAttribute[Any],
    cursor: UUID | None,
    *,
    is_descending: bool = False,
) -> Page[RowT]:
    """Return the rows that follow the row with ID `cursor`. Catalog rows are never deleted."""
    if cursor is not None:
        cursor_row = aliased(model)
        sort_value = select(getattr(cursor_row, sort_column.key)).where(cursor_row.id == cursor)
        row_key = tuple_(sort_column, model.id)
        cursor_key = tuple_(sort_value.scalar_subquery(), cursor)
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    order = [column.desc() if is_descending else column for column in (sort_column, model.id)]
    rows = db.session.scalars(statement.order_by(*order).limit(PAGE_SIZE + 1)).all()
    items = rows[:PAGE_SIZE]
    return Page(items, items[-1].id if len(rows) > PAGE_SIZE else None)
