import pytest

from ojaiki.referrals.service import find_referrer
from ojaiki.users.models import UserStatus
from tests.factories.referrals import register_user
from tests.factories.users import create_user, sign_in


@pytest.mark.parametrize(
    "code_text",
    ["AB23CD", "ab23 cd", "ab23-cd", "\u202aAB23CD\u202c", "Join me: https://example.com/invite/ab23cd?x=1 today"],
)
async def test_code_is_found_as_typed_or_pasted(db_session, code_text):
    referrer = await create_user(db_session, referral_code="AB23CD")

    assert await find_referrer(db_session, code_text=code_text) == referrer


async def test_code_of_a_suspended_user_is_not_found(db_session):
    await create_user(db_session, referral_code="AB23CD", status=UserStatus.SUSPENDED)

    assert await find_referrer(db_session, code_text="AB23CD") is None


async def test_summary_has_the_link_and_totals(client, db_session, purchase_membership):
    referrer = await create_user(db_session, referral_code="AB23CD")
    await register_user(db_session, referrer=referrer)
    await purchase_membership(await register_user(db_session, referrer=referrer))

    response = await client.get("/referrals/summary", headers=await sign_in(db_session, referrer))

    assert response.json() == {
        "referralCode": "AB23CD",
        "inviteUrl": "http://testserver/invite/AB23CD",
        "bonusKobo": 50_000,
        "inviteeCount": 2,
        "earnedKobo": 50_000,
    }


async def test_list_shows_own_referrals_with_their_state(client, db_session, purchase_membership):
    referrer = await create_user(db_session)
    await purchase_membership(await register_user(db_session, referrer=referrer, name="Bola"))
    await register_user(db_session, referrer=referrer, name="Chidi")
    await register_user(db_session, referrer=await create_user(db_session))

    items = (await client.get("/referrals", headers=await sign_in(db_session, referrer))).json()["items"]

    assert [(item["inviteeName"], item["state"]) for item in items] == [("Chidi", "joined"), ("Bola", "bonus_paid")]


async def test_invite_page_shows_the_code_and_opens_the_app(client, db_session):
    await create_user(db_session, referral_code="AB23CD")

    response = await client.get("http://testserver/invite/ab23cd")

    assert ">AB23CD<" in response.text
    assert 'href="ojaiki://invite/AB23CD"' in response.text


async def test_invite_page_shows_only_the_escaped_first_name(client, db_session):
    await create_user(db_session, referral_code="AB23CD", name="<b>Ada Okafor")

    response = await client.get("http://testserver/invite/AB23CD")

    assert "&lt;b&gt;Ada invited you" in response.text
    assert "Okafor" not in response.text


@pytest.mark.parametrize("code", ["ZZZZZZ", "%00", "x" * 3000])
async def test_unknown_invite_is_not_found(client, code):
    response = await client.get(f"http://testserver/invite/{code}")

    assert (response.status_code, "Open Ojaiki" in response.text) == (404, True)
