"""The editors' review list: reports, then suggestions, then unverified privileges, oldest first.

A cursor holds the sort key of the last item, not only its ID: reviewing an item changes or
removes that key while the editor pages.
"""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Date,
    Row,
    Select,
    SQLColumnExpression,
    Subquery,
    case,
    cast,
    func,
    literal,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.orm import joinedload

from perkbell.domain.enums import PublicationStatus
from perkbell.extensions import db
from perkbell.models import Feedback, Organization, Privilege
from perkbell.schemas.feedback import (
    ReviewItemOutput,
    ReviewItemType,
    ReviewPageOutput,
    ReviewQuery,
)
from perkbell.services.listing import PAGE_SIZE

VERIFICATION_INTERVAL = timedelta(days=90)
ITEM_TYPES = list(ReviewItemType)
REPORT_RANK, SUGGESTION_RANK, UNVERIFIED_RANK = range(len(ITEM_TYPES))


def convert_to_microseconds(time: SQLColumnExpression[Any]) -> SQLColumnExpression[int]:
    return cast(func.date_part("epoch", time) * 1_000_000, BigInteger)


def select_review_keys(today: date) -> Subquery:
    """Return `rank`, `microseconds`, `id` and `privilege_id` of every item."""
    open_feedback: Select[int, int, UUID, UUID | None] = select(
        case((Feedback.privilege_id.is_(None), SUGGESTION_RANK), else_=REPORT_RANK).label("rank"),
        convert_to_microseconds(Feedback.created_at).label("microseconds"),
        Feedback.id,
        Feedback.privilege_id,
    ).where(Feedback.resolved_at.is_(None))
    verification_date = func.coalesce(
        Privilege.verification_date, cast(Privilege.published_at, Date)
    )
    unverified_privileges = (
        select(
            literal(UNVERIFIED_RANK),
            convert_to_microseconds(verification_date),
            Privilege.id,
            Privilege.id,
        )
        .join(Privilege.organization)
        .where(
            Privilege.status == PublicationStatus.PUBLISHED,
            Organization.status == PublicationStatus.PUBLISHED,
            verification_date <= today - VERIFICATION_INTERVAL,
            func.coalesce(Privilege.valid_to, today) >= today,
        )
    )
    return union_all(open_feedback, unverified_privileges).subquery()


def encode_cursor(key: Row[Any]) -> str:
    return f"{key.rank}_{key.microseconds}_{key.id.hex}"


def decode_cursor(cursor: str) -> tuple[int, int, UUID]:
    rank, microseconds, row_id = cursor.split("_")
    return int(rank), int(microseconds), UUID(row_id)


def load_review_items(keys: Sequence[Row[Any]]) -> list[ReviewItemOutput]:
    feedback_rows = db.session.scalars(
        select(Feedback).where(Feedback.id.in_([key.id for key in keys]))
    )
    privileges = db.session.scalars(
        select(Privilege)
        .options(joinedload(Privilege.organization))
        .where(Privilege.id.in_([key.privilege_id for key in keys]))
    )
    feedback_by_id = {feedback.id: feedback for feedback in feedback_rows}
    privilege_by_id = {privilege.id: privilege for privilege in privileges}
    return [
        ReviewItemOutput.model_validate(
            {
                "id": key.id,
                "type": ITEM_TYPES[key.rank],
                "feedback": feedback_by_id.get(key.id),
                "privilege": privilege_by_id.get(key.privilege_id),
            }
        )
        for key in keys
        # A member's feedback is deleted with the account, possibly since `keys` were read.
        if key.rank == UNVERIFIED_RANK or key.id in feedback_by_id
    ]


def list_review_items(query: ReviewQuery, today: date) -> ReviewPageOutput:
    all_keys = select_review_keys(today)
    sort_key = (all_keys.c.rank, all_keys.c.microseconds, all_keys.c.id)
    statement = select(all_keys).order_by(*sort_key).limit(PAGE_SIZE + 1)
    if query.type:
        statement = statement.where(all_keys.c.rank == ITEM_TYPES.index(query.type))
    if query.cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(query.cursor))
    keys = db.session.execute(statement).all()
    count_by_rank = dict(
        db.session.execute(select(all_keys.c.rank, func.count()).group_by(all_keys.c.rank)).all()
    )
    return ReviewPageOutput(
        items=load_review_items(keys[:PAGE_SIZE]),
        next_cursor=encode_cursor(keys[PAGE_SIZE - 1]) if len(keys) > PAGE_SIZE else None,
        report_count=count_by_rank.get(REPORT_RANK, 0),
        suggestion_count=count_by_rank.get(SUGGESTION_RANK, 0),
        unverified_count=count_by_rank.get(UNVERIFIED_RANK, 0),
    )
