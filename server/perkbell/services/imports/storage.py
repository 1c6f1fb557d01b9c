"""Reads and writes all of an organization's branches or privileges, in one statement each."""

from uuid import UUID

from psycopg.types.json import Json
from pydantic_core import to_json
from sqlalchemy import (
    Insert,
    Update,
    bindparam,
    func,
    insert,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.sql.selectable import TableValuedAlias
from sqlalchemy.types import NullType

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import Campaign, Organization, Privilege
from perkbell.services.imports.fields import ImportContext, ImportKind, ReferenceIndex, Values

FETCH_BATCH_SIZE = 2000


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
    # Between batches, the worker serves its other requests.
    rows = db.session.execute(
        statement.where(kind.model.org_id == org_id).execution_options(yield_per=FETCH_BATCH_SIZE)
    )
    return [dict(zip(names, row, strict=True)) for row in rows]


def build_recordset(kind: ImportKind) -> TableValuedAlias:
    """Return the JSON parameter `rows` as a table with the column types of `kind`."""
    # NullType keeps SQLAlchemy from encoding the parameter with its own, slower serializer.
    return func.json_populate_recordset(
        literal_column(f"NULL::{kind.model.__tablename__}"), bindparam("rows", type_=NullType())
    ).table_valued("id", *list_attributes(kind))


def execute_with_rows(statement: Insert | Update, rows: list[Values]) -> None:
    # A value that is bound inside `statement` would stay in memory with its cached SQL.
    db.session.connection().execute(statement, {"rows": Json(rows, dumps=to_json)})


def insert_rows(kind: ImportKind, org_id: UUID, rows: list[Values]) -> None:
    recordset = build_recordset(kind)
    statement = insert(kind.model).from_select(
        ["org_id", *recordset.c.keys()], select(literal(org_id), *recordset.c)
    )
    execute_with_rows(statement, rows)


def update_rows(kind: ImportKind, rows: list[Values]) -> None:
    recordset = build_recordset(kind)
    statement = (
        update(kind.model)
        .where(kind.model.id == recordset.c.id)
        .values(
            **{name: recordset.c[name] for name in list_attributes(kind)},
            version=kind.model.version + 1,
            updated_at=get_now(),
        )
    )
    execute_with_rows(statement, rows)
