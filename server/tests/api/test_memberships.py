from functools import partial
from uuid import uuid4

import pytest

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.models import UsageEvent, UserPrivilegeState
from perkbell.services.memberships import MAX_MEMBERSHIP_COUNT
from tests.support.clients import get_field_error_codes, run_concurrently
from tests.support.database import list_rows


def add_membership(client, organization, **fields):
    return client.post("/memberships", json={"orgId": str(organization.id), **fields})


def test_created_membership_is_listed(client):
    response = add_membership(client, OrganizationFactory(tiers=["Gold"]), tier="Gold")

    assert response.status_code == 201
    assert client.get("/memberships").json["items"] == [response.json]


def test_same_membership_submitted_at_once_is_created_once(client):
    submit = partial(add_membership, client, OrganizationFactory())

    responses = run_concurrently(submit, submit, submit)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(("tier", "expected_code"), [(None, "missing"), ("Tin", "unknown_tier")])
def test_tier_must_be_one_of_the_organization(client, tier, expected_code):
    response = add_membership(client, OrganizationFactory(tiers=["Gold"]), tier=tier)

    assert get_field_error_codes(response) == {"tier": expected_code}


def test_nickname_over_40_characters_is_refused(client):
    response = add_membership(client, OrganizationFactory(), nickname="x" * 41)

    assert get_field_error_codes(response) == {"nickname": "string_too_long"}


def test_archived_organization_cannot_be_added(client):
    response = add_membership(client, OrganizationFactory(status="archived"))

    assert get_field_error_codes(response) == {"orgId": "organization_archived"}


def test_membership_past_the_limit_is_refused(client, member):
    MembershipFactory.create_batch(MAX_MEMBERSHIP_COUNT, profile=member)

    response = add_membership(client, OrganizationFactory())

    assert get_field_error_codes(response) == {"orgId": "membership_limit"}


def test_update_changes_only_the_fields_that_were_sent(client):
    organization = OrganizationFactory(tiers=["Silver", "Gold"])
    membership = add_membership(client, organization, tier="Silver", nickname="Everyday").json

    response = client.patch(f"/memberships/{membership['id']}", json={"tier": "Gold"})

    assert response.json == {**membership, "tier": "Gold"}


def test_removal_deletes_states_and_usage_events(client):
    privilege = PrivilegeFactory()
    membership = add_membership(client, privilege.organization).json
    usage_event = {"id": str(uuid4()), "usageDate": "2024-05-01"}
    assert client.put(f"/states/{privilege.id}", json={"usageEvent": usage_event}).json["usedCount"]

    client.delete(f"/memberships/{membership['id']}")

    assert list_rows(UserPrivilegeState) == list_rows(UsageEvent) == []
