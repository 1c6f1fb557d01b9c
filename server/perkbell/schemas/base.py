"""Base classes that give every body camelCase keys."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError


class OutputModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class InputModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        """PostgreSQL cannot store U+0000 in text."""
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise PydanticCustomError("nul_character", "Text must not contain U+0000.")
        return value


class PageQuery(InputModel):
    cursor: UUID | None = None


class PageOutput(OutputModel):
    """A subclass adds `items`."""

    next_cursor: UUID | None = None
