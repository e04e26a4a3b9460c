from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from ojaiki.core.database import DatabaseSession
from ojaiki.core.side_effects import TaskMessage

DEFAULT_BATCH_SIZE = 10

TaskFunction = Callable[..., Coroutine[Any, Any, None]]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)


@dataclass(frozen=True, kw_only=True)
class CronSchedule:
    """Crontab fields, in Lagos time. Only workers import Celery, so this stands for its `crontab`."""

    minute: int
    hour: int | str = "*"


@dataclass(frozen=True)
class TaskDefinition:
    function: TaskFunction
    schedule: timedelta | CronSchedule | None
    batch_size: int


TASK_REGISTRY: dict[str, TaskDefinition] = {}


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(
    *, schedule: timedelta | CronSchedule | None = None, batch_size: int = DEFAULT_BATCH_SIZE
) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Register `async def task(context, **arguments)`, to run when enqueued and on `schedule`.

    A task can run more than once, so it must be idempotent. A queued task that raises is retried with backoff; a
    scheduled run is not. One worker process runs up to `batch_size` queued calls of the task concurrently.
    """

    def register(function: TaskFunctionT) -> TaskFunctionT:
        TASK_REGISTRY[get_task_name(function)] = TaskDefinition(function, schedule, batch_size)
        return function

    return register


def enqueue_task(db_session: DatabaseSession, function: TaskFunction, **arguments: Any) -> None:
    """Store a call of `function` when `db_session` commits, in the same transaction.

    `arguments` are stored as JSON, and converted back to the types that `function` annotates.
    """
    db_session.add_side_effect(TaskMessage(get_task_name(function), arguments))
