"""HTTP clients for tests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from flask.testing import FlaskClient

from perkbell.services.sessions import create_session


class IsolatedClient(FlaskClient):
    """Gives each request its own application context, and so its own database session."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_token_client(token):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_signed_in_client(profile):
    return create_token_client(create_session(profile).token)


def run_concurrently(*functions):
    """Start every function at the same moment, and return their results in order."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def get_field_error_codes(response):
    assert response.status_code == 422, response.json
    return {field: error["code"] for field, error in response.json["fieldErrors"].items()}
