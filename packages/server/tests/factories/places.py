import factory

from tests.factories.base import ModelFactory
from waykeep.features.places.models import Locality, Place, PlaceCategory, Street
from waykeep.features.places.search_text import normalize_search_text


class PointFactory(ModelFactory):
    class Meta:
        abstract = True

    class Params:
        lat = 43.74
        lng = 7.42

    location = factory.LazyAttribute(lambda row: f"POINT({row.lng} {row.lat})")


class PlaceFactory(PointFactory):
    class Meta:
        model = Place

    name = "Café de Paris"
    category = PlaceCategory.FOOD
    street_address = None
    locality = None
    search_names = factory.LazyAttribute(lambda place: normalize_search_text(place.name))
    name_words = factory.SelfAttribute("search_names")
    all_words = factory.SelfAttribute("search_names")


class LocalityFactory(PointFactory):
    class Meta:
        model = Locality

    name = "Monte-Carlo"


class StreetFactory(ModelFactory):
    """A street that runs west to east through `lat` and `lng`."""

    class Meta:
        model = Street

    class Params:
        lat = 43.74
        lng = 7.42

    name = "Avenue d'Ostende"
    is_drivable = True
    line = factory.LazyAttribute(
        lambda row: f"LINESTRING({row.lng - 0.001} {row.lat}, {row.lng + 0.001} {row.lat})"
    )
