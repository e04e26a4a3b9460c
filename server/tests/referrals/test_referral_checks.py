import pytest
from sqlalchemy import text

from ojaiki.ledger_audit.service import audit_ledger
from ojaiki.membership.tasks import void_google_play_refunds
from tests.factories.referrals import register_user

CORRUPTIONS = [
    ("UPDATE referrals SET state = 'bonus_paid', bonus_kobo = 50000 WHERE state = 'joined'", "referral_has_bonus"),
    ("UPDATE referrals SET state = 'joined' WHERE state = 'bonus_paid'", "referral_has_bonus"),
    ("UPDATE referrals SET bonus_kobo = 1 WHERE state = 'bonus_paid'", "referral_has_bonus"),
    ("UPDATE referrals SET state = 'bonus_reversed' WHERE state = 'bonus_paid'", "reversed_referral_has_chargeback"),
    ("UPDATE referrals SET state = 'bonus_paid' WHERE state = 'bonus_reversed'", "reversed_referral_has_chargeback"),
    ("UPDATE purchases SET kind = 'test'", "bonus_matches_purchase"),
    ("UPDATE purchases SET voided_at = now()", "bonus_matches_purchase"),
    ("DELETE FROM purchases", "bonus_matches_purchase"),
]


@pytest.mark.parametrize(("corruption", "expected_check_name"), CORRUPTIONS)
async def test_audit_detects_corruption(
    context, db_session, fake_google_play, purchase_membership, corruption, expected_check_name
):
    referrer = await register_user(db_session)
    paid_invitee, refunded_invitee, _ = [await register_user(db_session, referrer=referrer) for _ in range(3)]
    await purchase_membership(paid_invitee)
    fake_google_play.refund_purchase((await purchase_membership(refunded_invitee))["transactionId"])
    await void_google_play_refunds(context)
    assert await audit_ledger(db_session) == []

    await db_session.execute(text(corruption))

    assert expected_check_name in {violation.check_name for violation in await audit_ledger(db_session)}
