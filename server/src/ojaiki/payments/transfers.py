"""Sends a held withdrawal to Paystack and applies the result. The hold is released only when nothing was paid."""

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.paystack import PaystackClient, PaystackRejectedError, Transfer
from ojaiki.notifications.models import NotificationKind
from ojaiki.payments import records
from ojaiki.payments.messages import notify_settlement
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.wallet.ledger import credit_wallet, post_transfer
from ojaiki.wallet.models import LedgerAccount, TransactionStatus, TransactionType

NOT_SENT_REASON = "We couldn’t send this transfer. Please try again later."
FAILURE_REASONS = {
    "failed": "The bank could not complete this transfer.",
    "reversed": "The bank returned this transfer.",
    "abandoned": NOT_SENT_REASON,
    "blocked": NOT_SENT_REASON,
    "rejected": NOT_SENT_REASON,
}


async def settle_withdrawal(db_session: DatabaseSession, context: AppContext, payment: Payment) -> None:
    """Verify the transfer, send it if Paystack has none, and apply its status. The caller commits."""
    previous_status = payment.transaction.status
    await db_session.commit()
    paystack = context.integrations.paystack
    is_unsent = previous_status == TransactionStatus.PENDING and payment.open_attempt_count == 0
    transfer = None if is_unsent else await paystack.verify_transfer(payment.transaction.reference)
    if transfer is None and previous_status == TransactionStatus.PENDING:
        transfer = await send_transfer(db_session, paystack, payment)

    payment = await records.lock_payment(db_session, payment_id=payment.id)
    if transfer:
        await apply_transfer(db_session, payment, transfer)
    # If a concurrent call changed the status, `transfer` may be out of date and proves no disagreement.
    is_answer_current = payment.transaction.status == previous_status
    records.set_attention_reason(payment, find_attention_reason(payment, transfer) if is_answer_current else None)
    if payment.transaction.status != TransactionStatus.PENDING:
        records.stop_checking(payment)


async def send_transfer(db_session: DatabaseSession, paystack: PaystackClient, payment: Payment) -> Transfer | None:
    """Send the withdrawal's one reference, which Paystack pays at most once. Return None if no transfer exists."""
    payment = await records.lock_payment(db_session, payment_id=payment.id)
    transaction = payment.transaction
    if transaction.status != TransactionStatus.PENDING:
        return None
    payment.open_attempt_count += 1
    await db_session.commit()

    try:
        return await paystack.initiate_transfer(
            recipient_code=payment.recipient_code, amount_kobo=-transaction.amount_kobo, reference=transaction.reference
        )
    except PaystackRejectedError as error:
        # The error code for a duplicate reference is undocumented, so every rejection is verified.
        transfer = await paystack.verify_transfer(transaction.reference)
        if transfer or error.is_duplicate:
            return transfer

    payment = await records.lock_payment(db_session, payment_id=payment.id)
    payment.open_attempt_count -= 1
    if payment.open_attempt_count == 0 and payment.transaction.status == TransactionStatus.PENDING:
        await reverse_withdrawal(db_session, payment, failure_reason=NOT_SENT_REASON)
    return None


async def apply_transfer(db_session: DatabaseSession, payment: Payment, transfer: Transfer) -> None:
    """Any status that is not final, including an unknown one, keeps the hold."""
    transaction = payment.transaction
    if transfer.amount_kobo != -transaction.amount_kobo:
        return
    if transfer.status == "success" and transaction.status == TransactionStatus.PENDING:
        await complete_withdrawal(db_session, payment)
    elif transfer.status in FAILURE_REASONS and transaction.status != TransactionStatus.FAILED:
        await reverse_withdrawal(db_session, payment, failure_reason=FAILURE_REASONS[transfer.status])


def find_attention_reason(payment: Payment, transfer: Transfer | None) -> AttentionReason | None:
    transaction = payment.transaction
    if transfer and transfer.amount_kobo != -transaction.amount_kobo:
        return AttentionReason.AMOUNT_MISMATCH
    match transaction.status:
        case TransactionStatus.PENDING if transfer and transfer.status == "otp":
            return AttentionReason.OTP_REQUIRED
        case TransactionStatus.PENDING if records.is_overdue(payment):
            return AttentionReason.PENDING_TOO_LONG
        case TransactionStatus.SUCCESS if transfer is None or transfer.status != "success":
            return AttentionReason.STATUS_MISMATCH
        case TransactionStatus.FAILED if transfer and transfer.status not in FAILURE_REASONS:
            return AttentionReason.STATUS_MISMATCH
    return None


async def complete_withdrawal(db_session: DatabaseSession, payment: Payment) -> None:
    transaction = payment.transaction
    payment.succeeded_at = get_current_time()
    records.set_status(db_session, payment, TransactionStatus.SUCCESS)
    await post_transfer(
        db_session,
        reference=f"payout-{payment.id.hex}",
        source=LedgerAccount.HELD,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=-transaction.amount_kobo,
        user_id=transaction.user_id,
    )
    await notify_settlement(db_session, transaction, NotificationKind.PAYOUT)


async def reverse_withdrawal(db_session: DatabaseSession, payment: Payment, *, failure_reason: str) -> None:
    transaction = payment.transaction
    records.set_status(db_session, payment, TransactionStatus.FAILED, failure_reason=failure_reason)
    await credit_wallet(
        db_session,
        user_id=transaction.user_id,
        transaction_type=TransactionType.WITHDRAWAL_REVERSAL,
        source=LedgerAccount.PROVIDER if payment.succeeded_at else LedgerAccount.HELD,
        amount_kobo=-transaction.amount_kobo,
        reference=f"reversal-{payment.id.hex}",
        description=transaction.description,
    )
    await notify_settlement(db_session, transaction, NotificationKind.WITHDRAWAL_FAILED)
