import asyncio
import threading

from celery import Celery

from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.hashing import hash_secret
from ojaiki.core.side_effects import TaskMessage

# More than the threads of the event loop's default executor.
DISPATCH_COUNT = 40


async def test_unreachable_redis_does_not_block_pin_hashing(settings, monkeypatch):
    redis_recovered = threading.Event()
    monkeypatch.setattr(Celery, "send_task", lambda *_, **__: redis_recovered.wait())
    dispatcher = RedisDispatcher(settings)
    dispatches = asyncio.gather(*(dispatcher.dispatch(TaskMessage("example", {})) for _ in range(DISPATCH_COUNT)))

    hashing_task = asyncio.create_task(hash_secret(settings, "2580"))
    finished_tasks, _ = await asyncio.wait([hashing_task], timeout=10)
    redis_recovered.set()
    await dispatches

    assert finished_tasks == {hashing_task}
