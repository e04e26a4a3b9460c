"""One run: load under faults, graceful shutdown, recovery, then the checks."""

import asyncio
import socket
import time
from contextlib import aclosing, suppress
from dataclasses import dataclass
from random import Random

import httpx

from faults.client import RetryingClient
from faults.deliveries import Deliveries, find_delivery_violations
from faults.injection import inject_faults
from faults.journal import Journal
from faults.journal_checks import find_journal_violations
from faults.members import create_members
from faults.paystack import FaultyPaystack
from faults.provider_checks import find_provider_violations
from faults.provider_server import CheckoutGate, create_provider_app, serve_app
from faults.report import Report
from faults.services import wait_until
from faults.shutdown import check_graceful_shutdown
from faults.stack import Stack
from faults.workload import Workload
from ojaiki.core.context import CoreContext
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.discovery import import_domain_modules
from ojaiki.ledger_audit.service import audit_ledger

REQUEST_TIMEOUT_SECONDS = 60
# Keeps each member far below the hourly limits on fundings, campaigns and proofs.
OPERATIONS_PER_MEMBER = 30
MIN_MEMBER_COUNT = 100


@dataclass(frozen=True)
class Options:
    operation_count: int
    round_count: int
    client_count: int
    seed: int
    recovery_timeout_seconds: int


def create_http_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)


class Scenario:
    def __init__(self, stack: Stack, options: Options) -> None:
        self.stack = stack
        self.options = options
        self.journal = Journal()
        self.context = CoreContext(stack.settings, RedisDispatcher(stack.settings))
        self.http_client = create_http_client()
        self.client = RetryingClient(self.http_client, stack.api_urls, self.journal, self.create_random("client"))
        self.paystack = FaultyPaystack(
            base_url=f"{stack.settings.fakes_url}/paystack",
            state_path=stack.directory / "paystack.json",
            client=self.client,
            random=self.create_random("paystack"),
        )
        self.deliveries = Deliveries()
        self.gate = CheckoutGate()
        self.gate.is_open.set()

    def create_random(self, purpose: str) -> Random:
        return Random(f"{self.options.seed}:{purpose}")

    async def run_phases(self, provider_listener: socket.socket) -> Report:
        import_domain_modules("models")
        provider_app = create_provider_app(self.paystack, self.deliveries, self.gate)
        async with serve_app(provider_app, provider_listener), aclosing(self.http_client):
            await self.stack.start_services()
            member_count = max(self.options.operation_count // OPERATIONS_PER_MEMBER, MIN_MEMBER_COUNT)
            async with self.context.open_session() as db_session:
                members = await create_members(db_session, member_count=member_count)
            # The pooled connection would not survive the faults.
            await self.context.engine.dispose()

            load_start_time = time.monotonic()
            workload = Workload(self.client, self.paystack, self.journal, members, self.create_random("workload"))
            await self.run_load(workload)
            recovery_start_time = time.monotonic()
            self.paystack.end_faults()
            # A pooled connection could expire under this request, which is not retried.
            async with create_http_client() as http_client:
                await check_graceful_shutdown(self.stack, http_client, self.gate, self.journal, members[0])
            await self.wait_for_settlement()
            recovery_seconds = time.monotonic() - recovery_start_time
            violations = await self.find_violations()
            await self.context.close()
        load_seconds = recovery_start_time - load_start_time
        return Report(self.journal, self.paystack, self.deliveries, violations, load_seconds, recovery_seconds)

    async def run_load(self, workload: Workload) -> None:
        stop_event = asyncio.Event()
        async with asyncio.TaskGroup() as task_group:
            status_task = task_group.create_task(self.paystack.apply_due_statuses())
            for _ in range(self.options.client_count):
                task_group.create_task(workload.run_client(stop_event))
            await inject_faults(
                self.stack,
                self.journal,
                self.create_random("faults"),
                operation_count=self.options.operation_count,
                round_count=self.options.round_count,
            )
            stop_event.set()
            status_task.cancel()

    async def wait_for_settlement(self) -> None:
        """Leave open payments and tasks to webhooks and the worker. The checks report any that remain."""

        async def is_settled() -> bool:
            async with self.context.open_read_session() as db_session:
                return (
                    self.paystack.is_idle
                    and not await find_provider_violations(db_session, self.paystack.state)
                    and not await find_delivery_violations(db_session, self.deliveries)
                )

        with suppress(TimeoutError):
            async with asyncio.timeout(self.options.recovery_timeout_seconds):
                await wait_until(is_settled, interval_seconds=1)

    async def find_violations(self) -> list[str]:
        for service in self.stack.services:
            service.get_running_process()
        deadlock_count = self.stack.postgresql.log_path.read_text().count("deadlock detected")
        # Celery logs this before a shutdown that can outlast the run, or that a later fault can hide.
        worker_failure_count = self.stack.worker.log_path.read_text().count("Unrecoverable error")
        async with self.context.open_read_session() as db_session:
            return [
                *map(str, await audit_ledger(db_session)),
                *await find_provider_violations(db_session, self.paystack.state),
                *await find_delivery_violations(db_session, self.deliveries),
                *await find_journal_violations(db_session, self.journal, self.paystack.state),
                *([f"no_deadlock: PostgreSQL logged {deadlock_count=}"] if deadlock_count else []),
                *([f"worker_survives: Celery logged {worker_failure_count=}"] if worker_failure_count else []),
            ]
