"""Compares the database with what the clients were told."""

from collections import Counter

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fakes.paystack.state import PaystackState
from faults.journal import Journal, OperationKind
from faults.provider_checks import compare_amounts, fetch_amounts, get_paid_amounts
from ojaiki.reference_data.campaigns import FEE_PERCENT

RESOURCE_ID_STATEMENTS = {
    OperationKind.FUND: "SELECT id FROM wallet_transactions WHERE type = 'fund'",
    OperationKind.CREATE_CAMPAIGN: "SELECT id FROM campaigns",
    OperationKind.CANCEL_CAMPAIGN: "SELECT id FROM campaigns WHERE status = 'cancelled'",
    OperationKind.SUBMIT: "SELECT id FROM submissions",
    OperationKind.APPROVE: "SELECT id FROM submissions WHERE status = 'approved'",
    OperationKind.REJECT: "SELECT id FROM submissions WHERE status = 'rejected'",
    OperationKind.ACCEPT_REJECTION: (
        "SELECT submissions.id FROM submissions JOIN slots ON slots.id = slot_id WHERE slots.status = 'released'"
    ),
    OperationKind.WITHDRAW: "SELECT id FROM wallet_transactions WHERE type = 'withdrawal'",
}
# A funding whose checkout could not start stays on the statement as failed, and its request is answered with 503.
FAILED_FUNDINGS = "SELECT id FROM wallet_transactions WHERE type = 'fund' AND status = 'failed'"
BALANCES_LESS_SHORTFALLS = """
    SELECT user_id::text, balance_kobo - (
        SELECT coalesce(sum(shortfall_kobo), 0) FROM chargebacks WHERE chargebacks.user_id = wallets.user_id
    ) FROM wallets
"""


async def find_operation_violations(db_session: AsyncSession, journal: Journal) -> list[str]:
    """Require that the stored operations of each kind are exactly the acknowledged ones."""
    violations = []
    failed_funding_ids = set(await db_session.scalars(text(FAILED_FUNDINGS)))
    for kind, statement in RESOURCE_ID_STATEMENTS.items():
        acknowledged_ids, stored_ids = journal.acknowledged_ids[kind], set(await db_session.scalars(text(statement)))
        if not acknowledged_ids:
            violations.append(f"workload_is_mixed: no {kind} was acknowledged")
        violations += [f"operation_is_stored: {kind} id={lost_id}" for lost_id in acknowledged_ids - stored_ids]
        extra_ids = stored_ids - acknowledged_ids - failed_funding_ids
        violations += [f"operation_was_acknowledged: {kind} id={extra_id}" for extra_id in extra_ids]
    return violations


def compute_expected_balances(journal: Journal, state: PaystackState) -> dict[str, int]:
    """Derive each balance from the acknowledged operations and Paystack's record, without the ledger."""
    acknowledged_ids = journal.acknowledged_ids
    balances_kobo: Counter[str] = Counter()
    paid_references = get_paid_amounts(state.charges) | get_paid_amounts(state.transfers)
    for payment_id, payment in journal.payments.items():
        if f"fund-{payment_id.hex}" in paid_references:
            balances_kobo[str(payment.member.id)] += payment.amount_kobo
        if f"withdrawal-{payment_id.hex}" in paid_references:
            balances_kobo[str(payment.member.id)] -= payment.amount_kobo

    used_slot_counts = Counter(
        submission.campaign.id
        for submission in journal.submissions.values()
        if submission.id not in acknowledged_ids[OperationKind.ACCEPT_REJECTION]
    )
    for campaign in journal.campaigns.values():
        is_cancelled = campaign.id in acknowledged_ids[OperationKind.CANCEL_CAMPAIGN]
        slot_count = used_slot_counts[campaign.id] if is_cancelled else campaign.quantity
        balances_kobo[str(campaign.advertiser.id)] -= campaign.reward_kobo * slot_count * (100 + FEE_PERCENT) // 100
    for submission_id in acknowledged_ids[OperationKind.APPROVE]:
        submission = journal.submissions[submission_id]
        balances_kobo[str(submission.earner.id)] += submission.campaign.reward_kobo
    return balances_kobo


async def find_journal_violations(db_session: AsyncSession, journal: Journal, state: PaystackState) -> list[str]:
    actual_balances = await fetch_amounts(db_session, BALANCES_LESS_SHORTFALLS)
    return [
        *journal.violations,
        *await find_operation_violations(db_session, journal),
        *compare_amounts("balance_matches_journal", compute_expected_balances(journal, state), actual_balances),
    ]
