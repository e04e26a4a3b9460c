import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import socketio

from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import RealtimeEvent, SessionRevocation, SideEffect, TaskMessage
from ojaiki.core.task_queue import create_celery_app


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Closing a room also disconnects this process's sockets in it."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)
        await super().close_room(room, namespace)


class SocketManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """Relays each call through Redis to every API process, where `DisconnectingManager` applies it."""

    def __init__(self, settings: Settings, *, write_only: bool) -> None:
        super().__init__(settings.redis_url, channel=f"{settings.redis_key_prefix}:socketio", write_only=write_only)


class RedisDispatcher:
    """Sends tasks to Celery, and events to the Socket.IO room named by a user id or a session id."""

    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)
        # A send blocks for seconds while Redis is down, and would fill the default executor, which bcrypt needs.
        self._task_executor = ThreadPoolExecutor(thread_name_prefix="send_task")
        self._socket_manager = SocketManager(settings, write_only=True)

    async def dispatch(self, side_effect: SideEffect) -> None:
        match side_effect:
            case TaskMessage(task_name, arguments):
                send_task = partial(self._celery_app.send_task, task_name, kwargs=arguments, retry=False)
                await asyncio.get_running_loop().run_in_executor(self._task_executor, send_task)
            case RealtimeEvent(user_id, name):
                await self._socket_manager.emit(name, {}, room=str(user_id))
            case SessionRevocation(session_id):
                await self._socket_manager.close_room(str(session_id), namespace="/")
