"""The console's second factor is an emailed code, so the mailbox must not also yield the password."""

import pytest

from ojaiki.core.clock import get_current_time
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import issue_code
from tests.factories.auth import PASSWORD, create_password_user
from tests.factories.users import sign_in

NEW_PASSWORD = "a new staff password"


@pytest.fixture
async def user(db_session):
    return await create_password_user(db_session, is_staff=True, email_confirmed_at=get_current_time())


@pytest.fixture
async def headers(db_session, user):
    return await sign_in(db_session, user)


@pytest.fixture
async def reset_code(db_session, context, user):
    code = await issue_code(db_session, context, user_id=user.id, email=user.email, purpose=CodePurpose.PASSWORD_RESET)
    await db_session.commit()
    return code


async def test_reset_request_mails_an_explanation_instead_of_a_code(client, user, run_queued_tasks, mailer):
    await client.post("/auth/password-reset/code", json={"email": user.email})
    await run_queued_tasks()

    assert mailer.list_subjects(user.email) == ["Staff passwords can’t be reset by email"]


async def test_code_cannot_reset_the_password(client, user, reset_code):
    body = {"email": user.email, "code": reset_code, "newPassword": NEW_PASSWORD}

    response = await client.post("/auth/password-reset", json=body)

    assert response.json()["code"] == "invalid_code"


async def test_code_cannot_change_the_password_from_an_app_session(client, headers, reset_code):
    response = await client.post(
        "/me/password", json={"code": reset_code, "newPassword": NEW_PASSWORD}, headers=headers
    )

    assert response.json()["code"] == "invalid_code"


async def test_current_password_changes_the_password(client, headers):
    body = {"password": PASSWORD, "newPassword": NEW_PASSWORD}

    assert (await client.post("/me/password", json=body, headers=headers)).status_code == 204


async def test_change_enforces_the_staff_minimum_length(client, headers):
    body = {"password": PASSWORD, "newPassword": "eleven char"}

    response = await client.post("/me/password", json=body, headers=headers)

    assert response.json()["fieldErrors"] == {"newPassword": "too_short"}
