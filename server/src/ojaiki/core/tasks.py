from datetime import timedelta

from sqlalchemy import delete

from ojaiki.core.clock import get_current_time
from ojaiki.core.context import CoreContext
from ojaiki.core.outbox import OutboxTask
from ojaiki.core.task_queue import CronSchedule, register_task

# Long enough for an operator to retry a task. Its arguments can hold a deleted user's address.
ABANDONED_TASK_RETENTION = timedelta(days=7)


@register_task(schedule=CronSchedule(hour=3, minute=30))
async def delete_abandoned_tasks(context: CoreContext) -> None:
    async with context.open_session() as db_session:
        cutoff = get_current_time() - ABANDONED_TASK_RETENTION
        await db_session.execute(delete(OutboxTask).where(OutboxTask.due_at.is_(None), OutboxTask.created_at < cutoff))
        await db_session.commit()
