"""The staff queues: payments that did not settle by themselves, and suspended withdrawals."""

from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.payments import records
from ojaiki.payments.models import Payment
from ojaiki.payments.schemas import PaymentAttentionItem, WithdrawalSuspension
from ojaiki.users.models import User
from ojaiki.wallet.adjustments import IS_OPEN_SHORTFALL
from ojaiki.wallet.models import Chargeback, TransactionStatus, TransactionType, WalletTransaction

NEEDS_ATTENTION = Payment.attention_reason.is_not(None)
UNMATCHED_REASON = "We couldn’t match this payment. Contact support if you were charged."


PAYMENT_QUEUE = PagedStatement(
    (
        select(
            Payment.id,
            Payment.attention_reason,
            Payment.created_at,
            WalletTransaction.user_id,
            WalletTransaction.type,
            WalletTransaction.status,
            WalletTransaction.amount_kobo,
            WalletTransaction.reference,
            User.name.label("user_name"),
        )
        .join(Payment.transaction)
        .join(User, User.id == WalletTransaction.user_id)
        .where(NEEDS_ATTENTION)
    ),
    order_by=[Payment.created_at, Payment.id],
    descending=False,
)


async def list_payments_needing_attention(
    db_session: DatabaseSession, *, page: PageRequest
) -> Page[PaymentAttentionItem]:
    return await PAYMENT_QUEUE.fetch_page(db_session, {}, page=page, build_item=PaymentAttentionItem.model_validate)


async def get_payment_owner_id(db_session: DatabaseSession, *, payment_id: UUID) -> UUID:
    return (await records.get_payment(db_session, payment_id=payment_id)).transaction.user_id


async def dismiss_attention(db_session: DatabaseSession, *, payment_id: UUID) -> None:
    """Remove a payment from the queue. No money moves, and a withdrawal that stays pending returns to it."""
    payment = await records.lock_payment(db_session, payment_id=payment_id)
    transaction = payment.transaction
    is_uncredited = (transaction.type, transaction.status) == (TransactionType.FUND, TransactionStatus.PENDING)
    if payment.attention_reason and is_uncredited:
        records.set_status(db_session, payment, TransactionStatus.FAILED, failure_reason=UNMATCHED_REASON)
    payment.attention_reason = None


SUSPENSION_QUEUE = PagedStatement(
    (
        select(
            Chargeback.id,
            Chargeback.user_id,
            Chargeback.reference,
            Chargeback.amount_kobo,
            Chargeback.shortfall_kobo,
            Chargeback.created_at,
            User.name.label("user_name"),
        )
        .join(User, User.id == Chargeback.user_id)
        .where(IS_OPEN_SHORTFALL)
    ),
    order_by=[Chargeback.created_at, Chargeback.id],
    descending=False,
)


async def list_withdrawal_suspensions(db_session: DatabaseSession, *, page: PageRequest) -> Page[WithdrawalSuspension]:
    return await SUSPENSION_QUEUE.fetch_page(db_session, {}, page=page, build_item=WithdrawalSuspension.model_validate)
