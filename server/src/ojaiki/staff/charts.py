from contextlib import suppress
from datetime import date, datetime, time, timedelta

from pydantic import TypeAdapter
from redis import RedisError
from sqlalchemy import Date, SQLColumnExpression, bindparam, case, cast, func, literal, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from ojaiki.core.clock import LAGOS_TIMEZONE, get_lagos_date
from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.core.schemas import ApiModel
from ojaiki.core.statements import AnySelect, fetch_rows
from ojaiki.users.models import User
from ojaiki.wallet.models import LedgerAccount, LedgerTransfer, TransactionStatus, TransactionType, WalletTransaction

DEFAULT_DAY_COUNT = 30
MAX_DAY_COUNT = 90
# An earlier day still changes when a payment that started on it settles or is reversed.
EARLIER_DAYS_LIFETIME = timedelta(minutes=5)
FIELDS_BY_TRANSACTION_TYPE = {
    TransactionType.FUND: "funding_kobo",
    TransactionType.WITHDRAWAL: "payout_kobo",
    TransactionType.FEE: "fee_kobo",
}


class DailyTotals(ApiModel):
    """One calendar day in Lagos. A payment counts on the day that it started, once it has succeeded."""

    day: date
    sign_up_count: int
    funding_kobo: int
    payout_kobo: int
    # Campaign fees charged, less those refunded.
    fee_kobo: int


def select_daily_total(
    field: SQLColumnExpression[str], total: SQLColumnExpression[int], time_column: InstrumentedAttribute[datetime]
) -> AnySelect:
    """Select the amount `total` to add to the `DailyTotals` field named by `field`, for each day."""
    day = cast(func.timezone(LAGOS_TIMEZONE.key, time_column), Date).label("day")
    return (
        select(day, field.label("field"), total.label("total"))
        .where(time_column >= bindparam("start_time"), time_column < bindparam("end_time"))
        .group_by("day", "field")
    )


TOTALS_BY_DAY_AND_FIELD = union_all(
    select_daily_total(literal("sign_up_count"), func.count(), User.created_at),
    select_daily_total(
        case(FIELDS_BY_TRANSACTION_TYPE, value=WalletTransaction.type),
        func.sum(func.abs(WalletTransaction.amount_kobo)),
        WalletTransaction.created_at,
    ).where(
        WalletTransaction.type.in_(FIELDS_BY_TRANSACTION_TYPE), WalletTransaction.status == TransactionStatus.SUCCESS
    ),
    select_daily_total(literal("fee_kobo"), -func.sum(LedgerTransfer.amount_kobo), LedgerTransfer.created_at).where(
        LedgerTransfer.source_account == LedgerAccount.FEE_REVENUE
    ),
)

totals_list_adapter = TypeAdapter(list[DailyTotals])


async def compute_daily_totals(db_session: DatabaseSession, *, first_day: date, day_count: int) -> list[DailyTotals]:
    start_time = datetime.combine(first_day, time.min, LAGOS_TIMEZONE)
    parameters = {"start_time": start_time, "end_time": start_time + timedelta(days=day_count)}
    zero_totals = dict.fromkeys(["sign_up_count", *FIELDS_BY_TRANSACTION_TYPE.values()], 0)
    totals_by_day = {first_day + timedelta(days=offset): zero_totals.copy() for offset in range(day_count)}
    for row in await fetch_rows(db_session, TOTALS_BY_DAY_AND_FIELD, parameters):
        totals_by_day[row["day"]][row["field"]] += int(row["total"])
    return [DailyTotals(day=day, **totals) for day, totals in totals_by_day.items()]


async def list_cached_totals(
    db_session: DatabaseSession, context: CoreContext, *, first_day: date, day_count: int
) -> list[DailyTotals]:
    """Return totals that are at most EARLIER_DAYS_LIFETIME old. While Redis is down, each call computes them."""
    cache_key = context.build_redis_key("daily_totals", first_day, day_count)
    with suppress(RedisError):
        if cached_totals := await context.redis.get(cache_key):
            return totals_list_adapter.validate_json(cached_totals)
    totals = await compute_daily_totals(db_session, first_day=first_day, day_count=day_count)
    with suppress(RedisError):
        await context.redis.set(cache_key, totals_list_adapter.dump_json(totals), ex=EARLIER_DAYS_LIFETIME)
    return totals


async def list_daily_totals(db_session: DatabaseSession, context: CoreContext, *, day_count: int) -> list[DailyTotals]:
    today = get_lagos_date()
    first_day = today - timedelta(days=day_count - 1)
    earlier_totals = await list_cached_totals(db_session, context, first_day=first_day, day_count=day_count - 1)
    return earlier_totals + await compute_daily_totals(db_session, first_day=today, day_count=1)
