from sqlalchemy import text

from ojaiki.ledger_audit.checks import Check
from ojaiki.reference_data.campaigns import FEE_PERCENT

CAMPAIGN_MATCHES_LEDGER = """
    SELECT * FROM (
        SELECT coalesce(id, campaign_id) AS campaign_id, ledger_kobo, {expected_kobo} AS expected_kobo
        FROM campaigns FULL JOIN (
            SELECT campaign_id,
                sum(CASE destination_account WHEN '{account}' THEN amount_kobo ELSE -amount_kobo END) AS ledger_kobo
            FROM ledger_transfers WHERE '{account}' IN (source_account, destination_account) GROUP BY campaign_id
        ) AS ledger ON campaign_id = id
    ) AS amounts
    WHERE ledger_kobo IS DISTINCT FROM expected_kobo
"""
ESCROW_MATCHES_SLOTS = CAMPAIGN_MATCHES_LEDGER.format(
    account="escrow", expected_kobo="reward_kobo * (quantity - approved_count - refunded_count)"
)
FEE_MATCHES_BUDGET = CAMPAIGN_MATCHES_LEDGER.format(
    account="fee_revenue", expected_kobo=f"reward_kobo * (quantity - refunded_count) * {FEE_PERCENT} / 100"
)

COUNTERS_MATCH_SLOTS = """
    SELECT id AS campaign_id, quantity, approved_count, approved_slot_count, held_count, held_slot_count, refunded_count
    FROM campaigns LEFT JOIN (
        SELECT campaign_id,
            count(*) FILTER (WHERE status = 'approved') AS approved_slot_count,
            count(*) FILTER (WHERE status NOT IN ('approved', 'released')) AS held_slot_count
        FROM slots GROUP BY campaign_id
    ) AS slot_counts ON campaign_id = id
    WHERE approved_count <> coalesce(approved_slot_count, 0)
        OR held_count <> coalesce(held_slot_count, 0)
        OR approved_count + held_count + refunded_count > quantity
"""

# Only a cancelled campaign has refunds, and it keeps no free slot.
STATUS_MATCHES_COUNTERS = """
    SELECT id AS campaign_id, status, quantity, approved_count, held_count, refunded_count
    FROM campaigns
    WHERE CASE status
        WHEN 'cancelled' THEN approved_count + held_count + refunded_count <> quantity
        WHEN 'completed' THEN approved_count <> quantity
        ELSE approved_count = quantity OR refunded_count > 0
    END
"""

SLOT_MATCHES_SUBMISSIONS = """
    SELECT id AS slot_id, status, attempt_count, submission_count, pending_count, approved_count
    FROM slots LEFT JOIN (
        SELECT slot_id,
            count(*) AS submission_count,
            count(*) FILTER (WHERE status = 'pending') AS pending_count,
            count(*) FILTER (WHERE status = 'approved') AS approved_count
        FROM submissions GROUP BY slot_id
    ) AS submission_counts ON slot_id = id
    WHERE attempt_count <> coalesce(submission_count, 0)
        OR (status = 'pending')::int <> coalesce(pending_count, 0)
        OR (status = 'approved')::int <> coalesce(approved_count, 0)
"""

APPROVAL_HAS_EARNING = """
    SELECT reference, reward_kobo, amount_kobo, earner_id, user_id
    FROM (
        SELECT 'earning-' || submissions.id AS reference, campaign_id, earner_id, reward_kobo
        FROM submissions JOIN campaigns ON campaigns.id = campaign_id WHERE submissions.status = 'approved'
    ) AS approval FULL JOIN (
        SELECT reference, campaign_id, user_id, amount_kobo FROM ledger_transfers WHERE reference LIKE 'earning-%'
    ) AS earning USING (reference)
    WHERE (approval.campaign_id, earner_id, reward_kobo) IS DISTINCT FROM (earning.campaign_id, user_id, amount_kobo)
"""

# Apart from earnings, a campaign's money moves only from and to its advertiser.
REFUNDS_REACH_ADVERTISER = """
    SELECT reference, user_id, advertiser_id
    FROM ledger_transfers JOIN campaigns ON campaigns.id = campaign_id
    WHERE reference NOT LIKE 'earning-%' AND user_id <> advertiser_id
"""

CAMPAIGN_CHECKS = [
    Check("escrow_matches_slots", text(ESCROW_MATCHES_SLOTS)),
    Check("fee_matches_budget", text(FEE_MATCHES_BUDGET)),
    Check("counters_match_slots", text(COUNTERS_MATCH_SLOTS)),
    Check("status_matches_counters", text(STATUS_MATCHES_COUNTERS)),
    Check("slot_matches_submissions", text(SLOT_MATCHES_SUBMISSIONS)),
    Check("approval_has_earning", text(APPROVAL_HAS_EARNING)),
    Check("refunds_reach_advertiser", text(REFUNDS_REACH_ADVERTISER)),
]
