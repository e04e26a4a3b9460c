import pytest

from ojaiki.core.outbox_runner import run_due_tasks
from ojaiki.core.task_queue import get_task_name
from ojaiki.ledger_audit.tasks import run_nightly_audit
from ojaiki.worker_app import create_worker_app
from ojaiki.worker_celery import RELAY_QUEUE


@pytest.fixture
def celery_app(settings, integrations):
    with create_worker_app(settings, integrations) as celery_app:
        yield celery_app


async def test_redis_holds_one_relay_message_while_no_worker_runs(celery_app, context):
    for _ in range(5):
        celery_app.tasks[get_task_name(run_due_tasks)].apply_async()

    assert await context.redis.llen(context.build_redis_key(RELAY_QUEUE)) == 1


def test_cron_schedule_becomes_a_crontab(celery_app):
    schedule = celery_app.conf.beat_schedule[get_task_name(run_nightly_audit)]["schedule"]

    assert (schedule.hour, schedule.minute) == ({3}, {0})
