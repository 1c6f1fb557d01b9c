import pytest

from tests.support.clients import get_field_error_codes


def search_cities(client, query_text):
    return client.get("/cities", query_string={"q": query_text}).json["items"]


def list_labels(client, query_text):
    return [
        f"{city['name']}, {city['region']}, {city['country']}"
        for city in search_cities(client, query_text)
    ]


def test_prefix_lists_largest_city_first_with_region_and_country(client):
    labels = list_labels(client, "portl")

    assert labels[:2] == ["Portland, Oregon, United States", "Portland, Maine, United States"]
    assert "Portlaoise, Leinster, Ireland" in labels


def test_city_has_its_position(client):
    city = search_cities(client, "Portland")[0]

    assert (city["lat"], city["lon"]) == pytest.approx((45.52, -122.68), abs=0.02)


@pytest.mark.parametrize(
    ("query_text", "expected_name"),
    [
        ("munich", "Munich"),
        ("sao pau", "São Paulo"),
        ("lodz", "Łódź"),
        ("İSTANBUL", "Istanbul"),
        ("st louis", "St. Louis"),
    ],
)
def test_search_ignores_case_accents_and_punctuation(client, query_text, expected_name):
    assert search_cities(client, query_text)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query_text", "expected_name"),
    [("roma", "Rome"), ("munchen", "Munich"), ("MÜNCHEN", "Munich"), ("Москва", "Moscow")],
)
def test_name_in_another_language_lists_the_primary_name(client, query_text, expected_name):
    assert search_cities(client, query_text)[0]["name"] == expected_name


def test_short_prefix_lists_ten_distinct_cities(client):
    assert len({city["id"] for city in search_cities(client, "s")}) == 10


def test_partial_alternate_name_does_not_outrank_primary_names(client):
    assert search_cities(client, "sant")[0]["name"] == "Santiago"


@pytest.mark.parametrize("query_text", ["", "  ", "%", "_", "zzzzqq", "' OR 1=1 --"])
def test_text_that_starts_no_name_finds_nothing(client, query_text):
    assert search_cities(client, query_text) == []


def test_query_over_100_characters_is_422(client):
    assert get_field_error_codes(client.get(f"/cities?q={'a' * 101}")) == {"q": "string_too_long"}
