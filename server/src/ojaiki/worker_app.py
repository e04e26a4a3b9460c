import asyncio
from datetime import timedelta
from functools import cache, partial
from typing import Any

from celery import Celery
from celery.schedules import crontab

from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.outbox_runner import run_due_tasks
from ojaiki.core.settings import Settings
from ojaiki.core.task_queue import TASK_REGISTRY, CronSchedule, TaskFunction, enqueue_task, get_task_name
from ojaiki.discovery import import_domain_modules
from ojaiki.integrations.context import AppContext, Integrations
from ojaiki.worker_celery import RelayTask, create_celery_app

RELAY_INTERVAL = timedelta(seconds=0.5)


async def move_to_outbox(function: TaskFunction, context: AppContext, /, **arguments: Any) -> None:
    """Store a task that arrived as a Celery message, which is how release 1.0.0 queues it."""
    async with context.open_session() as db_session:
        enqueue_task(db_session, function, **arguments)
        await db_session.commit()


def build_beat_entry(task_name: str, schedule: timedelta | CronSchedule) -> dict[str, Any]:
    if isinstance(schedule, CronSchedule):
        return {"task": task_name, "schedule": crontab(minute=schedule.minute, hour=schedule.hour)}
    # A message expires when the next one is sent, so workers run the task once after an outage.
    return {"task": task_name, "schedule": schedule, "options": {"expires": schedule.total_seconds()}}


def create_worker_app(settings: Settings, integrations: Integrations) -> Celery:
    import_domain_modules("models")
    import_domain_modules("tasks")
    settings = settings.model_copy(update={"database_pool_size": settings.worker_database_pool_size})
    celery_app = create_celery_app(settings)

    @cache
    def get_process_state() -> tuple[asyncio.Runner, AppContext]:
        # Created on first use, after the fork: pooled connections belong to one process and one event loop.
        return asyncio.Runner(), AppContext(settings, RedisDispatcher(settings), integrations)

    def add_task(task_name: str, function: TaskFunction, **options: Any) -> None:
        def run_task(**arguments: Any) -> None:
            runner, context = get_process_state()
            runner.run(function(context, **arguments))

        celery_app.task(run_task, name=task_name, shared=False, **options)

    relay_name = get_task_name(run_due_tasks)
    add_task(relay_name, run_due_tasks, base=RelayTask)
    celery_app.conf.beat_schedule[relay_name] = {"task": relay_name, "schedule": RELAY_INTERVAL}
    for task_name, definition in TASK_REGISTRY.items():
        if definition.schedule:
            add_task(task_name, definition.function)
            celery_app.conf.beat_schedule[task_name] = build_beat_entry(task_name, definition.schedule)
        else:
            add_task(task_name, partial(move_to_outbox, definition.function))
    return celery_app
