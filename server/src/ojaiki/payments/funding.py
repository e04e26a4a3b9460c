from datetime import timedelta
from uuid import UUID

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import ProviderUnavailableError
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.paystack import CURRENCY, Charge
from ojaiki.notifications.models import NotificationKind
from ojaiki.payments import records
from ojaiki.payments.errors import AmountAboveMaximumError, AmountBelowMinimumError
from ojaiki.payments.messages import notify_settlement
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.payments.refunds import settle_refunds
from ojaiki.reference_data.money import MAX_FUNDING_KOBO, MIN_FUNDING_KOBO
from ojaiki.users.models import User
from ojaiki.wallet.ledger import add_transaction, notify_wallet_updated, post_transfer
from ojaiki.wallet.models import LedgerAccount, TransactionStatus, TransactionType

CHECKOUT_RETURN_PATH = "/checkout/return"
FUNDING_LIMIT = RateLimit("funding", max_count=30, window=timedelta(hours=1))
# Longer than the request that creates a checkout page.
CHECKOUT_START_TIMEOUT = timedelta(minutes=1)

NOT_STARTED_REASON = "Paystack couldn’t start this payment. You were not charged."
DECLINED_REASON = "Your bank declined this payment."
EXPIRED_REASON = "This payment was not completed."


async def create_funding(
    db_session: DatabaseSession, context: AppContext, *, user: User, amount_kobo: int, payment_id: UUID
) -> None:
    """Commit a pending funding, then request its checkout page. If that fails, commit the failure and raise."""
    if amount_kobo < MIN_FUNDING_KOBO:
        raise AmountBelowMinimumError(amount_kobo=amount_kobo, minimum_kobo=MIN_FUNDING_KOBO)
    if amount_kobo > MAX_FUNDING_KOBO:
        raise AmountAboveMaximumError(amount_kobo=amount_kobo, maximum_kobo=MAX_FUNDING_KOBO)
    await enforce_rate_limit(context, FUNDING_LIMIT, subject=user.id)
    transaction = add_transaction(
        db_session,
        transaction_id=payment_id,
        user_id=user.id,
        transaction_type=TransactionType.FUND,
        status=TransactionStatus.PENDING,
        amount_kobo=amount_kobo,
        reference=f"fund-{payment_id.hex}",
        description="Paystack",
    )
    payment = Payment(transaction=transaction, next_check_at=records.compute_next_check_time(transaction.created_at))
    db_session.add(payment)
    await db_session.commit()

    try:
        payment.checkout_url = await context.integrations.paystack.initialize_checkout(
            email=user.email,
            amount_kobo=amount_kobo,
            reference=transaction.reference,
            return_url=context.settings.public_url + CHECKOUT_RETURN_PATH,
        )
    except ProviderUnavailableError:
        record_unstarted_checkout(db_session, payment)
        await db_session.commit()
        raise
    notify_wallet_updated(db_session, user_id=user.id)
    await db_session.commit()


def record_unstarted_checkout(db_session: DatabaseSession, payment: Payment) -> None:
    """No checkout page reached the payer, so this reference can never be paid."""
    records.set_status(db_session, payment, TransactionStatus.FAILED, failure_reason=NOT_STARTED_REASON)
    records.stop_checking(payment)


async def settle_funding(db_session: DatabaseSession, context: AppContext, payment: Payment) -> None:
    """Verify the charge with Paystack and apply its status under the payment's lock. The caller commits."""
    was_credited = payment.succeeded_at is not None
    await db_session.commit()
    paystack = context.integrations.paystack
    charge = await paystack.verify_charge(payment.transaction.reference)
    mismatch = find_mismatch(payment, charge, expected_mode=paystack.mode) if charge else None
    if charge and (charge.status == "reversed" or (was_credited and mismatch is None)):
        await settle_refunds(db_session, context, payment, charge)
        return

    payment = await records.lock_payment(db_session, payment_id=payment.id)
    if payment.succeeded_at and not was_credited:
        # A concurrent call has credited the payment, and this answer is out of date.
        return
    if payment.is_reversed:
        records.stop_checking(payment)
    elif charge and charge.status == "success":
        records.set_attention_reason(payment, mismatch)
        records.stop_checking(payment)
        if mismatch is None and payment.succeeded_at is None:
            await credit_funding(db_session, payment)
    elif was_credited:
        records.set_attention_reason(payment, AttentionReason.STATUS_MISMATCH)
        records.stop_checking(payment)
    else:
        record_unpaid_checkout(db_session, payment, charge)


def find_mismatch(payment: Payment, charge: Charge, *, expected_mode: str) -> AttentionReason | None:
    if charge.reference != payment.transaction.reference:
        return AttentionReason.REFERENCE_MISMATCH
    if charge.currency != CURRENCY:
        return AttentionReason.CURRENCY_MISMATCH
    if charge.mode != expected_mode:
        return AttentionReason.MODE_MISMATCH
    # The charge exceeds the stored amount when the payer bears Paystack's fee.
    if charge.amount_kobo < payment.transaction.amount_kobo:
        return AttentionReason.AMOUNT_MISMATCH
    return None


async def credit_funding(db_session: DatabaseSession, payment: Payment) -> None:
    transaction = payment.transaction
    payment.succeeded_at = get_current_time()
    records.set_status(db_session, payment, TransactionStatus.SUCCESS)
    await post_transfer(
        db_session,
        reference=transaction.reference,
        source=LedgerAccount.PROVIDER,
        destination=LedgerAccount.WALLET,
        amount_kobo=transaction.amount_kobo,
        user_id=transaction.user_id,
    )
    await notify_settlement(db_session, transaction, NotificationKind.FUNDING)


def record_unpaid_checkout(db_session: DatabaseSession, payment: Payment, charge: Charge | None) -> None:
    """Neither a failure nor expiry is final: the payer can retry the checkout, and a later success credits."""
    if charge and charge.status == "failed":
        failure_reason = charge.gateway_response or DECLINED_REASON
        records.set_status(db_session, payment, TransactionStatus.FAILED, failure_reason=failure_reason)
    if records.is_overdue(payment):
        failure_reason = payment.transaction.failure_reason or EXPIRED_REASON
        records.set_status(db_session, payment, TransactionStatus.FAILED, failure_reason=failure_reason)
        records.stop_checking(payment)
    elif payment.transaction.failure_reason == NOT_STARTED_REASON:
        records.stop_checking(payment)
    elif is_start_interrupted(payment, charge):
        record_unstarted_checkout(db_session, payment)


def is_start_interrupted(payment: Payment, charge: Charge | None) -> bool:
    """Return whether the process that created the funding died before it stored the checkout page."""
    is_unopened = payment.checkout_url is None and (charge is None or charge.status == "abandoned")
    return is_unopened and get_current_time() - payment.created_at >= CHECKOUT_START_TIMEOUT
