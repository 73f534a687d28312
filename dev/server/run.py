"""Runs a seeded development server with its worker and a local mail sink."""

import argparse
import asyncio
import signal
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from mail_sink import run_mail_sink
from services import check_ports, prepare_storage
from settings import (
    HOST,
    SERVER_DIRECTORY,
    Settings,
    StartupError,
    create_server_environment,
    load_settings,
)

SEED_ARGUMENTS = [str(Path(__file__).resolve().with_name("seed.py"))]
SERVER_ARGUMENTS = ["-m", "gunicorn", "--log-level=warning", "--graceful-timeout=1"]
WORKER_ARGUMENTS = ["-m", "celery", "--quiet", "--app=snugpoint_server.worker", "worker"]
STOP_TIMEOUT_SECONDS = 10


def block_sigint() -> None:
    """Make `stop_process` the only source of a child's shutdown signal.

    On Ctrl-C, the terminal and `concurrently` each send SIGINT to every descendant process, and a
    repeated signal interrupts the shutdown of Gunicorn and Celery.
    """
    signal.pthread_sigmask(signal.SIG_BLOCK, [signal.SIGINT])


@asynccontextmanager
async def run_python(arguments: list[str], environment: dict[str, str]) -> AsyncIterator[Process]:
    process = await asyncio.create_subprocess_exec(
        sys.executable, *arguments, cwd=SERVER_DIRECTORY, env=environment, preexec_fn=block_sigint
    )
    try:
        yield process
    finally:
        await stop_process(process)


async def stop_process(process: Process) -> None:
    with suppress(ProcessLookupError):
        process.terminate()
    try:
        await asyncio.wait_for(process.wait(), STOP_TIMEOUT_SECONDS)
    except TimeoutError:
        process.kill()


async def run_instance(settings: Settings) -> None:
    """Run until cancelled, or until a child process exits."""
    environment = create_server_environment(settings)
    async with run_python(SEED_ARGUMENTS, environment) as seed:
        if await seed.wait() != 0:
            raise StartupError(f"Cannot migrate and seed the database {settings.database_name}.")

    worker_options = ["--pool=solo", "--beat", f"--schedule={settings.output_directory}/schedule"]
    async with (
        run_mail_sink(settings),
        run_python([*WORKER_ARGUMENTS, *worker_options], environment) as worker,
        run_python(SERVER_ARGUMENTS, environment) as server,
    ):
        print(f"API: http://{HOST}:{settings.api_port}", flush=True)
        print(f"Last mail: http://{HOST}:{settings.mail_port}/last-mail", flush=True)
        exits = [asyncio.create_task(process.wait()) for process in (worker, server)]
        await asyncio.wait(exits, return_when=asyncio.FIRST_COMPLETED)
        process_name = "worker" if server.returncode is None else "server"
        raise StartupError(f"The {process_name} exited unexpectedly.")


async def run_until_signal(settings: Settings) -> None:
    instance = asyncio.create_task(run_instance(settings))

    def cancel_instance() -> None:
        # A second signal must not interrupt the shutdown of the child processes.
        if not instance.cancelling():
            instance.cancel()

    for signal_number in (signal.SIGHUP, signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, cancel_instance)
    with suppress(asyncio.CancelledError):
        await instance


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="first delete the database, files and rate limits"
    )
    arguments = parser.parse_args()
    try:
        settings = load_settings()
        check_ports(settings)
        prepare_storage(settings, should_reset=arguments.reset)
        asyncio.run(run_until_signal(settings))
    except StartupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
