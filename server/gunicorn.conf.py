"""gunicorn's settings. It reads this file from the working directory."""

import gc
import os

import gevent
from gunicorn.workers.base import Worker

# Each worker opens up to 15 database connections, and PostgreSQL allows 100 by default.
MAX_DEFAULT_WORKER_COUNT = 4
SHUTDOWN_POLL_SECONDS = 0.5

bind = f"{os.environ.get('BIND_ADDRESS', '0.0.0.0')}:{os.environ.get('PORT', '5050')}"
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, MAX_DEFAULT_WORKER_COUNT)))
worker_class = "gevent"
# Open sockets count against this limit, and a full worker accepts no HTTP request.
worker_connections = 10_000
# psycopg blocks the whole worker if it is imported before gevent patches the standard library.
preload_app = False
# The catalog cursor of a member with 200 memberships has about 3,000 characters.
limit_request_line = 8190
# Longer than a reverse proxy's idle timeout, so that the proxy closes a connection first.
keepalive = 75
graceful_timeout = 20
# The application logs each request itself, without the query string.
accesslog = None
# Unused, and every instance of one user would bind the same path.
control_socket_disable = True


def close_sockets_at_shutdown(worker: Worker) -> None:
    """Make phones reconnect elsewhere. Their sockets would otherwise last `graceful_timeout`."""
    while worker.alive:
        gevent.sleep(SHUTDOWN_POLL_SECONDS)
    worker.wsgi.extensions["socketio"].server.eio.disconnect()


def post_worker_init(worker: Worker) -> None:
    # The loaded modules never become garbage, so collections can skip them.
    gc.freeze()
    gevent.spawn(close_sockets_at_shutdown, worker)
