from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Base, Record


class LedgerAccount(StrEnum):
    # The two accounts of the transfer's user, whose sums are stored in `Wallet`.
    WALLET = "wallet"
    HELD = "held"
    # Platform accounts are summed on demand, because a shared balance row would serialise all transfers.
    PROVIDER = "provider"
    ESCROW = "escrow"
    FEE_REVENUE = "fee_revenue"
    REFERRAL_EXPENSE = "referral_expense"
    # Joins the two transfers that move money between wallets, and always sums to zero.
    CLEARING = "clearing"


class TransactionType(StrEnum):
    FUND = "fund"
    TASK_EARNING = "task_earning"
    CAMPAIGN_DEBIT = "campaign_debit"
    CAMPAIGN_REFUND = "campaign_refund"
    WITHDRAWAL = "withdrawal"
    WITHDRAWAL_REVERSAL = "withdrawal_reversal"
    REFERRAL_BONUS = "referral_bonus"
    FEE = "fee"
    ADJUSTMENT = "adjustment"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"


class Wallet(Base):
    """A user's balances, which only `post_transfer` changes. The row is created on first use."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_kobo >= 0 AND held_kobo >= 0", name="non_negative_amounts"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # Spendable.
    balance_kobo: Mapped[int] = mapped_column(default=0)
    # Pending withdrawals.
    held_kobo: Mapped[int] = mapped_column(default=0)


class WalletTransaction(Record):
    """One row of a user's statement. The transfer that changes the balance for it has the same reference."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        CheckConstraint("amount_kobo <> 0", name="non_zero_amount"),
        Index("ix_wallet_transactions_statement", "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    # Positive for a credit, negative for a debit.
    amount_kobo: Mapped[int]
    reference: Mapped[str] = mapped_column(unique=True)
    # Shown to the user under the type. It outlives the account, so it holds no personal data.
    description: Mapped[str]
    failure_reason: Mapped[str | None]


class LedgerTransfer(Record):
    """One movement between two accounts. A trigger rejects updates and deletes."""

    __tablename__ = "ledger_transfers"
    __table_args__ = (
        CheckConstraint("amount_kobo > 0", name="positive_amount"),
        CheckConstraint("source_account <> destination_account", name="distinct_accounts"),
        Index(None, "campaign_id", postgresql_where=text("campaign_id IS NOT NULL")),
    )

    # Derived from the cause, such as `earning-{submission_id}`, so that one cause cannot move money twice.
    reference: Mapped[str] = mapped_column(unique=True)
    source_account: Mapped[LedgerAccount]
    destination_account: Mapped[LedgerAccount]
    amount_kobo: Mapped[int]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    campaign_id: Mapped[UUID | None]


class Chargeback(Record):
    """A credit that was taken back. A shortfall suspends the user's withdrawals until staff clear it."""

    __tablename__ = "chargebacks"
    __table_args__ = (CheckConstraint("shortfall_kobo BETWEEN 0 AND amount_kobo", name="shortfall_within_amount"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reference: Mapped[str] = mapped_column(unique=True)
    amount_kobo: Mapped[int]
    # The part of `amount_kobo` that the balance did not cover.
    shortfall_kobo: Mapped[int]
    cleared_at: Mapped[datetime | None]
