import asyncio
from datetime import timedelta
from itertools import permutations

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.integrations import paystack
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.models import LedgerAccount
from tests.factories.payments import (
    accept_dispute,
    complete_funding,
    get_attention_reason,
    get_charge,
    send_event,
)

# Paystack does not document which status a partly refunded charge has.
CHARGE_STATUSES = ["success", "reversed"]


@pytest.mark.parametrize("charge_status", CHARGE_STATUSES)
async def test_partial_refund_debits_its_amount(empty_wallet, fake_paystack, charge, deliver_webhooks, charge_status):
    fake_paystack.add_refund(charge, 30_000)
    charge.status = charge_status

    await deliver_webhooks([0, 0])

    assert await empty_wallet.get_balances() == (70_000, 0)


@pytest.mark.parametrize("charge_status", CHARGE_STATUSES)
async def test_reconciliation_debits_partial_refund_with_no_webhook(
    empty_wallet, fake_paystack, charge, run_reconciliation, charge_status
):
    fake_paystack.add_refund(charge, 30_000)
    charge.status = charge_status

    await run_reconciliation()

    assert await empty_wallet.get_balances() == (70_000, 0)


async def test_reconciliation_finds_refund_of_old_funding(empty_wallet, fake_paystack, charge, run_reconciliation):
    with time_machine.travel(get_current_time() + timedelta(days=20)):
        fake_paystack.add_refund(charge, 30_000)
        await run_reconciliation()

    assert await empty_wallet.get_balances() == (70_000, 0)


async def test_equal_refunds_with_identical_events_are_both_debited(
    empty_wallet, fake_paystack, charge, deliver_webhooks
):
    for _ in range(2):
        fake_paystack.add_refund(charge, 30_000)
        await deliver_webhooks()

    assert await empty_wallet.get_balances() == (40_000, 0)


async def test_concurrent_events_debit_partial_refund_once(empty_wallet, fake_paystack, charge, deliver_webhooks):
    fake_paystack.add_refund(charge, 30_000)
    charge.status = "reversed"

    await asyncio.gather(*(deliver_webhooks() for _ in range(4)))

    assert await empty_wallet.get_balances() == (70_000, 0)


async def test_refund_of_another_charge_debits_nothing(empty_wallet, fake_paystack, charge, run_reconciliation):
    await complete_funding(empty_wallet, fake_paystack, 200_000)
    fake_paystack.add_refund(charge, 30_000)

    await run_reconciliation()

    assert await empty_wallet.get_balances() == (270_000, 0)


async def test_refunds_on_every_page_are_debited(empty_wallet, fake_paystack, charge, run_reconciliation, monkeypatch):
    monkeypatch.setattr(paystack, "LIST_PAGE_SIZE", 2)
    for _ in range(5):
        fake_paystack.add_refund(charge, 10_000)

    await run_reconciliation()

    assert await empty_wallet.get_balances() == (50_000, 0)


@pytest.mark.parametrize("status", ["pending", "processing", "failed", "needs-attention"])
async def test_listed_unprocessed_refund_debits_nothing(empty_wallet, fake_paystack, charge, deliver_webhooks, status):
    fake_paystack.add_refund(charge, 30_000, status=status)

    await deliver_webhooks()

    assert await empty_wallet.get_balances() == (100_000, 0)


async def test_pending_refund_is_checked_until_processed(
    empty_wallet, fake_paystack, charge, run_reconciliation, run_next_check
):
    refund = fake_paystack.add_refund(charge, 30_000, status="pending")
    await run_reconciliation()
    refund.status = "processed"

    await run_next_check()

    assert await empty_wallet.get_balances() == (70_000, 0)


async def test_refund_listed_after_its_event_is_debited(
    client, empty_wallet, fake_paystack, charge, deliver_webhooks, run_next_check
):
    fake_paystack.add_refund(charge, 30_000)
    await deliver_webhooks()
    await send_event(client, "refund.processed", transaction_reference=charge.reference, amount=20_000)
    fake_paystack.add_refund(charge, 20_000)

    await run_next_check()

    assert await empty_wallet.get_balances() == (50_000, 0)


@pytest.mark.parametrize("event_indexes", list(permutations(range(3))))
async def test_partly_accepted_dispute_and_its_refund_debit_once(
    db_session, empty_wallet, fake_paystack, receipt, charge, deliver_webhooks, run_next_check, event_indexes
):
    dispute = accept_dispute(fake_paystack, charge, 40_000)
    fake_paystack.add_refund(charge, 40_000, dispute_id=dispute.id)
    charge.status = "reversed"

    await deliver_webhooks(event_indexes * 2)
    await run_next_check()

    assert await empty_wallet.get_balances() == (60_000, 0)
    assert await get_attention_reason(db_session, receipt) is None


async def test_reconciliation_debits_accepted_dispute_with_no_webhook(
    empty_wallet, fake_paystack, charge, run_reconciliation
):
    accept_dispute(fake_paystack, charge, 40_000)

    await run_reconciliation()

    assert await empty_wallet.get_balances() == (60_000, 0)


async def test_separate_refund_and_dispute_are_both_debited(empty_wallet, fake_paystack, charge, deliver_webhooks):
    fake_paystack.add_refund(charge, 10_000)
    dispute = accept_dispute(fake_paystack, charge, 40_000)
    fake_paystack.add_refund(charge, 40_000, status="pending", dispute_id=dispute.id)

    await deliver_webhooks()

    assert await empty_wallet.get_balances() == (50_000, 0)


@pytest.mark.parametrize("charge_status", CHARGE_STATUSES)
async def test_refund_is_debited_after_list_outage(
    client, db_session, empty_wallet, fake_paystack, receipt, charge, run_next_check, charge_status
):
    fake_paystack.add_refund(charge, 30_000)
    charge.status = charge_status
    fake_paystack.set_outcome("list", "outage")
    await send_event(client, "charge.success", reference=charge.reference)
    fake_paystack.set_outcome("list", "success")

    await run_next_check()

    assert await empty_wallet.get_balances() == (70_000, 0)
    assert await get_attention_reason(db_session, receipt) is None


async def test_partial_refund_of_spent_funding_records_shortfall(empty_wallet, fake_paystack, deliver_webhooks):
    charge = get_charge(fake_paystack, await complete_funding(empty_wallet, fake_paystack, 600_000))
    await empty_wallet.poll_receipt(await empty_wallet.start_withdrawal(amountKobo=500_000))
    fake_paystack.add_refund(charge, 150_000)
    charge.status = "reversed"

    await deliver_webhooks()

    assert await empty_wallet.get_balances() == (0, 0)
    assert (await empty_wallet.request_withdrawal()).json()["code"] == "withdrawals_suspended"


async def test_chargeback_with_earlier_reference_format_counts_towards_total(
    db_session, empty_wallet, fake_paystack, charge, run_reconciliation
):
    refund = fake_paystack.add_refund(charge, 30_000)
    await apply_chargeback(
        db_session,
        user_id=empty_wallet.user.id,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=30_000,
        reference=f"{charge.reference}-refund-{refund.id}",
        description="Payment reversed",
    )
    await db_session.commit()

    await run_reconciliation()

    assert await empty_wallet.get_balances() == (70_000, 0)
