import re
from threading import Thread
from traceback import format_exception
from types import SimpleNamespace

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from perkbell.gateways.interfaces import DeliveryError
from perkbell.gateways.sms import HttpSmsGateway
from tests.operations.processes import (
    LoggedProcess,
    build_environment,
    get_procfile_command,
    wait_until,
)
from tests.support.accounts import PHONE, request_phone_code, verify_phone_code


@pytest.fixture
def endpoint(monkeypatch):
    """A server that records each request and answers with the status in its path."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    requests = []

    @Request.application
    def handle_request(request):
        request.get_data()
        requests.append(request)
        return Response(status=int(request.path[1:]), headers={"Location": "/200"})

    server = make_server("127.0.0.1", 0, handle_request)
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    yield SimpleNamespace(host=f"127.0.0.1:{server.port}", requests=requests)
    server.shutdown()
    thread.join()


def test_message_is_posted_as_json(endpoint):
    HttpSmsGateway(f"http://{endpoint.host}/202").send(PHONE, "Hello")

    [request] = endpoint.requests
    assert (request.method, request.json) == ("POST", {"to": PHONE, "text": "Hello"})


def test_credentials_in_the_url_become_basic_authentication(endpoint):
    HttpSmsGateway(f"http://perkbell:secret@{endpoint.host}/200").send(PHONE, "Hello")

    authorization = endpoint.requests[0].authorization
    assert (authorization.username, authorization.password) == ("perkbell", "secret")


@pytest.mark.parametrize("status_code", [302, 401, 500])
def test_status_outside_2xx_is_a_delivery_error(endpoint, status_code):
    with pytest.raises(DeliveryError, match=str(status_code)):
        HttpSmsGateway(f"http://{endpoint.host}/{status_code}").send(PHONE, "Hello")


def test_refused_connection_raises_an_error_without_the_url(closed_port, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    gateway = HttpSmsGateway(f"http://127.0.0.1:{closed_port}/?key=secret")

    with pytest.raises(DeliveryError) as error_info:
        gateway.send(PHONE, "Hello")

    assert "key=secret" not in "".join(format_exception(error_info.value))


def test_worker_delivers_a_working_code_and_does_not_log_it(
    app, anonymous_client, settings, endpoint, tmp_path, monkeypatch
):
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", False)
    environment = build_environment(settings, SMS_GATEWAY_URL=f"http://{endpoint.host}/200")
    command = [*get_procfile_command("worker"), "--concurrency=1"]

    with LoggedProcess(command, environment, tmp_path / "worker.log") as worker:
        request_phone_code(anonymous_client)
        [request] = wait_until(lambda: endpoint.requests)

    code = request.json["text"][:6]
    log_text = worker.log_path.read_text()
    assert verify_phone_code(anonymous_client, code).status_code == 200
    assert "accounts.send_code" in log_text
    assert not re.search(rf"{re.escape(PHONE)}|\b{code}\b", log_text)
