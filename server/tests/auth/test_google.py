import pytest
from sqlalchemy import select

from ojaiki.core.clock import get_current_time, get_lagos_date
from ojaiki.users.models import User
from tests.factories.auth import (
    PASSWORD,
    build_registration,
    count_withdrawal_credentials,
    create_password_user,
    create_withdrawal_credentials,
)
from tests.factories.users import create_user, sign_in

EMAIL = "ada@example.com"


@pytest.fixture
def post_google(client, google_issuer):
    """An async function that posts to a Google route with an ID token for `EMAIL` and subject 1001."""

    async def post_google(path, fields=None, **claims):
        id_token = google_issuer.issue_id_token(**{"email": EMAIL, "sub": "1001", **claims})
        return await client.post(f"/auth/google/{path}", json={"idToken": id_token, **(fields or {})})

    return post_google


@pytest.fixture
def link_by_code(post_google, receive_code):
    async def link_by_code():
        await post_google("link/code")
        return await post_google("link", {"code": await receive_code(EMAIL)})

    return link_by_code


async def test_first_sign_in_asks_for_a_sign_up_and_stores_nothing(post_google, db_session):
    response = await post_google("sign-in")

    assert response.json() == {"outcome": "sign_up_required", "name": "Ada Example", "email": EMAIL, "session": None}
    assert await db_session.scalar(select(User)) is None


async def test_sign_up_creates_a_google_account(post_google):
    account = (await post_google("sign-up", build_registration())).json()["account"]

    assert (account["email"], account["authProvider"]) == (EMAIL, "google")


async def test_under_age_sign_up_stores_nothing(post_google, db_session):
    response = await post_google("sign-up", build_registration(dateOfBirth=f"{get_lagos_date().year - 17}-01-01"))

    assert response.json()["fieldErrors"] == {"dateOfBirth": "under_age"}
    assert await db_session.scalar(select(User)) is None


async def test_repeated_sign_up_returns_the_same_account(post_google):
    responses = [await post_google("sign-up", build_registration()) for _ in range(2)]

    assert responses[0].json()["account"]["id"] == responses[1].json()["account"]["id"]


@pytest.mark.parametrize(
    ("claims", "is_confirmed"), [({"email": "Ada.Example@Gmail.com"}, True), ({"hd": "example.com"}, True), ({}, False)]
)
async def test_sign_up_confirms_only_an_email_that_google_hosts(post_google, claims, is_confirmed):
    account = (await post_google("sign-up", build_registration(), **claims)).json()["account"]

    assert (account["emailConfirmedAt"] is not None) == is_confirmed


async def test_sign_in_identifies_the_account_by_subject_not_email(post_google, db_session):
    user = await create_user(db_session, google_subject="1001")
    await create_user(db_session, email=EMAIL)

    assert (await post_google("sign-in")).json()["session"]["account"]["id"] == str(user.id)


async def test_matching_email_is_never_linked_automatically(post_google, db_session):
    await create_password_user(db_session, email=EMAIL, email_confirmed_at=get_current_time())

    result = (await post_google("sign-in", hd="example.com")).json()

    assert (result["outcome"], result["session"]) == ("link_required", None)


async def test_sign_up_cannot_take_an_existing_email(post_google, db_session):
    await create_password_user(db_session, email=EMAIL)

    assert (await post_google("sign-up", build_registration())).json()["code"] == "email_taken"


async def test_password_links_the_account(post_google, db_session):
    user = await create_password_user(db_session, email=EMAIL)

    await post_google("link", {"password": PASSWORD})

    assert (await post_google("sign-in")).json()["session"]["account"]["id"] == str(user.id)


@pytest.mark.parametrize("proof", [{"password": "wrong"}, {"code": "123456"}, {}])
async def test_wrong_or_missing_proof_links_nothing(post_google, db_session, proof):
    await create_password_user(db_session, email=EMAIL)

    assert (await post_google("link", proof)).status_code == 422
    assert (await post_google("sign-in")).json()["outcome"] == "link_required"


async def test_subject_cannot_link_to_a_second_account(post_google, db_session):
    await create_user(db_session, google_subject="1001")
    await create_password_user(db_session, email=EMAIL)

    assert (await post_google("link", {"password": PASSWORD})).json()["code"] == "google_link_unavailable"


async def test_code_link_to_a_confirmed_email_keeps_the_password_and_sessions(client, db_session, link_by_code):
    user = await create_password_user(db_session, email=EMAIL, email_confirmed_at=get_current_time())
    headers = await sign_in(db_session, user)

    await link_by_code()

    security_status = (await client.get("/me/security", headers=headers)).json()
    assert security_status == {"hasPassword": True, "isGoogleLinked": True, "sessionCount": 2}


async def test_code_link_to_an_unconfirmed_email_removes_the_password_and_sessions(client, db_session, link_by_code):
    user = await create_password_user(db_session, email=EMAIL)
    headers = await sign_in(db_session, user)

    await link_by_code()

    await db_session.refresh(user)
    assert (user.password_hash, user.google_subject) == (None, "1001")
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_code_link_to_an_unconfirmed_email_removes_the_pin_and_bank_accounts(db_session, link_by_code):
    user = await create_password_user(db_session, email=EMAIL)
    await create_withdrawal_credentials(db_session, user)

    await link_by_code()

    assert await count_withdrawal_credentials(db_session) == 0
