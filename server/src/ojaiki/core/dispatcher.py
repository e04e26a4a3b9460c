import asyncio
from collections import defaultdict

import socketio

from ojaiki.core.redis_client import CONNECTION_OPTIONS, REDIS_TIMEOUT_SECONDS
from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import RealtimeEvent, SessionRevocation, SocketMessage, TaskMessage
from ojaiki.core.task_arguments import ArgumentCipher


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Closing a room also disconnects this process's sockets in it."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)
        await super().close_room(room, namespace)


class SocketManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """Relays each call through Redis to every API process, where `DisconnectingManager` applies it."""

    def __init__(self, settings: Settings, *, write_only: bool) -> None:
        super().__init__(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:socketio",
            write_only=write_only,
            redis_options=CONNECTION_OPTIONS if write_only else None,
        )


class RedisDispatcher:
    """Encodes tasks for the outbox, and sends events to the Socket.IO rooms named by user ids and session ids."""

    def __init__(self, settings: Settings) -> None:
        self._cipher = ArgumentCipher(settings)
        self._socket_manager = SocketManager(settings, write_only=True)

    def encode_arguments(self, message: TaskMessage) -> bytes:
        return self._cipher.encrypt_arguments(message.arguments)

    async def dispatch(self, *messages: SocketMessage) -> None:
        """Publish once for each revoked session, then once for each event name."""
        rooms_by_event_name: dict[str, list[str]] = defaultdict(list)
        for message in dict.fromkeys(messages):
            match message:
                case RealtimeEvent(user_id, name):
                    rooms_by_event_name[name].append(str(user_id))
                case SessionRevocation(session_id):
                    async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                        await self._socket_manager.close_room(str(session_id), namespace="/")
        for event_name, rooms in rooms_by_event_name.items():
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await self._socket_manager.emit(event_name, {}, to=rooms)
