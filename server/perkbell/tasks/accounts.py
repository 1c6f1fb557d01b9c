"""Tasks for accounts."""

from typing import Any

BEAT_SCHEDULE: dict[str, Any] = {}
