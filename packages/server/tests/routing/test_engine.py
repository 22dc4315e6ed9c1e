import threading
from contextlib import ExitStack
from dataclasses import replace
from uuid import uuid4

import pytest
from valhalla import Actor

from tests.factories.extracts import ExtractBuilder, locate
from tests.factories.regions import RegionFactory
from tests.routing.town import MAIN_STREET_EAST, WEST_END
from waykeep.core.database import db
from waykeep.features.region_import.importer import ImportOptions, import_region
from waykeep.features.regions.models import DrivingSide
from waykeep.features.routing import engine
from waykeep.gateways.valhalla import ValhallaRoutingService


@pytest.fixture
def record_during_route(monkeypatch, request_routes):
    """Request a route, and return the value of `get_value` inside the Valhalla call."""

    def record(get_value):
        values = []
        compute_route = Actor.route

        def compute_route_and_record(actor, request):
            values.append(get_value())
            return compute_route(actor, request)

        monkeypatch.setattr(Actor, "route", compute_route_and_record)
        request_routes(WEST_END, MAIN_STREET_EAST)
        return values[0]

    return record


@pytest.mark.usefixtures("town")
def test_valhalla_runs_on_another_native_thread(record_during_route):
    assert record_during_route(threading.get_native_id) != threading.get_native_id()


@pytest.mark.usefixtures("town")
def test_no_transaction_is_open_during_a_route(record_during_route):
    db.session.commit()

    assert record_during_route(db.engine.pool.checkedout) == 0


@pytest.mark.usefixtures("town")
def test_request_is_refused_while_routing_stays_busy(request_routes, monkeypatch):
    monkeypatch.setattr(engine, "CAPACITY_TIMEOUT_SECONDS", 0)

    with ExitStack() as stack:
        for _ in range(engine.MAX_CONCURRENT_REQUEST_COUNT):
            stack.enter_context(engine.reserve_routing_capacity())

        assert request_routes(WEST_END, MAIN_STREET_EAST)["code"] == "routing_unavailable"


def test_route_without_a_region_is_an_error(request_routes):
    assert request_routes(WEST_END, MAIN_STREET_EAST)["code"] == "no_region"


def test_missing_graph_makes_routing_unavailable(request_routes):
    RegionFactory(id=uuid4())

    assert request_routes(WEST_END, MAIN_STREET_EAST)["code"] == "routing_unavailable"


class TestAfterImport:
    @pytest.fixture
    def dependencies(self, dependencies, settings):
        return replace(dependencies, routing_service=ValhallaRoutingService(settings))

    @pytest.fixture
    def import_road(self, app, tmp_path):
        def run(name, **options):
            extract = ExtractBuilder()
            extract.add_road(name, (-1000, 0), (2000, 0))
            path = extract.write_file(tmp_path / "road.osm.pbf")
            return import_region(path, ImportOptions(**options))

        return run

    def test_running_process_routes_on_the_new_graph(self, import_road, request_routes, clock):
        import_road("Old Road", country_code="MC")
        request_routes(WEST_END, MAIN_STREET_EAST)

        import_road("New Road", country_code="MC")
        clock.advance_time(seconds=1)

        (route,) = request_routes(WEST_END, MAIN_STREET_EAST)["items"]
        assert route["mainStreetName"] == "New Road"

    @pytest.mark.parametrize(
        ("options", "expects_right"),
        [
            ({"country_code": "FR"}, True),
            ({"country_code": "MT"}, False),
            ({"country_code": "MT", "driving_side": DrivingSide.RIGHT}, True),
        ],
    )
    def test_graph_has_the_driving_side(self, import_road, dependencies, options, expects_right):
        region = import_road("Main Street", **options)
        point = locate((-1000, 0))
        request = {"locations": [{"lat": point["lat"], "lon": point["lng"]}], "verbose": True}

        (location,) = dependencies.routing_service.run_action(region.id, "locate", request)

        assert location["nodes"][0]["drive_on_right"] is expects_right
