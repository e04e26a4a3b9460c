"""An earner's own reservations, submissions and totals. Blocking and hiding do not apply to them."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, func, or_, select

from ojaiki.campaigns.campaign_schemas import FlaggedAttempt
from ojaiki.campaigns.claims import CAMPAIGN_ID, IS_RESERVED_BY_VIEWER, load_claim
from ojaiki.campaigns.feed import TASK_SUMMARIES, TERMS_COLUMNS
from ojaiki.campaigns.models import Campaign, Dispute, Slot, SlotStatus, Submission, SubmissionStatus
from ojaiki.campaigns.records import ADVERTISER_RECORD
from ojaiki.campaigns.task_schemas import (
    Attempt,
    DisputeDetail,
    EarningTotals,
    Reservation,
    SubmissionDetail,
    SubmissionSummary,
    TaskDetail,
    TaskSummary,
)
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.settings import Settings
from ojaiki.core.statements import (
    AnySelect,
    RowFields,
    build_equality_filter,
    fetch_row,
    fetch_rows,
    list_schema_columns,
)
from ojaiki.uploads.urls import build_signed_photo
from ojaiki.users.models import User
from ojaiki.users.visibility import VIEWER_ID

AttemptT = TypeVar("AttemptT", bound=Attempt)

SUBMISSION_SUMMARIES: AnySelect = (
    select(
        Submission.id,
        Submission.campaign_id,
        Submission.attempt,
        Submission.status,
        Submission.reject_reason,
        Submission.created_at,
        Slot.status.label("slot_status"),
        Slot.expires_at,
        *TERMS_COLUMNS,
    )
    .join(Slot, Slot.id == Submission.slot_id)
    .join(Campaign, Campaign.id == Submission.campaign_id)
)
LATEST_SUBMISSIONS = SUBMISSION_SUMMARIES.where(Submission.attempt == Slot.attempt_count)
OWN_SUBMISSIONS = PagedStatement(
    LATEST_SUBMISSIONS.where(Submission.earner_id == VIEWER_ID, build_equality_filter(Submission.status)),
    order_by=[Submission.created_at, Submission.id],
)
OWN_SUBMISSION = SUBMISSION_SUMMARIES.where(
    Submission.id == bindparam("submission_id"), Submission.earner_id == VIEWER_ID
)
SLOT_ID = bindparam("slot_id", type_=Uuid)
LATEST_SLOT_SUBMISSION = LATEST_SUBMISSIONS.where(Slot.id == SLOT_ID)
SLOT_DISPUTE = select(Dispute).where(Dispute.slot_id == SLOT_ID)
ATTEMPTS = select(*list_schema_columns(Submission, FlaggedAttempt), Submission.image_ids)
SLOT_ATTEMPTS = ATTEMPTS.where(Submission.slot_id == SLOT_ID).order_by(Submission.attempt)

LAST_HANDLE = (
    select(Submission.handle)
    .where(Submission.earner_id == VIEWER_ID, Submission.handle_key.startswith(bindparam("handle_key_prefix")))
    .order_by(Submission.created_at.desc())
    .limit(1)
)
TASK_DETAIL = (
    TASK_SUMMARIES.add_columns(
        Campaign.instructions,
        ADVERTISER_RECORD,
        LAST_HANDLE.label("last_handle"),
        (~exists().where(Submission.earner_id == VIEWER_ID)).label("is_first_task"),
    )
    .join(User, User.id == Campaign.advertiser_id)
    .where(Campaign.id == CAMPAIGN_ID)
)
RESERVATIONS = (
    TASK_SUMMARIES.add_columns(Slot.expires_at)
    .join(Slot, Slot.campaign_id == Campaign.id)
    .where(IS_RESERVED_BY_VIEWER)
    .order_by(Slot.expires_at)
)

IS_APPROVED = Slot.status == SlotStatus.APPROVED
IS_AWAITING_REVIEW = or_(Slot.status == SlotStatus.PENDING, Slot.status == SlotStatus.DISPUTED)
OWN_SLOTS: AnySelect = select().join_from(Slot, Campaign).where(Slot.earner_id == VIEWER_ID)
EARNING_TOTALS = OWN_SLOTS.add_columns(
    func.coalesce(func.sum(Campaign.reward_kobo).filter(IS_APPROVED), 0).label("earned_kobo"),
    func.count().filter(IS_APPROVED).label("approved_count"),
    func.coalesce(func.sum(Campaign.reward_kobo).filter(IS_AWAITING_REVIEW), 0).label("awaiting_review_kobo"),
    func.count().filter(IS_AWAITING_REVIEW).label("pending_count"),
)


def build_attempt(attempt_type: type[AttemptT], settings: Settings, row: RowFields) -> AttemptT:
    """Return a row of `ATTEMPTS` with signed image URLs. The caller checks that its user is a party or staff."""
    row["photos"] = [build_signed_photo(settings, image_id) for image_id in row["image_ids"]]
    return attempt_type.model_validate(row)


async def list_slot_submissions(db_session: DatabaseSession, *, slot_id: UUID) -> list[RowFields]:
    return await fetch_rows(db_session, SLOT_ATTEMPTS, {"slot_id": slot_id})


async def find_latest_submission(db_session: DatabaseSession, *, slot_id: UUID) -> SubmissionSummary | None:
    row = await fetch_row(db_session, LATEST_SLOT_SUBMISSION, {"slot_id": slot_id})
    return SubmissionSummary.model_validate(row) if row else None


async def get_task(db_session: DatabaseSession, *, campaign_id: UUID, viewer_id: UUID) -> TaskDetail:
    claim = await load_claim(db_session, campaign_id=campaign_id, earner_id=viewer_id)
    slot = claim.slot
    [task] = await fetch_rows(
        db_session,
        TASK_DETAIL,
        {"viewer_id": viewer_id, "campaign_id": campaign_id, "handle_key_prefix": f"{claim.campaign.platform}:"},
    )
    return TaskDetail(
        **task,
        refusal=claim.find_refusal(),
        reserved_until=slot.expires_at if slot.status == SlotStatus.RESERVED and claim.is_slot_kept else None,
        submission=await find_latest_submission(db_session, slot_id=slot.id) if slot.attempt_count else None,
    )


async def list_reservations(db_session: DatabaseSession, *, earner_id: UUID) -> list[Reservation]:
    rows = await fetch_rows(db_session, RESERVATIONS, {"viewer_id": earner_id})
    return [Reservation(task=TaskSummary.model_validate(row), expires_at=row["expires_at"]) for row in rows]


async def list_submissions(
    db_session: DatabaseSession, *, earner_id: UUID, page: PageRequest, status: SubmissionStatus | None = None
) -> Page[SubmissionSummary]:
    parameters = {"viewer_id": earner_id, "status": status}
    return await OWN_SUBMISSIONS.fetch_page(
        db_session, parameters, page=page, build_item=SubmissionSummary.model_validate
    )


async def get_submission_summary(
    db_session: DatabaseSession, *, submission_id: UUID, earner_id: UUID
) -> SubmissionSummary:
    if row := await fetch_row(db_session, OWN_SUBMISSION, {"viewer_id": earner_id, "submission_id": submission_id}):
        return SubmissionSummary.model_validate(row)
    raise NotFoundError("submission", submission_id)


async def get_submission(
    db_session: DatabaseSession, settings: Settings, *, submission_id: UUID, earner_id: UUID
) -> SubmissionDetail:
    """Return the current state of the slot that `submission_id`, which can be an earlier attempt, belongs to."""
    summary = await get_submission_summary(db_session, submission_id=submission_id, earner_id=earner_id)
    claim = await load_claim(db_session, campaign_id=summary.campaign_id, earner_id=earner_id)
    submissions = await list_slot_submissions(db_session, slot_id=claim.slot.id)
    if submissions[-1]["id"] != submission_id:
        summary = await get_submission_summary(db_session, submission_id=submissions[-1]["id"], earner_id=earner_id)
    dispute = None
    # Only a rejection can be disputed.
    if any(submission["rejected_at"] for submission in submissions):
        dispute = await db_session.scalar(SLOT_DISPUTE, {"slot_id": claim.slot.id})
    is_rejection_open = claim.slot.status == SlotStatus.REJECTED and claim.is_slot_kept
    return SubmissionDetail(
        **dict(summary),
        attempts=[build_attempt(Attempt, settings, submission) for submission in submissions],
        dispute=DisputeDetail.model_validate(dispute) if dispute else None,
        can_resubmit=claim.find_refusal() is None,
        can_dispute=is_rejection_open and dispute is None,
        can_accept=is_rejection_open,
    )


async def get_earning_totals(db_session: DatabaseSession, *, earner_id: UUID) -> EarningTotals:
    return EarningTotals.model_validate(await fetch_row(db_session, EARNING_TOTALS, {"viewer_id": earner_id}))
