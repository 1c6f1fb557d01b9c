"""Single-use codes that prove control of an email or a phone.

A request stores a row without a code. The task that sends the code also generates it, so that
neither the code nor its recipient passes through the broker or appears in Celery's logs.
"""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from perkbell.clock import get_now
from perkbell.errors import InvalidFieldError, ServiceUnavailableError
from perkbell.extensions import db
from perkbell.models import Profile, VerificationCode
from perkbell.models.account import CodePurpose
from perkbell.schemas.auth import CodeRequestOutput
from perkbell.services.code_messages import require_gateway, send_code_message
from perkbell.services.keyed_hashes import compute_keyed_hash
from perkbell.task_queue import enqueue_task

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_AFTER_SECONDS = 30
SEND_CODE_TASK = "accounts.send_code"


def hash_code(code_id: UUID, code: str) -> str:
    return compute_keyed_hash(f"{code_id}:{code}")


def lock_usable_code(*conditions: ColumnElement[bool]) -> VerificationCode | None:
    return db.session.scalar(
        select(VerificationCode)
        .where(
            *conditions,
            VerificationCode.expires_at > get_now(),
            VerificationCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update()
    )


def request_code(purpose: CodePurpose, recipient: str) -> CodeRequestOutput:
    """Replace any earlier code. The work is the same whether or not `recipient` has an account."""
    require_gateway(purpose)
    # A new ID, so that a queued task of an earlier request finds no row.
    code_id = uuid4()
    values = {
        "id": code_id,
        "code_hash": None,
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(VerificationCode)
        .values(purpose=purpose, recipient=recipient, **values)
        .on_conflict_do_update(index_elements=["purpose", "recipient"], set_=values)
    )
    db.session.commit()
    if not enqueue_task(SEND_CODE_TASK, str(code_id)):
        raise ServiceUnavailableError("service_unavailable", "The task broker is unavailable.")
    return CodeRequestOutput(
        resend_after_seconds=RESEND_AFTER_SECONDS, expires_in_seconds=CODE_LIFETIME.seconds
    )


def is_deliverable(row: VerificationCode) -> bool:
    """A phone code can create an account. An email code needs an existing one."""
    return row.purpose == CodePurpose.PHONE_SIGN_IN or bool(
        db.session.scalar(select(exists().where(Profile.email == row.recipient)))
    )


def send_code(code_id: UUID) -> None:
    row = lock_usable_code(VerificationCode.id == code_id)
    if row is None or not is_deliverable(row):
        return
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    row.code_hash = hash_code(row.id, code)
    row.expires_at = get_now() + CODE_LIFETIME
    db.session.commit()
    send_code_message(row.purpose, row.recipient, code, CODE_LIFETIME)


def consume_code(purpose: CodePurpose, recipient: str, code: str) -> None:
    """Delete the code if it matches, or count the attempt and raise. Commits in both cases."""
    row = lock_usable_code(
        VerificationCode.purpose == purpose, VerificationCode.recipient == recipient
    )
    if row is None:
        message = "The code has expired, was used or has no attempts left."
        raise InvalidFieldError("code", "expired_code", message)
    if not hmac.compare_digest(row.code_hash or "", hash_code(row.id, code)):
        row.attempt_count += 1
        db.session.commit()
        attempts_left = MAX_ATTEMPT_COUNT - row.attempt_count
        raise InvalidFieldError(
            "code", "invalid_code", "The code is wrong.", attempts_left=attempts_left
        )
    db.session.delete(row)
    db.session.commit()
