import asyncio
from datetime import timedelta
from random import Random

import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.jobs import alert_matching
from ojaiki.jobs.listings import search_jobs
from ojaiki.jobs.predicates import FILTER_CONDITIONS
from ojaiki.jobs.schemas import JobFilters, JobSearch
from ojaiki.jobs.tasks import match_job_alerts, resume_alert_matching
from tests.factories.jobs import GIG_FIELDS, create_alert, create_job
from tests.factories.notifications import list_notifications
from tests.factories.users import create_block, create_user

FILTER_VALUES = {
    "query": ["dispatch rider", "tailor", "remote, design", "NYSC", "abj"],
    "kind": ["job", "gig"],
    "type": ["full_time", "contract", "remote", "project"],
    "is_remote": [True, False],
    "category": ["design", "logistics"],
    "state": ["Lagos", "Abuja (FCT)"],
    "city": ["Ikeja", "Wuse"],
    "min_salary_kobo": [5_000_000, 8_500_000, 20_000_000],
    "max_salary_kobo": [8_500_000, 20_000_000],
}
JOB_FIELDS = [
    {"title": "Delivery rider", "category": "logistics", "salary_max_kobo": 500_000, "salary_period": "day"},
    {"title": "Fashion designer", "category": "design", "type": "contract", "state": "Abuja (FCT)", "city": "Wuse"},
    {"title": "Corper", "type": "remote", "state": None, "city": None, "salary_min_kobo": 7_700_000},
    {"title": "Product designer", "category": "design", "is_remote": True, "salary_max_kobo": 60_000_000},
    {"title": "Logo for a bakery", "is_remote": True, **GIG_FIELDS},
    {"title": "Shop sign", "state": "Abuja (FCT)", "city": "Garki", **GIG_FIELDS},
]


async def list_notified_job_ids(db_session, user):
    """Return a job's id once for each time that it reached the inbox, counting grouped repeats."""
    notifications = await list_notifications(db_session, user)
    return sorted(item.target_id for item in notifications for _ in range(item.event_count))


def count_queued_pushes(dispatcher):
    return sum(len(message.arguments.get("notification_ids", [])) for message in dispatcher.task_messages)


def test_every_filter_has_a_condition():
    assert {"query", *FILTER_CONDITIONS} == set(JobFilters.model_fields) == set(FILTER_VALUES)


async def test_alerts_deliver_the_jobs_that_the_same_search_finds(db_session, poster, run_queued_tasks):
    random = Random(1)
    single_filters = [{name: value} for name, values in FILTER_VALUES.items() for value in values]
    combined_filters = [random.choice(single_filters) | random.choice(single_filters) for _ in range(20)]
    filters_by_user = {await create_user(db_session): filters for filters in [{}, *single_filters, *combined_filters]}
    for user, filters in filters_by_user.items():
        await create_alert(db_session, user, **filters)

    for fields in JOB_FIELDS:
        await create_job(db_session, poster, **fields)
    await run_queued_tasks()

    for user, filters in filters_by_user.items():
        page = await search_jobs(db_session, viewer_id=user.id, search=JobSearch(**filters))
        assert await list_notified_job_ids(db_session, user) == sorted(job.id for job in page.items), filters
        assert filters not in single_filters or 0 < len(page.items) < len(JOB_FIELDS), filters


async def test_job_matching_two_alerts_notifies_owner_once(db_session, seeker, run_queued_tasks):
    await create_alert(db_session, seeker, query="remote, design")
    await create_alert(db_session, seeker, kind="gig")

    gig = await create_job(db_session, is_remote=True, **GIG_FIELDS)
    await run_queued_tasks()

    assert await list_notified_job_ids(db_session, seeker) == [gig.id]


async def test_poster_and_blocked_user_are_not_notified(db_session, poster, seeker, run_queued_tasks):
    await create_alert(db_session, poster)
    await create_alert(db_session, seeker)
    await create_block(db_session, blocker=seeker, blocked=poster)

    await create_job(db_session, poster)
    await run_queued_tasks()

    assert await list_notifications(db_session, poster) == await list_notifications(db_session, seeker) == []


async def test_lost_queue_message_is_recovered(db_session, context, dispatcher, seeker, run_queued_tasks):
    await create_alert(db_session, seeker)
    job = await create_job(db_session)
    dispatcher.task_messages.clear()

    await resume_alert_matching(context)
    await run_queued_tasks()

    assert await list_notified_job_ids(db_session, seeker) == [job.id]


async def test_interrupted_and_duplicated_tasks_notify_each_owner_once(db_session, context, monkeypatch):
    monkeypatch.setattr(alert_matching, "USERS_PER_BATCH", 2)
    users = [await create_user(db_session) for _ in range(5)]
    for user in users:
        await create_alert(db_session, user)
    job = await create_job(db_session)
    await alert_matching.notify_next_batch(db_session, job_id=job.id)
    await db_session.commit()

    await asyncio.gather(*(match_job_alerts(context, job_id=job.id) for _ in range(3)))

    assert [await list_notified_job_ids(db_session, user) for user in users] == [[job.id]] * 5


async def test_alert_pushes_once_an_hour_while_inbox_gets_every_match(db_session, context, dispatcher, seeker):
    await create_alert(db_session, seeker)
    start_time = get_current_time()
    push_counts = []

    for elapsed_minutes in (0, 59, 60):
        with time_machine.travel(start_time + timedelta(minutes=elapsed_minutes), tick=False):
            job = await create_job(db_session)
            await match_job_alerts(context, job_id=job.id)
        push_counts.append(count_queued_pushes(dispatcher))

    assert push_counts == [1, 1, 2]
    assert len(await list_notifications(db_session, seeker)) == 3
