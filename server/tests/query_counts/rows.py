"""An editor who is also a member, with a chosen number of rows at every level."""

from datetime import timedelta
from io import BytesIO
from types import SimpleNamespace

from dev.factories import (
    BranchFactory,
    CampaignFactory,
    MembershipFactory,
    OrganizationFactory,
    PrivilegeFactory,
    ProfileFactory,
)
from perkbell.clock import get_now, get_today
from perkbell.extensions import db
from perkbell.models import (
    AuthSession,
    Branch,
    Campaign,
    CatalogChange,
    Feedback,
    OfferClickEvent,
    Reminder,
    UsageEvent,
    UserPrivilegeState,
)
from perkbell.services.logos import store_logo
from perkbell.services.reminders.unsubscription import create_unsubscribe_token
from tests.support.database import list_rows
from tests.support.uploads import encode_blank_image

POSITION = {"lat": 45.52, "lon": -122.68}


def create_organization(row_count):
    """Return an organization and its privileges, each of which has a reminder due tomorrow."""
    organization = OrganizationFactory(tiers=["Gold"])
    CampaignFactory.create_batch(row_count, organization=organization)
    BranchFactory.create_batch(row_count, organization=organization, **POSITION)
    valid_to = get_today("UTC") + timedelta(days=6)
    return organization, PrivilegeFactory.create_batch(
        row_count, organization=organization, valid_to=valid_to, eligible_tiers=["Gold"]
    )


def add_activity(membership, privilege, event_count):
    keys = {"user_id": membership.user_id, "privilege_id": privilege.id}
    db.session.add(UserPrivilegeState(**keys, membership_id=membership.id))
    for day_count in range(1, event_count + 1):
        time = get_now() - timedelta(days=day_count)
        due_fields = {"due_date": time.date(), "fire_at": time, "days_left": 5}
        db.session.add_all(
            [
                UsageEvent(
                    **keys, membership_id=membership.id, usage_date=time.date(), used_at=time
                ),
                OfferClickEvent(user_id=membership.user_id, category="food", clicked_at=time),
                Reminder(**keys, **due_fields, kind="expiry", status="sent"),
                Feedback(**keys, kind="wrong"),
                CatalogChange(row_id=privilege.id, editor_id=membership.user_id, action="update"),
                AuthSession(user_id=membership.user_id),
            ]
        )
    db.session.commit()


def create_rows(row_count):
    """The catalog also gets `row_count` organizations that the member has not added."""
    profile = ProfileFactory(role="editor", phone=f"+120255501{row_count:02}")
    for _ in range(row_count):
        other_organization, _ = create_organization(row_count)
        organization, privileges = create_organization(row_count)
        membership = MembershipFactory(profile=profile, organization=organization, tier="Gold")
        MembershipFactory.create_batch(row_count, organization=organization, tier="Gold")
        for privilege in privileges:
            add_activity(membership, privilege, row_count)
    branch_ids = [branch.id for branch in list_rows(Branch, org_id=organization.id)]
    return SimpleNamespace(
        profile=profile,
        org_id=organization.id,
        other_org_id=other_organization.id,
        membership_id=membership.id,
        campaign_id=list_rows(Campaign, org_id=organization.id)[0].id,
        branch_id=branch_ids[0],
        branch_ids=branch_ids,
        feedback_id=list_rows(Feedback, user_id=profile.id)[0].id,
        privilege_id=privilege.id,
        privilege_ids=[item.id for item in privileges],
        logo_name=store_logo(BytesIO(encode_blank_image())).logo_url.removeprefix("/logos/"),
        token=create_unsubscribe_token(str(profile.id)),
    )
