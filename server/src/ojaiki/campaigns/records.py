"""The track records that each side of a task sees of the other."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select

from ojaiki.campaigns.models import AdvertiserTotals, Submission, SubmissionStatus
from ojaiki.campaigns.task_schemas import MemberRecord
from ojaiki.core.database import DatabaseSession
from ojaiki.core.statements import build_object_column, fetch_rows, list_schema_columns
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary

MEMBER_COLUMNS = list_schema_columns(User, MemberSummary)
ADVERTISER_RECORD = build_object_column(
    "advertiser", *MEMBER_COLUMNS, AdvertiserTotals.decision_count, AdvertiserTotals.approval_count
)
ADVERTISER_RECORD_STATEMENT = (
    select(ADVERTISER_RECORD).join_from(User, AdvertiserTotals).where(User.id == bindparam("advertiser_id"))
)
EARNER_RECORDS = (
    select(
        *MEMBER_COLUMNS,
        func.count().filter(Submission.status != SubmissionStatus.PENDING).label("decision_count"),
        func.count().filter(Submission.status == SubmissionStatus.APPROVED).label("approval_count"),
    )
    .join(Submission, Submission.earner_id == User.id)
    .where(User.id == any_(bindparam("earner_ids", type_=ARRAY(Uuid))))
    .group_by(User.id)
)


async def get_advertiser_record(db_session: DatabaseSession, *, advertiser_id: UUID) -> MemberRecord:
    record = await db_session.scalar(ADVERTISER_RECORD_STATEMENT, {"advertiser_id": advertiser_id})
    return MemberRecord.model_validate(record)


async def get_earner_records(db_session: DatabaseSession, *, earner_ids: Collection[UUID]) -> dict[UUID, MemberRecord]:
    rows = await fetch_rows(db_session, EARNER_RECORDS, {"earner_ids": list(earner_ids)})
    return {row["id"]: MemberRecord.model_validate(row) for row in rows}
