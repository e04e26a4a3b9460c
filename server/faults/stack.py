"""One deployment on loopback: PostgreSQL, Redis, two API processes, a worker and the scheduler."""

import asyncio
import os
import sys
from functools import partial
from pathlib import Path
from typing import Any

from redis.asyncio import Redis

from dev.databases import create_database
from dev.processes import find_free_port, is_port_open
from dev.settings import SERVER_DIRECTORY, DevSettings
from faults.postgresql import SUPERUSER_NAME, create_postgresql
from faults.services import Condition, Service
from ojaiki.core.migration import upgrade_database
from tests.settings import TEST_SECRET_KEY

API_COUNT = 2
WORKER_COMMAND = "celery --quiet -A dev.worker worker --concurrency 4 --without-mingle --without-gossip"
SCHEDULER_COMMAND = "celery --quiet -A dev.worker beat --scheduler celery.beat:Scheduler"


def build_port_condition(port: int) -> Condition:
    return partial(asyncio.to_thread, is_port_open, port)


def create_redis(directory: Path, *, port: int) -> Service:
    options = ["--bind", "127.0.0.1", "--port", port, "--dir", directory, "--save", "", "--appendonly", "yes"]
    return Service("redis", ["redis-server", *options], directory, build_port_condition(port))


class Stack:
    def __init__(self, directory: Path, *, fakes_url: str) -> None:
        self.directory = directory
        postgresql_port, redis_port = find_free_port(), find_free_port()
        self.api_ports = [find_free_port() for _ in range(API_COUNT)]
        self.api_urls = [f"http://127.0.0.1:{port}/api/v1" for port in self.api_ports]
        overrides: dict[str, Any] = {
            "database_url": f"postgresql://{SUPERUSER_NAME}@127.0.0.1:{postgresql_port}/ojaiki_faults",
            "redis_url": f"redis://127.0.0.1:{redis_port}/0",
            "secret_key": TEST_SECRET_KEY,
            "public_url": f"http://127.0.0.1:{self.api_ports[0]}",
            "fakes_url": fakes_url,
            "data_directory": str(directory / "data"),
        }
        self.settings = DevSettings(**overrides)
        self._environment = os.environ | {name.upper(): value for name, value in overrides.items()}
        self._environment["no_proxy"] = "127.0.0.1"

        self.postgresql = create_postgresql(directory, port=postgresql_port)
        self.redis_data_directory = directory / "appendonlydir"
        self.redis = create_redis(directory, port=redis_port)
        self.apis = [self._create_api(index, port) for index, port in enumerate(self.api_ports)]
        self.worker = self._create_python_service("worker", WORKER_COMMAND, self.is_worker_ready)
        self.scheduler = self._create_python_service("scheduler", SCHEDULER_COMMAND)
        self.services = [*self.apis, self.worker, self.scheduler, self.redis, self.postgresql]

    def _create_api(self, index: int, port: int) -> Service:
        command = f"uvicorn dev.main:app --port {port} --log-level warning --timeout-graceful-shutdown 30"
        return self._create_python_service(f"api-{index}", command, build_port_condition(port))

    def _create_python_service(self, name: str, command: str, is_ready: Condition | None = None) -> Service:
        popen_options = {"cwd": SERVER_DIRECTORY, "env": self._environment}
        return Service(name, [sys.executable, "-m", *command.split()], self.directory, is_ready, popen_options)

    async def is_worker_ready(self) -> bool:
        """Return whether a client waits on the queue, or has taken a task from it."""
        async with Redis.from_url(self.settings.redis_url) as redis:
            return any(client["cmd"] == "brpop" for client in await redis.client_list())

    async def start_services(self) -> None:
        await asyncio.gather(self.postgresql.start_process(), self.redis.start_process())
        await create_database(self.settings.database_url)
        await asyncio.to_thread(upgrade_database, self.settings.database_url)
        await asyncio.gather(*(service.start_process() for service in [*self.apis, self.worker, self.scheduler]))

    def close(self) -> None:
        for service in self.services:
            service.close()
