from datetime import date

import pytest

from dev.factories import (
    MembershipFactory,
    OrganizationFactory,
    PrivilegeFactory,
)


@pytest.fixture
def organization(member):
    organization = OrganizationFactory(tiers=["Silver", "Gold"])
    MembershipFactory(
        profile=member,
        organization=organization,
        tier="Silver",
        membership_start_date=date(2021, 3, 5),
    )
    return organization


@pytest.fixture
def privilege(organization):
    return PrivilegeFactory(organization=organization, uses_per_period=1)
