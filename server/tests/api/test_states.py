from datetime import UTC, date, datetime
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.extensions import db
from tests.support.clients import get_field_error_codes, run_concurrently


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(datetime(2027, 2, 2, 12, tzinfo=UTC)):
        yield


@pytest.fixture
def create_privilege(member):
    organization = OrganizationFactory()
    MembershipFactory(profile=member, organization=organization)
    return partial(PrivilegeFactory, organization=organization)


def build_event(**fields):
    return {"id": str(uuid4()), "usageDate": "2027-02-02", **fields}


def put_event(client, privilege, event):
    return client.put(f"/states/{privilege.id}", json={"usageEvent": event})


def get_only_state(client):
    (state,) = client.get("/states").json["items"]
    return state


def test_flag_update_keeps_the_other_flags(client, create_privilege):
    path = f"/states/{create_privilege().id}"
    client.put(path, json={"remind": False})

    state = client.put(path, json={"dismissed": True}).json

    assert (state["remind"], state["dismissed"], state["isEnrolled"]) == (False, True, False)


def test_same_event_submitted_at_once_counts_once(client, create_privilege):
    submit = partial(put_event, client, create_privilege(), build_event())

    responses = run_concurrently(submit, submit, submit)

    assert [response.json["usedCount"] for response in responses] == [1, 1, 1]


def test_replayed_event_does_not_undo_its_reversal(client, create_privilege):
    privilege, event = create_privilege(), build_event()
    put_event(client, privilege, event)
    put_event(client, privilege, {**event, "isReverted": True})

    assert put_event(client, privilege, event).json["usedCount"] == 0


def test_use_counts_in_the_period_of_its_date(client, create_privilege):
    privilege = create_privilege(renew_period="monthly", valid_from=date(2027, 1, 1))

    state = put_event(client, privilege, build_event(usageDate="2027-01-31")).json

    assert (state["periodStart"], state["usedCount"]) == ("2027-02-01", 0)


@pytest.mark.parametrize(
    "fields",
    [{"status": "archived"}, {"valid_to": date(2027, 1, 1)}, {"eligible_tiers": ["Gold"]}],
)
def test_use_of_a_privilege_that_is_no_longer_available_is_accepted(
    client, create_privilege, fields
):
    assert put_event(client, create_privilege(**fields), build_event()).status_code == 200


def test_use_without_a_membership_is_not_found(client):
    assert put_event(client, PrivilegeFactory(), build_event()).status_code == 404


def test_use_in_the_future_is_refused(client, create_privilege):
    response = put_event(client, create_privilege(), build_event(usageDate="2027-02-05"))

    assert get_field_error_codes(response) == {"usageEvent.usageDate": "date_in_future"}


def test_event_id_of_another_privilege_is_refused(client, create_privilege):
    event = build_event()
    put_event(client, create_privilege(), event)

    response = put_event(client, create_privilege(), event)

    assert get_field_error_codes(response) == {"usageEvent.id": "id_in_use"}


def test_event_keeps_its_value_after_the_privilege_is_edited(client, create_privilege):
    privilege = create_privilege(value_amount=1400)
    put_event(client, privilege, build_event())

    privilege.value_amount = 9900
    db.session.commit()

    assert get_only_state(client)["usageEvents"][0]["valueAmount"] == 1400


def test_credit_use_without_an_amount_is_worth_the_balance(client, create_privilege):
    privilege = create_privilege(value_amount=1000, is_credit=True)
    put_event(client, privilege, build_event(amount=465))

    state = put_event(client, privilege, build_event()).json

    assert [event["valueAmount"] for event in state["usageEvents"]] == [465, 535]


def test_replayed_offer_click_counts_once_in_its_category(client, create_privilege):
    path = f"/states/{create_privilege(category='travel').id}"
    body = {"offerClickEvent": {"id": str(uuid4())}}

    client.put(path, json=body)
    client.put(path, json=body)

    (total,) = client.get("/states").json["offerClickTotals"]
    assert (total["category"], total["clickCount"]) == ("travel", 1)
