from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.integrations.context import Context
from ojaiki.referrals import listing
from ojaiki.referrals.schemas import ReferralItem, ReferralSummary
from ojaiki.users.dependencies import CurrentUser, CurrentUserId

router = APIRouter(tags=["referrals"])


@router.get("/referrals")
async def list_referrals(user_id: CurrentUserId, page: PageQuery, db_session: DbSession) -> Page[ReferralItem]:
    return await listing.list_referrals(db_session, referrer_id=user_id, page=page)


@router.get("/referrals/summary")
async def get_referral_summary(user: CurrentUser, context: Context, db_session: DbSession) -> ReferralSummary:
    return await listing.get_referral_summary(db_session, context.settings, referrer=user)
