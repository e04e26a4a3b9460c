from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from ojaiki.campaigns import notices
from ojaiki.campaigns.locks import load_proofs, load_slots, lock_campaign
from ojaiki.campaigns.models import Slot, SlotStatus, Submission, SubmissionStatus
from ojaiki.campaigns.reviews import approve_pending_proof
from ojaiki.campaigns.slots import release_slot
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.task_queue import register_task
from ojaiki.integrations.context import AppContext
from ojaiki.reference_data.campaigns import AUTO_APPROVAL_DELAY

EXPIRY_BATCH_SIZE = 2000
REMINDER_LEAD = timedelta(hours=12)

logger = structlog.get_logger()


async def settle_expired_slot(db_session: DatabaseSession, *, campaign_id: UUID, slot_id: UUID) -> None:
    """Approve a pending slot, or release a reserved or rejected one, if it is still expired under the lock."""
    campaign = await lock_campaign(db_session, campaign_id)
    (slot,) = await load_slots(db_session, Slot.id == slot_id)
    if not slot.is_expired:
        return
    if slot.status == SlotStatus.PENDING:
        (proof,) = await load_proofs(db_session, campaign, Slot.id == slot_id, Submission.attempt == slot.attempt_count)
        await approve_pending_proof(db_session, proof, is_automatic=True)
    else:
        await release_slot(db_session, campaign, slot)


@register_task(schedule=timedelta(minutes=1))
async def settle_expired_slots(context: AppContext) -> None:
    statement = select(Slot.campaign_id, Slot.id).where(Slot.expires_at <= get_current_time())
    async with context.open_read_session() as db_session:
        rows = (await db_session.execute(statement.order_by(Slot.expires_at).limit(EXPIRY_BATCH_SIZE))).all()
    for campaign_id, slot_id in rows:
        try:
            async with context.open_session() as db_session:
                await settle_expired_slot(db_session, campaign_id=campaign_id, slot_id=slot_id)
                await db_session.commit()
        except Exception:
            # One failing slot must not delay every later earner's payment. The next run selects it again.
            logger.exception("slot_settlement_failed", slot_id=str(slot_id))


@register_task(schedule=timedelta(hours=1))
async def remind_advertisers(context: AppContext) -> None:
    """Tell each advertiser, once per proof, about proofs that approve automatically within `REMINDER_LEAD`."""
    is_due = (
        (Submission.status == SubmissionStatus.PENDING)
        & Submission.reminded_at.is_(None)
        & (Submission.created_at <= get_current_time() - AUTO_APPROVAL_DELAY + REMINDER_LEAD)
    )
    async with context.open_session() as db_session:
        for campaign_id in (await db_session.scalars(select(Submission.campaign_id).where(is_due).distinct())).all():
            campaign = await lock_campaign(db_session, campaign_id)
            reminded_ids = await db_session.scalars(
                update(Submission)
                .where(Submission.campaign_id == campaign_id, is_due)
                .values(reminded_at=get_current_time())
                .returning(Submission.id)
            )
            if proof_count := len(reminded_ids.all()):
                await notices.notify_review_due(db_session, campaign, proof_count, REMINDER_LEAD)
            await db_session.commit()
