from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.payments.models import BankAccount, Payment, WithdrawalPin
from ojaiki.wallet.ledger import lock_wallet
from ojaiki.wallet.models import WalletTransaction

USER_TABLES = {"bank_accounts", "withdrawal_pins"}


async def has_pending_withdrawal(db_session: DatabaseSession, *, user_id: UUID) -> bool:
    """Lock the wallet, so that no withdrawal starts before the caller's transaction ends. Lock campaigns first."""
    wallet = await lock_wallet(db_session, user_id=user_id)
    return wallet.held_kobo > 0


async def remove_withdrawal_credentials(db_session: DatabaseSession, *, user_id: UUID) -> None:
    """Delete the PIN and the saved bank accounts."""
    await db_session.execute(delete(WithdrawalPin).filter_by(user_id=user_id))
    await db_session.execute(delete(BankAccount).filter_by(user_id=user_id))


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    await remove_withdrawal_credentials(db_session, user_id=user_id)
    await db_session.execute(
        update(Payment)
        .where(Payment.id.in_(select(WalletTransaction.id).filter_by(user_id=user_id)))
        .values(account_name=None, recipient_code=None, checkout_url=None)
    )


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    statement = select(BankAccount.bank_name, BankAccount.account_number, BankAccount.account_name)
    rows = await db_session.execute(statement.filter_by(user_id=user_id))
    return {"bank_accounts": [row._asdict() for row in rows]}
