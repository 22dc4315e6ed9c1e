import pytest
from sqlalchemy import exists, func, select

from tests.factories.extracts import locate
from waykeep.core.database import db
from waykeep.core.geometry import build_point
from waykeep.features.regions.models import WEB_MERCATOR_SRID, MapFeature


def is_water(position, zoom=14):
    point = func.ST_Transform(build_point(**locate(position)), WEB_MERCATOR_SRID)
    conditions = (
        MapFeature.layer == "water",
        MapFeature.min_zoom <= zoom,
        MapFeature.max_zoom >= zoom,
        func.ST_Intersects(MapFeature.geometry, point),
    )
    return db.session.scalar(select(exists().where(*conditions)))


@pytest.mark.parametrize("zoom", [5, 8, 11, 16])
def test_sea_is_on_the_right_of_the_coastline(run_import, extract, zoom):
    extract.add_way((-2000, 0), (2000, 0), natural="coastline")

    run_import()

    assert (is_water((0, -1000), zoom), is_water((0, 1000), zoom)) == (True, False)


def test_sea_continues_beyond_the_end_of_the_coastline(run_import, extract):
    extract.add_way((-2000, 0), (2000, 0), natural="coastline")

    run_import()

    assert (is_water((20_000, -10_000)), is_water((20_000, 10_000))) == (True, False)


def test_island_is_surrounded_by_sea(run_import, extract):
    extract.add_square((0, 0), side_meters=2000, natural="coastline")

    run_import()

    assert (is_water((0, 0)), is_water((30_000, 0))) == (False, True)


def test_one_reversed_coastline_does_not_flood_the_land(run_import, extract):
    extract.add_way((-2000, 0), (-100, 0), natural="coastline")
    extract.add_way((100, 0), (-100, 0), natural="coastline")
    extract.add_way((100, 0), (2000, 0), natural="coastline")

    run_import()

    assert (is_water((0, -1000)), is_water((0, 1000))) == (True, False)


def test_inland_region_has_no_sea(run_import):
    run_import()

    assert not is_water((0, -1000))
