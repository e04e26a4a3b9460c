import pytest
from sqlalchemy import text

from ojaiki.ledger_audit.service import audit_ledger
from tests.factories.campaigns import cancel_campaign, create_submission

EARNER_ID = "(SELECT earner_id FROM submissions WHERE status = 'approved')"


@pytest.mark.parametrize(
    ("corruption", "expected_check_name"),
    [
        ("UPDATE ledger_transfers SET amount_kobo = 1 WHERE reference LIKE 'campaign-%'", "escrow_matches_slots"),
        ("UPDATE ledger_transfers SET campaign_id = NULL WHERE reference LIKE 'refund-%'", "escrow_matches_slots"),
        ("DELETE FROM campaigns", "escrow_matches_slots"),
        ("DELETE FROM ledger_transfers WHERE reference LIKE 'fee-refund-%'", "fee_matches_budget"),
        ("UPDATE campaigns SET held_count = 0", "counters_match_slots"),
        ("UPDATE slots SET status = 'released' WHERE status = 'approved'", "counters_match_slots"),
        ("UPDATE campaigns SET status = 'active'", "status_matches_counters"),
        ("UPDATE campaigns SET status = 'completed'", "status_matches_counters"),
        ("UPDATE submissions SET status = 'rejected' WHERE status = 'pending'", "slot_matches_submissions"),
        ("UPDATE submissions SET status = 'approved'", "approval_has_earning"),
        ("UPDATE submissions SET status = 'rejected'", "approval_has_earning"),
        ("UPDATE ledger_transfers SET amount_kobo = 1 WHERE reference LIKE 'earning-%'", "approval_has_earning"),
        (
            f"UPDATE ledger_transfers SET user_id = {EARNER_ID} WHERE reference LIKE 'refund-%'",
            "refunds_reach_advertiser",
        ),
    ],
)
async def test_audit_detects_corruption(db_session, campaign, corruption, expected_check_name):
    await create_submission(db_session, campaign, status="approved")
    await create_submission(db_session, campaign)
    await cancel_campaign(db_session, campaign)
    await db_session.execute(text("SET LOCAL session_replication_role = replica"))
    await db_session.execute(text(corruption))

    violations = await audit_ledger(db_session)
    await db_session.rollback()

    assert expected_check_name in {violation.check_name for violation in violations}
