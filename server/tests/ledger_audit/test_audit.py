import asyncio

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from ojaiki.cli import cli
from ojaiki.ledger_audit.service import audit_ledger, get_latest_audit_run
from ojaiki.ledger_audit.tasks import run_nightly_audit
from ojaiki.wallet.adjustments import move_remaining_balance
from tests.factories.payments import complete_funding, create_wallet_client, send_event, set_transfer_status
from tests.factories.users import create_user
from tests.factories.wallet import fund_wallet

CORRUPTIONS = [
    ("wallet_matches_ledger", "UPDATE wallets SET balance_kobo = balance_kobo + 1"),
    ("wallet_matches_ledger", "UPDATE wallets SET held_kobo = 0"),
    ("wallet_matches_ledger", "DELETE FROM wallets"),
    ("wallet_matches_statement", "UPDATE wallet_transactions SET amount_kobo = 1 WHERE type = 'fund'"),
    ("wallet_matches_statement", "UPDATE wallet_transactions SET status = 'success' WHERE status = 'pending'"),
    ("transaction_matches_transfer", "DELETE FROM wallet_transactions WHERE type = 'withdrawal_reversal'"),
    ("transaction_matches_transfer", "DELETE FROM ledger_transfers WHERE reference LIKE 'withdrawal-%'"),
    ("chargeback_has_adjustment", "UPDATE chargebacks SET shortfall_kobo = 1"),
    ("clearing_sums_to_zero", "DELETE FROM ledger_transfers WHERE reference LIKE 'remainder-in-%'"),
    ("payment_has_implied_transfers", "DELETE FROM ledger_transfers WHERE reference LIKE 'payout-%'"),
    ("payment_has_implied_transfers", "DELETE FROM ledger_transfers WHERE reference LIKE 'reversal-%'"),
    ("payment_has_implied_transfers", "UPDATE ledger_transfers SET amount_kobo = 1 WHERE reference LIKE 'payout-%'"),
    ("payment_has_implied_transfers", "DELETE FROM payments"),
    (
        "payment_has_implied_transfers",
        "INSERT INTO ledger_transfers (id, created_at, reference, source_account, destination_account, amount_kobo,"
        " user_id) SELECT gen_random_uuid(), created_at, reference || '-again', source_account, destination_account,"
        " amount_kobo, user_id FROM ledger_transfers WHERE source_account = 'provider'",
    ),
    ("funding_is_recovered_once", "UPDATE payments SET is_reversed = true"),
    ("funding_is_recovered_once", "UPDATE chargebacks SET amount_kobo = 10000000"),
]


@pytest.fixture
async def payment_history(client, db_session, fake_paystack):
    """A partly refunded funding, a paid, a reversed and a pending withdrawal, and a moved balance."""
    wallet = await create_wallet_client(client, db_session)
    funding = await complete_funding(wallet, fake_paystack, 1_000_000)
    await send_event(client, "refund.processed", transaction_reference=funding["reference"], amount=100_000)
    await wallet.poll_receipt(await wallet.start_withdrawal(amountKobo=100_000))
    reversed_withdrawal = await wallet.poll_receipt(await wallet.start_withdrawal(amountKobo=100_000))
    set_transfer_status(fake_paystack, reversed_withdrawal, "reversed")
    await send_event(client, "transfer.reversed", reference=reversed_withdrawal["reference"])
    await wallet.start_withdrawal(amountKobo=100_000)
    deleted_user = await create_user(db_session)
    await fund_wallet(db_session, deleted_user, 30_000)
    await move_remaining_balance(db_session, source_user_id=deleted_user.id, destination_user_id=wallet.user.id)
    await db_session.commit()


async def execute_without_triggers(db_session, statement):
    await db_session.execute(text("SET LOCAL session_replication_role = replica"))
    await db_session.execute(text(statement))


async def create_corrupt_wallet(db_session):
    await fund_wallet(db_session, await create_user(db_session), 100_000)
    await db_session.execute(text("UPDATE wallets SET balance_kobo = 100001"))
    await db_session.commit()


async def run_audit_command(settings):
    return await asyncio.to_thread(CliRunner().invoke, cli, ["audit-ledger", "--database-url", settings.database_url])


@pytest.mark.usefixtures("payment_history")
async def test_consistent_history_has_no_violation(db_session):
    assert await audit_ledger(db_session) == []


@pytest.mark.usefixtures("payment_history")
@pytest.mark.parametrize(("expected_check_name", "statement"), CORRUPTIONS)
async def test_audit_detects_corruption(db_session, expected_check_name, statement):
    await execute_without_triggers(db_session, statement)

    assert expected_check_name in {violation.check_name for violation in await audit_ledger(db_session)}


async def test_nightly_audit_stores_latest_result(context, db_session):
    await run_nightly_audit(context)
    await create_corrupt_wallet(db_session)

    await run_nightly_audit(context)

    audit_run = await get_latest_audit_run(db_session)
    assert audit_run.violation_count == 2
    assert "balance_kobo=100001 ledger_balance_kobo=100000" in audit_run.violations[0]


async def test_command_succeeds_for_consistent_ledger(context):
    result = await run_audit_command(context.settings)

    assert (result.exit_code, result.output) == (0, "violation_count=0\n")


async def test_command_prints_violations_and_fails(context, db_session):
    await create_corrupt_wallet(db_session)

    result = await run_audit_command(context.settings)

    assert (result.exit_code, result.output.split(":")[0]) == (1, "wallet_matches_ledger")
