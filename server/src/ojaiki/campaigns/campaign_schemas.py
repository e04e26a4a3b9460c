"""What an advertiser sends and sees."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.campaigns.models import CampaignStatus
from ojaiki.campaigns.task_schemas import Attempt, DisputeDetail, MemberRecord, RequiredNote, TaskTerms
from ojaiki.core.schemas import MAX_AMOUNT_KOBO, ApiModel, CleanText
from ojaiki.reference_data import campaigns as limits
from ojaiki.reference_data.campaigns import Platform, TaskAction

TargetText = Annotated[CleanText, Field(min_length=1, max_length=limits.MAX_TARGET_TEXT_LENGTH)]


class TargetQuery(ApiModel):
    target_url: TargetText = Field(description="A link, or any share text that contains one")


class TargetPreview(ApiModel):
    platform: Platform
    url: str
    handle: str | None


class CampaignCreate(TargetQuery):
    platform: Platform
    action: TaskAction
    target_name: Annotated[CleanText, Field(max_length=limits.MAX_TARGET_NAME_LENGTH)] = ""
    instructions: Annotated[CleanText, Field(max_length=limits.MAX_INSTRUCTIONS_LENGTH)] = ""
    reward_kobo: int = Field(strict=True, ge=limits.MIN_REWARD_KOBO, le=limits.MAX_REWARD_KOBO, multiple_of=100)
    quantity: int = Field(strict=True, ge=limits.MIN_QUANTITY, le=limits.MAX_QUANTITY)


class CampaignCancel(ApiModel):
    expected_refund_kobo: int = Field(strict=True, ge=0, le=MAX_AMOUNT_KOBO)


class CampaignSummary(TaskTerms):
    id: UUID
    status: CampaignStatus
    quantity: int
    approved_count: int
    pending_count: int = 0
    created_at: datetime
    is_scam_flagged: bool
    hidden_at: datetime | None
    hidden_reason: str | None


class DailyApprovals(ApiModel):
    day: date
    approved_count: int


class CampaignBudget(ApiModel):
    """Amounts with their fee. The last four add up to `totalKobo`."""

    total_kobo: int
    spent_kobo: int
    held_kobo: int
    refundable_kobo: int
    refunded_kobo: int


class CampaignDetail(CampaignSummary):
    instructions: str
    held_count: int
    slots_left: int
    budget: CampaignBudget
    daily_approvals: list[DailyApprovals]


class FlaggedAttempt(Attempt):
    is_image_reused: bool
    is_handle_reused: bool


class ProofForReview(FlaggedAttempt):
    earner: MemberRecord
    auto_approves_at: datetime
    dispute: DisputeDetail | None


class Rejection(ApiModel):
    reason: RequiredNote


class BatchApproval(ApiModel):
    submission_ids: Annotated[list[UUID], Field(min_length=1, max_length=limits.MAX_BATCH_APPROVAL_COUNT)]


class BatchApprovalResult(ApiModel):
    approved_count: int
