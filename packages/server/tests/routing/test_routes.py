import re

import polyline
import pytest

from tests.factories.extracts import locate
from tests.routing.town import (
    BELOW_UPPER_STREET,
    BEYOND_SQUARE,
    EAST_LANE,
    ISLAND_ROAD,
    MAIN_STREET_EAST,
    NORTH_ROAD,
    OPEN_SEA,
    SOUTH_LANE,
    UPPER_STREET,
    WEST_END,
)
from waykeep.features.routing import routes

pytestmark = pytest.mark.usefixtures("town")


def list_step_values(response, field):
    return [step[field] for step in response["items"][0]["steps"]]


def test_route_follows_the_roads(request_routes):
    (route,) = request_routes(WEST_END, UPPER_STREET)["items"]

    assert route["distanceMeters"] == pytest.approx(1400 + 200 + 500, rel=0.01)
    assert route["mainStreetName"] == "Main Street"


def test_steps_name_each_maneuver_and_street(request_routes):
    response = request_routes(WEST_END, UPPER_STREET)

    assert list_step_values(response, "maneuver") == ["depart", "left", "right", "arrive"]
    assert list_step_values(response, "streetName")[1:3] == ["West Lane", "Upper Street"]


def test_start_index_is_the_position_of_the_maneuver(request_routes):
    (route,) = request_routes(WEST_END, UPPER_STREET)["items"]

    lat, lng = polyline.decode(route["polyline"], precision=6)[route["steps"][1]["startIndex"]]

    assert {"lat": lat, "lng": lng} == pytest.approx(locate((500, 0)), abs=1e-5)


def test_spoken_instructions_contain_no_distance(request_routes):
    spoken_text = " ".join(
        list_step_values(request_routes(WEST_END, EAST_LANE), "spokenInstruction")
    )

    assert "Turn left onto West Lane" in spoken_text
    assert not re.search(r"meter|feet|mile", spoken_text)


def test_roundabout_is_one_step_with_its_exit_and_street(request_routes):
    (route,) = request_routes(MAIN_STREET_EAST, NORTH_ROAD)["items"]

    _, step, _ = route["steps"]

    assert (step["maneuver"], step["roundaboutExitNumber"]) == ("roundabout", 3)
    assert step["streetName"] == "North Road"


def test_steps_add_up_to_the_route(request_routes):
    response = request_routes(WEST_END, NORTH_ROAD, mode="bus")

    for field in ("distanceMeters", "durationSeconds"):
        expected_total = response["items"][0][field]
        assert sum(list_step_values(response, field)) == pytest.approx(expected_total, abs=3)


def test_drive_does_not_enter_a_one_way_street_from_its_end(request_routes):
    assert "West Lane" in list_step_values(
        request_routes(MAIN_STREET_EAST, EAST_LANE), "streetName"
    )


def test_walk_ignores_one_way_streets(request_routes):
    (route,) = request_routes(MAIN_STREET_EAST, EAST_LANE, mode="walk")["items"]

    assert route["distanceMeters"] == pytest.approx(350, rel=0.01)


def test_walk_crosses_a_pedestrian_square(request_routes):
    response = request_routes(WEST_END, BEYOND_SQUARE, mode="walk")

    assert "Town Square" in list_step_values(response, "streetName")


def test_drive_obeys_a_turn_restriction(request_routes):
    assert (
        list_step_values(request_routes(SOUTH_LANE, BELOW_UPPER_STREET), "maneuver")[1] == "right"
    )


def test_route_starts_in_the_direction_of_travel(request_routes):
    response = request_routes(MAIN_STREET_EAST, WEST_END, headingDegrees=90)

    assert list_step_values(response, "instruction")[0] == "Drive east on Main Street"


def test_bus_is_slower_than_a_car_and_faster_than_a_walk(request_routes):
    drive, bus, walk = (
        request_routes(WEST_END, MAIN_STREET_EAST, mode)["items"][0]["durationSeconds"]
        for mode in ("drive", "bus", "walk")
    )

    assert drive < bus < walk


def test_route_to_the_origin_has_no_length(request_routes):
    assert request_routes(WEST_END, WEST_END)["items"][0]["distanceMeters"] == 0


def test_unconnected_destination_has_no_route(request_routes):
    assert request_routes(WEST_END, ISLAND_ROAD)["code"] == "no_route"


@pytest.mark.parametrize("mode", ["drive", "walk"])
@pytest.mark.parametrize("destination", [OPEN_SEA, (0, 900_000)])
def test_destination_far_from_every_road_is_outside_the_area(request_routes, destination, mode):
    assert request_routes(WEST_END, destination, mode)["code"] == "outside_covered_area"


def test_account_over_the_routing_limit_is_refused(request_routes, monkeypatch):
    monkeypatch.setattr(routes, "MAX_REQUESTS_PER_MINUTE", 1)
    request_routes(WEST_END, MAIN_STREET_EAST)

    assert request_routes(WEST_END, MAIN_STREET_EAST)["code"] == "rate_limited"
