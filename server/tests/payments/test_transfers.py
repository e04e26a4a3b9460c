import asyncio
from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from tests.factories.notifications import list_notifications
from tests.factories.payments import get_attention_reason, send_event, set_transfer_status

HELD_BALANCES = (500_000, 500_000)
PAID_BALANCES = (500_000, 0)
RESTORED_BALANCES = (1_000_000, 0)


async def start_pending_transfer(wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "slow")
    return await wallet.poll_receipt(await wallet.start_withdrawal())


@pytest.mark.parametrize(
    ("transfer_status", "expected_status", "expected_balances"),
    [
        ("pending", "pending", HELD_BALANCES),
        ("otp", "pending", HELD_BALANCES),
        ("received", "pending", HELD_BALANCES),
        ("undocumented", "pending", HELD_BALANCES),
        ("success", "success", PAID_BALANCES),
        ("failed", "failed", RESTORED_BALANCES),
        ("reversed", "failed", RESTORED_BALANCES),
        ("abandoned", "failed", RESTORED_BALANCES),
        ("blocked", "failed", RESTORED_BALANCES),
        ("rejected", "failed", RESTORED_BALANCES),
    ],
)
async def test_transfer_status_decides_withdrawal(
    funded_wallet, fake_paystack, transfer_status, expected_status, expected_balances
):
    receipt = await start_pending_transfer(funded_wallet, fake_paystack)
    set_transfer_status(fake_paystack, receipt, transfer_status)

    receipt = await funded_wallet.poll_receipt(receipt)

    assert (receipt["status"], await funded_wallet.get_balances()) == (expected_status, expected_balances)


async def test_failed_transfer_lists_a_reversal(funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "failure")

    await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())

    assert await funded_wallet.list_transaction_types() == ["withdrawal_reversal", "withdrawal", "fund"]


async def test_failed_transfer_notifies_the_user(db_session, funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "failure")

    await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())

    notifications = await list_notifications(db_session, funded_wallet.user)
    assert "withdrawal_failed" in [notification.kind for notification in notifications]


async def test_transfer_that_pays_then_times_out_is_not_reversed(funded_wallet, fake_paystack, paystack):
    receipt = await funded_wallet.start_withdrawal()
    fake_paystack.set_outcome("transfer", "timeout_after_paying")
    paystack.settings.timeout_seconds = 0.2
    await funded_wallet.poll_receipt(receipt)
    assert await funded_wallet.get_balances() == HELD_BALANCES

    paystack.settings.timeout_seconds = 5
    await funded_wallet.poll_receipt(receipt)

    assert (await funded_wallet.get_balances(), len(fake_paystack.state.transfers)) == (PAID_BALANCES, 1)


async def test_transfer_is_resent_with_same_reference_after_outage(funded_wallet, fake_paystack, run_due_checks):
    fake_paystack.set_outcome("transfer", "outage")
    receipt = await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())
    assert await funded_wallet.get_balances() == HELD_BALANCES

    fake_paystack.set_outcome("transfer", "success")
    await run_due_checks()

    assert list(fake_paystack.state.transfers) == [receipt["reference"]]


async def test_worker_sends_transfer_whose_task_was_lost(dispatcher, funded_wallet, run_due_checks):
    await funded_wallet.start_withdrawal()
    dispatcher.task_messages.clear()

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        await run_due_checks()

    assert await funded_wallet.get_balances() == PAID_BALANCES


async def test_rejection_of_only_attempt_releases_hold(funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "rejection")

    await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())

    assert await funded_wallet.get_balances() == RESTORED_BALANCES


async def test_concurrent_rejections_release_hold_once(funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "rejection")
    receipt = await funded_wallet.start_withdrawal()

    await asyncio.gather(*(funded_wallet.poll_receipt(receipt) for _ in range(8)))

    assert await funded_wallet.get_balances() == RESTORED_BALANCES


async def test_rejection_after_unresolved_attempt_keeps_hold(funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "outage")
    receipt = await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())

    fake_paystack.set_outcome("transfer", "rejection")
    await funded_wallet.poll_receipt(receipt)

    assert await funded_wallet.get_balances() == HELD_BALANCES


async def test_reversal_after_success_refunds_once(client, funded_wallet, fake_paystack):
    receipt = await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())
    set_transfer_status(fake_paystack, receipt, "reversed")

    await asyncio.gather(*(send_event(client, "transfer.reversed", reference=receipt["reference"]) for _ in range(6)))

    assert await funded_wallet.get_balances() == RESTORED_BALANCES


async def test_success_after_reversal_moves_nothing_and_goes_to_staff(client, db_session, funded_wallet, fake_paystack):
    fake_paystack.set_outcome("transfer", "failure")
    receipt = await funded_wallet.poll_receipt(await funded_wallet.start_withdrawal())
    set_transfer_status(fake_paystack, receipt, "success")

    await send_event(client, "transfer.success", reference=receipt["reference"])

    assert await funded_wallet.get_balances() == RESTORED_BALANCES
    assert await get_attention_reason(db_session, receipt) == "status_mismatch"


async def test_transfer_awaiting_otp_goes_to_staff(db_session, funded_wallet, fake_paystack):
    receipt = await start_pending_transfer(funded_wallet, fake_paystack)
    set_transfer_status(fake_paystack, receipt, "otp")

    await funded_wallet.poll_receipt(receipt)

    assert await get_attention_reason(db_session, receipt) == "otp_required"


async def test_transfer_of_other_amount_keeps_hold_and_goes_to_staff(db_session, funded_wallet, fake_paystack):
    receipt = await start_pending_transfer(funded_wallet, fake_paystack)
    fake_paystack.state.transfers[receipt["reference"]].amount = 1
    set_transfer_status(fake_paystack, receipt, "success")

    await funded_wallet.poll_receipt(receipt)

    assert await funded_wallet.get_balances() == HELD_BALANCES
    assert await get_attention_reason(db_session, receipt) == "amount_mismatch"


@pytest.mark.parametrize("verify_outcome", ["success", "outage"])
async def test_withdrawal_pending_for_24_hours_goes_to_staff(
    db_session, funded_wallet, fake_paystack, run_due_checks, verify_outcome
):
    receipt = await start_pending_transfer(funded_wallet, fake_paystack)
    set_transfer_status(fake_paystack, receipt, "pending")
    fake_paystack.set_outcome("verify", verify_outcome)

    with time_machine.travel(get_current_time() + timedelta(hours=24)):
        await run_due_checks()

    assert await funded_wallet.get_balances() == HELD_BALANCES
    assert await get_attention_reason(db_session, receipt) == "pending_too_long"
