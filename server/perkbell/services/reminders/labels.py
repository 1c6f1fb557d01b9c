"""The words that name a privilege in a notification or a calendar."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from perkbell.extensions import db
from perkbell.models import Organization, Privilege


class Label(NamedTuple):
    title: str
    organization_name: str
    rule_summary: list[str]
    redeem_url: str


def load_labels(privilege_ids: Iterable[UUID]) -> dict[UUID, Label]:
    rows = db.session.execute(
        select(
            Privilege.id,
            Privilege.title,
            Organization.name,
            Privilege.rule_summary,
            Privilege.redeem_url,
        )
        .join(Privilege.organization)
        .where(Privilege.id.in_(set(privilege_ids)))
    )
    return {privilege_id: Label._make(values) for privilege_id, *values in rows}
