from uuid import UUID

from ojaiki.core.database import DatabaseSession
from ojaiki.core.schemas import ApiModel
from ojaiki.integrations.context import AppContext
from ojaiki.payments import attention, settlement
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.staff.audit_log import record_action
from ojaiki.staff.models import StaffActionKind
from ojaiki.users.models import User
from ojaiki.wallet.models import TransactionStatus


class PaymentCheckResult(ApiModel):
    status: TransactionStatus
    # Null once the payment has left the queue.
    attention_reason: AttentionReason | None


async def verify_payment(
    db_session: DatabaseSession, context: AppContext, *, staff: User, payment_id: UUID, reason: str
) -> PaymentCheckResult:
    # Recorded first, because verification commits before it calls Paystack.
    await record_payment_action(
        db_session, staff=staff, kind=StaffActionKind.VERIFY_PAYMENT, payment_id=payment_id, reason=reason
    )
    await settlement.verify_payment(db_session, context, payment_id=payment_id)
    payment = await db_session.get_one(Payment, payment_id, populate_existing=True)
    return PaymentCheckResult(status=payment.transaction.status, attention_reason=payment.attention_reason)


async def dismiss_payment(db_session: DatabaseSession, *, staff: User, payment_id: UUID, reason: str) -> None:
    await attention.dismiss_attention(db_session, payment_id=payment_id)
    await record_payment_action(
        db_session, staff=staff, kind=StaffActionKind.DISMISS_PAYMENT, payment_id=payment_id, reason=reason
    )


async def record_payment_action(
    db_session: DatabaseSession, *, staff: User, kind: StaffActionKind, payment_id: UUID, reason: str
) -> None:
    owner_id = await attention.get_payment_owner_id(db_session, payment_id=payment_id)
    record_action(db_session, staff=staff, kind=kind, member_id=owner_id, target_id=payment_id, reason=reason)
