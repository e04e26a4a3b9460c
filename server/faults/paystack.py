"""The development fake of Paystack, with random outcomes and unreliable webhooks."""

import asyncio
from collections import Counter
from pathlib import Path
from random import Random
from typing import TypeVar

from dev.fakes.paystack.simulator import FakePaystack, Webhook
from dev.fakes.paystack.state import Operation
from faults.client import RetryingClient

TRANSFER_OUTCOME_WEIGHTS = {"success": 70, "failure": 8, "slow": 8, "reversal": 7, "rejection": 7}
# A checkout's status, and the one that follows it.
CHECKOUT_STATUS_WEIGHTS = {
    ("success", None): 80,
    ("processing", "success"): 5,
    ("failed", "success"): 3,
    ("success", "reversed"): 4,
    ("failed", None): 4,
    ("abandoned", None): 4,
}
DELIVERY_COUNT_WEIGHTS = {0: 10, 1: 65, 2: 20, 3: 5}
MAX_DELIVERY_DELAY_SECONDS = 3

ChoiceT = TypeVar("ChoiceT")


class FaultyPaystack(FakePaystack):
    def __init__(self, *, base_url: str, state_path: Path, client: RetryingClient, random: Random) -> None:
        super().__init__(base_url=base_url, state_path=state_path, deliver_webhook=self.deliver_unreliably)
        self.random = random
        self.is_faulty = True
        self.fault_counts: Counter[str] = Counter()
        # Requests that are being delayed, and can still create a transfer.
        self.delayed_request_count = 0
        self._client = client

    @property
    def is_idle(self) -> bool:
        return not self._deliveries and self.delayed_request_count == 0

    def save_state(self) -> None:
        """Keep the state in memory: this process is never killed, and the file would be rewritten on each call."""

    def choose_weighted(self, weights: dict[ChoiceT, int]) -> ChoiceT:
        return self.random.choices(list(weights), list(weights.values()))[0]

    def get_outcome(self, operation: Operation, subject: str) -> str:
        return (
            self.choose_weighted(TRANSFER_OUTCOME_WEIGHTS) if self.is_faulty and operation == "transfer" else "success"
        )

    def complete_checkout(self, reference: str) -> None:
        status, next_status = self.choose_weighted(CHECKOUT_STATUS_WEIGHTS)
        self.set_status(self.state.charges[reference], status, next_status=next_status)

    async def deliver_unreliably(self, webhook: Webhook) -> None:
        """Drop, duplicate or delay the event. Independent delays reorder the events."""
        delivery_count = self.choose_weighted(DELIVERY_COUNT_WEIGHTS)
        # Only the nightly reconciliation finds a reversal whose event was dropped.
        if b"reversed" in webhook.body or b"refund" in webhook.body:
            delivery_count = max(delivery_count, 1)
        if delivery_count != 1:
            self.fault_counts["webhooks duplicated" if delivery_count else "webhooks dropped"] += 1
        await asyncio.gather(*(self.deliver_after_delay(webhook) for _ in range(delivery_count)))

    async def deliver_after_delay(self, webhook: Webhook) -> None:
        await asyncio.sleep(self.random.uniform(0, MAX_DELIVERY_DELAY_SECONDS))
        await self._client.send_request("/webhooks/paystack", content=webhook.body, headers=webhook.headers)

    async def apply_due_statuses(self) -> None:
        """Change statuses on time. The development fake changes one only when it is verified."""
        while True:
            for payment in [*self.state.charges.values(), *self.state.transfers.values()]:
                self.apply_due_status(payment)
            await asyncio.sleep(1)

    def end_faults(self) -> None:
        """Answer every later request correctly, and give each payment its final status."""
        self.is_faulty = False
        for payment in [*self.state.charges.values(), *self.state.transfers.values()]:
            if payment.next_status:
                self.set_status(payment, payment.next_status)
