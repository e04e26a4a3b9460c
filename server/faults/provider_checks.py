"""Compares our payments with the fake Paystack's record. These checks pass only once settlement has caught up."""

from collections.abc import Iterator

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fakes.paystack.state import FakeCharge, FakeTransfer, PaystackState

# The part of a chargeback that the balance did not cover counts as recovered.
NET_FUNDINGS = """
    SELECT ledger_transfers.reference, ledger_transfers.amount_kobo - coalesce(recovered_kobo, 0)
    FROM ledger_transfers LEFT JOIN (
        SELECT substring(reference FROM '^fund-[0-9a-f]+') AS reference, sum(amount_kobo) AS recovered_kobo
        FROM chargebacks GROUP BY 1
    ) AS recovery USING (reference)
    WHERE source_account = 'provider' AND reference LIKE 'fund-%'
"""
PAYOUTS = "SELECT reference, -amount_kobo FROM wallet_transactions WHERE type = 'withdrawal' AND status = 'success'"
PENDING_WITHDRAWALS = "SELECT reference FROM wallet_transactions WHERE type = 'withdrawal' AND status = 'pending'"


def get_paid_amounts(payments: dict[str, FakeCharge] | dict[str, FakeTransfer]) -> dict[str, int]:
    return {reference: payment.amount for reference, payment in payments.items() if payment.status == "success"}


async def fetch_amounts(db_session: AsyncSession, statement: str) -> dict[str, int]:
    return {key: int(amount_kobo) for key, amount_kobo in await db_session.execute(text(statement))}


def compare_amounts(check_name: str, expected: dict[str, int], actual: dict[str, int]) -> Iterator[str]:
    for key in sorted(expected.keys() | actual.keys()):
        expected_kobo, actual_kobo = expected.get(key, 0), actual.get(key, 0)
        if expected_kobo != actual_kobo:
            yield f"{check_name}: {key} has {expected_kobo=} {actual_kobo=}"


async def find_provider_violations(db_session: AsyncSession, state: PaystackState) -> list[str]:
    net_fundings, payouts = await fetch_amounts(db_session, NET_FUNDINGS), await fetch_amounts(db_session, PAYOUTS)
    pending_references = await db_session.scalars(text(PENDING_WITHDRAWALS))
    return [
        *(f"withdrawal_is_settled: {reference} is pending" for reference in pending_references),
        *compare_amounts("fundings_match_paystack", get_paid_amounts(state.charges), net_fundings),
        *compare_amounts("payouts_match_paystack", get_paid_amounts(state.transfers), payouts),
    ]
