from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr
from redis.asyncio import Redis

from dev.processes import find_free_port
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import create_database_engine
from ojaiki.integrations.tasks import enqueue_mail

ROOT_URL = "http://testserver"


async def test_liveness_succeeds(client):
    assert (await client.get(f"{ROOT_URL}/health/live")).status_code == 204


async def test_readiness_succeeds_with_postgresql_and_redis(client):
    assert (await client.get(f"{ROOT_URL}/health/ready")).status_code == 204


async def test_readiness_fails_without_redis(client, context, monkeypatch):
    monkeypatch.setattr(context, "redis", Redis.from_url(f"redis://127.0.0.1:{find_free_port()}"))

    assert (await client.get(f"{ROOT_URL}/health/ready")).status_code == 503


async def test_metrics_count_requests_by_route(client, settings):
    settings.metrics_token = SecretStr("token")
    await client.get("/reference-data")

    response = await client.get(f"{ROOT_URL}/metrics", headers={"Authorization": "Bearer token"})

    assert 'ojaiki_request_duration_seconds_count{route="get_reference_data",status_code="200"}' in response.text


async def test_metrics_report_the_age_of_the_oldest_due_task(client, db_session, settings):
    settings.metrics_token = SecretStr("token")
    with time_machine.travel(get_current_time(), tick=False) as clock:
        enqueue_mail(db_session, to="ada@example.com", subject="Hello", paragraphs=[])
        await db_session.commit()
        clock.shift(timedelta(seconds=90))

        response = await client.get(f"{ROOT_URL}/metrics", headers={"Authorization": "Bearer token"})

    assert "ojaiki_oldest_due_task_age_seconds 90.0" in response.text


async def test_metrics_are_served_without_postgresql(client, context, settings, monkeypatch):
    settings.metrics_token = SecretStr("token")
    monkeypatch.setattr(context, "engine", create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/absent"))

    response = await client.get(f"{ROOT_URL}/metrics", headers={"Authorization": "Bearer token"})

    assert "ojaiki_oldest_due_task_age_seconds NaN" in response.text


@pytest.mark.parametrize("metrics_token", [None, SecretStr("token")])
async def test_metrics_are_hidden_without_the_token(client, settings, metrics_token):
    settings.metrics_token = metrics_token

    assert (await client.get(f"{ROOT_URL}/metrics", headers={"Authorization": "Bearer None"})).status_code == 404
