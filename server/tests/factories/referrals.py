from uuid import uuid4

from sqlalchemy import select

from ojaiki.referrals.models import Referral
from ojaiki.referrals.service import record_referral
from tests.factories.users import TOKEN_SETTINGS, create_user


async def register_user(db_session, *, referrer=None, device_id=None, **columns):
    """Create a user and record the sign-up for referrals, from a new device unless `device_id` is given."""
    user = await create_user(db_session, **columns)
    await record_referral(
        db_session, TOKEN_SETTINGS, invitee=user, referrer=referrer, device_id=device_id or uuid4().hex
    )
    await db_session.commit()
    return user


async def get_referral_state(db_session, invitee):
    return await db_session.scalar(select(Referral.state).filter_by(invitee_id=invitee.id))
