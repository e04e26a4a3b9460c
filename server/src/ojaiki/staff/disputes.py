from uuid import UUID

from sqlalchemy import select

from ojaiki.campaigns import disputes
from ojaiki.campaigns.models import Campaign, Slot
from ojaiki.core.database import DatabaseSession
from ojaiki.staff.audit_log import record_action
from ojaiki.staff.models import StaffActionKind
from ojaiki.users.models import User


async def decide_dispute(
    db_session: DatabaseSession, *, staff: User, dispute_id: UUID, is_upheld: bool, reason: str
) -> None:
    dispute = await disputes.decide_dispute(db_session, dispute_id=dispute_id, is_upheld=is_upheld, reason=reason)
    statement = (
        select(Slot.earner_id, Campaign.advertiser_id, Campaign.reward_kobo)
        .join(Campaign)
        .where(Slot.id == dispute.slot_id)
    )
    earner_id, advertiser_id, reward_kobo = (await db_session.execute(statement)).one()
    record_action(
        db_session,
        staff=staff,
        kind=StaffActionKind.UPHOLD_DISPUTE if is_upheld else StaffActionKind.DISMISS_DISPUTE,
        member_id=earner_id,
        target_id=dispute_id,
        reason=reason,
        other_party_ids=[advertiser_id],
        amount_kobo=reward_kobo if is_upheld else None,
    )
