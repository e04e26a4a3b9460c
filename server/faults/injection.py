"""The process faults, and their schedule."""

import asyncio
import shutil
import signal
from dataclasses import dataclass
from pathlib import Path
from random import Random

from faults.journal import Journal
from faults.services import Service, wait_until
from faults.stack import Stack

MAX_DOWNTIME_SECONDS = 2


@dataclass(frozen=True)
class Fault:
    name: str
    service: Service
    stop_signal: signal.Signals
    # Deleted while the service is down.
    deleted_directory: Path | None = None


def list_faults(stack: Stack, random: Random) -> list[Fault]:
    """Return one round: each kind of fault once, in random order."""
    faults = [
        Fault("API killed", random.choice(stack.apis), signal.SIGKILL),
        Fault("worker killed", stack.worker, signal.SIGKILL),
        Fault("Redis stopped", stack.redis, signal.SIGTERM),
        Fault("Redis killed", stack.redis, signal.SIGKILL),
        Fault("Redis killed and emptied", stack.redis, signal.SIGKILL, stack.redis_data_directory),
        Fault("PostgreSQL stopped", stack.postgresql, signal.SIGINT),
        Fault("PostgreSQL crashed", stack.postgresql, stack.postgresql.crash_signal),
    ]
    random.shuffle(faults)
    return faults


async def wait_for_operations(journal: Journal, operation_count: int) -> None:
    async def is_reached() -> bool:
        return journal.operation_count >= operation_count

    await wait_until(is_reached)


async def inject_faults(
    stack: Stack, journal: Journal, random: Random, *, operation_count: int, round_count: int
) -> None:
    """Spread the faults over `operation_count` operations, so that a slow machine meets each of them under load."""
    faults = [fault for _ in range(round_count) for fault in list_faults(stack, random)]
    step = operation_count // (len(faults) + 1)
    for index, fault in enumerate(faults, start=1):
        # At least half a step follows each recovery.
        await wait_for_operations(journal, max(index * step, journal.operation_count + step // 2))
        await fault.service.stop_process(fault.stop_signal)
        if fault.deleted_directory:
            shutil.rmtree(fault.deleted_directory)
        await asyncio.sleep(random.uniform(0, MAX_DOWNTIME_SECONDS))
        await fault.service.start_process()
        journal.process_fault_counts[fault.name] += 1
    await wait_for_operations(journal, max(operation_count, journal.operation_count + step // 2))
