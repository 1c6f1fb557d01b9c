"""Reads what requests have committed."""

from contextlib import contextmanager

from sqlalchemy import event, select

from perkbell.extensions import db


def list_rows(model, **filters):
    statement = select(model).filter_by(**filters).execution_options(populate_existing=True)
    return db.session.scalars(statement).all()


@contextmanager
def record_queries():
    """Yield a list that receives the SQL of every statement executed inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)
