from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from ojaiki.core.clock import LAGOS_TIMEZONE, get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.core.schemas import ApiModel
from ojaiki.users.models import User
from ojaiki.wallet.models import LedgerAccount, LedgerTransfer, TransactionStatus, TransactionType, WalletTransaction

DEFAULT_DAY_COUNT = 30
MAX_DAY_COUNT = 90


class DailyTotals(ApiModel):
    """One calendar day in Lagos. A payment counts on the day that it started, once it has succeeded."""

    day: date
    sign_up_count: int
    funding_kobo: int
    payout_kobo: int
    # Campaign fees charged, less those refunded.
    fee_kobo: int


async def list_daily_totals(db_session: DatabaseSession, *, day_count: int) -> list[DailyTotals]:
    today = get_lagos_date()
    days = [today - timedelta(days=offset) for offset in reversed(range(day_count))]
    start_time = datetime.combine(days[0], time.min, LAGOS_TIMEZONE)

    async def aggregate_by_day(
        aggregate: SQLColumnExpression[int], time_column: InstrumentedAttribute[datetime], *filters: ColumnElement[bool]
    ) -> dict[date, int]:
        day = cast(func.timezone(LAGOS_TIMEZONE.key, time_column), Date).label("day")
        statement = select(day, aggregate).where(time_column >= start_time, *filters).group_by("day")
        return {row_day: int(total) for row_day, total in await db_session.execute(statement)}

    async def sum_transactions(transaction_type: TransactionType) -> dict[date, int]:
        return await aggregate_by_day(
            func.sum(func.abs(WalletTransaction.amount_kobo)),
            WalletTransaction.created_at,
            WalletTransaction.type == transaction_type,
            WalletTransaction.status == TransactionStatus.SUCCESS,
        )

    sign_up_counts = await aggregate_by_day(func.count(), User.created_at)
    funding_kobo = await sum_transactions(TransactionType.FUND)
    payout_kobo = await sum_transactions(TransactionType.WITHDRAWAL)
    charged_fee_kobo = await sum_transactions(TransactionType.FEE)
    refunded_fee_kobo = await aggregate_by_day(
        func.sum(LedgerTransfer.amount_kobo),
        LedgerTransfer.created_at,
        LedgerTransfer.source_account == LedgerAccount.FEE_REVENUE,
    )
    return [
        DailyTotals(
            day=day,
            sign_up_count=sign_up_counts.get(day, 0),
            funding_kobo=funding_kobo.get(day, 0),
            payout_kobo=payout_kobo.get(day, 0),
            fee_kobo=charged_fee_kobo.get(day, 0) - refunded_fee_kobo.get(day, 0),
        )
        for day in days
    ]
