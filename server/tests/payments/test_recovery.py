"""What the worker does after a crash, a Paystack outage or a backlog."""

import asyncio
from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.payments import tasks
from ojaiki.payments.funding import NOT_STARTED_REASON


def travel_forward(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


@pytest.fixture
async def interrupted_funding(empty_wallet, paystack, monkeypatch):
    """The receipt of a funding whose process died between its commit and Paystack's answer."""

    async def simulate_crash(**_):
        raise RuntimeError

    with monkeypatch.context() as patch:
        patch.setattr(paystack, "initialize_checkout", simulate_crash)
        await empty_wallet.send_post("/fundings", amountKobo=100_000)
    (receipt,) = (await empty_wallet.get_json("/wallet/transactions"))["items"]
    return receipt


async def test_funding_without_checkout_stays_pending_at_first(empty_wallet, interrupted_funding):
    assert (await empty_wallet.poll_receipt(interrupted_funding))["status"] == "pending"


async def test_funding_without_checkout_fails_after_a_minute(empty_wallet, interrupted_funding, run_due_checks):
    with travel_forward(minutes=1):
        await run_due_checks()

    receipt = await empty_wallet.get_receipt(interrupted_funding)
    assert (receipt["status"], receipt["failureReason"]) == ("failed", NOT_STARTED_REASON)


async def test_newer_checkouts_do_not_starve_an_unsent_withdrawal(
    funded_wallet, dispatcher, run_due_checks, monkeypatch
):
    monkeypatch.setattr(tasks, "CHECK_BATCH_SIZE", 1)
    withdrawal = await funded_wallet.start_withdrawal()
    dispatcher.task_messages.clear()
    await funded_wallet.start_funding()

    with travel_forward(minutes=1):
        await run_due_checks()

    assert (await funded_wallet.get_receipt(withdrawal))["status"] == "success"


async def test_due_payments_wait_for_paystack_concurrently(empty_wallet, paystack, run_due_checks, monkeypatch):
    """In turn, each timeout would occupy a worker process, and an outage would delay all mail and approvals."""
    payment_count = 3
    barrier = asyncio.Barrier(payment_count)
    arrival_indexes = []

    async def verify_charge(_reference):
        arrival_indexes.append(await asyncio.wait_for(barrier.wait(), timeout=10))

    for _ in range(payment_count):
        await empty_wallet.start_funding()
    monkeypatch.setattr(paystack, "verify_charge", verify_charge)

    with travel_forward(minutes=1):
        await run_due_checks()

    assert len(arrival_indexes) == payment_count


async def test_failing_check_does_not_stop_the_others(funded_wallet, paystack, dispatcher, run_due_checks, monkeypatch):
    async def fail_verification(_reference):
        raise RuntimeError

    withdrawal = await funded_wallet.start_withdrawal()
    dispatcher.task_messages.clear()
    await funded_wallet.start_funding()
    monkeypatch.setattr(paystack, "verify_charge", fail_verification)

    with travel_forward(minutes=1):
        await run_due_checks()

    assert (await funded_wallet.get_receipt(withdrawal))["status"] == "success"
