"""Runs two API processes that share Redis, and speaks the Socket.IO wire protocol to them."""

import asyncio
import json
import os
import sys
from contextlib import AsyncExitStack, ExitStack

import httpx
import pytest
import time_machine
from websockets.asyncio.client import connect

from dev.processes import find_free_port, run_server
from dev.settings import SERVER_DIRECTORY
from ojaiki.core.clock import get_current_time
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.side_effects import RealtimeEvent
from ojaiki.notifications.socket_server import REPLAY_WINDOW
from ojaiki.users.sessions import revoke_user_sessions
from tests.factories.notifications import create_notification
from tests.factories.users import create_user, sign_in
from tests.settings import TEST_SECRET_KEY

TIMEOUT_SECONDS = 60
# Engine.IO's message type, followed by Socket.IO's packet type.
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"

pytestmark = pytest.mark.usefixtures("system_time")


@pytest.fixture(scope="module")
def server_addresses(base_settings):
    environment = os.environ | {
        "DATABASE_URL": base_settings.database_url,
        "REDIS_KEY_PREFIX": base_settings.redis_key_prefix,
        "SECRET_KEY": TEST_SECRET_KEY,
    }
    with ExitStack() as exit_stack:
        addresses = []
        for _ in range(2):
            port = find_free_port()
            command = [sys.executable, "-m", "uvicorn", "dev.main:app", "--port", port]
            exit_stack.enter_context(run_server(command, port=port, cwd=SERVER_DIRECTORY, env=environment))
            addresses.append(f"127.0.0.1:{port}")
        yield addresses


@pytest.fixture
async def open_socket():
    """An async function that sends the CONNECT packet with `auth`, and returns the open WebSocket."""
    async with AsyncExitStack() as exit_stack:

        async def open_socket(address, auth):
            url = f"ws://{address}/socket.io/?EIO=4&transport=websocket"
            websocket = await exit_stack.enter_async_context(connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None))
            await receive_packet(websocket)
            await websocket.send(CONNECT + json.dumps(auth))
            return websocket

        yield open_socket


@pytest.fixture
def connect_session(open_socket, context, base_settings, server_addresses):
    """An async function that connects a session to each server, and waits until both have subscribed to Redis."""

    async def connect_session(headers):
        websockets = [await open_socket(address, build_auth(headers)) for address in server_addresses]
        assert [(await receive_packet(websocket))[:2] for websocket in websockets] == [CONNECT, CONNECT]
        channel = f"{base_settings.redis_key_prefix}:socketio"
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while await context.redis.pubsub_numsub(channel) != [(channel, 2)]:  # noqa: ASYNC110
                await asyncio.sleep(0.01)
        return websockets

    return connect_session


@pytest.fixture
def worker_dispatcher(base_settings):
    """The dispatcher of a third process, which has no sockets of its own."""
    return RedisDispatcher(base_settings)


def build_auth(headers):
    return {"token": headers["Authorization"].removeprefix("Bearer ")}


async def receive_packet(websocket):
    return await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS)


async def receive_event_name(websocket):
    return json.loads((await receive_packet(websocket)).removeprefix(EVENT))[0]


async def test_event_from_a_worker_reaches_sockets_on_both_servers(db_session, connect_session, worker_dispatcher):
    user = await create_user(db_session)
    websockets = await connect_session(await sign_in(db_session, user))

    await worker_dispatcher.dispatch(RealtimeEvent(user.id, "wallet:updated"))

    assert [await receive_event_name(websocket) for websocket in websockets] == ["wallet:updated"] * 2


async def test_event_reaches_only_its_user(db_session, connect_session, worker_dispatcher):
    user, other_user = await create_user(db_session), await create_user(db_session)
    websocket, _ = await connect_session(await sign_in(db_session, user))

    await worker_dispatcher.dispatch(RealtimeEvent(other_user.id, "wallet:updated"))
    await worker_dispatcher.dispatch(RealtimeEvent(user.id, "notification"))

    assert await receive_event_name(websocket) == "notification"


async def test_event_for_two_users_reaches_each_once(db_session, connect_session, worker_dispatcher):
    users = [await create_user(db_session), await create_user(db_session)]
    websockets = [(await connect_session(await sign_in(db_session, user)))[0] for user in users]
    event_names = ["submission:updated", "submission:updated", "notification"]

    await worker_dispatcher.dispatch(*(RealtimeEvent(user.id, name) for name in event_names for user in users))

    for websocket in websockets:
        assert [await receive_event_name(websocket) for _ in range(2)] == ["submission:updated", "notification"]


async def test_sign_out_disconnects_only_that_session_on_both_servers(
    db_session, connect_session, server_addresses, worker_dispatcher
):
    user = await create_user(db_session)
    headers = await sign_in(db_session, user)
    revoked_websockets = await connect_session(headers)
    other_websocket, _ = await connect_session(await sign_in(db_session, user))

    async with httpx.AsyncClient(trust_env=False) as http_client:
        await http_client.post(f"http://{server_addresses[0]}/api/v1/auth/sign-out", headers=headers)
    await worker_dispatcher.dispatch(RealtimeEvent(user.id, "notification"))

    assert [await receive_packet(websocket) for websocket in revoked_websockets] == [DISCONNECT, DISCONNECT]
    assert await receive_event_name(other_websocket) == "notification"


async def test_revoked_session_cannot_connect(db_session, open_socket, server_addresses):
    user = await create_user(db_session)
    headers = await sign_in(db_session, user)
    await revoke_user_sessions(db_session, user_id=user.id)
    await db_session.commit()

    websocket = await open_socket(server_addresses[0], build_auth(headers))

    assert await receive_packet(websocket) == CONNECT_ERROR + '{"message":"unauthenticated"}'


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": ["a"]}, "token"])
async def test_socket_without_a_valid_token_is_refused(open_socket, server_addresses, auth):
    websocket = await open_socket(server_addresses[0], auth)

    assert (await receive_packet(websocket)).startswith(CONNECT_ERROR)


async def test_connection_replays_the_events_after_a_recent_notification(db_session, open_socket, server_addresses):
    user = await create_user(db_session)
    await create_notification(db_session, user)

    websocket = await open_socket(server_addresses[0], build_auth(await sign_in(db_session, user)))

    event_names = {await receive_event_name(websocket) for _ in range(3)}
    assert event_names == {"notification", "submission:updated", "wallet:updated"}


async def test_connection_replays_nothing_after_an_old_notification(db_session, open_socket, server_addresses):
    user = await create_user(db_session)
    with time_machine.travel(get_current_time() - REPLAY_WINDOW):
        await create_notification(db_session, user)

    websocket = await open_socket(server_addresses[0], build_auth(await sign_in(db_session, user)))

    assert (await receive_packet(websocket)).startswith(CONNECT)
