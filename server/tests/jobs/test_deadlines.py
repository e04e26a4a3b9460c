from datetime import timedelta

import time_machine

from ojaiki.core.clock import get_current_time, get_lagos_date
from ojaiki.jobs.models import JobStatus
from ojaiki.jobs.tasks import close_expired_jobs, send_job_closing_reminders
from tests.factories.jobs import create_job
from tests.factories.notifications import list_notifications


async def create_old_job(db_session, poster, *, remaining_days, **columns):
    deadline = get_lagos_date() + timedelta(days=remaining_days)
    created_at = get_current_time() - timedelta(days=7)
    return await create_job(db_session, poster, deadline=deadline, created_at=created_at, **columns)


async def test_poster_is_reminded_once_the_day_before_the_deadline(db_session, context, poster):
    await create_old_job(db_session, poster, remaining_days=1)

    await send_job_closing_reminders(context)
    await send_job_closing_reminders(context)

    [reminder] = await list_notifications(db_session, poster)
    assert (reminder.title, reminder.event_count) == ("Your job closes tomorrow", 1)


async def test_no_reminder_for_distant_closed_or_new_job(db_session, context, poster):
    await create_old_job(db_session, poster, remaining_days=2)
    await create_old_job(db_session, poster, remaining_days=1, status=JobStatus.CLOSED)
    await create_job(db_session, poster, deadline=get_lagos_date())

    await send_job_closing_reminders(context)

    assert await list_notifications(db_session, poster) == []


async def test_extended_deadline_gets_its_own_reminder(db_session, context, poster):
    await create_old_job(db_session, poster, remaining_days=1, reminded_deadline=get_lagos_date() - timedelta(days=3))

    await send_job_closing_reminders(context)

    assert len(await list_notifications(db_session, poster)) == 1


async def test_only_jobs_past_their_deadline_are_closed(db_session, context, poster):
    jobs = [await create_old_job(db_session, poster, remaining_days=days) for days in (0, 1)]

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        await close_expired_jobs(context)

    for job in jobs:
        await db_session.refresh(job)
    assert [job.status for job in jobs] == [JobStatus.CLOSED, JobStatus.OPEN]
