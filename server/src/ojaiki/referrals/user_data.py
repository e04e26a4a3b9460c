from typing import Any
from uuid import UUID

from sqlalchemy import delete

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.referrals.listing import select_referrals
from ojaiki.referrals.models import Referral, ReferralState
from ojaiki.referrals.schemas import ReferralItem

USER_TABLES = {Referral.__tablename__}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Delete the user's open referrals. Settled ones explain ledger rows, and fingerprints name no account."""
    is_own_referral = (Referral.referrer_id == user_id) | (Referral.invitee_id == user_id)
    await db_session.execute(delete(Referral).where(is_own_referral, Referral.state == ReferralState.JOINED))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    rows = await db_session.execute(select_referrals(user_id).order_by(Referral.created_at))
    return {"referrals": [ReferralItem.model_validate(row) for row in rows]}
