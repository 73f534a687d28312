"""Runs Gunicorn and the Celery worker as a deployment does."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {TIMEOUT_SECONDS} s.")
        time.sleep(0.05)
    return value


@contextmanager
def run_module(arguments, environment, log_path):
    with log_path.open("a") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
            process_group=0,
        )
    try:
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_gunicorn(environment, log_path, *options):
    """Yield the base URL of a server that uses gunicorn.conf.py."""
    address = f"127.0.0.1:{find_free_port()}"
    with run_module(["gunicorn", *options], {**environment, "SNUGPOINT_BIND": address}, log_path):
        wait_until(lambda: is_healthy(f"http://{address}"))
        yield f"http://{address}"


def run_worker(environment, log_path):
    arguments = ["celery", "--app=snugpoint_server.worker", "worker", "--concurrency=1"]
    return run_module([*arguments, "--loglevel=DEBUG"], environment, log_path)


def is_healthy(base_url):
    try:
        return requests.get(f"{base_url}/health", timeout=TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False
