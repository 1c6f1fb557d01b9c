"""Writes the demo catalog and the test logins."""

from sqlalchemy import exists, select

from dev.demo.catalog import add_catalog
from dev.demo.history import add_history
from dev.factories import ProfileFactory
from perkbell.clock import get_now
from perkbell.domain.enums import Role
from perkbell.extensions import db
from perkbell.models import Profile

NEW_MEMBER_EMAIL = "new@example.com"
RETURNING_MEMBER_EMAIL = "sam@example.com"
EDITOR_EMAIL = "editor@example.com"
LOGIN_DESCRIPTIONS = {
    NEW_MEMBER_EMAIL: "a new member",
    RETURNING_MEMBER_EMAIL: "a member with a year of history",
    EDITOR_EMAIL: "a catalog editor",
}


def seed_demo_data() -> None:
    """Write everything in one transaction, unless one of the test logins exists."""
    if db.session.scalar(select(exists().where(Profile.email.in_(LOGIN_DESCRIPTIONS)))):
        return
    today = get_now().astimezone().date()
    returning_member = ProfileFactory.build(email=RETURNING_MEMBER_EMAIL, display_name="Sam")
    db.session.add_all(
        [
            ProfileFactory.build(email=NEW_MEMBER_EMAIL, is_onboarded=False),
            returning_member,
            ProfileFactory.build(email=EDITOR_EMAIL, display_name="Robin", role=Role.EDITOR),
        ]
    )
    catalog = add_catalog(today)
    add_history(returning_member, catalog, today)
    db.session.commit()
