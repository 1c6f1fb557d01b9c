"""Sends text messages through the operator's HTTP endpoint at SMS_GATEWAY_URL."""

import requests

from perkbell.gateways.interfaces import DeliveryError

TIMEOUT_SECONDS = 10


class HttpSmsGateway:
    def __init__(self, url: str) -> None:
        self.url = url

    def send(self, phone: str, text: str) -> None:
        try:
            response = requests.post(
                self.url, json={"to": phone, "text": text}, timeout=TIMEOUT_SECONDS
            )
            response.raise_for_status()
        except requests.RequestException as error:
            # The text of a requests error quotes the URL, which can hold credentials.
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}.") from None
