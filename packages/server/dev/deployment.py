"""The production commands, run on loopback for benchmarks and process-level tests."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory

import flask_migrate
import requests
from aiosmtpd.controller import Controller
from flask import Flask

from dev.databases import create_temporary_database
from dev.fakes.gateways import SentMessage
from dev.inbox import SmtpSink
from dev.settings import DevSettings
from waykeep.app import create_app
from waykeep.core.config import Settings
from waykeep.core.database import db
from waykeep.dependencies import create_production_dependencies

SERVER_DIRECTORY = Path(__file__).parents[1]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} is false after timeout_seconds={timeout_seconds}")
        time.sleep(0.02)


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@dataclass
class Deployment:
    """`app` runs in this process on the same database, to insert and inspect rows."""

    environment: dict[str, str]
    app: Flask
    emails: list[SentMessage]
    log_path: Path
    processes: list[subprocess.Popen[bytes]] = field(default_factory=list)

    def start_process(self, module: str, *arguments: str) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-m", module, *arguments],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self.processes.append(process)
        return process

    def start_api(self) -> str:
        """Return the base URL of a new API process, once it answers."""
        port = find_free_port()
        self.start_process("gunicorn", "--bind", f"127.0.0.1:{port}", "wsgi:app")
        wait_until(lambda: is_port_open(port))
        url = f"http://127.0.0.1:{port}"
        requests.get(f"{url}/api/region", timeout=60)
        return url

    def stop_processes(self) -> None:
        for process in self.processes:
            kill_process_group(process)


@contextmanager
def create_deployment(**environment_overrides: str) -> Iterator[Deployment]:
    """Yield a migrated temporary database and an SMTP sink, inside an app context."""
    with ExitStack() as stack:
        data_directory = stack.enter_context(TemporaryDirectory())
        emails: list[SentMessage] = []
        smtp_server = Controller(SmtpSink(emails), hostname="127.0.0.1", port=find_free_port())
        smtp_server.start()
        stack.callback(smtp_server.stop)
        environment = {
            "SECRET_KEY": token_hex(32),
            "REDIS_URL": str(DevSettings().redis_url),
            "REDIS_KEY_PREFIX": f"waykeep-temporary-{token_hex(6)}",
            "PUBLIC_URL": "https://waykeep.example",
            "DATA_DIRECTORY": data_directory,
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(smtp_server.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "alerts@waykeep.example",
            "ADDRESS_RATE_LIMIT_FACTOR": "1000",
            **environment_overrides,
        }
        if "DATABASE_URL" not in environment:
            environment["DATABASE_URL"] = stack.enter_context(create_temporary_database())
        settings = Settings.model_validate(
            {key.lower(): value for key, value in environment.items()}
        )
        app = create_app(settings, create_production_dependencies(settings))
        stack.enter_context(app.app_context())
        stack.callback(db.engine.dispose)
        flask_migrate.upgrade()
        deployment = Deployment(environment, app, emails, Path(data_directory) / "processes.log")
        stack.callback(deployment.stop_processes)
        yield deployment
