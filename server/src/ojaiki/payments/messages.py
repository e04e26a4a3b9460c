"""The notifications that payments send."""

from ojaiki.core.database import DatabaseSession
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.wallet.formatting import format_naira
from ojaiki.wallet.models import Chargeback, WalletTransaction

TRANSACTION_MESSAGES = {
    NotificationKind.FUNDING: ("Wallet funded", "{amount} is now in your wallet."),
    NotificationKind.PAYOUT: ("Withdrawal sent", "{amount} was sent to {description}."),
    NotificationKind.WITHDRAWAL_FAILED: (
        "Withdrawal failed",
        "We couldn’t send {amount} to {description}. The money is back in your wallet.",
    ),
}


async def notify_settlement(
    db_session: DatabaseSession, transaction: WalletTransaction, kind: NotificationKind
) -> None:
    title, body = TRANSACTION_MESSAGES[kind]
    await create_notification(
        db_session,
        user_id=transaction.user_id,
        kind=kind,
        title=title,
        body=body.format(amount=format_naira(abs(transaction.amount_kobo)), description=transaction.description),
        target=NotificationTarget(TargetType.TRANSACTION, transaction.id),
    )


async def notify_chargeback(db_session: DatabaseSession, chargeback: Chargeback) -> None:
    outcome = (
        f"Your wallet was {format_naira(chargeback.shortfall_kobo)} short, so withdrawals are paused. Contact support."
        if chargeback.shortfall_kobo
        else "We took the same amount from your wallet."
    )
    await create_notification(
        db_session,
        user_id=chargeback.user_id,
        kind=NotificationKind.WALLET_ADJUSTMENT,
        title="Payment reversed",
        body=f"{format_naira(chargeback.amount_kobo)} was returned to the card or account that paid it. {outcome}",
        target=NotificationTarget(TargetType.WALLET),
    )
