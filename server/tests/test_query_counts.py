"""No member route runs more queries when the member and the catalog have more rows."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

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
from perkbell.models import OfferClickEvent, Reminder, UsageEvent, UserPrivilegeState
from tests.support.clients import create_signed_in_client
from tests.support.database import record_queries

POSITION = {"lat": 45.52, "lon": -122.68}

# A value is a function that builds the JSON body from the result of `create_member_rows`.
REQUESTS = {
    "GET /catalog": None,
    "GET /cities?q=port": None,
    "GET /me": None,
    "GET /me/export": None,
    "GET /memberships": None,
    "GET /organizations": None,
    "GET /organizations/{org_id}": None,
    "GET /organizations/{org_id}/branches": None,
    "GET /organizations/{org_id}/branches?privilegeId={privilege_id}": None,
    "GET /privileges?category=food": None,
    "GET /privileges?q=privilege": None,
    "GET /privileges/{privilege_id}": None,
    "GET /reminders": None,
    "GET /reminders/calendar": None,
    "GET /reminders/history": None,
    "GET /states": None,
    "POST /auth/logout": None,
    "POST /me/deletion": None,
    "DELETE /memberships/{membership_id}": None,
    "PATCH /me": lambda _: {"reminderLeadDays": [3, 7]},
    "PATCH /memberships/{membership_id}": lambda _: {"membershipStartDate": "2024-03-01"},
    "POST /memberships": lambda rows: {"orgId": rows.other_org_id},
    "POST /nearby": lambda _: {**POSITION, "radiusKm": 5},
    "POST /organization-suggestions": lambda _: {"name": "Harbor Bank"},
    "POST /privileges/{privilege_id}/reports": lambda _: {"kind": "ended"},
    "PUT /reminders/installation": lambda _: {"token": str(uuid4())},
    "PUT /states/{privilege_id}": lambda _: {
        "isEnrolled": True,
        "usageEvent": {"id": uuid4(), "usageDate": get_today("UTC").isoformat()},
        "offerClickEvent": {"id": uuid4()},
    },
}


def create_organization(row_count):
    """Return an organization and its privileges, each of which has a reminder due tomorrow."""
    organization = OrganizationFactory()
    CampaignFactory.create_batch(row_count, organization=organization)
    BranchFactory.create_batch(row_count, organization=organization, **POSITION)
    valid_to = get_today("UTC") + timedelta(days=6)
    return organization, PrivilegeFactory.create_batch(
        row_count, organization=organization, valid_to=valid_to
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
            ]
        )
    db.session.commit()


def create_member_rows(row_count):
    """Create a member with `row_count` rows at every level, and as many that are not theirs."""
    profile = ProfileFactory()
    for _ in range(row_count):
        other_organization, _ = create_organization(row_count)
        organization, privileges = create_organization(row_count)
        membership = MembershipFactory(profile=profile, organization=organization)
        for privilege in privileges:
            add_activity(membership, privilege, row_count)
    return SimpleNamespace(
        profile=profile,
        org_id=organization.id,
        other_org_id=other_organization.id,
        membership_id=membership.id,
        privilege_id=privilege.id,
    )


def count_queries(route, row_count):
    rows = create_member_rows(row_count)
    client = create_signed_in_client(rows.profile)
    method, path = route.format_map(vars(rows)).split()
    build_body = REQUESTS[route]
    with record_queries() as statements:
        response = client.open(path, method=method, json=build_body and build_body(rows))
    assert response.status_code < 300, response.text
    return len(statements)


@pytest.mark.parametrize("route", REQUESTS)
def test_query_count_is_the_same_with_more_rows(app, route):
    assert count_queries(route, row_count=1) == count_queries(route, row_count=3)


def test_every_member_route_with_variable_rows_is_counted(app):
    adapter = app.url_map.bind("localhost")
    ids = dict.fromkeys(["org_id", "privilege_id", "membership_id"], uuid4())
    counted_endpoints = set()
    for route in REQUESTS:
        method, path = route.format_map(ids).partition("?")[0].split()
        counted_endpoints.add(adapter.match(path, method)[0])

    uncounted_paths = {
        rule.rule
        for rule in app.url_map.iter_rules()
        if hasattr(app.view_functions[rule.endpoint], "requires_token")
        and not rule.rule.startswith("/editor/")
        and rule.endpoint not in counted_endpoints
    }

    # These read only the profile, its sessions and one code.
    assert uncounted_paths == {
        "/me/email-confirmation/confirm",
        "/me/email-confirmation/request",
        "/me/password",
    }
