"""Walks the URL map, so that a new route is checked without being listed."""

import re
from uuid import uuid4

import pytest

from dev.factories import PASSWORD, MembershipFactory, OrganizationFactory, ProfileFactory
from perkbell.models import Feedback, Membership, OfferClickEvent, UsageEvent
from perkbell.models.account import CodePurpose
from perkbell.services.verification_codes import request_code
from tests.support.accounts import NEW_PASSWORD, create_member_rows, find_rows_containing
from tests.support.clients import create_signed_in_client
from tests.support.database import list_rows

PUBLIC_RULE_PATTERN = re.compile(
    r"/auth/(?!logout$).+|/healthz|/logos/<file_name>|/unsubscribe(/.+)?"
)
CODE = "123456"


@pytest.fixture
def private_routes(app):
    return [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        if not PUBLIC_RULE_PATTERN.fullmatch(rule.rule)
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
    ]


def build_path(rule, ids):
    return re.sub(r"<(?:\w+:)?(\w+)>", lambda match: str(ids.get(match[1], uuid4())), rule)


def collect_status_codes(client, routes):
    return {
        (method, rule): client.open(build_path(rule, {}), method=method).status_code
        for method, rule in routes
    }


def build_request_options(owner):
    """Return valid input, with the IDs of `owner`'s rows, for each route that needs input."""
    [usage_event] = list_rows(UsageEvent, user_id=owner.id)
    [click_event] = list_rows(OfferClickEvent, user_id=owner.id)
    bodies = {
        ("PATCH", "/me"): {"displayName": "Grace"},
        ("POST", "/me/password"): {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        ("POST", "/me/email-confirmation/confirm"): {"code": CODE},
        ("POST", "/memberships"): {"orgId": OrganizationFactory().id},
        ("PATCH", "/memberships/<uuid:membership_id>"): {"nickname": "Mine"},
        ("PUT", "/states/<uuid:privilege_id>"): {
            "dismissed": True,
            "usageEvent": {"id": usage_event.id, "usageDate": "2024-05-01", "isReverted": True},
            "offerClickEvent": {"id": click_event.id},
        },
        ("POST", "/privileges/<uuid:privilege_id>/reports"): {"kind": "ended"},
        ("POST", "/organization-suggestions"): {"name": "Décathlon"},
        ("PUT", "/reminders/installation"): {"token": "another-installation"},
        ("POST", "/nearby"): {"lat": 45.52, "lon": -122.68, "radiusKm": 5},
    }
    options = {route: {"json": body} for route, body in bodies.items()}
    return {**options, ("GET", "/cities"): {"query_string": {"q": "Portland"}}}


def get_expected_outcome(rule):
    if rule.startswith("/editor"):
        return 403
    return 404 if "membership_id" in rule else "success"


def test_every_private_route_answers_401_without_a_token(anonymous_client, private_routes):
    status_codes = collect_status_codes(anonymous_client, private_routes)

    assert ("POST", "/auth/logout") in status_codes
    assert status_codes == dict.fromkeys(private_routes, 401)


def test_every_private_route_answers_401_to_a_revoked_token(editor_client, private_routes):
    editor_client.post("/auth/logout")

    assert collect_status_codes(editor_client, private_routes) == dict.fromkeys(private_routes, 401)


def test_no_route_reads_or_changes_the_rows_of_another_member(private_routes, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: int(CODE))
    owner = ProfileFactory(email="owner@example.com")
    create_signed_in_client(owner)
    privilege = create_member_rows(owner)
    [membership], [feedback] = list_rows(Membership), list_rows(Feedback)
    ids = {
        "org_id": privilege.org_id,
        "privilege_id": privilege.id,
        "membership_id": membership.id,
        "feedback_id": feedback.id,
    }
    options = build_request_options(owner)
    owner_rows = find_rows_containing(owner.id, owner.email)
    private_values = {owner.email, owner.id.hex, *re.findall(r"[0-9a-f-]{36}", str(owner_rows))}
    private_values -= {str(privilege.id), str(privilege.org_id)}

    for method, rule in private_routes:
        # A new member for each route, since some routes end the session or delete the account.
        member = ProfileFactory()
        MembershipFactory(profile=member, organization=privilege.organization)
        request_code(CodePurpose.EMAIL_CONFIRMATION, member.email)
        request_options = options.get((method, rule), {})

        response = create_signed_in_client(member).open(
            build_path(rule, ids), method=method, **request_options
        )

        outcome = "success" if response.status_code < 300 else response.status_code
        assert outcome == get_expected_outcome(rule), (method, rule, response.text)
        unsent_values = [value for value in private_values if value not in str(request_options)]
        assert [value for value in unsent_values if value in response.text] == [], (method, rule)
        assert find_rows_containing(owner.id, owner.email) == owner_rows, (method, rule)
