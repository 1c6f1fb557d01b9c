"""The body of the health check."""

from typing import Literal

from perkbell.schemas.base import OutputModel


class HealthOutput(OutputModel):
    status: Literal["ok", "degraded"]
    database: Literal["up"]
    redis: Literal["up", "down"]
    daily_job_age_seconds: int | None
