"""The hazards of a sparse area, loaded before a path through it is known."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import ARRAY, Text, any_, bindparam, select

from waykeep.core.database import fetch_rows
from waykeep.core.geometry import LngLat
from waykeep.features.hazards.areas import BoundingBox, build_box_condition, split_path
from waykeep.features.hazards.hotspots import list_hotspots_in_box
from waykeep.features.hazards.models import Hazard, HazardType, build_active_condition
from waykeep.features.hazards.search import ROUTE_CORRIDOR_METERS

# Among more, few paths are clear, and testing one costs as much as querying it.
MAX_HAZARD_COUNT = 200

SELECT_POSITIONS = (
    select(Hazard.lng, Hazard.lat)
    .where(
        build_active_condition(),
        build_box_condition(Hazard, range_count=1),
        Hazard.type == any_(bindparam("types", type_=ARRAY(Text))),
    )
    .limit(MAX_HAZARD_COUNT + 1)
)


@dataclass(frozen=True)
class AreaSnapshot:
    area: BoundingBox
    # One around each hazard's corridor and each hotspot's circle.
    hazard_boxes: list[BoundingBox]

    def is_box_clear(self, box: BoundingBox) -> bool:
        """True proves that every path in `box` is clear."""
        return self.area.encloses(box) and not any(map(box.overlaps, self.hazard_boxes))

    def is_path_clear(self, path: Sequence[LngLat]) -> bool:
        """True proves that `list_hazards_along_path` would find nothing. False proves nothing."""
        path_box = BoundingBox.from_points(path)
        if not self.area.encloses(path_box):
            return False
        nearby_boxes = list(filter(path_box.overlaps, self.hazard_boxes))
        section_boxes = map(BoundingBox.from_points, split_path(path))
        return not any(section.overlaps(box) for section in section_boxes for box in nearby_boxes)


def load_area_snapshot(area: BoundingBox, types: Collection[HazardType]) -> AreaSnapshot | None:
    """Return None if `area` has too many hazards of `types`, or reaches the antimeridian."""
    search_box = area.expand(ROUTE_CORRIDOR_METERS)
    if search_box.west < -180 or search_box.east > 180:
        return None
    positions = fetch_rows(SELECT_POSITIONS, {**search_box.build_parameters(), "types": [*types]})
    if len(positions) > MAX_HAZARD_COUNT:
        return None
    circles = [(lng, lat, ROUTE_CORRIDOR_METERS) for lng, lat in positions]
    circles += [(spot.lng, spot.lat, spot.radius_meters) for spot in list_hotspots_in_box(area)]
    boxes = [BoundingBox(lng, lat, lng, lat).expand(radius) for lng, lat, radius in circles]
    return AreaSnapshot(area, boxes)
