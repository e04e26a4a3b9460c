import asyncio
import hmac
import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev.fakes.paystack.state import (
    ALL_SUBJECTS,
    OUTCOMES,
    FakeCharge,
    FakeDispute,
    FakePayment,
    FakeRefund,
    Operation,
    PaystackState,
)
from ojaiki.core.clock import get_current_time

SECRET_KEY = "sk_test_development"
SLOW_SETTLEMENT_DELAY = timedelta(seconds=20)
TRANSFER_EVENT_STATUSES = {"success", "failed", "reversed"}


@dataclass(frozen=True)
class Webhook:
    body: bytes
    headers: dict[str, str]


def build_webhook(event: str, data: dict[str, Any]) -> Webhook:
    body = json.dumps({"event": event, "data": data}, ensure_ascii=False).encode()
    signature = hmac.new(SECRET_KEY.encode(), body, "sha512").hexdigest()
    return Webhook(body, {"content-type": "application/json", "x-paystack-signature": signature})


def build_status_webhook(payment: FakePayment) -> Webhook | None:
    """Return the event for the payment's status, or None where Paystack sends none."""
    data = {"reference": payment.reference, "status": payment.status, "amount": payment.amount, "currency": "NGN"}
    if not isinstance(payment, FakeCharge):
        has_event = payment.status in TRANSFER_EVENT_STATUSES
        return build_webhook(f"transfer.{payment.status}", data) if has_event else None
    return build_webhook("charge.success", data) if payment.status == "success" else None


def build_dispute_data(dispute: FakeDispute, charge: FakeCharge) -> dict[str, Any]:
    return {
        **dispute.model_dump(include={"id", "refund_amount", "resolution"}),
        "status": dispute.status,
        "currency": charge.currency,
        "transaction": charge.model_dump(include={"id", "reference", "amount"}),
        "transaction_reference": None,
    }


class FakePaystack:
    """Paystack's records, kept in a file so that pending payments outlive a restart."""

    def __init__(
        self, *, base_url: str, state_path: Path, deliver_webhook: Callable[[Webhook], Awaitable[None]]
    ) -> None:
        self.base_url = base_url
        self.state = (
            PaystackState.model_validate_json(state_path.read_bytes()) if state_path.exists() else PaystackState()
        )
        self._state_path = state_path
        self._deliver_webhook = deliver_webhook
        self._deliveries: set[asyncio.Future[None]] = set()

    def save_state(self) -> None:
        self._state_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = self._state_path.with_suffix(".tmp")
        temporary_path.write_text(self.state.model_dump_json(), encoding="utf-8")
        temporary_path.replace(self._state_path)

    def get_outcome(self, operation: Operation, subject: str) -> str:
        outcomes = self.state.outcomes.get(operation, {})
        return outcomes.get(subject) or outcomes.get(ALL_SUBJECTS) or OUTCOMES[operation][0]

    def set_outcome(self, operation: Operation, outcome: str | None, *, subject: str = ALL_SUBJECTS) -> None:
        self.state.outcomes.setdefault(operation, {})[subject] = outcome
        self.save_state()

    def set_status(self, payment: FakePayment, status: str, *, next_status: str | None = None) -> None:
        """Store the status and send its webhook. `next_status` follows after SLOW_SETTLEMENT_DELAY."""
        payment.status = status
        payment.next_status = next_status
        payment.changes_at = get_current_time() + SLOW_SETTLEMENT_DELAY if next_status else None
        self.save_state()
        if isinstance(payment, FakeCharge) and status == "reversed":
            self.refund_remainder(payment)
        elif webhook := build_status_webhook(payment):
            self.send_webhook(webhook)

    def send_webhook(self, webhook: Webhook) -> None:
        delivery = asyncio.ensure_future(self._deliver_webhook(webhook))
        # The event loop holds only a weak reference to a task.
        self._deliveries.add(delivery)
        delivery.add_done_callback(self._deliveries.discard)

    def add_refund(
        self, charge: FakeCharge, amount: int, *, status: str = "processed", dispute_id: int | None = None
    ) -> FakeRefund:
        """Leave the charge's status unchanged: Paystack does not document it for a partial refund."""
        refund = FakeRefund(charge_reference=charge.reference, amount=amount, status=status, dispute_id=dispute_id)
        self.state.refunds.append(refund)
        self.save_state()
        data = {"transaction_reference": charge.reference, "status": status, "amount": str(amount)}
        self.send_webhook(build_webhook(f"refund.{status}", data))
        return refund

    def refund_remainder(self, charge: FakeCharge) -> None:
        refunded_amount = sum(
            refund.amount
            for refund in self.state.refunds
            if refund.charge_reference == charge.reference and refund.status == "processed"
        )
        if refunded_amount < charge.amount:
            self.add_refund(charge, charge.amount - refunded_amount)

    def open_dispute(self, charge: FakeCharge) -> FakeDispute:
        dispute = FakeDispute(charge_reference=charge.reference, refund_amount=charge.amount)
        self.state.disputes.append(dispute)
        self.save_state()
        self.send_webhook(build_webhook("charge.dispute.create", build_dispute_data(dispute, charge)))
        return dispute

    def resolve_dispute(self, dispute: FakeDispute, resolution: str, *, refund_amount: int | None) -> None:
        dispute.resolution = resolution
        dispute.refund_amount = refund_amount
        self.save_state()
        charge = self.state.charges[dispute.charge_reference]
        self.send_webhook(build_webhook("charge.dispute.resolve", build_dispute_data(dispute, charge)))

    def apply_due_status(self, payment: FakePayment) -> None:
        if payment.next_status and payment.changes_at and payment.changes_at <= get_current_time():
            self.set_status(payment, payment.next_status)
