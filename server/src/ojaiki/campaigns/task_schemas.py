"""What an earner sends and sees. To an earner, a campaign is a task."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.campaigns.errors import ClaimRefusal
from ojaiki.campaigns.models import DisputeStatus, SlotStatus, SubmissionStatus
from ojaiki.core.pagination import FeedQuery
from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.reference_data.campaigns import (
    MAX_HANDLE_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PROOF_IMAGE_COUNT,
    Platform,
    TaskAction,
)
from ojaiki.uploads.schemas import Photo
from ojaiki.users.schemas import MemberSummary

RequiredNote = Annotated[CleanText, Field(min_length=1, max_length=MAX_NOTE_LENGTH)]


class TaskOrder(StrEnum):
    NEWEST = "newest"
    HIGHEST_REWARD = "highest_reward"


class TaskFilters(FeedQuery):
    order: TaskOrder = TaskOrder.NEWEST
    platform: Platform | None = None
    action: TaskAction | None = None


class TaskTerms(ApiModel):
    """The parts of a campaign that never change."""

    platform: Platform
    action: TaskAction
    target_name: str
    target_url: str
    reward_kobo: int


class TaskSummary(TaskTerms):
    id: UUID
    quantity: int
    slots_left: int
    is_scam_flagged: bool
    approval_percent: int | None = Field(description="Null for a new advertiser")
    usual_review_seconds: int | None = Field(description="Null for a new advertiser")


class Reservation(ApiModel):
    task: TaskSummary
    expires_at: datetime


class OpenTaskTotals(ApiModel):
    task_count: int
    total_reward_kobo: int
    is_lower_bound: bool = Field(description="Only the best-paying campaigns were counted, and more may be open")


class MemberRecord(MemberSummary):
    """A member with the decided proofs that they reviewed as an advertiser, or submitted as an earner."""

    decision_count: int
    approval_count: int


class SubmissionSummary(TaskTerms):
    id: UUID
    campaign_id: UUID
    attempt: int
    status: SubmissionStatus
    reject_reason: str | None
    created_at: datetime
    slot_status: SlotStatus
    expires_at: datetime | None = Field(description="When a pending proof approves, or a rejected one loses its slot")


class TaskDetail(TaskSummary):
    instructions: str
    advertiser: MemberRecord
    refusal: ClaimRefusal | None
    reserved_until: datetime | None
    submission: SubmissionSummary | None = Field(description="The viewer's latest attempt")
    last_handle: str | None = Field(description="The handle that the viewer last gave on this platform")
    is_first_task: bool


class ProofCreate(ApiModel):
    image_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PROOF_IMAGE_COUNT)]
    handle: Annotated[CleanText, Field(max_length=MAX_HANDLE_LENGTH)] = ""
    proof_text: Annotated[CleanText, Field(max_length=MAX_NOTE_LENGTH)] = ""


class Attempt(ApiModel):
    id: UUID
    attempt: int
    status: SubmissionStatus
    photos: list[Photo] = Field(default_factory=list)
    handle: str | None
    proof_text: str | None
    created_at: datetime
    rejected_at: datetime | None
    reject_reason: str | None
    approved_at: datetime | None
    is_auto_approved: bool


class DisputeCreate(ApiModel):
    note: RequiredNote


class DisputeDetail(ApiModel):
    id: UUID
    submission_id: UUID
    status: DisputeStatus
    note: str
    decision_reason: str | None
    created_at: datetime
    decided_at: datetime | None


class SubmissionDetail(SubmissionSummary):
    """The latest attempt in a slot, with the slot's history and the responses that are open to the earner."""

    attempts: list[Attempt]
    dispute: DisputeDetail | None
    can_resubmit: bool
    can_dispute: bool
    can_accept: bool


class EarningTotals(ApiModel):
    earned_kobo: int
    approved_count: int
    awaiting_review_kobo: int
    pending_count: int
