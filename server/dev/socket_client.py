"""A Socket.IO client without threads or reconnection, for tests and benchmarks."""

import json
from typing import Any

import websocket

RECEIVE_TIMEOUT_SECONDS = 20
# The packet prefixes of Engine.IO 4 and Socket.IO 5.
CLOSE, PING, PONG = "1", "2", "3"
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


class SocketClient:
    def __init__(self, server_url: str, auth: object, origin: str | None = None) -> None:
        self.websocket = websocket.create_connection(
            f"ws{server_url.removeprefix('http')}/socket.io/?EIO=4&transport=websocket",
            timeout=RECEIVE_TIMEOUT_SECONDS,
            origin=origin,
        )
        self.websocket.recv()
        self.websocket.send(CONNECT + ("" if auth is None else json.dumps(auth)))

    def receive_event(self) -> tuple[str, Any]:
        """Return the next event's name and payload. "close" is the end of the transport."""
        while (packet := str(self.websocket.recv())) == PING:
            self.websocket.send(PONG)
        if packet in ("", CLOSE):
            return "close", None
        prefix, payload = packet[:2], json.loads(packet[2:] or "null")
        if prefix == EVENT:
            return payload[0], payload[1]
        names = {CONNECT: "connect", DISCONNECT: "disconnect", CONNECT_ERROR: "connect_error"}
        return names[prefix], payload

    def close(self) -> None:
        self.websocket.shutdown()
