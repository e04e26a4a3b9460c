from datetime import timedelta

from sqlalchemy import update

from dev.seed.users import SeedUsers
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.store_purchases import PurchaseKind, Store, StorePurchase, StorePurchaseState
from ojaiki.membership.service import grant_membership
from ojaiki.reference_data.membership import MEMBERSHIP_SKU
from ojaiki.referrals.models import Referral
from ojaiki.referrals.service import record_referral
from ojaiki.users.models import User


def build_store_purchase(user: User) -> StorePurchase:
    return StorePurchase(
        store=Store.GOOGLE_PLAY,
        transaction_id=f"seed.{user.id}",
        product_sku=MEMBERSHIP_SKU,
        state=StorePurchaseState.PURCHASED,
        kind=PurchaseKind.ORDINARY,
        account_id=str(user.id),
        needs_acknowledgement=False,
    )


async def seed_memberships(context: AppContext, users: SeedUsers) -> None:
    referrer_by_invitee = {
        **dict.fromkeys([users.newcomer, *users.members[-3:]], users.earner),
        **dict.fromkeys(users.members[-5:-3], users.advertiser),
    }
    async with context.open_session() as db_session:
        for user in [users.earner, users.advertiser, users.newcomer, *users.members]:
            referrer = referrer_by_invitee.get(user)
            await record_referral(db_session, context.settings, invitee=user, referrer=referrer, device_id=str(user.id))
            await db_session.execute(update(Referral).filter_by(invitee_id=user.id).values(created_at=user.created_at))
            if user is not users.newcomer:
                member = await grant_membership(db_session, user_id=user.id, store_purchase=build_store_purchase(user))
                user.member_since = member.member_since = user.created_at + timedelta(days=1)
        await db_session.commit()
