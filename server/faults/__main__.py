"""Drives money operations while processes and Paystack fail, then checks for lost or doubled money and lost tasks."""

import asyncio
import shutil
import signal
import socket
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from faults.report import Report
from faults.scenario import Options, Scenario
from faults.stack import Stack

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def run_scenario(options: Options, *, timeout_seconds: int, log_directory: Path | None) -> Report:
    main_task = asyncio.current_task()
    assert main_task
    # The services lead their own sessions, so only the clean-up below ends them.
    for stop_signal in (signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(stop_signal, main_task.cancel)
    with (
        TemporaryDirectory(prefix="ojaiki-faults-") as directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
        closing(Stack(Path(directory), fakes_url=f"http://127.0.0.1:{listener.getsockname()[1]}")) as stack,
    ):
        scenario = Scenario(stack, options)
        try:
            async with asyncio.timeout(timeout_seconds):
                return await scenario.run_phases(listener)
        except TimeoutError as error:
            error.add_note(f"{timeout_seconds=} passed at operation_count={scenario.journal.operation_count}")
            raise
        finally:
            if log_directory:
                copy_logs(stack, log_directory)


def copy_logs(stack: Stack, log_directory: Path) -> None:
    log_directory.mkdir(parents=True, exist_ok=True)
    for log_path in stack.directory.glob("*.log"):
        shutil.copy(log_path, log_directory)


@cli.command(help=__doc__)
def run_fault_test(
    operations: Annotated[int, typer.Option(min=500, help="Minimum of acknowledged operations.")] = 10_000,
    rounds: Annotated[int, typer.Option(min=1, help="How often each process fault occurs.")] = 4,
    clients: Annotated[int, typer.Option(min=1, help="Concurrent clients.")] = 24,
    seed: Annotated[int, typer.Option(help="Seeds the operations and the faults.")] = 1,
    recovery_timeout: Annotated[int, typer.Option(help="Seconds in which every payment and task must finish.")] = 240,
    timeout: Annotated[int, typer.Option(help="Seconds for the whole run.")] = 1200,
    log_directory: Annotated[Path | None, typer.Option(help="Receives a copy of each process's log.")] = None,
) -> None:
    options = Options(operations, rounds, clients, seed, recovery_timeout)
    typer.echo(f"Running {options}")
    report = asyncio.run(run_scenario(options, timeout_seconds=timeout, log_directory=log_directory))
    typer.echo(report.format_summary())
    raise typer.Exit(1 if report.violations else 0)


cli()
