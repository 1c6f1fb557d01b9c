"""Carries signals from any process to every API worker, through one Redis channel."""

import logging
import time
from collections import deque
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from typing import NoReturn

from flask import Flask, current_app
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from perkbell.config import CONNECT_TIMEOUT_SECONDS, Settings

PING_INTERVAL_SECONDS = 1
RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class SignalBus:
    def __init__(self, redis: Redis, channel: str) -> None:
        self.redis = redis
        self.channel = channel
        self.has_attempted_subscription = Event()
        self._pending_messages: deque[str] = deque()
        # The interpreter joins this thread at exit, so a CLI command's last signal is published.
        self._publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="signal-publisher")

    def publish(self, message: str) -> None:
        """Return at once, so that no write waits for Redis. An outage drops `message`."""
        self._pending_messages.append(message)
        self._publisher.submit(self._publish_pending_messages)

    def _publish_pending_messages(self) -> None:
        # One round trip for the whole backlog, which therefore cannot outgrow one timeout.
        pipeline = self.redis.pipeline(transaction=False)
        while self._pending_messages:
            pipeline.publish(self.channel, self._pending_messages.popleft())
        try:
            pipeline.execute()
        except RedisError as error:
            logger.warning("Signals were dropped: Redis failed with %s", type(error).__name__)

    def listen(
        self, handle_message: Callable[[bytes], None], handle_recovery: Callable[[], None]
    ) -> NoReturn:
        """Call `handle_recovery` after each outage, in which messages may have been lost."""
        while True:
            try:
                self._receive_messages(handle_message, handle_recovery)
            except RedisError as error:
                logger.warning("Signals are paused: Redis failed with %s", type(error).__name__)
            self.has_attempted_subscription.set()
            time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _receive_messages(
        self, handle_message: Callable[[bytes], None], handle_recovery: Callable[[], None]
    ) -> NoReturn:
        with self.redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    # A subscription cannot tell a hung server from an idle channel.
                    self.redis.ping()
                elif message["type"] == "message":
                    handle_message(message["data"])
                elif self.has_attempted_subscription.is_set():
                    handle_recovery()
                else:
                    self.has_attempted_subscription.set()


def register_signal_bus(app: Flask, settings: Settings) -> SignalBus:
    redis = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_keepalive=True,
        retry=Retry(NoBackoff(), retries=0),
    )
    signal_bus = SignalBus(redis, f"{settings.redis_key_prefix}:signals")
    app.extensions["signal_bus"] = signal_bus
    return signal_bus


def get_signal_bus() -> SignalBus:
    signal_bus: SignalBus = current_app.extensions["signal_bus"]
    return signal_bus
