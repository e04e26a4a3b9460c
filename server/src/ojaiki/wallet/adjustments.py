from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, exists, select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.wallet.ledger import credit_wallet, debit_wallet, lock_wallet, notify_wallet_updated
from ojaiki.wallet.models import Chargeback, LedgerAccount, TransactionType

IS_OPEN_SHORTFALL = and_(Chargeback.shortfall_kobo > 0, Chargeback.cleared_at.is_(None))
HAS_OPEN_SHORTFALL = exists().where(Chargeback.user_id == bindparam("user_id"), IS_OPEN_SHORTFALL)


async def apply_chargeback(
    db_session: DatabaseSession,
    *,
    user_id: UUID,
    destination: LedgerAccount,
    amount_kobo: int,
    reference: str,
    description: str,
) -> Chargeback:
    """Take back a credit as far as the balance allows. A repeated `reference` returns the first result."""
    wallet = await lock_wallet(db_session, user_id=user_id)
    if chargeback := await db_session.scalar(select(Chargeback).filter_by(reference=reference)):
        return chargeback
    recovered_kobo = min(wallet.balance_kobo, amount_kobo)
    if recovered_kobo > 0:
        await debit_wallet(
            db_session,
            user_id=user_id,
            transaction_type=TransactionType.ADJUSTMENT,
            destination=destination,
            amount_kobo=recovered_kobo,
            reference=reference,
            description=description,
        )
    chargeback = Chargeback(
        user_id=user_id, reference=reference, amount_kobo=amount_kobo, shortfall_kobo=amount_kobo - recovered_kobo
    )
    db_session.add(chargeback)
    await db_session.flush()
    return chargeback


async def is_withdrawal_suspended(db_session: DatabaseSession, *, user_id: UUID) -> bool:
    return bool(await db_session.scalar(select(HAS_OPEN_SHORTFALL), {"user_id": user_id}))


async def clear_withdrawal_suspension(db_session: DatabaseSession, *, user_id: UUID) -> int:
    """Let the user withdraw again, and return the total of the cleared shortfalls in kobo. No money moves."""
    shortfalls_kobo = (
        await db_session.scalars(
            update(Chargeback)
            .where(Chargeback.user_id == user_id, IS_OPEN_SHORTFALL)
            .values(cleared_at=get_current_time())
            .returning(Chargeback.shortfall_kobo)
        )
    ).all()
    if not shortfalls_kobo:
        raise NotFoundError("withdrawal suspension of user", user_id)
    notify_wallet_updated(db_session, user_id=user_id)
    return sum(shortfalls_kobo)


async def move_remaining_balance(
    db_session: DatabaseSession, *, source_user_id: UUID, destination_user_id: UUID
) -> int:
    """Move a deleted account's whole balance and return it in kobo. The caller checks that one person owns both."""
    wallets = {
        user_id: await lock_wallet(db_session, user_id=user_id)
        for user_id in sorted([source_user_id, destination_user_id])
    }
    amount_kobo = wallets[source_user_id].balance_kobo
    if amount_kobo == 0:
        raise NotFoundError("remaining balance of user", source_user_id)
    move_id = uuid4().hex
    await debit_wallet(
        db_session,
        user_id=source_user_id,
        transaction_type=TransactionType.ADJUSTMENT,
        destination=LedgerAccount.CLEARING,
        amount_kobo=amount_kobo,
        reference=f"remainder-out-{move_id}",
        description="Moved to a new account",
    )
    await credit_wallet(
        db_session,
        user_id=destination_user_id,
        transaction_type=TransactionType.ADJUSTMENT,
        source=LedgerAccount.CLEARING,
        amount_kobo=amount_kobo,
        reference=f"remainder-in-{move_id}",
        description="Balance from your deleted account",
    )
    return amount_kobo
