from datetime import datetime
from enum import StrEnum
from uuid import UUID

from ojaiki.core.schemas import ApiModel
from ojaiki.moderation.models import VerificationKind
from ojaiki.reference_data.moderation import ReportTargetType
from ojaiki.staff.member_schemas import StaffMemberDetail
from ojaiki.staff.schemas import StaffReason


class ListingSnapshot(ApiModel):
    title: str
    text: str
    amount_kobo: int | None
    details: dict[str, str]
    photo_urls: list[str]


class ReportSource(StrEnum):
    MEMBERS = "members"
    SCAM_DETECTOR = "scam_detector"


class ReportCaseSummary(ApiModel):
    """The open reports of one target."""

    target_id: UUID
    target_type: ReportTargetType
    title: str
    owner_name: str
    reason_labels: list[str]
    reporter_count: int
    is_scam_flagged: bool
    opened_at: datetime


class OpenReport(ApiModel):
    id: UUID
    created_at: datetime
    # Both are null for a scam flag.
    reporter_id: UUID | None
    reporter_name: str | None
    reason_label: str
    snapshot: ListingSnapshot


class ReportCase(ApiModel):
    target_id: UUID
    target_type: ReportTargetType
    owner: StaffMemberDetail
    # Oldest first.
    reports: list[OpenReport]
    # Null if the owner has deleted the target.
    current_snapshot: ListingSnapshot | None


class ReportOutcome(StrEnum):
    DISMISS = "dismiss"
    REMOVE = "remove"
    # Removes the target and suspends its owner.
    SUSPEND = "suspend"


class ReportCaseDecision(StaffReason):
    outcome: ReportOutcome


class VerificationCaseSummary(ApiModel):
    id: UUID
    created_at: datetime
    member_name: str
    # The document's type, or the listing's title.
    subject: str
    previous_attempt_count: int


class VerificationCase(ApiModel):
    id: UUID
    created_at: datetime
    kind: VerificationKind
    member: StaffMemberDetail
    document_label: str | None
    note: str
    # The document then the selfie, or a listing's evidence. The URLs expire.
    image_urls: list[str]
    listing: ListingSnapshot | None
    previous_rejection_reasons: list[str]
    subject_fingerprint: str
