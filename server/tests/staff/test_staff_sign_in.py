import pytest

from ojaiki.core.clock import get_current_time
from ojaiki.staff.sessions import STAFF_SESSION_LIFETIME
from tests.factories.auth import PASSWORD, build_bearer_headers, build_wrong_code, create_password_user

CREDENTIALS = {"email": "funke@example.com", "password": PASSWORD}


@pytest.fixture
async def code(client, db_session, receive_code):
    await create_password_user(db_session, email=CREDENTIALS["email"], is_staff=True)
    await client.post("/staff/sign-in-code", json=CREDENTIALS)
    return await receive_code(CREDENTIALS["email"])


async def test_password_and_emailed_code_start_a_session(client, code):
    grant = (await client.post("/staff/sign-in", json={**CREDENTIALS, "code": code})).json()

    response = await client.get("/staff/me", headers=build_bearer_headers(grant["token"]))

    assert response.json()["email"] == CREDENTIALS["email"]


async def test_sign_in_refuses_wrong_code(client, code):
    response = await client.post("/staff/sign-in", json={**CREDENTIALS, "code": build_wrong_code(code)})

    assert response.json()["fieldErrors"] == {"code": "invalid_code"}


async def test_sign_in_refuses_code_without_the_password(client, code):
    response = await client.post("/staff/sign-in", json={**CREDENTIALS, "password": "wrong password", "code": code})

    assert response.json()["code"] == "invalid_credentials"


async def test_code_is_single_use(client, code):
    await client.post("/staff/sign-in", json={**CREDENTIALS, "code": code})

    response = await client.post("/staff/sign-in", json={**CREDENTIALS, "code": code})

    assert response.json()["code"] == "invalid_code"


@pytest.mark.parametrize("columns", [{"is_staff": False}, {"is_staff": True, "status": "suspended"}])
async def test_only_active_staff_receive_a_code(client, db_session, dispatcher, columns):
    await create_password_user(db_session, email=CREDENTIALS["email"], **columns)

    response = await client.post("/staff/sign-in-code", json=CREDENTIALS)

    assert response.json()["code"] == "invalid_credentials"
    assert dispatcher.task_messages == []


async def test_session_expires(staff, time_machine):
    time_machine.move_to(get_current_time() + STAFF_SESSION_LIFETIME)

    assert (await staff.send_get("/me")).status_code == 401


async def test_sign_out_revokes_the_session(staff):
    await staff.send_action("/sign-out")

    assert (await staff.send_get("/me")).status_code == 401


@pytest.mark.parametrize(
    ("column_name", "value"), [("is_staff", False), ("status", "suspended"), ("password_hash", "another hash")]
)
async def test_account_change_ends_the_session(staff, db_session, column_name, value):
    setattr(staff.user, column_name, value)
    await db_session.commit()

    assert (await staff.send_get("/me")).status_code == 401


async def test_responses_are_not_cached(staff):
    assert (await staff.send_get("/members")).headers["Cache-Control"] == "no-store"
