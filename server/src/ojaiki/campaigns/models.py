from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base, ModerationMixin, Record
from ojaiki.reference_data.campaigns import Platform, TaskAction

LISTED_CAMPAIGN_CONDITION = text("status = 'active' AND hidden_at IS NULL")


class CampaignStatus(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class SlotStatus(StrEnum):
    RESERVED = "reserved"
    PENDING = "pending"
    REJECTED = "rejected"
    DISPUTED = "disputed"
    APPROVED = "approved"
    RELEASED = "released"


class SubmissionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class DisputeStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


LIVE_CAMPAIGN_STATUSES = (CampaignStatus.ACTIVE, CampaignStatus.PAUSED)
HELD_SLOT_STATUSES = (SlotStatus.RESERVED, SlotStatus.PENDING, SlotStatus.REJECTED, SlotStatus.DISPUTED)
# Held slots that wait for their earner, who can submit proof or release them.
IDLE_SLOT_STATUSES = (SlotStatus.RESERVED, SlotStatus.REJECTED)


class Campaign(ModerationMixin, Record):
    """A budget in escrow for `quantity` actions. Its row lock also guards its slots, submissions and disputes."""

    __tablename__ = "campaigns"
    __table_args__ = (
        CheckConstraint("least(approved_count, held_count, refunded_count) >= 0", name="counts_not_negative"),
        CheckConstraint("approved_count + held_count + refunded_count <= quantity", name="counts_within_quantity"),
        Index(None, "advertiser_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=LISTED_CAMPAIGN_CONDITION),
        Index(None, "reward_kobo", "created_at", "id", postgresql_where=LISTED_CAMPAIGN_CONDITION),
        Index(None, "platform", "action", "created_at", "id", postgresql_where=LISTED_CAMPAIGN_CONDITION),
    )

    advertiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[CampaignStatus] = mapped_column(default=CampaignStatus.ACTIVE)
    platform: Mapped[Platform]
    action: Mapped[TaskAction]
    target_url: Mapped[str]
    target_name: Mapped[str]
    # Equal for campaigns that buy the same action on the same canonical link.
    target_key: Mapped[UUID]
    instructions: Mapped[str]
    reward_kobo: Mapped[int]
    quantity: Mapped[int]
    approved_count: Mapped[int] = mapped_column(default=0)
    held_count: Mapped[int] = mapped_column(default=0)
    refunded_count: Mapped[int] = mapped_column(default=0)
    # The link, name and instructions are erased when the last held slot ends.
    is_advertiser_deleted: Mapped[bool] = mapped_column(default=False)

    @hybrid_property
    def slots_left(self) -> int:
        return self.quantity - self.approved_count - self.held_count - self.refunded_count


class Slot(Record):
    """One earner's claim on one campaign. The row is reused when a released slot is claimed again."""

    __tablename__ = "slots"
    __table_args__ = (
        UniqueConstraint("campaign_id", "earner_id"),
        Index(None, "earner_id", "target_key"),
        Index(
            "ix_slots_paid_target",
            "earner_id",
            "target_key",
            unique=True,
            postgresql_where=text("status <> 'released'"),
        ),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
        Index("ix_slots_unsettled", "earner_id", postgresql_where=text("status NOT IN ('approved', 'released')")),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    earner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_key: Mapped[UUID]
    status: Mapped[SlotStatus]
    # When a reserved or rejected slot is released, or a pending one is approved. Null in every other status.
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The proofs are erased when the slot ends.
    is_earner_deleted: Mapped[bool] = mapped_column(default=False)

    @property
    def is_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time()


class Submission(Record):
    """One attempt at proving a task. An upheld dispute changes a rejected attempt to approved."""

    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("slot_id", "attempt"),
        Index(None, "earner_id", "created_at", "id"),
        Index(None, "campaign_id", "status", "created_at", "id"),
        Index(None, "image_hashes", postgresql_using="gin"),
        Index(None, "handle_key", postgresql_where=text("handle_key IS NOT NULL")),
        Index(
            "ix_submissions_unreminded",
            "created_at",
            postgresql_where=text("status = 'pending' AND reminded_at IS NULL"),
        ),
    )

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"))
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    earner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    attempt: Mapped[int]
    status: Mapped[SubmissionStatus] = mapped_column(default=SubmissionStatus.PENDING)

    image_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    image_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    handle: Mapped[str | None]
    # The platform and the normalised handle.
    handle_key: Mapped[str | None]
    proof_text: Mapped[str | None]
    is_image_reused: Mapped[bool] = mapped_column(default=False)
    is_handle_reused: Mapped[bool] = mapped_column(default=False)

    reminded_at: Mapped[datetime | None]
    rejected_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
    approved_at: Mapped[datetime | None]
    is_auto_approved: Mapped[bool] = mapped_column(default=False)


class Dispute(Record):
    """An earner's appeal against a rejection, at most one per slot."""

    __tablename__ = "disputes"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"), unique=True)
    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"))
    note: Mapped[str]
    status: Mapped[DisputeStatus] = mapped_column(default=DisputeStatus.OPEN)
    decision_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]


class AdvertiserTotals(Base):
    """Running totals of an advertiser's reviews, which every task row shows. Automatic approvals count."""

    __tablename__ = "advertiser_totals"

    advertiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    decision_count: Mapped[int] = mapped_column(default=0)
    approval_count: Mapped[int] = mapped_column(default=0)
    review_seconds: Mapped[int] = mapped_column(default=0)
