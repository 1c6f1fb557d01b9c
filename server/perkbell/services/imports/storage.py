"""Reads and writes all of an organization's branches or privileges, in one statement each."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Text, cast, func, insert, literal, literal_column, select, update
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.sql.selectable import TableValuedAlias

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import Campaign, Organization, Privilege
from perkbell.services.imports.fields import ImportContext, ImportKind, ReferenceIndex, Values


def load_reference_index(model: type[Campaign | Privilege], org_id: UUID) -> ReferenceIndex:
    rows = db.session.execute(select(model.id, model.title).where(model.org_id == org_id))
    return ReferenceIndex(model.__name__.lower(), dict(rows.all()))


def load_context(organization: Organization) -> ImportContext:
    return ImportContext(
        organization,
        campaigns=load_reference_index(Campaign, organization.id),
        privileges=load_reference_index(Privilege, organization.id),
    )


def list_attributes(kind: ImportKind) -> list[str]:
    return [name for name in kind.input_model.model_fields if name != "org_id"]


def load_rows(kind: ImportKind, org_id: UUID) -> list[Values]:
    names = ["id", *list_attributes(kind)]
    statement = select(*(getattr(kind.model, name) for name in names))
    rows = db.session.execute(statement.where(kind.model.org_id == org_id))
    return [dict(zip(names, row, strict=True)) for row in rows]


def build_recordset(kind: ImportKind, rows: list[Values]) -> TableValuedAlias:
    """Send `rows` as one JSON parameter, which PostgreSQL converts to the table's column types."""
    return func.json_populate_recordset(
        literal_column(f"NULL::{kind.model.__tablename__}"),
        cast(literal(to_json(rows).decode(), Text), JSON),
    ).table_valued("id", *list_attributes(kind))


def insert_rows(kind: ImportKind, org_id: UUID, rows: list[Values]) -> None:
    recordset = build_recordset(kind, rows)
    db.session.execute(
        insert(kind.model).from_select(
            ["org_id", *recordset.c.keys()], select(literal(org_id), *recordset.c)
        )
    )


def update_rows(kind: ImportKind, rows: list[Values]) -> None:
    recordset = build_recordset(kind, rows)
    db.session.execute(
        update(kind.model)
        .where(kind.model.id == recordset.c.id)
        .values(
            **{name: recordset.c[name] for name in list_attributes(kind)},
            version=kind.model.version + 1,
            updated_at=get_now(),
        )
        .execution_options(synchronize_session=False)
    )
