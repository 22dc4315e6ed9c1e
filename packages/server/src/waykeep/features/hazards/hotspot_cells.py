"""The four overlapping grids in which crashes are counted, and the merging of their cells."""

import math
from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from waykeep.core.distance import METERS_PER_DEGREE, calculate_distance_meters
from waykeep.core.geometry import Coordinates
from waykeep.features.hazards.areas import wrap_longitude
from waykeep.features.hazards.schemas import HotspotResponse

CELL_SIZE_METERS = 250
HALF_CELL_DEGREES = CELL_SIZE_METERS / 2 / METERS_PER_DEGREE
# Exceeds the number of half cells along the equator.
CELL_IDS_PER_ROW = 1_000_000

MIN_RADIUS_METERS = 50
RADIUS_MARGIN_METERS = 20


class Crash(NamedTuple):
    """Has only primitive fields, because merging hashes and compares each crash many times."""

    reported_at_seconds: float
    report_id: str
    lat: float
    lng: float


def list_cell_ids(lat: float, lng: float) -> list[int]:
    """Return the four cells that contain the point.

    A cell starts at every half cell in both directions, which is equivalent to four grids offset
    by half a cell. Any crashes within 125 m of each other therefore share a cell.
    """
    last_row = math.floor((lat + 90) / HALF_CELL_DEGREES)
    cell_ids = []
    for row in (last_row - 1, last_row):
        # Rows have fewer columns toward the poles, so that cells stay square.
        row_center_lat = (row + 1) * HALF_CELL_DEGREES - 90
        row_length_degrees = 360 * math.cos(math.radians(row_center_lat))
        column_count = max(round(row_length_degrees / HALF_CELL_DEGREES), 2)
        last_column = math.floor((lng + 180) / 360 * column_count)
        for column in (last_column - 1, last_column):
            cell_ids.append(row * CELL_IDS_PER_ROW + column % column_count)
    return cell_ids


def merge_cells(crashes_by_cell_id: Mapping[int, set[Crash]]) -> list[HotspotResponse]:
    """Turn cells with enough crashes into hotspots, reporting overlapping cells once.

    The cell with the oldest crash absorbs the cells that share a crash with it, and that crash
    identifies the hotspot, so later crashes leave the id unchanged. Absorption is not
    transitive: a long road with many crashes becomes several hotspots of bounded size.
    """
    cell_ids_by_crash: dict[Crash, list[int]] = defaultdict(list)
    for cell_id, crashes in crashes_by_cell_id.items():
        for crash in crashes:
            cell_ids_by_crash[crash].append(cell_id)

    def get_sort_key(cell_id: int) -> tuple[Crash, int, int]:
        crashes = crashes_by_cell_id[cell_id]
        return min(crashes), -len(crashes), cell_id

    unmerged_cells = dict(crashes_by_cell_id)
    hotspots = []
    for cell_id in sorted(crashes_by_cell_id, key=get_sort_key):
        if cell_id not in unmerged_cells:
            continue
        cell_crashes = crashes_by_cell_id[cell_id]
        merged_crashes: set[Crash] = set()
        for crash in cell_crashes:
            for overlapping_cell_id in cell_ids_by_crash[crash]:
                merged_crashes |= unmerged_cells.pop(overlapping_cell_id, set())
        hotspots.append(build_hotspot(UUID(min(cell_crashes).report_id), cell_id, merged_crashes))
    return hotspots


def build_hotspot(hotspot_id: UUID, cell_id: int, crashes: set[Crash]) -> HotspotResponse:
    center = get_center(crashes)
    extent_meters = max(calculate_distance_meters(center, crash) for crash in crashes)
    return HotspotResponse(
        id=hotspot_id,
        cell_id=str(cell_id),
        lat=center.lat,
        lng=center.lng,
        radius_meters=max(math.ceil(extent_meters) + RADIUS_MARGIN_METERS, MIN_RADIUS_METERS),
        crash_count_90d=len(crashes),
        last_crash_at=datetime.fromtimestamp(max(crashes).reported_at_seconds, UTC),
    )


def get_center(crashes: set[Crash]) -> Coordinates:
    """Return the center of the crashes' bounding box, which may cross the antimeridian."""
    reference_lng = min(crashes).lng
    lng_offset = get_midrange(wrap_longitude(crash.lng - reference_lng) for crash in crashes)
    return Coordinates(
        lat=get_midrange(crash.lat for crash in crashes),
        lng=wrap_longitude(reference_lng + lng_offset),
    )


def get_midrange(values: Iterable[float]) -> float:
    sorted_values = sorted(values)
    return (sorted_values[0] + sorted_values[-1]) / 2
