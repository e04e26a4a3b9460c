"""An advertiser's own campaigns, their results and their proofs."""

from datetime import datetime, time, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import Boolean, Date, and_, bindparam, case, cast, func, select

from ojaiki.campaigns.campaign_schemas import (
    CampaignBudget,
    CampaignDetail,
    CampaignSummary,
    DailyApprovals,
    ProofForReview,
)
from ojaiki.campaigns.claims import CAMPAIGN_ID
from ojaiki.campaigns.earnings import ATTEMPTS, build_attempt
from ojaiki.campaigns.escrow import compute_cost_kobo
from ojaiki.campaigns.models import LIVE_CAMPAIGN_STATUSES, Campaign, Dispute, Submission, SubmissionStatus
from ojaiki.campaigns.records import build_earner_record
from ojaiki.campaigns.task_schemas import DisputeDetail
from ojaiki.core.clock import LAGOS_TIMEZONE, get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.settings import Settings
from ojaiki.core.statements import RowFields, build_object_column, build_optional_filter, list_schema_columns
from ojaiki.reference_data.campaigns import AUTO_APPROVAL_DELAY
from ojaiki.users.visibility import VIEWER_ID

CHART_DAY_COUNT = 12

PENDING_COUNT = (
    select(func.count())
    .where(Submission.campaign_id == Campaign.id, Submission.status == SubmissionStatus.PENDING)
    .label("pending_count")
)
CAMPAIGN_SUMMARIES = select(*list_schema_columns(Campaign, CampaignSummary), PENDING_COUNT)
IS_LIVE = bindparam("is_live", type_=Boolean)
OWN_CAMPAIGNS = PagedStatement(
    CAMPAIGN_SUMMARIES.where(
        Campaign.advertiser_id == VIEWER_ID,
        build_optional_filter(IS_LIVE, Campaign.status.in_(LIVE_CAMPAIGN_STATUSES) == IS_LIVE),
    ),
    order_by=[Campaign.created_at, Campaign.id],
)
IS_OWN_CAMPAIGN = and_(Campaign.id == CAMPAIGN_ID, Campaign.advertiser_id == VIEWER_ID)
OWN_CAMPAIGN = select(Campaign, PENDING_COUNT).where(IS_OWN_CAMPAIGN)

IS_APPROVED = and_(Submission.campaign_id == CAMPAIGN_ID, Submission.status == SubmissionStatus.APPROVED)
APPROVAL_DAY = cast(func.timezone(LAGOS_TIMEZONE.key, Submission.approved_at), Date).label("approval_day")
LAST_APPROVAL_DAY = select(func.max(APPROVAL_DAY)).where(IS_APPROVED)
APPROVAL_COUNTS = (
    select(APPROVAL_DAY, func.count())
    .where(IS_APPROVED, Submission.approved_at >= bindparam("start_time"))
    .group_by("approval_day")
)

DISPUTE = build_object_column("dispute", *list_schema_columns(Dispute, DisputeDetail))
PROOFS = (
    ATTEMPTS.add_columns(
        build_earner_record(Submission.earner_id), case((Dispute.id.is_not(None), DISPUTE)).label("dispute")
    )
    .join_from(Submission, Campaign)
    .outerjoin(Dispute, (Dispute.slot_id == Submission.slot_id) & (Dispute.submission_id == Submission.id))
    .where(IS_OWN_CAMPAIGN, Submission.status == bindparam("status"))
)
PROOF_KEY = (Submission.created_at, Submission.id)
OLDEST_PROOFS = PagedStatement(PROOFS, order_by=PROOF_KEY, descending=False)
NEWEST_PROOFS = PagedStatement(PROOFS, order_by=PROOF_KEY)


async def list_campaigns(
    db_session: DatabaseSession, *, advertiser_id: UUID, page: PageRequest, is_live: bool | None = None
) -> Page[CampaignSummary]:
    parameters = {"viewer_id": advertiser_id, "is_live": is_live}
    return await OWN_CAMPAIGNS.fetch_page(db_session, parameters, page=page, build_item=CampaignSummary.model_validate)


async def list_daily_approvals(db_session: DatabaseSession, campaign: Campaign) -> list[DailyApprovals]:
    """Count approvals per Lagos day, up to today or, for a campaign that is settled, up to its last approval."""
    last_day = get_lagos_date()
    if campaign.slots_left == campaign.held_count == 0:
        last_day = await db_session.scalar(LAST_APPROVAL_DAY, {"campaign_id": campaign.id}) or last_day
    days = [last_day - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    parameters = {"campaign_id": campaign.id, "start_time": datetime.combine(days[0], time.min, LAGOS_TIMEZONE)}
    count_by_day = dict((await db_session.execute(APPROVAL_COUNTS, parameters)).all())
    return [DailyApprovals(day=day, approved_count=count_by_day.get(day, 0)) for day in days]


async def get_campaign(db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID) -> CampaignDetail:
    row = (await db_session.execute(OWN_CAMPAIGN, {"viewer_id": advertiser_id, "campaign_id": campaign_id})).first()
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


def build_proof(settings: Settings, row: RowFields) -> ProofForReview:
    row["auto_approves_at"] = row["created_at"] + AUTO_APPROVAL_DELAY
    return build_attempt(ProofForReview, settings, row)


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
    parameters = {"viewer_id": advertiser_id, "campaign_id": campaign_id, "status": status}
    statement = OLDEST_PROOFS if status == SubmissionStatus.PENDING else NEWEST_PROOFS
    proofs = await statement.fetch_page(db_session, parameters, page=page, build_item=partial(build_proof, settings))
    if not proofs.items and not await db_session.scalar(OWN_CAMPAIGN, parameters):
        raise NotFoundError("campaign", campaign_id)
    return proofs
