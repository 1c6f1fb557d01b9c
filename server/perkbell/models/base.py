"""The declarative base and the column types that the models share."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import Computed, DateTime, Enum, ForeignKey, Index, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column

from perkbell.clock import get_now


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }


PrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]
UserReference = Annotated[uuid.UUID, mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))]


def create_search_column(array_expression: str) -> MappedColumn[str]:
    """Return a column that PostgreSQL keeps lower-cased and unaccented from `array_expression`."""
    return mapped_column(
        Computed(f"fold_search_text({array_expression})", persisted=True), deferred=True
    )


def create_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
