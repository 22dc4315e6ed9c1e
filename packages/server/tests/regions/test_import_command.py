from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from dev.seeds.region import DEMO_EXTRACT_PATH, import_demo_region_if_missing
from tests.factories.extracts import ExtractBuilder, locate
from waykeep.core.database import db
from waykeep.features.places.models import Street
from waykeep.features.regions.models import Region
from waykeep.features.regions.service import get_region
from waykeep.gateways.routing import GraphBuildError


def list_street_names():
    return db.session.scalars(select(Street.name)).all()


def test_region_has_the_defaults_of_its_country(run_import, client):
    run_import(country_code=" jm ")

    region = client.get("/api/region").json
    assert (region["name"], region["countryCode"]) == ("Jamaica", "JM")
    assert (region["emergencyNumber"], region["drivingSide"]) == ("119", "left")


def test_options_override_the_defaults(run_import):
    run_import("--name", "Riviera", "--emergency-number", "1 7", "--driving-side", "left")

    region = get_region()
    assert (region.name, region.emergency_number, region.driving_side) == ("Riviera", "17", "left")


def test_part_of_a_country_is_named_after_its_largest_settlement(run_import, extract):
    extract.add_node((0, 0), place="town", name="Menton", population="30000")
    extract.add_node((100, 0), place="city", name="Nice")

    run_import(country_code="FR")

    assert get_region().name == "Nice"


def test_bounds_are_the_extent_of_the_roads(run_import, extract):
    extract.add_node((9000, 9000), place="sea", name="Ligurian Sea")

    run_import()

    region = get_region()
    assert {"lat": region.north, "lng": region.east} == pytest.approx(locate((500, 400)))


def test_import_replaces_the_previous_region(run_import, tmp_path):
    run_import()
    other_extract = ExtractBuilder()
    other_extract.add_road("Other Street", (0, 0), (100, 100))

    run_import(path=other_extract.write_file(tmp_path / "other.osm.pbf"))

    assert list_street_names() == ["Other Street"]


def test_other_connections_read_the_previous_region_during_an_import(run_import, dependencies):
    run_import("--name", "Previous")
    visible_names = []

    def read_region_names(*_, **__):
        with db.engine.connect() as connection:
            visible_names.extend(connection.scalars(select(Region.name)))

    dependencies.routing_service.build_graph = read_region_names
    run_import("--name", "Next")

    assert visible_names == ["Previous"]


def test_only_the_current_and_previous_graphs_are_retained(run_import, dependencies):
    region_ids = []
    for _ in range(3):
        run_import()
        region_ids.append(get_region().id)

    assert dependencies.routing_service.graph_ids == set(region_ids[1:])


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        pytest.param("cut.osm.pbf", DEMO_EXTRACT_PATH.read_bytes()[:400_000], id="truncated"),
        pytest.param("page.osm.pbf", b"<html>Not found</html>", id="web page"),
        pytest.param("empty.osm.pbf", b"", id="empty"),
        pytest.param("photo.jpg", b"\xff\xd8\xff", id="other format"),
    ],
)
def test_unreadable_file_leaves_the_region_unchanged(run_import, tmp_path, file_name, content):
    run_import()
    (tmp_path / file_name).write_bytes(content)

    result = run_import(path=tmp_path / file_name)

    assert "is truncated or is not a sorted OpenStreetMap extract" in result.output
    assert (result.exit_code, list_street_names()) == (1, ["Main Street"])


def test_extract_without_roads_is_refused(run_import, extract):
    extract.ways.clear()

    assert "contains no roads" in run_import().output


def test_failed_graph_build_leaves_the_region_unchanged(run_import, extract, dependencies):
    run_import()
    extract.add_road("Other Street", (0, 0), (100, 100))
    dependencies.routing_service.build_graph = Mock(side_effect=GraphBuildError("disk is full"))

    result = run_import()

    assert "disk is full" in result.output
    assert list_street_names() == ["Main Street"]


def test_extract_of_another_country_is_refused(run_import, extract):
    extract.add_node((0, 0), place="country", name="Malta", **{"ISO3166-1": "MT"})

    assert "names the countries MT, but not country_code=MC" in run_import().output


def test_country_check_can_be_skipped(run_import, extract):
    extract.add_node((0, 0), place="country", name="San Marino", **{"ISO3166-1": "SM"})

    assert run_import("--skip-country-check", country_code="IT").exit_code == 0


def test_unknown_country_code_is_refused(run_import):
    assert "'UK' is not an ISO 3166-1 alpha-2 code" in run_import(country_code="UK").output


def test_concurrent_import_is_refused(run_import):
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("regions"))))

        assert "another import is running" in run_import().output


def test_missing_graph_is_rebuilt_from_the_database(app, run_import, dependencies):
    run_import()
    dependencies.routing_service.graph_ids.clear()

    app.test_cli_runner().invoke(args=["regions", "build-graph"])

    assert dependencies.routing_service.has_graph(get_region().id)


@pytest.mark.usefixtures("app")
def test_demo_region_is_monaco():
    import_demo_region_if_missing()

    assert get_region().name == "Monaco"
