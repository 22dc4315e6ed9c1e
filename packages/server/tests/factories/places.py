import factory

from tests.factories.base import ModelFactory
from waykeep.features.places.models import Locality, Place, PlaceCategory, Street
from waykeep.features.places.search_text import normalize_search_text


def format_point(row):
    return f"POINT({row.lng} {row.lat})"


class PlaceFactory(ModelFactory):
    class Meta:
        model = Place

    name = "Café de Paris"
    category = PlaceCategory.FOOD
    lat = 43.74
    lng = 7.42
    location = factory.LazyAttribute(format_point)
    search_names = factory.LazyAttribute(lambda place: normalize_search_text(place.name))
    name_words = factory.SelfAttribute("search_names")
    all_words = factory.SelfAttribute("search_names")


class LocalityFactory(ModelFactory):
    class Meta:
        model = Locality

    class Params:
        lat = 43.74
        lng = 7.42

    name = "Monte-Carlo"
    location = factory.LazyAttribute(format_point)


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
