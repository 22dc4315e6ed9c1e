"""The production commands, run on loopback for benchmarks and process-level tests."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory

import flask_migrate
import requests
from flask import Flask
from redis import Redis

from dev.databases import create_temporary_database
from dev.processes import find_free_port, is_port_open, kill_process_group, wait_until
from dev.settings import DevSettings
from dev.smtp_server import SmtpServer, run_smtp_server
from waykeep.app import create_app
from waykeep.core.config import Settings
from waykeep.core.database import close_connections
from waykeep.dependencies import create_production_dependencies

SERVER_DIRECTORY = Path(__file__).parents[1]

# The commands of docs/deployment.md.
API_COMMAND = ["gunicorn", "wsgi:app"]
WORKER_COMMAND = ["celery", "--quiet", "--app", "worker", "worker"]
BEAT_COMMAND = ["celery", "--quiet", "--app", "worker", "beat"]


@dataclass
class Deployment:
    """`app` runs in this process on the same database, to insert and inspect rows."""

    environment: dict[str, str]
    app: Flask
    smtp_server: SmtpServer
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

    def run_command(self, command: list[str], **overrides: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            [sys.executable, "-m", *command],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **self.environment, **overrides},
            capture_output=True,
            text=True,
            timeout=300,
        )

    def start_api(self, command: list[str] = API_COMMAND, port: int | None = None) -> str:
        """Return the base URL of a new API process, once it answers."""
        port = port or find_free_port()
        process = self.start_process(*command, "--bind", f"127.0.0.1:{port}")
        wait_until(lambda: is_port_open(port) or process.poll() is not None)
        url = f"http://127.0.0.1:{port}"
        try:
            requests.get(f"{url}/api/region", timeout=120)
        except requests.ConnectionError as error:
            raise RuntimeError(f"the API did not start:\n{self.read_log()}") from error
        return url

    def start_worker(self) -> subprocess.Popen[bytes]:
        return self.start_process(*WORKER_COMMAND)

    def start_beat(self) -> subprocess.Popen[bytes]:
        return self.start_process(*BEAT_COMMAND)

    def wait_for_workers(self, worker_count: int) -> None:
        wait_until(lambda: self.read_log().count(" ready.") >= worker_count)

    def read_log(self) -> str:
        return self.log_path.read_text()

    def stop_processes(self) -> None:
        for process in self.processes:
            kill_process_group(process)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(str(settings.redis_url), socket_timeout=10) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            client.delete(key)


@contextmanager
def create_deployment(**environment_overrides: str) -> Iterator[Deployment]:
    """Yield a migrated temporary database and an SMTP server, inside an app context."""
    with ExitStack() as stack:
        data_directory = stack.enter_context(TemporaryDirectory())
        smtp_server = stack.enter_context(run_smtp_server())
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
            "REQUESTS_PER_MINUTE": "1000000",
            "ADDRESS_RATE_LIMIT_FACTOR": "1000",
            # Real gateway settings in the caller's environment must not reach these processes.
            **dict.fromkeys(["MAIL_USERNAME", "MAIL_PASSWORD"], ""),
            **dict.fromkeys(["SMPP_HOST", "SMPP_SYSTEM_ID", "SMPP_PASSWORD"], ""),
            **environment_overrides,
        }
        if "DATABASE_URL" not in environment:
            environment["DATABASE_URL"] = stack.enter_context(create_temporary_database())
        settings = Settings.model_validate(
            {key.lower(): value or None for key, value in environment.items()}
        )
        stack.callback(delete_redis_keys, settings)
        app = create_app(settings, create_production_dependencies(settings))
        stack.enter_context(app.app_context())
        stack.callback(close_connections)
        flask_migrate.upgrade()
        log_path = Path(data_directory) / "processes.log"
        log_path.touch()
        deployment = Deployment(environment, app, smtp_server, log_path)
        stack.callback(deployment.stop_processes)
        yield deployment
