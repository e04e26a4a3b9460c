import asyncio

import socketio

from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import RealtimeEvent, SessionRevocation, SideEffect, TaskMessage
from ojaiki.core.task_queue import create_celery_app


def create_socket_manager(settings: Settings, *, write_only: bool) -> socketio.AsyncRedisManager:
    channel = f"{settings.redis_key_prefix}:socketio"
    return socketio.AsyncRedisManager(settings.redis_url, channel=channel, write_only=write_only)


class RedisDispatcher:
    """Sends tasks to Celery, and events to the Socket.IO room named by a user id or a session id."""

    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)
        self._socket_manager = create_socket_manager(settings, write_only=True)

    async def dispatch(self, side_effect: SideEffect) -> None:
        match side_effect:
            case TaskMessage(task_name, arguments):
                await asyncio.to_thread(self._celery_app.send_task, task_name, kwargs=arguments, retry=False)
            case RealtimeEvent(user_id, name):
                await self._socket_manager.emit(name, {}, room=str(user_id))
            case SessionRevocation(session_id):
                await self._socket_manager.emit("session:revoked", {}, room=str(session_id))
