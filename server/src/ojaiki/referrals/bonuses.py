from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.reference_data.membership import REFERRAL_BONUS_KOBO
from ojaiki.referrals.models import Referral, ReferralState
from ojaiki.users.models import User
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.formatting import format_naira
from ojaiki.wallet.ledger import credit_wallet
from ojaiki.wallet.models import LedgerAccount, TransactionType


async def settle_referral(db_session: DatabaseSession, *, invitee: User, is_bonus_due: bool) -> Referral | None:
    """Settle and return the open referral of `invitee`, if any. Only the first membership can pay its bonus."""
    statement = select(Referral).filter_by(invitee_id=invitee.id, state=ReferralState.JOINED)
    referral = await db_session.scalar(statement.with_for_update(key_share=True))
    if referral is None:
        return None
    if not is_bonus_due:
        referral.state = ReferralState.MEMBER_PAID
        return referral

    referral.state, referral.bonus_kobo = ReferralState.BONUS_PAID, REFERRAL_BONUS_KOBO
    await credit_wallet(
        db_session,
        user_id=referral.referrer_id,
        transaction_type=TransactionType.REFERRAL_BONUS,
        source=LedgerAccount.REFERRAL_EXPENSE,
        amount_kobo=referral.bonus_kobo,
        reference=f"referral-{referral.id}",
        description="A friend became a member",
    )
    # The text names nobody, because it outlives the invitee's account.
    await create_notification(
        db_session,
        user_id=referral.referrer_id,
        kind=NotificationKind.REFERRAL_BONUS,
        title=f"You earned a {format_naira(referral.bonus_kobo)} bonus",
        body="A friend you invited became a member. The bonus is in your wallet.",
        target=NotificationTarget(TargetType.REFERRALS),
    )
    return referral


async def reverse_bonus(db_session: DatabaseSession, *, referral_id: UUID) -> None:
    """Take back a paid bonus. The caller holds the lock on the purchase that paid it."""
    referral = await db_session.get_one(Referral, referral_id)
    referral.state = ReferralState.BONUS_REVERSED
    chargeback = await apply_chargeback(
        db_session,
        user_id=referral.referrer_id,
        destination=LedgerAccount.REFERRAL_EXPENSE,
        amount_kobo=referral.bonus_kobo,
        reference=f"referral-reversal-{referral.id}",
        description="Bonus for a refunded membership",
    )
    body = "A friend’s membership was refunded, so its bonus was taken back."
    if chargeback.shortfall_kobo:
        body += f" Your balance was {format_naira(chargeback.shortfall_kobo)} short. Contact support to withdraw again."
    await create_notification(
        db_session,
        user_id=referral.referrer_id,
        kind=NotificationKind.WALLET_ADJUSTMENT,
        title=f"{format_naira(referral.bonus_kobo)} bonus reversed",
        body=body,
        target=NotificationTarget(TargetType.WALLET),
    )
