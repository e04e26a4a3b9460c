"""How an earner takes a slot: by reserving it, or by submitting proof."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, Uuid, and_, any_, bindparam, exists, func, insert, select
from sqlalchemy.orm import aliased

from ojaiki.campaigns import notices
from ojaiki.campaigns.errors import ClaimRefusal, ClaimRefusedError, ReservationLimitError
from ojaiki.campaigns.locks import load_slots, lock_campaign
from ojaiki.campaigns.models import (
    IDLE_SLOT_STATUSES,
    Campaign,
    CampaignStatus,
    Slot,
    SlotStatus,
    Submission,
    SubmissionStatus,
)
from ojaiki.campaigns.reuse import HANDLE_KEY, IMAGE_HASHES, IS_HANDLE_REUSED, IS_IMAGE_REUSED, build_handle_key
from ojaiki.campaigns.slots import release_slot, set_slot_status
from ojaiki.campaigns.task_schemas import ProofCreate, SubmissionSummary, TaskTerms
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.statements import CURRENT_TIME, execute_statement, lock_rows
from ojaiki.reference_data.campaigns import (
    AUTO_APPROVAL_DELAY,
    MAX_ATTEMPT_COUNT,
    MAX_RESERVATION_COUNT,
    RESERVATION_DURATION,
    campaign_settings,
)
from ojaiki.uploads.attachments import attach_uploads
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.service import lock_active_user
from ojaiki.users.visibility import VIEWER_ID, build_visibility_filter

SLOT_STATUS_REFUSALS = {
    SlotStatus.APPROVED: ClaimRefusal.ALREADY_PAID,
    SlotStatus.PENDING: ClaimRefusal.PROOF_PENDING,
    SlotStatus.DISPUTED: ClaimRefusal.DISPUTE_OPEN,
}
OtherSlot = aliased(Slot)

CAMPAIGN_ID = bindparam("campaign_id", type_=Uuid)
ENABLED_PLATFORMS = bindparam(
    "platforms", type_=ARRAY(Text), callable_=lambda: list(campaign_settings.enabled_platforms)
)
IS_VISIBLE = and_(
    Campaign.hidden_at.is_(None),
    Campaign.platform == any_(ENABLED_PLATFORMS),
    build_visibility_filter(VIEWER_ID, Campaign.advertiser_id),
)
IS_TARGET_TAKEN = exists().where(
    OtherSlot.earner_id == VIEWER_ID,
    OtherSlot.target_key == Campaign.target_key,
    OtherSlot.campaign_id != Campaign.id,
    OtherSlot.status != SlotStatus.RELEASED,
)
CAMPAIGN_ROW_LOCK = lock_rows(select(Campaign.id).where(Campaign.id == CAMPAIGN_ID))
CLAIM_STATEMENT = (
    select(Campaign, Slot, IS_VISIBLE, IS_TARGET_TAKEN)
    .outerjoin(Slot, and_(Slot.campaign_id == Campaign.id, Slot.earner_id == VIEWER_ID))
    .where(Campaign.id == CAMPAIGN_ID)
    .execution_options(populate_existing=True)
)
IS_RESERVED_BY_VIEWER = and_(
    Slot.earner_id == VIEWER_ID, Slot.status == SlotStatus.RESERVED, Slot.expires_at > CURRENT_TIME
)
RESERVATION_COUNT = select(func.count()).where(IS_RESERVED_BY_VIEWER)
SUBMISSION_INSERT = insert(Submission).values(
    earner_id=VIEWER_ID,
    image_hashes=IMAGE_HASHES,
    handle_key=HANDLE_KEY,
    is_image_reused=IS_IMAGE_REUSED,
    is_handle_reused=IS_HANDLE_REUSED,
)


@dataclass(frozen=True)
class Claim:
    """One earner's standing in one campaign. An earner with no history has an unsaved, released slot."""

    campaign: Campaign
    slot: Slot
    is_visible: bool
    is_target_taken: bool

    @property
    def is_slot_kept(self) -> bool:
        return self.slot.status in IDLE_SLOT_STATUSES and not self.slot.is_expired

    def find_refusal(self) -> ClaimRefusal | None:
        campaign, slot = self.campaign, self.slot
        if campaign.advertiser_id == slot.earner_id:
            return ClaimRefusal.OWN_CAMPAIGN
        if slot.status in SLOT_STATUS_REFUSALS:
            return SLOT_STATUS_REFUSALS[slot.status]
        if slot.attempt_count >= MAX_ATTEMPT_COUNT:
            return ClaimRefusal.NO_ATTEMPTS_LEFT
        if self.is_slot_kept:
            return None
        if self.is_target_taken:
            return ClaimRefusal.TARGET_ALREADY_TAKEN
        if campaign.status == CampaignStatus.PAUSED:
            return ClaimRefusal.CAMPAIGN_PAUSED
        if campaign.status != CampaignStatus.ACTIVE or not self.is_visible:
            return ClaimRefusal.CAMPAIGN_CLOSED
        # An expired slot that the worker has not released yet is still counted as held, and can be reused.
        if campaign.slots_left == 0 and slot.status == SlotStatus.RELEASED:
            return ClaimRefusal.NO_SLOTS_LEFT
        return None


async def load_claim(db_session: DatabaseSession, *, campaign_id: UUID, earner_id: UUID) -> Claim:
    """Read the claim. A hidden or blocked campaign is found only by its owner and by earners who started it."""
    if row := (await db_session.execute(CLAIM_STATEMENT, {"viewer_id": earner_id, "campaign_id": campaign_id})).first():
        campaign, saved_slot, is_visible, is_taken = row
        slot = saved_slot or Slot(
            id=uuid4(),
            campaign_id=campaign_id,
            earner_id=earner_id,
            target_key=campaign.target_key,
            status=SlotStatus.RELEASED,
            attempt_count=0,
        )
        claim = Claim(campaign, slot, is_visible, is_taken)
        if is_visible or claim.is_slot_kept or slot.attempt_count > 0 or campaign.advertiser_id == earner_id:
            return claim
    raise NotFoundError("campaign", campaign_id)


async def lock_claim(db_session: DatabaseSession, *, campaign_id: UUID, earner_id: UUID) -> Claim:
    # The earner's lock serialises the rules that span campaigns: the reservation limit and one payment per target.
    await lock_active_user(db_session, user_id=earner_id)
    # The claim is read afterwards, because a locking join would return the slot as it was before the wait.
    await execute_statement(db_session, CAMPAIGN_ROW_LOCK, {"campaign_id": campaign_id})
    claim = await load_claim(db_session, campaign_id=campaign_id, earner_id=earner_id)
    if refusal := claim.find_refusal():
        raise ClaimRefusedError(campaign_id, refusal)
    return claim


async def reserve_slot(db_session: DatabaseSession, *, campaign_id: UUID, earner_id: UUID) -> None:
    """Keep a slot for `RESERVATION_DURATION`. A slot that is already kept is not extended."""
    claim = await lock_claim(db_session, campaign_id=campaign_id, earner_id=earner_id)
    if claim.is_slot_kept:
        return
    count_result = await db_session.execute(RESERVATION_COUNT, {"viewer_id": earner_id})
    if count_result.scalar_one() >= MAX_RESERVATION_COUNT:
        raise ReservationLimitError(f"earner_id={earner_id} has MAX_RESERVATION_COUNT={MAX_RESERVATION_COUNT}")
    set_slot_status(db_session, claim.campaign, claim.slot, SlotStatus.RESERVED, RESERVATION_DURATION)
    db_session.add(claim.slot)


async def release_reservation(db_session: DatabaseSession, *, campaign_id: UUID, earner_id: UUID) -> None:
    campaign = await lock_campaign(db_session, campaign_id)
    conditions = [Slot.campaign_id == campaign_id, Slot.earner_id == earner_id, Slot.status == SlotStatus.RESERVED]
    for slot in await load_slots(db_session, *conditions):
        await release_slot(db_session, campaign, slot)


async def submit_proof(
    db_session: DatabaseSession, *, campaign_id: UUID, earner_id: UUID, fields: ProofCreate, submission_id: UUID
) -> SubmissionSummary:
    claim = await lock_claim(db_session, campaign_id=campaign_id, earner_id=earner_id)
    campaign, slot = claim.campaign, claim.slot
    uploads = await attach_uploads(
        db_session, owner_id=earner_id, purpose=UploadPurpose.PROOF, upload_ids=fields.image_ids, field_name="imageIds"
    )
    set_slot_status(db_session, campaign, slot, SlotStatus.PENDING, AUTO_APPROVAL_DELAY)
    slot.attempt_count += 1
    db_session.add(slot)
    created_at = get_current_time()
    values = {
        "id": submission_id,
        "created_at": created_at,
        "slot_id": slot.id,
        "campaign_id": campaign_id,
        "viewer_id": earner_id,
        "attempt": slot.attempt_count,
        "image_ids": fields.image_ids,
        "new_image_hashes": [upload.sha256 for upload in uploads],
        "handle": fields.handle or None,
        "new_handle_key": build_handle_key(campaign.platform, fields.handle),
        "proof_text": fields.proof_text or None,
    }
    await execute_statement(db_session, SUBMISSION_INSERT, values)
    await notices.notify_proof_submitted(db_session, campaign)
    return SubmissionSummary(
        **dict(TaskTerms.model_validate(campaign)),
        id=submission_id,
        created_at=created_at,
        campaign_id=campaign_id,
        attempt=slot.attempt_count,
        status=SubmissionStatus.PENDING,
        reject_reason=None,
        slot_status=slot.status,
        expires_at=slot.expires_at,
    )
