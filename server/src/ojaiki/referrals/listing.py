from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.core.settings import Settings
from ojaiki.reference_data.membership import REFERRAL_BONUS_KOBO
from ojaiki.referrals.models import Referral, ReferralState
from ojaiki.referrals.schemas import ReferralItem, ReferralSummary
from ojaiki.users.models import User


def select_referrals(referrer_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(Referral.id, User.name.label("invitee_name"), Referral.state, Referral.bonus_kobo, Referral.created_at)
        .join(User, User.id == Referral.invitee_id)
        .where(Referral.referrer_id == referrer_id)
    )


async def list_referrals(db_session: DatabaseSession, *, referrer_id: UUID, page: PageRequest) -> Page[ReferralItem]:
    return await fetch_page(
        db_session,
        select_referrals(referrer_id),
        page=page,
        order_by=[Referral.created_at, Referral.id],
        build_item=ReferralItem.model_validate,
    )


async def get_referral_summary(db_session: DatabaseSession, settings: Settings, *, referrer: User) -> ReferralSummary:
    paid_sum = func.sum(Referral.bonus_kobo).filter(Referral.state == ReferralState.BONUS_PAID)
    statement = select(func.count(), func.coalesce(paid_sum, 0)).where(Referral.referrer_id == referrer.id)
    invitee_count, earned_kobo = (await db_session.execute(statement)).one()
    return ReferralSummary(
        referral_code=referrer.referral_code,
        invite_url=f"{settings.public_url}/invite/{referrer.referral_code}",
        bonus_kobo=REFERRAL_BONUS_KOBO,
        invitee_count=invitee_count,
        earned_kobo=earned_kobo,
    )
