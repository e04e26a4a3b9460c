from datetime import timedelta

import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.users.sessions import revoke_user_sessions
from tests.factories.users import create_user, sign_in


async def test_token_identifies_its_user(client, db_session):
    user = await create_user(db_session)

    response = await client.get("/me", headers=await sign_in(db_session, user))

    assert response.json()["email"] == user.email


async def test_request_without_token_is_refused(client):
    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_expires_after_30_days(client, db_session):
    headers = await sign_in(db_session, await create_user(db_session))

    with time_machine.travel(get_current_time() + timedelta(days=30, seconds=1)):
        response = await client.get("/me", headers=headers)

    assert response.status_code == 401


async def test_revoked_token_is_refused(client, db_session):
    user = await create_user(db_session)
    headers = await sign_in(db_session, user)

    await revoke_user_sessions(db_session, user_id=user.id)
    await db_session.commit()

    assert (await client.get("/me", headers=headers)).status_code == 401
