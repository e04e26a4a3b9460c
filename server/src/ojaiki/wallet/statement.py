from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.wallet.models import TransactionType, Wallet, WalletTransaction
from ojaiki.wallet.schemas import StatementFilter, TransactionSummary, WalletBalances

TYPES_BY_FILTER = {
    StatementFilter.EARNINGS: [TransactionType.TASK_EARNING, TransactionType.REFERRAL_BONUS],
    StatementFilter.FUNDING: [TransactionType.FUND, TransactionType.ADJUSTMENT],
    StatementFilter.WITHDRAWALS: [TransactionType.WITHDRAWAL, TransactionType.WITHDRAWAL_REVERSAL],
    StatementFilter.CAMPAIGNS: [TransactionType.CAMPAIGN_DEBIT, TransactionType.FEE, TransactionType.CAMPAIGN_REFUND],
}
SUMMARY_COLUMNS = [getattr(WalletTransaction, field_name) for field_name in TransactionSummary.model_fields]


async def get_balances(db_session: DatabaseSession, *, user_id: UUID) -> WalletBalances:
    """Read the balances without a lock. A user who has no wallet row yet has nothing."""
    statement = select(Wallet.balance_kobo, Wallet.held_kobo).filter_by(user_id=user_id)
    row = (await db_session.execute(statement)).first()
    return WalletBalances.model_validate(row) if row else WalletBalances(balance_kobo=0, held_kobo=0)


def select_transactions(user_id: UUID) -> Select[*tuple[Any, ...]]:
    return select(*SUMMARY_COLUMNS).where(WalletTransaction.user_id == user_id)


async def list_transactions(
    db_session: DatabaseSession, *, user_id: UUID, page: PageRequest, statement_filter: StatementFilter | None = None
) -> Page[TransactionSummary]:
    statement = select_transactions(user_id)
    if statement_filter:
        statement = statement.where(WalletTransaction.type.in_(TYPES_BY_FILTER[statement_filter]))
    return await fetch_page(
        db_session,
        statement,
        page=page,
        order_by=[WalletTransaction.created_at, WalletTransaction.id],
        build_item=TransactionSummary.model_validate,
    )
