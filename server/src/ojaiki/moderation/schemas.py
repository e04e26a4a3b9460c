from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.reference_data.moderation import (
    MAX_EVIDENCE_PHOTO_COUNT,
    MAX_VERIFICATION_NOTE_LENGTH,
    IdentityDocumentType,
    ReportReason,
    ReportTargetType,
)
from ojaiki.service_profiles.models import VerificationStatus


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason


class ReportSnapshot(ApiModel):
    """A target as it was when reported, which a later edit cannot change."""

    title: str
    text: str = ""
    amount_kobo: int | None = None
    # Further fields, by their label.
    details: dict[str, str]
    photo_ids: list[UUID] = Field(default_factory=list)


class IdentityVerificationCreate(ApiModel):
    document_type: IdentityDocumentType
    document_upload_id: UUID
    selfie_upload_id: UUID


class ListingVerificationCreate(ApiModel):
    upload_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_EVIDENCE_PHOTO_COUNT)]
    note: Annotated[CleanText, Field(max_length=MAX_VERIFICATION_NOTE_LENGTH)] = ""


class VerificationState(ApiModel):
    status: VerificationStatus
    requested_at: datetime | None = None
    rejection_reason: str | None = None
