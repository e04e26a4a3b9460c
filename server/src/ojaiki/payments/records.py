"""Reads, locks and state changes that funding and withdrawals share."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.statements import fetch_row
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.payments.schemas import Receipt
from ojaiki.users.visibility import VIEWER_ID
from ojaiki.wallet.ledger import notify_wallet_updated
from ojaiki.wallet.models import TransactionStatus, WalletTransaction
from ojaiki.wallet.statement import select_transactions

MAX_PENDING_DURATION = timedelta(hours=24)
MIN_CHECK_INTERVAL = timedelta(seconds=15)
MAX_CHECK_INTERVAL = timedelta(minutes=30)
RECEIPT_STATEMENT = (
    select_transactions(VIEWER_ID)
    .add_columns(
        Payment.checkout_url, Payment.account_name, Payment.attention_reason.is_not(None).label("is_under_review")
    )
    .outerjoin(Payment, Payment.id == WalletTransaction.id)
    .where(WalletTransaction.id == bindparam("transaction_id"))
)

logger = structlog.get_logger()


async def get_payment(db_session: DatabaseSession, *, payment_id: UUID) -> Payment:
    payment = await db_session.get(Payment, payment_id, populate_existing=True)
    if payment is None:
        raise NotFoundError("payment", payment_id)
    return payment


async def lock_payment(db_session: DatabaseSession, *, payment_id: UUID) -> Payment:
    # A locking join would return the statement row as it was before the wait, so the rows are read afterwards.
    await db_session.execute(select(Payment.id).filter_by(id=payment_id).with_for_update(key_share=True))
    return await get_payment(db_session, payment_id=payment_id)


async def get_receipt(db_session: DatabaseSession, *, user_id: UUID, transaction_id: UUID) -> Receipt:
    row = await fetch_row(db_session, RECEIPT_STATEMENT, {"viewer_id": user_id, "transaction_id": transaction_id})
    if row is None:
        raise NotFoundError("transaction", transaction_id)
    return Receipt.model_validate(row)


def compute_next_check_time(created_at: datetime) -> datetime:
    """Back off as a payment ages: most settle within a minute, and an abandoned checkout never does."""
    current_time = get_current_time()
    return current_time + min(max((current_time - created_at) / 4, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


def is_overdue(payment: Payment) -> bool:
    return get_current_time() - payment.created_at >= MAX_PENDING_DURATION


def set_status(
    db_session: DatabaseSession, payment: Payment, status: TransactionStatus, *, failure_reason: str | None = None
) -> None:
    transaction = payment.transaction
    if (transaction.status, transaction.failure_reason) != (status, failure_reason):
        transaction.status = status
        transaction.failure_reason = failure_reason
        notify_wallet_updated(db_session, user_id=transaction.user_id)


def schedule_check(payment: Payment) -> None:
    payment.next_check_at = compute_next_check_time(payment.created_at)


def stop_checking(payment: Payment) -> None:
    payment.next_check_at = None
    payment.checkout_url = None


def set_attention_reason(payment: Payment, reason: AttentionReason | None) -> None:
    """Add the payment to the staff queue or remove it. An open dispute stays until Paystack reports its result."""
    if payment.attention_reason in (reason, AttentionReason.DISPUTE_OPEN):
        return
    payment.attention_reason = reason
    if reason:
        logger.warning("payment_needs_attention", reference=payment.transaction.reference, reason=reason)


def clear_dispute(payment: Payment) -> None:
    if payment.attention_reason == AttentionReason.DISPUTE_OPEN:
        payment.attention_reason = None
