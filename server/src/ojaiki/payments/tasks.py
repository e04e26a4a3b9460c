import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import and_, select, update
from sqlalchemy.orm import contains_eager

from ojaiki.core.clock import get_current_time
from ojaiki.core.task_queue import CronSchedule, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.payments import records
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.payments.settlement import try_verify_payment
from ojaiki.wallet.models import TransactionStatus, TransactionType, WalletTransaction

# With one batch per MIN_CHECK_INTERVAL, this stays below Paystack's limit of 600 calls a minute to one endpoint.
CHECK_BATCH_SIZE = 100
RECONCILIATION_PERIOD = timedelta(days=3)

logger = structlog.get_logger()


@register_task()
async def check_payment(context: AppContext, *, payment_id: UUID) -> None:
    await try_verify_payment(context, payment_id=payment_id)


@register_task(schedule=records.MIN_CHECK_INTERVAL)
async def check_due_payments(context: AppContext) -> None:
    """Verify a batch concurrently, so that Paystack's timeouts occupy one worker process, not one for each payment."""

    async def check_and_log_failure(payment_id: UUID) -> None:
        try:
            await try_verify_payment(context, payment_id=payment_id)
        except Exception:
            logger.exception("payment_check_failed", payment_id=str(payment_id))

    await asyncio.gather(*map(check_and_log_failure, await claim_due_payments(context)))


async def claim_due_payments(context: AppContext) -> list[UUID]:
    """Schedule the next check of each due payment. Held withdrawals come first, then the newest, whose users wait."""
    is_held = and_(
        WalletTransaction.type == TransactionType.WITHDRAWAL, WalletTransaction.status == TransactionStatus.PENDING
    )
    statement = (
        select(Payment)
        .join(Payment.transaction)
        .options(contains_eager(Payment.transaction))
        .where(Payment.next_check_at <= get_current_time())
        .order_by(is_held.desc(), Payment.created_at.desc())
        .limit(CHECK_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True, of=Payment)
    )
    async with context.open_session() as db_session:
        payments = (await db_session.scalars(statement)).all()
        for payment in payments:
            records.schedule_check(payment)
            flag_overdue_withdrawal(payment)
        await db_session.commit()
    return [payment.id for payment in payments]


def flag_overdue_withdrawal(payment: Payment) -> None:
    """Reach staff even while Paystack answers no check."""
    transaction = payment.transaction
    is_held = (transaction.type, transaction.status) == (TransactionType.WITHDRAWAL, TransactionStatus.PENDING)
    if is_held and records.is_overdue(payment) and payment.attention_reason is None:
        records.set_attention_reason(payment, AttentionReason.PENDING_TOO_LONG)


@register_task(schedule=CronSchedule(hour=2, minute=0))
async def reconcile_recent_payments(context: AppContext) -> None:
    """Make each recently settled payment due again, which finds the changes whose webhooks were lost."""
    current_time = get_current_time()
    async with context.open_session() as db_session:
        await db_session.execute(
            update(Payment)
            .where(Payment.created_at > current_time - RECONCILIATION_PERIOD, Payment.next_check_at.is_(None))
            .values(next_check_at=current_time)
        )
        await db_session.commit()
    await schedule_refunded_fundings(context)


async def schedule_refunded_fundings(context: AppContext) -> None:
    """Make a funding of any age due if Paystack lists a recent refund or dispute of it."""
    paystack = context.integrations.paystack
    start_time = get_current_time() - RECONCILIATION_PERIOD
    refunds = await paystack.list_refunds(start_time=start_time)
    disputes = await paystack.list_disputes(start_time=start_time)
    references = {refund.charge_reference for refund in refunds} | {dispute.charge.reference for dispute in disputes}
    transaction_ids = select(WalletTransaction.id).where(WalletTransaction.reference.in_(references))
    async with context.open_session() as db_session:
        await db_session.execute(
            update(Payment)
            .where(Payment.id.in_(transaction_ids), Payment.next_check_at.is_(None))
            .values(next_check_at=get_current_time())
        )
        await db_session.commit()
