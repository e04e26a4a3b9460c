"""The tasks that are open to an earner."""

from uuid import UUID

from sqlalchemy import Integer, and_, bindparam, case, exists, false, func, select

from ojaiki.campaigns.claims import IS_VISIBLE
from ojaiki.campaigns.models import (
    LISTED_CAMPAIGN_CONDITION,
    AdvertiserTotals,
    Campaign,
    CampaignStatus,
    Slot,
    SlotStatus,
)
from ojaiki.campaigns.task_schemas import OpenTaskTotals, TaskOrder, TaskSummary, TaskTerms
from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest, SortColumn
from ojaiki.core.statements import AnySelect, build_equality_filter, fetch_row, fetch_rows, list_schema_columns
from ojaiki.reference_data.campaigns import MAX_TOTALLED_CAMPAIGN_COUNT, MIN_RATED_DECISION_COUNT, Platform, TaskAction
from ojaiki.users.visibility import VIEWER_ID

TERMS_COLUMNS = list_schema_columns(Campaign, TaskTerms)
# Null for a new advertiser, which makes both averages null.
RATED_DECISION_COUNT = case(
    (AdvertiserTotals.decision_count >= MIN_RATED_DECISION_COUNT, AdvertiserTotals.decision_count)
)
TASK_SUMMARIES: AnySelect = select(
    Campaign.id,
    *TERMS_COLUMNS,
    Campaign.quantity,
    Campaign.slots_left.label("slots_left"),
    Campaign.is_scam_flagged,
    (AdvertiserTotals.approval_count * 100 // RATED_DECISION_COUNT).label("approval_percent"),
    (AdvertiserTotals.review_seconds // RATED_DECISION_COUNT).label("usual_review_seconds"),
).join(AdvertiserTotals, AdvertiserTotals.advertiser_id == Campaign.advertiser_id)

SORT_COLUMNS: dict[TaskOrder, list[SortColumn]] = {
    TaskOrder.NEWEST: [Campaign.created_at, Campaign.id],
    TaskOrder.HIGHEST_REWARD: [Campaign.reward_kobo, Campaign.created_at, Campaign.id],
}
# A slot rules out its own campaign once it has a proof, and other campaigns for the same target until it is released.
RULES_OUT_CAMPAIGN = and_(
    Slot.target_key == Campaign.target_key,
    case((Slot.campaign_id == Campaign.id, Slot.attempt_count > 0), else_=Slot.status != SlotStatus.RELEASED),
)
IS_OPEN_TO_VIEWER = and_(
    Campaign.status == CampaignStatus.ACTIVE,
    Campaign.slots_left > 0,
    Campaign.advertiser_id != VIEWER_ID,
    IS_VISIBLE,
    ~exists().where(Slot.earner_id == VIEWER_ID, RULES_OUT_CAMPAIGN),
)
OPEN_TASKS = TASK_SUMMARIES.where(IS_OPEN_TO_VIEWER)
FILTERED_TASKS = OPEN_TASKS.where(build_equality_filter(Campaign.platform), build_equality_filter(Campaign.action))
FEEDS_BY_ORDER = {order: PagedStatement(FILTERED_TASKS, order_by=columns) for order, columns in SORT_COLUMNS.items()}
# A task that looks like a scam is listed in the feed, but never recommended.
TOP_TASKS = (
    OPEN_TASKS.where(~Campaign.is_scam_flagged)
    .order_by(*(column.desc() for column in SORT_COLUMNS[TaskOrder.HIGHEST_REWARD]))
    .limit(bindparam("limit"))
)
CAMPAIGN_LIMIT = bindparam("campaign_limit", type_=Integer)
BEST_PAYING_CAMPAIGNS = (
    select(Campaign.target_key, Campaign.reward_kobo)
    # coalesce() prevents nested-loop anti-joins, which compare each campaign with every block and slot of the viewer.
    .where(LISTED_CAMPAIGN_CONDITION, func.coalesce(IS_OPEN_TO_VIEWER, false()))
    .order_by(Campaign.reward_kobo.desc())
    .limit(CAMPAIGN_LIMIT)
    .subquery()
)
# Campaigns for one target pay once, so they count once, at the best reward.
OPEN_TARGETS = (
    select(func.max(BEST_PAYING_CAMPAIGNS.c.reward_kobo).label("reward_kobo"), func.count().label("campaign_count"))
    .group_by(BEST_PAYING_CAMPAIGNS.c.target_key)
    .subquery()
)
OPEN_TASK_TOTALS = select(
    func.count().label("task_count"),
    func.coalesce(func.sum(OPEN_TARGETS.c.reward_kobo), 0).label("total_reward_kobo"),
    (func.coalesce(func.sum(OPEN_TARGETS.c.campaign_count), 0) == CAMPAIGN_LIMIT).label("is_lower_bound"),
)


async def list_tasks(
    db_session: DatabaseSession,
    *,
    viewer_id: UUID,
    page: PageRequest,
    order: TaskOrder = TaskOrder.NEWEST,
    platform: Platform | None = None,
    action: TaskAction | None = None,
) -> Page[TaskSummary]:
    parameters = {"viewer_id": viewer_id, "platform": platform, "action": action}
    return await FEEDS_BY_ORDER[order].fetch_page(
        db_session, parameters, page=page, build_item=TaskSummary.model_validate
    )


async def list_top_tasks(db_session: DatabaseSession, *, viewer_id: UUID, limit: int = 3) -> list[TaskSummary]:
    rows = await fetch_rows(db_session, TOP_TASKS, {"viewer_id": viewer_id, "limit": limit})
    return [TaskSummary.model_validate(row) for row in rows]


async def get_open_task_totals(db_session: DatabaseSession, *, viewer_id: UUID) -> OpenTaskTotals:
    parameters = {"viewer_id": viewer_id, "campaign_limit": MAX_TOTALLED_CAMPAIGN_COUNT}
    return OpenTaskTotals.model_validate(await fetch_row(db_session, OPEN_TASK_TOTALS, parameters))
