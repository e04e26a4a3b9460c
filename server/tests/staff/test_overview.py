from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

from redis import RedisError

from ojaiki.core.clock import LAGOS_TIMEZONE, get_current_time
from ojaiki.ledger_audit.service import record_audit_run
from ojaiki.staff.charts import EARLIER_DAYS_LIFETIME
from tests.factories.campaigns import cancel_campaign, create_campaign, create_submission
from tests.factories.moderation import create_report, create_verification_request
from tests.factories.payments import create_wallet_client, set_transfer_status
from tests.factories.staff import create_dispute, create_mismatched_funding, create_shortfall
from tests.factories.users import create_user


async def get_current_totals(staff):
    return (await staff.get_json("/daily-totals", dayCount=1))[0]


async def list_sign_up_counts(staff, day_count=2):
    return [day["signUpCount"] for day in await staff.get_json("/daily-totals", dayCount=day_count)]


async def test_queue_sizes_count_open_cases(staff, client, db_session, fake_paystack):
    member = await create_user(db_session)
    await create_report(db_session, target=member)
    await create_report(db_session, target=member)
    await create_verification_request(db_session, user=member)
    await create_dispute(db_session)
    await create_mismatched_funding(await create_wallet_client(client, db_session), fake_paystack)
    await create_shortfall(db_session, member)

    sizes = await staff.get_json("/queues")

    assert {name: size["itemCount"] for name, size in sizes.items()} == {
        "reports": 1,
        "identityVerifications": 1,
        "listingVerifications": 0,
        "disputes": 1,
        "payments": 1,
        "withdrawalSuspensions": 1,
    }


async def test_queue_size_has_the_time_of_the_oldest_case(staff, db_session):
    oldest_dispute = await create_dispute(db_session)
    await create_dispute(db_session)

    sizes = await staff.get_json("/queues")

    assert datetime.fromisoformat(sizes["disputes"]["oldestItemAt"]) == oldest_dispute.created_at


async def test_days_start_at_midnight_in_lagos(staff, db_session):
    midnight = datetime.now(LAGOS_TIMEZONE).replace(hour=0, minute=0, second=0, microsecond=0).astimezone(UTC)
    await create_user(db_session, created_at=midnight)
    await create_user(db_session, created_at=midnight - timedelta(seconds=1))

    days = await staff.get_json("/daily-totals", dayCount=3)

    # The staff account also signed up today.
    assert [day["signUpCount"] for day in days] == [0, 1, 2]


async def test_today_is_live_and_earlier_days_are_cached(staff, db_session):
    await list_sign_up_counts(staff)
    await create_user(db_session)
    await create_user(db_session, created_at=get_current_time() - timedelta(days=1))

    assert await list_sign_up_counts(staff) == [0, 2]


async def test_cached_days_expire(staff, context):
    await list_sign_up_counts(staff)

    [cache_key] = await context.redis.keys(context.build_redis_key("daily_totals", "*"))

    assert 0 < await context.redis.ttl(cache_key) <= EARLIER_DAYS_LIFETIME.total_seconds()


async def test_each_day_count_has_its_own_cached_days(staff):
    await list_sign_up_counts(staff, day_count=2)

    assert await list_sign_up_counts(staff, day_count=3) == [0, 0, 1]


async def test_totals_are_computed_while_redis_is_down(staff, db_session, context, monkeypatch):
    await create_user(db_session, created_at=get_current_time() - timedelta(days=1))
    monkeypatch.setattr(context.redis, "execute_command", AsyncMock(side_effect=RedisError))

    assert await list_sign_up_counts(staff) == [1, 1]


async def test_totals_count_only_successful_payments(staff, client, db_session, fake_paystack, run_queued_tasks):
    wallet = await create_wallet_client(client, db_session, balance_kobo=900_000)
    await wallet.start_funding()
    fake_paystack.set_outcome("transfer", "slow")
    for amount_kobo, status in [(200_000, "success"), (300_000, "failed")]:
        receipt = await wallet.start_withdrawal(amountKobo=amount_kobo)
        await run_queued_tasks()
        set_transfer_status(fake_paystack, receipt, status)
        await wallet.poll_receipt(receipt)

    totals = await get_current_totals(staff)

    assert (totals["fundingKobo"], totals["payoutKobo"]) == (900_000, 200_000)


async def test_fees_exclude_refunded_slots(staff, db_session):
    campaign = await create_campaign(db_session)
    await create_submission(db_session, campaign, status="approved")
    await cancel_campaign(db_session, campaign)

    assert (await get_current_totals(staff))["feeKobo"] == 500


async def test_ledger_audit_is_null_before_the_first_run(staff):
    assert await staff.get_json("/ledger-audit") is None


async def test_ledger_audit_returns_the_latest_run(staff, db_session):
    await record_audit_run(db_session)
    latest_run = await record_audit_run(db_session)
    await db_session.commit()

    audit = await staff.get_json("/ledger-audit")

    assert datetime.fromisoformat(audit["createdAt"]) == latest_run.created_at
