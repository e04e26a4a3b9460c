import asyncio
import os
import signal
import sys
from contextlib import aclosing, closing
from secrets import token_hex

import pytest

from dev.databases import create_database, drop_database, replace_database_name
from dev.processes import find_free_port
from dev.settings import SERVER_DIRECTORY, DevSettings
from faults.services import Service
from faults.stack import SCHEDULER_COMMAND, create_redis
from ojaiki.core.context import CoreContext
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.migration import upgrade_database
from ojaiki.core.task_queue import get_task_name
from ojaiki.integrations.tasks import enqueue_mail, send_mail
from ojaiki.worker_celery import create_celery_app

TIMEOUT_SECONDS = 90
MAIL_ARGUMENTS = {"to": "ada@example.com", "subject": "Hello", "paragraphs": [], "code": None}


class Deployment:
    """Redis, the scheduler and a worker, whose mail server accepts connections and never answers."""

    def __init__(self, directory, settings, mail_connections, concurrency):
        self.settings = settings
        self.context = CoreContext(settings, RedisDispatcher(settings))
        self._mail_connections = mail_connections
        variables = {name.upper(): getattr(settings, name) for name in ["database_url", "redis_url", "fakes_url"]}
        popen_options = {"cwd": SERVER_DIRECTORY, "env": os.environ | variables}
        worker_command = f"celery -A dev.worker worker --concurrency {concurrency}"
        self.redis = create_redis(directory, port=int(settings.redis_url.rpartition(":")[2]))
        self.worker, self.scheduler = (
            Service(name, [sys.executable, "-m", *command.split()], directory, popen_options=popen_options)
            for name, command in [("worker", worker_command), ("scheduler", SCHEDULER_COMMAND)]
        )
        self.services = [self.redis, self.worker, self.scheduler]

    async def queue_mail(self):
        async with self.context.open_session() as db_session:
            enqueue_mail(db_session, **MAIL_ARGUMENTS)
            await db_session.commit()

    async def accept_mail_connection(self):
        return await asyncio.wait_for(self._mail_connections.get(), TIMEOUT_SECONDS)

    async def aclose(self):
        for service in self.services:
            service.close()
        await self.context.close()


@pytest.fixture
async def database_url():
    database_url = replace_database_name(DevSettings().database_url, f"ojaiki_worker_{token_hex(4)}")
    await create_database(database_url)
    await asyncio.to_thread(upgrade_database, database_url)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
def concurrency():
    return 1


@pytest.fixture
async def deployment(tmp_path, database_url, concurrency):
    connections = asyncio.Queue()
    mail_server = await asyncio.start_server(lambda _reader, writer: connections.put_nowait(writer), "127.0.0.1")
    settings = DevSettings(
        database_url=database_url,
        redis_url=f"redis://127.0.0.1:{find_free_port()}",
        fakes_url=f"http://127.0.0.1:{mail_server.sockets[0].getsockname()[1]}",
    )
    with closing(mail_server):
        async with aclosing(Deployment(tmp_path, settings, connections, concurrency)) as deployment:
            for service in deployment.services:
                await service.start_process()
            yield deployment


@pytest.mark.parametrize("concurrency", [1, 2], ids=["all_processes_busy", "one_process_idle"])
async def test_worker_resumes_after_redis_crashes_during_a_task(deployment):
    await deployment.queue_mail()
    with closing(await deployment.accept_mail_connection()):
        # Lets an idle process poll for its next task.
        await asyncio.sleep(2)
        await deployment.redis.stop_process(signal.SIGKILL)
    # The task fails with its connection, and its message cannot be acknowledged.
    await asyncio.sleep(8)
    await deployment.redis.start_process()

    # The retry.
    (await deployment.accept_mail_connection()).close()

    assert "Unrecoverable error" not in deployment.worker.log_path.read_text()


async def test_task_of_a_killed_worker_runs_again(deployment):
    await deployment.queue_mail()
    with closing(await deployment.accept_mail_connection()):
        await deployment.worker.stop_process(signal.SIGKILL)

    await deployment.worker.start_process()

    (await deployment.accept_mail_connection()).close()


async def test_task_that_the_previous_release_left_in_redis_runs(deployment):
    with create_celery_app(deployment.settings) as celery_app:
        celery_app.send_task(get_task_name(send_mail), kwargs=MAIL_ARGUMENTS)

    (await deployment.accept_mail_connection()).close()
