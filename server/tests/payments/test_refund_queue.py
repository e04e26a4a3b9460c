"""When a refund or a dispute enters and leaves the staff queue."""

from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.payments.refunds import REVERSED_REASON
from tests.factories.payments import (
    accept_dispute,
    get_attention_reason,
    get_charge,
    send_event,
)


async def test_reconciliation_finds_dispute_of_old_funding(
    db_session, fake_paystack, receipt, charge, run_reconciliation
):
    with time_machine.travel(get_current_time() + timedelta(days=20)):
        fake_paystack.open_dispute(charge)
        await run_reconciliation()

    assert await get_attention_reason(db_session, receipt) == "dispute_open"


async def test_declined_dispute_leaves_queue_with_no_webhook(
    db_session, fake_paystack, receipt, charge, run_reconciliation, run_next_check
):
    dispute = fake_paystack.open_dispute(charge)
    await run_reconciliation()
    fake_paystack.resolve_dispute(dispute, "declined", refund_amount=100_000)

    await run_next_check()

    assert await get_attention_reason(db_session, receipt) is None


async def test_refund_that_may_pay_dispute_goes_to_staff(
    db_session, empty_wallet, fake_paystack, receipt, charge, deliver_webhooks
):
    accept_dispute(fake_paystack, charge, 40_000)
    fake_paystack.add_refund(charge, 40_000, dispute_id=None)

    await deliver_webhooks()

    assert await empty_wallet.get_balances() == (60_000, 0)
    assert await get_attention_reason(db_session, receipt) == "refund_amount_unknown"


@pytest.mark.parametrize(("resolution", "refund_amount"), [("merchant-accepted", None), ("undocumented", 40_000)])
async def test_unclear_dispute_result_goes_to_staff(
    db_session, empty_wallet, fake_paystack, receipt, charge, deliver_webhooks, resolution, refund_amount
):
    fake_paystack.resolve_dispute(fake_paystack.open_dispute(charge), resolution, refund_amount=refund_amount)

    await deliver_webhooks()

    assert await empty_wallet.get_balances() == (100_000, 0)
    assert await get_attention_reason(db_session, receipt) == "refund_amount_unknown"


@pytest.mark.parametrize("list_outcome", ["success", "outage"])
async def test_reversal_with_no_listed_amount_goes_to_staff(
    client, db_session, empty_wallet, fake_paystack, receipt, charge, list_outcome
):
    charge.status = "reversed"
    fake_paystack.set_outcome("list", list_outcome)

    await send_event(client, "charge.success", reference=charge.reference)

    assert await empty_wallet.get_balances() == (100_000, 0)
    assert await get_attention_reason(db_session, receipt) == "refund_amount_unknown"


async def test_partial_reversal_before_credit_goes_to_staff(db_session, empty_wallet, fake_paystack, deliver_webhooks):
    receipt = await empty_wallet.start_funding(100_000)
    charge = get_charge(fake_paystack, receipt)
    fake_paystack.add_refund(charge, 30_000)
    charge.status = "reversed"

    await deliver_webhooks()

    assert await empty_wallet.get_balances() == (0, 0)
    assert await get_attention_reason(db_session, receipt) == "remainder_uncredited"


async def test_refunding_uncredited_remainder_leaves_queue(db_session, empty_wallet, fake_paystack, deliver_webhooks):
    receipt = await empty_wallet.start_funding(100_000)
    charge = get_charge(fake_paystack, receipt)
    fake_paystack.add_refund(charge, 30_000)
    charge.status = "reversed"
    await deliver_webhooks()

    fake_paystack.refund_remainder(charge)
    await deliver_webhooks()

    assert await get_attention_reason(db_session, receipt) is None


async def test_full_refund_of_underpaid_funding_leaves_queue(db_session, empty_wallet, fake_paystack, deliver_webhooks):
    receipt = await empty_wallet.start_funding(100_000)
    charge = get_charge(fake_paystack, receipt)
    charge.amount = 90_000
    fake_paystack.refund_remainder(charge)
    charge.status = "reversed"

    await deliver_webhooks()

    assert await get_attention_reason(db_session, receipt) is None
    assert (await empty_wallet.poll_receipt(receipt))["failureReason"] == REVERSED_REASON


async def test_list_outage_keeps_unknown_refund_amount_in_queue(
    client, db_session, fake_paystack, receipt, charge, deliver_webhooks
):
    accept_dispute(fake_paystack, charge, refund_amount=None)
    await deliver_webhooks()
    charge.status = "success"
    fake_paystack.set_outcome("list", "outage")

    await send_event(client, "charge.success", reference=charge.reference)

    assert await get_attention_reason(db_session, receipt) == "refund_amount_unknown"


async def test_accepted_dispute_with_no_amount_stays_in_queue_during_list_outage(
    db_session, fake_paystack, receipt, charge, deliver_webhooks
):
    accept_dispute(fake_paystack, charge, refund_amount=None)
    charge.status = "success"
    fake_paystack.set_outcome("list", "outage")

    await deliver_webhooks()

    assert await get_attention_reason(db_session, receipt) == "refund_amount_unknown"
