from enum import StrEnum

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from waykeep.core.database import Model
from waykeep.core.geometry import WGS84_SRID


class PlaceCategory(StrEnum):
    LOCALITY = "locality"
    STREET = "street"
    ADDRESS = "address"
    FUEL = "fuel"
    FOOD = "food"
    HOSPITAL = "hospital"
    CLINIC = "clinic"
    BEACH = "beach"
    PHARMACY = "pharmacy"
    LODGING = "lodging"
    SHOP = "shop"
    TRANSIT = "transit"
    PARKING = "parking"
    PARK = "park"
    ATTRACTION = "attraction"
    OTHER = "other"


class Place(Model):
    """A point of interest, address, street or locality that search can return."""

    __tablename__ = "places"
    __table_args__ = (
        Index(
            "ix_places_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    category: Mapped[PlaceCategory] = mapped_column(index=True)
    street_address: Mapped[str | None]
    locality: Mapped[str | None]
    # The normalised name and its translations, separated by "|".
    search_names: Mapped[str]
    # The normalised words of the names, street_address and locality.
    search_text: Mapped[str]
    location: Mapped[WKBElement] = mapped_column(Geography("POINT", WGS84_SRID), deferred=True)


class Street(Model):
    """One named OpenStreetMap way, for reverse geocoding."""

    __tablename__ = "streets"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    is_drivable: Mapped[bool]
    line: Mapped[WKBElement] = mapped_column(Geography("LINESTRING", WGS84_SRID), deferred=True)


class Locality(Model):
    """The centre of a city, town, village or district, for reverse geocoding."""

    __tablename__ = "localities"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    location: Mapped[WKBElement] = mapped_column(Geography("POINT", WGS84_SRID), deferred=True)
