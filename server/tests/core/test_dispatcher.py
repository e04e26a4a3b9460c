import json
import subprocess
import sys
from uuid import uuid4

import pytest

from dev.settings import SERVER_DIRECTORY
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.side_effects import RealtimeEvent

TIMEOUT_SECONDS = 30


@pytest.fixture
async def subscription(context, settings):
    async with context.redis.pubsub() as pubsub:
        await pubsub.subscribe(f"{settings.redis_key_prefix}:socketio")
        await pubsub.get_message(timeout=TIMEOUT_SECONDS)
        yield pubsub


async def receive_emit(subscription):
    message = json.loads((await subscription.get_message(timeout=TIMEOUT_SECONDS))["data"])
    return message["event"], message["room"]


async def test_each_event_name_is_published_once_with_its_distinct_rooms(settings, subscription):
    earner_id, advertiser_id = uuid4(), uuid4()

    await RedisDispatcher(settings).dispatch(
        RealtimeEvent(earner_id, "submission:updated"),
        RealtimeEvent(earner_id, "wallet:updated"),
        RealtimeEvent(advertiser_id, "submission:updated"),
        RealtimeEvent(earner_id, "wallet:updated"),
    )

    assert [await receive_emit(subscription) for _ in range(2)] == [
        ("submission:updated", [str(earner_id), str(advertiser_id)]),
        ("wallet:updated", [str(earner_id)]),
    ]


def test_api_does_not_import_celery():
    script = "import sys, dev.main; print('celery' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True) == "False\n"
