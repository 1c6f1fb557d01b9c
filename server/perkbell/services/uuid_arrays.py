"""A query parameter that holds any number of IDs."""

from collections.abc import Callable, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Dialect, TypeDecorator, Uuid, bindparam
from sqlalchemy.dialects.postgresql import ARRAY


def format_array(ids: Iterable[UUID | str] | None) -> str:
    return f"{{{','.join(item if isinstance(item, str) else item.hex for item in ids or ())}}}"


class UuidArray(TypeDecorator[Iterable[UUID | str]]):
    """Sends an array literal, because the driver is slow to adapt a list item by item."""

    impl = ARRAY(Uuid)
    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Iterable[UUID | str] | None], str]:
        return format_array


def bind_uuid_array(name: str) -> BindParameter[Any]:
    return bindparam(name, type_=UuidArray)
