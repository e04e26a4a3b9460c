from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, or_, select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.jobs.models import Job, JobAlert, PendingAlertMatch
from ojaiki.jobs.predicates import build_alert_predicate
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notifications

USERS_PER_BATCH = 1000
PUSH_INTERVAL = timedelta(hours=1)


async def claim_pushes(db_session: DatabaseSession, *, alert_ids: list[UUID]) -> set[UUID]:
    """Record a push for each alert that had none within PUSH_INTERVAL, and return the ids of their owners."""
    now = get_current_time()
    is_due = or_(JobAlert.last_pushed_at.is_(None), JobAlert.last_pushed_at <= now - PUSH_INTERVAL)
    # A locked alert is being pushed for another job.
    due_ids = select(JobAlert.id).where(JobAlert.id.in_(alert_ids), is_due).with_for_update(skip_locked=True)
    statement = update(JobAlert).where(JobAlert.id.in_(due_ids)).values(last_pushed_at=now).returning(JobAlert.user_id)
    return set(await db_session.scalars(statement, execution_options={"synchronize_session": False}))


def describe_job(job: Job) -> str:
    location = "Remote" if job.is_remote else job.city or job.state
    return " · ".join(filter(None, [job.title, job.company_name, location]))


async def notify_next_batch(db_session: DatabaseSession, *, job_id: UUID) -> bool:
    """Notify the next owners of alerts that match the job, and return whether more may remain.

    The notifications and the position commit together, so a repeated or interrupted task notifies each owner once.
    """
    pending_match = await db_session.get(
        PendingAlertMatch, job_id, with_for_update={"skip_locked": True}, populate_existing=True
    )
    if pending_match is None:
        return False
    statement = (
        select(JobAlert.user_id, func.array_agg(JobAlert.id))
        .where(Job.id == job_id, JobAlert.user_id != Job.poster_id, build_alert_predicate())
        .group_by(JobAlert.user_id)
        .order_by(JobAlert.user_id)
        .limit(USERS_PER_BATCH)
    )
    if pending_match.last_user_id:
        statement = statement.where(JobAlert.user_id > pending_match.last_user_id)
    matches = (await db_session.execute(statement)).all()
    if not matches:
        await db_session.delete(pending_match)
        return False

    job = await db_session.get_one(Job, job_id)
    matched_alert_ids = [alert_id for _, alert_ids in matches for alert_id in alert_ids]
    await create_notifications(
        db_session,
        user_ids=[match.user_id for match in matches],
        push_user_ids=await claim_pushes(db_session, alert_ids=matched_alert_ids),
        kind=NotificationKind.NEW_JOB,
        title=f"New {job.kind} for you",
        body=describe_job(job),
        target=NotificationTarget(TargetType.JOB, job_id),
    )
    pending_match.last_user_id = matches[-1].user_id
    return True
