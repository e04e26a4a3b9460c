from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from ojaiki.campaigns.models import Campaign, Dispute, Submission
from ojaiki.core.database import DatabaseSession
from ojaiki.uploads.attachments import release_uploads


async def erase_proofs(db_session: DatabaseSession, *, slot_ids: Collection[UUID]) -> None:
    """Erase everything in the slots' submissions and disputes that can identify their earner."""
    is_in_slots = Submission.slot_id.in_(slot_ids)
    image_id_lists = await db_session.scalars(select(Submission.image_ids).where(is_in_slots))
    await release_uploads(db_session, upload_ids=[image_id for image_ids in image_id_lists for image_id in image_ids])
    await db_session.execute(
        update(Submission)
        .where(is_in_slots)
        .values(image_ids=[], image_hashes=[], handle=None, handle_key=None, proof_text=None, reject_reason=None)
    )
    await db_session.execute(update(Dispute).where(Dispute.slot_id.in_(slot_ids)).values(note="", decision_reason=None))


def erase_abandoned_campaign(campaign: Campaign) -> None:
    """Erase a deleted advertiser's link and text, once no earner or moderator needs them for a held slot."""
    if campaign.is_advertiser_deleted and campaign.held_count == 0:
        campaign.target_url = campaign.instructions = ""
        campaign.target_name = "Deleted account"
