"""The Socket.IO endpoint."""

from flask import Flask
from gevent.monkey import is_module_patched

from perkbell.config import Settings
from perkbell.extensions import socketio


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        transports=["websocket"],
        async_mode="gevent" if is_module_patched("socket") else "threading",
    )
