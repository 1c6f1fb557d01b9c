from datetime import date

import pytest

from dev.factories import ProfileFactory
from perkbell.models import DeletionRequest
from tests.support.accounts import (
    PHONE,
    create_member_rows,
    find_rows_containing,
    list_member_table_names,
    read_last_code,
    register_member,
    request_phone_code,
    run_task,
    sign_in,
    verify_phone_code,
)
from tests.support.clients import create_signed_in_client, create_token_client, run_concurrently
from tests.support.database import list_rows

PERSONAL_VALUES = {
    "email": "ada@example.com",
    "phone": PHONE,
    "display_name": "Ada Lovelace",
    "birth_date": date(1985, 12, 10),
    "push_token": "installation-of-ada",
}


@pytest.fixture
def member(app):
    profile = ProfileFactory(**PERSONAL_VALUES)
    create_member_rows(profile)
    return profile


def find_member_table_names(member):
    return set(find_rows_containing(member.id, member.id.hex, *PERSONAL_VALUES.values()))


def test_deletion_leaves_only_the_finished_request_in_the_schema(client, member):
    assert find_member_table_names(member) == list_member_table_names() - {"deletion_requests"}

    response = client.post("/me/deletion")

    assert response.status_code == 202
    assert find_member_table_names(member) == {"deletion_requests"}
    assert [row.status for row in list_rows(DeletionRequest)] == ["done"]


def test_deletion_keeps_the_rows_of_other_members(client):
    other_member = ProfileFactory()
    create_member_rows(other_member)
    create_signed_in_client(other_member)
    expected_rows = find_rows_containing(other_member.id, other_member.email)

    client.post("/me/deletion")

    assert find_rows_containing(other_member.id, other_member.email) == expected_rows


def test_other_phones_are_told_that_the_account_was_deleted(client, member):
    other_phone_client = create_signed_in_client(member)

    client.post("/me/deletion")

    response = other_phone_client.get("/me")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_deleted_member_cannot_sign_in(anonymous_client, client):
    client.post("/me/deletion")

    assert sign_in(anonymous_client, PERSONAL_VALUES["email"]).status_code == 401


def test_same_email_registers_again_and_starts_empty_before_the_task_runs(
    anonymous_client, client, broker_outage
):
    client.post("/me/deletion")

    token = register_member(anonymous_client, PERSONAL_VALUES["email"]).json["token"]

    assert create_token_client(token).get("/memberships").json["items"] == []


def test_same_phone_signs_in_to_a_new_profile(anonymous_client, client, member, gateways):
    client.post("/me/deletion")
    request_phone_code(anonymous_client)

    response = verify_phone_code(anonymous_client, read_last_code(gateways.sms))

    assert response.json["profile"]["id"] != str(member.id)


def test_deletion_from_two_phones_at_once_makes_one_request(client, member):
    other_phone_client = create_signed_in_client(member)

    responses = run_concurrently(
        lambda: client.post("/me/deletion"), lambda: other_phone_client.post("/me/deletion")
    )

    assert sorted(response.status_code for response in responses) == [202, 401]


def test_deletion_removes_personal_data_at_once_while_redis_is_down(client, member, redis_outage):
    assert client.post("/me/deletion").status_code == 202

    assert find_rows_containing(member.password_hash, *PERSONAL_VALUES.values()) == {}
    assert find_member_table_names(member) == {"profiles", "catalog_changes", "deletion_requests"}


def test_sweep_finishes_a_request_whose_task_was_not_queued(app, client, member, redis_outage):
    client.post("/me/deletion")

    run_task(app, "accounts.sweep_deletions")

    assert find_member_table_names(member) == {"deletion_requests"}
    assert [row.status for row in list_rows(DeletionRequest)] == ["done"]
