"""The advertiser's decisions on a proof."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, update

from ojaiki.campaigns import notices
from ojaiki.campaigns.errors import ReviewExpiredError, SubmissionDecidedError
from ojaiki.campaigns.locks import Proof, load_proofs, lock_campaign, lock_proof
from ojaiki.campaigns.models import AdvertiserTotals, SlotStatus, Submission, SubmissionStatus
from ojaiki.campaigns.slots import pay_slot, release_slot, set_slot_status
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.statements import execute_statement
from ojaiki.reference_data.campaigns import AUTO_APPROVAL_DELAY, REJECTION_HOLD_DURATION

TOTALS_UPDATE = (
    update(AdvertiserTotals)
    .where(AdvertiserTotals.advertiser_id == bindparam("reviewer_id"))
    .values(
        decision_count=AdvertiserTotals.decision_count + 1,
        approval_count=AdvertiserTotals.approval_count + bindparam("added_approvals"),
        review_seconds=AdvertiserTotals.review_seconds + bindparam("added_seconds"),
    )
)


async def record_decision(db_session: DatabaseSession, proof: Proof, *, is_approval: bool) -> None:
    review_duration = min(get_current_time() - proof.submission.created_at, AUTO_APPROVAL_DELAY)
    parameters = {
        "reviewer_id": proof.campaign.advertiser_id,
        "added_approvals": int(is_approval),
        "added_seconds": review_duration // timedelta(seconds=1),
    }
    await execute_statement(db_session, TOTALS_UPDATE, parameters)


async def approve_pending_proof(db_session: DatabaseSession, proof: Proof, *, is_automatic: bool = False) -> None:
    proof.submission.is_auto_approved = is_automatic
    await record_decision(db_session, proof, is_approval=True)
    await pay_slot(db_session, proof)
    await notices.notify_proof_approved(db_session, proof)


async def approve_submission(db_session: DatabaseSession, *, submission_id: UUID, advertiser_id: UUID) -> None:
    """Approve a pending proof. Approving it again changes nothing, so a client can repeat a lost request."""
    proof = await lock_proof(db_session, submission_id, advertiser_id=advertiser_id)
    if proof.submission.status == SubmissionStatus.REJECTED:
        raise SubmissionDecidedError(submission_id, proof.submission.status)
    if proof.submission.status == SubmissionStatus.PENDING:
        await approve_pending_proof(db_session, proof)


async def approve_submissions(
    db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID, submission_ids: Collection[UUID]
) -> int:
    """Approve those of the campaign's `submission_ids` that are still pending, and return their count."""
    campaign = await lock_campaign(db_session, campaign_id, advertiser_id=advertiser_id)
    is_pending = Submission.status == SubmissionStatus.PENDING
    proofs = await load_proofs(db_session, campaign, Submission.id.in_(submission_ids), is_pending)
    for proof in proofs:
        await approve_pending_proof(db_session, proof)
    return len(proofs)


async def reject_submission(
    db_session: DatabaseSession, *, submission_id: UUID, advertiser_id: UUID, reason: str
) -> None:
    """Reject a pending proof, whose slot stays held for the earner's response. A repeat changes nothing."""
    proof = await lock_proof(db_session, submission_id, advertiser_id=advertiser_id)
    campaign, slot, submission = proof
    if submission.status == SubmissionStatus.APPROVED:
        raise SubmissionDecidedError(submission_id, submission.status)
    if submission.status == SubmissionStatus.REJECTED:
        return
    if slot.is_expired:
        raise ReviewExpiredError(f"submission_id={submission_id} was due for approval at {slot.expires_at}")
    submission.status = SubmissionStatus.REJECTED
    submission.rejected_at = get_current_time()
    submission.reject_reason = reason
    await record_decision(db_session, proof, is_approval=False)
    if slot.is_earner_deleted:
        await release_slot(db_session, campaign, slot)
    else:
        set_slot_status(db_session, campaign, slot, SlotStatus.REJECTED, REJECTION_HOLD_DURATION)
        await notices.notify_proof_rejected(db_session, proof)
