"""The only code that changes balances. Lock order: campaign, then submission or payment, then wallets by user id."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.side_effects import RealtimeEvent
from ojaiki.core.statements import execute_statement, fetch_row, lock_rows
from ojaiki.wallet.errors import InsufficientBalanceError
from ojaiki.wallet.models import (
    LedgerAccount,
    LedgerTransfer,
    TransactionStatus,
    TransactionType,
    Wallet,
    WalletTransaction,
)

USER_ACCOUNTS = {LedgerAccount.WALLET, LedgerAccount.HELD}
WALLET_LOCK = lock_rows(select(Wallet).where(Wallet.user_id == bindparam("user_id")))
NEW_BALANCE_KOBO = Wallet.balance_kobo + bindparam("balance_change_kobo")
BALANCE_UPDATE = (
    update(Wallet)
    .where(Wallet.user_id == bindparam("owner_id"), NEW_BALANCE_KOBO >= 0)
    .values(balance_kobo=NEW_BALANCE_KOBO, held_kobo=Wallet.held_kobo + bindparam("held_change_kobo"))
    .returning(Wallet.user_id)
)
TRANSFER_INSERT = insert(LedgerTransfer)


async def lock_wallet(db_session: DatabaseSession, *, user_id: UUID) -> Wallet:
    """Lock and reload the user's wallet, creating it on first use. A later transfer does not update the entity."""
    if wallet := await db_session.scalar(WALLET_LOCK, {"user_id": user_id}):
        return wallet
    await db_session.execute(insert(Wallet).values(user_id=user_id).on_conflict_do_nothing())
    return (await db_session.scalars(WALLET_LOCK, {"user_id": user_id})).one()


def notify_wallet_updated(db_session: DatabaseSession, *, user_id: UUID) -> None:
    db_session.add_side_effect(RealtimeEvent(user_id, "wallet:updated"))


async def change_balances(
    db_session: DatabaseSession, *, user_id: UUID, balance_change_kobo: int, held_change_kobo: int
) -> None:
    parameters = {"owner_id": user_id, "balance_change_kobo": balance_change_kobo, "held_change_kobo": held_change_kobo}
    if await fetch_row(db_session, BALANCE_UPDATE, parameters):
        return
    # The wallet did not exist, or had too little.
    wallet = await lock_wallet(db_session, user_id=user_id)
    if not await fetch_row(db_session, BALANCE_UPDATE, parameters):
        raise InsufficientBalanceError(balance_kobo=wallet.balance_kobo, amount_kobo=-balance_change_kobo)


async def post_transfer(
    db_session: DatabaseSession,
    *,
    reference: str,
    source: LedgerAccount,
    destination: LedgerAccount,
    amount_kobo: int,
    user_id: UUID,
    campaign_id: UUID | None = None,
) -> None:
    """Append one transfer and apply it to the user's balances. A repeated `reference` raises IntegrityError."""
    if USER_ACCOUNTS & {source, destination}:
        changes_kobo = {source: -amount_kobo, destination: amount_kobo}
        await change_balances(
            db_session,
            user_id=user_id,
            balance_change_kobo=changes_kobo.get(LedgerAccount.WALLET, 0),
            held_change_kobo=changes_kobo.get(LedgerAccount.HELD, 0),
        )
        notify_wallet_updated(db_session, user_id=user_id)
    transfer = {
        "reference": reference,
        "source_account": source,
        "destination_account": destination,
        "amount_kobo": amount_kobo,
        "user_id": user_id,
        "campaign_id": campaign_id,
    }
    await execute_statement(db_session, TRANSFER_INSERT, transfer)


def add_transaction(
    db_session: DatabaseSession,
    *,
    user_id: UUID,
    transaction_type: TransactionType,
    amount_kobo: int,
    reference: str,
    description: str,
    status: TransactionStatus = TransactionStatus.SUCCESS,
    transaction_id: UUID | None = None,
) -> WalletTransaction:
    """Add a statement row with a signed `amount_kobo`. The caller posts its transfer."""
    transaction = WalletTransaction(
        id=transaction_id or uuid4(),
        created_at=get_current_time(),
        user_id=user_id,
        type=transaction_type,
        status=status,
        amount_kobo=amount_kobo,
        reference=reference,
        description=description,
    )
    db_session.add(transaction)
    return transaction


async def credit_wallet(
    db_session: DatabaseSession,
    *,
    user_id: UUID,
    transaction_type: TransactionType,
    source: LedgerAccount,
    amount_kobo: int,
    reference: str,
    description: str,
    campaign_id: UUID | None = None,
) -> WalletTransaction:
    """Move `amount_kobo` from `source` to the user's balance, with a statement row."""
    await post_transfer(
        db_session,
        reference=reference,
        source=source,
        destination=LedgerAccount.WALLET,
        amount_kobo=amount_kobo,
        user_id=user_id,
        campaign_id=campaign_id,
    )
    return add_transaction(
        db_session,
        user_id=user_id,
        transaction_type=transaction_type,
        amount_kobo=amount_kobo,
        reference=reference,
        description=description,
    )


async def debit_wallet(
    db_session: DatabaseSession,
    *,
    user_id: UUID,
    transaction_type: TransactionType,
    destination: LedgerAccount,
    amount_kobo: int,
    reference: str,
    description: str,
    campaign_id: UUID | None = None,
) -> WalletTransaction:
    """Move the positive `amount_kobo` from the user's balance to `destination`, with a statement row."""
    await post_transfer(
        db_session,
        reference=reference,
        source=LedgerAccount.WALLET,
        destination=destination,
        amount_kobo=amount_kobo,
        user_id=user_id,
        campaign_id=campaign_id,
    )
    return add_transaction(
        db_session,
        user_id=user_id,
        transaction_type=transaction_type,
        amount_kobo=-amount_kobo,
        reference=reference,
        description=description,
    )
