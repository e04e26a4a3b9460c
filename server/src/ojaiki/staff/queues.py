from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, select, union_all

from ojaiki.campaigns.models import Dispute, DisputeStatus
from ojaiki.core.database import DatabaseSession
from ojaiki.core.schemas import ApiModel
from ojaiki.core.statements import AnySelect, fetch_rows
from ojaiki.moderation.models import VerificationKind, VerificationRequest
from ojaiki.payments.attention import NEEDS_ATTENTION
from ojaiki.payments.models import Payment
from ojaiki.staff.reports import REPORT_CASES
from ojaiki.staff.verifications import IS_REQUESTED
from ojaiki.wallet.adjustments import IS_OPEN_SHORTFALL
from ojaiki.wallet.models import Chargeback


class QueueSize(ApiModel):
    item_count: int
    oldest_item_at: datetime | None


class QueueSizes(ApiModel):
    reports: QueueSize
    identity_verifications: QueueSize
    listing_verifications: QueueSize
    disputes: QueueSize
    payments: QueueSize
    withdrawal_suspensions: QueueSize


def select_size(name: str, time_column: SQLColumnExpression[datetime], *filters: ColumnElement[bool]) -> AnySelect:
    return select(
        literal(name).label("name"), func.count().label("item_count"), func.min(time_column).label("oldest_item_at")
    ).where(*filters)


def select_verification_size(name: str, kind: VerificationKind) -> AnySelect:
    return select_size(name, VerificationRequest.created_at, VerificationRequest.kind == kind, IS_REQUESTED)


SIZES_STATEMENT = union_all(
    select_size("reports", REPORT_CASES.c.opened_at),
    select_verification_size("identity_verifications", VerificationKind.IDENTITY),
    select_verification_size("listing_verifications", VerificationKind.LISTING),
    select_size("disputes", Dispute.created_at, Dispute.status == DisputeStatus.OPEN),
    select_size("payments", Payment.created_at, NEEDS_ATTENTION),
    select_size("withdrawal_suspensions", Chargeback.created_at, IS_OPEN_SHORTFALL),
)


async def get_queue_sizes(db_session: DatabaseSession) -> QueueSizes:
    return QueueSizes.model_validate({row["name"]: row for row in await fetch_rows(db_session, SIZES_STATEMENT, {})})
