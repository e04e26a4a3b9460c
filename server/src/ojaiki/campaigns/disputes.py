"""The earner's responses to a rejection other than resubmitting, and the staff decision on a dispute."""

from uuid import UUID

from sqlalchemy import select

from ojaiki.campaigns import notices
from ojaiki.campaigns.errors import DisputeDecidedError, DisputeUsedError, RejectionFinalError
from ojaiki.campaigns.locks import Proof, lock_proof
from ojaiki.campaigns.models import Dispute, DisputeStatus, SlotStatus
from ojaiki.campaigns.slots import pay_slot, release_slot, set_slot_status
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError


def is_rejection_open(proof: Proof) -> bool:
    _, slot, submission = proof
    return slot.status == SlotStatus.REJECTED and slot.attempt_count == submission.attempt and not slot.is_expired


async def accept_rejection(db_session: DatabaseSession, *, submission_id: UUID, earner_id: UUID) -> None:
    """Give up the slot of a rejected proof. A slot that is already released is left as it is."""
    proof = await lock_proof(db_session, submission_id, earner_id=earner_id)
    if is_rejection_open(proof):
        await release_slot(db_session, proof.campaign, proof.slot)
    elif proof.slot.status != SlotStatus.RELEASED:
        raise RejectionFinalError(f"submission_id={submission_id} has no open rejection")


async def open_dispute(db_session: DatabaseSession, *, submission_id: UUID, earner_id: UUID, note: str) -> Dispute:
    """Hold the slot until staff decide. Repeating the request returns the open dispute."""
    proof = await lock_proof(db_session, submission_id, earner_id=earner_id)
    if dispute := await db_session.scalar(select(Dispute).filter_by(slot_id=proof.slot.id)):
        if proof.slot.status == SlotStatus.DISPUTED:
            return dispute
        raise DisputeUsedError(f"slot_id={proof.slot.id} already had dispute_id={dispute.id}")
    if not is_rejection_open(proof):
        raise RejectionFinalError(f"submission_id={submission_id} has no open rejection")
    dispute = Dispute(slot_id=proof.slot.id, submission_id=submission_id, note=note)
    db_session.add(dispute)
    set_slot_status(db_session, proof.campaign, proof.slot, SlotStatus.DISPUTED)
    await db_session.flush()
    return dispute


async def decide_dispute(db_session: DatabaseSession, *, dispute_id: UUID, is_upheld: bool, reason: str) -> Dispute:
    """Pay the earner from escrow, or release the slot. The earner and the advertiser both see `reason`."""
    dispute = await db_session.get(Dispute, dispute_id)
    if dispute is None:
        raise NotFoundError("dispute", dispute_id)
    proof = await lock_proof(db_session, dispute.submission_id)
    await db_session.refresh(dispute)
    if dispute.status != DisputeStatus.OPEN:
        raise DisputeDecidedError(f"dispute_id={dispute_id} has status={dispute.status}")
    dispute.status = DisputeStatus.UPHELD if is_upheld else DisputeStatus.DISMISSED
    dispute.decision_reason = reason
    dispute.decided_at = get_current_time()
    if is_upheld:
        await pay_slot(db_session, proof)
    else:
        await release_slot(db_session, proof.campaign, proof.slot)
    await notices.notify_dispute_decided(db_session, proof, is_upheld=is_upheld)
    return dispute
