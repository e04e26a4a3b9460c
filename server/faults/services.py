"""The processes under test. A signal goes only to a process that this module started."""

import asyncio
import os
import signal
import subprocess
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

POLL_INTERVAL_SECONDS = 0.1
EXIT_TIMEOUT_SECONDS = 60

Condition = Callable[[], Awaitable[bool]]


async def wait_until(condition: Condition, *, interval_seconds: float = POLL_INTERVAL_SECONDS) -> None:
    """Poll `condition`. The caller sets the timeout."""
    while not await condition():  # noqa: ASYNC110
        await asyncio.sleep(interval_seconds)


@dataclass
class Service:
    """A process that can be signalled and started again with the same command."""

    name: str
    command: Sequence[object]
    log_directory: Path
    is_ready: Condition | None = None
    popen_options: dict[str, Any] = field(default_factory=dict)
    # Ends the process without a clean shutdown.
    crash_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen[bytes] | None = None

    @property
    def log_path(self) -> Path:
        return self.log_directory / f"{self.name}.log"

    def spawn_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                [str(argument) for argument in self.command],
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                # The process leads its own group, so that a crash includes its children.
                start_new_session=True,
                **self.popen_options,
            )

    def get_running_process(self) -> subprocess.Popen[bytes]:
        assert self._process, f"service={self.name} is stopped"
        if (exit_code := self._process.poll()) is not None:
            raise RuntimeError(f"service={self.name} exited by itself with {exit_code=}")
        return self._process

    async def start_process(self) -> None:
        async def is_started() -> bool:
            self.get_running_process()
            return self.is_ready is None or await self.is_ready()

        self.spawn_process()
        await wait_until(is_started)

    async def stop_process(self, stop_signal: signal.Signals) -> None:
        process = self.get_running_process()
        os.killpg(process.pid, stop_signal)
        await asyncio.to_thread(process.wait, EXIT_TIMEOUT_SECONDS)
        self._process = None

    def close(self) -> None:
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, self.crash_signal)
            self._process.wait(EXIT_TIMEOUT_SECONDS)
