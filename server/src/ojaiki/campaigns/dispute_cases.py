"""What staff see of a dispute. The caller checks that its user is staff."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from ojaiki.campaigns.campaign_schemas import FlaggedAttempt
from ojaiki.campaigns.earnings import build_attempt, list_slot_submissions
from ojaiki.campaigns.feed import TERMS_COLUMNS
from ojaiki.campaigns.labels import format_task_title
from ojaiki.campaigns.models import AdvertiserTotals, Campaign, CampaignStatus, Dispute, DisputeStatus, Slot
from ojaiki.campaigns.records import ADVERTISER_RECORD, build_earner_record
from ojaiki.campaigns.task_schemas import DisputeDetail, MemberRecord, TaskTerms
from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import build_object_column, fetch_row, list_schema_columns
from ojaiki.users.models import User

Earner = aliased(User)
Advertiser = aliased(User)


class DisputeSummary(TaskTerms):
    id: UUID
    note: str
    created_at: datetime
    earner_name: str
    advertiser_name: str


class DisputedCampaign(TaskTerms):
    id: UUID
    status: CampaignStatus
    instructions: str


class DisputeCase(DisputeDetail):
    task_title: str
    campaign: DisputedCampaign
    attempts: list[FlaggedAttempt]
    earner: MemberRecord
    advertiser: MemberRecord


OPEN_DISPUTES = PagedStatement(
    (
        select(
            Dispute.id,
            Dispute.note,
            Dispute.created_at,
            Earner.name.label("earner_name"),
            Advertiser.name.label("advertiser_name"),
            *TERMS_COLUMNS,
        )
        .join_from(Dispute, Slot)
        .join(Campaign, Campaign.id == Slot.campaign_id)
        .join(Earner, Earner.id == Slot.earner_id)
        .join(Advertiser, Advertiser.id == Campaign.advertiser_id)
        .where(Dispute.status == DisputeStatus.OPEN)
    ),
    order_by=(Dispute.created_at, Dispute.id),
    descending=False,
)
CASE_STATEMENT = (
    select(
        *list_schema_columns(Dispute, DisputeDetail),
        Dispute.slot_id,
        build_object_column("campaign", *list_schema_columns(Campaign, DisputedCampaign)),
        build_earner_record(Slot.earner_id),
        ADVERTISER_RECORD,
    )
    .join_from(Dispute, Slot)
    .join_from(Slot, Campaign)
    .join(User, User.id == Campaign.advertiser_id)
    .join(AdvertiserTotals, AdvertiserTotals.advertiser_id == User.id)
    .where(Dispute.id == bindparam("dispute_id"))
)


async def list_open_disputes(db_session: DatabaseSession, *, page: PageRequest) -> Page[DisputeSummary]:
    """List open disputes, oldest first."""
    return await OPEN_DISPUTES.fetch_page(db_session, {}, page=page, build_item=DisputeSummary.model_validate)


async def get_dispute_case(db_session: DatabaseSession, context: CoreContext, *, dispute_id: UUID) -> DisputeCase:
    row = await fetch_row(db_session, CASE_STATEMENT, {"dispute_id": dispute_id})
    if row is None:
        raise NotFoundError("dispute", dispute_id)
    submissions = await list_slot_submissions(db_session, slot_id=row["slot_id"])
    return DisputeCase(
        **row,
        task_title=format_task_title(DisputedCampaign.model_validate(row["campaign"])),
        attempts=[build_attempt(FlaggedAttempt, context.settings, submission) for submission in submissions],
    )
