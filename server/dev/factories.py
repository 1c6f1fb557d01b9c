"""Factories that commit valid rows, for tests and demo data."""

from datetime import date, timedelta
from functools import cache

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from perkbell.clock import get_now
from perkbell.domain.enums import Category, OrganizationType, PublicationStatus
from perkbell.extensions import db
from perkbell.models import Branch, Campaign, Membership, Organization, Privilege, Profile

PASSWORD = "perkbell-demo"


@cache
def get_password_hash() -> str:
    return generate_password_hash(PASSWORD)


class RowFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class ProfileFactory(RowFactory):
    class Meta:
        model = Profile

    email = Sequence(lambda index: f"member{index}@example.com")
    password_hash = LazyFunction(get_password_hash)
    is_onboarded = True


class OrganizationFactory(RowFactory):
    class Meta:
        model = Organization

    name = Sequence(lambda index: f"Organization {index}")
    type = OrganizationType.BANK
    website_url = "https://organization.example/"
    status = PublicationStatus.PUBLISHED


class OrganizationRowFactory(RowFactory):
    """Pass `organization=` to use an existing one."""

    class Meta:
        abstract = True

    organization = SubFactory(OrganizationFactory)
    status = PublicationStatus.PUBLISHED


class CampaignFactory(OrganizationRowFactory):
    class Meta:
        model = Campaign

    title = Sequence(lambda index: f"Campaign {index}")
    page_url = "https://organization.example/campaign"
    starts_at = date(2020, 1, 1)


class PrivilegeFactory(OrganizationRowFactory):
    class Meta:
        model = Privilege

    title = Sequence(lambda index: f"Privilege {index}")
    category = Category.FOOD
    rule_summary = LazyFunction(lambda: ["Show your card at the till"])
    terms = "One per customer."
    channels = LazyFunction(lambda: ["online", "in_store"])
    valid_from = date(2020, 1, 1)
    currency = LazyAttribute(lambda row: "USD" if row.value_amount else None)
    value_amount = None
    redeem_url = "https://organization.example/offer"
    published_at = LazyAttribute(
        lambda row: None if row.status == "draft" else get_now() - timedelta(days=60)
    )


class BranchFactory(OrganizationRowFactory):
    class Meta:
        model = Branch

    name = Sequence(lambda index: f"Branch {index}")
    address = "14 Mill Street"
    lat = 45.52
    lon = -122.68


class MembershipFactory(RowFactory):
    """Pass `profile=` and `organization=` to use existing ones."""

    class Meta:
        model = Membership
        exclude = ("profile", "organization")

    profile = SubFactory(ProfileFactory)
    organization = SubFactory(OrganizationFactory)
    user_id = SelfAttribute("profile.id")
    org_id = SelfAttribute("organization.id")
