"""The production entry point, for gunicorn, Celery and the flask command."""

from perkbell.application import create_app
from perkbell.config import load_settings
from perkbell.gateways.interfaces import Gateways
from perkbell.gateways.mail import SmtpMailGateway
from perkbell.gateways.push import SocketPushGateway
from perkbell.gateways.sms import HttpSmsGateway
from perkbell.json_logging import configure_json_logging

settings = load_settings()
configure_json_logging()
app = create_app(
    settings,
    Gateways(
        push=SocketPushGateway(),
        mail=SmtpMailGateway() if settings.mail_server else None,
        sms=HttpSmsGateway(settings.sms_gateway_url) if settings.sms_gateway_url else None,
    ),
)
celery_app = app.extensions["celery"]
