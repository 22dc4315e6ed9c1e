"""Coordinate types shared by every feature. All coordinates are WGS 84."""

from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import ColumnElement, func

from waykeep.core.schemas import ApiSchema

WGS84_SRID = 4326

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# In the order of GeoJSON.
LngLat = tuple[float, float]


class Coordinates(ApiSchema):
    lat: Latitude
    lng: Longitude


def build_point(lat: float, lng: float) -> ColumnElement[Any]:
    return func.ST_SetSRID(func.ST_MakePoint(lng, lat), WGS84_SRID)
