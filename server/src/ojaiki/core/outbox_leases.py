"""A worker's changes to outbox rows. Each function commits its own transaction."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncEngine

from ojaiki.core.clock import get_current_time
from ojaiki.core.outbox import OutboxTask
from ojaiki.core.task_queue import TASK_REGISTRY

LEASE_DURATION = timedelta(seconds=30)
# A batch occupies a worker process, so this is the most processes that one unresponsive provider's task can occupy.
MAX_BATCHES_PER_TASK_NAME = 2

# Claims take turns, so that each counts the batches of the one before.
CLAIM_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtext(OutboxTask.__tablename__)))
CLAIM_STATEMENT = text("""
    WITH saturated AS MATERIALIZED (
        SELECT task_name FROM outbox_tasks WHERE lease_id IS NOT NULL AND due_at > :current_time
        GROUP BY task_name HAVING count(DISTINCT lease_id) >= :max_batch_count
    )
    UPDATE outbox_tasks SET lease_id = :lease_id, due_at = :lease_end_time, attempt_count = attempt_count + 1
    WHERE id = ANY(ARRAY(
        SELECT due.id
        FROM unnest(CAST(:task_names AS text[]), CAST(:batch_sizes AS bigint[])) AS registered (task_name, batch_size),
        LATERAL (
            SELECT id FROM outbox_tasks WHERE task_name = registered.task_name AND due_at <= :current_time
            ORDER BY due_at LIMIT registered.batch_size FOR UPDATE SKIP LOCKED
        ) AS due
        WHERE registered.task_name NOT IN (SELECT task_name FROM saturated)
    ))
    RETURNING id, lease_id, task_name, encrypted_arguments, attempt_count
""")
DELETE_STATEMENT = delete(OutboxTask).where(OutboxTask.id == bindparam("task_id"))


@dataclass(frozen=True)
class LeasedTask:
    id: int
    lease_id: UUID
    task_name: str
    encrypted_arguments: bytes
    # Includes this attempt.
    attempt_count: int


async def claim_batch(engine: AsyncEngine, *, lease_id: UUID) -> list[LeasedTask]:
    """Lease the oldest due rows of each registered task, so that one task's backlog does not delay another task."""
    async with engine.begin() as connection:
        await connection.execute(CLAIM_LOCK_STATEMENT)
        current_time = get_current_time()
        parameters = {
            "current_time": current_time,
            "lease_id": lease_id,
            "lease_end_time": current_time + LEASE_DURATION,
            "max_batch_count": MAX_BATCHES_PER_TASK_NAME,
            "task_names": list(TASK_REGISTRY),
            "batch_sizes": [definition.batch_size for definition in TASK_REGISTRY.values()],
        }
        return [LeasedTask(*row) for row in await connection.execute(CLAIM_STATEMENT, parameters)]


async def renew_lease(engine: AsyncEngine, *, lease_id: UUID) -> None:
    statement = update(OutboxTask).filter_by(lease_id=lease_id).values(due_at=get_current_time() + LEASE_DURATION)
    async with engine.begin() as connection:
        await connection.execute(statement)


async def release_task(engine: AsyncEngine, task: LeasedTask, *, due_at: datetime | None) -> None:
    """End the row's lease, unless it expired and another worker has claimed the row."""
    statement = update(OutboxTask).filter_by(id=task.id, lease_id=task.lease_id).values(lease_id=None, due_at=due_at)
    async with engine.begin() as connection:
        await connection.execute(statement)


async def delete_task(engine: AsyncEngine, task: LeasedTask) -> None:
    async with engine.begin() as connection:
        await connection.execute(DELETE_STATEMENT, {"task_id": task.id})
