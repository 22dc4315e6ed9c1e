from enum import StrEnum

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import BigInteger, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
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


class AmenityCategory(StrEnum):
    FUEL = PlaceCategory.FUEL
    FOOD = PlaceCategory.FOOD
    HOSPITAL = PlaceCategory.HOSPITAL
    CLINIC = PlaceCategory.CLINIC
    BEACH = PlaceCategory.BEACH
    PHARMACY = PlaceCategory.PHARMACY


class Place(Model):
    """A point of interest, address, street or locality that search can return."""

    __tablename__ = "places"
    __table_args__ = (
        Index("ix_places_name_words", "name_words", postgresql_using="gin"),
        Index("ix_places_all_words", "all_words", postgresql_using="gin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    category: Mapped[PlaceCategory] = mapped_column(index=True)
    # The street address and the locality, where they are known.
    address: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # The normalised name and its translations, separated by "|".
    search_names: Mapped[str]
    name_words: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    # name_words, and the words of the category and the address.
    all_words: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    location: Mapped[WKBElement] = mapped_column(Geography("POINT", WGS84_SRID), deferred=True)


class SearchWord(Model):
    """A word of any place, for the correction of typing errors."""

    __tablename__ = "search_words"

    # Byte order makes the words with one prefix a range of the primary key.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)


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
