"""Small OpenStreetMap extracts. A position is (east_meters, north_meters)."""

from itertools import count

import osmium
from osmium.osm import mutable

from tests.factories.hazards import build_position


def locate(position):
    return build_position(east_meters=position[0], north_meters=position[1])


class ExtractBuilder:
    """Ways that share a position share its node."""

    def __init__(self):
        self.ids = count(1)
        self.nodes_by_position = {}
        self.ways = []
        self.relations = []

    def add_node(self, position, **tags):
        if position not in self.nodes_by_position:
            point = locate(position)
            self.nodes_by_position[position] = mutable.Node(
                id=next(self.ids), location=(point["lng"], point["lat"]), tags=tags
            )
        return self.nodes_by_position[position].id

    def add_way(self, *positions, **tags):
        node_ids = [self.add_node(position) for position in positions]
        self.ways.append(mutable.Way(id=next(self.ids), nodes=node_ids, tags=tags))
        return self.ways[-1].id

    def add_road(self, name, *positions, highway="residential", **tags):
        return self.add_way(*positions, name=name, highway=highway, **tags)

    def add_square(self, center, side_meters=40, **tags):
        """Add a closed way that runs anticlockwise."""
        half = side_meters / 2
        offsets = [(-half, -half), (half, -half), (half, half), (-half, half), (-half, -half)]
        self.add_way(*((center[0] + east, center[1] + north) for east, north in offsets), **tags)

    def add_turn_restriction(self, restriction, from_way_id, position, to_way_id):
        members = [
            ("w", from_way_id, "from"),
            ("n", self.add_node(position), "via"),
            ("w", to_way_id, "to"),
        ]
        tags = {"type": "restriction", "restriction": restriction}
        self.relations.append(mutable.Relation(id=next(self.ids), members=members, tags=tags))

    def write_file(self, path):
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node in self.nodes_by_position.values():
                writer.add_node(node)
            for way in self.ways:
                writer.add_way(way)
            for relation in self.relations:
                writer.add_relation(relation)
        return path
