from uuid import UUID

from ojaiki.core.pagination import PageRequest
from ojaiki.payments import attention
from ojaiki.payments.settlement import verify_payment
from ojaiki.payments.tasks import reconcile_recent_payments
from ojaiki.wallet.adjustments import clear_withdrawal_suspension
from tests.factories.payments import (
    complete_funding,
    get_attention_reason,
    get_charge,
    send_event,
    set_transfer_status,
    update_charge,
)


async def create_underpaid_funding(wallet, fake_paystack):
    receipt = await wallet.start_funding(100_000)
    update_charge(fake_paystack, receipt, status="success", amount=50_000)
    return await wallet.poll_receipt(receipt)


async def test_queue_lists_only_flagged_payments(db_session, funded_wallet, fake_paystack):
    receipt = await create_underpaid_funding(funded_wallet, fake_paystack)

    page = await attention.list_payments_needing_attention(db_session, page=PageRequest())

    assert [item.reference for item in page.items] == [receipt["reference"]]


async def test_verifying_again_credits_corrected_payment(context, db_session, empty_wallet, fake_paystack):
    receipt = await create_underpaid_funding(empty_wallet, fake_paystack)
    update_charge(fake_paystack, receipt, amount=100_000)

    await verify_payment(db_session, context, payment_id=UUID(receipt["id"]))

    assert await empty_wallet.get_balances() == (100_000, 0)
    assert await get_attention_reason(db_session, receipt) is None


async def test_dismissed_mismatch_is_shown_as_failed(db_session, empty_wallet, fake_paystack):
    receipt = await create_underpaid_funding(empty_wallet, fake_paystack)

    await attention.dismiss_attention(db_session, payment_id=UUID(receipt["id"]))
    await db_session.commit()

    receipt = await empty_wallet.get_receipt(receipt)
    assert (receipt["status"], receipt["isUnderReview"]) == ("failed", False)


async def test_clearing_suspension_allows_withdrawal(client, db_session, empty_wallet, fake_paystack):
    receipt = await complete_funding(empty_wallet, fake_paystack, 500_000)
    await empty_wallet.start_withdrawal(amountKobo=400_000)
    await send_event(client, "refund.processed", transaction_reference=receipt["reference"], amount=500_000)
    await complete_funding(empty_wallet, fake_paystack, 500_000)
    [suspension] = (await attention.list_withdrawal_suspensions(db_session, page=PageRequest())).items

    await clear_withdrawal_suspension(db_session, user_id=suspension.user_id)
    await db_session.commit()

    assert suspension.shortfall_kobo == 400_000
    assert (await empty_wallet.request_withdrawal()).status_code == 201


async def test_reconciliation_applies_reversals_with_no_webhook(context, empty_wallet, fake_paystack, run_due_checks):
    await complete_funding(empty_wallet, fake_paystack, 500_000)
    refunded_funding = await complete_funding(empty_wallet, fake_paystack, 200_000)
    withdrawal = await empty_wallet.poll_receipt(await empty_wallet.start_withdrawal(amountKobo=100_000))
    await run_due_checks()
    fake_paystack.set_status(get_charge(fake_paystack, refunded_funding), "reversed")
    set_transfer_status(fake_paystack, withdrawal, "reversed")

    await reconcile_recent_payments(context)
    await run_due_checks()

    assert await empty_wallet.get_balances() == (500_000, 0)


async def test_reconciliation_flags_credit_unknown_to_paystack(
    context, db_session, empty_wallet, fake_paystack, run_due_checks
):
    receipt = await complete_funding(empty_wallet, fake_paystack)
    fake_paystack.state.charges.clear()

    await reconcile_recent_payments(context)
    await run_due_checks()

    assert await get_attention_reason(db_session, receipt) == "status_mismatch"
