"""Classification of OpenStreetMap tags into the layers and classes of Mapbox Streets v8."""

import re
from collections.abc import Iterator, Mapping
from typing import NamedTuple

Tags = Mapping[str, str]

METERS_PER_BUILDING_LEVEL = 3.0
HEIGHT_PATTERN = re.compile(r"(\d{1,3}(?:\.\d+)?) ?m?")
BUILDING_MIN_ZOOM = 14
STRUCTURE_MIN_ZOOM = 13

# Each value is the class and the lowest zoom that shows it.
ROAD_CLASSES = {
    "motorway": ("motorway", 5),
    "trunk": ("trunk", 6),
    "primary": ("primary", 8),
    "secondary": ("secondary", 9),
    "tertiary": ("tertiary", 11),
    "motorway_link": ("motorway_link", 11),
    "trunk_link": ("trunk_link", 11),
    "primary_link": ("primary_link", 12),
    "secondary_link": ("secondary_link", 12),
    "tertiary_link": ("tertiary_link", 12),
    **dict.fromkeys(("residential", "unclassified", "road"), ("street", 12)),
    **dict.fromkeys(("living_street", "busway"), ("street_limited", 13)),
    "pedestrian": ("pedestrian", 13),
    "service": ("service", 14),
    "track": ("track", 14),
    **dict.fromkeys(("footway", "path", "steps", "cycleway", "bridleway"), ("path", 14)),
}
PLACE_LABEL_CLASSES = {
    "city": ("settlement", 4),
    "town": ("settlement", 8),
    "village": ("settlement", 10),
    "hamlet": ("settlement", 12),
    "suburb": ("settlement_subdivision", 11),
    "quarter": ("settlement_subdivision", 13),
    "neighbourhood": ("settlement_subdivision", 14),
}
NATURAL_LABEL_CLASSES = {
    ("place", "sea"): ("sea", 3),
    ("natural", "bay"): ("bay", 13),
    ("natural", "strait"): ("bay", 11),
    ("leisure", "marina"): ("dock", 13),
    ("harbour", "yes"): ("dock", 13),
    ("landuse", "harbour"): ("dock", 13),
    ("waterway", "dock"): ("dock", 14),
    ("natural", "water"): ("water", 13),
}
LANDUSE_CLASSES = {
    ("leisure", "park"): "park",
    ("leisure", "garden"): "park",
    ("leisure", "playground"): "park",
    ("leisure", "golf_course"): "park",
    ("landuse", "recreation_ground"): "park",
    ("landuse", "village_green"): "park",
    ("landuse", "cemetery"): "grass",
    ("landuse", "grass"): "grass",
    ("landuse", "meadow"): "grass",
    ("natural", "grassland"): "grass",
    ("natural", "heath"): "grass",
    ("natural", "scrub"): "grass",
    ("landuse", "forest"): "wood",
    ("natural", "wood"): "wood",
    ("leisure", "pitch"): "pitch",
    ("natural", "beach"): "sand",
    ("natural", "sand"): "sand",
}
WATER_TAGS = (
    ("natural", "water"),
    ("landuse", "reservoir"),
    ("waterway", "riverbank"),
    ("waterway", "dock"),
)
STRUCTURE_TYPES = ("pier", "breakwater", "groyne")


class FeatureAttributes(NamedTuple):
    layer: str
    feature_class: str | None = None
    # The import raises it for an area that is too small to see.
    min_zoom: int = 0
    name: str | None = None
    structure: str | None = None
    height_meters: float | None = None


def find_tag_match[Value](tags: Tags, values: Mapping[tuple[str, str], Value]) -> Value | None:
    """Return the value of the first (key, value) pair of `values` that `tags` has."""
    return next((value for (key, tag), value in values.items() if tags.get(key) == tag), None)


def has_feature(tags: Tags, key: str) -> bool:
    return tags.get(key, "no") != "no"


def classify_point(tags: Tags) -> Iterator[FeatureAttributes]:
    if "name" in tags and (label := PLACE_LABEL_CLASSES.get(tags.get("place", ""))):
        yield FeatureAttributes("place_label", *label, name=tags["name"])
    yield from classify_natural_label(tags)


def classify_line(tags: Tags, is_closed: bool) -> Iterator[FeatureAttributes]:
    road = ROAD_CLASSES.get(tags.get("highway", ""))
    if road and not has_feature(tags, "area") and not has_feature(tags, "indoor"):
        structure = next((key for key in ("bridge", "tunnel") if has_feature(tags, key)), "none")
        yield FeatureAttributes("road", *road, name=tags.get("name"), structure=structure)
    if tags.get("man_made") in STRUCTURE_TYPES and not is_closed:
        yield FeatureAttributes("structure", "land", STRUCTURE_MIN_ZOOM)


def classify_area(tags: Tags) -> Iterator[FeatureAttributes]:
    if tags.get("location") == "underground":
        return
    if has_feature(tags, "building"):
        height_meters = estimate_height_meters(tags)
        yield FeatureAttributes("building", None, BUILDING_MIN_ZOOM, height_meters=height_meters)
    if any(tags.get(key) == value for key, value in WATER_TAGS):
        yield FeatureAttributes("water")
    if landuse_class := find_tag_match(tags, LANDUSE_CLASSES):
        yield FeatureAttributes("landuse", landuse_class)
    if tags.get("man_made") in STRUCTURE_TYPES:
        yield FeatureAttributes("structure", "land", STRUCTURE_MIN_ZOOM)
    yield from classify_natural_label(tags)


def classify_natural_label(tags: Tags) -> Iterator[FeatureAttributes]:
    is_named_water = "name" in tags and tags.get("amenity") != "fountain"
    if is_named_water and (label := find_tag_match(tags, NATURAL_LABEL_CLASSES)):
        yield FeatureAttributes("natural_label", *label, name=tags["name"])


def estimate_height_meters(tags: Tags) -> float:
    if height := HEIGHT_PATTERN.fullmatch(tags.get("height", "")):
        return float(height[1])
    levels = tags.get("building:levels", "")
    return METERS_PER_BUILDING_LEVEL * (int(levels) if levels.isdecimal() else 1)
