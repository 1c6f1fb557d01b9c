"""SQL conditions for which privileges a member may see and use."""

from sqlalchemy import and_, any_, func, or_

from perkbell.domain.enums import PublicationStatus
from perkbell.models import Membership, Organization, Privilege

IS_PRIVILEGE_VISIBLE = Privilege.published_at.is_not(None)
"""Published now or in the past. A draft, archived or not, is visible to editors only."""

IS_PRIVILEGE_ELIGIBLE = and_(
    Organization.id == Membership.org_id,
    Privilege.org_id == Membership.org_id,
    Organization.status == PublicationStatus.PUBLISHED,
    Privilege.status == PublicationStatus.PUBLISHED,
    or_(
        func.cardinality(Privilege.eligible_tiers) == 0,
        Membership.tier == any_(Privilege.eligible_tiers),
    ),
)
"""Joins Membership, Organization and Privilege on the privileges that a membership grants."""
