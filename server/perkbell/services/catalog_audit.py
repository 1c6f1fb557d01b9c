"""The log of who changed which catalog row, and when."""

from collections.abc import Iterable
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Text, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import joinedload

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models.editorial import CatalogChange, ChangeAction
from perkbell.schemas.editor_listing import ChangeQuery
from perkbell.services.listing import Page, fetch_page
from perkbell.services.uuid_arrays import UuidArray


def record_catalog_changes(
    editor_id: UUID, row_ids: Iterable[UUID], action: ChangeAction, field_names: Iterable[str] = ()
) -> None:
    """Log one change per row ID in one statement. `field_names` are stored in camelCase."""
    columns = {
        CatalogChange.id: func.gen_random_uuid(),
        CatalogChange.row_id: func.unnest(literal(list(row_ids), UuidArray)),
        CatalogChange.editor_id: literal(editor_id),
        CatalogChange.action: literal(action.value),
        CatalogChange.field_names: literal([to_camel(name) for name in field_names], ARRAY(Text)),
        CatalogChange.changed_at: literal(get_now()),
    }
    db.session.execute(insert(CatalogChange).from_select(list(columns), select(*columns.values())))


def list_catalog_changes(query: ChangeQuery) -> Page[CatalogChange]:
    """Return the changes of one row, newest first."""
    statement = (
        select(CatalogChange)
        .options(joinedload(CatalogChange.editor))
        .where(CatalogChange.row_id == query.row_id)
    )
    return fetch_page(
        statement, CatalogChange, CatalogChange.changed_at, query.cursor, is_descending=True
    )
