from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base, Record
from ojaiki.wallet.models import WalletTransaction


class AttentionReason(StrEnum):
    """Why a payment is in the staff queue."""

    AMOUNT_MISMATCH = "amount_mismatch"
    CURRENCY_MISMATCH = "currency_mismatch"
    MODE_MISMATCH = "mode_mismatch"
    REFERENCE_MISMATCH = "reference_mismatch"
    DISPUTE_OPEN = "dispute_open"
    OTP_REQUIRED = "otp_required"
    PENDING_TOO_LONG = "pending_too_long"
    # Paystack has no record of a settled payment, or reports a result that cannot be applied to it.
    STATUS_MISMATCH = "status_mismatch"
    # Paystack's refund and dispute lists do not establish how much of a funding it returned.
    REFUND_AMOUNT_UNKNOWN = "refund_amount_unknown"
    # A funding was reversed before it was credited, and Paystack returned only part of it.
    REMAINDER_UNCREDITED = "remainder_uncredited"


class Payment(Base):
    """The Paystack side of a funding or withdrawal statement row. Settlement locks this row."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
        Index("ix_payments_attention", "created_at", "id", postgresql_where=text("attention_reason IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("wallet_transactions.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    # When the worker next verifies it. Null once Paystack's answer is final or the checkout has expired.
    next_check_at: Mapped[datetime | None]
    attention_reason: Mapped[AttentionReason | None]
    # When Paystack's success was applied. It stays set after a later reversal.
    succeeded_at: Mapped[datetime | None]

    # Funding. The URL is null once the checkout can no longer be resumed.
    checkout_url: Mapped[str | None]
    # Reversed before its credit, so that no later answer can credit it, or taken back in full afterwards.
    is_reversed: Mapped[bool] = mapped_column(default=False)

    # Withdrawal. The account name is erased with the user's account.
    recipient_code: Mapped[str | None]
    account_name: Mapped[str | None]
    # The transfer requests that Paystack has not rejected. Any of them may have paid.
    open_attempt_count: Mapped[int] = mapped_column(default=0)

    transaction: Mapped[WalletTransaction] = relationship(lazy="joined", innerjoin=True)


class BankAccount(Record):
    """An account that the user has withdrawn to. Paystack shares one recipient code among users of an account."""

    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("user_id", "bank_code", "account_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    bank_code: Mapped[str]
    bank_name: Mapped[str]
    account_number: Mapped[str]
    account_name: Mapped[str]
    recipient_code: Mapped[str]
    last_used_at: Mapped[datetime]


class WithdrawalPin(Base):
    __tablename__ = "withdrawal_pins"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    pin_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
