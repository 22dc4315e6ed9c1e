"""Runs smppServer.mjs, an independent SMPP server on loopback."""

import json
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from dev.processes import wait_until

SCRIPT_PATH = Path(__file__).with_name("smppServer.mjs")


@dataclass
class SmppServer:
    output_path: Path

    def read_events(self) -> list[dict[str, Any]]:
        complete_lines = self.output_path.read_text(encoding="utf-8").split("\n")[:-1]
        return [json.loads(line) for line in complete_lines]

    def list_requests(self, command: str) -> list[dict[str, Any]]:
        return [event for event in self.read_events() if event.get("command") == command]

    def get_settings(self) -> dict[str, str]:
        return {
            "smpp_host": "127.0.0.1",
            "smpp_port": str(self.read_events()[0]["port"]),
            "smpp_tls": "false",
            "smpp_system_id": "waykeep",
            "smpp_password": "secret",
        }


@contextmanager
def run_smpp_server(*arguments: str) -> Iterator[SmppServer]:
    with TemporaryDirectory() as directory:
        server = SmppServer(Path(directory) / "events.jsonl")
        with (
            server.output_path.open("wb") as output_file,
            subprocess.Popen(["node", SCRIPT_PATH, *arguments], stdout=output_file) as process,
        ):
            try:
                wait_until(server.read_events)
                yield server
            finally:
                process.kill()
