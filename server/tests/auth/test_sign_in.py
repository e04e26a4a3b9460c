import asyncio
from collections import Counter

from ojaiki.auth import sign_in as sign_in_module
from ojaiki.users.models import UserStatus
from tests.factories.auth import PASSWORD, build_bearer_headers, create_password_user
from tests.factories.users import create_user, sign_in


async def post_sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def test_sign_in_returns_a_working_token(client, db_session):
    user = await create_password_user(db_session)

    token = (await post_sign_in(client, user.email)).json()["token"]

    assert (await client.get("/me", headers=build_bearer_headers(token))).json()["id"] == str(user.id)


async def test_sign_in_ignores_the_case_and_outer_spaces_of_the_email(client, db_session):
    await create_password_user(db_session, email="ada.example@example.com")

    assert (await post_sign_in(client, " Ada.Example@Example.com ")).status_code == 200


async def test_unknown_email_wrong_password_and_passwordless_account_get_the_same_response(client, db_session):
    password_user = await create_password_user(db_session)
    google_user = await create_user(db_session, google_subject="1001")

    responses = [
        await post_sign_in(client, email, "wrong password")
        for email in ["nobody@example.com", password_user.email, google_user.email]
    ]

    assert {(response.status_code, response.text) for response in responses} == {(403, responses[0].text)}


async def test_suspended_user_can_sign_in_and_read_the_reason(client, db_session):
    user = await create_password_user(db_session, status=UserStatus.SUSPENDED, suspension_reason="Fake proofs")

    assert (await post_sign_in(client, user.email)).json()["account"]["suspensionReason"] == "Fake proofs"


async def test_concurrent_password_guesses_stop_at_ten(client, db_session):
    user = await create_password_user(db_session)

    responses = await asyncio.gather(*(post_sign_in(client, user.email, f"guess {index}") for index in range(25)))

    assert Counter(response.status_code for response in responses) == {403: 10, 429: 15}


async def test_guesses_at_one_account_do_not_limit_another_on_the_same_ip_address(client, db_session):
    user = await create_password_user(db_session)
    for _ in range(11):
        await post_sign_in(client, "other@example.com")

    assert (await post_sign_in(client, user.email)).status_code == 200


async def test_correct_passwords_are_not_limited(client, db_session):
    user = await create_password_user(db_session)

    assert {(await post_sign_in(client, user.email)).status_code for _ in range(12)} == {200}


async def test_password_replaced_during_verification_grants_no_session(client, db_session, monkeypatch):
    user = await create_password_user(db_session)

    async def replace_password_and_accept(*_):
        user.password_hash = "replaced"
        await db_session.commit()
        return True

    monkeypatch.setattr(sign_in_module, "verify_secret", replace_password_and_accept)

    assert (await post_sign_in(client, user.email)).status_code == 403


async def test_sign_out_revokes_only_its_own_session(client, db_session):
    user = await create_user(db_session)
    sessions = [await sign_in(db_session, user), await sign_in(db_session, user)]

    await client.post("/auth/sign-out", headers=sessions[0])

    assert [(await client.get("/me", headers=headers)).status_code for headers in sessions] == [401, 200]


async def test_sign_out_everywhere_revokes_every_session_of_the_user(client, db_session):
    user, other_user = await create_user(db_session), await create_user(db_session)
    sessions = [await sign_in(db_session, owner) for owner in (user, user, other_user)]

    await client.post("/auth/sign-out-everywhere", headers=sessions[0])

    assert [(await client.get("/me", headers=headers)).status_code for headers in sessions] == [401, 401, 200]
