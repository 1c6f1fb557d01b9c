"""Tasks that send codes and finish deletions."""

from typing import Any
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from perkbell.gateways.interfaces import DeliveryError
from perkbell.services import account_deletion, verification_codes

SWEEP_DELETIONS_TASK = "accounts.sweep_deletions"

BEAT_SCHEDULE: dict[str, Any] = {
    SWEEP_DELETIONS_TASK: {"task": SWEEP_DELETIONS_TASK, "schedule": crontab(hour=3, minute=0)},
}


@shared_task(
    name=verification_codes.SEND_CODE_TASK,
    autoretry_for=(DeliveryError, OperationalError),
    retry_backoff=5,
    max_retries=3,
)
def send_code(code_id: str) -> None:
    verification_codes.send_code(UUID(code_id))


@shared_task(name=account_deletion.FINISH_DELETION_TASK)
def finish_deletion(request_id: str) -> None:
    account_deletion.finish_deletion(UUID(request_id))


@shared_task(name=SWEEP_DELETIONS_TASK)
def sweep_deletions() -> None:
    """Finish the requests whose task was never queued or failed."""
    for request_id in account_deletion.list_pending_request_ids():
        account_deletion.finish_deletion(request_id)
