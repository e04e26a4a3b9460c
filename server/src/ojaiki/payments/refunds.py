"""Takes back the part of a funding that Paystack has returned to the payer."""

from sqlalchemy import func, select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.paystack import Charge
from ojaiki.payments import records
from ojaiki.payments.messages import notify_chargeback
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.payments.refund_totals import RefundTotal, fetch_refund_total
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.models import Chargeback, LedgerAccount, TransactionStatus

REVERSED_REASON = "This payment was returned to the card or account that paid it."
PARTLY_REVERSED_REASON = "Part of this payment was returned to the card or account that paid it. Contact support."


async def settle_refunds(db_session: DatabaseSession, context: AppContext, payment: Payment, charge: Charge) -> None:
    """Apply the refunds and disputes of a credited or reversed funding. The caller holds no lock, and commits."""
    total = await fetch_refund_total(context.integrations.paystack, charge, created_at=payment.created_at)

    payment = await records.lock_payment(db_session, payment_id=payment.id)
    if payment.succeeded_at:
        await recover_funding(db_session, payment, returned_kobo=total.minimum_kobo)
    else:
        record_uncredited_reversal(db_session, payment, charge, total)

    if total.is_dispute_open is False:
        records.clear_dispute(payment)
    records.set_attention_reason(payment, find_attention_reason(payment, charge, total))
    records.stop_checking(payment)
    if not total.is_final:
        records.schedule_check(payment)


def is_fully_returned(payment: Payment, charge: Charge, total: RefundTotal) -> bool:
    # The charge is below the stored amount after an amount mismatch, and above it when the payer bore Paystack's fee.
    return total.minimum_kobo >= min(charge.amount_kobo, payment.transaction.amount_kobo)


def record_uncredited_reversal(
    db_session: DatabaseSession, payment: Payment, charge: Charge, total: RefundTotal
) -> None:
    payment.is_reversed = True
    is_partial = total.minimum_kobo > 0 and not is_fully_returned(payment, charge, total)
    failure_reason = PARTLY_REVERSED_REASON if is_partial else REVERSED_REASON
    records.set_status(db_session, payment, TransactionStatus.FAILED, failure_reason=failure_reason)


def find_attention_reason(payment: Payment, charge: Charge, total: RefundTotal) -> AttentionReason | None:
    is_credited = payment.succeeded_at is not None
    if total.is_dispute_open:
        return AttentionReason.DISPUTE_OPEN
    if is_fully_returned(payment, charge, total) or (is_credited and payment.is_reversed):
        return None
    # A total that is not final, as during an outage of the lists, does not resolve an earlier uncertainty.
    was_uncertain = payment.attention_reason == AttentionReason.REFUND_AMOUNT_UNKNOWN
    if total.is_uncertain or (was_uncertain and not total.is_final):
        return AttentionReason.REFUND_AMOUNT_UNKNOWN
    if not is_credited:
        return AttentionReason.REMAINDER_UNCREDITED
    return None if charge.status in ("success", "reversed") else AttentionReason.STATUS_MISMATCH


async def recover_funding(db_session: DatabaseSession, payment: Payment, *, returned_kobo: int) -> None:
    """Raise the chargebacks of a locked, credited funding to a total of `returned_kobo`, at most its amount.

    `returned_kobo` is a lower bound of all that Paystack has returned, so a repeated or outdated value debits nothing.
    """
    transaction = payment.transaction
    total_kobo = min(returned_kobo, transaction.amount_kobo)
    statement = select(func.sum(Chargeback.amount_kobo)).where(
        Chargeback.user_id == transaction.user_id, Chargeback.reference.startswith(transaction.reference)
    )
    recovered_kobo = int(await db_session.scalar(statement) or 0)
    if total_kobo == transaction.amount_kobo:
        payment.is_reversed = True
    if total_kobo <= recovered_kobo:
        return
    chargeback = await apply_chargeback(
        db_session,
        user_id=transaction.user_id,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=total_kobo - recovered_kobo,
        reference=f"{transaction.reference}-returned-{total_kobo}",
        description="Payment reversed",
    )
    await notify_chargeback(db_session, chargeback)
