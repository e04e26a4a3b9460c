"""Runs the outbox's due tasks in a worker process, and decides their retries."""

import asyncio
import time
from collections import defaultdict
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID, uuid4

import structlog
from pydantic import ConfigDict, validate_call

from ojaiki.core.clock import get_current_time
from ojaiki.core.context import CoreContext
from ojaiki.core.outbox_leases import LEASE_DURATION, LeasedTask, claim_batch, delete_task, release_task, renew_lease
from ojaiki.core.task_arguments import ArgumentCipher
from ojaiki.core.task_queue import TASK_REGISTRY, TaskFunction

# With the delays below, the attempts span about two hours.
MAX_ATTEMPT_COUNT = 20
MAX_RETRY_DELAY_SECONDS = 600
TASK_TIMEOUT_SECONDS = 600
LEASE_RENEWAL_INTERVAL = LEASE_DURATION / 3
# After this long, a run claims no more batches, which frees its process for a periodic task or a shutdown.
CLAIM_PERIOD_SECONDS = 5

# By task name and arguments.
CallLocks = defaultdict[tuple[str, str], asyncio.Lock]

logger = structlog.get_logger()


async def run_due_tasks(context: CoreContext) -> None:
    end_time = time.monotonic() + CLAIM_PERIOD_SECONDS
    while time.monotonic() < end_time:
        lease_id = uuid4()
        if not (tasks := await claim_batch(context.engine, lease_id=lease_id)):
            return
        await run_batch(context, tasks, lease_id=lease_id)


async def run_batch(context: CoreContext, tasks: list[LeasedTask], *, lease_id: UUID) -> None:
    """Run `tasks` concurrently, and renew their lease until the last one ends."""
    call_locks: CallLocks = defaultdict(asyncio.Lock)
    attempts = asyncio.gather(*(attempt_task(context, task, call_locks) for task in tasks), return_exceptions=True)
    while True:
        await asyncio.wait([attempts], timeout=LEASE_RENEWAL_INTERVAL.total_seconds())
        if attempts.done():
            break
        try:
            await renew_lease(context.engine, lease_id=lease_id)
        except Exception:
            logger.exception("lease_renewal_failed", lease_id=str(lease_id))
    for task, error in zip(tasks, attempts.result(), strict=True):
        if error:
            # The row is claimed again when its lease expires.
            logger.error("task_outcome_not_stored", task_id=task.id, task_name=task.task_name, exc_info=error)


async def attempt_task(context: CoreContext, task: LeasedTask, call_locks: CallLocks) -> None:
    try:
        if task.attempt_count > MAX_ATTEMPT_COUNT:
            raise RuntimeError(f"the lease of the last of {MAX_ATTEMPT_COUNT=} attempts expired")
        arguments = ArgumentCipher(context.settings).decrypt_arguments(task.encrypted_arguments)
        # Identical calls run in turn, so that each sees the work of the last: a grouped notification is pushed once.
        async with call_locks[task.task_name, repr(arguments)], asyncio.timeout(TASK_TIMEOUT_SECONDS):
            await call_task(context, task_name=task.task_name, arguments=arguments)
    except Exception as error:
        await record_failure(context, task, error)
    else:
        await delete_task(context.engine, task)


async def call_task(context: CoreContext, *, task_name: str, arguments: dict[str, Any]) -> None:
    await add_argument_conversion(TASK_REGISTRY[task_name].function)(context, **arguments)


@cache
def add_argument_conversion(function: TaskFunction) -> TaskFunction:
    """Wrap `function` so that it converts JSON values to the types that it annotates."""
    return validate_call(config=ConfigDict(arbitrary_types_allowed=True, hide_input_in_errors=True))(function)


async def record_failure(context: CoreContext, task: LeasedTask, error: Exception) -> None:
    task_logger = logger.bind(task_id=task.id, task_name=task.task_name, attempt_count=task.attempt_count)
    if task.attempt_count < MAX_ATTEMPT_COUNT:
        task_logger.warning("task_failed", exc_info=error)
        retry_delay = timedelta(seconds=min(2**task.attempt_count, MAX_RETRY_DELAY_SECONDS))
        await release_task(context.engine, task, due_at=get_current_time() + retry_delay)
    else:
        task_logger.error("task_abandoned", exc_info=error)
        await release_task(context.engine, task, due_at=None)
