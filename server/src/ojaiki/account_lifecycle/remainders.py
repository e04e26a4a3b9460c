"""Returns the money in a deleted account's wallet to the same person's new account."""

from uuid import UUID

from sqlalchemy import select

from ojaiki.account_lifecycle.errors import NoMatchingAccountError, UnpaidChargebackError
from ojaiki.account_lifecycle.models import DeletedAccount
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.settings import Settings
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.users.models import User, UserStatus
from ojaiki.wallet.adjustments import is_withdrawal_suspended, move_remaining_balance


def hash_email(settings: Settings, email: str | None) -> str:
    return compute_keyed_hash(settings, "deleted_account_email", str(email).strip().lower())


async def find_deleted_user_ids(db_session: DatabaseSession, settings: Settings, *, email: str) -> list[UUID]:
    statement = select(DeletedAccount.user_id).filter_by(email_hash=hash_email(settings, email))
    return list(await db_session.scalars(statement))


async def lock_recipient(db_session: DatabaseSession, settings: Settings, deleted_account: DeletedAccount) -> User:
    # The hash cannot be reversed or indexed on `users`. An address becomes free only at the deletion, so only
    # the accounts confirmed since then are candidates.
    conditions = [User.status == UserStatus.ACTIVE, User.email_confirmed_at >= deleted_account.deleted_at]
    for user_id, email in await db_session.execute(select(User.id, User.email).where(*conditions)):
        if hash_email(settings, email) == deleted_account.email_hash:
            statement = select(User).where(User.id == user_id, User.email == email, *conditions)
            if recipient := await db_session.scalar(statement.with_for_update(key_share=True)):
                return recipient
    raise NoMatchingAccountError(deleted_account.user_id)


async def return_remainder(
    db_session: DatabaseSession, settings: Settings, *, deleted_user_id: UUID
) -> tuple[User, int]:
    """Move the whole balance to the active account with the same confirmed email. Return it and the kobo moved."""
    deleted_account = await db_session.get(DeletedAccount, deleted_user_id)
    if deleted_account is None:
        raise NotFoundError("deleted account", deleted_user_id)
    # The new account has no shortfall, so it could withdraw money that the deleted one owes.
    if await is_withdrawal_suspended(db_session, user_id=deleted_user_id):
        raise UnpaidChargebackError(deleted_user_id)
    recipient = await lock_recipient(db_session, settings, deleted_account)
    amount_kobo = await move_remaining_balance(
        db_session, source_user_id=deleted_user_id, destination_user_id=recipient.id
    )
    await create_notification(
        db_session,
        user_id=recipient.id,
        kind=NotificationKind.WALLET_ADJUSTMENT,
        title="Your old balance is back",
        body="We moved the money from your deleted account to this wallet.",
        target=NotificationTarget(TargetType.WALLET),
    )
    return recipient, amount_kobo
