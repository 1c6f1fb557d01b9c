"""The development entry point: the real server with fake gateways."""

import logging

from flask_cors import CORS

from dev.gateways import create_fake_gateways
from dev.settings import load_development_settings
from perkbell.application import create_app

logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s", datefmt="%H:%M:%S")
logging.getLogger("perkbell").setLevel(logging.INFO)

app = create_app(load_development_settings(), create_fake_gateways())
celery_app = app.extensions["celery"]
# The browser preview is served from another port. Phones need no CORS.
CORS(app, origins=[r"http://(localhost|127\.0\.0\.1):\d+$"], expose_headers=["Retry-After"])
