"""Serves the real API on a free loopback port, with a temporary database.

It prints its URL, and cleans up and exits when its standard input closes. Tasks run in the
request that queues them. `--demo` loads the demo data.
"""

from gevent import monkey

monkey.patch_all()

import logging
import sys
from tempfile import TemporaryDirectory

from flask_cors import CORS
from flask_migrate import upgrade
from gevent.fileobject import FileObjectThread
from gevent.pywsgi import WSGIServer

from dev import control
from dev.databases import create_temporary_storage
from dev.demo.seed import seed_demo_data
from dev.gateways import create_fake_gateways
from dev.settings import load_development_settings
from perkbell.application import create_app

# Every test connects from the loopback address, so a per-address limit would couple them.
UNREACHABLE_RATE_LIMIT = "100000 per minute"


def run_server(is_demo: bool) -> None:
    with create_temporary_storage() as storage, TemporaryDirectory() as upload_directory:
        settings = load_development_settings(
            **storage,
            upload_directory=upload_directory,
            rate_limit_sign_in_per_address=UNREACHABLE_RATE_LIMIT,
            rate_limit_code_per_address=UNREACHABLE_RATE_LIMIT,
        )
        app = create_app(settings, create_fake_gateways())
        app.extensions["celery"].conf.task_always_eager = True
        app.register_blueprint(control.blueprint)
        CORS(app, expose_headers=["Retry-After"])
        logging.disable(logging.WARNING)
        with app.app_context():
            upgrade()
            if is_demo:
                seed_demo_data()

        server = WSGIServer(("127.0.0.1", 0), app, log=None)
        server.start()
        print(f"http://127.0.0.1:{server.server_port}", flush=True)
        FileObjectThread(sys.stdin).read()
        server.stop(timeout=0)


if __name__ == "__main__":
    run_server(is_demo="--demo" in sys.argv)
