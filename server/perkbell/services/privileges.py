"""Privileges beyond the member's own organizations."""

from uuid import UUID

from sqlalchemy import ColumnElement, Date, any_, bindparam, func, or_, select
from sqlalchemy.orm import contains_eager, joinedload

from perkbell.clock import get_today
from perkbell.domain.enums import PublicationStatus, RenewAnchor, RenewPeriod
from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Membership, Organization, Privilege, Profile
from perkbell.schemas.privileges import PrivilegePageOutput, PrivilegeSearchQuery
from perkbell.services.eligibility import IS_PRIVILEGE_VISIBLE
from perkbell.services.listing import build_search_condition, fetch_page

TODAY = bindparam("today", type_=Date)
SELECT_UNADDED_PRIVILEGES = (
    select(Privilege)
    .join(Privilege.organization)
    .options(contains_eager(Privilege.organization))
    .where(
        Organization.status == PublicationStatus.PUBLISHED,
        Privilege.status == PublicationStatus.PUBLISHED,
        Privilege.org_id.not_in(
            select(Membership.org_id).where(Membership.user_id == bindparam("user_id"))
        ),
        or_(Privilege.valid_to.is_(None), Privilege.valid_to >= TODAY),
        # A single window that starts on `valid_from` can end before `valid_to`.
        or_(
            Privilege.window_days.is_(None),
            Privilege.renew_period != RenewPeriod.NONE,
            Privilege.renew_anchor != RenewAnchor.VALID_FROM,
            Privilege.valid_from + Privilege.window_days > TODAY,
        ),
    )
)


def load_privilege(privilege_id: UUID) -> Privilege:
    privilege = db.session.scalar(
        select(Privilege)
        .options(joinedload(Privilege.organization))
        .where(Privilege.id == privilege_id, IS_PRIVILEGE_VISIBLE)
    )
    if privilege is None:
        raise NotFoundError("Privilege")
    return privilege


def build_word_condition(word: str) -> ColumnElement[bool]:
    """Compare with an array of organizations, not the joined row, so that indexes apply."""
    org_ids = select(Organization.id).where(build_search_condition(Organization.search_text, word))
    return or_(
        build_search_condition(Privilege.search_text, word),
        Privilege.org_id == any_(func.array(org_ids.correlate(None).scalar_subquery())),
    )


def search_privileges(profile: Profile, query: PrivilegeSearchQuery) -> PrivilegePageOutput:
    statement = SELECT_UNADDED_PRIVILEGES.where(*map(build_word_condition, query.q.split())).params(
        user_id=profile.id, today=get_today(profile.time_zone)
    )
    if query.category:
        statement = statement.where(Privilege.category == query.category)
    page = fetch_page(statement, Privilege, Privilege.title, query.cursor)
    return PrivilegePageOutput.model_validate(page)
