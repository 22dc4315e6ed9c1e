"""The demo region has short, curved roads on which Valhalla accepts no cost factor."""

from dataclasses import replace

import pytest

from dev.seeds.region import DEMO_COUNTRY_CODE, DEMO_EXTRACT_PATH
from waykeep.core.geometry import Coordinates
from waykeep.features.region_import.importer import ImportOptions, import_region
from waykeep.gateways.routing import AreaPenalty, RouteParameters, TripMode
from waykeep.gateways.valhalla import ValhallaRoutingService

PLACE_D_ARMES = Coordinates(lat=43.7322, lng=7.4195)
LARVOTTO = Coordinates(lat=43.7459, lng=7.4342)
BOULEVARD_ALBERT = Coordinates(lat=43.734622, lng=7.421341)
CURVED_ROAD = Coordinates(lat=43.726422, lng=7.41718)


@pytest.fixture
def dependencies(dependencies, settings):
    return replace(dependencies, routing_service=ValhallaRoutingService(settings))


def test_penalty_on_a_curved_road_leaves_the_other_penalties_in_effect(app, dependencies):
    region = import_region(DEMO_EXTRACT_PATH, ImportOptions(DEMO_COUNTRY_CODE))

    def compute_route(*centers):
        penalties = [AreaPenalty(center, 20, 600) for center in centers]
        parameters = RouteParameters(PLACE_D_ARMES, LARVOTTO, TripMode.DRIVE, penalties=penalties)
        return dependencies.routing_service.compute_route(region.id, parameters)

    detour = compute_route(CURVED_ROAD, BOULEVARD_ALBERT)

    assert detour == compute_route(BOULEVARD_ALBERT)
    assert detour != compute_route()
