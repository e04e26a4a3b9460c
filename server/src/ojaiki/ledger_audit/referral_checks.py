from ojaiki.ledger_audit.checks import Check

REFERRAL_CHECKS: list[Check] = []
