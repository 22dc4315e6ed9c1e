"""The road tables as an OpenStreetMap file, and the routing graph that is built from it."""

from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import mutable
from sqlalchemy import func, select, text

from waykeep.core.database import db
from waykeep.dependencies import get_dependencies
from waykeep.features.region_import.errors import RegionImportError
from waykeep.features.regions.countries import get_country_name
from waykeep.features.regions.models import DrivingSide, Region, RoadRelation, RoadWay
from waykeep.gateways.routing import GraphBuildError

STREAMING_OPTIONS = {"yield_per": 2000}
# Includes the ways that continue beyond the region's bounds.
BOUNDARY_MARGIN_DEGREES = 0.5

NODES_QUERY = text("""
    SELECT DISTINCT ON (node.id) node.id, node.lat, node.lng, road_nodes.tags
    FROM road_ways
    CROSS JOIN unnest(node_ids, node_lats, node_lngs) AS node (id, lat, lng)
    LEFT JOIN road_nodes ON road_nodes.id = node.id
    ORDER BY node.id
""")


def build_routing_graph(region: Region) -> None:
    with TemporaryDirectory() as directory_name:
        roads_path = Path(directory_name, "roads.osm.pbf")
        with osmium.SimpleWriter(roads_path) as writer:
            write_roads(writer, region)
        try:
            get_dependencies().routing_service.build_graph(
                region.id, roads_path, drives_on_right=region.driving_side is DrivingSide.RIGHT
            )
        except GraphBuildError as error:
            raise RegionImportError(f"the routing graph could not be built: {error}") from error


def write_roads(writer: osmium.SimpleWriter, region: Region) -> None:
    """Write nodes, ways and relations in id order, each followed by its part of a boundary.

    The router takes the driving side and the national access rules from a complete country
    boundary, which most extracts lack.
    """
    node_id = 0
    for node_id, lat, lng, tags in db.session.execute(
        NODES_QUERY, execution_options=STREAMING_OPTIONS
    ):
        writer.add_node(mutable.Node(id=node_id, location=(lng, lat), tags=tags or {}))
    corners = dict(enumerate(list_boundary_corners(region), start=node_id + 1))
    for corner_id, location in corners.items():
        writer.add_node(mutable.Node(id=corner_id, location=location))

    ways = select(RoadWay.id, RoadWay.node_ids, RoadWay.tags).order_by(RoadWay.id)
    way_id = 0
    for way_id, node_ids, tags in db.session.execute(ways, execution_options=STREAMING_OPTIONS):
        writer.add_way(mutable.Way(id=way_id, nodes=node_ids, tags=adapt_way_tags(tags)))
    boundary_way_id = way_id + 1
    writer.add_way(mutable.Way(id=boundary_way_id, nodes=[*corners, min(corners)]))

    for relation in db.session.scalars(select(RoadRelation).order_by(RoadRelation.id)):
        members = [tuple(member) for member in relation.members]
        writer.add_relation(mutable.Relation(id=relation.id, members=members, tags=relation.tags))
    writer.add_relation(
        mutable.Relation(
            id=(db.session.scalar(select(func.max(RoadRelation.id))) or 0) + 1,
            members=[("w", boundary_way_id, "outer")],
            tags=build_boundary_tags(region.country_code),
        )
    )


def adapt_way_tags(tags: dict[str, str]) -> dict[str, str]:
    omitted_keys = set()
    # Valhalla leaves areas out of the graph. As a line, a square's outline is walkable.
    if tags.get("highway") == "pedestrian":
        omitted_keys.add("area")
    # An instruction would otherwise read "onto Triq Enrico Mizzi/10/12/13".
    if "name" in tags and tags.get("highway") != "motorway":
        omitted_keys.update(("ref", "int_ref"))
    return {key: value for key, value in tags.items() if key not in omitted_keys}


def list_boundary_corners(region: Region) -> list[tuple[float, float]]:
    west = max(region.west - BOUNDARY_MARGIN_DEGREES, -180)
    south = max(region.south - BOUNDARY_MARGIN_DEGREES, -90)
    east = min(region.east + BOUNDARY_MARGIN_DEGREES, 180)
    north = min(region.north + BOUNDARY_MARGIN_DEGREES, 90)
    return [(west, south), (east, south), (east, north), (west, north)]


def build_boundary_tags(country_code: str) -> dict[str, str]:
    return {
        "type": "boundary",
        "boundary": "administrative",
        "admin_level": "2",
        "ISO3166-1": country_code,
        # Valhalla skips the boundary whose name is "France", and finds access rules by name:en.
        "name": country_code,
        "name:en": get_country_name(country_code),
    }
