"""The one path by which polling, webhooks, the worker and staff settle a payment."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import ProviderUnavailableError
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import AppContext
from ojaiki.payments.funding import settle_funding
from ojaiki.payments.models import Payment
from ojaiki.payments.records import get_payment
from ojaiki.payments.transfers import settle_withdrawal
from ojaiki.wallet.models import TransactionType, WalletTransaction

POLLING_LIMIT = RateLimit("payment_polling", max_count=60, window=timedelta(minutes=1))
# The worker verifies any older ones.
MAX_POLLED_PAYMENTS = 10


async def verify_payment(db_session: DatabaseSession, context: AppContext, *, payment_id: UUID) -> None:
    """Apply Paystack's current answer and commit. Raises ProviderUnavailableError if Paystack gives none."""
    payment = await get_payment(db_session, payment_id=payment_id)
    settle_payment = settle_funding if payment.transaction.type == TransactionType.FUND else settle_withdrawal
    await settle_payment(db_session, context, payment)
    await db_session.commit()


async def try_verify_payment(context: AppContext, *, payment_id: UUID) -> None:
    """Verify in a session of its own. An outage changes nothing, and the payment's next check repeats the call."""
    async with context.open_session() as db_session:
        with suppress(ProviderUnavailableError):
            await verify_payment(db_session, context, payment_id=payment_id)


async def verify_open_payments(
    db_session: DatabaseSession, context: AppContext, *, user_id: UUID, payment_id: UUID | None = None
) -> None:
    """Verify the user's unsettled payments, or only `payment_id` if it is one of them."""
    await enforce_rate_limit(context, POLLING_LIMIT, subject=user_id)
    statement = (
        select(Payment.id)
        .join(Payment.transaction)
        .where(WalletTransaction.user_id == user_id, Payment.next_check_at.is_not(None))
        .order_by(Payment.created_at.desc())
        .limit(MAX_POLLED_PAYMENTS)
    )
    if payment_id:
        statement = statement.where(Payment.id == payment_id)
    open_ids = (await db_session.scalars(statement)).all()
    await db_session.commit()
    await asyncio.gather(*(try_verify_payment(context, payment_id=open_id) for open_id in open_ids))
