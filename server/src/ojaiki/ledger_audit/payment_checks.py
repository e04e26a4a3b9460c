from sqlalchemy import text

from ojaiki.ledger_audit.checks import Check

# Builds the transfers that each payment's state implies, and compares them with the ledger in both directions.
PAYMENT_HAS_IMPLIED_TRANSFERS = """
    WITH payment AS (
        SELECT reference, user_id, type, status, abs(amount_kobo) AS amount_kobo, replace(id::text, '-', '') AS hex_id,
            succeeded_at IS NOT NULL AS has_succeeded
        FROM wallet_transactions JOIN payments USING (id)
    ), expected (reference, source_account, destination_account, user_id, amount_kobo) AS (
        SELECT reference, 'provider', 'wallet', user_id, amount_kobo
        FROM payment WHERE type = 'fund' AND (status = 'success' OR has_succeeded)
        UNION ALL
        SELECT reference, 'wallet', 'held', user_id, amount_kobo
        FROM payment WHERE type = 'withdrawal'
        UNION ALL
        SELECT 'payout-' || hex_id, 'held', 'provider', user_id, amount_kobo
        FROM payment WHERE type = 'withdrawal' AND (status = 'success' OR has_succeeded)
        UNION ALL
        SELECT 'reversal-' || hex_id, CASE WHEN has_succeeded THEN 'provider' ELSE 'held' END, 'wallet', user_id,
            amount_kobo
        FROM payment WHERE type = 'withdrawal' AND status = 'failed'
    ), actual AS (
        SELECT * FROM ledger_transfers
        WHERE source_account IN ('provider', 'held') OR destination_account = 'held'
    )
    SELECT reference, expected.amount_kobo AS expected_amount_kobo, actual.amount_kobo AS ledger_amount_kobo
    FROM expected FULL JOIN actual USING (reference)
    WHERE (expected.source_account, expected.destination_account, expected.user_id, expected.amount_kobo)
        IS DISTINCT FROM (actual.source_account, actual.destination_account, actual.user_id, actual.amount_kobo)
"""

# A chargeback's reference is that of its funding, then a hyphen and the cause.
FUNDING_IS_RECOVERED_ONCE = """
    SELECT reference, amount_kobo, is_reversed, recovered_kobo
    FROM wallet_transactions JOIN payments USING (id) LEFT JOIN (
        SELECT substring(reference FROM '^fund-[0-9a-f]+') AS reference, sum(amount_kobo) AS recovered_kobo
        FROM chargebacks GROUP BY 1
    ) AS recovery USING (reference)
    WHERE type = 'fund' AND CASE
        WHEN status <> 'success' THEN recovered_kobo IS NOT NULL
        WHEN is_reversed THEN recovered_kobo IS DISTINCT FROM amount_kobo
        ELSE recovered_kobo > amount_kobo
    END
"""

PAYMENT_CHECKS = [
    Check("payment_has_implied_transfers", text(PAYMENT_HAS_IMPLIED_TRANSFERS)),
    Check("funding_is_recovered_once", text(FUNDING_IS_RECOVERED_ONCE)),
]
