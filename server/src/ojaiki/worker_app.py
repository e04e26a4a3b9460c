import asyncio
from functools import cache
from typing import Any

from celery import Celery
from celery.worker.consumer import Consumer

from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.settings import Settings
from ojaiki.core.task_queue import TASK_REGISTRY, TaskDefinition, create_celery_app
from ojaiki.discovery import import_domain_modules
from ojaiki.integrations.context import AppContext, Integrations

MAX_TASK_RETRIES = 8


class ReconnectingConsumer(Consumer):  # type: ignore[misc]
    def on_connection_error_after_connected(self, exc: Exception) -> None:
        # Celery would fail to requeue the running tasks over the lost connection, and then write their arguments,
        # which include emailed codes, to a temporary file.
        if self.task_consumer:
            self.task_consumer.channel.do_restore = False
        super().on_connection_error_after_connected(exc)


def create_worker_app(settings: Settings, integrations: Integrations) -> Celery:
    import_domain_modules("models")
    import_domain_modules("tasks")
    celery_app = create_celery_app(settings)
    celery_app.conf.worker_consumer = f"{__name__}:{ReconnectingConsumer.__name__}"

    @cache
    def get_process_state() -> tuple[asyncio.Runner, AppContext]:
        # Created on first use, after the fork: pooled connections belong to one process and one event loop.
        return asyncio.Runner(), AppContext(settings, RedisDispatcher(settings), integrations)

    def add_task(task_name: str, definition: TaskDefinition) -> None:
        def run_task(**arguments: Any) -> None:
            runner, context = get_process_state()
            runner.run(definition.function(context, **arguments))

        # A periodic task is not retried, because its next run selects the same rows.
        max_retries = 0 if definition.schedule else MAX_TASK_RETRIES
        celery_app.task(run_task, name=task_name, autoretry_for=(Exception,), retry_backoff=2, max_retries=max_retries)
        if definition.schedule:
            celery_app.conf.beat_schedule[task_name] = {"task": task_name, "schedule": definition.schedule}

    for task_name, definition in TASK_REGISTRY.items():
        add_task(task_name, definition)
    return celery_app
