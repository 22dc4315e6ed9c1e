"""Valhalla's graph directories: their configuration, construction and loading."""

import json
import shutil
import sqlite3
import subprocess
from contextlib import closing
from copy import deepcopy
from pathlib import Path
from tempfile import NamedTemporaryFile, TemporaryDirectory
from typing import Any

from valhalla import PYVALHALLA_DIR, Actor, get_config

from waykeep.gateways.routing import GraphBuildError

DEFAULT_CONFIG: dict[str, Any] = get_config(tile_extract="", tile_dir="")
MAX_TILE_CACHE_BYTES = 256 * 1024 * 1024
MAX_ERROR_OUTPUT_LENGTH = 500


def create_config(tile_directory: Path) -> dict[str, Any]:
    config = deepcopy(DEFAULT_CONFIG)
    config["mjolnir"].update(
        tile_dir=str(tile_directory.resolve()),
        max_cache_size=MAX_TILE_CACHE_BYTES,
        # The defaults name optional inputs under /data.
        **dict.fromkeys(("traffic_extract", "landmarks", "timezone", "transit_dir"), ""),
    )
    config["additional_data"]["elevation"] = ""
    return config


def load_actor(graph_directory: Path) -> Actor:
    # Given a dict, Actor writes a temporary file that it never deletes.
    with NamedTemporaryFile("w", suffix=".json") as config_file:
        json.dump(create_config(graph_directory), config_file)
        config_file.flush()
        return Actor(Path(config_file.name))


def build_graph_directory(graph_directory: Path, roads_path: Path, drives_on_right: bool) -> None:
    """Create or replace `graph_directory`, which appears only once it is complete."""
    graph_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=graph_directory.parent, prefix="build-") as directory_name:
        tile_directory = Path(directory_name, "tiles")
        admin_database_path = Path(directory_name, "admins.sqlite").resolve()
        config_path = Path(directory_name, "valhalla.json")
        config = create_config(tile_directory)
        config["mjolnir"]["admin"] = str(admin_database_path)
        config["logging"].update(type="std_out", color=False)
        config_path.write_text(json.dumps(config))

        run_program("valhalla_build_admins", config_path, roads_path)
        set_driving_side(admin_database_path, drives_on_right)
        run_program("valhalla_build_tiles", config_path, roads_path)
        shutil.rmtree(graph_directory, ignore_errors=True)
        tile_directory.rename(graph_directory)


def set_driving_side(admin_database_path: Path, drives_on_right: bool) -> None:
    """Replace the side that Valhalla derives from the country's name."""
    with closing(sqlite3.connect(admin_database_path)) as connection, connection:
        cursor = connection.execute("UPDATE admins SET drive_on_right = ?", [drives_on_right])
        # Without a country, Valhalla silently assumes left-hand traffic.
        if cursor.rowcount == 0:
            raise GraphBuildError("the roads file has no country boundary")


def run_program(name: str, config_path: Path, roads_path: Path) -> None:
    result = subprocess.run(
        [PYVALHALLA_DIR / "bin" / name, "--config", config_path, roads_path],
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        errors="replace",
    )
    if result.returncode != 0:
        raise GraphBuildError(
            f"{name} exited with status={result.returncode}: "
            f"{result.stdout[-MAX_ERROR_OUTPUT_LENGTH:]}"
        )
