import ssl
import subprocess
from contextlib import ExitStack
from dataclasses import replace
from email import message_from_bytes, policy
from traceback import format_exception

import pytest
from aiosmtpd.controller import Controller

from perkbell.gateways.interfaces import DeliveryError, MailMessage
from perkbell.gateways.mail import SmtpMailGateway
from tests.operations.processes import find_free_port

SENDER = "Perkbell <hello@example.com>"
REFUSED_RECIPIENT = "refused@example.com"
MESSAGE = MailMessage("ada@example.com", "Décathlon ends soon", "Grüße\n.\nSecond line\n")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return f"550 No mailbox {REFUSED_RECIPIENT}"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def start_smtp_server(app, monkeypatch):
    """Return a function that starts a server, points Flask-Mail at it and returns its inbox."""

    def start_server(tls_context=None):
        port = find_free_port()
        controller = Controller(RecordingHandler(), "127.0.0.1", port, tls_context=tls_context)
        controller.start()
        exit_stack.callback(controller.stop)
        options = {
            "server": "127.0.0.1",
            "port": port,
            "use_tls": tls_context is not None,
            "default_sender": SENDER,
        }
        for name, value in options.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        return controller.handler.envelopes

    with ExitStack() as exit_stack:
        yield start_server


@pytest.fixture
def tls_context(tmp_path):
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        " -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


def test_message_arrives_intact(start_smtp_server):
    envelopes = start_smtp_server()

    SmtpMailGateway().send(MESSAGE)

    email = message_from_bytes(envelopes[0].content, policy=policy.default)
    assert (email["From"], email["To"]) == (SENDER, MESSAGE.recipient)
    assert email["Subject"] == MESSAGE.subject
    assert email.get_content().splitlines() == MESSAGE.body.splitlines()


def test_long_header_arrives_unencoded(start_smtp_server):
    envelopes = start_smtp_server()
    value = f"<https://perkbell.example/unsubscribe/{'x' * 150}>"

    SmtpMailGateway().send(MailMessage("ada@example.com", "Hi", "Hi", {"List-Unsubscribe": value}))

    assert f"List-Unsubscribe: {value}\r\n".encode() in envelopes[0].content


def test_international_domain_is_encoded_without_loss(start_smtp_server):
    envelopes = start_smtp_server()

    SmtpMailGateway().send(MailMessage("ada@straße.example.com", "Hi", "Hi"))

    assert envelopes[0].rcpt_tos == ["ada@xn--strae-oqa.example.com"]


def test_given_message_id_is_the_only_one(start_smtp_server):
    envelopes = start_smtp_server()

    SmtpMailGateway().send(replace(MESSAGE, message_id="<1@perkbell.example>"))

    email = message_from_bytes(envelopes[0].content)
    assert email.get_all("Message-ID") == ["<1@perkbell.example>"]


def test_connection_lost_after_acceptance_is_not_a_failure(start_smtp_server, monkeypatch):
    async def abort_connection(_handler, server, _session, _envelope):
        server.transport.abort()
        return "221 Bye"

    monkeypatch.setattr(RecordingHandler, "handle_QUIT", abort_connection, raising=False)
    envelopes = start_smtp_server()

    SmtpMailGateway().send(MESSAGE)

    assert len(envelopes) == 1


def test_refusal_raises_an_error_without_the_recipient(start_smtp_server):
    start_smtp_server()

    with pytest.raises(DeliveryError) as error_info:
        SmtpMailGateway().send(MailMessage(REFUSED_RECIPIENT, "Hi", "Hi"))

    assert REFUSED_RECIPIENT not in "".join(format_exception(error_info.value))


def test_trusted_certificate_is_accepted(start_smtp_server, tls_context, tmp_path, monkeypatch):
    envelopes = start_smtp_server(tls_context)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))

    SmtpMailGateway().send(MESSAGE)

    assert len(envelopes) == 1


def test_untrusted_certificate_is_refused(start_smtp_server, tls_context):
    start_smtp_server(tls_context)

    with pytest.raises(DeliveryError, match="SSLCertVerificationError"):
        SmtpMailGateway().send(MESSAGE)
