import asyncio
from typing import Any

from redis import exceptions
from redis.asyncio import BlockingConnectionPool, Redis

REDIS_TIMEOUT_SECONDS = 2
# With `socket_timeout`, which has a default, redis-py creates a task for each write and a timer for each read.
# A client that uses these options sets one `asyncio.timeout` around each command instead.
CONNECTION_OPTIONS: dict[str, Any] = {"socket_timeout": None}


class TimeoutRedis(Redis):
    """Applies one timeout to all of a command: waiting for the pool, connecting, writing and reading.

    A pipeline does not call `execute_command`, so it has no timeout.
    """

    async def execute_command(self, *args: Any, **options: Any) -> Any:
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                return await super().execute_command(*args, **options)  # type: ignore[no-untyped-call]
        except TimeoutError as error:
            raise exceptions.TimeoutError(f"command={args[0]} exceeded {REDIS_TIMEOUT_SECONDS=}") from error


def create_redis_client(redis_url: str) -> Redis:
    return TimeoutRedis.from_pool(
        BlockingConnectionPool.from_url(redis_url, decode_responses=True, timeout=None, **CONNECTION_OPTIONS)
    )
