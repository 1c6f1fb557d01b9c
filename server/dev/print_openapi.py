"""Prints the OpenAPI document. It needs neither PostgreSQL nor Redis."""

import json

from dev.wsgi import app

if __name__ == "__main__":
    with app.app_context():
        print(json.dumps(app.spec, indent=2, sort_keys=True))
