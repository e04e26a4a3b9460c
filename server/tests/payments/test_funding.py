import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from httpx import AsyncClient

from ojaiki.core.clock import get_current_time
from ojaiki.payments.tasks import check_payment
from tests.factories.notifications import list_notifications
from tests.factories.payments import (
    complete_funding,
    create_wallet_client,
    get_attention_reason,
    send_event,
    update_charge,
)
from tests.factories.users import add_idempotency_key


async def test_paying_on_checkout_page_credits_wallet(empty_wallet, paystack_transport):
    receipt = await empty_wallet.start_funding(100_000)

    await AsyncClient(transport=paystack_transport).post(receipt["checkoutUrl"], data={"outcome": "success"})
    await empty_wallet.send_post("/wallet/verify")

    assert await empty_wallet.get_balances() == (100_000, 0)


async def test_checkout_returns_to_page_that_opens_app(client, empty_wallet, paystack_transport):
    receipt = await empty_wallet.start_funding()

    redirect = await AsyncClient(transport=paystack_transport).post(receipt["checkoutUrl"], data={"outcome": "success"})

    assert 'href="ojaiki://checkout-return"' in (await client.get(redirect.headers["location"])).text


async def test_return_page_visit_credits_nothing(client, empty_wallet):
    receipt = await empty_wallet.start_funding()

    await client.get("http://testserver/checkout/return", params={"reference": receipt["reference"]})

    assert await empty_wallet.get_balances() == (0, 0)


async def test_credit_notifies_user(db_session, empty_wallet, fake_paystack):
    await complete_funding(empty_wallet, fake_paystack, 123_450)

    notifications = await list_notifications(db_session, empty_wallet.user)
    assert [notification.body for notification in notifications] == ["₦1,234.50 is now in your wallet."]


@pytest.mark.parametrize(
    ("amount_kobo", "expected_code"),
    [(9_999, "below_minimum"), (1_000_000_001, "above_maximum"), (10**30, "too_large"), (100.5, "invalid")],
)
async def test_funding_refuses_amount(empty_wallet, amount_kobo, expected_code):
    response = await empty_wallet.send_post("/fundings", amountKobo=amount_kobo)

    assert response.json()["fieldErrors"] == {"amountKobo": expected_code}


@pytest.mark.parametrize(
    ("charge_status", "expected_status", "expected_balance_kobo", "is_resumable"),
    [
        ("success", "success", 100_000, False),
        ("abandoned", "pending", 0, True),
        ("ongoing", "pending", 0, True),
        ("pending", "pending", 0, True),
        ("processing", "pending", 0, True),
        ("queued", "pending", 0, True),
        ("undocumented", "pending", 0, True),
        ("failed", "failed", 0, True),
        ("reversed", "failed", 0, False),
    ],
)
async def test_charge_status_decides_funding(
    empty_wallet, fake_paystack, charge_status, expected_status, expected_balance_kobo, is_resumable
):
    receipt = await empty_wallet.start_funding(100_000)
    update_charge(fake_paystack, receipt, status=charge_status)

    receipt = await empty_wallet.poll_receipt(receipt)

    assert (receipt["status"], receipt["checkoutUrl"] is not None) == (expected_status, is_resumable)
    assert await empty_wallet.get_balances() == (expected_balance_kobo, 0)


async def test_failed_charge_shows_gateway_reason(empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding()
    update_charge(fake_paystack, receipt, status="failed")

    assert (await empty_wallet.poll_receipt(receipt))["failureReason"] == "Insufficient funds"


async def test_success_after_failure_credits(empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding()
    update_charge(fake_paystack, receipt, status="failed")
    await empty_wallet.poll_receipt(receipt)

    update_charge(fake_paystack, receipt, status="success")
    receipt = await empty_wallet.poll_receipt(receipt)

    assert (receipt["status"], receipt["failureReason"]) == ("success", None)


async def test_outdated_success_after_reversal_credits_nothing(client, empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding()
    update_charge(fake_paystack, receipt, status="reversed")
    await empty_wallet.poll_receipt(receipt)

    update_charge(fake_paystack, receipt, status="success")
    await send_event(client, "charge.success", reference=receipt["reference"])

    assert await empty_wallet.get_balances() == (0, 0)


async def test_abandoned_checkout_fails_after_24_hours(empty_wallet, run_due_checks):
    receipt = await empty_wallet.start_funding()

    with time_machine.travel(get_current_time() + timedelta(hours=24)):
        await run_due_checks()

    receipt = await empty_wallet.get_receipt(receipt)
    assert (receipt["status"], receipt["checkoutUrl"]) == ("failed", None)


async def test_success_after_expiry_credits(client, empty_wallet, fake_paystack, run_due_checks):
    receipt = await empty_wallet.start_funding(100_000)
    with time_machine.travel(get_current_time() + timedelta(hours=24)):
        await run_due_checks()

    update_charge(fake_paystack, receipt, status="success")
    await send_event(client, "charge.success", reference=receipt["reference"])

    assert await empty_wallet.get_balances() == (100_000, 0)


async def test_worker_credits_payment_with_no_poll_or_webhook(empty_wallet, fake_paystack, run_due_checks):
    update_charge(fake_paystack, await empty_wallet.start_funding(100_000), status="success")

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        await run_due_checks()

    assert await empty_wallet.get_balances() == (100_000, 0)


async def test_charge_that_includes_fee_credits_stored_amount(empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding(30_050)
    update_charge(fake_paystack, receipt, status="success", amount=40_333)

    await empty_wallet.poll_receipt(receipt)

    assert await empty_wallet.get_balances() == (30_050, 0)


@pytest.mark.parametrize(
    ("charge_fields", "expected_reason"),
    [
        ({"amount": 99_999}, "amount_mismatch"),
        ({"currency": "GHS"}, "currency_mismatch"),
        ({"domain": "live"}, "mode_mismatch"),
        ({"reference": "fund-other"}, "reference_mismatch"),
    ],
)
async def test_mismatched_charge_credits_nothing_and_goes_to_staff(
    db_session, empty_wallet, fake_paystack, charge_fields, expected_reason
):
    receipt = await empty_wallet.start_funding(100_000)
    update_charge(fake_paystack, receipt, status="success", **charge_fields)

    await empty_wallet.poll_receipt(receipt)

    assert await empty_wallet.get_balances() == (0, 0)
    assert await get_attention_reason(db_session, receipt) == expected_reason


async def test_verification_outage_keeps_funding_pending(empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding()
    fake_paystack.set_outcome("verify", "outage")

    assert (await empty_wallet.poll_receipt(receipt))["status"] == "pending"


@pytest.mark.parametrize("outcome", ["failure", "outage"])
async def test_failed_initialization_can_be_retried_with_same_key(client, empty_wallet, fake_paystack, outcome):
    request = {"json": {"amountKobo": 100_000}, "headers": add_idempotency_key(empty_wallet.headers)}
    fake_paystack.set_outcome("initialize", outcome)
    failure = await client.post("/fundings", **request)

    fake_paystack.set_outcome("initialize", "success")
    await client.post("/fundings", **request)

    assert failure.json()["code"] == "provider_unavailable"
    transactions = (await empty_wallet.get_json("/wallet/transactions"))["items"]
    assert [transaction["status"] for transaction in transactions] == ["pending", "failed"]


async def test_repeated_key_returns_first_checkout(client, empty_wallet):
    request = {"json": {"amountKobo": 100_000}, "headers": add_idempotency_key(empty_wallet.headers)}

    first, second = await client.post("/fundings", **request), await client.post("/fundings", **request)

    assert first.json() == second.json()


async def test_racing_webhooks_polls_and_workers_credit_once(client, context, db_session, empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding(100_000)
    update_charge(fake_paystack, receipt, status="success")

    results = await asyncio.gather(
        *(send_event(client, "charge.success", reference=receipt["reference"]) for _ in range(6)),
        *(empty_wallet.poll_receipt(receipt) for _ in range(6)),
        *(check_payment(context, payment_id=UUID(receipt["id"])) for _ in range(6)),
    )

    assert [response.status_code for response in results[:6]] == [200] * 6
    assert await empty_wallet.get_balances() == (100_000, 0)
    assert await get_attention_reason(db_session, receipt) is None


async def test_other_user_cannot_read_or_verify_receipt(client, db_session, empty_wallet):
    path = f"/wallet/transactions/{(await empty_wallet.start_funding())['id']}"
    other_wallet = await create_wallet_client(client, db_session)

    assert (await other_wallet.get_json(path))["code"] == "not_found"
    assert (await other_wallet.send_post(f"{path}/verify")).status_code == 404
