import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import IO

from dev.settings import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.05

WORKER_COMMAND = [
    sys.executable,
    *("-m", "celery", "--quiet", "--app", "okawari.worker", "worker"),
    *("--without-gossip", "--without-mingle", "--without-heartbeat"),
]


def find_free_port() -> int:
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        port: int = listener.getsockname()[1]
        return port


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was not true within {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    try:
        process.wait(STOP_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        process.kill()
        process.wait()


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], output: IO[bytes] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in the server directory, with `environment` added, until the block ends."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdin=subprocess.DEVNULL,
        stdout=output,
        stderr=output,
    )
    try:
        yield process
    finally:
        stop_process(process)
