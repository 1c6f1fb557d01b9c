"""Organization search and branch lists."""

from datetime import date
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, func, or_, select

from perkbell.domain.enums import Channel, PublicationStatus
from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Branch, Organization, Privilege
from perkbell.schemas.catalog import (
    BranchPageOutput,
    BranchQuery,
    OrganizationOutput,
    OrganizationPageOutput,
    OrganizationSearchQuery,
    OrganizationSummaryOutput,
)
from perkbell.services.eligibility import IS_PRIVILEGE_VISIBLE
from perkbell.services.listing import build_search_condition, fetch_page
from perkbell.services.uuid_arrays import bind_uuid_array

SELECT_PRIVILEGE_COUNTS = (
    select(Privilege.org_id, func.count())
    .where(
        Privilege.org_id == any_(bind_uuid_array("org_ids")),
        Privilege.status == PublicationStatus.PUBLISHED,
        or_(Privilege.valid_to.is_(None), Privilege.valid_to >= bindparam("today")),
    )
    .group_by(Privilege.org_id)
)


def count_current_privileges(org_ids: list[UUID], today: date) -> dict[UUID, int]:
    rows = db.session.execute(SELECT_PRIVILEGE_COUNTS, {"org_ids": org_ids, "today": today})
    return dict(rows.all())


def search_organizations(query: OrganizationSearchQuery, today: date) -> OrganizationPageOutput:
    statement = select(Organization).where(
        Organization.status == PublicationStatus.PUBLISHED,
        build_search_condition(Organization.search_text, query.q),
    )
    if query.type:
        statement = statement.where(Organization.type == query.type)
    page = fetch_page(statement, Organization, Organization.name, query.cursor)
    privilege_counts = count_current_privileges([item.id for item in page.items], today)
    items = [
        OrganizationSummaryOutput(
            **dict(OrganizationOutput.model_validate(organization)),
            privilege_count=privilege_counts.get(organization.id, 0),
        )
        for organization in page.items
    ]
    return OrganizationPageOutput(items=items, next_cursor=page.next_cursor)


def list_branches(org_id: UUID, query: BranchQuery) -> BranchPageOutput:
    """List the organization's branches; with `privilege_id`, those where that one is valid."""
    conditions = [Branch.org_id == org_id, Branch.status == PublicationStatus.PUBLISHED]
    if query.privilege_id:
        conditions += [
            or_(Branch.has_all_privileges, Branch.privilege_ids.contains([query.privilege_id])),
            exists().where(
                Privilege.id == query.privilege_id,
                Privilege.org_id == org_id,
                Privilege.channels.contains([Channel.IN_STORE]),
                IS_PRIVILEGE_VISIBLE,
            ),
        ]
    branch_count = select(func.count(Branch.id)).where(*conditions).scalar_subquery()
    total_count = db.session.scalar(select(branch_count).where(Organization.id == org_id))
    if total_count is None:
        raise NotFoundError("Organization")
    page = fetch_page(select(Branch).where(*conditions), Branch, Branch.name, query.cursor)
    return BranchPageOutput.model_validate(
        {"items": page.items, "next_cursor": page.next_cursor, "total_count": total_count}
    )
