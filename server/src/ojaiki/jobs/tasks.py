from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ojaiki.core.task_queue import CronSchedule, enqueue_task, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.jobs.alert_matching import notify_next_batch
from ojaiki.jobs.deadlines import close_jobs_past_deadline, remind_next_posters
from ojaiki.jobs.models import PendingAlertMatch

MAX_RESUMED_MATCHES = 500


@register_task()
async def match_job_alerts(context: AppContext, *, job_id: UUID) -> None:
    has_more = True
    while has_more:
        async with context.open_session() as db_session:
            has_more = await notify_next_batch(db_session, job_id=job_id)
            await db_session.commit()


@register_task(schedule=timedelta(minutes=1))
async def resume_alert_matching(context: AppContext) -> None:
    """Queue the jobs whose message was lost, or whose worker stopped between two batches."""
    async with context.open_session() as db_session:
        statement = select(PendingAlertMatch.job_id).order_by(PendingAlertMatch.created_at).limit(MAX_RESUMED_MATCHES)
        for job_id in await db_session.scalars(statement):
            enqueue_task(db_session, match_job_alerts, job_id=job_id)
        await db_session.commit()


@register_task(schedule=timedelta(hours=1))
async def close_expired_jobs(context: AppContext) -> None:
    async with context.open_session() as db_session:
        await close_jobs_past_deadline(db_session)
        await db_session.commit()


# Daytime in Lagos only, because the reminder is pushed.
@register_task(schedule=CronSchedule(minute=0, hour="9-19"))
async def send_job_closing_reminders(context: AppContext) -> None:
    has_more = True
    while has_more:
        async with context.open_session() as db_session:
            has_more = await remind_next_posters(db_session)
            await db_session.commit()
