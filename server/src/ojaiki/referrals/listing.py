from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.settings import Settings
from ojaiki.core.statements import AnySelect
from ojaiki.reference_data.membership import REFERRAL_BONUS_KOBO
from ojaiki.referrals.models import Referral, ReferralState
from ojaiki.referrals.schemas import ReferralItem, ReferralSummary
from ojaiki.users.models import User
from ojaiki.users.visibility import VIEWER_ID


def select_referrals(referrer_id: UUID | SQLColumnExpression[UUID]) -> AnySelect:
    return (
        select(Referral.id, User.name.label("invitee_name"), Referral.state, Referral.bonus_kobo, Referral.created_at)
        .join(User, User.id == Referral.invitee_id)
        .where(Referral.referrer_id == referrer_id)
    )


OWN_REFERRALS = PagedStatement(select_referrals(VIEWER_ID), order_by=[Referral.created_at, Referral.id])
PAID_KOBO = func.sum(Referral.bonus_kobo).filter(Referral.state == ReferralState.BONUS_PAID)
OWN_TOTALS = select(func.count(), func.coalesce(PAID_KOBO, 0)).where(Referral.referrer_id == VIEWER_ID)


async def list_referrals(db_session: DatabaseSession, *, referrer_id: UUID, page: PageRequest) -> Page[ReferralItem]:
    parameters = {"viewer_id": referrer_id}
    return await OWN_REFERRALS.fetch_page(db_session, parameters, page=page, build_item=ReferralItem.model_validate)


async def get_referral_summary(db_session: DatabaseSession, settings: Settings, *, referrer: User) -> ReferralSummary:
    invitee_count, earned_kobo = (await db_session.execute(OWN_TOTALS, {"viewer_id": referrer.id})).one()
    return ReferralSummary(
        referral_code=referrer.referral_code,
        invite_url=f"{settings.public_url}/invite/{referrer.referral_code}",
        bonus_kobo=REFERRAL_BONUS_KOBO,
        invitee_count=invitee_count,
        earned_kobo=earned_kobo,
    )
