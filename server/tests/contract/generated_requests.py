"""Builds requests for an OpenAPI operation: generated ones, and variants with an edge value."""

import json
from dataclasses import dataclass, replace
from io import BytesIO
from urllib.parse import quote

from hypothesis import HealthCheck, Phase, given, settings

EXAMPLE_COUNT = 6
EDGE_TEXTS = ["\0\0\0", "\ud800\ud800\ud800", "%_\\'\"", "9" * 30, "0001-01-01", "../../UTC"]
EDGE_NUMBERS = [2**63, -(2**63), float("nan")]
NESTED_LIST = json.loads("[" * 300 + "]" * 300)
EDGE_VALUES = [*EDGE_TEXTS, *EDGE_NUMBERS, "9999-12-31T23:59:59-23:59", "", None, NESTED_LIST]
EDGE_BODIES = [b"", b"null", b"[]", b"{", b"\xff", b"[" * 50_000, b"9" * 5000, b'{"\\ud800":0}']


@dataclass(frozen=True)
class Request:
    path: dict
    query: dict
    body: dict | bytes | None


def generate_requests(operation):
    """The same requests on every run. The first is the smallest that the schema allows."""
    requests = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy())
    def collect_request(case):
        body = case.body if isinstance(case.body, dict) else None
        requests.append(Request(case.path_parameters or {}, case.query or {}, body))

    collect_request()
    return requests


def generate_edge_values(value):
    """Yield replacements for `value`, and copies of it with one nested value replaced."""
    yield from EDGE_VALUES
    if isinstance(value, list):
        yield from ([edge_value] for edge_value in EDGE_VALUES)
    if isinstance(value, dict):
        yield from ({edge_text: edge_text} for edge_text in EDGE_TEXTS)
        for name, item in value.items():
            yield from ({**value, name: edge_value} for edge_value in generate_edge_values(item))


def generate_edge_requests(base_request, requests):
    """Yield `base_request` with each field that `requests` use set to each edge value."""
    for location in ("path", "query"):
        for name in sorted({name for request in requests for name in getattr(request, location)}):
            for edge_text in EDGE_TEXTS:
                values = {**getattr(base_request, location), name: edge_text}
                yield replace(base_request, **{location: values})
    if base_request.body is None:
        return
    yield from (replace(base_request, body=body) for body in EDGE_BODIES)
    examples = {
        name: value
        for request in requests
        for name, value in (request.body or {}).items()
        if value is not None
    }
    for name, example in examples.items():
        for edge_value in generate_edge_values(example):
            yield replace(base_request, body={**base_request.body, name: edge_value})


def encode_text(value):
    text = value if isinstance(value, str) else json.dumps(value)
    return text.encode(errors="surrogatepass")


def encode_form(body):
    return {
        name: (BytesIO(value), "upload.csv")
        if isinstance(value, bytes)
        else encode_text(value).decode(errors="replace")
        for name, value in body.items()
    }


def send_request(client, operation, request):
    path_values = {name: quote(encode_text(value), safe="") for name, value in request.path.items()}
    query = "&".join(f"{name}={quote(encode_text(value))}" for name, value in request.query.items())
    content_type = next(iter(operation.get_request_payload_content_types()), None)
    data = request.body
    if isinstance(data, dict):
        data = json.dumps(data) if content_type == "application/json" else encode_form(data)
    return client.open(
        operation.path.format(**path_values),
        method=operation.method.upper(),
        query_string=query,
        data=data,
        content_type=content_type,
        buffered=True,
    )
