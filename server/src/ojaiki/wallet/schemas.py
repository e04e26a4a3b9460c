from datetime import datetime
from enum import StrEnum
from uuid import UUID

from ojaiki.core.schemas import ApiModel
from ojaiki.wallet.models import TransactionStatus, TransactionType


class WalletBalances(ApiModel):
    balance_kobo: int
    held_kobo: int


class StatementFilter(StrEnum):
    EARNINGS = "earnings"
    FUNDING = "funding"
    WITHDRAWALS = "withdrawals"
    CAMPAIGNS = "campaigns"


class TransactionSummary(ApiModel):
    id: UUID
    type: TransactionType
    status: TransactionStatus
    amount_kobo: int
    reference: str
    description: str
    failure_reason: str | None
    created_at: datetime
