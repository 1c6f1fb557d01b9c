import csv
from datetime import date
from io import StringIO

import pytest

from dev.factories import CampaignFactory, PrivilegeFactory
from perkbell.models import Organization, Privilege
from tests.support.clients import get_field_error_codes
from tests.support.database import list_rows

REQUIRED_CELLS = {"Title": "Voucher", "Valid from": "2027-03-31", "Link": "https://bank.example/"}


def build_csv(*rows):
    output = StringIO()
    writer = csv.DictWriter(output, REQUIRED_CELLS | rows[0])
    writer.writeheader()
    writer.writerows(REQUIRED_CELLS | row for row in rows)
    return output.getvalue()


def test_new_privilege_is_a_draft_whatever_its_status_cell_says(import_privileges):
    import_privileges(build_csv({"Status": "published"}))

    [privilege] = list_rows(Privilege)
    assert (privilege.status, privilege.published_at) == ("draft", None)


def test_match_on_title_and_start_updates_mapped_columns_only(import_privileges, organization):
    PrivilegeFactory(organization=organization, title="Voucher", valid_from=date(2027, 3, 31))

    import_privileges(build_csv({"Category": "Travel"}))

    [privilege] = list_rows(Privilege)
    assert (privilege.category, privilege.version) == ("travel", 2)
    assert (privilege.status, privilege.terms) == ("published", "One per customer.")


def test_empty_cell_clears_the_stored_value(import_privileges):
    import_privileges(build_csv({"Valid to": "2027-12-31"}))

    import_privileges(build_csv({"Valid to": ""}))

    assert [privilege.valid_to for privilege in list_rows(Privilege)] == [None]


def test_import_replaces_the_catalog_revision(import_privileges, organization):
    old_revision = organization.catalog_revision

    import_privileges(build_csv({}))

    assert list_rows(Organization)[0].catalog_revision != old_revision


def test_campaign_is_found_by_title_in_the_same_organization(import_privileges, organization):
    CampaignFactory(title="Spring")
    campaign = CampaignFactory(organization=organization, title="Spring")

    import_privileges(build_csv({"Campaign": "spring"}))

    assert list_rows(Privilege)[0].campaign_id == campaign.id


@pytest.mark.parametrize(
    "text",
    [
        *("2027/3/31", "20270331", "31/03/2027", "3/31/27", "31.03.2027", "31-Mar-27"),
        *("March 31st, 2027", "2027-03-31T23:30:00-10:00", "31/03/2027 00:00"),
    ],
)
def test_usual_date_spelling_is_read(import_privileges, text):
    import_privileges(build_csv({"Valid from": text}))

    assert list_rows(Privilege)[0].valid_from == date(2027, 3, 31)


def test_ambiguous_date_asks_for_the_order_with_an_example(import_privileges):
    response = import_privileges(build_csv({"Valid from": "01/02/2027"}))

    assert get_field_error_codes(response) == {"dateOrder": "ambiguous_date_order"}
    assert response.json["fieldErrors"]["dateOrder"]["params"]["example"] == "01/02/2027"


def test_dates_that_prove_both_orders_ask_for_the_order(import_privileges):
    rows = [{"Valid from": text} for text in ("31/03/2027", "04/30/2027", "01/02/2027")]

    response = import_privileges(build_csv(*rows))

    assert get_field_error_codes(response) == {"dateOrder": "ambiguous_date_order"}


@pytest.mark.parametrize(
    ("date_order", "expected"), [("day_first", date(2027, 2, 1)), ("month_first", date(2027, 1, 2))]
)
def test_date_order_decides_an_ambiguous_date(import_privileges, date_order, expected):
    import_privileges(build_csv({"Valid from": "01/02/2027"}), dateOrder=date_order)

    assert list_rows(Privilege)[0].valid_from == expected


def test_another_date_of_the_file_proves_the_order(import_privileges):
    import_privileges(build_csv({"Valid from": "01/02/2027", "Valid to": "31/12/2027"}))

    assert list_rows(Privilege)[0].valid_from == date(2027, 2, 1)


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Value": "4,65", "Currency": "eur"}, {"value_amount": 465, "currency": "EUR"}),
        ({"Value": "1.234,50 €"}, {"value_amount": 123450, "currency": "EUR"}),
        ({"Value": "$1,234.5", "Currency": "CAD"}, {"value_amount": 123450, "currency": "CAD"}),
        ({"Value": "1\u00a0500 JPY"}, {"value_amount": 1500, "currency": "JPY"}),
        ({"Value": "", "Currency": "USD"}, {"value_amount": None, "currency": None}),
        ({"Renews": "Quarterly"}, {"renew_period": "monthly", "renew_interval": 3}),
        ({"Renews": "every 4 years"}, {"renew_period": "yearly", "renew_interval": 4}),
        ({"renewPeriod": "weekly", "renewInterval": "2.0"}, {"renew_interval": 2}),
        ({"Tiers": "gold, PLATINUM"}, {"eligible_tiers": ["Gold", "Platinum"]}),
        ({"Tiers": "All tiers"}, {"eligible_tiers": []}),
        ({"Channels": "In-store and online"}, {"channels": ["in_store", "online"]}),
        ({"Weekdays": "Fri-Mon, Wednesday"}, {"valid_weekdays": [5, 6, 7, 1, 3]}),
        (
            {"Rules": "One, or two\nDine in | Tip"},
            {"rule_summary": ["One, or two", "Dine in", "Tip"]},
        ),
        ({"Rule 1": "First", "Rule 2": "Second"}, {"rule_summary": ["First", "Second"]}),
        ({"Requires enrollment": "TRUE"}, {"requires_enrollment": True}),
    ],
)
def test_cell_spelling_gives_its_value(import_privileges, cells, expected):
    import_privileges(build_csv(cells))

    [privilege] = list_rows(Privilege)
    assert {name: getattr(privilege, name) for name in expected} == expected


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"Value": "1.234", "Currency": "EUR"}, "could mark thousands or decimals"),
        ({"Value": "0.125", "Currency": "EUR"}, "more decimals than EUR"),
        ({"Value": "$10"}, "needs a currency"),
        ({"Value": "£10", "Currency": "EUR"}, "The value is in GBP"),
        ({"Value": "-5", "Currency": "EUR"}, "must be more than 0"),
        ({"Currency": "ABC", "Value": "5"}, "“ABC” is not a currency code"),
        ({"Title": "No"}, "at least 3 characters"),
        ({"Link": "http://bank.example/"}, "starts with https://"),
        ({"Valid from": ""}, "The start date is empty."),
        ({"Valid from": "March 2027"}, "is not a date"),
        ({"Valid from": "2027-02-30"}, "is not a date"),
        ({"Valid from": "46402"}, "Format the column as dates."),
        ({"Valid to": "2027-03-30"}, "ends before it starts"),
        ({"Tiers": "Silver"}, "Its tiers: Gold, Platinum."),
        ({"Campaign": "Spring"}, "no campaign “Spring”"),
        ({"Category": "Pets"}, "is not one of: food,"),
        ({"Rules": "a|b|c|d|e|f|g"}, "at most 6 rules, not 7"),
        ({"Rules": "x" * 121}, "longer than 120 characters"),
        ({"Uses": "1.5"}, "not a whole number"),
        ({"Interval": "2", "Renews": "quarterly"}, "contradicts"),
        ({"Counted from": "birthday"}, "must renew yearly"),
        ({"Credit": "\u274c"}, "is not one of: yes, no."),
    ],
)
def test_bad_cell_is_listed_with_its_column_and_cause(import_privileges, cells, expected_message):
    response = import_privileges(build_csv(cells))

    [error] = response.json["errors"]
    assert (error["rowNumber"], error["column"]) == (2, next(iter(cells)))
    assert expected_message in error["message"]
