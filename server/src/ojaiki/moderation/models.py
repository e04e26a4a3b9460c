from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.campaigns.models import Campaign
from ojaiki.core.models import Record
from ojaiki.jobs.models import Job
from ojaiki.marketplace.models import Product
from ojaiki.reference_data.moderation import IdentityDocumentType, ReportReason, ReportTargetType
from ojaiki.service_profiles.models import ServiceProfile, VerificationStatus

IS_OPEN = text("status = 'open'")
IS_REQUESTED = text("status = 'requested'")


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class VerificationKind(StrEnum):
    IDENTITY = "identity"
    LISTING = "listing"


class Report(Record):
    """A user's report, or a scam flag. The open rows are the staff queue."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_id"),
        Index(None, "target_id", "status"),
        Index(None, "created_at", "id", postgresql_where=IS_OPEN),
    )

    # Null for a scam flag.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    # A `ReportSnapshot`. Its photos are retained while the report is open.
    snapshot: Mapped[dict[str, Any]]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    decided_at: Mapped[datetime | None]


class VerificationRequest(Record):
    """One attempt to verify a user's identity or one of their service profiles."""

    __tablename__ = "verification_requests"
    __table_args__ = (
        CheckConstraint("(kind = 'listing') = (profile_id IS NOT NULL)", name="listing_has_profile"),
        Index(None, "kind", "created_at", "id", postgresql_where=IS_REQUESTED),
        Index(None, "decided_at", postgresql_where=text("upload_ids <> '{}'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[VerificationKind]
    # No foreign key: the request must outlive a deleted profile until its uploads are released.
    profile_id: Mapped[UUID | None]
    document_type: Mapped[IdentityDocumentType | None]
    # The document then the selfie, or a listing's evidence. Empty once they are erased.
    upload_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.REQUESTED)
    rejection_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]


# Lets `queue_scam_flags` find its rows without a table scan.
for listing_model in (Campaign, Job, Product, ServiceProfile):
    Index(
        f"ix_{listing_model.__tablename__}_scam_flagged",
        listing_model.id,
        postgresql_where=text("is_scam_flagged AND hidden_at IS NULL"),
    )
