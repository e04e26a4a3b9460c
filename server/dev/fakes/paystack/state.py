from datetime import datetime
from secrets import randbits
from typing import Literal

from pydantic import BaseModel, Field

from ojaiki.core.clock import get_current_time

Operation = Literal["initialize", "verify", "list", "resolve", "transfer"]

# The first outcome of each operation is its default.
OUTCOMES: dict[Operation, list[str]] = {
    "initialize": ["success", "failure", "outage"],
    "verify": ["success", "outage"],
    # The refund and dispute lists.
    "list": ["success", "outage"],
    "resolve": ["success", "failure", "outage", "rate_limited"],
    "transfer": ["success", "failure", "slow", "timeout_after_paying", "reversal", "rejection", "outage"],
}
# Names an outcome that applies to every email address and account number without one of its own.
ALL_SUBJECTS = "*"


def generate_id() -> int:
    return randbits(48)


class FakePayment(BaseModel):
    reference: str
    amount: int
    status: str
    # The status that it takes at `changes_at`.
    next_status: str | None = None
    changes_at: datetime | None = None


class FakeCharge(FakePayment):
    id: int = Field(default_factory=generate_id)
    email: str
    callback_url: str
    cancel_url: str
    currency: str = "NGN"
    domain: str = "test"


class FakeTransfer(FakePayment):
    account_number: str


class FakeChargeRecord(BaseModel):
    id: int = Field(default_factory=generate_id)
    created_at: datetime = Field(default_factory=get_current_time)
    charge_reference: str


class FakeRefund(FakeChargeRecord):
    amount: int
    status: str
    # The dispute that it pays.
    dispute_id: int | None = None


class FakeDispute(FakeChargeRecord):
    refund_amount: int | None
    # Null while the dispute is open.
    resolution: str | None = None

    @property
    def status(self) -> str:
        return "resolved" if self.resolution else "awaiting-merchant-feedback"


class PaystackState(BaseModel):
    charges: dict[str, FakeCharge] = {}
    refunds: list[FakeRefund] = []
    disputes: list[FakeDispute] = []
    # One entry for each payout.
    transfers: dict[str, FakeTransfer] = {}
    account_names: dict[str, str] = {}
    account_numbers_by_recipient_code: dict[str, str] = {}
    # By operation, then by subject: an email address for a charge, an account number otherwise.
    outcomes: dict[Operation, dict[str, str | None]] = {}
