from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.core.schemas import AmountKobo, ApiModel
from ojaiki.payments.models import AttentionReason
from ojaiki.reference_data.money import ACCOUNT_NUMBER_LENGTH, PIN_LENGTH
from ojaiki.verification_codes.schemas import EmailedCode
from ojaiki.wallet.models import TransactionStatus, TransactionType
from ojaiki.wallet.schemas import TransactionSummary

Pin = Annotated[str, Field(pattern=rf"^[0-9]{{{PIN_LENGTH}}}$", repr=False)]


class Receipt(TransactionSummary):
    # Set while an unpaid checkout can be resumed.
    checkout_url: str | None
    account_name: str | None
    is_under_review: bool


class FundingCreate(ApiModel):
    amount_kobo: AmountKobo


class Bank(ApiModel):
    code: str
    name: str
    registered_name: str
    is_popular: bool
    accepts_phone_number: bool


class AccountLookup(ApiModel):
    bank_code: Annotated[str, Field(pattern=r"^[0-9A-Za-z]{1,20}$")]
    account_number: Annotated[str, Field(pattern=rf"^[0-9]{{{ACCOUNT_NUMBER_LENGTH}}}$", repr=False)]


class AccountHolder(ApiModel):
    account_name: str
    # False when the name is unlike the user's own.
    is_name_match: bool


class SavedBankAccount(AccountHolder):
    id: UUID
    bank_code: str
    bank_name: str
    account_number: str


class WithdrawalCreate(AccountLookup):
    amount_kobo: AmountKobo
    pin: Pin = Field(description="Becomes the user's PIN if they have none")


class WithdrawalOptions(ApiModel):
    balance_kobo: int
    daily_limit_kobo: int
    remaining_daily_limit_kobo: int
    is_suspended: bool
    # Null until the user has a PIN, and 0 while it is locked.
    remaining_pin_attempts: int | None
    saved_accounts: list[SavedBankAccount]


class PinReset(ApiModel):
    code: EmailedCode
    pin: Pin


class PaymentAttentionItem(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    type: TransactionType
    status: TransactionStatus
    amount_kobo: int
    reference: str
    attention_reason: AttentionReason
    created_at: datetime


class WithdrawalSuspension(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    reference: str
    amount_kobo: int
    shortfall_kobo: int
    created_at: datetime
