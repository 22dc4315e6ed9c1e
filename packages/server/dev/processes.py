"""Ports, polling and termination for processes that tests and benchmarks start."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until[Result](predicate: Callable[[], Result], timeout_seconds: float = 90) -> Result:
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} is false after timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
    return result


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    """Kill a process that was started with `start_new_session`, and its children."""
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
