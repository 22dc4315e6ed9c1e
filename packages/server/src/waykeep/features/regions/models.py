from enum import StrEnum
from typing import Annotated, Any

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ARRAY, BigInteger, Double, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waykeep.core.database import Model, UuidPrimaryKey

WEB_MERCATOR_SRID = 3857

OsmId = Annotated[int, mapped_column(BigInteger, primary_key=True, autoincrement=False)]
OsmTags = Annotated[dict[str, str], mapped_column(JSONB)]


class DrivingSide(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class Region(Model):
    """The imported OpenStreetMap extract. There is at most one, and its id names its graph."""

    __tablename__ = "regions"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    country_code: Mapped[str]
    emergency_number: Mapped[str]
    driving_side: Mapped[DrivingSide]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]


class MapFeature(Model):
    """A shape of the vector tiles, classified as in Mapbox Streets v8."""

    __tablename__ = "map_features"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    layer: Mapped[str]
    feature_class: Mapped[str | None]
    name: Mapped[str | None]
    structure: Mapped[str | None]
    height_meters: Mapped[float | None]
    min_zoom: Mapped[int] = mapped_column(SmallInteger, index=True)
    max_zoom: Mapped[int] = mapped_column(SmallInteger)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("GEOMETRY", WEB_MERCATOR_SRID))


class RoadWay(Model):
    """A way of the road network, from which the routing graph is built."""

    __tablename__ = "road_ways"

    id: Mapped[OsmId]
    tags: Mapped[OsmTags]
    node_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    node_lats: Mapped[list[float]] = mapped_column(ARRAY(Double))
    node_lngs: Mapped[list[float]] = mapped_column(ARRAY(Double))


class RoadNode(Model):
    """The tags of a node that affects routing, such as a gate or a traffic signal."""

    __tablename__ = "road_nodes"

    id: Mapped[OsmId]
    tags: Mapped[OsmTags]


class RoadRelation(Model):
    """A turn restriction."""

    __tablename__ = "road_relations"

    id: Mapped[OsmId]
    tags: Mapped[OsmTags]
    # Each member is [type, id, role].
    members: Mapped[list[Any]] = mapped_column(JSONB)
