"""Messages that leave the process only after the database transaction that caused them commits."""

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


SideEffect = TaskMessage | RealtimeEvent | SessionRevocation


class Dispatcher(Protocol):
    async def dispatch(self, side_effect: SideEffect) -> None: ...
