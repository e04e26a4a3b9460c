"""Changes to a purchase after its verification."""

from sqlalchemy import select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.store_purchases import Store
from ojaiki.membership.models import Purchase
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.referrals.bonuses import reverse_bonus
from ojaiki.service_profiles.service import pause_user_profiles
from ojaiki.users.service import lock_user


async def lock_purchase(db_session: DatabaseSession, *, store: Store, transaction_id: str) -> Purchase:
    statement = select(Purchase).filter_by(store=store, store_transaction_id=transaction_id)
    statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    return (await db_session.scalars(statement)).one()


async def void_purchase(db_session: DatabaseSession, *, store: Store, transaction_id: str) -> None:
    """End the membership that a refunded purchase granted, and take back the bonus that it paid."""
    purchase = await lock_purchase(db_session, store=store, transaction_id=transaction_id)
    if purchase.voided_at:
        return
    purchase.voided_at = get_current_time()
    purchase.needs_acknowledgement = False

    user = await lock_user(db_session, user_id=purchase.user_id)
    if not await db_session.scalar(select(Purchase.id).filter_by(user_id=user.id, voided_at=None).limit(1)):
        user.member_since = None
        await pause_user_profiles(db_session, user_id=user.id)
        await create_notification(
            db_session,
            user_id=user.id,
            kind=NotificationKind.MEMBERSHIP,
            title="Your membership has ended",
            body="The store refunded your membership fee, so any skills or business listing is paused. "
            "Your wallet and earnings are not affected.",
            target=NotificationTarget(TargetType.MEMBERSHIP),
        )
    if purchase.referral_id:
        await reverse_bonus(db_session, referral_id=purchase.referral_id)
