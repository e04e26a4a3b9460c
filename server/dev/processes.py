"""Runs servers on loopback for tests and benchmarks."""

import socket
import subprocess
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any

STARTUP_TIMEOUT_SECONDS = 90


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_for_port(process: subprocess.Popen, port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        if is_port_open(port):
            return
        time.sleep(0.1)
    raise RuntimeError(f"command={process.args} did not listen on port={port}; exit_code={process.poll()}")


@contextmanager
def run_server(command: Sequence[object], *, port: int, **popen_options: Any) -> Iterator[subprocess.Popen]:
    """Start `command`, wait until it listens on `port`, and kill it on exit."""
    with subprocess.Popen([str(argument) for argument in command], **popen_options) as process:
        try:
            wait_for_port(process, port)
            yield process
        finally:
            process.kill()
