"""Paystack's events, which arrive duplicated and in any order. Each one triggers a verification."""

from typing import Annotated

import structlog
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.payments.errors import InvalidSignatureError
from ojaiki.payments.funding import recover_funding
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.payments.records import lock_payment, set_attention_reason
from ojaiki.payments.settlement import verify_payment
from ojaiki.wallet.models import TransactionType, WalletTransaction

HANDLED_EVENT_PREFIXES = ("charge.", "transfer.", "refund.")
ACCEPTED_DISPUTE_RESOLUTIONS = {"merchant-accepted", "auto-accepted"}

Identifier = Annotated[str, Field(pattern=r"^[\x20-\x7e]{0,200}$")]

logger = structlog.get_logger()


class DisputedTransaction(BaseModel):
    reference: Identifier | None = None


class EventData(BaseModel):
    id: int | Identifier | None = None
    reference: Identifier | None = None
    # Refunds. The amount arrives as an integer or as a string of digits.
    transaction_reference: Identifier | None = None
    refund_reference: Identifier | None = None
    amount: int | None = None
    # Disputes.
    transaction: DisputedTransaction | None = None
    refund_amount: int | None = None
    resolution: str | None = None


class Event(BaseModel):
    name: str = Field(alias="event")
    data: EventData

    @property
    def payment_reference(self) -> str | None:
        disputed_reference = self.data.transaction.reference if self.data.transaction else None
        return disputed_reference or self.data.transaction_reference or self.data.reference


async def handle_webhook(db_session: DatabaseSession, context: AppContext, *, body: bytes, signature: str) -> None:
    """Ignore unknown events and references. If verification fails, the 503 makes Paystack send the event again."""
    if not context.integrations.paystack.is_signature_valid(body, signature):
        raise InvalidSignatureError
    try:
        event = Event.model_validate_json(body)
    except ValidationError:
        logger.warning("paystack_event_unreadable")
        return
    if not event.name.startswith(HANDLED_EVENT_PREFIXES):
        return
    payment_id = await db_session.scalar(
        select(Payment.id).join(Payment.transaction).where(WalletTransaction.reference == event.payment_reference)
    )
    if payment_id is None:
        return
    await verify_payment(db_session, context, payment_id=payment_id)

    payment = await lock_payment(db_session, payment_id=payment_id)
    if payment.transaction.type == TransactionType.FUND:
        await apply_refund_or_dispute(db_session, payment, event)


async def apply_refund_or_dispute(db_session: DatabaseSession, payment: Payment, event: Event) -> None:
    """Apply what verification does not report: the amount of a partial refund, and whether a dispute is open."""
    data = event.data
    match event.name:
        case "refund.processed" if data.amount and data.amount > 0:
            # A refund may have no identifier, and a repeated delivery then has the same amount.
            cause = f"refund-{data.id or data.refund_reference or data.amount}"
            await recover_funding(db_session, payment, amount_kobo=data.amount, cause=cause)
        case "charge.dispute.create" | "charge.dispute.remind" if not payment.is_reversed:
            set_attention_reason(payment, AttentionReason.DISPUTE_OPEN)
        case "charge.dispute.resolve":
            if payment.attention_reason == AttentionReason.DISPUTE_OPEN:
                payment.attention_reason = None
            if data.resolution in ACCEPTED_DISPUTE_RESOLUTIONS:
                amount_kobo = data.refund_amount or payment.transaction.amount_kobo
                await recover_funding(db_session, payment, amount_kobo=amount_kobo, cause=f"dispute-{data.id}")
