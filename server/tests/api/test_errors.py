from tests.support.clients import create_token_client, get_field_error_codes


def test_malformed_json_is_invalid_input(client):
    response = client.patch("/me", data="{", content_type="application/json")

    assert get_field_error_codes(response) == {"body": "malformed"}


def test_nul_character_is_invalid_input(client):
    response = client.patch("/me", json={"displayName": "a\0b"})

    assert get_field_error_codes(response) == {"displayName": "nul_character"}


def test_body_over_256_kilobytes_is_refused(client):
    response = client.patch("/me", json={"displayName": "x" * 256_001})

    assert (response.status_code, response.json["code"]) == (413, "body_too_large")


def test_unknown_route_has_the_error_shape(client):
    assert set(client.get("/unknown").json) == {"code", "message"}


def test_malformed_token_is_unauthorized(app):
    assert create_token_client("not-a-token").get("/me").status_code == 401
