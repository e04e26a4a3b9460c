"""The track records that each side of a task sees of the other."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from ojaiki.campaigns.models import AdvertiserTotals, Submission, SubmissionStatus
from ojaiki.campaigns.task_schemas import MemberRecord
from ojaiki.core.database import DatabaseSession
from ojaiki.users.models import User

MEMBER_COLUMNS = (User.id, User.name, User.is_identity_verified, User.created_at)


async def get_advertiser_record(db_session: DatabaseSession, *, advertiser_id: UUID) -> MemberRecord:
    statement = (
        select(*MEMBER_COLUMNS, AdvertiserTotals.decision_count, AdvertiserTotals.approval_count)
        .join(AdvertiserTotals, AdvertiserTotals.advertiser_id == User.id)
        .where(User.id == advertiser_id)
    )
    return MemberRecord.model_validate((await db_session.execute(statement)).one())


async def get_earner_records(db_session: DatabaseSession, *, earner_ids: Collection[UUID]) -> dict[UUID, MemberRecord]:
    statement = (
        select(
            *MEMBER_COLUMNS,
            func.count().filter(Submission.status != SubmissionStatus.PENDING).label("decision_count"),
            func.count().filter(Submission.status == SubmissionStatus.APPROVED).label("approval_count"),
        )
        .join(Submission, Submission.earner_id == User.id)
        .where(User.id.in_(earner_ids))
        .group_by(User.id)
    )
    return {row.id: MemberRecord.model_validate(row) for row in await db_session.execute(statement)}
