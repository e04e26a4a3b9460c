"""An advertiser's own campaigns, their results and their proofs."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from ojaiki.campaigns.campaign_schemas import (
    CampaignBudget,
    CampaignDetail,
    CampaignSummary,
    DailyApprovals,
    FlaggedAttempt,
    ProofForReview,
)
from ojaiki.campaigns.earnings import build_attempt
from ojaiki.campaigns.escrow import compute_cost_kobo
from ojaiki.campaigns.models import LIVE_CAMPAIGN_STATUSES, Campaign, Dispute, Submission, SubmissionStatus
from ojaiki.campaigns.records import get_earner_records
from ojaiki.campaigns.task_schemas import DisputeDetail
from ojaiki.core.clock import LAGOS_TIMEZONE, get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.core.settings import Settings
from ojaiki.reference_data.campaigns import AUTO_APPROVAL_DELAY

CHART_DAY_COUNT = 12

PENDING_COUNT = (
    select(func.count())
    .where(Submission.campaign_id == Campaign.id, Submission.status == SubmissionStatus.PENDING)
    .label("pending_count")
)
CAMPAIGN_SUMMARIES = select(
    *(getattr(Campaign, name) for name in CampaignSummary.model_fields if name != "pending_count"), PENDING_COUNT
)


async def list_campaigns(
    db_session: DatabaseSession, *, advertiser_id: UUID, page: PageRequest, is_live: bool | None = None
) -> Page[CampaignSummary]:
    statement = CAMPAIGN_SUMMARIES.where(Campaign.advertiser_id == advertiser_id)
    if is_live is not None:
        statement = statement.where(Campaign.status.in_(LIVE_CAMPAIGN_STATUSES) == is_live)
    order_by = (Campaign.created_at, Campaign.id)
    return await fetch_page(
        db_session, statement, page=page, order_by=order_by, build_item=CampaignSummary.model_validate
    )


async def list_daily_approvals(db_session: DatabaseSession, campaign: Campaign) -> list[DailyApprovals]:
    """Count approvals per Lagos day, up to today or, for a campaign that is settled, up to its last approval."""
    is_approved = (Submission.campaign_id == campaign.id) & (Submission.status == SubmissionStatus.APPROVED)
    approval_day = cast(func.timezone(LAGOS_TIMEZONE.key, Submission.approved_at), Date).label("approval_day")
    last_day = get_lagos_date()
    if campaign.slots_left == campaign.held_count == 0:
        last_day = await db_session.scalar(select(func.max(approval_day)).where(is_approved)) or last_day
    days = [last_day - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    statement = (
        select(approval_day, func.count())
        .where(is_approved, Submission.approved_at >= datetime.combine(days[0], time.min, LAGOS_TIMEZONE))
        .group_by("approval_day")
    )
    count_by_day = dict((await db_session.execute(statement)).all())
    return [DailyApprovals(day=day, approved_count=count_by_day.get(day, 0)) for day in days]


async def get_campaign(db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID) -> CampaignDetail:
    statement = select(Campaign, PENDING_COUNT).filter_by(id=campaign_id, advertiser_id=advertiser_id)
    row = (await db_session.execute(statement)).first()
    if row is None:
        raise NotFoundError("campaign", campaign_id)
    campaign, pending_count = row
    return CampaignDetail(
        **dict(CampaignSummary.model_validate(campaign), pending_count=pending_count),
        instructions=campaign.instructions,
        held_count=campaign.held_count,
        slots_left=campaign.slots_left,
        budget=CampaignBudget(
            total_kobo=compute_cost_kobo(campaign, campaign.quantity),
            spent_kobo=compute_cost_kobo(campaign, campaign.approved_count),
            held_kobo=compute_cost_kobo(campaign, campaign.held_count),
            refundable_kobo=compute_cost_kobo(campaign, campaign.slots_left),
            refunded_kobo=compute_cost_kobo(campaign, campaign.refunded_count),
        ),
        daily_approvals=await list_daily_approvals(db_session, campaign),
    )


async def list_proofs(
    db_session: DatabaseSession,
    settings: Settings,
    *,
    campaign_id: UUID,
    advertiser_id: UUID,
    status: SubmissionStatus,
    page: PageRequest,
) -> Page[ProofForReview]:
    """List pending proofs oldest first, because they approve soonest, and decided proofs newest first."""
    if not await db_session.scalar(select(Campaign.id).filter_by(id=campaign_id, advertiser_id=advertiser_id)):
        raise NotFoundError("campaign", campaign_id)
    rows = await fetch_page(
        db_session,
        select(Submission, Dispute)
        .outerjoin(Dispute, (Dispute.slot_id == Submission.slot_id) & (Dispute.submission_id == Submission.id))
        .where(Submission.campaign_id == campaign_id, Submission.status == status),
        page=page,
        order_by=(Submission.created_at, Submission.id),
        build_item=lambda row: (row.Submission, row.Dispute),
        descending=status != SubmissionStatus.PENDING,
    )
    earners = await get_earner_records(db_session, earner_ids=[submission.earner_id for submission, _ in rows.items])
    proofs = [
        ProofForReview(
            **dict(build_attempt(FlaggedAttempt, settings, submission)),
            earner=earners[submission.earner_id],
            auto_approves_at=submission.created_at + AUTO_APPROVAL_DELAY,
            dispute=DisputeDetail.model_validate(dispute) if dispute else None,
        )
        for submission, dispute in rows.items
    ]
    return Page(items=proofs, next_cursor=rows.next_cursor)
