from sqlalchemy import text

from ojaiki.ledger_audit.checks import Check

WALLET_MATCHES_LEDGER = """
    SELECT user_id, balance_kobo, ledger_balance_kobo, held_kobo, ledger_held_kobo
    FROM wallets FULL JOIN (
        SELECT user_id,
            sum(amount_kobo * ((destination_account = 'wallet')::int - (source_account = 'wallet')::int))
                AS ledger_balance_kobo,
            sum(amount_kobo * ((destination_account = 'held')::int - (source_account = 'held')::int))
                AS ledger_held_kobo
        FROM ledger_transfers GROUP BY user_id
    ) AS ledger USING (user_id)
    WHERE coalesce(balance_kobo, 0) <> coalesce(ledger_balance_kobo, 0)
        OR coalesce(held_kobo, 0) <> coalesce(ledger_held_kobo, 0)
"""

# A withdrawal leaves the balance when it is requested, and a failed one returns through its own reversal row.
WALLET_MATCHES_STATEMENT = """
    SELECT user_id, balance_kobo, statement_balance_kobo, held_kobo, statement_held_kobo
    FROM wallets FULL JOIN (
        SELECT user_id,
            sum(amount_kobo) FILTER (WHERE status = 'success' OR type = 'withdrawal') AS statement_balance_kobo,
            sum(-amount_kobo) FILTER (WHERE status = 'pending' AND type = 'withdrawal') AS statement_held_kobo
        FROM wallet_transactions GROUP BY user_id
    ) AS statement USING (user_id)
    WHERE coalesce(balance_kobo, 0) <> coalesce(statement_balance_kobo, 0)
        OR coalesce(held_kobo, 0) <> coalesce(statement_held_kobo, 0)
"""

TRANSACTION_MATCHES_TRANSFER = """
    SELECT reference, transaction.amount_kobo AS statement_amount_kobo, transfer.amount_kobo AS ledger_amount_kobo
    FROM (
        SELECT reference, user_id, amount_kobo FROM wallet_transactions WHERE status = 'success' OR type = 'withdrawal'
    ) AS transaction FULL JOIN (
        SELECT reference, user_id,
            CASE source_account WHEN 'wallet' THEN -amount_kobo ELSE amount_kobo END AS amount_kobo
        FROM ledger_transfers WHERE 'wallet' IN (source_account, destination_account)
    ) AS transfer USING (reference)
    WHERE (transaction.user_id, transaction.amount_kobo) IS DISTINCT FROM (transfer.user_id, transfer.amount_kobo)
"""

CHARGEBACK_HAS_ADJUSTMENT = """
    SELECT reference, chargeback.amount_kobo, shortfall_kobo, transfer.amount_kobo AS recovered_kobo
    FROM chargebacks AS chargeback LEFT JOIN ledger_transfers AS transfer USING (reference)
    WHERE chargeback.amount_kobo <> shortfall_kobo + coalesce(transfer.amount_kobo, 0)
"""

CLEARING_SUMS_TO_ZERO = """
    SELECT * FROM (
        SELECT sum(CASE source_account WHEN 'clearing' THEN -amount_kobo ELSE amount_kobo END) AS clearing_kobo
        FROM ledger_transfers WHERE 'clearing' IN (source_account, destination_account)
    ) AS ledger
    WHERE clearing_kobo <> 0
"""

WALLET_CHECKS = [
    Check("wallet_matches_ledger", text(WALLET_MATCHES_LEDGER)),
    Check("wallet_matches_statement", text(WALLET_MATCHES_STATEMENT)),
    Check("transaction_matches_transfer", text(TRANSACTION_MATCHES_TRANSFER)),
    Check("chargeback_has_adjustment", text(CHARGEBACK_HAS_ADJUSTMENT)),
    Check("clearing_sums_to_zero", text(CLEARING_SUMS_TO_ZERO)),
]
