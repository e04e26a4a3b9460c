from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from celery import Celery
from celery.schedules import crontab

from ojaiki.core.clock import LAGOS_TIMEZONE
from ojaiki.core.database import DatabaseSession
from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import TaskMessage

TaskFunction = Callable[..., Coroutine[Any, Any, None]]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)


@dataclass(frozen=True)
class TaskDefinition:
    function: TaskFunction
    schedule: timedelta | crontab | None


TASK_REGISTRY: dict[str, TaskDefinition] = {}


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(*, schedule: timedelta | crontab | None = None) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Register `async def task(context, **arguments)`, to run when enqueued and on `schedule`.

    A task can run more than once, so it must be idempotent. A queued task that raises is retried with backoff.
    A crash can lose a queued task, so work that must happen also needs a periodic task that selects its rows.
    """

    def register(function: TaskFunctionT) -> TaskFunctionT:
        TASK_REGISTRY[get_task_name(function)] = TaskDefinition(function, schedule)
        return function

    return register


def enqueue_task(db_session: DatabaseSession, function: TaskFunction, **arguments: Any) -> None:
    """Queue `function` once `db_session` commits. `arguments` are JSON values, UUIDs or datetimes."""
    db_session.add_side_effect(TaskMessage(get_task_name(function), arguments))


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("ojaiki", broker=settings.redis_url)
    celery_app.conf.update(
        # With `ack_emulation`, an acknowledgement that meets a Redis restart stalls a Celery 5.7 worker or shuts it
        # down. Without it, a killed worker loses the tasks that it holds, which periodic tasks cover.
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:", "ack_emulation": False},
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        timezone=LAGOS_TIMEZONE.key,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app
