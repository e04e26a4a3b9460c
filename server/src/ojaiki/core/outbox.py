"""The table of queued tasks. A row commits with the transaction that queued it, and is deleted once it succeeds."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Identity, Index, func, select, text
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base


class OutboxTask(Base):
    __tablename__ = "outbox_tasks"
    __table_args__ = (
        Index(None, "task_name", "due_at"),
        Index(None, "lease_id", postgresql_where=text("lease_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    created_at: Mapped[datetime]
    task_name: Mapped[str]
    encrypted_arguments: Mapped[bytes]
    # When a worker may claim the row: at once, when its lease expires, or after its backoff. Null once abandoned.
    due_at: Mapped[datetime | None]
    # Shared by the rows that one worker process claimed together.
    lease_id: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")


INSERT_STATEMENT = text("""
    INSERT INTO outbox_tasks (created_at, due_at, task_name, encrypted_arguments)
    VALUES (
        :current_time, :current_time, unnest(CAST(:task_names AS text[])), unnest(CAST(:encrypted_arguments AS bytea[]))
    )
""")


async def insert_tasks(connection: AsyncConnection, *, task_names: list[str], encrypted_arguments: list[bytes]) -> None:
    await connection.execute(
        INSERT_STATEMENT,
        {"current_time": get_current_time(), "task_names": task_names, "encrypted_arguments": encrypted_arguments},
    )


async def get_oldest_due_age(connection: AsyncConnection) -> timedelta:
    """Return zero if no task is due."""
    current_time = get_current_time()
    due_at = await connection.scalar(select(func.min(OutboxTask.due_at)).where(OutboxTask.due_at <= current_time))
    return current_time - (due_at or current_time)
