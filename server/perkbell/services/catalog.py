"""Incremental catalog sync.

A cursor lists the `catalog_revision` of each organization that the phone holds. An organization
is sent whenever its current revision is not in the cursor, so no commit order can hide a change.
"""

import json
from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import bindparam, select

from perkbell.domain.enums import PublicationStatus
from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Campaign, Membership, Organization, Privilege
from perkbell.schemas.catalog import OrganizationCatalogOutput, OrganizationOutput
from perkbell.services.eligibility import IS_PRIVILEGE_VISIBLE

CURSOR_SEPARATOR = "."
CACHE_SIZE_BYTES = 64_000_000

SELECT_MEMBER_REVISIONS = (
    select(Organization.id, Organization.catalog_revision)
    .join(Membership)
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Organization.id)
)

json_by_revision: LRUCache[str, bytes] = LRUCache(maxsize=CACHE_SIZE_BYTES, getsizeof=len)


def serialize_organizations(org_ids: Sequence[UUID]) -> dict[UUID, bytes]:
    campaigns_by_org_id = defaultdict(list)
    for campaign in db.session.scalars(
        select(Campaign)
        .where(Campaign.org_id.in_(org_ids), Campaign.status == PublicationStatus.PUBLISHED)
        .order_by(Campaign.starts_at, Campaign.id)
    ):
        campaigns_by_org_id[campaign.org_id].append(campaign)

    privileges_by_org_id = defaultdict(list)
    for privilege in db.session.scalars(
        select(Privilege)
        .where(Privilege.org_id.in_(org_ids), IS_PRIVILEGE_VISIBLE)
        .order_by(Privilege.title, Privilege.id)
    ):
        privileges_by_org_id[privilege.org_id].append(privilege)

    json_by_org_id = {}
    for organization in db.session.scalars(
        select(Organization).where(Organization.id.in_(org_ids))
    ):
        fields: dict[str, Any] = {
            **dict(OrganizationOutput.model_validate(organization)),
            "campaigns": campaigns_by_org_id[organization.id],
            "privileges": privileges_by_org_id[organization.id],
        }
        output = OrganizationCatalogOutput.model_validate(fields)
        json_by_org_id[organization.id] = output.model_dump_json(by_alias=True).encode()
    return json_by_org_id


def load_organization_json(revision_by_org_id: dict[UUID, str]) -> list[bytes]:
    """Rows are read after their revision, so an entry is never older than its cache key."""
    json_by_org_id = {
        org_id: json_by_revision[revision]
        for org_id, revision in revision_by_org_id.items()
        if revision in json_by_revision
    }
    missing_org_ids = [org_id for org_id in revision_by_org_id if org_id not in json_by_org_id]
    if missing_org_ids:
        for org_id, organization_json in serialize_organizations(missing_org_ids).items():
            json_by_org_id[org_id] = organization_json
            json_by_revision[revision_by_org_id[org_id]] = organization_json
    return [json_by_org_id[org_id] for org_id in revision_by_org_id]


def build_catalog_json(user_id: UUID, cursor: str) -> bytes:
    """Return a `CatalogOutput`, assembled from the cached JSON of each changed organization."""
    rows = db.session.execute(SELECT_MEMBER_REVISIONS, {"user_id": user_id}).all()
    known_revisions = set(cursor.split(CURSOR_SEPARATOR))
    changed_organizations = load_organization_json(
        {org_id: revision for org_id, revision in rows if revision not in known_revisions}
    )
    return b'{"cursor":%b,"organizationIds":%b,"organizations":[%b]}' % (
        json.dumps(CURSOR_SEPARATOR.join(revision for _, revision in rows)).encode(),
        json.dumps([str(org_id) for org_id, _ in rows]).encode(),
        b",".join(changed_organizations),
    )


def build_organization_json(org_id: UUID) -> bytes:
    """Return one `OrganizationCatalogOutput`."""
    revision = db.session.scalar(
        select(Organization.catalog_revision).where(Organization.id == org_id)
    )
    if revision is None:
        raise NotFoundError("Organization")
    return load_organization_json({org_id: revision})[0]
