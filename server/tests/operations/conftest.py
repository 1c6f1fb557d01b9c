"""Fixtures for tests of the running processes."""

import pytest

from dev.socket_client import SocketClient


@pytest.fixture
def clock():
    """The real time, which the child processes read too."""


@pytest.fixture
def open_socket():
    clients = []

    def create_client(server, auth, origin=None):
        clients.append(SocketClient(server.url, auth, origin))
        return clients[-1]

    yield create_client
    for client in clients:
        client.close()


@pytest.fixture
def connect_socket(open_socket):
    def create_connected_client(server, token):
        client = open_socket(server, {"token": token})
        assert client.receive_event()[0] == "connect"
        return client

    return create_connected_client
