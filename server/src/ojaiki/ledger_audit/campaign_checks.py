from ojaiki.ledger_audit.checks import Check

CAMPAIGN_CHECKS: list[Check] = []
