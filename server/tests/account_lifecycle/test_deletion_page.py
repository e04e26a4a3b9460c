import pytest

from ojaiki.users.models import UserStatus
from tests.factories.auth import build_wrong_code
from tests.factories.users import create_user

PAGE_URL = "http://testserver/delete-account"


@pytest.fixture
async def user(db_session):
    return await create_user(db_session, email="ada.example@example.com")


async def test_emailed_code_deletes_account(client, db_session, user, receive_code):
    await client.post(PAGE_URL, data={"email": " Ada.Example@Example.com "})
    code = await receive_code(user.email)

    response = await client.post(f"{PAGE_URL}/confirm", data={"email": user.email, "code": f"{code[:3]} {code[3:]}"})

    await db_session.refresh(user)
    assert "Your account is deleted" in response.text
    assert user.status == UserStatus.DELETED


async def test_wrong_code_keeps_account(client, db_session, user, receive_code):
    await client.post(PAGE_URL, data={"email": user.email})
    wrong_code = build_wrong_code(await receive_code(user.email))

    response = await client.post(f"{PAGE_URL}/confirm", data={"email": user.email, "code": wrong_code})

    await db_session.refresh(user)
    assert "That code is wrong" in response.text
    assert user.status == UserStatus.ACTIVE


async def test_page_does_not_reveal_whether_account_exists(client, user):
    emails = [user.email, "unknown@example.com"]

    pages = [(await client.post(PAGE_URL, data={"email": email})).text.replace(email, "") for email in emails]

    assert pages[0] == pages[1]


async def test_code_request_does_not_look_up_the_account(client, user, sql_statements):
    sql_statements.clear()

    await client.post(PAGE_URL, data={"email": user.email})

    assert [statement for statement in sql_statements if "INSERT INTO outbox_tasks" not in statement] == []


async def test_invalid_email_is_shown_again_as_text(client):
    response = await client.post(PAGE_URL, data={"email": '"><b>ada'})

    assert "Enter your email address" in response.text
    assert "<b>" not in response.text
