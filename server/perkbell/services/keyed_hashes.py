"""Hashes of values that are short enough to be found by enumeration without the server's key."""

import hmac

from flask import current_app


def compute_keyed_hash(value: str) -> str:
    return hmac.new(current_app.config["KEYED_HASH_KEY"], value.encode(), "sha256").hexdigest()
