from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from dev.demo.seed import seed_demo_data
from dev.factories import PASSWORD
from perkbell.clock import get_now
from perkbell.domain.enums import Category, OrganizationType, PublicationStatus, UsageStatus
from perkbell.domain.period import select_anchor_date
from perkbell.domain.status import evaluate_privilege
from perkbell.extensions import db
from perkbell.models import Membership, Organization, Privilege, Profile, UsageEvent
from perkbell.services.eligibility import IS_PRIVILEGE_ELIGIBLE
from tests.support.clients import create_signed_in_client
from tests.support.database import list_rows

PRIVILEGE_KINDS = {
    "monthly credit": {"renew_period": "monthly", "renew_interval": 1, "is_credit": True},
    "quarterly credit": {"renew_period": "monthly", "renew_interval": 3, "is_credit": True},
    "membership-year allowance": {"renew_anchor": "membership_start_date", "is_credit": True},
    "every four years": {"renew_period": "yearly", "renew_interval": 4},
    "birthday window": {"renew_anchor": "birth_date", "window_days": 14},
    "first 90 days": {"renew_anchor": "membership_start_date", "window_days": 90},
    "weekly treat": {"renew_period": "weekly", "uses_per_period": 1},
    "enrollment": {"requires_enrollment": True},
}


@pytest.fixture
def demo(app):
    seed_demo_data()


def evaluate_member_privileges():
    rows = db.session.execute(select(Privilege, Membership).where(IS_PRIVILEGE_ELIGIBLE))
    events = list_rows(UsageEvent)
    return {
        privilege.title: evaluate_privilege(
            privilege.rule,
            select_anchor_date(privilege.rule, membership.membership_start_date, None),
            [event for event in events if event.privilege_id == privilege.id],
            get_now().astimezone().date(),
        )
        for privilege, membership in rows
    }


def test_catalog_covers_every_type_category_and_publication_status(demo):
    privileges = list_rows(Privilege)

    assert {row.type for row in list_rows(Organization)} == set(OrganizationType)
    assert {row.category for row in privileges} == set(Category)
    assert {row.status for row in privileges} == set(PublicationStatus)


def test_catalog_has_layout_extremes(demo):
    assert max(len(row.title) for row in list_rows(Privilege)) == 80
    assert [len(row.name) > 60 for row in list_rows(Organization) if not row.logo_url] == [True]


def test_catalog_has_new_and_long_unverified_privileges(demo):
    privileges = [row for row in list_rows(Privilege) if row.published_at]

    assert any(get_now() - row.published_at < timedelta(days=14) for row in privileges)
    assert any((get_now().date() - row.verification_date).days > 90 for row in privileges)


def test_returning_member_has_every_kind_of_privilege(demo):
    statement = select(Privilege).where(IS_PRIVILEGE_ELIGIBLE)

    missing_kinds = [
        kind
        for kind, fields in PRIVILEGE_KINDS.items()
        if not db.session.scalars(statement.filter_by(**fields)).all()
    ]

    assert missing_kinds == []


@pytest.mark.parametrize("day", ["2027-01-01", "2027-03-31", "2028-02-29"])
def test_returning_member_has_every_status_on_any_date(app, day):
    with time_machine.travel(datetime.fromisoformat(day).replace(hour=12, tzinfo=UTC)):
        seed_demo_data()
        evaluations = evaluate_member_privileges()

    assert {evaluation.status for evaluation in evaluations.values()} == set(UsageStatus)
    assert evaluations["Monthly dining credit"].remaining_amount == 2500
    assert evaluations["A free drink every month"].status == UsageStatus.USED


def test_each_login_signs_in_with_its_role_and_onboarding_state(demo, anonymous_client):
    profiles = [
        anonymous_client.post(
            "/auth/login", json={"email": f"{name}@example.com", "password": PASSWORD}
        ).json["profile"]
        for name in ("new", "sam", "editor")
    ]

    assert [(profile["role"], profile["isOnboarded"]) for profile in profiles] == [
        ("member", False),
        ("member", True),
        ("editor", True),
    ]


def test_each_wider_radius_in_portland_adds_branches_for_the_returning_member(demo):
    [profile] = list_rows(Profile, email="sam@example.com")
    client = create_signed_in_client(profile)

    counts = [
        client.post("/nearby", json={"lat": 45.5202, "lon": -122.6742, "radiusKm": radius_km}).json[
            "totalCount"
        ]
        for radius_km in (1, 5, 20)
    ]

    assert 3 <= counts[0] < counts[1] < counts[2]


def test_second_seed_adds_nothing(demo):
    seed_demo_data()

    assert db.session.scalar(select(func.count(Organization.id))) == 12
