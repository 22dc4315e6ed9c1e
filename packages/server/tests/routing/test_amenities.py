import pytest

from tests.factories.extracts import locate
from tests.factories.places import PlaceFactory
from tests.routing.town import (
    BELOW_UPPER_STREET,
    EAST_LANE,
    ISLAND_ROAD,
    MAIN_STREET_EAST,
    OPEN_SEA,
)

pytestmark = pytest.mark.usefixtures("town")


@pytest.fixture
def request_fuel(user_client):
    def request(position=MAIN_STREET_EAST, **parameters):
        query = {"category": "fuel", **locate(position), **parameters}
        return user_client.get("/api/amenities", query_string=query).json

    return request


def create_fuel_station(name, position):
    PlaceFactory(name=name, category="fuel", **locate(position))


def list_names(response):
    return [amenity["name"] for amenity in response["items"]]


def test_amenities_are_sorted_by_road_distance(request_fuel):
    create_fuel_station("Behind a one-way street", EAST_LANE)
    create_fuel_station("On the same street", BELOW_UPPER_STREET)

    assert list_names(request_fuel()) == ["On the same street", "Behind a one-way street"]


def test_distance_and_duration_follow_the_mode(request_fuel):
    create_fuel_station("Esso", EAST_LANE)

    (amenity,) = request_fuel(mode="walk")["items"]

    assert amenity["distanceMeters"] == pytest.approx(350, rel=0.01)
    assert amenity["durationSeconds"] == pytest.approx(350 / 1.4, rel=0.1)


def test_other_categories_are_not_listed(request_fuel):
    PlaceFactory(category="food", **locate(EAST_LANE))

    assert list_names(request_fuel()) == []


@pytest.mark.parametrize("position", [ISLAND_ROAD, OPEN_SEA])
def test_unreachable_amenity_is_not_listed(request_fuel, position):
    create_fuel_station("Unreachable", position)
    create_fuel_station("Esso", EAST_LANE)

    assert list_names(request_fuel()) == ["Esso"]


def test_list_is_empty_if_no_amenity_is_reachable(request_fuel):
    create_fuel_station("Unreachable", ISLAND_ROAD)

    assert list_names(request_fuel()) == []


def test_position_outside_the_region_is_an_error(request_fuel):
    assert request_fuel((0, 900_000))["code"] == "outside_covered_area"


def test_category_that_is_not_an_amenity_is_invalid(request_fuel):
    assert request_fuel(category="street")["code"] == "invalid_input"
