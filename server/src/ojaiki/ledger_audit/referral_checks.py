from sqlalchemy import text

from ojaiki.ledger_audit.checks import Check

REFERRAL_HAS_BONUS = """
    SELECT reference, bonus_kobo, transfer.amount_kobo AS ledger_amount_kobo
    FROM (
        SELECT 'referral-' || id AS reference, referrer_id, bonus_kobo
        FROM referrals WHERE state IN ('bonus_paid', 'bonus_reversed')
    ) AS referral FULL JOIN (
        SELECT reference, user_id, amount_kobo FROM ledger_transfers WHERE source_account = 'referral_expense'
    ) AS transfer USING (reference)
    WHERE (referrer_id, bonus_kobo) IS DISTINCT FROM (user_id, amount_kobo)
"""

REVERSED_REFERRAL_HAS_CHARGEBACK = """
    SELECT reference, bonus_kobo, chargeback.amount_kobo AS chargeback_amount_kobo
    FROM (
        SELECT 'referral-reversal-' || id AS reference, referrer_id, bonus_kobo
        FROM referrals WHERE state = 'bonus_reversed'
    ) AS referral FULL JOIN (
        SELECT reference, user_id, amount_kobo FROM chargebacks WHERE reference LIKE 'referral-reversal-%'
    ) AS chargeback USING (reference)
    WHERE (referrer_id, bonus_kobo) IS DISTINCT FROM (user_id, amount_kobo)
"""

BONUS_MATCHES_PURCHASE = """
    SELECT referral.id AS referral_id, referral.state, purchase.id AS purchase_id, purchase.kind
    FROM referrals AS referral LEFT JOIN purchases AS purchase ON purchase.referral_id = referral.id
    WHERE referral.state IN ('bonus_paid', 'bonus_reversed') AND (
        purchase.kind IS DISTINCT FROM 'ordinary'
        OR (purchase.voided_at IS NOT NULL) <> (referral.state = 'bonus_reversed')
    )
"""

REFERRAL_CHECKS = [
    Check("referral_has_bonus", text(REFERRAL_HAS_BONUS)),
    Check("reversed_referral_has_chargeback", text(REVERSED_REFERRAL_HAS_CHARGEBACK)),
    Check("bonus_matches_purchase", text(BONUS_MATCHES_PURCHASE)),
]
