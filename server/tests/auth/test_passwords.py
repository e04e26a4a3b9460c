import asyncio
from collections import Counter

import pytest
from structlog.testing import capture_logs

from ojaiki.core.clock import get_current_time
from tests.factories.auth import (
    PASSWORD,
    build_wrong_code,
    count_withdrawal_credentials,
    create_password_user,
    create_withdrawal_credentials,
)
from tests.factories.users import create_user, sign_in

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_reset_code(client, receive_code):
    async def request_reset_code(email):
        await client.post("/auth/password-reset/code", json={"email": email})
        return await receive_code(email)

    return request_reset_code


async def post_reset(client, email, code, new_password=NEW_PASSWORD):
    return await client.post("/auth/password-reset", json={"email": email, "code": code, "newPassword": new_password})


async def get_sign_in_status(client, email, password):
    return (await client.post("/auth/sign-in", json={"email": email, "password": password})).status_code


async def test_reset_replaces_the_password(client, db_session, request_reset_code):
    user = await create_password_user(db_session)

    await post_reset(client, user.email, await request_reset_code(user.email))

    assert await get_sign_in_status(client, user.email, PASSWORD) == 403
    assert await get_sign_in_status(client, user.email, NEW_PASSWORD) == 200


async def test_reset_accepts_a_code_typed_with_a_space(client, db_session, request_reset_code):
    user = await create_password_user(db_session)
    code = await request_reset_code(user.email)

    assert (await post_reset(client, user.email, f" {code[:3]} {code[3:]} ")).status_code == 200


async def test_reset_revokes_existing_sessions(client, db_session, request_reset_code):
    user = await create_password_user(db_session)
    headers = await sign_in(db_session, user)

    await post_reset(client, user.email, await request_reset_code(user.email))

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_reset_alerts_the_owner(client, db_session, request_reset_code, run_queued_tasks, mailer):
    user = await create_password_user(db_session)

    await post_reset(client, user.email, await request_reset_code(user.email))
    await run_queued_tasks()

    assert mailer.list_subjects(user.email)[-1] == "Your password was changed"


async def test_reset_lifts_a_sign_in_lockout(client, db_session, request_reset_code):
    user = await create_password_user(db_session)
    for _ in range(11):
        await get_sign_in_status(client, user.email, "wrong password")

    await post_reset(client, user.email, await request_reset_code(user.email))

    assert await get_sign_in_status(client, user.email, NEW_PASSWORD) == 200


@pytest.mark.parametrize(("is_confirmed", "expected_subject"), [(True, "1001"), (False, None)])
async def test_reset_keeps_google_only_for_a_confirmed_email(
    client, db_session, request_reset_code, is_confirmed, expected_subject
):
    confirmed_at = get_current_time() if is_confirmed else None
    user = await create_user(db_session, google_subject="1001", email_confirmed_at=confirmed_at)

    await post_reset(client, user.email, await request_reset_code(user.email))

    await db_session.refresh(user)
    assert user.google_subject == expected_subject


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [(True, 2), (False, 0)])
async def test_reset_keeps_the_pin_and_bank_account_only_for_a_confirmed_email(
    client, db_session, request_reset_code, is_confirmed, expected_count
):
    user = await create_password_user(db_session, email_confirmed_at=get_current_time() if is_confirmed else None)
    await create_withdrawal_credentials(db_session, user)

    await post_reset(client, user.email, await request_reset_code(user.email))

    assert await count_withdrawal_credentials(db_session) == expected_count


async def test_code_requests_get_the_same_responses_for_known_and_unknown_emails(client, db_session):
    user = await create_password_user(db_session)

    for email in [user.email, "nobody@example.com"]:
        responses = [await client.post("/auth/password-reset/code", json={"email": email}) for _ in range(6)]

        assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_unknown_email_receives_no_mail(client, run_queued_tasks, mailer):
    await client.post("/auth/password-reset/code", json={"email": "nobody@example.com"})
    await run_queued_tasks()

    assert mailer.messages == []


async def test_wrong_code_and_unknown_email_get_the_same_response(client, db_session, request_reset_code):
    user = await create_password_user(db_session)
    wrong_code = build_wrong_code(await request_reset_code(user.email))

    known_response = await post_reset(client, user.email, wrong_code)
    unknown_response = await post_reset(client, "nobody@example.com", wrong_code)

    assert known_response.json()["fieldErrors"] == {"code": "invalid_code"}
    assert known_response.text == unknown_response.text


async def test_concurrent_wrong_codes_disable_the_right_one(client, db_session, request_reset_code):
    user = await create_password_user(db_session)
    code = await request_reset_code(user.email)

    await asyncio.gather(*(post_reset(client, user.email, build_wrong_code(code)) for _ in range(5)))

    assert (await post_reset(client, user.email, code)).json()["code"] == "invalid_code"


async def test_concurrent_resets_use_a_code_once(client, db_session, request_reset_code):
    user = await create_password_user(db_session)
    code = await request_reset_code(user.email)

    responses = await asyncio.gather(*(post_reset(client, user.email, code) for _ in range(4)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


async def test_logs_of_a_reset_contain_no_secret(client, db_session, request_reset_code, caplog):
    user = await create_password_user(db_session)

    with capture_logs() as log_entries, caplog.at_level("DEBUG"):
        code = await request_reset_code(user.email)
        token = (await post_reset(client, user.email, code)).json()["token"]

    log_text = f"{log_entries} {caplog.text}"
    assert "reset_password" in log_text
    assert [secret for secret in (code, token, NEW_PASSWORD) if secret in log_text] == []


async def test_change_keeps_only_the_current_session(client, db_session):
    user = await create_password_user(db_session)
    sessions = [await sign_in(db_session, user), await sign_in(db_session, user)]

    await client.post("/me/password", json={"password": PASSWORD, "newPassword": NEW_PASSWORD}, headers=sessions[0])

    assert [(await client.get("/me", headers=headers)).status_code for headers in sessions] == [200, 401]


async def test_change_requires_the_current_password(client, db_session):
    headers = await sign_in(db_session, await create_password_user(db_session))

    response = await client.post("/me/password", json={"password": "no", "newPassword": NEW_PASSWORD}, headers=headers)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"password": "wrong_password"})


async def test_change_without_a_password_or_code_is_refused(client, db_session):
    headers = await sign_in(db_session, await create_user(db_session))

    assert (await client.post("/me/password", json={"newPassword": NEW_PASSWORD}, headers=headers)).status_code == 422


async def test_google_account_sets_its_first_password_with_a_code(client, db_session, receive_code):
    user = await create_user(db_session, google_subject="1001")
    headers = await sign_in(db_session, user)
    await client.post("/me/password/code", headers=headers)

    body = {"code": await receive_code(user.email), "newPassword": NEW_PASSWORD}
    await client.post("/me/password", json=body, headers=headers)

    assert await get_sign_in_status(client, user.email, NEW_PASSWORD) == 200
