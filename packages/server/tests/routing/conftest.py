"""These tests route with Valhalla, on a graph that is built once."""

from dataclasses import replace

import pytest

from dev.settings import DevSettings
from tests.conftest import delete_all_rows
from tests.factories.extracts import locate
from tests.factories.regions import RegionFactory
from tests.routing.town import build_town
from waykeep.app import create_app
from waykeep.core.database import close_connections
from waykeep.dependencies import create_production_dependencies
from waykeep.features.region_import.importer import ImportOptions, import_region
from waykeep.features.regions.schemas import RegionResponse
from waykeep.gateways.valhalla import ValhallaRoutingService


@pytest.fixture(scope="session")
def town_settings(database_url, tmp_path_factory):
    return DevSettings(database_url=database_url, data_directory=tmp_path_factory.mktemp("town"))


@pytest.fixture(scope="session")
def town_region_fields(town_settings):
    path = build_town().write_file(town_settings.data_directory / "town.osm.pbf")
    with create_app(town_settings, create_production_dependencies(town_settings)).app_context():
        region = RegionResponse.model_validate(import_region(path, ImportOptions("MC")))
        delete_all_rows()
        close_connections()
    return dict(region)


@pytest.fixture
def dependencies(dependencies, town_settings):
    return replace(dependencies, routing_service=ValhallaRoutingService(town_settings))


@pytest.fixture
def town(town_region_fields, app):
    return RegionFactory(**town_region_fields)


@pytest.fixture
def request_routes(user_client):
    def request(origin, destination, mode="drive", **fields):
        endpoints = {"origin": locate(origin), "destination": locate(destination)}
        return user_client.post("/api/routes", json={**endpoints, "mode": mode, **fields}).json

    return request
