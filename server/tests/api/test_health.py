"""GET /healthz."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from perkbell.extensions import db
from perkbell.models import JobRun

NOW = datetime(2026, 3, 10, 7, tzinfo=UTC)


@pytest.mark.parametrize(("age_hours", "status"), [(1, "ok"), (26, "ok"), (27, "degraded")])
def test_health_reports_the_age_of_the_daily_job(anonymous_client, age_hours, status):
    db.session.add(JobRun(name="schedule-reminders", finished_at=NOW - timedelta(hours=age_hours)))
    db.session.commit()

    with time_machine.travel(NOW, tick=False):
        response = anonymous_client.get("/healthz")

    assert response.status_code == 200
    assert response.json == {
        "status": status,
        "database": "up",
        "redis": "up",
        "dailyJobAgeSeconds": age_hours * 3600,
    }


def test_health_before_the_first_daily_job_is_degraded_without_an_age(anonymous_client):
    response = anonymous_client.get("/healthz")

    assert (response.json["status"], response.json["dailyJobAgeSeconds"]) == ("degraded", None)
