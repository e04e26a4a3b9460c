"""The transitions of a slot, which keep its campaign's counters and escrow in step. The caller locks the campaign."""

from datetime import timedelta

from ojaiki.campaigns import escrow, notices
from ojaiki.campaigns.erasure import erase_abandoned_campaign, erase_proofs
from ojaiki.campaigns.locks import Proof
from ojaiki.campaigns.models import HELD_SLOT_STATUSES, Campaign, CampaignStatus, Slot, SlotStatus, SubmissionStatus
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.side_effects import RealtimeEvent


def set_slot_status(
    db_session: DatabaseSession, campaign: Campaign, slot: Slot, status: SlotStatus, duration: timedelta | None = None
) -> None:
    campaign.held_count += (status in HELD_SLOT_STATUSES) - (slot.status in HELD_SLOT_STATUSES)
    slot.status = status
    slot.expires_at = get_current_time() + duration if duration else None
    for user_id in (slot.earner_id, campaign.advertiser_id):
        db_session.add_side_effect(RealtimeEvent(user_id, "submission:updated"))


async def pay_slot(db_session: DatabaseSession, proof: Proof) -> None:
    """Approve the submission and pay its earner. Manual approval, automatic approval and disputes all end here."""
    campaign, slot, submission = proof
    submission.status = SubmissionStatus.APPROVED
    submission.approved_at = get_current_time()
    set_slot_status(db_session, campaign, slot, SlotStatus.APPROVED)
    campaign.approved_count += 1
    await escrow.pay_reward(db_session, campaign, submission)
    if campaign.approved_count == campaign.quantity and campaign.status != CampaignStatus.CANCELLED:
        campaign.status = CampaignStatus.COMPLETED
        await notices.notify_campaign_completed(db_session, campaign)
    await erase_deleted_users(db_session, campaign, slot)


async def release_slot(db_session: DatabaseSession, campaign: Campaign, slot: Slot) -> None:
    """Offer the slot to other earners, or refund it if the campaign is cancelled."""
    set_slot_status(db_session, campaign, slot, SlotStatus.RELEASED)
    if campaign.status == CampaignStatus.CANCELLED:
        await escrow.refund_free_slots(db_session, campaign)
    await erase_deleted_users(db_session, campaign, slot)


async def erase_deleted_users(db_session: DatabaseSession, campaign: Campaign, slot: Slot) -> None:
    erase_abandoned_campaign(campaign)
    if slot.is_earner_deleted:
        await erase_proofs(db_session, slot_ids=[slot.id])
