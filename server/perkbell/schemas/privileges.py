"""The search for privileges of organizations that the member has not added."""

from perkbell.domain.enums import Category
from perkbell.schemas.base import PageOutput, PageQuery
from perkbell.schemas.catalog import PrivilegeDetailOutput
from perkbell.schemas.fields import SearchText


class PrivilegeSearchQuery(PageQuery):
    q: SearchText = ""
    category: Category | None = None


class PrivilegePageOutput(PageOutput):
    items: list[PrivilegeDetailOutput]
