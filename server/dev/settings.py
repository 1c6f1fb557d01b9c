"""Settings with defaults for a PostgreSQL and a Redis on this computer."""

import os
from pathlib import Path
from typing import Any

from perkbell.config import Settings

DEFAULT_DATABASE_URL = "postgresql:///perkbell_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def load_development_settings(**overrides: Any) -> Settings:
    defaults = {
        "database_url": DEFAULT_DATABASE_URL,
        "redis_url": DEFAULT_REDIS_URL,
        "jwt_secret_key": "development-only-key-that-protects-nothing",
        "redis_key_prefix": "perkbell_dev",
        "upload_directory": DATA_DIRECTORY / "uploads",
        "public_url": "http://localhost:5050",
    }
    unset_defaults: dict[str, Any] = {
        name: value for name, value in defaults.items() if name.upper() not in os.environ
    }
    return Settings(**{**unset_defaults, **overrides})
