"""No route runs more queries when the member, the catalog or the upload has more rows."""

from collections import defaultdict
from uuid import uuid4

import pytest

from tests.query_counts.requests import ROUTES, build_request
from tests.query_counts.rows import create_rows
from tests.support.clients import create_signed_in_client
from tests.support.database import record_queries


def count_queries(route, row_count):
    rows = create_rows(row_count)
    client, request = create_signed_in_client(rows.profile), build_request(route, rows)
    with record_queries() as statements, client.open(**request) as response:
        assert response.status_code < 300, response.text
    return len(statements)


@pytest.mark.parametrize("route", ROUTES)
def test_query_count_is_the_same_with_more_rows(app, route):
    assert count_queries(route, row_count=1) == count_queries(route, row_count=3)


def test_every_route_is_counted(app):
    adapter = app.url_map.bind("localhost")
    requests = [route.format_map(defaultdict(uuid4)).partition("?")[0].split() for route in ROUTES]

    counted_endpoints = {adapter.match(path, method)[0] for method, path in requests}

    assert counted_endpoints == app.view_functions.keys()
