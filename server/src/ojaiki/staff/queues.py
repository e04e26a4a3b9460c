from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from ojaiki.campaigns.models import Dispute, DisputeStatus
from ojaiki.core.database import DatabaseSession
from ojaiki.core.schemas import ApiModel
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


async def get_queue_sizes(db_session: DatabaseSession) -> QueueSizes:
    async def measure_queue(time_column: SQLColumnExpression[datetime], *filters: ColumnElement[bool]) -> QueueSize:
        statement = select(func.count().label("item_count"), func.min(time_column).label("oldest_item_at"))
        return QueueSize.model_validate((await db_session.execute(statement.where(*filters))).one())

    async def measure_verification_queue(kind: VerificationKind) -> QueueSize:
        return await measure_queue(VerificationRequest.created_at, VerificationRequest.kind == kind, IS_REQUESTED)

    return QueueSizes(
        reports=await measure_queue(REPORT_CASES.c.opened_at),
        identity_verifications=await measure_verification_queue(VerificationKind.IDENTITY),
        listing_verifications=await measure_verification_queue(VerificationKind.LISTING),
        disputes=await measure_queue(Dispute.created_at, Dispute.status == DisputeStatus.OPEN),
        payments=await measure_queue(Payment.created_at, NEEDS_ATTENTION),
        withdrawal_suspensions=await measure_queue(Chargeback.created_at, IS_OPEN_SHORTFALL),
    )
