from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from ojaiki.core.clock import get_current_time
from ojaiki.core.task_queue import CronSchedule, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.models import Notification
from ojaiki.notifications.push import push_notifications

NOTIFICATION_RETENTION = timedelta(days=180)


@register_task(batch_size=50)
async def send_pushes(context: AppContext, *, notification_ids: list[UUID]) -> None:
    async with context.open_session() as db_session:
        await push_notifications(db_session, context.integrations.push_sender, notification_ids=notification_ids)
        await db_session.commit()


@register_task(schedule=CronSchedule(hour=3, minute=20))
async def delete_expired_notifications(context: AppContext) -> None:
    async with context.open_session() as db_session:
        cutoff = get_current_time() - NOTIFICATION_RETENTION
        await db_session.execute(delete(Notification).where(Notification.created_at < cutoff))
        await db_session.commit()
