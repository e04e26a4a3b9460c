from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Record
from ojaiki.users.models import User
from ojaiki.wallet.models import LedgerTransfer, WalletTransaction


class StaffActionKind(StrEnum):
    DISMISS_REPORTS = "dismiss_reports"
    REMOVE_LISTING = "remove_listing"
    SUSPEND_MEMBER = "suspend_member"
    RESTORE_MEMBER = "restore_member"
    APPROVE_VERIFICATION = "approve_verification"
    REJECT_VERIFICATION = "reject_verification"
    UPHOLD_DISPUTE = "uphold_dispute"
    DISMISS_DISPUTE = "dismiss_dispute"
    VERIFY_PAYMENT = "verify_payment"
    DISMISS_PAYMENT = "dismiss_payment"
    CLEAR_WITHDRAWAL_SUSPENSION = "clear_withdrawal_suspension"
    RETURN_REMAINDER = "return_remainder"


class StaffSession(Record):
    """One console sign-in. It is separate from `AuthSession`, so neither kind of token opens the other's routes."""

    __tablename__ = "staff_sessions"

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A keyed hash of the password hash at sign-in, so that a password change or reset ends the session.
    password_fingerprint: Mapped[str]
    expires_at: Mapped[datetime]


class StaffAction(Record):
    """One entry of the audit log. A trigger rejects updates and deletes, so it refers to people by id alone."""

    __tablename__ = "staff_actions"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "member_id", "created_at", "id"))

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[StaffActionKind]
    # The member whom the action affects.
    member_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The listing, verification, dispute, payment or account that was acted on.
    target_id: Mapped[UUID]
    reason: Mapped[str]
    amount_kobo: Mapped[int | None]


# Only the console's searches and charts read these tables across all members.
Index("ix_users_created_at_id", User.created_at, User.id)
Index("ix_wallet_transactions_created_at_id", WalletTransaction.created_at, WalletTransaction.id)
Index(
    "ix_ledger_transfers_fee_refunds",
    LedgerTransfer.created_at,
    postgresql_where=text("source_account = 'fee_revenue'"),
)
