"""The track records that each side of a task sees of the other."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from ojaiki.campaigns.models import AdvertiserTotals, Submission, SubmissionStatus
from ojaiki.core.statements import RowFields, build_object_column, list_schema_columns
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary

MEMBER_COLUMNS = list_schema_columns(User, MemberSummary)
ADVERTISER_RECORD = build_object_column(
    "advertiser", *MEMBER_COLUMNS, AdvertiserTotals.decision_count, AdvertiserTotals.approval_count
)
EarnerSubmission = aliased(Submission, name="earner_submissions")


def build_earner_record(earner_id: SQLColumnExpression[UUID]) -> ColumnElement[RowFields]:
    """Select the `MemberRecord` of `earner_id`, a column of the outer statement, as `earner`."""
    record = build_object_column(
        "record",
        *MEMBER_COLUMNS,
        func.count().filter(EarnerSubmission.status != SubmissionStatus.PENDING).label("decision_count"),
        func.count().filter(EarnerSubmission.status == SubmissionStatus.APPROVED).label("approval_count"),
    )
    statement = select(record).join_from(User, EarnerSubmission, EarnerSubmission.earner_id == User.id)
    return (
        statement.where(User.id == earner_id).group_by(User.id).correlate_except(User, EarnerSubmission).label("earner")
    )
