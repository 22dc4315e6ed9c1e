import gzip

import pytest

from waykeep.features.region_import import map_tags
from waykeep.features.region_import.map_tags import FeatureAttributes

# Both contain the origin of the test extracts.
STREET_TILE_URL = "/api/tiles/14/8529/5974.mvt"
COUNTRY_TILE_URL = "/api/tiles/8/133/93.mvt"


def test_tile_has_the_features_of_its_area(run_import, extract, client):
    extract.add_square((0, 0), building="yes")
    run_import()

    tile = client.get(STREET_TILE_URL).data

    assert b"Main Street" in tile
    assert b"building" in tile


def test_low_zoom_has_only_major_roads(run_import, extract, client):
    extract.add_road("Motorway", (-2000, 0), (2000, 0), highway="motorway")
    run_import()

    tile = client.get(COUNTRY_TILE_URL).data

    assert b"Motorway" in tile
    assert b"Main Street" not in tile


def test_tile_outside_the_region_is_empty(run_import, client):
    run_import()

    response = client.get("/api/tiles/14/0/0.mvt")

    assert (response.status_code, response.data) == (200, b"")


def test_tile_is_compressed_for_a_client_that_accepts_gzip(run_import, client):
    run_import()

    response = client.get(STREET_TILE_URL, headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert b"Main Street" in gzip.decompress(response.data)


def test_cached_tile_is_valid_until_the_next_import(run_import, client):
    run_import()
    headers = {"If-None-Match": client.get(STREET_TILE_URL).headers["ETag"]}

    assert client.get(STREET_TILE_URL, headers=headers).status_code == 304
    run_import()
    assert client.get(STREET_TILE_URL, headers=headers).status_code == 200


@pytest.mark.parametrize("path", ["17/0/0", "3/8/0", "3/0/8", f"{10**30}/0/0"])
def test_tile_that_does_not_exist_is_not_found(run_import, client, path):
    run_import()

    assert client.get(f"/api/tiles/{path}.mvt").status_code == 404


def test_road_has_its_class_and_structure():
    tags = {"highway": "residential", "tunnel": "yes", "name": "Underpass"}

    assert list(map_tags.classify_line(tags, is_closed=False)) == [
        FeatureAttributes("road", "street", 12, name="Underpass", structure="tunnel")
    ]


def test_named_marina_gets_a_dock_label():
    assert list(map_tags.classify_area({"leisure": "marina", "name": "Port Hercule"})) == [
        FeatureAttributes("natural_label", "dock", 13, name="Port Hercule")
    ]


@pytest.mark.parametrize(
    ("tags", "expected_meters"),
    [({"height": "12.5 m"}, 12.5), ({"building:levels": "4"}, 12), ({"height": "tall"}, 3)],
)
def test_building_height(tags, expected_meters):
    assert map_tags.estimate_height_meters(tags) == expected_meters
