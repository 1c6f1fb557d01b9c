"""Privileges beyond the member's own organizations."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Privilege
from perkbell.services.eligibility import IS_PRIVILEGE_VISIBLE


def load_privilege(privilege_id: UUID) -> Privilege:
    privilege = db.session.scalar(
        select(Privilege)
        .options(joinedload(Privilege.organization))
        .where(Privilege.id == privilege_id, IS_PRIVILEGE_VISIBLE)
    )
    if privilege is None:
        raise NotFoundError("Privilege")
    return privilege
