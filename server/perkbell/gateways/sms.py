"""Sends text messages through the operator's HTTP endpoint at SMS_GATEWAY_URL.

Each message is one request:

    POST <SMS_GATEWAY_URL>
    Content-Type: application/json

    {"to": "+12025550123", "text": "123456 is your Perkbell code. ..."}

`to` is in E.164. Credentials in the URL (`https://user:password@host/path`) are sent as HTTP Basic
authentication. A 2xx status means accepted. Any other status, or no answer within
`TIMEOUT_SECONDS`, is a failure that the sending task retries.
"""

from http import HTTPStatus

import requests

from perkbell.gateways.interfaces import DeliveryError

TIMEOUT_SECONDS = 10


class HttpSmsGateway:
    def __init__(self, url: str) -> None:
        self.url = url

    def send(self, phone: str, text: str) -> None:
        try:
            # A followed redirect turns into a GET, whose 200 would hide the lost message.
            response = requests.post(
                self.url,
                json={"to": phone, "text": text},
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The text of a requests error quotes the URL, which can hold credentials.
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}.") from None
        if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
            raise DeliveryError(f"SMS delivery failed with status {response.status_code}.")
