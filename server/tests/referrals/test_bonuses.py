import asyncio

import pytest
from sqlalchemy import func, select

from ojaiki.membership.tasks import void_google_play_refunds
from ojaiki.referrals.fingerprints import record_device
from ojaiki.referrals.user_data import delete_user_data
from ojaiki.users.models import UserStatus
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.models import Chargeback, LedgerAccount
from tests.factories.notifications import list_notifications
from tests.factories.referrals import get_referral_state, register_user
from tests.factories.users import sign_in
from tests.factories.wallet import get_balance_kobo

pytestmark = pytest.mark.usefixtures("audited_ledger")


@pytest.fixture
async def referrer(db_session):
    return await register_user(db_session, email="ada.obi@gmail.com", device_id="referrer-device")


@pytest.fixture
async def invitee(db_session, referrer):
    return await register_user(db_session, referrer=referrer, email="bola@example.com", device_id="invitee-device")


async def delete_account(context, db_session, user):
    await delete_user_data(db_session, context, user_id=user.id)
    user.status, user.email = UserStatus.DELETED, None
    await db_session.commit()


async def test_sign_up_alone_pays_nothing(db_session, referrer, invitee):
    assert (await get_referral_state(db_session, invitee), await get_balance_kobo(db_session, referrer)) == (
        "joined",
        0,
    )


async def test_membership_of_invitee_pays_and_notifies_referrer(db_session, referrer, invitee, purchase_membership):
    await purchase_membership(invitee)

    assert await get_balance_kobo(db_session, referrer) == 50_000
    assert [item.title for item in await list_notifications(db_session, referrer)] == ["You earned a ₦500 bonus"]


async def test_concurrent_receipts_of_one_invitee_pay_once(client, db_session, fake_google_play, referrer, invitee):
    headers = await sign_in(db_session, invitee)
    receipts = [fake_google_play.create_purchase({}) for _ in range(3)] * 4

    responses = await asyncio.gather(
        *(client.post("/membership/purchases", json=receipt, headers=headers) for receipt in receipts)
    )

    assert {response.status_code for response in responses} == {200}
    assert await get_balance_kobo(db_session, referrer) == 50_000


async def test_same_device_pays_no_bonus(db_session, referrer, purchase_membership):
    await purchase_membership(await register_user(db_session, referrer=referrer, device_id="referrer-device"))

    assert await get_balance_kobo(db_session, referrer) == 0


async def test_device_used_for_a_sign_in_pays_no_bonus(db_session, settings, referrer, purchase_membership):
    await record_device(db_session, settings, device_id="second-device")

    await purchase_membership(await register_user(db_session, referrer=referrer, device_id="second-device"))

    assert await get_balance_kobo(db_session, referrer) == 0


@pytest.mark.parametrize("email", ["Ada.Obi@Gmail.com", "ada.obi+2@gmail.com", "a.d.aobi@googlemail.com"])
async def test_same_normalised_email_pays_no_bonus(db_session, referrer, purchase_membership, email):
    await purchase_membership(await register_user(db_session, referrer=referrer, email=email))

    assert await get_balance_kobo(db_session, referrer) == 0


async def test_dots_are_significant_outside_gmail(db_session, referrer, invitee):
    other_invitee = await register_user(db_session, referrer=referrer, email="bo.la@example.com")

    assert await get_referral_state(db_session, other_invitee) == "joined"


@pytest.mark.parametrize("purchase_type", [0, 1], ids=["test", "promotional"])
async def test_unpaid_purchase_pays_no_bonus(db_session, referrer, invitee, purchase_membership, purchase_type):
    await purchase_membership(invitee, purchaseType=purchase_type)

    assert await get_referral_state(db_session, invitee) == "member_paid"
    assert await get_balance_kobo(db_session, referrer) == 0


async def test_restore_pays_no_bonus(context, db_session, referrer, invitee, purchase_membership, send_receipt):
    buyer = await register_user(db_session)
    receipt = await purchase_membership(buyer)
    await delete_account(context, db_session, buyer)

    response = await send_receipt(invitee, receipt)

    assert (response.json()["isMember"], await get_balance_kobo(db_session, referrer)) == (True, 0)


@pytest.mark.parametrize("reused_identity", [{"email": "bola@example.com"}, {"device_id": "invitee-device"}])
async def test_re_registration_pays_no_second_bonus(
    context, db_session, referrer, invitee, purchase_membership, reused_identity
):
    await purchase_membership(invitee)
    await delete_account(context, db_session, invitee)

    await purchase_membership(await register_user(db_session, referrer=referrer, **reused_identity))

    assert await get_balance_kobo(db_session, referrer) == 50_000


async def test_refund_reverses_the_bonus(context, db_session, fake_google_play, referrer, invitee, purchase_membership):
    fake_google_play.refund_purchase((await purchase_membership(invitee))["transactionId"])

    await void_google_play_refunds(context)

    assert await get_referral_state(db_session, invitee) == "bonus_reversed"
    assert await get_balance_kobo(db_session, referrer) == 0


async def test_refund_of_a_spent_bonus_records_the_shortfall(
    context, db_session, fake_google_play, referrer, invitee, purchase_membership
):
    fake_google_play.refund_purchase((await purchase_membership(invitee))["transactionId"])
    await apply_chargeback(
        db_session,
        user_id=referrer.id,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=20_000,
        reference="debit",
        description="",
    )
    await db_session.commit()

    await void_google_play_refunds(context)

    assert await db_session.scalar(select(func.sum(Chargeback.shortfall_kobo))) == 20_000


async def test_purchase_after_a_refund_pays_no_second_bonus(
    context, db_session, fake_google_play, referrer, invitee, purchase_membership
):
    fake_google_play.refund_purchase((await purchase_membership(invitee))["transactionId"])
    await void_google_play_refunds(context)

    await purchase_membership(invitee)

    assert await get_balance_kobo(db_session, referrer) == 0
