from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Base, Record
from ojaiki.integrations.push import PushPlatform

# Matches the rows into which a repeat merges.
OPEN_GROUP_PREDICATE = text("read_at IS NULL")


class NotificationKind(StrEnum):
    TASK_APPROVED = "task_approved"
    TASK_REJECTED = "task_rejected"
    DISPUTE_RESULT = "dispute_result"
    PROOFS_WAITING = "proofs_waiting"
    REVIEW_REMINDER = "review_reminder"
    CAMPAIGN_FINISHED = "campaign_finished"
    FUNDING = "funding"
    PAYOUT = "payout"
    WITHDRAWAL_FAILED = "withdrawal_failed"
    WALLET_ADJUSTMENT = "wallet_adjustment"
    REFERRAL_BONUS = "referral_bonus"
    NEW_JOB = "new_job"
    APPLICATION_UPDATE = "application_update"
    NEW_APPLICANT = "new_applicant"
    JOB_CLOSING = "job_closing"
    MEMBERSHIP = "membership"
    VERIFICATION_RESULT = "verification_result"
    MODERATION = "moderation"
    SECURITY = "security"


class TargetType(StrEnum):
    # These take the id of a row.
    SUBMISSION = "submission"
    CAMPAIGN = "campaign"
    TRANSACTION = "transaction"
    JOB = "job"
    JOB_APPLICANTS = "job_applicants"
    MY_APPLICATIONS = "my_applications"
    PRODUCT = "product"
    SERVICE_PROFILE = "service_profile"
    # These take no id.
    WALLET = "wallet"
    MY_LISTINGS = "my_listings"
    REFERRALS = "referrals"
    MEMBERSHIP = "membership"
    IDENTITY_VERIFICATION = "identity_verification"
    ACCOUNT = "account"
    SECURITY = "security"


class PushCategory(StrEnum):
    """One toggle in the app's settings."""

    TASKS = "tasks"
    CAMPAIGNS = "campaigns"
    WALLET = "wallet"
    JOB_ALERTS = "job_alerts"
    APPLICATIONS = "applications"
    ACCOUNT = "account"


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        # Also serves the unread count. NULLs are distinct, so a target without an id is never grouped.
        Index(
            "uq_notifications_group", "user_id", "kind", "target_id", unique=True, postgresql_where=OPEN_GROUP_PREDICATE
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID | None]
    event_count: Mapped[int]
    read_at: Mapped[datetime | None]
    pushed_at: Mapped[datetime | None]


class MutedPushCategory(Base):
    __tablename__ = "muted_push_categories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[PushCategory] = mapped_column(primary_key=True)


class PushDevice(Record):
    """The push token of one session. Revoking the session deletes it."""

    __tablename__ = "push_devices"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(unique=True)
