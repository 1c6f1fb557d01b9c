import pytest

from tests.support.clients import get_field_error_codes


def test_update_changes_only_the_fields_that_were_sent(client):
    profile = client.get("/me").json

    response = client.patch("/me", json={"timeZone": "Pacific/Auckland"})

    assert response.json == {**profile, "timeZone": "Pacific/Auckland"}


@pytest.mark.parametrize(
    ("body", "expected_codes"),
    [
        ({"role": "editor"}, {"role": "extra_forbidden"}),
        ({"timeZone": "Mars/Olympus"}, {"timeZone": "unknown_time_zone"}),
        ({"quietStart": "24:00"}, {"quietStart": "string_pattern_mismatch"}),
        ({"reminderLeadDays": [2]}, {"reminderLeadDays.0": "literal_error"}),
        ({"reminderLeadDays": []}, {"reminderLeadDays": "too_short"}),
        ({"birthDate": "2199-01-01"}, {"birthDate": "date_in_future"}),
        ({"emailRemindersEnabled": True}, {"emailRemindersEnabled": "email_not_confirmed"}),
    ],
)
def test_invalid_update_names_the_field(client, body, expected_codes):
    assert get_field_error_codes(client.patch("/me", json=body)) == expected_codes
