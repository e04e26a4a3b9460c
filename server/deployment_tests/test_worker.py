import asyncio
import os
import signal
import sys
from contextlib import closing

import pytest

from dev.processes import find_free_port
from dev.settings import SERVER_DIRECTORY, DevSettings
from faults.services import Service
from faults.stack import create_redis
from ojaiki.core.task_queue import create_celery_app, get_task_name
from ojaiki.integrations.tasks import send_mail

TIMEOUT_SECONDS = 60


@pytest.mark.parametrize("concurrency", [1, 2], ids=["all_processes_busy", "one_process_idle"])
async def test_worker_resumes_after_redis_crashes_during_a_task(tmp_path, concurrency):
    # Each mail task connects to this server, which never answers.
    connections = asyncio.Queue()
    mail_server = await asyncio.start_server(lambda _reader, writer: connections.put_nowait(writer), "127.0.0.1")
    redis_port = find_free_port()
    redis_url = f"redis://127.0.0.1:{redis_port}/0"
    fakes_url = f"http://127.0.0.1:{mail_server.sockets[0].getsockname()[1]}"
    popen_options = {"cwd": SERVER_DIRECTORY, "env": os.environ | {"REDIS_URL": redis_url, "FAKES_URL": fakes_url}}
    command = [sys.executable, "-m", "celery", "-A", "dev.worker", "worker", "--concurrency", concurrency]

    async def start_mail_task():
        arguments = {"to": "ada@example.com", "subject": "Hello", "paragraphs": [], "code": None}
        with create_celery_app(DevSettings(redis_url=redis_url)) as celery_app:
            celery_app.send_task(get_task_name(send_mail), kwargs=arguments)
        return await asyncio.wait_for(connections.get(), TIMEOUT_SECONDS)

    with (
        closing(mail_server),
        closing(create_redis(tmp_path, port=redis_port)) as redis,
        closing(Service("worker", command, tmp_path, popen_options=popen_options)) as worker,
    ):
        await asyncio.gather(redis.start_process(), worker.start_process())
        with closing(await start_mail_task()):
            # Lets an idle process poll for its next task.
            await asyncio.sleep(2)
            await redis.stop_process(signal.SIGKILL)
        # The task ends with its connection, and cannot be acknowledged.
        await asyncio.sleep(8)
        await redis.start_process()
        (await start_mail_task()).close()

        assert "Unrecoverable error" not in worker.log_path.read_text()
