from uuid import UUID

from sqlalchemy import ARRAY, SQLColumnExpression, Text, any_, bindparam, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import AnySelect, build_optional_filter, fetch_row, list_schema_columns
from ojaiki.users.visibility import VIEWER_ID
from ojaiki.wallet.models import TransactionType, Wallet, WalletTransaction
from ojaiki.wallet.schemas import StatementFilter, TransactionSummary, WalletBalances

TYPES_BY_FILTER = {
    StatementFilter.EARNINGS: [TransactionType.TASK_EARNING, TransactionType.REFERRAL_BONUS],
    StatementFilter.FUNDING: [TransactionType.FUND, TransactionType.ADJUSTMENT],
    StatementFilter.WITHDRAWALS: [TransactionType.WITHDRAWAL, TransactionType.WITHDRAWAL_REVERSAL],
    StatementFilter.CAMPAIGNS: [TransactionType.CAMPAIGN_DEBIT, TransactionType.FEE, TransactionType.CAMPAIGN_REFUND],
}
SUMMARY_COLUMNS = list_schema_columns(WalletTransaction, TransactionSummary)
OWN_BALANCES = select(Wallet.balance_kobo, Wallet.held_kobo).where(Wallet.user_id == VIEWER_ID)


def select_transactions(user_id: UUID | SQLColumnExpression[UUID]) -> AnySelect:
    return select(*SUMMARY_COLUMNS).where(WalletTransaction.user_id == user_id)


TYPES = bindparam("types", type_=ARRAY(Text))
OWN_TRANSACTIONS = PagedStatement(
    select_transactions(VIEWER_ID).where(build_optional_filter(TYPES, WalletTransaction.type == any_(TYPES))),
    order_by=[WalletTransaction.created_at, WalletTransaction.id],
)


async def get_balances(db_session: DatabaseSession, *, user_id: UUID) -> WalletBalances:
    """Read the balances without a lock. A user who has no wallet row yet has nothing."""
    row = await fetch_row(db_session, OWN_BALANCES, {"viewer_id": user_id})
    return WalletBalances.model_validate(row) if row else WalletBalances(balance_kobo=0, held_kobo=0)


async def list_transactions(
    db_session: DatabaseSession, *, user_id: UUID, page: PageRequest, statement_filter: StatementFilter | None = None
) -> Page[TransactionSummary]:
    parameters = {"viewer_id": user_id, "types": TYPES_BY_FILTER[statement_filter] if statement_filter else None}
    return await OWN_TRANSACTIONS.fetch_page(
        db_session, parameters, page=page, build_item=TransactionSummary.model_validate
    )
