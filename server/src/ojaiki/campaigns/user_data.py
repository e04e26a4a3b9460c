from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select, union

from ojaiki.campaigns.earnings import get_earning_totals
from ojaiki.campaigns.erasure import erase_abandoned_campaign, erase_proofs
from ojaiki.campaigns.lifecycle import cancel_locked_campaign
from ojaiki.campaigns.locks import load_slots, lock_campaigns
from ojaiki.campaigns.models import (
    HELD_SLOT_STATUSES,
    IDLE_SLOT_STATUSES,
    LIVE_CAMPAIGN_STATUSES,
    Campaign,
    Dispute,
    Slot,
    Submission,
)
from ojaiki.campaigns.results import CAMPAIGN_SUMMARIES
from ojaiki.campaigns.slots import release_slot
from ojaiki.campaigns.task_schemas import Attempt, DisputeDetail
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.wallet.ledger import lock_wallet

USER_TABLES = {"campaigns", "slots", "submissions", "advertiser_totals"}
LIVE_CAMPAIGN_COUNT = select(func.count()).where(
    Campaign.advertiser_id == bindparam("advertiser_id"), Campaign.status.in_(LIVE_CAMPAIGN_STATUSES)
)


async def count_live_campaigns(db_session: DatabaseSession, *, advertiser_id: UUID) -> int:
    return (await db_session.execute(LIVE_CAMPAIGN_COUNT, {"advertiser_id": advertiser_id})).scalar_one()


async def count_pending_proofs(db_session: DatabaseSession, *, earner_id: UUID) -> int:
    return (await get_earning_totals(db_session, earner_id=earner_id)).pending_count


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Cancel the user's campaigns and release their idle slots. What an undecided proof needs is erased later.

    The caller holds the user's lock, and no wallet's.
    """
    campaign_ids = union(
        select(Campaign.id).where(Campaign.advertiser_id == user_id),
        select(Slot.campaign_id).where(Slot.earner_id == user_id, Slot.status.in_(HELD_SLOT_STATUSES)),
    )
    campaigns = {campaign.id: campaign for campaign in await lock_campaigns(db_session, Campaign.id.in_(campaign_ids))}
    # Refunds can reach several advertisers, whose wallets must be locked in order.
    for advertiser_id in sorted({user_id, *(campaign.advertiser_id for campaign in campaigns.values())}):
        await lock_wallet(db_session, user_id=advertiser_id)

    for campaign in campaigns.values():
        if campaign.advertiser_id == user_id:
            campaign.is_advertiser_deleted = True
            await cancel_locked_campaign(db_session, campaign)
            erase_abandoned_campaign(campaign)

    slots = await load_slots(db_session, Slot.earner_id == user_id)
    await erase_proofs(db_session, slot_ids=[slot.id for slot in slots if slot.status not in HELD_SLOT_STATUSES])
    for slot in slots:
        slot.is_earner_deleted = True
        if slot.status in IDLE_SLOT_STATUSES:
            await release_slot(db_session, campaigns[slot.campaign_id], slot)


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    campaigns = await db_session.execute(
        CAMPAIGN_SUMMARIES.add_columns(Campaign.instructions).where(Campaign.advertiser_id == user_id)
    )
    submissions = await db_session.scalars(select(Submission).filter_by(earner_id=user_id))
    disputes = await db_session.scalars(select(Dispute).join(Slot).where(Slot.earner_id == user_id))
    return {
        "campaigns": [row._asdict() for row in campaigns],
        "submissions": [
            {"campaign_id": submission.campaign_id, **Attempt.model_validate(submission).model_dump(exclude={"photos"})}
            for submission in submissions
        ],
        "disputes": [DisputeDetail.model_validate(dispute) for dispute in disputes],
    }
