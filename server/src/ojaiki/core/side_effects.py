"""Messages that take effect only if the database transaction that caused them commits."""

from dataclasses import dataclass
from typing import Any, Literal, Protocol
from uuid import UUID

RealtimeEventName = Literal["notification", "submission:updated", "wallet:updated"]


@dataclass(frozen=True)
class TaskMessage:
    task_name: str
    arguments: dict[str, Any]


@dataclass(frozen=True)
class RealtimeEvent:
    """Tells a user's devices to refetch. It has no payload, so a lost or reordered event cannot show stale data."""

    user_id: UUID
    name: RealtimeEventName


@dataclass(frozen=True)
class SessionRevocation:
    """Disconnects the sockets that authenticated with the session."""

    session_id: UUID


SocketMessage = RealtimeEvent | SessionRevocation
SideEffect = TaskMessage | SocketMessage


class Dispatcher(Protocol):
    def encode_arguments(self, message: TaskMessage) -> bytes:
        """Return the arguments as the outbox stores them."""

    async def dispatch(self, *messages: SocketMessage) -> None: ...
