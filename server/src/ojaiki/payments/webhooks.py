"""Paystack's events, which arrive duplicated and in any order. Each one triggers a verification."""

from typing import Annotated

import structlog
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.payments.errors import InvalidSignatureError
from ojaiki.payments.models import AttentionReason, Payment
from ojaiki.payments.records import clear_dispute, lock_payment, schedule_check, set_attention_reason
from ojaiki.payments.refund_totals import ACCEPTED_RESOLUTIONS
from ojaiki.payments.refunds import recover_funding
from ojaiki.payments.settlement import verify_payment
from ojaiki.wallet.models import TransactionType, WalletTransaction

HANDLED_EVENT_PREFIXES = ("charge.", "transfer.", "refund.")
REFUND_EVENT_PREFIXES = ("refund.", "charge.dispute.")

Identifier = Annotated[str, Field(pattern=r"^[\x20-\x7e]{0,200}$")]

logger = structlog.get_logger()


class DisputedTransaction(BaseModel):
    reference: Identifier | None = None


class EventData(BaseModel):
    reference: Identifier | None = None
    # Refunds. The amount arrives as an integer or as a string of digits.
    transaction_reference: Identifier | None = None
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
    if payment.transaction.type == TransactionType.FUND and event.name.startswith(REFUND_EVENT_PREFIXES):
        await apply_refund_or_dispute(db_session, payment, event)


async def apply_refund_or_dispute(db_session: DatabaseSession, payment: Payment, event: Event) -> None:
    """Apply an event that Paystack's lists may not show yet, and schedule another reading of them.

    An event's amount is only a lower bound of the total: a refund may have no identifier, and may pay a dispute.
    """
    data = event.data
    returned_kobo = None
    match event.name:
        case "refund.processed":
            returned_kobo = data.amount
        case "charge.dispute.create" | "charge.dispute.remind" if not payment.is_reversed:
            set_attention_reason(payment, AttentionReason.DISPUTE_OPEN)
        case "charge.dispute.resolve":
            clear_dispute(payment)
            if data.resolution in ACCEPTED_RESOLUTIONS:
                returned_kobo = data.refund_amount
                if not returned_kobo and not payment.is_reversed:
                    set_attention_reason(payment, AttentionReason.REFUND_AMOUNT_UNKNOWN)
    if returned_kobo and payment.succeeded_at:
        await recover_funding(db_session, payment, returned_kobo=returned_kobo)
    schedule_check(payment)
