"""What the clients were told, recorded outside the system under test."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID


class OperationKind(StrEnum):
    FUND = "fund"
    CREATE_CAMPAIGN = "create_campaign"
    CANCEL_CAMPAIGN = "cancel_campaign"
    SUBMIT = "submit"
    APPROVE = "approve"
    REJECT = "reject"
    ACCEPT_REJECTION = "accept_rejection"
    WITHDRAW = "withdraw"


@dataclass(frozen=True, eq=False)
class Member:
    id: UUID
    headers: dict[str, str]
    proof_upload_id: UUID
    account_number: str


@dataclass(frozen=True)
class Payment:
    member: Member
    amount_kobo: int


@dataclass(frozen=True)
class Campaign:
    id: UUID
    advertiser: Member
    reward_kobo: int
    quantity: int
    # Includes the earners whose submission is in flight or was refused.
    earners: set[Member] = field(default_factory=set)


@dataclass(frozen=True)
class Submission:
    id: UUID
    campaign: Campaign
    earner: Member


@dataclass
class Journal:
    # The ids of the resources that each kind of acknowledged operation created or changed.
    acknowledged_ids: dict[OperationKind, set[UUID]] = field(default_factory=lambda: defaultdict(set))
    payments: dict[UUID, Payment] = field(default_factory=dict)
    campaigns: dict[UUID, Campaign] = field(default_factory=dict)
    submissions: dict[UUID, Submission] = field(default_factory=dict)
    # Responses that were wrong in themselves.
    violations: list[str] = field(default_factory=list)

    request_counts: Counter[str] = field(default_factory=Counter)
    process_fault_counts: Counter[str] = field(default_factory=Counter)

    @property
    def operation_count(self) -> int:
        return sum(map(len, self.acknowledged_ids.values()))
