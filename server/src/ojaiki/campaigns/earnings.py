"""An earner's own reservations, submissions and totals. Blocking and hiding do not apply to them."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, exists, func, select

from ojaiki.campaigns.claims import build_reservation_filter, load_claim
from ojaiki.campaigns.feed import TASK_SUMMARIES, TERMS_COLUMNS
from ojaiki.campaigns.models import Campaign, Dispute, Slot, SlotStatus, Submission, SubmissionStatus
from ojaiki.campaigns.records import get_advertiser_record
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
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.core.settings import Settings
from ojaiki.uploads.urls import build_signed_photo

AttemptT = TypeVar("AttemptT", bound=Attempt)

SUBMISSION_SUMMARIES: Select[*tuple[Any, ...]] = (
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
IS_AWAITING_REVIEW = Slot.status.in_([SlotStatus.PENDING, SlotStatus.DISPUTED])


def build_attempt(attempt_type: type[AttemptT], settings: Settings, submission: Submission) -> AttemptT:
    """Return the submission with signed image URLs. The caller checks that its user is a party or staff."""
    attempt = attempt_type.model_validate(submission)
    attempt.photos = [build_signed_photo(settings, image_id) for image_id in submission.image_ids]
    return attempt


async def list_slot_submissions(db_session: DatabaseSession, *, slot_id: UUID) -> list[Submission]:
    return list(await db_session.scalars(select(Submission).filter_by(slot_id=slot_id).order_by(Submission.attempt)))


async def find_latest_submission(db_session: DatabaseSession, *, slot_id: UUID) -> SubmissionSummary | None:
    row = (await db_session.execute(LATEST_SUBMISSIONS.where(Slot.id == slot_id))).first()
    return SubmissionSummary.model_validate(row) if row else None


async def get_task(db_session: DatabaseSession, *, campaign_id: UUID, viewer_id: UUID) -> TaskDetail:
    claim = await load_claim(db_session, campaign_id=campaign_id, earner_id=viewer_id)
    campaign, slot = claim.campaign, claim.slot
    last_handle = (
        select(Submission.handle)
        .where(Submission.earner_id == viewer_id, Submission.handle_key.startswith(f"{campaign.platform}:"))
        .order_by(Submission.created_at.desc())
        .limit(1)
    )
    statement = TASK_SUMMARIES.where(Campaign.id == campaign_id).add_columns(
        last_handle.label("last_handle"), (~exists().where(Submission.earner_id == viewer_id)).label("is_first_task")
    )
    return TaskDetail(
        **(await db_session.execute(statement)).one()._asdict(),
        instructions=campaign.instructions,
        advertiser=await get_advertiser_record(db_session, advertiser_id=campaign.advertiser_id),
        refusal=claim.find_refusal(),
        reserved_until=slot.expires_at if slot.status == SlotStatus.RESERVED and claim.is_slot_kept else None,
        submission=await find_latest_submission(db_session, slot_id=slot.id) if slot.attempt_count else None,
    )


async def list_reservations(db_session: DatabaseSession, *, earner_id: UUID) -> list[Reservation]:
    statement = (
        TASK_SUMMARIES.add_columns(Slot.expires_at)
        .join(Slot, Slot.campaign_id == Campaign.id)
        .where(build_reservation_filter(earner_id))
        .order_by(Slot.expires_at)
    )
    rows = await db_session.execute(statement)
    return [Reservation(task=TaskSummary.model_validate(row), expires_at=row.expires_at) for row in rows]


async def list_submissions(
    db_session: DatabaseSession, *, earner_id: UUID, page: PageRequest, status: SubmissionStatus | None = None
) -> Page[SubmissionSummary]:
    statement = LATEST_SUBMISSIONS.where(Submission.earner_id == earner_id)
    if status:
        statement = statement.where(Submission.status == status)
    order_by = (Submission.created_at, Submission.id)
    return await fetch_page(
        db_session, statement, page=page, order_by=order_by, build_item=SubmissionSummary.model_validate
    )


async def get_submission_summary(
    db_session: DatabaseSession, *, submission_id: UUID, earner_id: UUID
) -> SubmissionSummary:
    statement = SUBMISSION_SUMMARIES.where(Submission.id == submission_id, Submission.earner_id == earner_id)
    if row := (await db_session.execute(statement)).first():
        return SubmissionSummary.model_validate(row)
    raise NotFoundError("submission", submission_id)


async def get_submission(
    db_session: DatabaseSession, settings: Settings, *, submission_id: UUID, earner_id: UUID
) -> SubmissionDetail:
    """Return the current state of the slot that `submission_id`, which can be an earlier attempt, belongs to."""
    requested = await get_submission_summary(db_session, submission_id=submission_id, earner_id=earner_id)
    claim = await load_claim(db_session, campaign_id=requested.campaign_id, earner_id=earner_id)
    submissions = await list_slot_submissions(db_session, slot_id=claim.slot.id)
    latest = await get_submission_summary(db_session, submission_id=submissions[-1].id, earner_id=earner_id)
    dispute = await db_session.scalar(select(Dispute).filter_by(slot_id=claim.slot.id))
    is_rejection_open = claim.slot.status == SlotStatus.REJECTED and claim.is_slot_kept
    return SubmissionDetail(
        **dict(latest),
        attempts=[build_attempt(Attempt, settings, submission) for submission in submissions],
        dispute=DisputeDetail.model_validate(dispute) if dispute else None,
        can_resubmit=claim.find_refusal() is None,
        can_dispute=is_rejection_open and dispute is None,
        can_accept=is_rejection_open,
    )


def select_rewards(earner_id: UUID, *columns: Any) -> Select[*tuple[Any, ...]]:
    return select(*columns).join_from(Slot, Campaign).where(Slot.earner_id == earner_id)


async def get_earning_totals(db_session: DatabaseSession, *, earner_id: UUID) -> EarningTotals:
    is_approved = Slot.status == SlotStatus.APPROVED
    statement = select_rewards(
        earner_id,
        func.coalesce(func.sum(Campaign.reward_kobo).filter(is_approved), 0).label("earned_kobo"),
        func.count().filter(is_approved).label("approved_count"),
        func.coalesce(func.sum(Campaign.reward_kobo).filter(IS_AWAITING_REVIEW), 0).label("awaiting_review_kobo"),
        func.count().filter(IS_AWAITING_REVIEW).label("pending_count"),
    )
    return EarningTotals.model_validate((await db_session.execute(statement)).one())
