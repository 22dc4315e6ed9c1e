import pytest

from tests.factories.extracts import locate
from tests.factories.hazards import CrashReportFactory, HazardFactory
from tests.routing.town import (
    BELOW_LONG_LANE,
    BELOW_UPPER_STREET,
    MAIN_STREET_EAST,
    UPPER_STREET,
    WEST_END,
)

pytestmark = pytest.mark.usefixtures("town")


@pytest.fixture
def list_routes(request_routes):
    return lambda mode="drive": request_routes(WEST_END, MAIN_STREET_EAST, mode)["items"]


def test_route_without_hazards_has_no_alternative(list_routes):
    assert [route["kind"] for route in list_routes()] == ["fastest"]


def test_alternative_avoids_a_pothole_on_the_fastest_route(list_routes):
    HazardFactory(**locate(BELOW_UPPER_STREET))

    fastest, alternative = list_routes()

    assert fastest["passedHazards"]["potholeCount"] == 1
    assert alternative["kind"] == "fewerHazards"
    assert alternative["passedHazards"]["potholeCount"] == 0
    assert alternative["avoidedHazards"]["potholeCount"] == 1


def test_alternative_avoids_a_crash_hotspot(list_routes):
    CrashReportFactory.create_batch(3, **locate(BELOW_UPPER_STREET))

    _, alternative = list_routes()

    assert alternative["avoidedHazards"]["hotspotCount"] == 1


def test_detour_over_the_time_limit_is_not_offered(list_routes):
    HazardFactory.create_batch(5, **locate(BELOW_LONG_LANE))

    assert len(list_routes()) == 1


def test_short_detour_is_offered_although_another_is_too_long(list_routes):
    HazardFactory.create_batch(3, **locate(BELOW_LONG_LANE))
    HazardFactory.create_batch(3, **locate(BELOW_UPPER_STREET))

    _, alternative = list_routes()

    assert alternative["avoidedHazards"]["potholeCount"] == 3


def test_detour_with_as_many_hazards_is_not_offered(list_routes):
    HazardFactory(**locate(BELOW_UPPER_STREET))
    HazardFactory(**locate(UPPER_STREET))

    assert len(list_routes()) == 1


def test_hidden_hazard_is_neither_counted_nor_avoided(list_routes):
    HazardFactory(**locate(BELOW_UPPER_STREET), hidden=True)

    (route,) = list_routes()

    assert route["passedHazards"]["potholeCount"] == 0


def test_walk_ignores_potholes(list_routes):
    HazardFactory(**locate(BELOW_UPPER_STREET))

    (route,) = list_routes("walk")

    assert route["passedHazards"]["potholeCount"] == 0
