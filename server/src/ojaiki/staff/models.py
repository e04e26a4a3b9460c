from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Record
from ojaiki.users.models import User
from ojaiki.wallet.models import LedgerTransfer, WalletTransaction


class StaffActionKind(StrEnum):
    DISMISS_REPORTS = "dismiss_reports"
    UPHOLD_REPORTS = "uphold_reports"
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
    # The listing, verification, dispute, payment or deleted account. Null when the target is the member.
    target_id: Mapped[UUID | None]
    reason: Mapped[str]
    amount_kobo: Mapped[int | None]


# The SQL equivalent of `fold_text`. Its arguments are literals, because a query must repeat an indexed expression.
SEARCHABLE_NAME = literal_column(
    "translate(lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g')), 'ɓɗƙƴ''’‘ʼ`', 'bdky')", Text
)

# Only the console's searches and charts read these tables across all members.
Index("ix_users_created_at_id", User.created_at, User.id)
Index(
    "ix_users_search",
    User.email,
    SEARCHABLE_NAME.label("searchable_name"),
    postgresql_using="gin",
    postgresql_ops={"email": "gin_trgm_ops", "searchable_name": "gin_trgm_ops"},
)
Index("ix_wallet_transactions_created_at_id", WalletTransaction.created_at, WalletTransaction.id)
Index(
    "ix_wallet_transactions_charted",
    WalletTransaction.created_at,
    postgresql_include=["type", "amount_kobo"],
    postgresql_where=text("status = 'success' AND type IN ('fund', 'withdrawal', 'fee')"),
)
Index(
    "ix_ledger_transfers_fee_refunds",
    LedgerTransfer.created_at,
    postgresql_where=text("source_account = 'fee_revenue'"),
)
