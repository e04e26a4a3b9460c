from typing import Annotated

from fastapi import APIRouter, Query

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.users.dependencies import CurrentUserId
from ojaiki.wallet import statement
from ojaiki.wallet.schemas import StatementFilter, TransactionSummary, WalletBalances

router = APIRouter(tags=["wallet"])


@router.get("/wallet")
async def get_wallet(user_id: CurrentUserId, db_session: DbSession) -> WalletBalances:
    return await statement.get_balances(db_session, user_id=user_id)


@router.get("/wallet/transactions")
async def list_transactions(
    user_id: CurrentUserId,
    page: PageQuery,
    db_session: DbSession,
    statement_filter: Annotated[StatementFilter | None, Query(alias="filter")] = None,
) -> Page[TransactionSummary]:
    return await statement.list_transactions(db_session, user_id=user_id, page=page, statement_filter=statement_filter)
