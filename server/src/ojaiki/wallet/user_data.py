from typing import Any
from uuid import UUID

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.wallet.models import WalletTransaction
from ojaiki.wallet.schemas import TransactionSummary
from ojaiki.wallet.statement import get_balances, select_transactions

USER_TABLES = {"wallets", "wallet_transactions", "ledger_transfers", "chargebacks"}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Keep every row: these financial records hold no personal data, and the user row is anonymised."""


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    rows = await db_session.execute(select_transactions(user_id).order_by(WalletTransaction.created_at))
    return {
        "balances": await get_balances(db_session, user_id=user_id),
        "transactions": [TransactionSummary.model_validate(row) for row in rows],
    }
