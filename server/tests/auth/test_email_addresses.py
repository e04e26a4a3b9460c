import pytest

from ojaiki.core.clock import get_current_time
from tests.factories.auth import PASSWORD, build_wrong_code, create_password_user
from tests.factories.users import create_user, sign_in

OLD_EMAIL = "old@example.com"
NEW_EMAIL = "new@example.com"


@pytest.fixture
async def user(db_session):
    return await create_password_user(db_session, email=OLD_EMAIL, email_confirmed_at=get_current_time())


@pytest.fixture
async def headers(db_session, user):
    return await sign_in(db_session, user)


@pytest.fixture
async def change_body(client, headers, receive_code):
    """A complete request body, with the codes that both addresses received."""
    await request_codes(client, headers)
    return {
        "newEmail": NEW_EMAIL,
        "password": PASSWORD,
        "currentEmailCode": await receive_code(OLD_EMAIL),
        "newEmailCode": await receive_code(NEW_EMAIL),
    }


async def request_codes(client, headers, **fields):
    body = {"newEmail": NEW_EMAIL, "password": PASSWORD, **fields}
    return await client.post("/me/email/codes", json=body, headers=headers)


async def test_code_confirms_the_email(client, db_session, receive_code):
    user = await create_user(db_session)
    headers = await sign_in(db_session, user)
    await client.post("/me/email-confirmation/code", headers=headers)

    await client.post("/me/email-confirmation", json={"code": await receive_code(user.email)}, headers=headers)

    assert (await client.get("/me", headers=headers)).json()["emailConfirmedAt"] is not None


async def test_change_stores_the_new_email_and_its_time(client, db_session, user, headers, change_body):
    await client.post("/me/email", json=change_body, headers=headers)

    await db_session.refresh(user)
    assert user.email == NEW_EMAIL
    assert user.email_changed_at == user.email_confirmed_at


async def test_change_disconnects_the_google_account_of_the_previous_address(
    client, db_session, user, headers, change_body
):
    user.google_subject = "1001"
    await db_session.commit()

    await client.post("/me/email", json=change_body, headers=headers)

    assert (await client.get("/me/security", headers=headers)).json()["isGoogleLinked"] is False


async def test_change_keeps_only_the_current_session(client, db_session, user, headers, change_body):
    sessions = [headers, await sign_in(db_session, user)]

    await client.post("/me/email", json=change_body, headers=headers)

    assert [(await client.get("/me", headers=headers)).status_code for headers in sessions] == [200, 401]


async def test_change_alerts_the_previous_address(client, headers, change_body, run_queued_tasks, mailer):
    await client.post("/me/email", json=change_body, headers=headers)
    await run_queued_tasks()

    assert mailer.list_subjects(OLD_EMAIL)[-1] == "Your email was changed"


async def test_change_of_a_confirmed_email_requires_its_code(client, headers, change_body):
    response = await client.post("/me/email", json={**change_body, "currentEmailCode": None}, headers=headers)

    assert response.json()["fieldErrors"] == {"currentEmailCode": "required"}


async def test_change_requires_the_password(client, headers, change_body):
    response = await client.post("/me/email", json={**change_body, "password": "wrong"}, headers=headers)

    assert response.json()["fieldErrors"] == {"password": "wrong_password"}


@pytest.mark.parametrize("field_name", ["currentEmailCode", "newEmailCode"])
async def test_mistyped_code_is_named_and_can_be_corrected(client, headers, change_body, field_name):
    mistyped_body = {**change_body, field_name: build_wrong_code(change_body[field_name])}

    response = await client.post("/me/email", json=mistyped_body, headers=headers)

    assert response.json()["fieldErrors"] == {field_name: "invalid_code"}
    assert (await client.post("/me/email", json=change_body, headers=headers)).status_code == 200


async def test_code_does_not_confirm_another_new_address(client, headers, change_body):
    response = await client.post("/me/email", json={**change_body, "newEmail": "other@example.com"}, headers=headers)

    assert response.json()["fieldErrors"] == {"newEmailCode": "invalid_code"}


async def test_address_registered_after_its_code_is_refused(client, db_session, headers, change_body):
    await create_user(db_session, email=NEW_EMAIL)

    response = await client.post("/me/email", json=change_body, headers=headers)

    assert response.json()["fieldErrors"] == {"newEmail": "email_taken"}


async def test_unconfirmed_email_changes_without_its_own_code(client, db_session, receive_code):
    headers = await sign_in(db_session, await create_password_user(db_session, email="typo@example.com"))
    await request_codes(client, headers)

    body = {"newEmail": NEW_EMAIL, "password": PASSWORD, "newEmailCode": await receive_code(NEW_EMAIL)}

    assert (await client.post("/me/email", json=body, headers=headers)).json()["email"] == NEW_EMAIL


async def test_only_the_mailbox_learns_that_an_address_is_taken(client, db_session, headers, run_queued_tasks, mailer):
    await create_user(db_session, email=NEW_EMAIL)

    response = await request_codes(client, headers)
    await run_queued_tasks()

    assert response.status_code == 204
    assert mailer.list_subjects(NEW_EMAIL) == ["This email already has an Ojaiki account"]


async def test_wrong_password_sends_no_code(client, headers, dispatcher):
    response = await request_codes(client, headers, password="wrong")

    assert (response.json()["code"], dispatcher.task_messages) == ("wrong_password", [])


async def test_current_address_is_refused_as_the_new_one(client, headers):
    response = await request_codes(client, headers, newEmail="OLD@example.com")

    assert response.json()["fieldErrors"] == {"newEmail": "same_email"}
