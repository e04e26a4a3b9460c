import socket
from uuid import uuid4

import pytest

from dev.processes import find_free_port
from ojaiki.core import redis_client
from ojaiki.core.redis_client import create_redis_client
from tests.factories.users import create_user, sign_in


@pytest.fixture
async def headers(db_session):
    return await sign_in(db_session, await create_user(db_session))


@pytest.fixture
def stopped_redis(context, monkeypatch):
    monkeypatch.setattr(context, "redis", create_redis_client(f"redis://127.0.0.1:{find_free_port()}"))


@pytest.fixture
def unresponsive_redis(context, monkeypatch):
    monkeypatch.setattr(redis_client, "REDIS_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setattr(context, "redis", create_redis_client(f"redis://127.0.0.1:{listener.getsockname()[1]}"))
        yield


async def post_funding(client, headers):
    return await client.post("/fundings", json={"amountKobo": 500_000}, headers=headers)


async def test_rate_limited_route_is_unavailable_while_redis_is_stopped(client, headers, stopped_redis):
    response = await post_funding(client, {**headers, "Idempotency-Key": str(uuid4())})

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


async def test_bank_list_is_unavailable_while_redis_does_not_answer(client, headers, unresponsive_redis):
    response = await client.get("/banks", headers=headers)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


async def test_refused_request_succeeds_under_the_same_key_after_the_outage(client, context, headers, monkeypatch):
    headers = {**headers, "Idempotency-Key": str(uuid4())}
    with monkeypatch.context() as outage:
        outage.setattr(context, "redis", create_redis_client(f"redis://127.0.0.1:{find_free_port()}"))
        await post_funding(client, headers)

    response = await post_funding(client, headers)

    assert (response.status_code, bool(response.json()["checkoutUrl"])) == (201, True)
