from datetime import datetime
from typing import Literal

from pydantic import BaseModel

Operation = Literal["initialize", "verify", "resolve", "transfer"]

# The first outcome of each operation is its default.
OUTCOMES: dict[Operation, list[str]] = {
    "initialize": ["success", "failure", "outage"],
    "verify": ["success", "outage"],
    "resolve": ["success", "failure", "outage", "rate_limited"],
    "transfer": ["success", "failure", "slow", "timeout_after_paying", "reversal", "rejection", "outage"],
}
# Names an outcome that applies to every email address and account number without one of its own.
ALL_SUBJECTS = "*"


class FakePayment(BaseModel):
    reference: str
    amount: int
    status: str
    # The status that it takes at `changes_at`.
    next_status: str | None = None
    changes_at: datetime | None = None


class FakeCharge(FakePayment):
    email: str
    callback_url: str
    cancel_url: str
    currency: str = "NGN"
    domain: str = "test"


class FakeTransfer(FakePayment):
    account_number: str


class PaystackState(BaseModel):
    charges: dict[str, FakeCharge] = {}
    # One entry for each payout.
    transfers: dict[str, FakeTransfer] = {}
    account_names: dict[str, str] = {}
    account_numbers_by_recipient_code: dict[str, str] = {}
    # By operation, then by subject: an email address for a charge, an account number otherwise.
    outcomes: dict[Operation, dict[str, str | None]] = {operation: {} for operation in OUTCOMES}
