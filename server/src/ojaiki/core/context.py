import asyncio
from typing import Annotated

from fastapi import Depends, Request

from ojaiki.core.database import DatabaseSession, create_database_engine
from ojaiki.core.redis_client import create_redis_client
from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import Dispatcher


class CoreContext:
    """The settings and connection pools of one process."""

    def __init__(self, settings: Settings, dispatcher: Dispatcher) -> None:
        self.settings = settings
        self.dispatcher = dispatcher
        self.engine = create_database_engine(
            settings.database_url, pool_size=settings.database_pool_size, max_overflow=0
        )
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        # Under overload, requests wait here in arrival order. In the pool, each would hold a greenlet, and a new
        # request could take a connection before an older one.
        self.connection_queue = asyncio.Semaphore(settings.database_pool_size)
        self.redis = create_redis_client(settings.redis_url)

    def open_session(self) -> DatabaseSession:
        return DatabaseSession(self.engine, self.dispatcher)

    def open_read_session(self) -> DatabaseSession:
        """Open a session that omits the BEGIN and COMMIT round trips. It must not write."""
        return DatabaseSession(self._autocommit_engine, self.dispatcher)

    def build_redis_key(self, *parts: object) -> str:
        return ":".join([self.settings.redis_key_prefix, *map(str, parts)])

    async def close(self) -> None:
        await self.engine.dispose()
        await self.redis.aclose()


async def get_db_session(request: Request) -> DatabaseSession:
    """Return the session that `TransactionMiddleware` opened for the request."""
    db_session: DatabaseSession = request.state.db_session
    return db_session


DbSession = Annotated[DatabaseSession, Depends(get_db_session)]
