"""The second pass over an extract, which copies its objects into the staging and road tables."""

from collections.abc import Callable, Iterable
from contextlib import suppress
from pathlib import Path

import osmium
from osmium.osm import Area, Node, Relation, Way
from psycopg.types.json import Jsonb

from waykeep.features.places.models import PlaceCategory
from waykeep.features.region_import import map_tags, place_tags
from waykeep.features.region_import.batch_writer import BatchWriter
from waykeep.features.region_import.extract_survey import read_tagged_objects
from waykeep.features.region_import.map_tags import FeatureAttributes, Tags
from waykeep.features.region_import.place_tags import PlaceAttributes

ROAD_NODE_KEYS = {"highway", "barrier", "railway", "access", "ford", "junction", "entrance"}
FERRY_ROUTE_TYPES = ("ferry", "shuttle_train")
FOOTWAY_CLASSES = ("path", "pedestrian")


def load_extract(path: Path, report_object: Callable[[], object]) -> None:
    """Call `report_object` once for each object that the survey counted."""
    loader = ExtractLoader()
    for osm_object in read_tagged_objects(osmium.FileProcessor(path).with_areas(), path):
        tags = dict(osm_object.tags)
        if osm_object.is_area():
            loader.add_area(osm_object, tags)
            continue
        if osm_object.is_node():
            loader.add_node(osm_object, tags)
        elif osm_object.is_way():
            loader.add_way(osm_object, tags)
        else:
            loader.add_relation(osm_object, tags)
        report_object()
    loader.flush()


class ExtractLoader:
    def __init__(self) -> None:
        self.wkb_factory = osmium.geom.WKBFactory()
        self.features = BatchWriter("staged_features", [*FeatureAttributes._fields, "geometry"])
        self.places = BatchWriter("staged_places", [*PlaceAttributes._fields, "geometry"])
        self.coastlines = BatchWriter("staged_coastlines", ["geometry"])
        self.streets = BatchWriter("streets", ["name", "is_drivable", "line"])
        self.road_nodes = BatchWriter("road_nodes", ["id", "tags"])
        self.road_relations = BatchWriter("road_relations", ["id", "tags", "members"])
        self.road_ways = BatchWriter(
            "road_ways", ["id", "tags", "node_ids", "node_lats", "node_lngs"]
        )

    def flush(self) -> None:
        for writer in (
            self.features,
            self.places,
            self.coastlines,
            self.streets,
            self.road_nodes,
            self.road_relations,
            self.road_ways,
        ):
            writer.flush()

    def add_node(self, node: Node, tags: Tags) -> None:
        if not ROAD_NODE_KEYS.isdisjoint(tags):
            self.road_nodes.add_row(node.id, Jsonb(tags))
        if node.location.valid():
            geometry = self.wkb_factory.create_point(node)
            self.add_shape(geometry, map_tags.classify_point(tags), place_tags.classify_place(tags))

    def add_way(self, way: Way, tags: Tags) -> None:
        is_road = "highway" in tags or tags.get("route") in FERRY_ROUTE_TYPES
        is_coastline = tags.get("natural") == "coastline"
        if not (is_road or is_coastline or "man_made" in tags):
            return
        # An extract that is cut without completing its ways omits the nodes beyond its edge.
        nodes = [node for node in way.nodes if node.location.valid()]
        lngs, lats = [node.lon for node in nodes], [node.lat for node in nodes]
        positions = [f"{lng} {lat}" for lng, lat in zip(lngs, lats, strict=True)]
        if len(set(positions)) < 2:
            return
        geometry = f"LINESTRING({','.join(positions)})"
        if is_road:
            self.road_ways.add_row(way.id, Jsonb(tags), [node.ref for node in nodes], lats, lngs)
        if is_coastline:
            self.coastlines.add_row(geometry)
        self.add_shape(geometry, map_tags.classify_line(tags, way.is_closed()), None)
        if tags.get("highway") in map_tags.ROAD_CLASSES and "name" in tags:
            road_class, _ = map_tags.ROAD_CLASSES[tags["highway"]]
            self.streets.add_row(tags["name"], road_class not in FOOTWAY_CLASSES, geometry)
            street = place_tags.build_place(tags["name"], PlaceCategory.STREET, tags, None)
            self.places.add_row(*street, geometry)

    def add_area(self, area: Area, tags: Tags) -> None:
        # osmium raises RuntimeError for an area whose rings do not form a valid polygon.
        with suppress(RuntimeError):
            geometry = self.wkb_factory.create_multipolygon(area)
            self.add_shape(geometry, map_tags.classify_area(tags), place_tags.classify_place(tags))

    def add_relation(self, relation: Relation, tags: Tags) -> None:
        if tags.get("type", "").startswith("restriction"):
            members = [(member.type, member.ref, member.role) for member in relation.members]
            self.road_relations.add_row(relation.id, Jsonb(tags), Jsonb(members))

    def add_shape(
        self, geometry: str, features: Iterable[FeatureAttributes], place: PlaceAttributes | None
    ) -> None:
        for feature in features:
            self.features.add_row(*feature, geometry)
        if place:
            self.places.add_row(*place, geometry)
