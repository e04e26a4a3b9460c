import asyncio

import pytest

from dev.fakes.paystack.simulator import Webhook, build_webhook
from tests.factories.payments import (
    complete_funding,
    deliver_webhook,
    get_attention_reason,
    get_charge,
    send_event,
    set_transfer_status,
    update_charge,
)


async def build_paid_charge_webhook(wallet, fake_paystack, **data):
    receipt = await wallet.start_funding(100_000)
    update_charge(fake_paystack, receipt, status="success")
    return build_webhook("charge.success", {"reference": receipt["reference"], **data})


async def send_refund(client, receipt, **data):
    return await send_event(client, "refund.processed", transaction_reference=receipt["reference"], **data)


async def send_dispute_event(client, receipt, action, **data):
    transaction = {"reference": receipt["reference"]}
    await send_event(
        client, f"charge.dispute.{action}", id=7, transaction=transaction, transaction_reference=None, **data
    )


async def test_signature_covers_raw_body_containing_naira_sign(client, empty_wallet, fake_paystack):
    webhook = await build_paid_charge_webhook(empty_wallet, fake_paystack, narration="₦1,000 from Ọlá")

    await deliver_webhook(client, webhook)

    assert "₦".encode() in webhook.body
    assert await empty_wallet.get_balances() == (100_000, 0)


@pytest.mark.parametrize("headers", [{}, {"x-paystack-signature": "0" * 128}, {"x-paystack-signature": "₦".encode()}])
async def test_wrong_signature_is_refused(client, empty_wallet, fake_paystack, headers):
    webhook = await build_paid_charge_webhook(empty_wallet, fake_paystack)

    response = await deliver_webhook(client, Webhook(webhook.body, headers))

    assert (response.status_code, await empty_wallet.get_balances()) == (401, (0, 0))


async def test_changed_body_is_refused(client, empty_wallet, fake_paystack):
    webhook = await build_paid_charge_webhook(empty_wallet, fake_paystack)

    response = await deliver_webhook(client, Webhook(webhook.body + b" ", webhook.headers))

    assert response.status_code == 401


async def test_event_for_unpaid_charge_credits_nothing(client, empty_wallet):
    receipt = await empty_wallet.start_funding()

    await send_event(client, "charge.success", reference=receipt["reference"], status="success", amount=100_000)

    assert await empty_wallet.get_balances() == (0, 0)


@pytest.mark.parametrize(
    ("event", "data"),
    [
        ("subscription.create", {"reference": "fund-unknown"}),
        ("charge.success", {"reference": "fund-unknown"}),
        ("charge.success", {"reference": "fund-\x00"}),
        ("charge.success", {}),
        ("transfer.success", []),
    ],
)
async def test_unknown_event_or_reference_is_acknowledged(client, event, data):
    assert (await deliver_webhook(client, build_webhook(event, data))).status_code == 200


async def test_event_during_outage_is_not_acknowledged(client, empty_wallet, fake_paystack):
    webhook = await build_paid_charge_webhook(empty_wallet, fake_paystack)
    fake_paystack.set_outcome("verify", "outage")

    assert (await deliver_webhook(client, webhook)).status_code == 503


async def test_duplicated_charge_event_credits_once(client, empty_wallet, fake_paystack):
    webhook = await build_paid_charge_webhook(empty_wallet, fake_paystack)

    for _ in range(3):
        await deliver_webhook(client, webhook)

    assert await empty_wallet.get_balances() == (100_000, 0)


async def test_reordered_transfer_events_refund_once(client, funded_wallet, fake_paystack, paystack_webhooks):
    receipt = await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())
    set_transfer_status(fake_paystack, receipt, "reversed")
    await asyncio.sleep(0)
    success_webhook, reversal_webhook = paystack_webhooks

    for webhook in [reversal_webhook, success_webhook, reversal_webhook]:
        await deliver_webhook(client, webhook)

    assert await funded_wallet.get_balances() == (1_000_000, 0)


async def test_refund_event_before_charge_event_leaves_remainder(client, empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding(100_000)
    update_charge(fake_paystack, receipt, status="success")

    await send_refund(client, receipt, amount=40_000, id=1)
    await send_event(client, "charge.success", reference=receipt["reference"])

    assert await empty_wallet.get_balances() == (60_000, 0)


async def test_duplicated_full_refund_adds_one_adjustment(client, funded_wallet, fake_paystack):
    receipt = await complete_funding(funded_wallet, fake_paystack, 100_000)
    update_charge(fake_paystack, receipt, status="reversed")

    await asyncio.gather(*(send_refund(client, receipt, amount="100000") for _ in range(4)))

    assert await funded_wallet.list_transaction_types() == ["adjustment", "fund", "fund"]
    assert await funded_wallet.get_balances() == (1_000_000, 0)


@pytest.mark.parametrize("refund", [{"amount": "30000"}, {"amount": 30_000, "id": 9}])
async def test_duplicated_partial_refund_debits_its_amount_once(client, empty_wallet, fake_paystack, refund):
    receipt = await complete_funding(empty_wallet, fake_paystack, 100_000)

    await send_refund(client, receipt, **refund)
    await send_refund(client, receipt, **refund)

    assert await empty_wallet.get_balances() == (70_000, 0)


async def test_refunds_debit_at_most_funded_amount(client, funded_wallet, fake_paystack):
    receipt = await complete_funding(funded_wallet, fake_paystack, 100_000)

    for refund_id in [1, 2, 3]:
        fake_paystack.add_refund(get_charge(fake_paystack, receipt), 60_000)
        await send_refund(client, receipt, amount=60_000, id=refund_id)

    assert await funded_wallet.get_balances() == (1_000_000, 0)


@pytest.mark.parametrize("status", ["pending", "processing", "failed", "needs-attention"])
async def test_unprocessed_refund_debits_nothing(client, empty_wallet, fake_paystack, status):
    receipt = await complete_funding(empty_wallet, fake_paystack, 100_000)

    await send_event(client, f"refund.{status}", transaction_reference=receipt["reference"], amount=100_000)

    assert await empty_wallet.get_balances() == (100_000, 0)


async def test_refund_of_spent_funding_suspends_withdrawals(client, empty_wallet, fake_paystack):
    receipt = await complete_funding(empty_wallet, fake_paystack, 600_000)
    await empty_wallet.poll_receipt(await empty_wallet.start_withdrawal(amountKobo=500_000))

    await send_refund(client, receipt, amount=600_000)
    await complete_funding(empty_wallet, fake_paystack, 500_000)

    assert await empty_wallet.get_balances() == (500_000, 0)
    assert (await empty_wallet.request_withdrawal()).json()["code"] == "withdrawals_suspended"


async def test_open_dispute_goes_to_staff(client, db_session, empty_wallet, fake_paystack):
    receipt = await complete_funding(empty_wallet, fake_paystack)

    await send_dispute_event(client, receipt, "create")

    assert await get_attention_reason(db_session, receipt) == "dispute_open"


@pytest.mark.parametrize(
    ("resolution", "expected_balance_kobo"), [("merchant-accepted", 0), ("auto-accepted", 0), ("declined", 100_000)]
)
async def test_dispute_resolution_decides_chargeback(
    client, db_session, empty_wallet, fake_paystack, resolution, expected_balance_kobo
):
    receipt = await complete_funding(empty_wallet, fake_paystack, 100_000)
    await send_dispute_event(client, receipt, "create")

    await send_dispute_event(client, receipt, "resolve", resolution=resolution, refund_amount=100_000)

    assert await empty_wallet.get_balances() == (expected_balance_kobo, 0)
    assert await get_attention_reason(db_session, receipt) is None
