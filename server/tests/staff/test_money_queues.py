import pytest

from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.payments import create_wallet_client, update_charge
from tests.factories.staff import create_dispute, create_mismatched_funding, create_shortfall
from tests.factories.users import create_member, create_user
from tests.factories.wallet import get_balance_kobo

pytestmark = pytest.mark.usefixtures("audited_ledger")


async def test_dispute_case_has_both_attempts_and_the_instructions(staff, db_session):
    campaign = await create_campaign(db_session, instructions="Stay following")
    earner = await create_member(db_session)
    await create_submission(db_session, campaign, earner, status="rejected")
    await create_submission(db_session, campaign, earner, status="disputed")
    [dispute_id] = await staff.list_values("/disputes", "id")

    case = await staff.get_json(f"/disputes/{dispute_id}")

    assert [attempt["attempt"] for attempt in case["attempts"]] == [1, 2]
    assert case["campaign"]["instructions"] == "Stay following"


@pytest.mark.parametrize(("is_upheld", "expected_balance_kobo"), [(True, 5_000), (False, 0)])
async def test_dispute_decision_pays_only_when_upheld(staff, db_session, is_upheld, expected_balance_kobo):
    earner = await create_member(db_session)
    dispute = await create_dispute(db_session, earner=earner)

    await staff.send_action(f"/disputes/{dispute.id}/decision", isUpheld=is_upheld)

    assert await get_balance_kobo(db_session, earner) == expected_balance_kobo
    assert await staff.list_values("/disputes", "id") == []


async def test_staff_cannot_decide_a_dispute_on_their_campaign(staff, db_session):
    dispute = await create_dispute(db_session, advertiser=staff.user)

    response = await staff.send_action(f"/disputes/{dispute.id}/decision", isUpheld=False)

    assert response.json()["code"] == "own_case"


async def test_verify_again_reports_a_remaining_mismatch(staff, client, db_session, fake_paystack):
    receipt = await create_mismatched_funding(await create_wallet_client(client, db_session), fake_paystack)

    response = await staff.send_action(f"/payments/{receipt['id']}/verify")

    assert response.json() == {"status": "pending", "attentionReason": "amount_mismatch"}


async def test_verify_again_credits_a_payment_that_now_matches(staff, client, db_session, fake_paystack):
    wallet = await create_wallet_client(client, db_session)
    receipt = await create_mismatched_funding(wallet, fake_paystack)
    update_charge(fake_paystack, receipt, amount=receipt["amountKobo"])

    response = await staff.send_action(f"/payments/{receipt['id']}/verify")

    assert response.json() == {"status": "success", "attentionReason": None}
    assert await wallet.get_balances() == (receipt["amountKobo"], 0)


async def test_dismissed_payment_leaves_the_queue_uncredited(staff, client, db_session, fake_paystack):
    wallet = await create_wallet_client(client, db_session)
    await create_mismatched_funding(wallet, fake_paystack)
    [payment_id] = await staff.list_values("/payments", "id")

    await staff.send_action(f"/payments/{payment_id}/dismiss")

    assert await staff.list_values("/payments", "id") == []
    assert await wallet.get_balances() == (0, 0)


async def test_cleared_withdrawal_suspension_leaves_the_queue(staff, db_session):
    await create_shortfall(db_session, await create_user(db_session))
    [member_id] = await staff.list_values("/withdrawal-suspensions", "userId")

    await staff.send_action(f"/members/{member_id}/clear-withdrawal-suspension")

    assert await staff.list_values("/withdrawal-suspensions", "userId") == []
