import pytest
from redis import ConnectionPool

from perkbell.extensions import limiter
from perkbell.signal_bus import get_signal_bus
from perkbell.tasks.celery_app import create_celery_app


@pytest.fixture
def broker_outage(app, settings, closed_port):
    eager_celery_app = app.extensions["celery"]
    redis_url = f"redis://127.0.0.1:{closed_port}/0"
    with create_celery_app(app, settings.model_copy(update={"redis_url": redis_url})):
        yield
    app.extensions["celery"] = eager_celery_app
    eager_celery_app.set_default()
    eager_celery_app.set_current()


@pytest.fixture
def redis_outage(broker_outage, closed_port):
    """The broker, the rate limit storage and the signal bus all refuse connections."""
    pool = ConnectionPool(host="127.0.0.1", port=closed_port)
    with pytest.MonkeyPatch.context() as patch:
        for redis in (limiter.storage.storage, get_signal_bus().redis):
            patch.setattr(redis, "connection_pool", pool)
        yield
