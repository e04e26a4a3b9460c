from datetime import timedelta

from sqlalchemy import select, update

from ojaiki.core.clock import get_current_time, get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.jobs.models import Job, JobStatus
from ojaiki.jobs.predicates import build_listed_filter
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification

REMINDERS_PER_BATCH = 200
# Someone who has just posted needs no reminder of the deadline that they chose.
MIN_AGE_FOR_REMINDER = timedelta(hours=12)


async def close_jobs_past_deadline(db_session: DatabaseSession) -> None:
    """Queries compare the deadline themselves. Closing keeps the partial indexes on open jobs small."""
    is_expired = (Job.status == JobStatus.OPEN) & (Job.deadline < get_lagos_date())
    await db_session.execute(update(Job).where(is_expired).values(status=JobStatus.CLOSED))


async def remind_next_posters(db_session: DatabaseSession) -> bool:
    """Tell posters, once per deadline, that a job closes today or tomorrow. Return whether more may remain."""
    today = get_lagos_date()
    statement = (
        select(Job)
        .where(
            build_listed_filter(),
            Job.deadline <= today + timedelta(days=1),
            Job.reminded_deadline.is_distinct_from(Job.deadline),
            Job.created_at <= get_current_time() - MIN_AGE_FOR_REMINDER,
        )
        .limit(REMINDERS_PER_BATCH)
        .with_for_update(key_share=True, skip_locked=True)
    )
    jobs = (await db_session.scalars(statement)).all()
    for job in jobs:
        job.reminded_deadline = job.deadline
        await create_notification(
            db_session,
            user_id=job.poster_id,
            kind=NotificationKind.JOB_CLOSING,
            title=f"Your {job.kind} closes {'today' if job.deadline == today else 'tomorrow'}",
            body=f"Still hiring for “{job.title}”? Edit it to extend the deadline.",
            target=NotificationTarget(TargetType.JOB, job.id),
        )
    return len(jobs) == REMINDERS_PER_BATCH
