import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from ojaiki.payments.user_data import delete_user_data, export_user_data, has_pending_withdrawal
from ojaiki.users.models import UserStatus
from tests.factories.payments import ACCOUNT_NUMBER, build_withdrawal_body, create_wallet_client
from tests.factories.users import add_idempotency_key


async def test_withdrawal_holds_amount_before_transfer(funded_wallet):
    receipt = await funded_wallet.start_withdrawal(amountKobo=400_000)

    assert (receipt["status"], receipt["description"]) == ("pending", "GTBank ···· 0017")
    assert await funded_wallet.get_balances() == (600_000, 400_000)


async def test_worker_pays_held_amount(funded_wallet, fake_paystack, run_queued_tasks):
    await funded_wallet.start_withdrawal(amountKobo=400_000)

    await run_queued_tasks()

    payouts = [(transfer.account_number, transfer.amount) for transfer in fake_paystack.state.transfers.values()]
    assert payouts == [(ACCOUNT_NUMBER, 400_000)]
    assert await funded_wallet.get_balances() == (600_000, 0)


async def test_account_name_comes_from_paystack(funded_wallet, fake_paystack):
    fake_paystack.state.account_names[ACCOUNT_NUMBER] = "EXAMPLE ADA"

    receipt = await funded_wallet.start_withdrawal(accountName="Someone Else")

    assert receipt["accountName"] == "EXAMPLE ADA"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"amountKobo": 99_999}, "below_minimum"),
        ({"amountKobo": 1_000_001}, "insufficient_balance"),
        ({"accountNumber": "0000000999"}, "account_not_resolved"),
        ({"bankCode": "901"}, "unknown_bank"),
        ({"accountNumber": "000000001"}, "validation_failed"),
        ({"pin": "12345"}, "validation_failed"),
    ],
)
async def test_refused_withdrawal_holds_nothing(funded_wallet, fields, expected_code):
    response = await funded_wallet.request_withdrawal(**fields)

    assert response.json()["code"] == expected_code
    assert await funded_wallet.get_balances() == (1_000_000, 0)


async def test_suspended_user_cannot_withdraw(client, db_session):
    wallet = await create_wallet_client(client, db_session, balance_kobo=1_000_000, status=UserStatus.SUSPENDED)

    assert (await wallet.request_withdrawal()).json()["code"] == "account_suspended"


@pytest.mark.parametrize(("is_identity_verified", "limit_kobo"), [(False, 5_000_000), (True, 100_000_000)])
async def test_daily_limit_counts_earlier_withdrawals(client, db_session, is_identity_verified, limit_kobo):
    wallet = await create_wallet_client(
        client, db_session, balance_kobo=2 * limit_kobo, is_identity_verified=is_identity_verified
    )
    await wallet.start_withdrawal(amountKobo=limit_kobo - 100_000)

    assert (await wallet.request_withdrawal(amountKobo=100_001)).json()["code"] == "daily_limit_exceeded"
    assert (await wallet.request_withdrawal(amountKobo=100_000)).status_code == 201


async def test_daily_limit_restarts_at_midnight_in_lagos(client, db_session):
    with time_machine.travel(datetime(2027, 3, 1, 22, 30, tzinfo=UTC)) as clock:
        wallet = await create_wallet_client(client, db_session, balance_kobo=10_000_000)
        await wallet.start_withdrawal(amountKobo=5_000_000)

        clock.shift(timedelta(minutes=30))

        assert (await wallet.get_json("/withdrawal-options"))["remainingDailyLimitKobo"] == 5_000_000


async def test_failed_withdrawal_does_not_count_toward_daily_limit(funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "failure")

    await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())

    assert (await funded_wallet.get_json("/withdrawal-options"))["remainingDailyLimitKobo"] == 5_000_000


async def test_concurrent_withdrawals_stay_within_daily_limit(client, db_session):
    wallet = await create_wallet_client(client, db_session, balance_kobo=20_000_000)

    await asyncio.gather(*(wallet.request_withdrawal(amountKobo=2_000_000) for _ in range(8)))

    assert await wallet.get_balances() == (16_000_000, 4_000_000)


async def test_twenty_concurrent_retries_pay_once(client, funded_wallet, fake_paystack):
    headers = add_idempotency_key(funded_wallet.headers)
    body = build_withdrawal_body(amountKobo=1_000_000)

    responses = await asyncio.gather(*(client.post("/withdrawals", json=body, headers=headers) for _ in range(20)))
    await asyncio.gather(*(funded_wallet.poll_receipt(response.json()) for response in responses))

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(fake_paystack.state.transfers) == 1
    assert await funded_wallet.get_balances() == (0, 0)


async def test_repeated_key_ignores_pin(client, funded_wallet):
    headers = add_idempotency_key(funded_wallet.headers)
    first = await client.post("/withdrawals", json=build_withdrawal_body(), headers=headers)

    second = await client.post("/withdrawals", json=build_withdrawal_body(pin="0000"), headers=headers)

    assert second.json() == first.json()


async def test_repeated_key_with_other_amount_conflicts(client, funded_wallet):
    headers = add_idempotency_key(funded_wallet.headers)
    await client.post("/withdrawals", json=build_withdrawal_body(), headers=headers)

    response = await client.post("/withdrawals", json=build_withdrawal_body(amountKobo=100_000), headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


async def test_only_first_withdrawal_to_account_sends_mail(funded_wallet, mailer, run_queued_tasks):
    await funded_wallet.start_withdrawal(amountKobo=100_000)
    await funded_wallet.start_withdrawal(amountKobo=100_000)

    await run_queued_tasks()

    assert mailer.list_subjects(funded_wallet.user.email) == ["Withdrawal to a new bank account"]


async def test_withdrawal_is_pending_until_transfer_settles(db_session, funded_wallet, run_queued_tasks):
    await funded_wallet.start_withdrawal()
    assert await has_pending_withdrawal(db_session, user_id=funded_wallet.user.id)
    await db_session.commit()

    await run_queued_tasks()

    assert not await has_pending_withdrawal(db_session, user_id=funded_wallet.user.id)


async def test_deletion_erases_bank_details_and_keeps_statement(context, db_session, funded_wallet):
    receipt = await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())

    await delete_user_data(db_session, context, user_id=funded_wallet.user.id)
    await db_session.commit()

    assert await export_user_data(db_session, user_id=funded_wallet.user.id) == {"bank_accounts": []}
    assert await funded_wallet.get_receipt(receipt) == {**receipt, "accountName": None}
